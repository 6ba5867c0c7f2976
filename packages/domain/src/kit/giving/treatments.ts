import { addDays, type Day } from "../../common/time";
import type { Stored } from "../../model/entities";
import { LAW } from "../law";
import { isProhibited } from "../products/medicine";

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
