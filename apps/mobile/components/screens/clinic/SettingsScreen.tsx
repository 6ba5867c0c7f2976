import { say } from "@equine/domain/language/phrases";
import { View } from "react-native";
import { clinicCalls } from "@/api/clinicCalls";
import { Icon } from "@/components/commons/Icon";
import { Columns } from "@/components/commons/layout/Columns";
import { SectionScreen } from "@/components/commons/layout/SectionScreen";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { ClinicsRow } from "@/components/commons/status/ClinicsRow";
import { LanguageChoice } from "@/components/screens/accounts/LanguageChoice";
import { ShareDiagnostics } from "@/components/screens/accounts/ShareDiagnostics";
import { SignOutButton } from "@/components/screens/accounts/SignOutButton";
import { useClinic } from "@/context/clinic";
import { useFeatures } from "@/context/features";
import { usePreferences } from "@/context/preferences";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { refreshClinics } from "@/services/clinics";
import { settingsGroups } from "./settingsGroups";

const TEXTS = {
  deleteSample: ["Borrar la clínica de ejemplo", "Delete the sample clinic"],
  consequence: [
    "Se borra con todo lo que hayas añadido en ella. Tus otras clínicas no cambian.",
    "It goes with everything that you added to it. Your other clinics do not change.",
  ],
} as const;

export const SettingsScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const features = useFeatures();
  const { clinic, viewer, caller } = useClinic();
  const account = usePreferences((preferences) => preferences.account);
  return (
    <SectionScreen title={words.value("settings")}>
      <Columns>
        <View className="gap-3">
          {account && (
            <ListRow
              tint="ice"
              icon="account-outline"
              iconTint="white"
              title={account.displayName}
              detail={account.email}
            />
          )}
          <ClinicsRow />
          <LanguageChoice />
        </View>
        {settingsGroups(features, mayOpen).map(({ title, tint, links }) => (
          <RowGroup key={title[1]} title={say(title, words.language)}>
            {links.map(({ label, icon, to }) => (
              <ListRow
                key={to[0]}
                icon={icon}
                iconTint={tint}
                title={say(label, words.language)}
                end={<Icon name="chevron-right" />}
                onPress={() => open(...to)}
              />
            ))}
          </RowGroup>
        ))}
        <View className="gap-3">
          <ShareDiagnostics />
          <SignOutButton />
        </View>
      </Columns>
      {clinic.sample && viewer.role === "vet" && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("deleteSample")}
          consequence={t("consequence")}
          onPress={() => clinicCalls.deleteSample(caller).then(() => refreshClinics())}
        />
      )}
    </SectionScreen>
  );
};
