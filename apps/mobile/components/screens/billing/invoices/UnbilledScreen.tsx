import { unbilledIn } from "@equine/domain/billing/invoices/invoiceRun";
import { useState } from "react";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { useMonthChoice } from "../useMonthChoice";
import { ChargesToInvoice } from "./ChargesToInvoice";

const TEXTS = {
  title: ["Sin facturar", "Unbilled work"],
  empty: [
    "Todo su trabajo está facturado. Sus facturas están en Cobros.",
    "All their work is invoiced. Their invoices are in Billing.",
  ],
} as const;

export const UnbilledScreen = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const { month, choice } = useMonthChoice(clientId);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const charges = useRecords(
    async (read) => (month === undefined ? undefined : unbilledIn(read, month, clientId)),
    [clientId, month],
  );
  return (
    <Screen title={t("title")}>
      {choice}
      {charges?.length === 0 && <EmptyState picture="success" hint={t("empty")} />}
      <ChargesToInvoice leave leftOut={leftOut} onLeftOut={setLeftOut} charges={charges ?? []} />
    </Screen>
  );
};
