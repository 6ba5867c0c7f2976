import { parseOrRefuse } from "@equine/domain/common/refusal";
import { registration } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useForm } from "@/hooks/useForm";
import { useTexts } from "@/hooks/useWords";
import { beginSession } from "@/services/signIn";

const TEXTS = {
  title: ["Crear cuenta", "Create account"],
  hint: ["Al menos 8 caracteres.", "At least 8 characters."],
} as const;

export const SignUpScreen = () => {
  const t = useTexts(TEXTS);
  const form = useForm({ displayName: "", email: "", password: "" }, async (values) =>
    beginSession(await accountCalls.register(parseOrRefuse(registration, values))),
  );
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("title")}>
      <TextField form={form} name="displayName" kind="name" />
      <TextField form={form} name="email" kind="email" />
      <TextField form={form} name="password" kind="newPassword" hint={t("hint")} />
    </FormScreen>
  );
};
