import type { Reminder } from "@equine/domain/schedule/reminders";
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import pLimit from "p-limit";
import { Linking } from "react-native";
import { type ReminderObstacle, type ReminderTopic, useReminderObstacles } from "./types";

/** An iPhone keeps 64 pending notifications for the whole app. */
const MOST_PER_TOPIC = 30;

/** What was last handed to the system for each clinic and topic, since this is asked after every change. */
const handedOver = new Map<string, string>();
/** Otherwise an older list could finish after a newer one, and bring back what that one withdrew. */
const inTurn = pLimit(1);
let hasAsked = false;

// A tap just opens the app, but Notifee wants a handler.
notifee.onBackgroundEvent(() => Promise.resolve());

const mayNotify = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function settingsAfterAsking(): Promise<NotificationSettings> {
  const settings = await notifee.getNotificationSettings();
  if (mayNotify(settings) || hasAsked) return settings;
  hasAsked = true;
  return notifee.requestPermission();
}

async function withdraw(isMeant: (id: string) => boolean): Promise<void> {
  const pending = (await notifee.getTriggerNotificationIds()).filter(isMeant);
  if (pending.length > 0) await notifee.cancelTriggerNotifications(pending);
}

async function replace(key: string, { id, urgent }: ReminderTopic, reminders: readonly Reminder[]): Promise<void> {
  const coming = reminders
    .map((reminder) => ({ ...reminder, timestamp: Date.parse(reminder.at) }))
    .filter(({ timestamp }) => timestamp > Date.now())
    .sort((a, b) => a.timestamp - b.timestamp)
    .slice(0, MOST_PER_TOPIC);
  const settings = coming.length > 0 ? await settingsAfterAsking() : undefined;
  const isAllowed = settings !== undefined && mayNotify(settings);
  // From Android 14 on this is off until the user turns it on, and an exact alarm set without it never rings.
  const mayBeExact = settings?.android.alarm !== AndroidNotificationSetting.DISABLED;
  const obstacle = !isAllowed ? "notifications" : mayBeExact ? undefined : "alarms";
  useReminderObstacles.setState({ [key]: urgent && settings ? obstacle : undefined });

  const contents = JSON.stringify([coming, obstacle]);
  if (handedOver.get(key) === contents) return;
  handedOver.delete(key);
  await withdraw((pending) => pending.startsWith(key));
  if (isAllowed) {
    const importance = urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT;
    // Both systems stay silent unless they are given a sound.
    const channelId = await notifee.createChannel({ id, name: coming[0]!.channel, importance, sound: "default" });
    const type = urgent && mayBeExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    for (const [position, { at, title, body, timestamp }] of coming.entries()) {
      await notifee.createTriggerNotification(
        {
          id: `${key}${at}/${position}`,
          title,
          body,
          android: { channelId, importance, sound: "default", pressAction: { id: "default" } },
          ios: { sound: "default", interruptionLevel: urgent ? "timeSensitive" : "active" },
        },
        // Notifee refuses a time that has passed while the earlier ones were being set.
        { type: TriggerType.TIMESTAMP, timestamp: Math.max(timestamp, Date.now() + 2000), alarmManager: { type } },
      );
    }
  }
  handedOver.set(key, contents);
}

/** Replaces a topic's pending reminders in one clinic. They ring with the app closed, or open in another clinic. */
export const setReminders = (clinicId: string, reminders: readonly Reminder[], topic: ReminderTopic): Promise<void> =>
  inTurn(() => replace(`${clinicId}/${topic.id}/`, topic, reminders));

/** Withdraws the reminders of every other clinic. */
export const keepRemindersOf = (clinicIds: readonly string[]): Promise<void> =>
  inTurn(() => {
    handedOver.clear();
    return withdraw((pending) => !clinicIds.some((clinicId) => pending.startsWith(`${clinicId}/`)));
  });

export const openReminderSettings = (obstacle: ReminderObstacle): Promise<void> =>
  obstacle === "alarms" ? notifee.openAlarmPermissionSettings() : Linking.openSettings();
