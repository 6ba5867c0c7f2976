import { unique } from "@equine/domain/common/lists";
import { type Stop, stopsDuring } from "@equine/domain/schedule/stops";
import { useClinic } from "@/context/clinic";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";

const DAYS_AHEAD = 366;

export interface CalendarEvent {
  stop: Stop;
  horseNames: string[];
  reasons: string[];
}

/** The vet's visits that are still to come, from today. */
export function useUpcoming(): CalendarEvent[] | undefined {
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  return useRecords(
    async (read) => {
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
    },
    [today, timeZone],
  );
}
