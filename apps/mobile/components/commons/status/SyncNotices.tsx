import { View } from "react-native";
import { Notice } from "@/components/commons/Notice";
import { LapsedNotice } from "@/components/commons/status/LapsedNotice";
import { useSyncStatus } from "@/context/clinic";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  downloading: [
    "Descargando el historial: {{percent}} %. Ya puedes trabajar.",
    "Downloading the history: {{percent}}%. You can work already.",
  ],
  clock: [
    "La hora de este dispositivo está mal. Corrígela para que tus registros lleven la fecha correcta.",
    "This device's clock is wrong. Set it right so that your records carry the right date.",
  ],
} as const;

export const SyncNotices = () => {
  const t = useTexts(TEXTS);
  const { progress, clockIsWrong, lapsed } = useSyncStatus() ?? {};
  if (progress === undefined && !clockIsWrong && !lapsed) return null;
  return (
    <View className="gap-2 px-4 pb-2.5">
      {progress !== undefined && <Notice text={t("downloading", { percent: Math.floor(progress * 100) })} />}
      {lapsed && <LapsedNotice />}
      {clockIsWrong && <Notice tone="watch" text={t("clock")} />}
    </View>
  );
};
