import { amendTreatment, undoDose } from "@equine/domain/kit/giving/treatments";
import { findPrescription, findTreatment } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Missing } from "@/components/commons/Missing";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";
import { PrescriptionRow } from "../prescriptions/PrescriptionRow";
import { RouteField } from "../products/RouteField";
import { fieldsAsInputText } from "../fieldsAsInputText";
import { TreatmentWaitPills } from "./WaitPills";

const TEXTS = {
  lastDose: ["Última dosis", "Last dose"],
  counted: [
    "Se cuenta desde la última dosis. Vacío si no tienes el dato.",
    "Counted from the last dose. Empty if you have no figure.",
  ],
  undo: ["Deshacer este tratamiento", "Undo this treatment"],
  consequence: [
    "Lo que salió del botiquín vuelve a él, y desaparecen su cargo y su línea de la receta.",
    "What left the kit returns to it, and its charge and its line on the prescription go.",
  ],
} as const;

interface TreatmentFormProps {
  horse: Stored<"horse">;
  treatment: Stored<"treatment">;
  prescription: Stored<"prescription"> | undefined;
}

const TreatmentForm = ({ horse, treatment, prescription }: TreatmentFormProps) => {
  const t = useTexts(TEXTS);
  const { language, format } = useWords();
  const wording = useKitWording();
  const { store } = useClinic();
  const { back } = useNavigate();
  const form = useRecordForm({
    draft: `treatment/${treatment.id}`,
    initial: fieldsAsInputText(
      treatment,
      ["dose", "route", "frequency", "endDate", "withdrawalDays", "clearanceDays"],
      language,
    ),
    act: (_, changed) => (read) => amendTreatment(read, treatment, changed),
    onSaved: back,
  });
  const { batch } = treatment;
  return (
    <FormScreen
      form={form}
      title={treatment.drug}
      subtitle={dotted(horse.name, format.day(treatment.startDate), batch && wording.batch({ batch }))}
    >
      <TreatmentWaitPills horse={horse} treatment={treatment} />
      {prescription && <PrescriptionRow record={prescription} />}
      <TextField form={form} name="dose" />
      <RouteField form={form} />
      <TextField form={form} name="frequency" />
      <DayField form={form} name="endDate" label={t("lastDose")} shortcuts={[0, 1, 7]} />
      <TextField form={form} name="withdrawalDays" kind="digits" hint={t("counted")} />
      <TextField form={form} name="clearanceDays" kind="digits" hint={t("counted")} />
      <MenuAction
        danger
        icon="undo"
        label={t("undo")}
        consequence={t("consequence")}
        onPress={() => store.save((read) => undoDose(read, treatment)).then(back)}
      />
    </FormScreen>
  );
};

export const TreatmentScreen = ({ horseId, treatmentId }: { horseId: string; treatmentId: string }) => {
  const found = useRecords(
    async (read) => {
      const treatment = await findTreatment(read, horseId, treatmentId);
      const prescription = await findPrescription(read, horseId, treatment?.prescriptionId ?? "");
      return { treatment, prescription, horse: await read.get("horse", horseId) };
    },
    [horseId, treatmentId],
  );
  if (!found?.horse || !found.treatment) return <Missing loaded={found} />;
  return <TreatmentForm horse={found.horse} treatment={found.treatment} prescription={found.prescription} />;
};
