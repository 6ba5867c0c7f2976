import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { type DictationFailure, failureOf, type Listening } from "./dictationTypes";

/** Locales that the device turned out not to hold, so that the next try does not fail the same way. */
const missingLocally = new Set<string>();

/** Starts listening, and returns the way to stop. */
export async function listen({ locale, mayLeaveDevice, onPhrase, onEnd }: Listening): Promise<(() => void) | void> {
  if (!recogniser.isRecognitionAvailable()) return onEnd("unavailable");
  const onDevice = recogniser.supportsOnDeviceRecognition() && !missingLocally.has(locale);
  if (!onDevice && !mayLeaveDevice) return onEnd("needsConsent");
  // Recognition on the device needs only the microphone.
  const permission = await (onDevice
    ? recogniser.requestMicrophonePermissionsAsync()
    : recogniser.requestPermissionsAsync());
  if (!permission.granted) return onEnd("denied");

  let failure: DictationFailure | undefined;
  const subscriptions = [
    recogniser.addListener(
      "result",
      ({ isFinal, results }) => isFinal && results[0] && onPhrase(results[0].transcript),
    ),
    recogniser.addListener("error", ({ error }) => {
      failure = failureOf(error, onDevice);
      if (failure === "needsConsent") missingLocally.add(locale);
    }),
    recogniser.addListener("end", () => {
      subscriptions.forEach((subscription) => subscription.remove());
      onEnd(failure);
    }),
  ];
  recogniser.start({
    lang: locale,
    requiresOnDeviceRecognition: onDevice,
    addsPunctuation: true,
    interimResults: false,
  });
  return () => recogniser.stop();
}
