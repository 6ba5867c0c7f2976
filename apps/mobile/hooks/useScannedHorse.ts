import type { Stored } from "@equine/domain/model/entities";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

type Taker = (horse: Stored<"horse">) => unknown;

const takers: Taker[] = [];

/** The screen in front that wants scanned horses for itself, if there is one. */
export const scannedHorseTaker = (): Taker | undefined => takers.at(-1);

/** While this screen is in front, a known chip comes here and does not open the horse. */
export function useScannedHorse(onScanned: Taker): void {
  const isFocused = useIsFocused();
  const takeLatest = useEffectEvent(onScanned);
  useEffect(() => {
    if (!isFocused) return;
    const taker: Taker = (horse) => takeLatest(horse);
    takers.push(taker);
    return () => void takers.splice(takers.indexOf(taker), 1);
  }, [isFocused]);
}
