import { Refusal } from "@equine/domain/common/refusal";
import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Reader } from "@equine/domain/model/rules";
import { separately } from "@equine/domain/model/writes";
import { bookDueProtocols } from "@equine/domain/schedule/protocols/autoBooking";
import { upcomingReminders } from "@equine/domain/schedule/reminders";
import { LiveQuery } from "@equine/sync/live/liveQuery";
import { problemOf } from "@equine/sync/reporting";
import { useEffect } from "react";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useReminders } from "@/hooks/useReminders";
import { useToday } from "@/hooks/useToday";
import { showProblem } from "@/services/toasts";

/** Long enough for a burst of saves, or a pull of several pages, to end. */
const SETTLE_MS = 800;

/** Books what comes due and keeps the phone's reminders current, for as long as a clinic is open. */
export const Planner = () => {
  const { store, clinic, viewer } = useClinic();
  const today = useToday();
  const isPlanner = mayWriteEntity(viewer, "appointment");
  const status = useSyncStatus();
  // Half a download may hold a protocol but not the appointment that already covers it.
  const mayPlan = status?.progress === undefined && !status?.lapsed && isPlanner;
  useReminders({ id: "protocols" }, async (read, now, language) =>
    isPlanner ? upcomingReminders(read, clinic, now, language) : [],
  );

  useEffect(() => {
    if (!mayPlan) return;
    const book = async (read: Reader) => separately(await bookDueProtocols(read, clinic, today));
    const onError = (error: unknown) => {
      const problem = problemOf(error, "booking due protocols");
      // A refusal means that the clinic is read-only just now. What is due is still listed on Today.
      if (!(error instanceof Refusal)) showProblem(problem);
    };
    const query = new LiveQuery(store, {
      settleMs: SETTLE_MS,
      load: book,
      onAnswer: (due) => due.length > 0 && void store.save(book).catch(onError),
      onError,
    });
    return () => query.stop();
  }, [store, clinic, today, mayPlan]);
  return null;
};
