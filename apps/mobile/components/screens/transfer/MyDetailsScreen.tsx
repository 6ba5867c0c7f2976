import { parseOrRefuse } from "@equine/domain/common/refusal";
import { type Account, detailsChange } from "@equine/domain/team/requests";
import { accountCalls } from "@/api/accountCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { Screen } from "@/components/commons/layout/Screen";
import { RemoteState } from "@/components/commons/RemoteState";
import { useClinic } from "@/context/clinic";
import { usePreferences } from "@/context/preferences";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useRemote } from "@/hooks/useRemote";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Mi nombre y correo", "My name and email"],
  name: ["Lo ya firmado conserva el nombre anterior.", "What is already signed keeps the earlier name."],
  email: ["Con él entras y recuperas la contraseña.", "You sign in and recover your password with it."],
  password: ["La actual, para confirmar que eres tú.", "Your current one, to confirm that it is you."],
  done: ["Tus datos se han guardado.", "Your details have been saved."],
} as const;

const DetailsForm = ({ account: { id, displayName, email } }: { account: Account }) => {
  const t = useTexts(TEXTS);
  const { caller, syncNow } = useClinic();
  const { back } = useNavigate();
  const form = useForm({ displayName, email, password: "" }, async (values) => {
    const { password, ...details } = parseOrRefuse(detailsChange, values);
    await accountCalls.correctDetails(caller, { ...details, password });
    usePreferences.setState({ account: { id, ...details } });
    syncNow();
    showDone(t("done"));
    back();
  });
  return (
    <FormScreen form={form} title={t("title")}>
      <TextField form={form} name="displayName" kind="name" hint={t("name")} />
      <TextField form={form} name="email" kind="email" hint={t("email")} />
      <TextField form={form} name="password" kind="password" hint={t("password")} />
    </FormScreen>
  );
};

export const MyDetailsScreen = () => {
  const t = useTexts(TEXTS);
  const { caller } = useClinic();
  const account = useRemote(() => accountCalls.account(caller));
  return account.value ? (
    <DetailsForm account={account.value} />
  ) : (
    <Screen title={t("title")}>
      <RemoteState remote={account} />
    </Screen>
  );
};
