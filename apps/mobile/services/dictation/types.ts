export type DictationFailure = "denied" | "needsConsent" | "unavailable" | "unheard";

export interface Listening {
  locale: string;
  /** The user has agreed to a recogniser that sends speech to the maker of the phone or browser. */
  mayLeaveDevice: boolean;
  /** Called with each finished phrase. */
  onPhrase(text: string): void;
  /** Called once, however it ends. */
  onEnd(failure?: DictationFailure): void;
}

/** Phones and browsers share the Web Speech API's error codes. */
export function failureOf(code: string, wasOnDevice: boolean): DictationFailure | undefined {
  if (code === "aborted") return undefined;
  if (code === "not-allowed") return "denied";
  if (code === "no-speech" || code === "speech-timeout") return "unheard";
  const lacksLanguage = code === "language-not-supported" || code === "service-not-allowed";
  return lacksLanguage && wasOnDevice ? "needsConsent" : "unavailable";
}
