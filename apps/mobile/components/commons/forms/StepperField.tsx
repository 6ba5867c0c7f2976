import type { FieldValues } from "react-hook-form";
import { Stepper, type StepperProps } from "../controls/Stepper";
import { Field, type FieldProps, useField } from "./Field";

export const StepperField = <Values extends FieldValues>({
  step,
  min,
  max,
  ...field
}: FieldProps<Values> & Pick<StepperProps, "step" | "min" | "max">) => {
  const { frame, control } = useField<string>(field);
  return (
    <Field {...frame}>
      <Stepper {...control} step={step} min={min} max={max} />
    </Field>
  );
};
