import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";

/** Lets the shared fields edit one entry of a form's list. Problems are shown by the list. */
export const partOfForm = <Values extends FieldValues>(
  values: Values,
  onChange: (values: Values) => void,
): Form<Values> => ({
  values,
  set: (name, value) => onChange({ ...values, [name]: value }),
  problemAt: () => undefined,
  problem: undefined,
  busy: false,
  submit: () => Promise.resolve(),
});
