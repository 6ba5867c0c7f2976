import type { FieldValues } from "react-hook-form";
import { TimePicker } from "../dates/TimePicker";
import { Field, type FieldProps, useField } from "./Field";

export const TimeField = <Values extends FieldValues>(field: FieldProps<Values>) => {
  const { frame, control } = useField<string>(field);
  return (
    <Field {...frame}>
      <TimePicker {...control} />
    </Field>
  );
};
