import type { Problem } from "@equine/domain/common/refusal";
import { explainWithField } from "@equine/domain/describing/problems";
import Toast from "react-native-toast-message";
import { usePreferences } from "@/context/preferences";

export const showProblem = (problem: Problem): void =>
  Toast.show({
    type: "problem",
    text1: explainWithField(problem, usePreferences.getState().language),
    visibilityTime: 7000,
  });

/** Says that something is done. With `undo`, it takes the place of an "are you sure?". */
export const showDone = (text: string, undo?: () => unknown): void =>
  Toast.show({ type: "done", text1: text, props: { undo }, visibilityTime: undo ? 7000 : 3000 });
