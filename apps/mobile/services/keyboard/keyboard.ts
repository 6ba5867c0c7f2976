import type { View } from "react-native";

export interface KeyPress {
  key: string;
  /** With Control, or Command on a Mac. */
  isCommand: boolean;
  /** The focus is in a text field. */
  isTyping: boolean;
  /** A sheet or a menu is open, and the key is meant for it. */
  isInSheet: boolean;
}

/** Calls `listener` for each key until the returned function is called. It returns true for a key that it has used. */
export const listenToKeys: (listener: (press: KeyPress) => boolean) => () => void = () => () => {};

/** Notes what has the focus, and returns a function that gives it back. */
export const rememberFocus = (): (() => void) => () => {};

/** Moves the focus to a view, unless something in it has the focus already. */
export const moveFocusTo: (view: View | null) => void = () => {};

/** Takes a view out of the reach of Tab. A phone's navigator does so by itself for the screens that are covered. */
export const setOutOfReach: (view: View | null, isOutOfReach: boolean) => void = () => {};
