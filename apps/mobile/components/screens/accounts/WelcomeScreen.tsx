import { View } from "react-native";
import Logo from "@/assets/logo.svg";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { COLOURS } from "@/constants/theme";
import { usePreferences } from "@/context/preferences";
import { useSession } from "@/context/session";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { entryRoutes } from "./routes";

const TEXTS = {
  pitch: [
    "Toda tu clínica en el bolsillo, con guantes y sin cobertura.",
    "Your whole practice in your pocket, in gloves and with no signal.",
  ],
  invited: [
    "Crea tu cuenta o entra para aceptar la invitación.",
    "Create your account or sign in to accept the invitation.",
  ],
  disconnected: [
    "Este dispositivo se ha desconectado desde otro, y su copia de los datos se ha borrado.",
    "This device was disconnected from another one, and its copy of the data has been erased.",
  ],
  signUp: ["Crear cuenta", "Create account"],
  signIn: ["Ya tengo cuenta", "I have an account"],
  otherLanguage: ["English", "Español"],
} as const;

export const WelcomeScreen = () => {
  const t = useTexts(TEXTS);
  const { language } = useWords();
  const { open } = useNavigate();
  const { expired, disconnected, invitationCode } = useSession();
  if (expired) return <entryRoutes.SignIn.Screen />;
  const header = (
    <View className="items-end p-2">
      <Button
        kind="plain"
        icon="translate"
        label={t("otherLanguage")}
        onPress={() => usePreferences.setState({ language: language === "es" ? "en" : "es" })}
      />
    </View>
  );
  const footer = (
    <>
      <Button label={t("signUp")} onPress={() => open("SignUp")} />
      <Button kind="outline" label={t("signIn")} onPress={() => open("SignIn")} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <View className="grow items-center justify-center gap-3">
        <View className="mb-3 h-52 w-52 items-center justify-center rounded-full bg-blush">
          <View className="absolute -right-2 top-3 h-12 w-12 rounded-full bg-sky" />
          <View className="absolute -left-1 bottom-6 h-8 w-8 rounded-full bg-[#EEE07D]" />
          <Logo aria-hidden width={140} height={140} color={COLOURS.brand} />
        </View>
        <Text variant="title" role="heading" colour="brand" className="text-center">
          Equine Veterinary Clinic
        </Text>
        <Text colour="muted" className="max-w-xs text-center">
          {t("pitch")}
        </Text>
      </View>
      {disconnected && <Notice tone="watch" text={t("disconnected")} />}
      {invitationCode && <Notice text={t("invited")} />}
    </Screen>
  );
};
