import type { Reminder } from "@equine/domain/schedule/reminders";
import notifee, { AuthorizationStatus, TriggerType } from "@notifee/react-native";

const CHANNEL = "protocols";

/** What was last handed to the system for each clinic, since this is asked after every change. */
const handedOver = new Map<string, string>();

async function mayNotify(): Promise<boolean> {
  const isGranted = ({ authorizationStatus }: { authorizationStatus: AuthorizationStatus }) =>
    authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  // Once refused, the system answers by itself and does not ask the user again.
  return isGranted(await notifee.getNotificationSettings()) || isGranted(await notifee.requestPermission());
}

/** Replaces a clinic's pending reminders. Without permission nothing is set, and Today still lists what is due. */
export async function setReminders(clinicId: string, reminders: readonly Reminder[]): Promise<void> {
  const contents = JSON.stringify(reminders);
  if (handedOver.get(clinicId) === contents) return;
  handedOver.set(clinicId, contents);
  const pending = (await notifee.getTriggerNotificationIds()).filter((id) => id.startsWith(clinicId));
  // Given an empty list, it could be taken to mean all of them.
  if (pending.length > 0) await notifee.cancelTriggerNotifications(pending);
  const [first] = reminders;
  if (!first || !(await mayNotify())) return;
  const channelId = await notifee.createChannel({ id: CHANNEL, name: first.channel });
  for (const { at, title, body } of reminders) {
    if (Date.parse(at) <= Date.now()) continue;
    await notifee.createTriggerNotification(
      { id: `${clinicId}/${at}`, title, body, android: { channelId, pressAction: { id: "default" } } },
      { type: TriggerType.TIMESTAMP, timestamp: Date.parse(at) },
    );
  }
}
