import { Linking, Platform } from "react-native";
import { useTexts } from "@/hooks/useWords";
import { Button } from "./controls/Button";
import { Notice } from "./Notice";

const TEXTS = {
  camera: ["Sin permiso para la cámara no se puede escanear.", "Scanning needs permission to use the camera."],
  microphone: [
    "Sin permiso para el micrófono no se puede dictar.",
    "Dictation needs permission to use the microphone.",
  ],
  location: [
    "Sin permiso de ubicación no se puede grabar la ruta.",
    "Recording a route needs permission to use your location.",
  ],
  bluetooth: ["Sin permiso de Bluetooth no se puede usar el lector.", "The reader needs permission to use Bluetooth."],
  byHand: ["Mientras tanto, puedes escribirlo a mano.", "Meanwhile, you can enter it by hand."],
  inBrowser: [
    "Actívalo en los ajustes del sitio, junto a la dirección.",
    "Turn it on in the site's settings, beside the address.",
  ],
  settings: ["Abrir ajustes", "Open settings"],
} as const;

/** The one explanation of a denied permission. The screen that shows it also offers manual entry. */
export const PermissionNotice = ({
  permission,
}: {
  permission: "camera" | "microphone" | "location" | "bluetooth";
}) => {
  const t = useTexts(TEXTS);
  // A page cannot open the browser's settings.
  if (Platform.OS === "web") return <Notice tone="watch" text={`${t(permission)} ${t("inBrowser")} ${t("byHand")}`} />;
  return (
    <Notice tone="watch" text={`${t(permission)} ${t("byHand")}`}>
      <Button kind="plain" label={t("settings")} onPress={() => Linking.openSettings()} />
    </Notice>
  );
};
