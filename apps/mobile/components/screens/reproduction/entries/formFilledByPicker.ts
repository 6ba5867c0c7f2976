import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";

/** The form for a picker whose choice fills in several fields. */
export const formFilledByPicker = <Values extends FieldValues>(
  form: Form<Values>,
  valuesFor: (pickedId: string) => Partial<Values>,
): Form<Values> => ({
  ...form,
  set(_, pickedId) {
    for (const [name, value] of Object.entries(valuesFor(pickedId))) form.set(name, value);
  },
});
