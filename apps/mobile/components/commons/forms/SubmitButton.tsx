import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";
import { useTexts, useWords } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Notice } from "../Notice";

const TEXTS = { save: ["Guardar", "Save"] } as const;

interface SubmitButtonProps {
  form: Pick<Form<FieldValues>, "problem" | "busy" | "submit">;
  label?: string;
  /** Between the problem and the button. */
  children?: ReactNode;
}

/** A form's button, under the reason why it was last refused when no field in sight shows that. */
export const SubmitButton = ({ form, label, children }: SubmitButtonProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  return (
    <>
      {form.problem && <Notice tone="alarm" text={words.problemWithField(form.problem)} />}
      {children}
      <Button label={label ?? t("save")} busy={form.busy} onPress={form.submit} />
    </>
  );
};
