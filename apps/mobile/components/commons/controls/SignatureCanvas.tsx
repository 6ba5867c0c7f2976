import { type Signature, SIGNATURE_INK, signatureFrom, strokesOf } from "@equine/domain/paper/signature";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import SignatureView, { type SignatureViewRef } from "react-native-signature-canvas";
import { useScrollLock } from "@/context/scrollLock";

export interface SignatureCanvasProps {
  /** Drawn when the canvas appears. It is mounted anew to clear it. */
  initial: Signature;
  onChange(signature: Signature): void;
}

const FILL_THE_VIEW = `html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none }
.m-signature-pad--body { border: 0 } .m-signature-pad--footer { display: none }`;

const lock = () => useScrollLock.setState(true);
const unlock = () => useScrollLock.setState(false);

export const SignatureCanvas = ({ initial, onChange }: SignatureCanvasProps) => {
  const view = useRef<SignatureViewRef>(null);
  const restore = () => {
    const groups = strokesOf(initial).map((points) => ({
      color: SIGNATURE_INK,
      dotSize: 2,
      minWidth: 1,
      maxWidth: 3,
      points: points.map((point, at) => ({ ...point, time: at * 16 })),
    }));
    if (groups.length > 0) view.current?.fromData(groups);
  };
  useEffect(() => unlock, []);
  return (
    <View className="flex-1" onTouchStart={lock} onTouchEnd={unlock} onTouchCancel={unlock}>
      <SignatureView
        ref={view}
        // Without it, Android hands a vertical stroke to the scroll view around the canvas.
        nestedScrollEnabled
        penColor={SIGNATURE_INK}
        minWidth={1}
        maxWidth={3}
        webStyle={FILL_THE_VIEW}
        onLoadEnd={restore}
        onEnd={() => view.current?.getData()}
        onGetData={(json) => onChange(signatureFrom(JSON.parse(json) as Parameters<typeof signatureFrom>[0]))}
      />
    </View>
  );
};
