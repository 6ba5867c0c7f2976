import { Refusal } from "@equine/domain/common/refusal";
import { mayWriteEntity } from "@equine/domain/engine/access";
import { bookDueProtocols } from "@equine/domain/schedule/protocols/autoBooking";
import { upcomingReminders } from "@equine/domain/schedule/reminders";
import { useEffect } from "react";
import { useClinic, useSyncStatus } from "@/context/clinic";
import { useReminders } from "@/hooks/useReminders";
import { useToday } from "@/hooks/useToday";
import { problemOf } from "@/services/clinicSync";
import { showProblem } from "@/services/toasts";

/** Long enough for a burst of saves, or a pull of several pages, to end. */
const SETTLE_MS = 800;

/** Books what comes due and keeps the phone's reminders current, for as long as a clinic is open. */
export const Planner = () => {
  const { store, clinic, viewer } = useClinic();
  const today = useToday();
  const isPlanner = mayWriteEntity(viewer, "appointment");
  // Half a download may hold a protocol but not the appointment that already covers it.
  const mayPlan = useSyncStatus()?.progress === undefined && isPlanner;
  useReminders({ id: "protocols" }, async (read, now, language) =>
    isPlanner ? upcomingReminders(read, clinic, now, language) : [],
  );

  useEffect(() => {
    if (!mayPlan) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const plan = async () => {
      // An empty save would still announce a change, and so never settle.
      if ((await bookDueProtocols(store, clinic, today)).length > 0)
        await store.save((read) => bookDueProtocols(read, clinic, today));
    };
    // A refusal means that the clinic is read-only just now. What is due is still listed on Today.
    const report = (error: unknown) => error instanceof Refusal || showProblem(problemOf(error));
    const planSoon = () => {
      clearTimeout(timer);
      timer = setTimeout(() => void plan().catch(report), SETTLE_MS);
    };
    planSoon();
    const unsubscribe = store.state.subscribe(planSoon);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, clinic, today, mayPlan]);
  return null;
};
