import { useEffect, useEffectEvent } from "react";
import { type KeyPress, listenToKeys } from "@/services/keyboard/keyboard";

/** Hears a browser's keyboard, wherever the focus is. `onKey` returns true for a key that it has used. */
export function useKeys(onKey: (press: KeyPress) => boolean): void {
  const onLatest = useEffectEvent(onKey);
  useEffect(() => listenToKeys((press) => onLatest(press)), []);
}
