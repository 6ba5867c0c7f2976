import { dequal } from "dequal";
import { z } from "zod";
import { lineNet } from "../billing/totals";
import { priceAt } from "../clinic/catalog";
import { starterItemId } from "../clinic/starterCatalog";
import { workingHoursOf } from "../clinic/workingHours";
import { unique } from "../common/lists";
import { type Money, sumMoney } from "../common/money";
import { Refusal, refuse } from "../common/refusal";
import { addMinutes, type Day, dayOf, type Instant, wallClock, weekdayOf } from "../common/time";
import { type Payer, payersOn } from "../directory/ownership";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { update, type Write } from "../model/writes";
import { withStatus } from "../schedule/booking";
import { membersOf, type Stop, visitOf } from "../schedule/stops";
import { type FeeEntry, recordFees, type Sharing } from "./fees";
import { type Occasion, recordWork, stillToDo, type WorkEntry } from "./visitWork";

const LONGEST_VISIT_MINUTES = 6 * 60;

/**
 * When work that is entered now was done. A visit that is written up on a later day keeps its own date, on which due
 * dates, withdrawal periods and the payer all depend. An emergency goes on for as long as it is open.
 */
export function momentOfWork(visit: Stored<"visit"> | undefined, now: Instant, timeZone: string): Instant {
  if (!visit || (visit.isEmergency && !visit.finishedAt)) return now;
  const last = visit.finishedAt ?? visit.startedAt;
  const isLate = dayOf(last, timeZone) < dayOf(now, timeZone) && addMinutes(last, LONGEST_VISIT_MINUTES) < now;
  return isLate ? last : now;
}

async function finishVisit(read: Reader, stop: Stop, finishedAt: Instant): Promise<Write[]> {
  const visit = await visitOf(read, stop);
  return [...(visit ? [update("visit", visit, { finishedAt })] : []), ...withStatus(stop, "done")];
}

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

/** Whoever pays for all of a horse's work, such as a buyer, also pays for getting there. Otherwise its owners do. */
async function payersOfVisit(
  read: Reader,
  horseId: string,
  { lines, services }: { lines: readonly Stored<"serviceLine">[]; services: readonly WorkEntry[] },
  day: Day,
): Promise<Payer[]> {
  const [first, ...others] = lines.filter((line) => line.horseId === horseId).map(({ payers }) => payers);
  const isAllRecorded = !services.some(({ horseIds }) => horseIds.includes(horseId));
  if (first && isAllRecorded && others.every((payers) => dequal(payers, first))) return first;
  const horse = (await read.get("horse", horseId)) ?? refuse("missing_reference", "horseId");
  return payersOn(horse, await read.list("ownershipShare"), day);
}

/** Records what is still on the sheet, shares out the fees and closes the visit, all in one save. */
export async function completeVisit(read: Reader, stop: Stop, sheet: VisitSheet, occasion: Occasion): Promise<Write[]> {
  const lines = await linesOfStop(read, stop);
  const services = stillToDo(sheet.services, lines);
  const fees = sheet.fees.filter(({ itemId }) => !lines.some(({ catalogItemId }) => catalogItemId === itemId));
  const seen = await Promise.all(
    horsesSeen(stop, lines, services).map(async (horseId) => ({
      horseId,
      payers: await payersOfVisit(read, horseId, { lines, services }, dayOf(occasion.at, occasion.timeZone)),
    })),
  );
  return [
    // The appointments are finished first, because recording a dose would withdraw any that were still only scheduled.
    ...(await finishVisit(read, stop, occasion.at)),
    ...(await recordWork(read, services, occasion)),
    ...(await recordFees(read, { ...sheet, fees, seen }, occasion)),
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
