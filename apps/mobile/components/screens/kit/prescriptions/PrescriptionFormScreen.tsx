import type { Prescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { findPrescription } from "@equine/domain/kit/queries";
import { update } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  longTerm: ["La receta vale tres meses en vez de uno.", "The prescription lasts three months, not one."],
} as const;

const PrescriptionForm = ({ prescription }: { prescription: Prescription }) => {
  const t = useTexts(TEXTS);
  const { entity } = useWords();
  const { indication = "", warnings = "", yardId = "", supply, longTerm } = prescription;
  const form = useRecordForm({
    draft: `prescription/${prescription.id}`,
    initial: { indication, warnings, yardId, supply, longTerm },
    act: (_, changed) => [update("prescription", prescription, changed)],
    onSaved: useNavigate().back,
  });
  const problem = form.problemAt("longTerm");
  return (
    <FormScreen
      form={{ ...form, problem: problem ?? form.problem }}
      title={`${entity("prescription")} ${prescription.number}`}
    >
      <TextField form={form} name="indication" />
      <TextField form={form} name="warnings" kind="long" />
      <RecordField form={form} name="yardId" entity="yard" />
      {supply !== "from_kit" && (
        <>
          <ChoiceField form={form} name="supply" options={["from_pharmacy", "from_leftovers"]} />
          <TickField form={form} name="longTerm" hint={t("longTerm")} />
        </>
      )}
    </FormScreen>
  );
};

export const PrescriptionFormScreen = ({ horseId, prescriptionId }: { horseId: string; prescriptionId: string }) => (
  <WithRecord id={prescriptionId} query={(read, id) => findPrescription(read, horseId, id)} keys={[horseId]}>
    {(prescription) => prescription && <PrescriptionForm prescription={prescription} />}
  </WithRecord>
);
