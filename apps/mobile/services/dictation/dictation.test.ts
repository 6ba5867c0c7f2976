import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { Platform } from "react-native";
import { listen } from "./dictation";

jest.mock("expo-speech-recognition", () => {
  const listeners = {};
  return {
    ExpoSpeechRecognitionModule: {
      isRecognitionAvailable: () => true,
      supportsOnDeviceRecognition: () => true,
      requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
      requestPermissionsAsync: async () => ({ granted: true }),
      addListener: (name, listener) => ((listeners[name] = listener), { remove: () => delete listeners[name] }),
      emit: (name, event) => listeners[name]?.(event),
      start: jest.fn(),
      stop: jest.fn(),
      androidTriggerOfflineModelDownload: jest.fn(async () => ({})),
    },
  };
});

const listening = (extra) => ({
  locale: "es-ES",
  mayLeaveDevice: false,
  onPhrase: jest.fn(),
  onEnd: jest.fn(),
  ...extra,
});

beforeEach(() => jest.clearAllMocks());

test("recognises on the device and passes on finished phrases only", async () => {
  const session = listening();
  await listen(session);
  expect(recogniser.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: "es-ES", requiresOnDeviceRecognition: true }),
  );
  recogniser.emit("result", { isFinal: false, results: [{ transcript: "coje" }] });
  recogniser.emit("result", { isFinal: true, results: [{ transcript: "cojera leve" }] });
  recogniser.emit("end");
  expect(session.onPhrase.mock.calls).toEqual([["cojera leve"]]);
  expect(session.onEnd.mock.calls).toEqual([[undefined]]);
});

test("a second microphone ends the first, and each field gets only its own words", async () => {
  const [first, second] = [listening(), listening()];
  const say = (transcript) => {
    recogniser.emit("result", { isFinal: true, results: [{ transcript }] });
    recogniser.emit("end");
  };
  await listen(first);
  recogniser.stop.mockImplementationOnce(() => setTimeout(say, 0, "cojera"));
  await listen(second);
  say("reposo");
  expect([first.onPhrase.mock.calls, second.onPhrase.mock.calls]).toEqual([[["cojera"]], [["reposo"]]]);
});

test("a denied microphone starts nothing", async () => {
  recogniser.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  const session = listening();
  await listen(session);
  expect(session.onEnd).toHaveBeenCalledWith("denied");
  expect(recogniser.start).not.toHaveBeenCalled();
});

test("speech leaves the device only after the user has agreed, and Android fetches the language", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const session = listening({ locale: "en-GB" });
  await listen(session);
  recogniser.emit("error", { error: "language-not-supported" });
  recogniser.emit("end");
  await listen(session);
  expect(session.onEnd.mock.calls).toEqual([["needsConsent"], ["needsConsent"]]);
  await listen({ ...session, mayLeaveDevice: true });
  expect(recogniser.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition)).toEqual([true, false]);
  expect(recogniser.androidTriggerOfflineModelDownload.mock.calls).toEqual([[{ locale: "en-GB" }]]);
});
