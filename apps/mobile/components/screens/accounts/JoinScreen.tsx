import { parseOrRefuse } from "@equine/domain/common/refusal";
import { invitationCode } from "@equine/domain/team/requests";
import { useEffect } from "react";
import { clinicCalls } from "@/api/clinicCalls";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { signedInCaller, useSession } from "@/context/session";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";
import { refreshClinics } from "@/services/clinics";
import { WelcomeScreen } from "./WelcomeScreen";

const TEXTS = {
  title: ["Unirme a una clínica", "Join a clinic"],
  join: ["Aceptar la invitación", "Accept the invitation"],
  hint: [
    "Es el código o el enlace que te ha enviado tu veterinario.",
    "This is the code or link that your vet sent you.",
  ],
} as const;

export const JoinScreen = ({ code = "" }: { code?: string }) => {
  const t = useTexts(TEXTS);
  const { leave } = useNavigate();
  const isSignedIn = useSession(({ phase }) => phase === "signedIn");
  // Remembered across signing up, after which this screen is opened again.
  useEffect(() => useSession.setState({ invitationCode: isSignedIn ? undefined : code }), [isSignedIn, code]);
  const form = useForm({ code }, async (values) => {
    const { clinicId } = await clinicCalls.join(signedInCaller(), parseOrRefuse(invitationCode, values));
    await refreshClinics(clinicId);
    leave("Join");
  });
  if (!isSignedIn) return <WelcomeScreen />;
  return (
    <FormScreen form={form} title={t("title")} submitLabel={t("join")}>
      <TextField form={form} name="code" kind="code" hint={t("hint")} />
    </FormScreen>
  );
};
