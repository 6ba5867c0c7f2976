import { unique } from "../common/lists";
import type { Day } from "../common/time";
import type { Reader } from "../model/rules";
import { type Stop, stopsDuring } from "./stops";

export const findProtocol = (read: Reader, id: string) => read.get("protocol", id);

const DAYS_AHEAD = 366;

export interface CalendarEvent {
  stop: Stop;
  horseNames: string[];
  reasons: string[];
}

/** The stops of the coming year that are booked or under way, with the horses and reasons that are not cancelled. */
export async function upcomingStops(read: Reader, today: Day, timeZone: string): Promise<CalendarEvent[]> {
  const names = new Map((await read.list("horse")).map(({ id, name }) => [id, name]));
  return (await stopsDuring(read, today, DAYS_AHEAD, timeZone))
    .filter(({ status }) => status === "scheduled" || status === "in_progress")
    .map((stop) => {
      const booked = stop.appointments.filter(({ status }) => status !== "cancelled");
      return {
        stop,
        horseNames: unique(booked.flatMap(({ horseId }) => names.get(horseId) ?? [])),
        reasons: unique(booked.flatMap(({ type }) => type ?? [])),
      };
    });
}
