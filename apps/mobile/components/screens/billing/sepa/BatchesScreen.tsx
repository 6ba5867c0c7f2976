import { SubsectionScreen } from "@/components/commons/layout/SubsectionScreen";
import { Listing } from "@/components/commons/table/Listing";
import type { Column } from "@/components/commons/table/columns";
import { moneyColumn } from "../overview/moneyColumn";
import { View } from "react-native";
import { IconTile } from "@/components/commons/IconTile";
import { Row } from "@/components/commons/Row";
import { Text } from "@/components/commons/Text";
import { sepaBatchesBetween } from "@equine/domain/billing/queries";
import { BATCH_WITHDRAWN } from "@equine/domain/billing/sepa/batches";
import { addMonths, monthOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { SepaSetupNotice } from "./SepaSetupNotice";

const TEXTS = {
  title: ["Remesas", "Direct debits"],
  since: ["Desde el {{day}}", "Since {{day}}"],
  add: ["Nueva remesa", "New batch"],
  older: ["Ver anteriores", "Show earlier ones"],
  empty: [
    "Una remesa cobra de una vez las facturas de los clientes que han firmado su orden de domiciliación.",
    "A batch collects in one go the invoices of the clients who have signed their mandate.",
  ],
  collected: ["Cobrada", "Collected"],
  withdrawn: ["Anulada", "Withdrawn"],
  debits_one: ["1 adeudo", "1 debit"],
  debits_other: ["{{count}} adeudos", "{{count}} debits"],
  returned_one: ["1 devuelto", "1 returned"],
  returned_other: ["{{count}} devueltos", "{{count}} returned"],
} as const;

/** Covers the eight weeks in which a client can claim a debit back. */
const MONTHS_SHOWN = 3;

export const BatchesScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const today = useToday();
  const [since, setSince] = useState(addMonths(today, -MONTHS_SHOWN));
  const batches = useRecords((read) => sepaBatchesBetween(read, since, today), [since, today]);
  const rows = batches?.map(({ batch, payments }) => {
    const isPending = payments.some(({ status }) => status === "pending");
    const isWithdrawn = payments.some(({ failureReason }) => failureReason === BATCH_WITHDRAWN);
    const returned = payments.filter(({ status }) => status === "failed").length;
    const state = dotted(
      isPending && words.value("pending"),
      isWithdrawn ? t("withdrawn") : returned > 0 && t("returned", { count: returned }),
    );
    const tile = <IconTile icon={isPending ? "clock-outline" : "bank-check"} tint={isPending ? "butter" : "mint"} />;
    return {
      ...batch,
      tile,
      state,
      day: words.format.day(batch.collectionDate),
      debits: t("debits", { count: payments.length }),
    };
  });
  type Batch = NonNullable<typeof rows>[number];
  const show = ({ id, at }: Batch) => open("DebitBatch", { month: monthOf(at), batchId: id });
  const columns: Column<Batch>[] = [
    {
      title: words.field("collectionDate"),
      start: ({ tile }) => tile,
      cell: ({ day }) => day,
      detail: ({ debits }) => debits,
      sortKey: ({ collectionDate }) => collectionDate,
    },
    { title: words.field("status"), cell: ({ state }) => state || t("collected") },
    moneyColumn(words.field("total"), ({ total }) => total, words.format.money),
  ];
  const controls = (
    <View className="shrink grow gap-2">
      <SepaSetupNotice />
      <Row>
        <Text variant="label" className="flex-1">
          {t("since", { day: words.format.day(since) })}
        </Text>
        <Button kind="plain" label={t("older")} onPress={() => setSince(addMonths(since, -12))} />
      </Row>
    </View>
  );
  return (
    <SubsectionScreen
      list
      title={t("title")}
      action={<Button icon="plus" label={t("add")} onPress={() => open("NewBatch", {})} />}
    >
      <Listing
        label={t("title")}
        controls={controls}
        rows={rows}
        keyOf={({ id }) => id}
        columns={columns}
        onOpen={show}
        renderRow={(row) => (
          <ListRow
            start={row.tile}
            title={row.day}
            detail={dotted(row.debits, row.state)}
            amount={words.format.money(row.total)}
            onPress={() => show(row)}
          />
        )}
        empty={<EmptyState picture="billing" hint={t("empty")} />}
      />
    </SubsectionScreen>
  );
};
