import { daysBetween, wallClock } from "@equine/domain/common/time";
import { type Course, doseCountOf, doseTimesOf, totalOf } from "@equine/domain/kit/giving/course";
import type { MedicineUse } from "@equine/domain/kit/giving/giving";
import type { Medicine } from "@equine/domain/kit/products/medicine";
import { sumQty } from "@equine/domain/kit/stock/stock";
import { Fact } from "@/components/commons/Fact";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { TimeField } from "@/components/commons/forms/TimeField";
import { useClinic } from "@/context/clinic";
import type { Form } from "@/hooks/useForm";
import { useToday } from "@/hooks/useToday";
import { useTexts } from "@/hooks/useWords";
import { useKitWording } from "../kitWording";

const TEXTS = {
  once: ["No se repite", "Not repeated"],
  regimen: ["Otra pauta", "Another regimen"],
  wholeAmount: ["Con ella, la cantidad de arriba es el total.", "With one, the quantity above is the total."],
  atCost: ["Para acabar el tratamiento. Se cobra a precio de coste.", "To finish the course. Billed at cost."],
  now: ["Vacío, la hora de este registro.", "If empty, the time of this entry."],
  total: ["Total, en {{count}} dosis", "Total, in {{count}} doses"],
  given: ["Se administra ahora", "Given now"],
  left: ["Se cede, a precio de coste", "Handed over, at cost"],
  last: ["Última dosis", "Last dose"],
  lastAt: ["Día {{day}}, {{time}}", "Day {{day}}, {{time}}"],
} as const;

const USUAL_HOURS = ["6", "8", "12", "24", "48"];

interface CourseFieldsProps {
  form: Form<MedicineUse>;
  unit: Medicine["unit"];
  /** What the form's values describe, once they come to more than one dose. */
  course: Course | undefined;
}

const CourseSummary = ({ form, unit, course }: CourseFieldsProps & { course: Course }) => {
  const t = useTexts(TEXTS);
  const { amount } = useKitWording();
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  const [total, given] = [totalOf(course), form.values.firstDoseGiven === false ? 0 : course.doseQty];
  const { day, time } = wallClock(doseTimesOf(course, today, timeZone).at(-1)!, timeZone);
  return (
    <>
      <Fact strong label={t("total", { count: doseCountOf(course) })} value={amount(total, unit)} />
      <Fact label={t("given")} value={amount(given, unit)} />
      <Fact label={t("left")} value={amount(sumQty([total, -given]), unit)} />
      <Fact label={t("last")} value={t("lastAt", { day: daysBetween(today, day) + 1, time })} />
    </>
  );
};

export const CourseFields = ({ form, unit, course }: CourseFieldsProps) => {
  const t = useTexts(TEXTS);
  const hours = USUAL_HOURS.map((value) => ({ value, label: `${value} h` }));
  return (
    <>
      <ChoiceField form={form} name="everyHours" options={[{ value: "", label: t("once") }, ...hours]} />
      <StepperField form={form} name="days" min={1} />
      {course ? (
        <>
          <TimeField form={form} name="firstDoseTime" hint={t("now")} />
          <TickField form={form} name="firstDoseGiven" />
          <CourseSummary form={form} unit={unit} course={course} />
        </>
      ) : (
        <>
          <TextField form={form} name="dose" label={t("regimen")} hint={t("wholeAmount")} />
          <TickField form={form} name="handedOver" hint={t("atCost")} />
        </>
      )}
    </>
  );
};
