import { differenceOf, standingLines, typedReductions } from "@equine/domain/billing/corrections";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { accountGroup } from "@equine/domain/model/groups";
import { create } from "@equine/domain/model/writes";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { Field } from "@/components/commons/forms/Field";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Input } from "@/components/commons/Input";
import { Notice } from "@/components/commons/Notice";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Rectificar o anular", "Correct or cancel"],
  what: ["Qué hay que hacer", "What has to be done"],
  reduce: ["Rebajar importes", "Lower amounts"],
  cancel: ["Anularla entera", "Cancel all of it"],
  reduceHint: [
    "Escribe cuánto se resta de cada línea, sin impuestos. Para subir un precio o cambiar datos, anúlala y factura de nuevo.",
    "Enter how much comes off each line, before tax. To raise a price or change details, cancel it and invoice again.",
  ],
  cancelHint: [
    "El trabajo vuelve a «Sin facturar», y lo ya pagado pasará a su nueva factura.",
    "The work goes back to “Unbilled”, and what was paid carries over to its new invoice.",
  ],
  most: ["Hasta {{amount}}", "Up to {{amount}}"],
  issue: ["Emitir la rectificativa", "Issue the corrective invoice"],
} as const;

const CorrectionForm = ({ invoice }: { invoice: Stored<"invoice"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { id: invoiceId, clientId } = invoice;
  const asked = (values: { whole: boolean; reductions: Record<string, string> }) =>
    values.whole ? undefined : typedReductions(values.reductions);
  const form = useRecordForm({
    draft: `correction/${invoiceId}`,
    initial: { whole: false, reason: "", reductions: {} as Record<string, string> },
    act: (values) => [create("correction", { clientId, invoiceId, reason: values.reason, reductions: asked(values) })],
    onSaved: useNavigate().back,
  });
  const { whole, reductions } = form.values;
  const lines = useRecords((read) => standingLines(read, invoice), [invoiceId]);
  // What is half typed has no total yet. Saving says why.
  const difference = useRecords(
    (read) => (async () => differenceOf(read, invoice, { reductions: asked(form.values) }))().catch(() => undefined),
    [invoiceId, whole, JSON.stringify(reductions)],
  );
  const problem = form.problemAt("reductions");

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
        name="whole"
        label={t("what")}
        options={[
          { value: false, label: t("reduce") },
          { value: true, label: t("cancel") },
        ]}
      />
      <Notice text={t(whole ? "cancelHint" : "reduceHint")} />
      <TextField form={form} name="reason" />
      {problem && <Notice tone="alarm" text={words.problem(problem)} />}
      {!whole &&
        lines?.map(({ chargeId, name, horseName, date, net }) => (
          <Field
            key={chargeId}
            label={dotted(name, horseName)}
            hint={dotted(words.format.dayAndMonth(date), t("most", { amount: words.format.money(net) }))}
          >
            <Input
              figures
              inputMode="decimal"
              label={dotted(name, horseName)}
              value={reductions[chargeId] ?? ""}
              onChangeText={(typed) => form.set("reductions", { ...reductions, [chargeId]: typed })}
            />
          </Field>
        ))}
    </FormScreen>
  );
};

export const CorrectionScreen = ({ clientId, invoiceId }: { clientId: string; invoiceId: string }) => (
  <WithRecord entity="invoice" id={invoiceId} group={accountGroup(clientId)}>
    {(invoice) => invoice && <CorrectionForm invoice={invoice} />}
  </WithRecord>
);
