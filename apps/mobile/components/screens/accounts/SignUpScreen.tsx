import { parseOrRefuse } from "@equine/domain/common/refusal";
import { registration } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { Button } from "@/components/commons/controls/Button";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useSession } from "@/context/session";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { beginSession } from "@/services/signIn";

const TEXTS = {
  title: ["Crear cuenta", "Create account"],
  hint: ["Al menos 8 caracteres.", "At least 8 characters."],
  privacy: ["Cómo se tratan tus datos", "How your data is handled"],
} as const;

export const SignUpScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const invitationCode = useSession((session) => session.invitationCode);
  const form = useForm({ displayName: "", email: "", password: "" }, async (values) =>
    beginSession(await accountCalls.register({ ...parseOrRefuse(registration, values), invitationCode })),
  );
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("title")}>
      <TextField form={form} name="displayName" kind="name" />
      <TextField form={form} name="email" kind="email" />
      <TextField form={form} name="password" kind="newPassword" hint={t("hint")} />
      <Button kind="plain" label={t("privacy")} onPress={() => open("Privacy")} />
    </FormScreen>
  );
};
