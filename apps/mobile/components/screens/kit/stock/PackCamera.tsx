import { reportError } from "@equine/sync/reporting";
import { type BarcodeScanningResult, CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { Notice } from "@/components/commons/Notice";
import { PermissionNotice } from "@/components/commons/PermissionNotice";
import { Text } from "@/components/commons/Text";
import { useTexts } from "@/hooks/useWords";
import { prepareDecoder } from "@/services/codeDecoder";

const TEXTS = {
  camera: ["Vista de la cámara", "Camera view"],
  aim: [
    "Apunta al cuadrado pequeño que hay junto al lote, o al código de barras.",
    "Point at the small square beside the batch number, or at the barcode.",
  ],
  torch: ["Linterna", "Torch"],
  broken: [
    "No se puede usar la cámara. Escribe los datos a mano.",
    "The camera cannot be used. Enter the details by hand.",
  ],
} as const;

export const PackCamera = ({ onCode }: { onCode(code: string): void }) => {
  const t = useTexts(TEXTS);
  const [permission] = useCameraPermissions({ request: true, get: false });
  const [state, setState] = useState<"loading" | "ready" | "broken">("loading");
  const [torch, setTorch] = useState(false);
  // In a browser the camera keeps calling the first listener that it was given.
  const listener = useRef(onCode);
  useEffect(() => {
    listener.current = onCode;
  });
  useEffect(() => {
    prepareDecoder().then(
      () => setState("ready"),
      (error: unknown) => {
        reportError(error, "loading the code reader");
        setState("broken");
      },
    );
  }, []);

  if (permission && !permission.granted) return <PermissionNotice permission="camera" />;
  if (state === "broken") return <Notice tone="watch" text={t("broken")} />;
  // Android's `data` is a display value, which may have lost the separators.
  const scanned = ({ raw, data }: BarcodeScanningResult) => listener.current(raw || data);
  return (
    <>
      <View role="group" aria-label={t("camera")} className="h-80 overflow-hidden rounded-2xl bg-ink">
        {permission && state === "ready" && (
          <CameraView
            style={{ flex: 1 }}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={{ barcodeTypes: ["datamatrix", "qr", "ean13", "ean8", "code128"] }}
            onBarcodeScanned={scanned}
            onMountError={() => setState("broken")}
          />
        )}
        <View className="absolute bottom-2 right-2">
          <Button
            iconOnly
            kind={torch ? "filled" : "outline"}
            icon="flashlight"
            label={t("torch")}
            onPress={() => setTorch(!torch)}
          />
        </View>
      </View>
      <Text colour="muted">{t("aim")}</Text>
    </>
  );
};
