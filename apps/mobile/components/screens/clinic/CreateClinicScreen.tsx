import { newClinic } from "@equine/domain/clinic/requests";
import { parseOrRefuse } from "@equine/domain/common/refusal";
import { TIME_ZONES } from "@equine/domain/common/time";
import { clinicCalls } from "@/api/clinicCalls";
import { Button } from "@/components/commons/controls/Button";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { SignOutButton } from "@/components/screens/accounts/SignOutButton";
import { RemovedAttention } from "@/components/screens/team/RemovedAttention";
import { usePreferences } from "@/context/preferences";
import { signedInCaller } from "@/context/session";
import { useForm } from "@/hooks/useForm";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { refreshClinics } from "@/services/clinics";

const TEXTS = {
  title: ["Crea tu clínica", "Create your clinic"],
  name: ["Nombre de la clínica", "Clinic name"],
  nameHint: [
    "Con esto basta. Lo demás se te pedirá cuando haga falta.",
    "This is enough. You will be asked for the rest when it is needed.",
  ],
  or: ["O, si lo prefieres", "Or, if you prefer"],
  create: ["Crear clínica", "Create clinic"],
  sample: ["Probar con una clínica de ejemplo", "Try a sample clinic"],
  sampleHint: [
    "Datos inventados, aparte de los tuyos. Se puede borrar.",
    "Invented data, apart from yours. It can be deleted.",
  ],
  privacy: ["Privacidad y tus datos", "Privacy and your data"],
  invited: ["Tengo una invitación", "I have an invitation"],
} as const;

export const CreateClinicScreen = () => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const { open } = useNavigate();
  const isFirst = usePreferences(({ clinics }) => clinics.length === 0);
  const form = useForm({ name: "" }, async ({ name }) => {
    const timeZone = TIME_ZONES.find((zone) => zone === Intl.DateTimeFormat().resolvedOptions().timeZone);
    const clinic = parseOrRefuse(newClinic, { name, timeZone, language });
    return refreshClinics((await clinicCalls.create(signedInCaller(), clinic)).id);
  });
  const trySample = async () => refreshClinics((await clinicCalls.createSample(signedInCaller(), language)).id);
  const header = (
    <Text variant="title" role="heading" className="px-4 pb-3 pt-5">
      {t("title")}
    </Text>
  );
  return (
    <FormScreen form={form} title={t("title")} header={isFirst ? header : undefined} submitLabel={t("create")}>
      <RemovedAttention />
      <TextField form={form} name="name" kind="name" label={t("name")} hint={t("nameHint")} />
      <RowGroup title={t("or")}>
        <ListRow
          icon="horse-variant"
          iconTint="white"
          tint="butter"
          title={t("sample")}
          detail={t("sampleHint")}
          onPress={trySample}
        />
        <ListRow icon="email-open-outline" title={t("invited")} onPress={() => open("Join", {})} />
      </RowGroup>
      {isFirst && <Button kind="plain" label={t("privacy")} onPress={() => open("Privacy")} />}
      {isFirst && <SignOutButton />}
    </FormScreen>
  );
};
