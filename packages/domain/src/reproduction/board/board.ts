// The work list: who is next, and why.
import { groupBy, sortBy } from "../../common/lists";
import { fold } from "../../common/search";
import { addDays, addMinutes, type Day, dayOf, daysBetween, type Instant, instantAt } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { isHourCheck, WATCH_MINUTES } from "../foals/firstHours";
import { largestFollicle, LONGEST_CYCLE_DAYS, type ReproEvent } from "../mares/cycles";
import type { MareSummary, Phase } from "../mares/status";
import { INDUCIBLE_MM, LAST_DAY_TO_FIND_TWINS, synchronyOf } from "../mares/timings";
import { isPregnancyCheck, type Step, type Task } from "./plan";

/** The most pressing first. */
const URGENCIES = ["twins", "newbornWatch", "ovulating", "lateFirstCheck", "overdue"] as const;
export type Urgency = (typeof URGENCIES)[number];

/** A heat or a dioestrus says nothing about the mare once a whole cycle has passed unseen. */
const STALE_AFTER_DAYS = 25;
const FORGOTTEN_AFTER_DAYS = 30;
/** A foal's first check that is still not done after this is merely overdue. */
const NEWBORN_DAYS = 3;
const INDUCED_FOR_MINUTES = 72 * 60;
/** A mare seen this recently is not offered again in the same round. */
const ROUND_MINUTES = 180;

export interface BoardRow {
  mare: Stored<"horse">;
  summary: MareSummary;
  phase: Phase;
  /** Of heat from 1; of dioestrus, pregnancy and foaling from 0. */
  day: number;
  /** What is still to be done, in order. */
  steps: Step[];
  next?: Step;
  due: boolean;
  urgency?: Urgency;
}

/** The moments that the board compares with, worked out once because time zones are slow. */
export function boardClock(now: Instant, timeZone: string) {
  const today = dayOf(now, timeZone);
  const midnight = (days: number) => instantAt(addDays(today, days), "00:00", timeZone);
  return { now, today, opens: midnight(0), closes: midnight(1), forgotten: midnight(-FORGOTTEN_AFTER_DAYS) };
}

export function rowOf(mare: Stored<"horse">, summary: MareSummary, clock: ReturnType<typeof boardClock>): BoardRow {
  const { now, today, opens, closes, forgotten } = clock;
  const days = daysBetween(summary.since, today);
  const cycling = ["heat", "induced", "dioestrus"].includes(summary.phase);
  const phase = days > (cycling ? STALE_AFTER_DAYS : LONGEST_CYCLE_DAYS) ? "resting" : summary.phase;
  // The start of the foaling window is a date to know, and cannot be late.
  const lapsesAt = (task: Task) =>
    isHourCheck(task) ? addMinutes(now, -WATCH_MINUTES) : task === "foalingWatch" ? opens : forgotten;
  const steps = sortBy(
    summary.steps.filter(({ open, task, at }) => open && at >= lapsesAt(task)),
    ({ at }) => at,
  );
  const [next] = steps;
  const induced = summary.inducedAt !== undefined && now < addMinutes(summary.inducedAt, INDUCED_FOR_MINUTES);
  // An induced mare is seen every day until she ovulates, whatever is booked.
  const due = next !== undefined && (next.at < closes || (induced && summary.last.at < opens));
  const applies: Record<Urgency, boolean> = {
    twins: steps.some(({ task }) => task === "reduceTwins"),
    newbornWatch: steps.some(
      ({ task, at }) => isHourCheck(task) || (task === "newborn" && at < closes && days <= NEWBORN_DAYS),
    ),
    ovulating: induced || (due && phase === "heat" && largestFollicle(summary.last) >= INDUCIBLE_MM),
    lateFirstCheck: steps.some(
      ({ task, at }) => task === "check14" && daysBetween(summary.since, at.slice(0, 10)) > LAST_DAY_TO_FIND_TWINS,
    ),
    overdue: next !== undefined && next.at < opens,
  };
  const day = phase === "heat" || phase === "induced" ? days + 1 : days;
  return { mare, summary, phase, day, steps, next, due, urgency: URGENCIES.find((urgency) => applies[urgency]) };
}

const rank = ({ urgency }: BoardRow) => (urgency ? URGENCIES.indexOf(urgency) : URGENCIES.length);
const yardByYard = (rows: readonly BoardRow[]) => [...groupBy(rows, ({ mare }) => mare.yardId).values()].flat();

/** Every active mare with breeding records. It reads one small record for each, however many seasons she has had. */
export async function breedingBoard(read: Reader, now: Instant, timeZone: string): Promise<BoardRow[]> {
  const clock = boardClock(now, timeZone);
  const statuses = await read.list("mareStatus");
  const mares = await Promise.all(statuses.map(({ horseId }) => read.get("horse", horseId)));
  return statuses.flatMap(({ summary }, at) =>
    mares[at]?.status === "active" ? rowOf(mares[at], summary, clock) : [],
  );
}

/** The three ways to read the board. */
export const BOARD_VIEWS = {
  /** The most urgent yard leads. */
  due: (rows) =>
    yardByYard(
      sortBy(
        rows.filter(({ due }) => due),
        (row) => `${rank(row)}${row.next?.at}${row.mare.name}`,
      ),
    ),
  all: (rows) => yardByYard(sortBy(rows, ({ mare }) => fold(mare.name))),
  foalings: (rows) =>
    sortBy(
      rows.filter(({ phase }) => phase === "pregnant"),
      ({ day }) => -day,
    ),
} satisfies Record<string, (rows: readonly BoardRow[]) => BoardRow[]>;

/** The kind of record that does a step. A vaccine, say, has none. */
export function eventKindOf(task: Task, phase: Phase): ReproEvent["kind"] | undefined {
  if (isPregnancyCheck(task)) return "pregnancyCheck";
  if (task === "flushDue") return "flush";
  if (task === "nextScan" || task === "foalHeat") return phase === "pregnant" ? "pregnancyCheck" : "cycle";
}

/** The next mare to examine: at the same yard, and not one that has just been seen. */
export const nextInRound = (rows: readonly BoardRow[], after: Stored<"horse">, now: Instant): BoardRow | undefined =>
  BOARD_VIEWS.due(rows).find(
    ({ mare, summary, next, phase }) =>
      mare.id !== after.id &&
      mare.yardId === after.yardId &&
      next &&
      eventKindOf(next.task, phase) &&
      summary.last.at < addMinutes(now, -ROUND_MINUTES),
  );

/** The open mares that could take this embryo today, the best matched first. Prostaglandin rules one out. */
export function recipientsFor(rows: readonly BoardRow[], embryo: Stored<"embryo">, today: Day) {
  const zero = addDays(today, -embryo.embryoAgeDays);
  const fitting = rows
    .filter(
      ({ phase, mare, summary }) => phase === "dioestrus" && !summary.prostaglandinOn && mare.id !== embryo.horseId,
    )
    .map(({ mare, summary }) => ({ mare, ...synchronyOf(summary.since, zero) }))
    .filter(({ fit }) => fit !== "unfit");
  return sortBy(fitting, ({ days }) => Math.abs(days - 1));
}
