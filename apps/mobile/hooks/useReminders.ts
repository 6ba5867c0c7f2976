import type { Instant } from "@equine/domain/common/time";
import type { Language } from "@equine/domain/language/phrases";
import type { Reader } from "@equine/domain/model/rules";
import type { Reminder } from "@equine/domain/schedule/reminders";
import { LiveQuery } from "@equine/sync/live/liveQuery";
import { problemOf } from "@equine/sync/reporting";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useClinic } from "@/context/clinic";
import { setReminders } from "@/services/reminders/reminders";
import type { ReminderTopic } from "@/services/reminders/types";
import { showProblem } from "@/services/toasts";
import { rightNow, useToday } from "./useToday";
import { useLanguage } from "./useWords";

/** Lets a burst of saves end, and is over before the phone is back in a pocket. */
const SETTLE_MS = 300;

/**
 * Keeps the phone's pending reminders of a topic equal to what `load` gives, so one that is no longer listed is
 * withdrawn. For a subject's `background` slot. Unmounting withdraws nothing, since closing the app unmounts too.
 */
export function useReminders(
  { id, urgent }: ReminderTopic,
  load: (read: Reader, now: Instant, language: Language) => Promise<readonly Reminder[]>,
): void {
  const { store, clinic, viewer } = useClinic();
  const today = useToday();
  const language = useLanguage();
  const loadLatest = useEffectEvent((read: Reader) => load(read, rightNow(), language));

  useEffect(() => {
    const onError = (error: unknown) => showProblem(problemOf(error, "reminders"));
    const query = new LiveQuery(store, {
      settleMs: SETTLE_MS,
      load: (read) => loadLatest(read),
      onAnswer: (reminders) => void setReminders(clinic.id, reminders, { id, urgent }).catch(onError),
      onError,
    });
    // Timers stop when the app leaves the screen, and a permission may have been given by the time it returns.
    const appState = AppState.addEventListener("change", () => query.runAgain());
    return () => {
      query.stop();
      appState.remove();
    };
  }, [store, clinic, viewer, id, urgent, today, language]);
}
