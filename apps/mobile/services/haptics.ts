import { ignoring } from "@equine/sync/reporting";
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from "expo-haptics";

const FEELS = {
  step: () => selectionAsync(),
  scan: () => impactAsync(ImpactFeedbackStyle.Heavy),
  saved: () => notificationAsync(NotificationFeedbackType.Success),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Answers the hand, for a user whose eyes are on the horse. */
export const haptic = (event: keyof typeof FEELS): void =>
  void FEELS[event]().catch(ignoring("A device that cannot vibrate still shows what happened."));
