import { routeByHand } from "@equine/domain/sharing/rides/byHand";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Anotar una ruta", "Enter a ride"],
  minutes: ["Duración, en minutos", "Duration, in minutes"],
  kilometres: ["Distancia, en km", "Distance, in km"],
} as const;

export const RouteFormScreen = ({ horseId }: { horseId: string }) => {
  const t = useTexts(TEXTS);
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const horse = useRecords((read) => read.get("horse", horseId), [horseId]);
  const form = useRecordForm({
    draft: `route/${horseId}`,
    initial: { minutes: "", kilometres: "", date: today },
    act: (typed) => [routeByHand(horseId, typed, today, timeZone)],
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={t("title")} subtitle={horse?.name}>
      <TextField form={form} name="minutes" kind="digits" label={t("minutes")} />
      <TextField form={form} name="kilometres" kind="decimal" label={t("kilometres")} />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};
