import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

const MARGINS = 32;

/** The width of the view that takes `onLayout`. Until it is measured it is taken to be the window's, within margins. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  const [measured, setMeasured] = useState(Infinity);
  return {
    room: Math.min(measured, measured === Infinity ? width - MARGINS : width),
    isMeasured: measured !== Infinity,
    fontScale,
    // A screen that another one covers measures nothing on the web.
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => void (layout.width > 0 && setMeasured(layout.width)),
  };
}
