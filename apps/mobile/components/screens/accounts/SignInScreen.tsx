import { parseOrRefuse } from "@equine/domain/common/refusal";
import { credentials } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { Button } from "@/components/commons/controls/Button";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Notice } from "@/components/commons/Notice";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { beginSession } from "@/services/signIn";

const TEXTS = {
  title: ["Entrar", "Sign in"],
  expired: [
    "Tu sesión ha terminado. Lo que no se había enviado sigue aquí y saldrá en cuanto entres.",
    "Your session has ended. What had not been sent is still here, and goes out once you sign in.",
  ],
  forgot: ["He olvidado la contraseña", "I forgot my password"],
  signUp: ["Crear cuenta", "Create account"],
} as const;

export const SignInScreen = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const expired = useSession((session) => session.expired);
  const email = usePreferences(({ account }) => account?.email ?? "");
  const form = useForm({ email, password: "" }, async (values) =>
    beginSession(await accountCalls.signIn(parseOrRefuse(credentials, values))),
  );
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("title")}>
      {expired && <Notice tone="watch" text={t("expired")} />}
      <TextField form={form} name="email" kind="email" />
      <TextField form={form} name="password" kind="password" />
      <Button kind="plain" label={t("forgot")} onPress={() => open("Recovery")} />
      {expired && <Button kind="plain" label={t("signUp")} onPress={() => open("SignUp")} />}
    </FormScreen>
  );
};
