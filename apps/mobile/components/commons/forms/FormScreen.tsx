import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import type { Form } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Screen, type ScreenProps } from "../layout/Screen";
import { Notice } from "../Notice";
import { SubmitButton } from "./SubmitButton";

const TEXTS = {
  restored: ["Sigue aquí lo que dejaste a medias.", "What you left half done is still here."],
  discard: ["Descartar", "Discard"],
} as const;

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenProps, "footer"> {
  form: Form<Values>;
  submitLabel?: string;
  /** Above the button, such as a running total. */
  summary?: ReactNode;
}

export const FormScreen = <Values extends FieldValues>({
  form,
  submitLabel,
  summary,
  children,
  ...screen
}: FormScreenProps<Values>) => {
  const t = useTexts(TEXTS);
  const footer = (
    <SubmitButton form={form} label={submitLabel}>
      {summary}
    </SubmitButton>
  );
  return (
    <Screen width="form" {...screen} footer={footer}>
      {form.discardDraft && (
        <Notice text={t("restored")}>
          <Button kind="plain" label={t("discard")} onPress={form.discardDraft} />
        </Notice>
      )}
      {children}
    </Screen>
  );
};
