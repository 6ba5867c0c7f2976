import { parseOrRefuse } from "@equine/domain/common/refusal";
import { passwordReset } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { beginSession } from "@/services/signIn";

const TEXTS = {
  title: ["Contraseña nueva", "New password"],
  link: ["Enlace que has recibido", "The link that you received"],
} as const;

export const NewPasswordScreen = ({ code = "" }: { code?: string }) => {
  const t = useTexts(TEXTS);
  const { leave } = useNavigate();
  const form = useForm({ code, password: "" }, async (values) => {
    await beginSession(await accountCalls.resetPassword(parseOrRefuse(passwordReset, values)));
    leave("NewPassword");
  });
  return (
    <FormScreen form={form} title={t("title")}>
      {(!code || form.problemAt("code") || form.values.code !== code) && (
        <TextField form={form} name="code" kind="literal" label={t("link")} />
      )}
      <TextField form={form} name="password" kind="newPassword" label={t("title")} />
    </FormScreen>
  );
};
