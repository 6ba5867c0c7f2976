import { useSession } from "@/context/session";
import { haptic } from "./haptics";

const savesSoFar = () => Object.values(useSession.getState().clinics).reduce((sum, { store }) => sum + store.saves, 0);

let savesFelt = 0;

export function feelSaved(): void {
  savesFelt = savesSoFar();
  haptic("saved");
}

/** Call it before an action, and its result afterwards. It answers a save that the action's form has not answered already. */
export function watchForSave(): () => void {
  const before = (savesFelt = savesSoFar());
  return () => void (savesSoFar() > Math.max(before, savesFelt) && feelSaved());
}
