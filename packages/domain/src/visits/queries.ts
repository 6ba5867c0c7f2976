import { chargesOfLine } from "../billing/charges/serviceLines";
import { balancesOf } from "../billing/invoices/drafts";
import { sortBy } from "../common/lists";
import { addDays, type Day, dayOf } from "../common/time";
import { treatmentsOfHorse } from "../kit/queries";
import type { Stored } from "../model/entities";
import { horseGroup, UNBILLED, UNPAID } from "../model/groups";
import type { Reader } from "../model/rules";
import { dueProtocols } from "../schedule/protocols/protocols";
import { isOpen, type Stop, stopsDuring } from "../schedule/stops";
import { ownerlessAt } from "./unknownOwners";
import { linesOfStop } from "./visitWork";

export async function treatmentsOfVisit(read: Reader, visitId: string, horses: readonly { id: string }[]) {
  const treatments = await Promise.all(horses.map(({ id }) => treatmentsOfHorse(read, id)));
  return treatments.flat().filter((treatment) => treatment.visitId === visitId);
}

/** A horse's readings in a visit, and the notes and documents dated between the visit's start and its end. */
export async function findingsOfVisit(
  read: Reader,
  horseId: string,
  { visitId, visit }: { visitId: string; visit?: Stored<"visit"> },
) {
  const group = horseGroup(horseId);
  const isDuring = ({ at }: { at: string }) => visit && visit.startedAt <= at && at <= (visit.finishedAt ?? at);
  return {
    readings: (await read.list("vitalSigns", group)).filter((signs) => signs.visitId === visitId),
    notes: (await read.list("timelineEntry", group)).filter(isDuring),
    documents: (await read.list("document", group)).filter(isDuring),
  };
}

/** Every charge that a stop's work made, and what each payer owes on those not yet invoiced. */
export async function chargesOfStop(read: Reader, stop: Stop, leftOut: readonly string[] = []) {
  const lines = await linesOfStop(read, stop);
  const charges = (await Promise.all(lines.map((line) => chargesOfLine(read, line)))).flat();
  const unbilled = charges.filter(({ id, invoiceId }) => !invoiceId && !leftOut.includes(id));
  return { charges, owing: await balancesOf(read, unbilled) };
}

const DAYS_BACK = 30;
const RECHECK_DAYS_AHEAD = 3;

/**
 * Work that could be forgotten. `stops` holds the past month's stops that are still open, those already started first,
 * and then the rechecks of the next few days. `due` counts the horses with a protocol due.
 */
export async function outstandingWork(read: Reader, today: Day, timeZone: string) {
  const recent = (await stopsDuring(read, addDays(today, -DAYS_BACK), DAYS_BACK + 1, timeZone)).reverse();
  const leftOpen = sortBy(
    recent.filter((stop) => isOpen(stop) && dayOf(stop.start, timeZone) < today),
    ({ status }) => Number(status === "scheduled"),
  );
  const rechecks = (await stopsDuring(read, addDays(today, 1), RECHECK_DAYS_AHEAD, timeZone)).filter(
    (stop) => isOpen(stop) && stop.appointments[0].isRecheck,
  );
  return {
    stops: [...leftOpen, ...rechecks],
    ownerless: await ownerlessAt(read, recent),
    due: await dueProtocols(read, today),
  };
}

/** How far a new clinic has come. Nothing once it has made an invoice, which is the last step. */
export async function firstSteps(read: Reader) {
  const [clinic] = await read.list("clinic");
  if (clinic?.lastSerials || (await read.list("invoiceDraft", UNPAID)).length > 0) return undefined;
  return {
    hasHorses: (await read.list("horse")).length > 0,
    hasWork: (await read.list("charge", UNBILLED)).length > 0,
    hasStock: (await read.list("kitItem")).length > 0,
  };
}
