import { z } from "zod";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { parseOrRefuse, refuse } from "../common/refusal";
import { instantAt } from "../common/time";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { create, type Patch, update, type Write } from "../model/writes";
import type { Stop } from "./stops";

const when = z.object({ horseIds: z.array(field.id).min(1), day: field.day, time: field.time });

type Booking = z.input<typeof when> & Patch<"appointment">;

export function requireAlive(horse: Stored<"horse"> | undefined, fieldName: string): void {
  if (horse?.status === "dead") refuse("horse_is_dead", fieldName, { horse: horse.name });
}

/** One stop for these horses, at a time on the clinic's clock. */
export function bookStop({ horseIds, day, time, ...details }: Booking, timeZone: string): Write[] {
  const booking = parseOrRefuse(when, { horseIds, day, time });
  const stop = { visitId: newId(), ...details, start: instantAt(booking.day, booking.time, timeZone) };
  return booking.horseIds.map((horseId) => create("appointment", { ...stop, horseId }));
}

/** Books a stop or changes one. Of an existing appointment only `changed` is written, so each horse keeps its own plan. */
export async function saveStop(
  read: Reader,
  stop: Stop | undefined,
  booking: Booking,
  changed: Partial<Booking>,
  timeZone: string,
): Promise<Write[]> {
  const { horseIds, day, time } = parseOrRefuse(when, booking);
  for (const id of horseIds) requireAlive(await read.get("horse", id), "horseIds");
  if (!stop) return bookStop(booking, timeZone);

  const { horseIds: _horses, day: _day, time: _time, ...details } = changed;
  const start = instantAt(day, time, timeZone);
  const added = horseIds.filter((id) => !stop.appointments.some(({ horseId }) => horseId === id));
  return [
    ...stop.appointments.map((appointment) =>
      update("appointment", appointment, {
        ...details,
        start,
        // Cancelled and not deleted, so that an automatic booking does not come back.
        status: horseIds.includes(appointment.horseId) ? "scheduled" : "cancelled",
      }),
    ),
    ...(added.length > 0 ? bookStop({ ...booking, horseIds: added, visitId: stop.visitId }, timeZone) : []),
  ];
}
