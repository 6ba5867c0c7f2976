import { z } from "zod";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { parseOrRefuse } from "../common/refusal";
import { instantAt } from "../common/time";
import { create, type Patch, type Write } from "../model/writes";

const when = z.object({ horseIds: z.array(field.id).min(1), day: field.day, time: field.time });

/** One stop for these horses, at a time on the clinic's clock. */
export function bookStop(
  { horseIds, day, time, ...details }: z.input<typeof when> & Patch<"appointment">,
  timeZone: string,
): Write[] {
  const booking = parseOrRefuse(when, { horseIds, day, time });
  const stop = { ...details, visitId: newId(), start: instantAt(booking.day, booking.time, timeZone) };
  return booking.horseIds.map((horseId) => create("appointment", { ...stop, horseId }));
}
