import { toggled } from "@equine/domain/common/lists";
import type { ListedValue } from "@equine/domain/registry/vocabulary";
import type { FieldValues } from "react-hook-form";
import { useWords } from "@/hooks/useWords";
import { Answers } from "../controls/Answers";
import type { Option } from "../controls/option";
import { Field, type FieldProps, useField } from "./Field";

type Value = string | number | boolean;

/** Joined answers. An option is a listed value, which the vocabulary names, or carries its own label. A list ticks several. */
export const ChoiceField = <Values extends FieldValues>({
  options,
  ...field
}: FieldProps<Values> & { options: readonly (ListedValue | Option<Value>)[] }) => {
  const words = useWords();
  const { frame, control } = useField<Value | Value[]>(field);
  const { label, value, onChange } = control;
  return (
    <Field {...frame}>
      <Answers
        label={label}
        value={value}
        options={options.map((option) =>
          typeof option === "string" ? { value: option, label: words.value(option) } : option,
        )}
        onChange={(tapped) => onChange(Array.isArray(value) ? toggled(value, tapped) : tapped)}
      />
    </Field>
  );
};
