import { addDays, addMinutes, type Day, type Instant, instantAt, weekdayOf } from "../common/time";
import type { Stored } from "../model/entities";

export interface Span {
  start: Instant;
  end: Instant;
}

const LOOK_AHEAD_DAYS = 366;

export const workingHoursOf = ({ workStart, workEnd, workDays }: Stored<"clinic">) => ({
  workStart: workStart ?? "09:00",
  workEnd: workEnd ?? "18:00",
  workDays: workDays ?? [1, 2, 3, 4, 5],
});

export const overlap = (one: Span, other: Span): boolean => one.start < other.end && other.start < one.end;

/** The first gap in working hours from a day on. Work longer than the working day takes a whole empty one. */
export function nextFreeSlot(
  clinic: Stored<"clinic">,
  from: Day,
  minutes: number,
  busy: readonly Span[],
): Instant | undefined {
  const { workStart, workEnd, workDays } = workingHoursOf(clinic);
  for (let ahead = 0; ahead < LOOK_AHEAD_DAYS; ahead += 1) {
    const day = addDays(from, ahead);
    if (!workDays.includes(weekdayOf(day))) continue;
    const hours = { start: instantAt(day, workStart, clinic.timeZone), end: instantAt(day, workEnd, clinic.timeZone) };
    const taken = busy.filter((span) => overlap(span, hours));
    if (taken.length === 0) return hours.start;
    const start = [hours.start, ...taken.map(({ end }) => end)].sort().find((candidate) => {
      const wanted = { start: candidate, end: addMinutes(candidate, minutes) };
      return wanted.end <= hours.end && !taken.some((span) => overlap(span, wanted));
    });
    if (start) return start;
  }
  return undefined;
}
