import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";

/**
 * Wraps plain values as a `Form`, so that the shared fields can edit them. It saves nothing and reports no problems,
 * since whoever holds the values does both.
 */
export const formOverValues = <Values extends FieldValues>(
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
