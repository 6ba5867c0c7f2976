import { reportError } from "@equine/sync/reporting";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** Whether the device asks for less motion. Nothing moves until it has said that it does not. */
export const useReducedMotion = create<boolean>(() => true);

const keep = (isReduced: boolean) => useReducedMotion.setState(isReduced, true);
AccessibilityInfo.isReduceMotionEnabled().then(keep, (error: unknown) => reportError(error, "motion"));
AccessibilityInfo.addEventListener("reduceMotionChanged", keep);
