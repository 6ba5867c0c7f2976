import { parseOrRefuse } from "@equine/domain/common/refusal";
import { passwordChange } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { useClinic } from "@/context/clinic";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Cambiar la contraseña", "Change password"],
  fresh: ["Contraseña nueva", "New password"],
  hint: ["Se cerrará la sesión en tus otros dispositivos.", "Your other devices will be signed out."],
  done: ["Contraseña cambiada.", "Password changed."],
} as const;

export const ChangePasswordScreen = () => {
  const t = useTexts(TEXTS);
  const { caller } = useClinic();
  const { back } = useNavigate();
  const form = useForm({ currentPassword: "", password: "" }, async (values) => {
    await accountCalls.changePassword(caller, parseOrRefuse(passwordChange, values));
    showDone(t("done"));
    back();
  });
  return (
    <FormScreen form={form} title={t("title")}>
      <TextField form={form} name="currentPassword" kind="password" />
      <TextField form={form} name="password" kind="newPassword" label={t("fresh")} hint={t("hint")} />
    </FormScreen>
  );
};
