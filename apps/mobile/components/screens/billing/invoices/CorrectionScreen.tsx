import { differenceOf, reducibleOf, standingLines, typedChanges } from "@equine/domain/billing/invoices/differences";
import type { InvoiceLine } from "@equine/domain/billing/invoices/lines";
import { findInvoice } from "@equine/domain/billing/queries";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { reporting } from "@equine/sync/reporting";
import { NumberInput } from "@/components/commons/controls/NumberInput";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { Field } from "@/components/commons/forms/Field";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Rectificar o anular", "Correct or cancel"],
  what: ["Qué hay que hacer", "What has to be done"],
  reductions: ["Rebajar importes", "Lower amounts"],
  increases: ["Subir importes", "Raise amounts"],
  cancellation: ["Anularla entera", "Cancel all of it"],
  reductionsHint: [
    "Escribe cuánto se resta de cada línea, sin impuestos. Para cambiar datos, anúlala y factura de nuevo.",
    "Enter how much comes off each line, before tax. To change details, cancel it and invoice again.",
  ],
  increasesHint: [
    "Escribe cuánto se suma a cada línea, sin impuestos. Un servicio olvidado se anota y se factura aparte.",
    "Enter how much is added to each line, before tax. A forgotten service is recorded and invoiced on its own.",
  ],
  cancellationHint: [
    "El trabajo vuelve a «Sin facturar», y lo ya pagado pasará a su nueva factura.",
    "The work goes back to “Unbilled”, and what was paid carries over to its new invoice.",
  ],
  most: ["Hasta {{amount}}", "Up to {{amount}}"],
  now: ["Ahora {{amount}}", "Now {{amount}}"],
  issue: ["Emitir la rectificativa", "Issue the corrective invoice"],
} as const;

const KINDS = ["reductions", "increases", "cancellation"] as const;

const CorrectionForm = ({ invoice }: { invoice: Stored<"invoice"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { id: invoiceId, clientId } = invoice;
  const form = useRecordForm({
    draft: `correction/${invoiceId}`,
    initial: { kind: "reductions" as (typeof KINDS)[number], reason: "", amounts: {} as Record<string, string> },
    act: ({ kind, reason, amounts }) => [
      create("correction", { clientId, invoiceId, reason, ...typedChanges(kind, amounts) }),
    ],
    onSaved: useNavigate().back,
  });
  const { kind, amounts } = form.values;
  const lines = useRecords((read) => standingLines(read, invoice), [invoiceId], [invoice]);
  // What is half typed has no total yet. Saving says why.
  const difference = useRecords(
    (read) =>
      (async () => differenceOf(read, invoice, typedChanges(kind, amounts)))().catch(
        reporting("totalling a correction"),
      ),
    [invoiceId, kind, JSON.stringify(amounts)],
    [invoice],
  );
  const problem = form.problemAt("amounts");
  const changeable = lines?.filter(({ advance }) => !advance || invoice.advanceLeft) ?? [];
  const limitOf = (line: InvoiceLine) =>
    kind === "reductions"
      ? t("most", { amount: words.format.money(reducibleOf(invoice, line)) })
      : t("now", { amount: words.format.money(line.net) });

  return (
    <FormScreen
      form={form}
      title={t("title")}
      subtitle={dotted(invoice.customer.name, invoice.number)}
      submitLabel={t("issue")}
      summary={<Fact strong label={words.field("total")} value={difference && words.format.money(difference.total)} />}
    >
      <ChoiceField
        form={form}
        name="kind"
        label={t("what")}
        options={KINDS.map((value) => ({ value, label: t(value) }))}
      />
      <Notice text={t(`${kind}Hint`)} />
      <TextField form={form} name="reason" />
      {problem && <Notice tone="alarm" text={words.problem(problem)} />}
      {kind !== "cancellation" &&
        changeable.map((line) => {
          const label = dotted(line.name, line.horseName);
          return (
            <Field key={line.chargeId} label={label} hint={dotted(words.format.dayAndMonth(line.date), limitOf(line))}>
              <NumberInput
                label={label}
                value={amounts[line.chargeId] ?? ""}
                onChangeText={(typed) => form.set("amounts", { ...amounts, [line.chargeId]: typed })}
              />
            </Field>
          );
        })}
    </FormScreen>
  );
};

export const CorrectionScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => (
  <WithRecord id={invoiceId} query={(read, id) => findInvoice(read, clientId, id)} keys={[clientId]}>
    {(invoice) => invoice && <CorrectionForm invoice={invoice} />}
  </WithRecord>
);
