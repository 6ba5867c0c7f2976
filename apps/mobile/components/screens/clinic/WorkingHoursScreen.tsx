import { workingHoursOf } from "@equine/domain/clinic/workingHours";
import { addDays } from "@equine/domain/common/time";
import { update } from "@equine/domain/model/writes";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TimeField } from "@/components/commons/forms/TimeField";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  title: ["Horario de trabajo", "Working hours"],
  notice: [
    "Las citas automáticas y las revisiones se colocan dentro de este horario. A mano puedes citar a cualquier hora.",
    "Automatic bookings and rechecks fall within these hours. By hand you can book at any time.",
  ],
} as const;

const A_SUNDAY = "2023-01-01";

export const WorkingHoursScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { clinic } = useClinic();
  const form = useRecordForm({
    draft: "working-hours",
    initial: workingHoursOf(clinic),
    act: (_, changed) => [update("clinic", clinic, changed)],
    onSaved: useNavigate().back,
  });
  const days = [1, 2, 3, 4, 5, 6, 7].map((value) => ({ value, label: words.format.weekday(addDays(A_SUNDAY, value)) }));
  return (
    <FormScreen form={form} title={t("title")} subtitle={words.value(clinic.timeZone)}>
      <Notice text={t("notice")} />
      <ChoiceField form={form} name="workDays" options={days} />
      <TimeField form={form} name="workStart" />
      <TimeField form={form} name="workEnd" />
    </FormScreen>
  );
};
