import { create } from "zustand";

/** One subject's reminders, which are replaced together and have a switch of their own in Android's settings. */
export interface ReminderTopic {
  id: string;
  /** Rings on the minute, also on a sleeping phone. The others may come some minutes late. */
  urgent?: boolean;
}

/** What the user must allow before urgent reminders can ring on time. */
export type ReminderObstacle = "notifications" | "alarms";

/** By clinic and topic. */
export const useReminderObstacles = create<Record<string, ReminderObstacle | undefined>>(() => ({}));
