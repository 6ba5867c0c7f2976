import "@/assets/tailwind.css";
import { reportError } from "@equine/sync/reporting";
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
import { Toasts } from "@/components/commons/Toasts";
import { FeaturesContext } from "@/context/features";
import { useSession } from "@/context/session";
import { navigationRef } from "@/hooks/useNavigate";
import { useLanguage } from "@/hooks/useWords";
import { keepErrorLog } from "@/services/diagnostics/errorLog";
import { reportUncaughtErrors } from "@/services/diagnostics/uncaught";
import { installOfflineShell } from "@/services/offlineShell";
import { resumeSession } from "@/services/signIn";
import { FEATURES } from "./features";
import { RootNavigator } from "./RootNavigator";
import { StartFailed } from "./StartFailed";

const FONT_FILES = {
  AfacadFlux_500Medium,
  AfacadFlux_600SemiBold,
  Raleway_500Medium,
  Raleway_700Bold,
  ...MaterialCommunityIcons.font,
};

keepErrorLog(() => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined));
reportUncaughtErrors();
void preventAutoHideAsync();
void resumeSession();
installOfflineShell();

export const App = () => {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const isStarting = useSession(({ phase }) => phase === "starting");
  const failure = useSession(({ startFailure }) => startFailure);
  const language = useLanguage();
  const isReady = Boolean(fontsLoaded || fontError) && (!isStarting || Boolean(failure));

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);
  useEffect(() => {
    if (fontError) reportError(fontError, "loading fonts");
  }, [fontError]);
  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {failure ? (
        <StartFailed failure={failure} />
      ) : (
        <FeaturesContext value={FEATURES}>
          <RootNavigator />
        </FeaturesContext>
      )}
      <Toasts />
    </SafeAreaProvider>
  );
};
