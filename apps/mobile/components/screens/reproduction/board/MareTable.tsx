import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { GESTATION } from "@equine/domain/reproduction/mares/timings";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StackedBar } from "@/components/commons/figures/StackedBar";
import { PendingMark } from "@/components/commons/PendingMark";
import { Pill } from "@/components/commons/Pill";
import { Row } from "@/components/commons/Row";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import type { Destination } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { MareIcon, useMareFacts } from "./MareCard";

const TEXTS = {
  mares: ["Yeguas", "Mares"],
  mare: ["Yegua", "Mare"],
  state: ["Estado", "State"],
  last: ["Lo último", "Latest"],
  foaling: ["Parto", "Foaling"],
  next: ["Lo siguiente", "Next"],
} as const;

interface MareTableProps {
  rows: readonly BoardRow[] | undefined;
  yardOf(row: BoardRow): string;
  destinationOf(row: BoardRow): Destination | undefined;
  /** In place of her last finding. */
  windowOf: ((row: BoardRow) => string) | undefined;
  empty: ReactElement;
}

export const MareTable = ({ rows, yardOf, destinationOf, windowOf, empty }: MareTableProps) => {
  const t = useTexts(TEXTS);
  const facts = useMareFacts();
  const standing = (row: BoardRow) => {
    const pill = facts.pill(row);
    return (
      <View className="max-w-full items-start gap-1">
        <Row>
          <Text variant="figure">{facts.state(row)}</Text>
          <PendingMark entity="reproEvent" id={row.summary.last.id} />
        </Row>
        {row.phase === "pregnant" && (
          <View className="w-36">
            <StackedBar parts={[{ value: row.day, colour: COLOURS.good }]} outOf={GESTATION.expected} />
          </View>
        )}
        {pill && <Pill {...pill} />}
      </View>
    );
  };
  const columns: Column<BoardRow>[] = [
    {
      title: t("mare"),
      start: ({ mare }) => <MareIcon mareId={mare.id} />,
      cell: ({ mare }) => mare.name,
      detail: yardOf,
      sortKey: ({ mare }) => mare.name,
    },
    { title: t("state"), cell: standing, sortKey: ({ phase, day }) => phase + String(day).padStart(4, "0") },
    windowOf
      ? { title: t("foaling"), share: 1.4, cell: windowOf, sortKey: ({ summary }) => summary.since }
      : {
          title: t("last"),
          share: 1.4,
          from: 860,
          cell: (row) => facts.last(row).what,
          detail: (row) => facts.last(row).when,
          sortKey: ({ summary }) => summary.last.at,
        },
    {
      title: t("next"),
      cell: (row) => (
        <Text variant="strong" colour={row.due ? "brand-deep" : "ink"}>
          {facts.next(row)?.what}
        </Text>
      ),
      detail: (row) => facts.next(row)?.when,
      sortKey: ({ next }) => next?.at,
    },
  ];
  return (
    <Table
      label={t("mares")}
      rows={rows}
      keyOf={({ mare }) => mare.id}
      columns={columns}
      onOpen={(row) => facts.open(row, destinationOf(row))}
      empty={empty}
    />
  );
};
