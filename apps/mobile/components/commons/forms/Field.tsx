import type { Problem } from "@equine/domain/common/refusal";
import { wordFor } from "@equine/domain/registry/vocabulary";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { View } from "react-native";
import type { Form } from "@/hooks/useForm";
import { useLanguage, useWords } from "@/hooks/useWords";
import { Text } from "../Text";

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: keyof Values & string;
  /** The vocabulary's name for the field, when absent. */
  label?: string;
  hint?: string;
}

/** Ties a control to a form's field. `frame` goes to `Field`, and `control` to the control. */
export function useField<T>({
  form,
  name,
  label,
  hint,
}: Omit<FieldProps<FieldValues>, "form"> & { form: Pick<Form<FieldValues>, "values" | "set" | "problemAt"> }) {
  const language = useLanguage();
  const shown = label ?? wordFor("field", name, language) ?? name;
  const problem = form.problemAt(name);
  return {
    frame: { label: shown, hint, problem },
    control: {
      label: shown,
      value: form.values[name] as T,
      onChange: (value: T) => form.set(name, value),
      invalid: Boolean(problem),
    },
  };
}

/** A label above, and the error or a hint below. */
export const Field = ({
  label,
  hint,
  problem,
  children,
}: {
  label: string;
  hint?: string;
  problem?: Problem;
  children: ReactNode;
}) => {
  const words = useWords();
  return (
    <View className="gap-1.5 pb-1">
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      {children}
      {problem ? (
        <Text variant="caption" colour="alarm" role="alert">
          {words.problem(problem)}
        </Text>
      ) : (
        hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
};
