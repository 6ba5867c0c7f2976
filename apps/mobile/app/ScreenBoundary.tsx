import { reporting } from "@equine/sync/reporting";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { navigationRef, useNavigate } from "@/hooks/useNavigate";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  title: ["Esta pantalla no se ha podido abrir", "This screen could not be opened"],
  hint: ["Lo que ya habías guardado sigue en el dispositivo.", "What you had saved is still on this device."],
  retry: ["Reintentar", "Try again"],
  back: ["Volver", "Back"],
} as const;

const Failed = ({ resetErrorBoundary }: FallbackProps) => {
  const t = useTexts(TEXTS);
  const { back } = useNavigate();
  return (
    <View className="flex-1 justify-center gap-3 bg-ground p-6">
      <EmptyState picture="waiting" title={t("title")} hint={t("hint")} />
      <Button label={t("retry")} onPress={() => resetErrorBoundary()} />
      {navigationRef.isReady() && <Button label={t("back")} kind="outline" onPress={back} />}
    </View>
  );
};

export const ScreenBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary FallbackComponent={Failed} onError={reporting("drawing a screen")}>
    {children}
  </ErrorBoundary>
);
