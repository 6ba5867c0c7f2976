import { createContext, useContext, useState } from "react";

/** True inside a phone's sheet, whose content is drawn elsewhere and so gets its props one render late. */
export const InPortal = createContext(false);

interface Typed {
  value?: string;
  onChangeText?(text: string): void;
}

/**
 * Shows a keystroke before its owner's state comes back. A phone's text box that is drawn with the old value, even
 * once, puts the old text back, which drops letters and moves the caret.
 */
export function useEchoedText({ value, onChangeText }: Typed): Typed {
  const isLate = useContext(InPortal);
  const [echo, setEcho] = useState<{ over?: string; text: string }>();
  if (echo && echo.over !== value) setEcho(undefined);
  if (!isLate) return { value, onChangeText };
  return {
    value: echo?.text ?? value,
    onChangeText(text) {
      setEcho({ over: value, text });
      onChangeText?.(text);
    },
  };
}
