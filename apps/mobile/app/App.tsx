import "@/assets/tailwind.css";
import { AfacadFlux_500Medium } from "@expo-google-fonts/afacad-flux/500Medium";
import { AfacadFlux_600SemiBold } from "@expo-google-fonts/afacad-flux/600SemiBold";
import { Raleway_500Medium } from "@expo-google-fonts/raleway/500Medium";
import { Raleway_700Bold } from "@expo-google-fonts/raleway/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { EmptyState } from "@/components/commons/EmptyState";
import { Toasts } from "@/components/commons/Toasts";
import { FeaturesContext } from "@/context/features";
import { useSession } from "@/context/session";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { installOfflineShell } from "@/services/offlineShell";
import { resumeSession } from "@/services/signIn";
import { FEATURES } from "./features";
import { RootNavigator } from "./RootNavigator";

const FONT_FILES = {
  AfacadFlux_500Medium,
  AfacadFlux_600SemiBold,
  Raleway_500Medium,
  Raleway_700Bold,
  ...MaterialCommunityIcons.font,
};

const TEXTS = {
  broken: [
    "No se pueden abrir los datos de este dispositivo. Libera espacio, sal del modo privado y vuelve a abrir la aplicación.",
    "This device's data cannot be opened. Free some space, leave private browsing and open the app again.",
  ],
} as const;

void preventAutoHideAsync();
void resumeSession();
installOfflineShell();

export const App = () => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useSession(({ phase }) => phase === "starting");
  const isBroken = useSession(({ broken }) => broken);
  const language = useLanguage();
  const t = useTexts(TEXTS);
  const isReady = Boolean(fontsLoaded || fontError) && (!isStarting || isBroken);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {isBroken ? (
        <EmptyState hint={t("broken")} />
      ) : (
        <FeaturesContext value={FEATURES}>
          <RootNavigator />
        </FeaturesContext>
      )}
      <Toasts />
    </SafeAreaProvider>
  );
};
