import { type Signature, SIGNATURE_INK, signatureFrom, strokesOf } from "@equine/domain/documents/signature";
import { useRef } from "react";
import SignatureView, { type SignatureViewRef } from "react-native-signature-canvas";

export interface SignatureCanvasProps {
  /** Drawn when the canvas appears. It is mounted anew to clear it. */
  initial: Signature;
  onChange(signature: Signature): void;
}

const FILL_THE_VIEW = `html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: 0; box-shadow: none }
.m-signature-pad--body { border: 0 } .m-signature-pad--footer { display: none }`;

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
  return (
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
  );
};
