import type { FieldValues } from "react-hook-form";
import { DayPicker, type DayPickerProps } from "../dates/DayPicker";
import { Field, type FieldProps, useField } from "./Field";

export const DayField = <Values extends FieldValues>({
  shortcuts,
  isExpiry,
  ...field
}: FieldProps<Values> & Pick<DayPickerProps, "shortcuts" | "isExpiry">) => {
  const { frame, control } = useField<string>(field);
  return (
    <Field {...frame}>
      <DayPicker {...control} shortcuts={shortcuts} isExpiry={isExpiry} />
    </Field>
  );
};
