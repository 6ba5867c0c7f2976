import { sepaBatchesBetween } from "@equine/domain/billing/queries";
import { BATCH_WITHDRAWN } from "@equine/domain/billing/sepa/batches";
import { addMonths, monthOf } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { useState } from "react";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { SepaSetupNotice } from "./SepaSetupNotice";

const TEXTS = {
  title: ["Remesas", "Direct debits"],
  since: ["Desde {{month}}", "Since {{month}}"],
  add: ["Nueva remesa", "New batch"],
  older: ["Ver anteriores", "Show earlier ones"],
  empty: [
    "Una remesa cobra de una vez las facturas de los clientes que han firmado su orden de domiciliación.",
    "A batch collects in one go the invoices of the clients who have signed their mandate.",
  ],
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
  return (
    <Screen
      title={t("title")}
      subtitle={t("since", { month: words.format.month(since) })}
      footer={<Button icon="plus" label={t("add")} onPress={() => open("NewBatch", {})} />}
    >
      <SepaSetupNotice />
      {batches?.length === 0 && <EmptyState picture="billing" hint={t("empty")} />}
      <RowGroup>
        {batches?.map(({ batch: { id, at, collectionDate, total }, payments }) => {
          const isPending = payments.some(({ status }) => status === "pending");
          const isWithdrawn = payments.some(({ failureReason }) => failureReason === BATCH_WITHDRAWN);
          const returned = payments.filter(({ status }) => status === "failed").length;
          return (
            <ListRow
              key={id}
              icon={isPending ? "clock-outline" : "bank-check"}
              iconTint={isPending ? "butter" : "mint"}
              title={words.format.day(collectionDate)}
              detail={dotted(
                t("debits", { count: payments.length }),
                isPending && words.value("pending"),
                isWithdrawn ? t("withdrawn") : returned > 0 && t("returned", { count: returned }),
              )}
              amount={words.format.money(total)}
              onPress={() => open("DebitBatch", { month: monthOf(at), batchId: id })}
            />
          );
        })}
      </RowGroup>
      <Button kind="plain" label={t("older")} onPress={() => setSince(addMonths(since, -12))} />
    </Screen>
  );
};
