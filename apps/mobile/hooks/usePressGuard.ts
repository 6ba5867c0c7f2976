import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";
import { isDoubleTap, type Tap } from "@/utils/doubleTap";

/** One for the whole app, since the second half of a double tap often lands on another screen. */
let lastTap: Tap | undefined;

/** Keyboards and screen readers press with no finger: a phone gives them no place, and a browser counts no clicks. */
function tapOf(event: GestureResponderEvent | undefined, control: object): Tap | undefined {
  const pointer: { pageX?: number; pageY?: number; timestamp?: number; detail?: number } = event?.nativeEvent ?? {};
  if (!event || pointer.pageX === undefined || pointer.pageY === undefined || pointer.detail === 0) return undefined;
  return {
    control,
    box: event.currentTarget?.getBoundingClientRect?.(),
    x: pointer.pageX,
    y: pointer.pageY,
    // The event's own time, because it may have waited while the first tap's screen was being drawn.
    at: pointer.timestamp ?? event.timeStamp,
  };
}

/** Returns a test of whether a press of this control counts. With `repeats`, every tap after its own first does. */
export function usePressGuard(repeats = false) {
  const control = useRef(null);
  return (event: GestureResponderEvent | undefined) => {
    const tap = tapOf(event, control);
    if (tap && lastTap && isDoubleTap(lastTap, tap) && !(repeats && lastTap.control === control)) return false;
    lastTap = tap;
    return true;
  };
}
