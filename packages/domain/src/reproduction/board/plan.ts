// What is still to be done for a mare. It depends on her events alone, so correcting one moves everything after it.
import type { StarterKey } from "../../clinic/starterCatalog";
import { derivedId } from "../../common/ids";
import { addDays, addMinutes, type Day, dayOf, daysBetween, type Instant, instantAt } from "../../common/time";
import { type HourCheck, hourChecksOf } from "../foals/firstHours";
import { liveFoalsOf } from "../foals/foals";
import { type Cycle, dayZero, isDonorCycle, type ReproEvent } from "../mares/cycles";
import { FIRST_CHECK_DAY, GESTATION } from "../mares/timings";

/**
 * Each task with the day of pregnancy on which it is due and, for a check, the earliest day on which a check counts as
 * it.
 */
const PREGNANCY_TASKS = [
  ["check14", FIRST_CHECK_DAY, 12],
  ["check25", 25, 23],
  ["check45", 45, 40],
  ["check60", 60, 55],
  ["ehv5", 150],
  ["ehv7", 210],
  ["ehv9", 270],
  ["boosters", 310],
  ["foalingWatch", GESTATION.earliest],
  ["foalingDue", GESTATION.expected],
] as const;

export type Task =
  | (typeof PREGNANCY_TASKS)[number][0]
  | HourCheck
  | "nextScan"
  | "recheck"
  | "reduceTwins"
  | "twinRecheck"
  | "flushDue"
  | "newborn"
  | "foalHeat"
  | "identification";

export interface Step {
  /** Its appointment's id. */
  id: string;
  task: Task;
  horseId: string;
  at: Instant;
}

/** Whole-day steps share an hour, so that the mares of a yard make one stop. */
const ROUND_TIME = "09:00";
export const VACCINE_GRACE_DAYS = 30;

/** The steps that are done by giving one of the catalogue's services, and not by a breeding record. */
export const SERVICE_OF_TASK: Partial<Record<Task, StarterKey>> = {
  ehv5: "herpesvirus",
  ehv7: "herpesvirus",
  ehv9: "herpesvirus",
  boosters: "fluTetanus",
  newborn: "newbornCheck",
  identification: "microchip",
};

export const isPregnancyCheck = (task: Task): boolean =>
  task.startsWith("check") || ["recheck", "reduceTwins", "twinRecheck"].includes(task);

const stepOf = (task: Task, horseId: string, cause: ReproEvent, at: Instant): Step => ({
  id: derivedId("breeding", task, horseId, cause.id),
  task,
  horseId,
  at,
});

const roundOn = (day: Day, timeZone: string) => instantAt(day, ROUND_TIME, timeZone);

/**
 * After an induction, or for an interval that is not whole days, the scan is booked at the exact hour. Otherwise it
 * joins that day's round.
 */
export const nextScanAt = (at: Instant, hours: number, induced: boolean, timeZone: string): Instant =>
  induced || hours % 24 !== 0
    ? addMinutes(at, hours * 60)
    : roundOn(addDays(dayOf(at, timeZone), hours / 24), timeZone);

function pregnancySteps(mareId: string, cycle: Cycle, timeZone: string): Step[] {
  const zero = dayZero(cycle, timeZone)?.day;
  const cause = cycle.breedings[0] ?? cycle.diagnosis;
  if (!zero || !cause) return [];
  const check = cycle.events.findLast(({ pregnancyCheck }) => pregnancyCheck);
  const checkedOn = check ? daysBetween(zero, dayOf(check.at, timeZone)) : 0;
  const steps = PREGNANCY_TASKS.slice(0, cycle.diagnosis ? undefined : 1)
    .filter(([task, day, from = day + VACCINE_GRACE_DAYS]) => checkedOn < from || task === "foalingDue")
    .map(([task, day]) => stepOf(task, mareId, cause, roundOn(addDays(zero, day), timeZone)));
  if (isDonorCycle(cycle) && !check) return [stepOf("flushDue", mareId, cause, roundOn(addDays(zero, 7), timeZone))];
  if (!check) return steps;
  const inTwoDays = roundOn(addDays(dayOf(check.at, timeZone), 2), timeZone);
  const { finding, reduced } = check.pregnancyCheck ?? {};
  if (finding === "twins" && !reduced) steps.push(stepOf("reduceTwins", mareId, check, check.at));
  if (finding === "twins" || reduced) steps.push(stepOf("twinRecheck", mareId, check, inTwoDays));
  if (finding === "doubtful" || steps.length === 0) steps.push(stepOf("recheck", mareId, check, inTwoDays));
  return steps;
}

const birthSteps = (mareId: string, foaling: ReproEvent, timeZone: string): Step[] => [
  ...hourChecksOf(foaling).flatMap(({ check, dueAt, done }) => (done ? [] : stepOf(check, mareId, foaling, dueAt))),
  stepOf("foalHeat", mareId, foaling, roundOn(addDays(dayOf(foaling.at, timeZone), 8), timeZone)),
];

const foalSteps = (foaling: ReproEvent, timeZone: string): Step[] =>
  liveFoalsOf(foaling).flatMap(({ id, igg }) => [
    ...(igg === undefined ? [stepOf("newborn", id, foaling, addMinutes(foaling.at, 12 * 60))] : []),
    // Day 150 is well inside the twelve months that the law allows, and the foal is still with its dam.
    stepOf("identification", id, foaling, roundOn(addDays(dayOf(foaling.at, timeZone), 150), timeZone)),
  ]);

export function planOf(mareId: string, cycles: readonly Cycle[], timeZone: string): Step[] {
  const cycle = cycles.at(-1);
  const last = cycle?.events.at(-1);
  if (!cycle || !last) return [];
  const steps: Step[] = [];
  // An insemination does not stand in for the scan that was booked before it.
  const asking = last.kind === "insemination" && !last.nextScanHours ? cycle.events.findLast(({ scan }) => scan) : last;
  if (asking?.nextScanHours) {
    const induced = Boolean(cycle.inducedAt) && cycle.ovulations.length === 0;
    steps.push(stepOf("nextScan", mareId, asking, nextScanAt(asking.at, asking.nextScanHours, induced, timeZone)));
  }
  if (cycle.outcome === "bred" || cycle.outcome === "pregnant") steps.push(...pregnancySteps(mareId, cycle, timeZone));
  const foaled = cycles.findLast(({ outcome }) => outcome === "foaled");
  if (foaled?.end && foaled === cycle) steps.push(...birthSteps(mareId, foaled.end, timeZone));
  if (foaled?.end) steps.push(...foalSteps(foaled.end, timeZone));
  return steps;
}
