// The doses and the service lines that belong to a breeding record, and are shown, corrected and undone with it.
import { dequal } from "dequal";
import { payersOf } from "../../billing/charges/serviceLines";
import { refuse } from "../../common/refusal";
import { dayOf } from "../../common/time";
import { requireFitFor, requireInDate } from "../../kit/giving/doors";
import { lineOfDose } from "../../kit/giving/dose";
import { impliedBy } from "../../kit/giving/treatmentRules";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader, RuleContext } from "../../model/rules";
import { remove, update } from "../../model/writes";
import { cyclesOf, eventsOfMare, patientOf, payerOf, type ReproEvent } from "../mares/cycles";
import { lineIdsOf, linesOfEvent } from "./charging";

export const dosesOfEvent = async (read: Reader, event: ReproEvent) =>
  (await read.list("treatment", horseGroup(patientOf(event)))).filter(({ eventId }) => eventId === event.id);

/** The breeding record that a line charges for, if there is one. */
export const eventChargedBy = async (read: Reader, line: Stored<"serviceLine">) =>
  (await read.list("reproEvent", horseGroup(line.horseId))).find((event) => lineIdsOf(event).includes(line.id));

/** A dose cannot follow to a day on which its batch had expired, or to a horse that it would bar from the food chain. */
export async function requireDosesFit(previous: ReproEvent, next: ReproEvent, context: RuleContext): Promise<void> {
  const { read, clinic } = context;
  const isMoved = patientOf(previous) !== patientOf(next);
  const isRedated = dayOf(previous.at, clinic.timeZone) !== dayOf(next.at, clinic.timeZone);
  for (const dose of isMoved || isRedated ? await dosesOfEvent(read, previous) : []) {
    if (isMoved) await requireFitFor(patientOf(next), dose, context);
    if (isRedated) await requireInDate(next.at, dose, context);
  }
}

export const moveBreedingDoses = consequence({
  writes: ["treatment"],
  async run({ previous, next }: Transition<"reproEvent">, context) {
    if (!previous || (previous.at === next?.at && patientOf(previous) === patientOf(next))) return [];
    const writes = (await dosesOfEvent(context.read, previous)).map(async (dose) => {
      if (!next) return remove("treatment", dose);
      const moved = { horseId: patientOf(next), eventId: next.id, ...(previous.at !== next.at && { at: next.at }) };
      return update("treatment", dose, { ...(await impliedBy(dose, { ...dose, ...moved }, context)), ...moved });
    });
    return Promise.all(writes);
  },
});

/** The mare's owners, or whoever took on her pregnancy's bills at its transfer. */
async function usualPayers(event: ReproEvent, context: RuleContext) {
  const earlier = (await eventsOfMare(context.read, patientOf(event))).filter(({ at }) => at < event.at);
  const clientId = event.kind === "transfer" ? event.payerId : payerOf(cyclesOf(earlier).at(-1));
  return clientId ? [{ clientId, percent: 100 }] : payersOf(patientOf(event), event.at, context);
}

/**
 * A moved event is charged to the new mare's usual payers, unless the vet had chosen someone else. It runs after
 * `moveBreedingDoses`, so the doses' charges get the same payers.
 */
export const moveBreedingCharges = consequence({
  writes: ["serviceLine"],
  async run({ previous, next }: Transition<"reproEvent">, context) {
    if (!previous || !next || patientOf(previous) === patientOf(next)) return [];
    const { read } = context;
    const horseId = patientOf(next);
    const lines = await linesOfEvent(read, previous);
    if (lines.some(({ invoiceId }) => invoiceId)) refuse("already_invoiced");
    const [wereUsual, usual] = [await usualPayers(previous, context), await usualPayers(next, context)];
    const payers = lines[0] && !dequal(lines[0].payers, wereUsual) ? lines[0].payers : usual;
    const doseLines = await Promise.all((await dosesOfEvent(read, next)).map((dose) => lineOfDose(read, dose)));
    return [...lines, ...doseLines].flatMap((line) => (line ? update("serviceLine", line, { horseId, payers }) : []));
  },
});
