import { create } from "@equine/domain/model/writes";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";
import { RouteField } from "../products/RouteField";

const TEXTS = { about: ["Sin stock, cargo ni receta", "No stock, charge or prescription"] } as const;

/** For a treatment that another vet began, or that needs no prescription. */
export const OtherTreatmentScreen = ({ horseId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const today = useToday();
  const blank = { drug: "", dose: "", route: "", frequency: "", withdrawalDays: "", clearanceDays: "" };
  const form = useRecordForm({
    draft: `other-treatment/${horseId}`,
    initial: { ...blank, startDate: today, endDate: today },
    act: (values) => [create("treatment", { ...values, horseId })],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={useWords().entity("treatment")} subtitle={t("about")}>
      <TextField form={form} name="drug" />
      <TextField form={form} name="dose" />
      <RouteField form={form} />
      <TextField form={form} name="frequency" />
      <DayField form={form} name="startDate" shortcuts={[-1, 0]} />
      <DayField form={form} name="endDate" shortcuts={[0, 1, 7]} />
      <TextField form={form} name="withdrawalDays" kind="digits" />
      <TextField form={form} name="clearanceDays" kind="digits" />
    </FormScreen>
  );
};
