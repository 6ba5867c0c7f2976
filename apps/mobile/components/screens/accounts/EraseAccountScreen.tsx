import { parseOrRefuse } from "@equine/domain/common/refusal";
import { accountErasure } from "@equine/domain/transfer/requests";
import { transferCalls } from "@/api/transferCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { signedInCaller } from "@/context/session";
import { useForm } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { forgetAccount } from "@/services/signIn";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Borrar mi cuenta", "Delete my account"],
  goes: [
    "Se borran tu nombre, correo y contraseña, sales de todas las clínicas y tu nombre desaparece de su auditoría. El trabajo que registraste sigue en cada clínica, y también tu nombre en las recetas y documentos que firmaste.",
    "Your name, email and password are deleted, you leave every clinic, and your name goes from their audit logs. The work that you recorded stays in each clinic, as does your name on the prescriptions and documents that you signed.",
  ],
  alone: [
    "Si eres el único miembro de una clínica, expórtala antes: nadie podrá volver a abrirla. No se puede deshacer.",
    "If you are a clinic's only member, export it first: nobody will be able to open it again. This cannot be undone.",
  ],
  submit: ["Borrar para siempre", "Delete for good"],
  done: ["Tu cuenta se ha borrado.", "Your account has been deleted."],
} as const;

export const EraseAccountScreen = () => {
  const t = useTexts(TEXTS);
  const form = useForm({ password: "" }, async (values) => {
    await transferCalls.eraseAccount(signedInCaller(), parseOrRefuse(accountErasure, values));
    await forgetAccount();
    showDone(t("done"));
  });
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("submit")}>
      <Text>{t("goes")}</Text>
      <Notice tone="watch" text={t("alone")} />
      <TextField form={form} name="password" kind="password" />
    </FormScreen>
  );
};
