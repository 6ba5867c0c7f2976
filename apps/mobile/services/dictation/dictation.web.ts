// expo-speech-recognition cannot ask a browser to recognise on the device, so this speaks to the browser itself.
import { reporting } from "@equine/sync/reporting";
import type * as phone from "./dictation";
import { type DictationFailure, failureOf } from "./types";

interface Recognition {
  lang: string;
  continuous: boolean;
  processLocally?: boolean;
  onresult(event: { resultIndex: number; results: SpeechRecognitionResultList }): void;
  onerror(event: { error: string }): void;
  onend(): void;
  start(): void;
  stop(): void;
}

interface Recogniser {
  new (): Recognition;
  available?(options: { langs: string[]; processLocally: boolean }): Promise<string>;
}

export const listen: typeof phone.listen = async ({ locale, mayLeaveDevice, onPhrase, onEnd }) => {
  const browser = globalThis as unknown as Record<
    "SpeechRecognition" | "webkitSpeechRecognition",
    Recogniser | undefined
  >;
  const Recogniser = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;
  if (!Recogniser) return onEnd("unavailable");
  const local = await Recogniser.available?.({ langs: [locale], processLocally: true }).catch(
    reporting("checking for local dictation"),
  );
  const onDevice = local === "available";
  if (!onDevice && !mayLeaveDevice) return onEnd("needsConsent");

  let failure: DictationFailure | undefined;
  const recognition = Object.assign(new Recogniser(), { lang: locale, continuous: true, processLocally: onDevice });
  recognition.onresult = ({ resultIndex, results }) => {
    for (const result of Array.from(results).slice(resultIndex))
      if (result.isFinal && result[0]) onPhrase(result[0].transcript);
  };
  recognition.onerror = ({ error }) => (failure = failureOf(error, false));
  recognition.onend = () => onEnd(failure);
  recognition.start();
  return () => recognition.stop();
};
