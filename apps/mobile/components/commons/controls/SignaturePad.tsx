import { isRealSignature, type Signature } from "@equine/domain/paper/signature";
import { useState } from "react";
import { View } from "react-native";
import { useTexts } from "@/hooks/useWords";
import { Text } from "../Text";
import { Button } from "./Button";
import { SignatureCanvas } from "./SignatureCanvas";

const TEXTS = {
  label: ["Firma", "Signature"],
  blank: ["Firma con el dedo en el recuadro.", "Sign in the box with your finger."],
  tooSmall: ["Eso aún no es una firma. Sigue.", "That is not a signature yet. Keep going."],
  done: ["Firma recogida.", "Signature taken."],
  clear: ["Borrar firma", "Clear signature"],
} as const;

interface SignaturePadProps {
  /** Empty or absent while nobody has signed. Check it with `isRealSignature`. */
  value: Signature | undefined;
  onChange(signature: Signature): void;
  label?: string;
}

export const SignaturePad = ({ value = [], onChange, label }: SignaturePadProps) => {
  const t = useTexts(TEXTS);
  const [canvas, setCanvas] = useState({ round: 0, shows: JSON.stringify(value) });
  // A value that the canvas did not report (cleared, or a restored draft) needs a fresh canvas.
  if (canvas.shows !== JSON.stringify(value)) setCanvas({ round: canvas.round + 1, shows: JSON.stringify(value) });
  const drawn = (signature: Signature) => {
    setCanvas(({ round }) => ({ round, shows: JSON.stringify(signature) }));
    onChange(signature);
  };
  const isBlank = value.length === 0;
  return (
    <View>
      <View
        role="img"
        aria-label={label ?? t("label")}
        className="h-60 overflow-hidden rounded-xl border border-edge bg-white"
      >
        <SignatureCanvas key={canvas.round} initial={value} onChange={drawn} />
        <View className="pointer-events-none absolute inset-x-6 bottom-12 h-px bg-rule" />
      </View>
      <View className="min-h-target flex-row items-center gap-2">
        <Text variant="caption" role="status" className="flex-1">
          {t(isBlank ? "blank" : isRealSignature(value) ? "done" : "tooSmall")}
        </Text>
        {!isBlank && <Button kind="plain" icon="eraser" label={t("clear")} onPress={() => onChange([])} />}
      </View>
    </View>
  );
};
