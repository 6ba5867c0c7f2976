import { z } from "zod";
import { lineNet } from "../billing/totals";
import { priceAt } from "../clinic/catalog";
import { starterItemId } from "../clinic/starterCatalog";
import { workingHoursOf } from "../clinic/workingHours";
import { unique } from "../common/lists";
import { type Money, sumMoney } from "../common/money";
import { Refusal } from "../common/refusal";
import { addMinutes, dayOf, type Instant, wallClock, weekdayOf } from "../common/time";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { update, type Write } from "../model/writes";
import { withStatus } from "../schedule/booking";
import { membersOf, type Stop, visitOf } from "../schedule/stops";
import { type FeeEntry, recordFees, type Sharing } from "./fees";
import { linesOfStop, type Occasion, recordWork, stillToDo, type WorkEntry } from "./visitWork";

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

/** Records what is still on the sheet and the fees, and closes the visit, all in one save. */
export async function completeVisit(read: Reader, stop: Stop, sheet: VisitSheet, occasion: Occasion): Promise<Write[]> {
  const lines = await linesOfStop(read, stop);
  const services = stillToDo(sheet.services, lines);
  const fees = sheet.fees.filter(({ itemId }) => !lines.some(({ catalogItemId }) => catalogItemId === itemId));
  // The first horse by id keeps its part when the fee is shared, so a second save finds the line where it was put.
  const horseId = horsesSeen(stop, lines, services).sort()[0]!;
  return [
    // The appointments are finished first, because recording a dose would withdraw any that were still only scheduled.
    ...(await finishVisit(read, stop, occasion.at)),
    ...(await recordWork(read, services, occasion)),
    ...(await recordFees(read, { ...sheet, fees, horseId }, occasion)),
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
