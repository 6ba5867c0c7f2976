import { isCourse } from "@equine/domain/kit/giving/course";
import { needsExclusion, needsJustification, readMedicine } from "@equine/domain/kit/products/medicine";
import { findBatch } from "@equine/domain/kit/queries";
import { DayField } from "@/components/commons/forms/DayField";
import { RecordField } from "@/components/commons/forms/RecordField";
import { StepperField } from "@/components/commons/forms/StepperField";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { TimeField } from "@/components/commons/forms/TimeField";
import type { Form } from "@/hooks/useForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { BatchField } from "./BatchField";
import { CompetitionWarning } from "./CompetitionWarning";
import { ExclusionField } from "./ExclusionField";
import type { TreatmentValues, TreatmentView } from "./treatmentView";

const TEXTS = {
  qty: ["Cantidad ({{unit}})", "Quantity ({{unit}})"],
  each: ["Cada dosis ({{unit}})", "Each dose ({{unit}})"],
  follows: [
    "El botiquín, el cargo y la receta cambian con ella.",
    "The kit, the charge and the prescription follow it.",
  ],
} as const;

/** How much of what was given, to which horse and when. A lawful paper fixes all of these. */
export const GivenFields = ({ form, view }: { form: Form<TreatmentValues>; view: TreatmentView }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { horseId, kitItemId } = form.values;
  const { item, treatment } = view;
  const { horse, medicine } =
    useRecords(
      async (read) => {
        const batch = await findBatch(read, kitItemId);
        return {
          horse: await read.get("horse", horseId),
          medicine: batch ? await readMedicine(read, batch) : await read.get("product", treatment.productId ?? ""),
        };
      },
      [],
      [horseId, kitItemId, treatment],
    ) ?? {};
  const unit = words.value(medicine?.unit ?? treatment.unit ?? "units");
  return (
    <>
      {item && (
        <>
          {isCourse(treatment) ? (
            <>
              <StepperField form={form} name="doseQty" label={t("each", { unit })} hint={t("follows")} />
              <StepperField form={form} name="everyHours" min={1} />
              <StepperField form={form} name="courseDays" min={1} />
              <TimeField form={form} name="firstDoseTime" />
              <TickField form={form} name="firstDoseGiven" />
            </>
          ) : (
            <StepperField form={form} name="qty" label={t("qty", { unit })} hint={t("follows")} />
          )}
          <BatchField form={form} item={item} />
        </>
      )}
      <RecordField form={form} name="horseId" entity="horse" />
      {medicine && horse && <CompetitionWarning medicine={medicine} horses={[horse]} />}
      {medicine && horse && needsExclusion(medicine, horse) && <ExclusionField form={form} horses={[horse]} />}
      {medicine && needsJustification(medicine) && <TextField form={form} name="justification" />}
      <DayField form={form} name="startDate" label={item && words.field("date")} shortcuts={[-1, 0]} />
    </>
  );
};
