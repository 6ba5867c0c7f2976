import { parseOrRefuse } from "@equine/domain/common/refusal";
import { recoveryRequest } from "@equine/domain/team/requests";
import { useState } from "react";
import { accountCalls } from "@/api/accountCalls";
import { Button } from "@/components/commons/controls/Button";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage, useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Recuperar la contraseña", "Recover your password"],
  ask: ["Pedir enlace", "Ask for a link"],
  email: [
    "Si hay una cuenta con ese correo, le hemos enviado un enlace que vale una hora.",
    "If there is an account with that email, we have sent it a link that lasts an hour.",
  ],
  operator: [
    "Este servidor no envía correos. Pide el enlace a quien lo administra.",
    "This server sends no mail. Ask whoever runs it for a link.",
  ],
  haveLink: ["Ya tengo el enlace", "I have the link"],
} as const;

export const RecoveryScreen = () => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { open } = useNavigate();
  const [delivery, setDelivery] = useState<"email" | "operator">();
  const form = useForm({ email: "" }, async ({ email }) => {
    setDelivery((await accountCalls.askRecovery(parseOrRefuse(recoveryRequest, { email, language }))).delivery);
  });
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("ask")}>
      <TextField form={form} name="email" kind="email" />
      {delivery && <Notice text={t(delivery)} />}
      <Button kind="plain" label={t("haveLink")} onPress={() => open("NewPassword", {})} />
    </FormScreen>
  );
};
