import notifee from "@notifee/react-native";
import { setReminders } from "./reminders";

jest.mock("@notifee/react-native", () => ({
  __esModule: true,
  AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    getTriggerNotificationIds: jest.fn(async () => ["a/old", "b/old"]),
    cancelTriggerNotifications: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 0 })),
    requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
    createChannel: jest.fn(async ({ id }) => id),
    createTriggerNotification: jest.fn(),
  },
}));

const reminder = { at: "2199-01-01T08:00:00.000Z", title: "Hoy toca", body: "Faraón: Gripe", channel: "Pautas" };

beforeEach(() => jest.clearAllMocks());

test("replaces one clinic's reminders, leaves another's, and does nothing when nothing changed", async () => {
  await setReminders("a", [reminder]);
  await setReminders("a", [reminder]);
  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([[["a/old"]]]);
  expect(notifee.createTriggerNotification.mock.calls).toEqual([
    [expect.objectContaining({ body: "Faraón: Gripe" }), { type: 0, timestamp: Date.parse(reminder.at) }],
  ]);
});

test("asks for permission only when there is something to say, and takes no for an answer", async () => {
  await setReminders("c", []);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });
  await setReminders("c", [reminder]);
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
