import { NativeModules } from "react-native";
import { keepRemindersOf, setReminders } from "./reminders";
import { useReminderObstacles } from "./types";

// Android has the channels and the alarms, and Notifee checks their arguments only there.
jest.mock("@notifee/react-native/dist/utils", () => ({
  ...jest.requireActual("@notifee/react-native/dist/utils"),
  isAndroid: true,
  isIOS: false,
}));

const system = NativeModules.NotifeeApiModule;
const PROTOCOLS = { id: "protocols" };
const FOALING = { id: "foaling", urgent: true };
const [INEXACT, EXACT] = [1, 3];

const at = (hour: number, body: string) => ({ at: `2199-01-01T0${hour}:00:00.000Z`, title: "T", body, channel: "C" });
const pending = () => [...system.pending.values()];
const bodies = () => pending().map(({ body }) => body);

beforeEach(async () => {
  await keepRemindersOf([]);
  Object.assign(system.settings, { authorizationStatus: 1, android: { alarm: 1 } });
  jest.clearAllMocks();
});

test("an urgent reminder has a sound and an exact alarm, and two at one time both ring", async () => {
  await setReminders("a", [at(1, "Luna"), at(1, "Brisa"), { ...at(1, "past"), at: "2001-01-01T00:00:00Z" }], FOALING);
  expect(bodies()).toEqual(["Luna", "Brisa"]);
  expect(pending()[0].trigger).toMatchObject({ timestamp: Date.parse(at(1, "").at), alarmManager: { type: EXACT } });
  expect(system.createChannel).toHaveBeenCalledWith(expect.objectContaining({ sound: "default", importance: 4 }));
});

test("what is done is withdrawn, also when the lists come at once, and other topics and clinics stay", async () => {
  await Promise.all([
    setReminders("a", [at(8, "vaccine")], PROTOCOLS),
    setReminders("b", [at(1, "other foal")], FOALING),
    setReminders("a", [at(1, "stands"), at(2, "sucks")], FOALING),
    setReminders("a", [at(2, "sucks")], FOALING),
  ]);
  expect(bodies()).toEqual(["vaccine", "other foal", "sucks"]);
  await keepRemindersOf(["b"]);
  expect(bodies()).toEqual(["other foal"]);
});

test("an unchanged list is not set again, unless setting it failed", async () => {
  system.createTriggerNotification.mockRejectedValueOnce(new Error("busy"));
  await expect(setReminders("a", [at(1, "stands")], FOALING)).rejects.toThrow("busy");
  await setReminders("a", [at(1, "stands")], FOALING);
  await setReminders("a", [at(1, "stands")], FOALING);
  expect(system.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test("a missing permission is reported, asked for once, and takes effect when it is given", async () => {
  const set = () => setReminders("a", [at(1, "stands")], FOALING);
  const state = () => [useReminderObstacles.getState()["a/foaling/"], pending()[0]?.trigger.alarmManager.type];
  Object.assign(system.settings, { authorizationStatus: 0, android: { alarm: 0 } });
  await setReminders("a", [], FOALING);
  expect(system.requestPermission).not.toHaveBeenCalled();
  await set();
  await set();
  expect(system.requestPermission).toHaveBeenCalledTimes(1);
  expect(state()).toEqual(["notifications", undefined]);

  system.settings.authorizationStatus = 1;
  await set();
  expect(state()).toEqual(["alarms", INEXACT]);
  system.settings.android.alarm = 1;
  await set();
  expect(state()).toEqual([undefined, EXACT]);
});
