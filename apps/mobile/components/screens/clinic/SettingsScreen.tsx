import { say } from "@equine/domain/language/phrases";
import { clinicCalls } from "@/api/clinicCalls";
import { FEATURES } from "@/app/features";
import { ConfirmButton } from "@/components/commons/ConfirmButton";
import { Heading } from "@/components/commons/Heading";
import { Icon } from "@/components/commons/Icon";
import { ListRow } from "@/components/commons/ListRow";
import { SectionScreen } from "@/components/commons/SectionScreen";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { usePreferences } from "@/context/preferences";
import { type Destination, useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { refreshClinics } from "@/services/clinics";
import type { Shortcut } from "@/types/feature";
import { LanguageChoice } from "../account/LanguageChoice";
import { SignOutButton } from "../account/SignOutButton";

const TEXTS = {
  account: ["Tu cuenta", "Your account"],
  deleteSample: ["Borrar la clínica de ejemplo", "Delete the sample clinic"],
  consequence: [
    "Se borra con todo lo que hayas añadido en ella. Tus otras clínicas no cambian.",
    "It goes with everything that you added to it. Your other clinics do not change.",
  ],
} as const;

type Link = Shortcut<Destination>;

const CLINIC_LINKS: Link[] = [
  { label: ["Datos de la clínica", "Clinic details"], icon: "hospital-building", to: ["ClinicDetails"] },
  { label: ["Equipo y accesos", "Team and access"], icon: "account-group-outline", to: ["Team"] },
  { label: ["Auditoría", "Audit log"], icon: "history", to: ["Audit"] },
  { label: ["Envíos y conflictos", "Sync and conflicts"], icon: "cloud-sync-outline", to: ["Review"] },
];

const ACCOUNT_LINKS: Link[] = [
  { label: ["Cambiar la contraseña", "Change password"], icon: "lock-outline", to: ["ChangePassword"] },
  { label: ["Dispositivos", "Devices"], icon: "cellphone-link", to: ["Devices"] },
];

export const SettingsScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const { clinic, viewer, caller } = useClinic();
  const account = usePreferences((preferences) => preferences.account);
  const rows = (links: Link[]) =>
    links
      .filter(({ to: [name] }) => mayOpen(name))
      .map(({ label, icon, to }) => (
        <ListRow
          key={to[0]}
          icon={icon}
          title={say(label, words.language)}
          end={<Icon name="chevron-right" />}
          onPress={() => open(...to)}
        />
      ));
  return (
    <SectionScreen title={words.value("settings")}>
      {rows([...FEATURES.flatMap(({ settings = [] }) => settings), ...CLINIC_LINKS])}
      <Heading title={t("account")} />
      <Text variant="caption">{`${account?.displayName} · ${account?.email}`}</Text>
      <LanguageChoice />
      {rows(ACCOUNT_LINKS)}
      {clinic.sample && viewer.role === "vet" && (
        <ConfirmButton
          label={t("deleteSample")}
          consequence={t("consequence")}
          onConfirm={() => clinicCalls.deleteSample(caller).then(() => refreshClinics())}
        />
      )}
      <SignOutButton />
    </SectionScreen>
  );
};
