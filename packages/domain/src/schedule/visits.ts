import { z } from "zod";
import { lineNet } from "../billing/totals";
import { priceAt } from "../clinic/catalog";
import { starterItemId } from "../clinic/starterCatalog";
import { newId } from "../common/ids";
import { unique } from "../common/lists";
import { type Money, sumMoney } from "../common/money";
import { Refusal, refuse } from "../common/refusal";
import { addDays, type Day, type Instant, wallClock, weekdayOf } from "../common/time";
import type { Stored } from "../model/entities";
import { agendaGroup, horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, isBlank, update, type Write } from "../model/writes";
import { bookStop, requireAlive } from "./booking";
import { type FeeEntry, recordFees, type Sharing } from "./fees";
import { isOpen, membersOf, spanOf, type Stop, stopsDuring } from "./stops";
import { type Occasion, recordWork, stillToDo, type WorkEntry } from "./visitWork";
import { nextFreeSlot, workingHoursOf } from "./workingHours";

const withStatus = (stop: Stop, status: Stop["status"]): Write[] =>
  membersOf(stop).map((appointment) => update("appointment", appointment, { status }));

export async function startVisit(read: Reader, stop: Stop, now: Instant): Promise<Write[]> {
  const horse = await read.get("horse", stop.appointments[0].horseId);
  return [
    create("visit", { id: stop.visitId, start: stop.start, startedAt: now, yardId: horse?.yardId }),
    ...withStatus(stop, "in_progress"),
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
  }: { visitId?: string; isEmergency?: true; type?: string; plannedItemIds?: string[] } = {},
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
  { horseId, name, type, visitId }: { horseId: string; name: string; type: string; visitId: string },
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
    ...startUnbookedVisit([horse], now, { visitId, isEmergency: true, type, plannedItemIds }).writes,
  ];
}

/** "While you are here…" */
export function addHorseToStop(stop: Stop, horseId: string): Write[] {
  if (membersOf(stop).some((member) => member.horseId === horseId)) return [];
  const { visitId, start, status } = stop;
  const { durationMin, assigneeId } = stop.appointments[0];
  return [create("appointment", { horseId, visitId, start, status, durationMin, assigneeId })];
}

export async function finishVisit(read: Reader, stop: Stop, now: Instant): Promise<Write[]> {
  const visit = await read.get("visit", stop.visitId, agendaGroup(stop.start));
  return [...(visit ? [update("visit", visit, { finishedAt: now })] : []), ...withStatus(stop, "done")];
}

export const cancelStop = (stop: Stop): Write[] => withStatus(stop, "cancelled");

export const reinstateStop = (stop: Stop): Write[] => withStatus(stop, "scheduled");

export async function linesOfStop(read: Reader, stop: Stop): Promise<Stored<"serviceLine">[]> {
  const histories = await Promise.all(
    unique(stop.appointments.map(({ horseId }) => horseId)).map((id) => read.list("serviceLine", horseGroup(id))),
  );
  return histories.flat().filter(({ visitId }) => visitId === stop.visitId);
}

/** The fees that a visit starts with: the call-out, and the surcharge for an emergency out of hours. Only priced ones. */
export async function usualFees(
  read: Reader,
  clinic: Stored<"clinic">,
  visit: Stored<"visit"> | undefined,
): Promise<FeeEntry[]> {
  const { workStart, workEnd, workDays } = workingHoursOf(clinic);
  const began = visit?.isEmergency && wallClock(visit.startedAt, clinic.timeZone);
  const isLate = began && (!workDays.includes(weekdayOf(began.day)) || began.time < workStart || began.time >= workEnd);
  const keys = isLate ? (["callOut", "outOfHours"] as const) : (["callOut"] as const);
  const items = await Promise.all(keys.map((key) => read.get("catalogItem", starterItemId(clinic.id, key))));
  return items.flatMap((item) =>
    item && !item.archived && priceAt(item, 1) ? { itemId: item.id, tier: 1, qty: "1", unitPrice: "" } : [],
  );
}

export interface VisitSheet {
  services: WorkEntry[];
  fees: FeeEntry[];
  sharing: Sharing;
}

/** The horses that share the fees: those that had something done, or all when none did. */
export function horsesSeen(
  stop: Stop,
  lines: readonly Stored<"serviceLine">[],
  services: readonly WorkEntry[],
): string[] {
  const seen = unique([...lines.map(({ horseId }) => horseId), ...services.flatMap(({ horseIds }) => horseIds)]);
  return seen.length > 0 ? seen : unique(membersOf(stop).map(({ horseId }) => horseId));
}

/** Records what is still on the sheet, shares out the fees and closes the visit, all in one save. */
export async function completeVisit(read: Reader, stop: Stop, sheet: VisitSheet, occasion: Occasion): Promise<Write[]> {
  const lines = await linesOfStop(read, stop);
  const services = stillToDo(sheet.services, lines);
  const fees = sheet.fees.filter(({ itemId }) => !lines.some(({ catalogItemId }) => catalogItemId === itemId));
  return [
    // First, since a dose withdraws the bookings that are still only scheduled.
    ...(await finishVisit(read, stop, occasion.at)),
    ...(await recordWork(read, services, occasion)),
    ...(await recordFees(read, { ...sheet, fees, horseIds: horsesSeen(stop, lines, services) }, occasion)),
  ];
}

const pricedLine = z.object({ qty: z.number().default(1), unitPrice: z.string(), discount: z.string().optional() });

/** What the visit would come to before tax if it ended now. Nothing while the sheet cannot be saved. */
export async function netOfVisit(
  read: Reader,
  stop: Stop,
  sheet: VisitSheet,
  occasion: Occasion,
): Promise<Money | undefined> {
  try {
    const added = (await completeVisit(read, stop, sheet, occasion)).filter(({ entity }) => entity === "serviceLine");
    const lines = [...(await linesOfStop(read, stop)), ...added.map(({ payload }) => pricedLine.parse(payload))];
    return sumMoney(lines.map(lineNet));
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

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
): Promise<{ start: Instant; writes: Write[] }> {
  const from = addDays(today, days);
  const busy = (await stopsDuring(read, from, 60, clinic.timeZone)).filter(isOpen).map(spanOf);
  const start = nextFreeSlot(clinic, from, RECHECK_MINUTES, busy) ?? refuse("not_found");
  const item = await read.get("catalogItem", starterItemId(clinic.id, "recheck"));
  const plannedItemIds = item && !item.archived ? [item.id] : undefined;
  const details = { horseIds, assigneeId, plannedItemIds, isRecheck: true, durationMin: RECHECK_MINUTES };
  return { start, writes: bookStop({ ...details, ...wallClock(start, clinic.timeZone) }, clinic.timeZone) };
}
