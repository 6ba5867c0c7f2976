import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

export const isInForeground = (): boolean => AppState.currentState !== "background";

/** Calls back when the network changes or the app comes to the front. Returns the way to stop. */
export function onChanceToSync(listener: () => void): () => void {
  const subscriptions = [
    addNetworkStateListener(listener),
    AppState.addEventListener("change", (state) => state === "active" && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
