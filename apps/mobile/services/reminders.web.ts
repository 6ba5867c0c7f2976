import type * as phone from "./reminders";

/** A closed page cannot ring. In a browser the reminder is the row on Today. */
export const setReminders: typeof phone.setReminders = () => Promise.resolve();
