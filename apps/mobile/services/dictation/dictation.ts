import { reporting } from "@equine/sync/reporting";
import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { Platform } from "react-native";
import { type DictationFailure, failureOf, type Listening } from "./types";

/** Locales that the device turned out not to hold, so that the next try does not fail the same way. */
const missingLocally = new Set<string>();

/** There is one recogniser, and its events reach every listener. */
let endOfCurrent: Promise<void> | undefined;

function noteMissing(locale: string): void {
  missingLocally.add(locale);
  // Android comes without most languages. With this one fetched, dictation needs no signal from the next start.
  if (Platform.OS === "android")
    void recogniser.androidTriggerOfflineModelDownload({ locale }).catch(reporting("fetching a dictation language"));
}

/** Starts listening, and returns the way to stop. A field that was still listening gets its last phrase first. */
export async function listen({ locale, mayLeaveDevice, onPhrase, onEnd }: Listening): Promise<(() => void) | void> {
  if (!recogniser.isRecognitionAvailable()) return onEnd("unavailable");
  const onDevice = recogniser.supportsOnDeviceRecognition() && !missingLocally.has(locale);
  if (!onDevice && !mayLeaveDevice) return onEnd("needsConsent");
  // Recognition on the device needs only the microphone.
  const permission = await (onDevice
    ? recogniser.requestMicrophonePermissionsAsync()
    : recogniser.requestPermissionsAsync());
  if (!permission.granted) return onEnd("denied");
  if (endOfCurrent) {
    recogniser.stop();
    await endOfCurrent;
  }

  endOfCurrent = new Promise((resolve) => {
    let failure: DictationFailure | undefined;
    const subscriptions = [
      recogniser.addListener(
        "result",
        ({ isFinal, results }) => isFinal && results[0] && onPhrase(results[0].transcript),
      ),
      recogniser.addListener("error", ({ error }) => {
        failure = failureOf(error, onDevice);
        if (failure === "needsConsent") noteMissing(locale);
      }),
      recogniser.addListener("end", () => {
        subscriptions.forEach((subscription) => subscription.remove());
        endOfCurrent = undefined;
        onEnd(failure);
        resolve();
      }),
    ];
  });
  recogniser.start({
    lang: locale,
    requiresOnDeviceRecognition: onDevice,
    addsPunctuation: true,
    interimResults: false,
  });
  return () => recogniser.stop();
}
