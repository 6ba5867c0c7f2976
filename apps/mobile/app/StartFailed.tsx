import { ScrollView } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { ShareDiagnostics } from "@/components/screens/accounts/ShareDiagnostics";
import { useTexts } from "@/hooks/useWords";
import type { StartFailure } from "@/services/diagnostics/startFailure";
import { resumeSession } from "@/services/signIn";

const TEXTS = {
  title: ["La aplicación no ha podido arrancar", "The app could not start"],
  full: [
    "El dispositivo no tiene espacio. Libera un poco, sin borrar los datos de esta aplicación, y vuelve a intentarlo.",
    "This device is full. Free some space, without clearing this app's data, and try again.",
  ],
  blocked: [
    "El dispositivo no deja abrir los datos guardados. En un navegador, sal del modo privado y permite que este sitio guarde datos. En un teléfono, reinícialo.",
    "This device will not let the app open its data. In a browser, leave private browsing and let this site store data. On a phone, restart it.",
  ],
  damaged: [
    "Los datos guardados en este dispositivo están dañados. Lo que ya se envió sigue en el servidor. Comparte el diagnóstico antes de borrar nada: puede haber cambios sin enviar.",
    "The data stored on this device is damaged. What was sent is still on the server. Share the diagnostics before you clear anything: there may be unsent changes.",
  ],
  unknown: [
    "Ha habido un error inesperado. Si se repite, comparte el diagnóstico. No desinstales la aplicación ni borres sus datos: puede haber cambios sin enviar.",
    "There was an unexpected error. If it happens again, share the diagnostics. Do not uninstall the app or clear its data: there may be unsent changes.",
  ],
  retry: ["Reintentar", "Try again"],
} as const;

export const StartFailed = ({ failure }: { failure: StartFailure }) => {
  const t = useTexts(TEXTS);
  return (
    <ScrollView
      className="bg-ground"
      contentContainerClassName="w-full max-w-[480px] grow justify-center gap-3 self-center px-6 py-16"
    >
      <EmptyState picture="waiting" title={t("title")} hint={t(failure)} />
      <Button label={t("retry")} onPress={resumeSession} />
      <ShareDiagnostics />
    </ScrollView>
  );
};
