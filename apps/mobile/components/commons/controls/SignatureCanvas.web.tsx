import { SIGNATURE_INK, signatureFrom, strokesOf } from "@equine/domain/paper/signature";
import { useEffect, useEffectEvent, useRef } from "react";
import Pad, { type PointGroup } from "signature_pad";
import type * as phone from "./SignatureCanvas";

const PEN = { penColor: SIGNATURE_INK, dotSize: 2, minWidth: 1, maxWidth: 3, velocityFilterWeight: 0.7 };

export const SignatureCanvas: typeof phone.SignatureCanvas = ({ initial, onChange }) => {
  const element = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent((pad: Pad) => onChange(signatureFrom(pad.toData())));
  const initialGroups = useEffectEvent((): PointGroup[] =>
    strokesOf(initial).map((points) => ({
      ...PEN,
      compositeOperation: "source-over",
      points: points.map((point, at) => ({ ...point, time: at * 16, pressure: 0.5 })),
    })),
  );

  useEffect(() => {
    const canvas = element.current!;
    const pad = new Pad(canvas, { ...PEN, throttle: 0, minDistance: 3 });
    pad.fromData(initialGroups());
    pad.addEventListener("endStroke", () => report(pad));
    // Sizing a canvas wipes it, as when the phone is turned.
    const sizing = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext("2d")?.scale(devicePixelRatio, devicePixelRatio);
      pad.fromData(pad.toData());
    });
    sizing.observe(canvas);
    return () => {
      sizing.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={element} style={{ position: "absolute", width: "100%", height: "100%", cursor: "crosshair" }} />;
};
