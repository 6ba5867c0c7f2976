import { bookStop } from "@equine/domain/schedule/booking";
import { addMinutes, wallClock } from "@equine/domain/common/time";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { RecordField } from "@/components/commons/forms/RecordField";
import { TextField } from "@/components/commons/forms/TextField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { rightNow } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = { title: ["Nueva cita", "New appointment"], booked: ["Cita guardada.", "Appointment saved."] } as const;
const DURATIONS = [15, 30, 60, 120].map((value) => ({ value, label: String(value) }));

export const AppointmentFormScreen = ({ horseId, day }: { horseId?: string; day?: string }) => {
  const t = useTexts(TEXTS);
  const { timeZone } = useClinic().clinic;
  const { back } = useNavigate();
  const soon = wallClock(addMinutes(rightNow(), 60), timeZone);
  const form = useRecordForm({
    draft: `appointment/${horseId}`,
    initial: {
      horseIds: horseId ? [horseId] : [],
      day: day ?? soon.day,
      time: `${soon.time.slice(0, 2)}:00`,
      durationMin: 30,
      type: "",
    },
    act: (booking) => bookStop(booking, timeZone),
    onSaved: () => (showDone(t("booked")), back()),
  });
  return (
    <FormScreen form={form} title={t("title")}>
      <RecordField form={form} name="horseIds" entity="horse" />
      <DayField form={form} name="day" shortcuts={[0, 1, 7]} />
      <TimeField form={form} name="time" />
      <ChoiceField form={form} name="durationMin" options={DURATIONS} />
      <TextField form={form} name="type" />
    </FormScreen>
  );
};
