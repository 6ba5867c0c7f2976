// Where a mare stands after her latest event. It is stored with her, so the board needs none of her history.
import { type Day, dayOf, type Instant } from "../../common/time";
import type { Step } from "../board/plan";
import { type Cycle, dayZero, type ReproEvent } from "./cycles";

export type Phase = "resting" | "heat" | "induced" | "dioestrus" | "bred" | "pregnant" | "foaled" | "lost";
export type BookedStep = Step & { open: boolean };

export interface MareSummary {
  phase: Phase;
  /** The day from which the phase is counted. */
  since: Day;
  estimated?: boolean;
  /** Only while she has yet to ovulate. */
  inducedAt?: Instant;
  /** Only since she ovulated. */
  prostaglandinOn?: Day;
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

export function mareSummaryOf(
  cycles: readonly Cycle[],
  steps: BookedStep[],
  timeZone: string,
): MareSummary | undefined {
  const cycle = cycles.at(-1);
  const latest = cycle?.events.at(-1);
  if (!cycle || !latest) return undefined;
  const zero = cycle.end ? undefined : dayZero(cycle, timeZone);
  const { id, kind, at, method, scan, pregnancyCheck, embryosFound } = latest;
  const summary: MareSummary = {
    phase: phaseOf(cycle),
    since: zero?.day ?? dayOf(cycle.end?.at ?? cycle.heatFrom ?? at, timeZone),
    estimated: zero?.estimated,
    inducedAt: cycle.ovulations.length === 0 && !cycle.end && !cycle.diagnosis ? cycle.inducedAt : undefined,
    prostaglandinOn: cycle.prostaglandinAt && dayOf(cycle.prostaglandinAt, timeZone),
    twins: cycle.outcome === "pregnant" && cycle.twins,
    twoOvulations: cycle.outcome === "bred" && cycle.ovulations.length > 1,
    last: { id, kind, at, method, scan, pregnancyCheck, embryosFound },
    steps,
  };
  // The summary is put in its stored form, without undefined fields, so that an unchanged one compares equal.
  return JSON.parse(JSON.stringify(summary)) as MareSummary;
}
