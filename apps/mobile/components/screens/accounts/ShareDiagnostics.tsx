import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { shareDiagnostics } from "@/services/diagnostics/shareDiagnostics";

const TEXTS = {
  share: ["Compartir diagnóstico", "Share diagnostics"],
  hint: [
    "Un archivo con los últimos errores de este dispositivo, para quien te dé soporte. No lleva nombres ni datos de la clínica.",
    "A file of this device's latest errors, for whoever supports you. It holds no names and no clinic records.",
  ],
} as const;

export const ShareDiagnostics = () => {
  const t = useTexts(TEXTS);
  return (
    <View className="gap-1.5">
      <Button kind="plain" icon="lifebuoy" label={t("share")} onPress={shareDiagnostics} />
      <Text variant="caption" className="px-2 text-center">
        {t("hint")}
      </Text>
    </View>
  );
};
