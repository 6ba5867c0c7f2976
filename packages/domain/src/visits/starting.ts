import { z } from "zod";
import { priceAt } from "../clinic/catalog";
import { starterItemId } from "../clinic/starterCatalog";
import * as field from "../common/fields";
import { newId } from "../common/ids";
import { refuse } from "../common/refusal";
import { fold } from "../common/search";
import { addDays, dayOf, type Instant } from "../common/time";
import type { Stored } from "../model/entities";
import { parseForm } from "../model/parseForm";
import type { Reader } from "../model/rules";
import { create, createOrUpdate, isBlank, update, type Write } from "../model/writes";
import { requireAlive } from "../schedule/booking";
import { isUnderWay, mayFallToVet, membersOf, type Stop, stopsDuring, visitOf } from "../schedule/stops";

/** A stop that was booked for another day moves to this one, so that the agenda says when it was done. */
export async function startVisit(read: Reader, stop: Stop, startedAt: Instant, timeZone: string): Promise<Write[]> {
  const horse = await read.get("horse", stop.appointments[0].horseId);
  const start = dayOf(stop.start, timeZone) === dayOf(startedAt, timeZone) ? stop.start : startedAt;
  // It exists already if the visit was once begun and then cancelled.
  const visit = await visitOf(read, stop);
  return [
    createOrUpdate("visit", visit, { id: stop.visitId, start, startedAt, yardId: horse?.yardId }),
    ...stop.appointments.map((appointment) =>
      update("appointment", appointment, {
        start,
        ...(appointment.status === "scheduled" && { status: "in_progress" }),
      }),
    ),
  ];
}

/** A visit with no booking still gets its appointments, so that the agenda tells the whole day. */
export function startUnbookedVisit(
  horses: readonly Pick<Stored<"horse">, "id" | "yardId">[],
  now: Instant,
  {
    visitId = newId(),
    isEmergency,
    ...details
  }: { visitId?: string; isEmergency?: true; type?: string; assigneeId?: string; plannedItemIds?: string[] } = {},
): { visitId: string; writes: Write[] } {
  const writes = [
    create("visit", { id: visitId, start: now, startedAt: now, yardId: horses[0]?.yardId, isEmergency }),
    ...horses.map(({ id }) =>
      create("appointment", { ...details, horseId: id, start: now, status: "in_progress", visitId }),
    ),
  ];
  return { visitId, writes };
}

/** A horse that the clinic has never seen needs only a name. Its charges wait until it has an owner. */
export async function startEmergency(
  read: Reader,
  clinicId: string,
  { horseId, name, ...details }: { horseId: string; name: string; type: string; visitId: string; assigneeId: string },
  now: Instant,
): Promise<Write[]> {
  if (!horseId && isBlank(name)) refuse("required", "name");
  const known = horseId ? ((await read.get("horse", horseId)) ?? refuse("missing_reference", "horseId")) : undefined;
  requireAlive(known, "horseId");
  const horse = known ?? { id: newId() };
  const fee = await read.get("catalogItem", starterItemId(clinicId, "emergency"));
  const plannedItemIds = fee && !fee.archived && priceAt(fee, 1) ? [fee.id] : undefined;
  return [
    ...(known ? [] : [create("horse", { id: horse.id, name })]),
    ...startUnbookedVisit([horse], now, { ...details, isEmergency: true, plannedItemIds }).writes,
  ];
}

const newPatient = z.object({ name: field.text(), ownerName: field.text().optional(), itemId: field.id.optional() });

/** A visit to a horse that the clinic has no record of. An owner of the same name as a client is that client. */
export async function startWithNewHorse(
  read: Reader,
  typed: Record<keyof z.input<typeof newPatient>, string>,
  { now, ...details }: { now: Instant; visitId: string; assigneeId: string },
): Promise<Write[]> {
  const { name, ownerName, itemId } = parseForm(newPatient, typed);
  const known = (await read.list("client")).find((client) => ownerName && fold(client.name) === fold(ownerName));
  const owner = ownerName && !known ? [create("client", { name: ownerName })] : [];
  const horse = { id: newId(), name, clientId: known?.id ?? owner[0]?.payload.id };
  const item = await read.get("catalogItem", itemId ?? "");
  return [
    ...owner,
    create("horse", horse),
    ...startUnbookedVisit([horse], now, { ...details, type: item?.name, plannedItemIds: item && [item.id] }).writes,
  ];
}

/** Adds horses to a stop, as when the yard asks the vet to see another one. */
export function addHorsesToStop(stop: Stop, horseIds: readonly string[]): Write[] {
  const { visitId, start } = stop;
  const { durationMin, assigneeId } = stop.appointments[0];
  return horseIds
    .filter((horseId) => !membersOf(stop).some((member) => member.horseId === horseId))
    .map((horseId) =>
      create("appointment", { horseId, visitId, start, status: "in_progress", durationMin, assigneeId }),
    );
}

/**
 * Begins a visit to these horses. A stop with any of them that is under way, or that is booked for this vet today, is
 * taken up and joined by the rest, so that the same visit is not made twice.
 */
export async function visitHorses(
  read: Reader,
  horses: readonly Pick<Stored<"horse">, "id" | "yardId">[],
  { now, timeZone, userId }: { now: Instant; timeZone: string; userId: string },
): Promise<{ visitId: string; start: Instant; writes: Write[] }> {
  if (horses.length === 0) refuse("empty_yard");
  const today = dayOf(now, timeZone);
  const ids = horses.map(({ id }) => id);
  const stops = (await stopsDuring(read, addDays(today, -1), 2, timeZone)).filter((stop) =>
    membersOf(stop).some(({ horseId }) => ids.includes(horseId)),
  );
  const stop =
    stops.find((each) => isUnderWay(each, now)) ??
    stops.find(
      (each) => each.status === "scheduled" && dayOf(each.start, timeZone) === today && mayFallToVet(each, userId),
    );
  if (!stop) return { start: now, ...startUnbookedVisit(horses, now, { assigneeId: userId }) };
  const starting = stop.status === "scheduled" ? await startVisit(read, stop, now, timeZone) : [];
  return { visitId: stop.visitId, start: stop.start, writes: [...starting, ...addHorsesToStop(stop, ids)] };
}
