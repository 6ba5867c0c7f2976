import { type Day, dayOf, MINUTE_MS, toInstant } from "@equine/domain/common/time";
import { useSyncExternalStore } from "react";
import { useClinic } from "@/context/clinic";

export const rightNow = () => toInstant(Date.now());

function everyMinute(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** Today in the clinic's time zone. It moves on at midnight while the app stays open. */
export function useToday(): Day {
  const { timeZone } = useClinic().clinic;
  return useSyncExternalStore(everyMinute, () => dayOf(rightNow(), timeZone));
}

/** Changes every fifteen minutes. It is an input for a query whose answer depends on the time of day. */
export const useQuarterHour = (): number =>
  useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / (15 * MINUTE_MS)));
