import { debtorsByAge } from "@equine/domain/billing/payments/debtors";
import { byId } from "@equine/domain/common/lists";
import { sumMoney } from "@equine/domain/common/money";
import type { DirectoryEntry } from "@equine/domain/directory/directorySearch";
import { horseCounts } from "@equine/domain/directory/ownership";
import { dotted } from "@equine/domain/language/formats";
import { type ReactElement, useMemo } from "react";
import { IconTile } from "@/components/commons/IconTile";
import { Initials } from "@/components/commons/Initials";
import { Pill } from "@/components/commons/Pill";
import type { Column } from "@/components/commons/table/columns";
import { Table } from "@/components/commons/table/Table";
import { Text } from "@/components/commons/Text";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import type { Nameable } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { pastelOf } from "@/utils/pastel";
import { useRings } from "../history/useRings";
import { DIRECTORY_ICONS, screenOf } from "./DirectorySearch";
import { HorseAvatar } from "./HorseAvatar";
import { ageOf } from "./horseFacts";

const TEXTS = {
  state: ["Estado", "Status"],
  age: ["Edad", "Age"],
  owner: ["Propietario", "Owner"],
  chip: ["Chip", "Chip"],
  horses: ["Caballos", "Horses"],
  owes: ["Debe", "Owes"],
} as const;

const RINGS = { red: ["alarm", 0], yellow: ["watch", 1], green: ["good", 2] } as const;

type Columns = Column<DirectoryEntry>[];

const textColumn = (title: string, textOf: (row: DirectoryEntry) => string | undefined) => ({
  title,
  cell: (row: DirectoryEntry) => textOf(row) ?? "",
  sortKey: textOf,
});

/** An email or a chip is one long word, which is cut short where a sentence would wrap. */
const oneLine = (text: string | undefined, variant: "body" | "figure" = "body") => (
  <Text variant={variant} numberOfLines={1} className="max-w-full">
    {text}
  </Text>
);

function useHorseColumns(): Columns {
  const t = useTexts(TEXTS);
  const words = useWords();
  const today = useToday();
  const ringOf = useRings();
  return useMemo(
    (): Columns => [
      {
        ...textColumn(words.entity("horse"), ({ name }) => name),
        share: 1.5,
        start: ({ horse }) => horse && <HorseAvatar horse={horse} ring={ringOf(horse)} size={44} />,
        detail: ({ horse }) => dotted(horse?.sex && words.value(horse.sex), horse?.breed, horse?.competition && "FEI"),
      },
      {
        title: t("age"),
        share: 0.7,
        from: 900,
        cell: ({ horse }) => (horse && ageOf(horse, today, words.language)) ?? "",
        sortKey: ({ horse }) => (horse?.birthDate ? -Date.parse(horse.birthDate) : undefined),
      },
      { ...textColumn(t("owner"), ({ client }) => client?.name), share: 1.2 },
      { ...textColumn(words.entity("yard"), ({ yard }) => yard?.name), share: 1.2 },
      {
        title: t("chip"),
        share: 1.3,
        from: 1000,
        cell: ({ horse }) => oneLine(horse?.chipNo && words.format.chip(horse.chipNo), "figure"),
        sortKey: ({ horse }) => horse?.chipNo,
      },
      {
        title: t("state"),
        share: 1.1,
        from: 800,
        cell: ({ horse }) =>
          horse &&
          (horse.status === "active" ? (
            <Pill tone={RINGS[ringOf(horse)][0]} label={words.value(ringOf(horse))} />
          ) : (
            <Pill tone="info" label={words.value(horse.status)} />
          )),
        sortKey: ({ horse }) => (horse?.status === "active" ? RINGS[ringOf(horse)][1] : undefined),
      },
    ],
    [t, words, today, ringOf],
  );
}

function useContactColumns(kind: "client" | "yard"): Columns {
  const t = useTexts(TEXTS);
  const words = useWords();
  const today = useToday();
  const showsDebts = useMayOpen()("CashFlow") && kind === "client";
  const found = useRecords(
    async (read) => ({
      counts: await horseCounts(read, today),
      debts: showsDebts ? (await debtorsByAge(read, today)).debtors : [],
    }),
    [today, showsDebts],
  );
  return useMemo((): Columns => {
    const debts = byId(found?.debts.map(({ clientId, total }) => ({ id: clientId, total })) ?? []);
    const horsesOf = ({ id }: DirectoryEntry) => found?.counts.get(id) ?? 0;
    const owedBy = ({ id }: DirectoryEntry) => debts.get(id)?.total;
    const contactOf = (row: DirectoryEntry) => row[kind];
    const money = (amount: string | undefined) => (amount ? words.format.money(amount) : "");
    const owes: Column<DirectoryEntry> = {
      title: t("owes"),
      figure: true,
      cell: (row) => money(owedBy(row)),
      sortKey: (row) => Number(owedBy(row) ?? 0),
      total: (rows) => money(sumMoney(rows.flatMap((row) => owedBy(row) ?? []))),
    };
    return [
      {
        ...textColumn(words.entity(kind), ({ name }) => name),
        share: 1.8,
        start: ({ id, name }) =>
          kind === "client" ? (
            <Initials name={name} tint={pastelOf(id)} />
          ) : (
            <IconTile icon={DIRECTORY_ICONS.yard} tint={pastelOf(id)} />
          ),
      },
      { ...textColumn(words.field("phone"), (row) => contactOf(row)?.phone), share: 1.2 },
      kind === "client"
        ? {
            ...textColumn(words.field("email"), ({ client }) => client?.email),
            cell: ({ client }) => oneLine(client?.email),
            share: 1.8,
            from: 900,
          }
        : { ...textColumn(words.field("contactName"), ({ yard }) => yard?.contactName), share: 1.3 },
      {
        ...textColumn(words.field("address"), (row) =>
          dotted(contactOf(row)?.address, kind === "yard" && row.yard?.town),
        ),
        share: 2,
        from: 1000,
      },
      {
        title: t("horses"),
        figure: true,
        share: 0.9,
        cell: (row) => words.format.number(horsesOf(row)),
        sortKey: horsesOf,
        // A co-owned horse counts for each of its owners, so only the yards' counts add up.
        total:
          kind === "yard"
            ? (rows) => words.format.number(rows.reduce((sum, row) => sum + horsesOf(row), 0))
            : undefined,
      },
      ...(showsDebts ? [owes] : []),
    ];
  }, [t, words, kind, found, showsDebts]);
}

interface TableProps {
  label: string;
  rows: readonly DirectoryEntry[] | undefined;
  empty: ReactElement;
}

const EntryTable = (table: TableProps & { columns: Columns }) => {
  const { open } = useNavigate();
  return <Table {...table} keyOf={({ id }) => id} onOpen={(entry) => open(...screenOf(entry))} />;
};

const HorseTable = (table: TableProps) => <EntryTable {...table} columns={useHorseColumns()} />;

const ContactTable = ({ kind, ...table }: TableProps & { kind: "client" | "yard" }) => (
  <EntryTable {...table} columns={useContactColumns(kind)} />
);

export const DirectoryTable = ({ kind, ...table }: TableProps & { kind: Nameable }) =>
  kind === "horse" ? <HorseTable {...table} /> : <ContactTable key={kind} kind={kind} {...table} />;
