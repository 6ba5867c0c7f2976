// A closed page cannot ring. In a browser the reminder is the row on Today.
import type * as phone from "./reminders";

const nothing = () => Promise.resolve();

export const setReminders: typeof phone.setReminders = nothing;
export const keepRemindersOf: typeof phone.keepRemindersOf = nothing;
export const openReminderSettings: typeof phone.openReminderSettings = nothing;
