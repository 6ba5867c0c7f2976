import { RESTING } from "@equine/domain/records/examinations/examinations";
import type { FieldValues } from "react-hook-form";
import { Stepper } from "@/components/commons/controls/Stepper";
import { Field, type FieldProps, useField } from "@/components/commons/forms/Field";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { resting: ["En reposo: {{low}}–{{high}}", "At rest: {{low}}–{{high}}"] } as const;
const STEPS = {
  temperature: { step: 0.1, start: 37.8 },
  pulse: { step: 4, start: 36 },
  breaths: { step: 2, start: 12 },
};

/** Empty until it is measured. The first tap on "+" or "−" starts from a resting value. */
export const VitalField = <Values extends FieldValues>(field: FieldProps<Values> & { name: keyof typeof RESTING }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const name: keyof typeof RESTING = field.name;
  const [low, high] = RESTING[name].map(format.number);
  const { frame, control } = useField<string>({ ...field, hint: t("resting", { low, high }) });
  return (
    <Field {...frame}>
      <Stepper {...control} {...STEPS[name]} />
    </Field>
  );
};
