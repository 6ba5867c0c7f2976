import { unbilledMonths } from "@equine/domain/billing/invoices/invoiceRun";
import { unique } from "@equine/domain/common/lists";
import { useState } from "react";
import { Answers } from "@/components/commons/controls/Answers";
import { Field } from "@/components/commons/forms/Field";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  label: ["Mes", "Month"],
  why: ["Una factura solo puede agrupar el trabajo de un mes.", "One invoice may only group one month's work."],
} as const;

/** The month of unbilled work to invoice: the oldest, until another is chosen. Empty when there is none, undefined while loading. */
export function useMonthChoice(clientId?: string) {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const [chosen, choose] = useState<string>();
  const months = useRecords((read) => unbilledMonths(read, clientId), [clientId]);
  const month = chosen ?? (months && (months[0] ?? ""));
  const options = unique([...(months ?? []), ...(chosen ? [chosen] : [])])
    .sort()
    .map((value) => ({ value, label: format.month(`${value}-01`) }));
  const choice = options.length > 1 && (
    <Field label={t("label")} hint={t("why")}>
      <Answers label={t("label")} value={month} onChange={choose} options={options} />
    </Field>
  );
  return { month, choose, choice };
}
