// The 1-2-3 rule: the foal stands within one hour and suckles within two, and the placenta passes within three.
import { addMinutes, type Instant, MINUTE_MS } from "../../common/time";
import { update, type Write } from "../../model/writes";
import { HOUR_CHECKS } from "../details";
import type { ReproEvent } from "../mares/cycles";
import { birthOf, liveFoalsOf } from "./foals";

export type HourCheck = (typeof HOUR_CHECKS)[number];

/** After this long an unticked check is history, and no longer an alarm. */
export const WATCH_MINUTES = 24 * 60;

export const isHourCheck = (task: string): task is HourCheck => (HOUR_CHECKS as readonly string[]).includes(task);

/** A stillbirth has only the placenta's. */
export function hourChecksOf(foaling: ReproEvent) {
  const hasLiveFoal = liveFoalsOf(foaling).length > 0;
  return HOUR_CHECKS.map((check, index) => {
    const [limit, minutes] = [60 * (index + 1), foaling.birth?.[check]];
    return {
      check,
      dueAt: addMinutes(foaling.at, limit),
      minutes,
      done: minutes !== undefined || Boolean(foaling.birth?.inTime?.includes(check)),
      slow: (minutes ?? 0) > limit,
    };
  }).filter(({ check }) => hasLiveFoal || check === "placenta");
}

/** Ticks a check as seen at `at` or, without it, as reported in time by whoever was there. */
export function tickHourCheck(foaling: ReproEvent, check: HourCheck, at?: Instant): Write[] {
  const birth = birthOf(foaling);
  if (!birth) return [];
  const tick = at
    ? { [check]: Math.max(0, Math.round((Date.parse(at) - Date.parse(foaling.at)) / MINUTE_MS)) }
    : { inTime: HOUR_CHECKS.filter((each) => each === check || birth.inTime?.includes(each)) };
  return [update("reproEvent", foaling, { birth: { ...birth, ...tick } })];
}
