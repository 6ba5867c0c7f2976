import type { FieldValues } from "react-hook-form";
import { ChoiceField } from "@/components/commons/forms/ChoiceField";
import type { Form } from "@/hooks/useForm";

// Stored as they are printed on the prescription, which is in Spanish.
const ROUTES = ["IV", "IM", "Oral", "SC", "IA", "Tópica"].map((route) => ({ value: route, label: route }));

export const RouteField = <Values extends FieldValues>({ form }: { form: Form<Values> }) => (
  <ChoiceField form={form} name="route" options={ROUTES} />
);
