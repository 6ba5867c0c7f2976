import { z } from "zod";
import { starterItemId } from "../clinic/starterCatalog";
import { nextFreeSlot } from "../clinic/workingHours";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { parseOrRefuse, type Problem, Refusal, refuse } from "../common/refusal";
import { addDays, type Day, instantAt, wallClock } from "../common/time";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, type Patch, update, type Write } from "../model/writes";
import { isOpen, membersOf, spanOf, type Stop, stopsDuring, stopsOf } from "./stops";

const when = z.object({ horseIds: z.array(field.id).min(1), day: field.day, time: field.time });

type Booking = z.input<typeof when> & Patch<"appointment">;

export function requireAlive(horse: Stored<"horse"> | undefined, fieldName: string): void {
  if (horse?.status === "dead") refuse("horse_is_dead", fieldName, { horse: horse.name });
}

/** Why the horse cannot be booked, if it has died, been sold outside the clinic or been set aside. */
export function whyNotBookable(horse: Stored<"horse"> | undefined, field: string): Problem | undefined {
  if (!horse || horse.status === "active") return undefined;
  return { code: horse.status === "dead" ? "horse_is_dead" : "horse_has_left", field, params: { horse: horse.name } };
}

function requireBookable(horse: Stored<"horse"> | undefined, field: string): void {
  const problem = whyNotBookable(horse, field);
  if (problem) throw new Refusal(problem);
}

export const withStatus = (stop: Stop, status: Stop["status"]): Write[] =>
  membersOf(stop).map((appointment) => update("appointment", appointment, { status }));

/** One stop for these horses, at a time on the clinic's clock. */
export function bookStop({ horseIds, day, time, ...details }: Booking, timeZone: string): Write[] {
  const booking = parseOrRefuse(when, { horseIds, day, time });
  const stop = { visitId: newId(), ...details, start: instantAt(booking.day, booking.time, timeZone) };
  return booking.horseIds.map((horseId) => create("appointment", { ...stop, horseId }));
}

/** What the form added to the stop's plan, or took from it, applied to one horse's own. */
function replanned(stop: Stop, own: readonly string[] = [], wanted: readonly string[]): string[] {
  const before = membersOf(stop).flatMap(({ plannedItemIds = [] }) => plannedItemIds);
  return wanted.filter((id) => own.includes(id) || !before.includes(id));
}

/** Books a stop or changes one. Only `changed` is written, so each horse keeps its own plan, and a colleague's edit stays. */
export async function saveStop(
  read: Reader,
  stop: Stop | undefined,
  booking: Booking,
  changed: Partial<Booking>,
  timeZone: string,
): Promise<Write[]> {
  const { horseIds, day, time } = parseOrRefuse(when, booking);
  for (const id of horseIds) requireBookable(await read.get("horse", id), "horseIds");
  if (!stop) return bookStop(booking, timeZone);
  if (stop.status !== "scheduled") refuse("no_longer_booked");

  const { horseIds: newHorses, day: newDay, time: newTime, plannedItemIds: newPlan, ...details } = changed;
  const start = newDay || newTime ? instantAt(day, time, timeZone) : stop.start;
  const added = (newHorses ?? []).filter((id) => !stop.appointments.some(({ horseId }) => horseId === id));
  const joining = { ...booking, ...wallClock(start, timeZone), horseIds: added, visitId: stop.visitId };
  return [
    ...stop.appointments.map((appointment) =>
      update("appointment", appointment, {
        ...details,
        start,
        ...(newPlan && { plannedItemIds: replanned(stop, appointment.plannedItemIds, newPlan) }),
        // Cancelled and not deleted, so that an automatic booking does not come back.
        ...(newHorses && { status: horseIds.includes(appointment.horseId) ? "scheduled" : "cancelled" }),
      }),
    ),
    ...(added.length > 0 ? bookStop(joining, timeZone) : []),
  ];
}

export const cancelStop = (stop: Stop): Write[] => withStatus(stop, "cancelled");

/** A horse that has died or left since the stop was cancelled is not put back on it. */
export async function reinstateStop(read: Reader, stop: Stop): Promise<Write[]> {
  const horses = await Promise.all(stop.appointments.map(({ horseId }) => read.get("horse", horseId)));
  const staying = stop.appointments.filter((_, at) => horses[at]?.status === "active");
  if (staying.length === 0) requireBookable(horses[0], "horseId");
  return staying.map((appointment) => update("appointment", appointment, { status: "scheduled" }));
}

export const horsesAt = async (read: Reader, yardId: string): Promise<Stored<"horse">[]> =>
  (await read.list("horse")).filter((horse) => horse.yardId === yardId && horse.status === "active");

export const horseIdsAt = async (read: Reader, yardId: string | undefined): Promise<string[]> =>
  yardId ? (await horsesAt(read, yardId)).map(({ id }) => id) : [];

const RECHECK_MINUTES = 30;

/** The first free slot on or after a number of days from today. */
export async function bookRecheck(
  read: Reader,
  clinic: Stored<"clinic">,
  {
    horseIds,
    today,
    days,
    assigneeId,
  }: { horseIds: string[]; today: Day; days: number; assigneeId?: string | undefined },
): Promise<Write[]> {
  const from = addDays(today, days);
  const busy = (await stopsDuring(read, from, 60, clinic.timeZone)).filter(isOpen).map(spanOf);
  const start = nextFreeSlot(clinic, from, RECHECK_MINUTES, busy) ?? refuse("not_found");
  const item = await read.get("catalogItem", starterItemId(clinic.id, "recheck"));
  const plannedItemIds = item && !item.archived ? [item.id] : undefined;
  const details = { horseIds, assigneeId, plannedItemIds, isRecheck: true, durationMin: RECHECK_MINUTES };
  return bookStop({ ...details, ...wallClock(start, clinic.timeZone) }, clinic.timeZone);
}

/** The recheck that is waiting for one of these horses. */
export async function recheckOf(read: Reader, horseIds: readonly string[]): Promise<Stop | undefined> {
  const histories = await Promise.all(horseIds.map((id) => read.list("appointment", horseGroup(id))));
  return stopsOf(histories.flat().filter(({ isRecheck, status }) => isRecheck && status === "scheduled"))[0];
}
