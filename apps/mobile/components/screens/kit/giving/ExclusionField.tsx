import type { Stored } from "@equine/domain/model/entities";
import type { FieldValues } from "react-hook-form";
import { TickField } from "@/components/commons/forms/TickField";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  label: ["He firmado la exclusión del consumo humano", "I have signed the food-chain exclusion"],
  hint: [
    "{{horses}}: en el pasaporte, antes de tratar. Es irreversible.",
    "{{horses}}: in the passport, before treating. It is irreversible.",
  ],
} as const;

interface ExclusionFieldProps<Values extends FieldValues> {
  form: Form<Values>;
  horses: readonly Stored<"horse">[];
}

export const ExclusionField = <Values extends FieldValues>({ form, horses }: ExclusionFieldProps<Values>) => {
  const t = useTexts(TEXTS);
  const names = horses.map(({ name }) => name).join(", ");
  return <TickField form={form} name="exclusionSigned" label={t("label")} hint={t("hint", { horses: names })} />;
};
