import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { Screen } from "@/components/commons/layout/Screen";
import { ClinicsRow } from "@/components/commons/status/ClinicsRow";
import { ShareDiagnostics } from "@/components/screens/accounts/ShareDiagnostics";
import { SignOutButton } from "@/components/screens/accounts/SignOutButton";
import { useSyncStatus } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  downloading: ["Descargando la clínica…", "Downloading the clinic…"],
  once: ["Solo hace falta cobertura esta primera vez.", "Signal is needed only this first time."],
  review: ["Ver lo que no se envió", "See what was not sent"],
} as const;

/** Stands in for a clinic of which this device holds nothing: not yet, or no longer. */
export const WaitingScreen = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const { revoked, problem, toReview = 0 } = useSyncStatus() ?? {};
  const header = (
    <View className="px-4 py-2">
      <ClinicsRow />
    </View>
  );
  return (
    <Screen header={header}>
      <View className="grow justify-center">
        {revoked ? (
          <EmptyState picture="waiting" hint={words.problem({ code: "not_a_member" })} />
        ) : (
          <EmptyState picture="waiting" title={t("downloading")} hint={problem ? words.problem(problem) : t("once")} />
        )}
      </View>
      {toReview > 0 && <Button label={t("review")} onPress={() => open("Review")} />}
      {problem && <ShareDiagnostics />}
      <SignOutButton />
    </Screen>
  );
};
