// The work list: who is next, and why.
import { byId, groupBy, sortBy } from "../common/lists";
import { addDays, addMinutes, type Day, dayOf, daysBetween, type Instant, instantAt } from "../common/time";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { type Cycle, dayZero, GESTATION, INDUCIBLE_MM, largestFollicle, type ReproEvent } from "./cycles";
import { isHourCheck, type Step, type Task } from "./plan";

export type Phase = "resting" | "heat" | "induced" | "dioestrus" | "bred" | "pregnant" | "foaled" | "lost";
export type BookedStep = Step & { open: boolean };

export interface Summary {
  phase: Phase;
  /** The day from which the phase is counted. */
  since: Day;
  estimated?: boolean;
  /** Only while she has yet to ovulate. */
  inducedAt?: Instant;
  twins?: boolean;
  twoOvulations?: boolean;
  last: Pick<ReproEvent, "id" | "kind" | "at" | "method" | "scan" | "pregnancyCheck" | "embryosFound">;
  steps: BookedStep[];
}

function phaseOf({ outcome, ovulations, inducedAt, heatFrom }: Cycle): Phase {
  if (outcome === "empty" || outcome === "flushed") return "resting";
  if (outcome !== "unbred") return outcome;
  return ovulations.length > 0 ? "dioestrus" : inducedAt ? "induced" : heatFrom ? "heat" : "resting";
}

export function summaryOf(cycles: readonly Cycle[], steps: BookedStep[], timeZone: string): Summary | undefined {
  const cycle = cycles.at(-1);
  const latest = cycle?.events.at(-1);
  if (!cycle || !latest) return undefined;
  const zero = cycle.end ? undefined : dayZero(cycle, timeZone);
  const { id, kind, at, method, scan, pregnancyCheck, embryosFound } = latest;
  const summary: Summary = {
    phase: phaseOf(cycle),
    since: zero?.day ?? dayOf(cycle.end?.at ?? cycle.heatFrom ?? at, timeZone),
    estimated: zero?.estimated,
    inducedAt: cycle.ovulations.length === 0 && !cycle.end && !cycle.diagnosis ? cycle.inducedAt : undefined,
    twins: cycle.outcome === "pregnant" && cycle.twins,
    twoOvulations: cycle.outcome === "bred" && cycle.ovulations.length > 1,
    last: { id, kind, at, method, scan, pregnancyCheck, embryosFound },
    steps,
  };
  // As it will be after storage, which drops what is undefined, so that an unchanged summary compares equal.
  return JSON.parse(JSON.stringify(summary)) as Summary;
}

export type Urgency = "twins" | "newbornWatch" | "ovulating" | "overdue";
const URGENCIES: (Urgency | undefined)[] = ["twins", "newbornWatch", "ovulating", "overdue", undefined];
/** A heat or a dioestrus says nothing about the mare once a whole cycle has passed unseen. */
const STALE_AFTER_DAYS = 25;
const FORGOTTEN_AFTER_DAYS = 30;

export interface BoardRow {
  mare: Stored<"horse">;
  summary: Summary;
  phase: Phase;
  /** Of heat from 1; of dioestrus, pregnancy and foaling from 0. */
  day: number;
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

export function rowOf(mare: Stored<"horse">, summary: Summary, clock: ReturnType<typeof boardClock>): BoardRow {
  const { now, today, opens, closes, forgotten } = clock;
  const days = daysBetween(summary.since, today);
  const cycling = ["heat", "induced", "dioestrus"].includes(summary.phase);
  const phase = days > (cycling ? STALE_AFTER_DAYS : 450) ? "resting" : summary.phase;
  // The start of the foaling window is a date to know, and cannot be late.
  const lapsesAt = (task: Task) =>
    isHourCheck(task) ? addMinutes(now, -24 * 60) : task === "foalingWatch" ? opens : forgotten;
  const open = summary.steps.filter(({ open, task, at }) => open && at >= lapsesAt(task));
  const [next] = sortBy(open, ({ at }) => at);
  const induced = summary.inducedAt !== undefined && now < addMinutes(summary.inducedAt, 72 * 60);
  // An induced mare is seen every day until she ovulates, whatever is booked.
  const due = next !== undefined && (next.at < closes || (induced && summary.last.at < opens));
  const nearOvulation = induced || (due && phase === "heat" && largestFollicle(summary.last) >= INDUCIBLE_MM);
  const urgency = open.some(({ task }) => task === "reduceTwins")
    ? "twins"
    : open.some(({ task }) => isHourCheck(task))
      ? "newbornWatch"
      : nearOvulation
        ? "ovulating"
        : next && next.at < opens
          ? "overdue"
          : undefined;
  return { mare, summary, phase, day: phase === "heat" || phase === "induced" ? days + 1 : days, next, due, urgency };
}

const rank = ({ urgency }: BoardRow) => URGENCIES.indexOf(urgency);

/** Every active mare with breeding records: those due today first, yard by yard, the most urgent yard leading. */
export async function breedingBoard(read: Reader, now: Instant, timeZone: string): Promise<BoardRow[]> {
  const clock = boardClock(now, timeZone);
  const horses = byId(await read.list("horse"));
  const rows = (await read.list("mareStatus")).flatMap(({ horseId, summary }) => {
    const mare = horses.get(horseId);
    return mare?.status === "active" ? [rowOf(mare, summary, clock)] : [];
  });
  const sorted = sortBy(rows, (row) => `${Number(!row.due)}${rank(row)}${row.next?.at ?? "9"}${row.mare.name}`);
  return [...groupBy(sorted, ({ due, mare }) => `${due}${mare.yardId}`).values()].flat();
}

export const foalingsDue = (rows: readonly BoardRow[]): BoardRow[] =>
  sortBy(
    rows.filter(({ phase }) => phase === "pregnant"),
    ({ day }) => GESTATION.expected - day,
  );

/** The next mare of the round: at the same yard, and not one that has just been seen. */
export const nextInRound = (rows: readonly BoardRow[], after: Stored<"horse">, now: Instant): BoardRow | undefined =>
  rows.find(
    ({ due, mare, summary }) =>
      due && mare.id !== after.id && mare.yardId === after.yardId && summary.last.at < addMinutes(now, -180),
  );
