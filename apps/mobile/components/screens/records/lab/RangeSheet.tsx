import { analyteName } from "@equine/domain/records/lab/analytes";
import { type Range, setRange } from "@equine/domain/records/lab/lab";
import { SubmitButton } from "@/components/commons/forms/SubmitButton";
import { TextField } from "@/components/commons/forms/TextField";
import { Sheet } from "@/components/commons/layout/Sheet";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  scope: [
    "Vale para las próximas analíticas de la clínica. Las ya guardadas conservan su rango.",
    "It applies to the clinic's next results. Those already saved keep their range.",
  ],
  save: ["Guardar rango", "Save the range"],
} as const;

export const RangeSheet = ({ range, onClose }: { range: Range; onClose(): void }) => {
  const t = useTexts(TEXTS);
  const { language, format } = useWords();
  const { clinic } = useClinic();
  const typed = (limit: number | undefined) => (limit === undefined ? "" : format.number(limit));
  const form = useRecordForm({
    draft: `labRange/${range.analyte}`,
    initial: { low: typed(range.low), high: typed(range.high), unit: range.unit ?? "" },
    act: (values) => (read) => setRange(read, clinic.id, { ...values, analyte: range.analyte }),
    onSaved: onClose,
  });
  return (
    <Sheet title={analyteName(range.analyte, language)} onClose={onClose}>
      <TextField form={form} name="low" kind="decimal" />
      <TextField form={form} name="high" kind="decimal" />
      <TextField form={form} name="unit" kind="literal" />
      <Text variant="caption">{t("scope")}</Text>
      <SubmitButton form={form} label={t("save")} />
    </Sheet>
  );
};
