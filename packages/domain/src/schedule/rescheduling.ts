import { overlap } from "../clinic/workingHours";
import { addDays, addMinutes, type Day, type Instant, instantAt, wallClock } from "../common/time";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { update, type Write } from "../model/writes";
import { mayFallToVet, spanOf, type Stop, stopsDuring } from "./stops";

export interface Move {
  stop: Stop;
  start: Instant;
}

/** The same time on the clinic's clock, which across a change of the clocks is not a multiple of 24 hours away. */
export const onDay = (start: Instant, day: Day, timeZone: string): Instant =>
  instantAt(day, wallClock(start, timeZone).time, timeZone);

export const daysLater = (start: Instant, days: number, timeZone: string): Instant =>
  onDay(start, addDays(wallClock(start, timeZone).day, days), timeZone);

/** Reads each appointment afresh, so that it also serves to undo a move. A stop that has begun stays where it is. */
export async function moveStops(read: Reader, moves: readonly Move[]): Promise<Write[]> {
  const writes: Write[] = [];
  for (const { stop, start } of moves) {
    for (const { id, horseId } of stop.appointments) {
      const current = await read.get("appointment", id, horseGroup(horseId));
      if (current?.status === "scheduled" || current?.status === "cancelled")
        writes.push(update("appointment", current, { start }));
    }
  }
  return writes;
}

export const movesBack = (moves: readonly Move[]): Move[] => moves.map(({ stop }) => ({ stop, start: stop.start }));

const vetOf = (stop: Stop) => stop.appointments[0].assigneeId;

/** Running late at one stop delays it and the rest of that vet's day. A stop with no vet is taken to be the user's. */
export const runningLate = (day: readonly Stop[], from: Stop, minutes: number, userId: string): Move[] =>
  day
    .filter(
      (stop) => stop.status === "scheduled" && stop.start >= from.start && mayFallToVet(stop, vetOf(from) ?? userId),
    )
    .map((stop) => ({ stop, start: addMinutes(stop.start, minutes) }));

/** The ids of the stops that clash with another of the same vet. One with no vet may fall to any of them. */
export function overlapping(stops: readonly Stop[]): Set<string> {
  const live = stops.filter(({ status }) => status === "scheduled" || status === "in_progress");
  const clash = (one: Stop, other: Stop) =>
    one !== other &&
    (!vetOf(one) || !vetOf(other) || vetOf(one) === vetOf(other)) &&
    overlap(spanOf(one), spanOf(other));
  return new Set(live.filter((stop) => live.some((other) => clash(stop, other))).map(({ visitId }) => visitId));
}

const OVERRULED_DAYS_BACK = 30;

/** The past month's stops that this user moved or cancelled, and that a colleague with no signal attended anyway. */
export async function overruledStops(read: Reader, userId: string, today: Day, timeZone: string) {
  const stops = await stopsDuring(read, addDays(today, -OVERRULED_DAYS_BACK), OVERRULED_DAYS_BACK + 1, timeZone);
  return stops.flatMap((stop) => {
    const overruled = stop.appointments.find((each) => each.overruled?.userId === userId)?.overruled;
    return overruled ? [{ stop, change: overruled.change }] : [];
  });
}

export const acknowledgeOverruling = (stop: Stop, userId: string): Write[] =>
  stop.appointments
    .filter(({ overruled }) => overruled?.userId === userId)
    .map((appointment) => update("appointment", appointment, { overruled: null }));
