import type * as phone from "./keyboard";

export const listenToKeys: typeof phone.listenToKeys = (listener) => {
  const onKeyDown = (event: KeyboardEvent) => {
    const isUsed = listener({
      key: event.key,
      isCommand: event.ctrlKey || event.metaKey,
      isTyping: event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement,
      isInSheet: document.querySelector("[aria-modal=true]") !== null,
    });
    if (isUsed) event.preventDefault();
  };
  // React Native's text fields stop a key from bubbling, so it is caught on its way down.
  document.addEventListener("keydown", onKeyDown, true);
  return () => document.removeEventListener("keydown", onKeyDown, true);
};

export const rememberFocus: typeof phone.rememberFocus = () => {
  const focused = document.activeElement;
  return () => {
    // The focus falls to the body when its element goes. Anywhere else, the user or another screen has placed it.
    if (focused instanceof HTMLElement && document.activeElement === document.body)
      focused.focus({ preventScroll: true });
  };
};

export const moveFocusTo: typeof phone.moveFocusTo = (view) => {
  if (view instanceof HTMLElement && !view.contains(document.activeElement)) view.focus({ preventScroll: true });
};

export const setOutOfReach: typeof phone.setOutOfReach = (view, isOutOfReach) => {
  if (view instanceof HTMLElement) view.inert = isOutOfReach;
};
