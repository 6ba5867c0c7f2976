import { refuse } from "../../common/refusal";
import { addDays, type Day, daysBetween } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { parseFields } from "../../model/validation";
import { type Patch, remove, update, type Write } from "../../model/writes";
import { isUnissued } from "../choices";
import * as entities from "../entities";
import { LAW } from "../law";
import { prescriptionOf } from "../prescriptions/prescriptions";
import { isProhibited } from "../products/medicine";
import { undoId, undoMovement } from "../stock/stock";
import { lineIdOf, movementIdOf } from "./giving";

type Treatment = Stored<"treatment">;

/** The last day of a waiting period. "unknown" means that one applies and nobody has given its length. */
export interface Wait {
  until: Day | undefined;
  unknown: boolean;
}

const waitAfter = ({ endDate }: Treatment, days: number | undefined): Wait => ({
  until: days === undefined ? undefined : addDays(endDate, days),
  unknown: days === undefined,
});

export const foodWait = (treatment: Treatment): Wait => waitAfter(treatment, treatment.withdrawalDays);

/** Nothing for a substance that is not known to be listed, unless the vet gave a period anyway. */
export const competitionWait = (treatment: Treatment): Wait | undefined =>
  isProhibited(treatment) || treatment.clearanceDays ? waitAfter(treatment, treatment.clearanceDays) : undefined;

function longest(treatments: readonly Treatment[], waitOf: (treatment: Treatment) => Wait | undefined, today: Day) {
  const running = treatments.flatMap((treatment) => {
    const wait = waitOf(treatment);
    // When the period's length is unknown, the warning lasts as long as the longest period that the law sets.
    const end = wait?.until ?? addDays(treatment.endDate, LAW.essentialWithdrawalDays);
    return wait && end >= today ? wait : [];
  });
  const ends = running.flatMap(({ until }) => until ?? []).sort();
  return running.length > 0 ? { until: ends.at(-1), unknown: running.some(({ unknown }) => unknown) } : undefined;
}

/** The two periods that are running for a horse. They are separate: neither says anything about the other. */
export const waitsOf = (horse: Stored<"horse">, treatments: readonly Treatment[], today: Day) => ({
  food: horse.foodChain === "excluded" ? undefined : longest(treatments, foodWait, today),
  competition: horse.competition ? longest(treatments, competitionWait, today) : undefined,
});

/** A withdrawal period that is filled in later reaches the prescription too, while that can still change. */
export async function amendTreatment(read: Reader, treatment: Treatment, changes: Patch<"treatment">) {
  const writes = [update("treatment", treatment, changes)];
  const prescription = await prescriptionOf(read, treatment);
  if (!prescription || !isUnissued(prescription)) return writes;
  const { dose, route, withdrawalDays, startDate, endDate } = {
    ...treatment,
    ...parseFields(entities.treatment, changes),
  } as Treatment;
  const medicines = prescription.medicines.map((medicine) =>
    medicine.treatmentId === treatment.id
      ? {
          ...medicine,
          dose,
          days: Math.max(1, daysBetween(startDate, endDate) + 1),
          route: route ?? medicine.route,
          withdrawalDays: withdrawalDays ?? medicine.withdrawalDays,
        }
      : medicine,
  );
  return [...writes, update("prescription", prescription, { medicines })];
}

/** Takes back a dose recorded by mistake: the stock returns, and its charge and its place on a draft prescription go. */
export async function undoDose(read: Reader, treatment: Treatment): Promise<Write[]> {
  const group = horseGroup(treatment.horseId);
  const movement = await read.get("kitMovement", movementIdOf(treatment.id), group);
  const isUndone = movement && (await read.get("kitMovement", undoId(movement.id), group));
  const line = await read.get("serviceLine", lineIdOf(treatment.id), group);
  const writes = [
    // The service line is removed first, so that an invoiced line is refused before anything else is undone.
    ...(line ? [remove("serviceLine", line)] : []),
    ...(movement && !isUndone ? [undoMovement(movement)] : []),
    remove("treatment", treatment),
  ];
  const prescription = await prescriptionOf(read, treatment);
  if (!prescription) return writes;
  if (!isUnissued(prescription)) refuse("prescription_closed");
  const medicines = prescription.medicines.filter(({ treatmentId }) => treatmentId !== treatment.id);
  const [first] = medicines;
  return [
    ...writes,
    first
      ? update("prescription", prescription, { medicines, treatmentId: first.treatmentId })
      : remove("prescription", prescription),
  ];
}
