// A mare's cycles and pregnancies, worked out from her events in order of time, whatever order they were entered in.
import { sortBy, unique } from "../../common/lists";
import { addDays, type Day, DAY_MS, dayOf, daysBetween, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { EVENT_KINDS, SIDES } from "../details";
import { FIRST_CHECK_DAY, INDUCIBLE_MM, USUAL_EMBRYO_AGE_DAYS } from "./timings";

export type ReproEvent = Stored<"reproEvent">;
export type Side = (typeof SIDES)[number];
export type CycleOutcome = "unbred" | "bred" | "empty" | "flushed" | "pregnant" | "lost" | "foaled";

export interface Ovulation {
  side: Side;
  /** The last scan that still showed the follicle. */
  after?: Instant;
  seenAt: Instant;
  /** Only its corpus luteum was seen, so it may be days old. */
  inferred?: true;
}

export interface Cycle {
  events: [ReproEvent, ...ReproEvent[]];
  outcome: CycleOutcome;
  heatFrom?: Instant;
  inducedAt?: Instant;
  /** The latest dose since she ovulated. */
  prostaglandinAt?: Instant;
  ovulations: Ovulation[];
  breedings: ReproEvent[];
  /** The first check that found her pregnant. */
  diagnosis?: ReproEvent;
  twins: boolean;
  /** The negative check, flush, loss or foaling that closed it. */
  end?: ReproEvent;
}

/** No gestation lasts this long, so a later event is about something else. */
export const LONGEST_CYCLE_DAYS = 450;
const OVULATORY_MM = 30;
const SECOND_OVULATION_DAYS = 4;
const LONGEST_GAP_IN_HEAT_DAYS = 10;
/** Before this day neither an empty scan nor a sign of heat proves that she is open. */
const EARLIEST_DIAGNOSIS_DAY = 10;

export const inOrder = (events: readonly ReproEvent[]): ReproEvent[] =>
  sortBy(
    events.filter(({ enteredInError }) => !enteredInError),
    ({ at, kind, enteredAt = at, id }) => `${at}${EVENT_KINDS.indexOf(kind)}${enteredAt}${id}`,
  );

export const eventsOfMare = async (read: Reader, mareId: string): Promise<ReproEvent[]> =>
  inOrder(
    (await read.list("reproEvent", horseGroup(mareId))).filter(
      (event) => event.mareId === mareId && event.kind !== "stallionCollection",
    ),
  );

export const largestFollicle = ({ scan }: Pick<ReproEvent, "scan">): number =>
  Math.max(0, ...SIDES.flatMap((side) => scan?.[side]?.follicles ?? []));

export const isBreeding = ({ kind }: ReproEvent): boolean => kind === "insemination" || kind === "transfer";

const ovulationsOn = ({ scan }: ReproEvent, side: Side): number =>
  scan?.[side]?.structure === "ovulatedTwice" ? 2 : Number(scan?.[side]?.structure === "ovulated");

function showsHeat(event: ReproEvent): boolean {
  const { scan } = event;
  if (!scan) return event.kind === "insemination";
  if (scan.actions.includes("induction") || scan.teasing === "receptive" || (scan.oedema ?? 0) >= 2) return true;
  return largestFollicle(event) >= INDUCIBLE_MM && SIDES.every((side) => !scan[side]?.structure);
}

const isActive = (event: ReproEvent) => showsHeat(event) || SIDES.some((side) => ovulationsOn(event, side) > 0);
const elapsedDays = (from: Instant, to: Instant) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
export const isPositive = ({ pregnancyCheck: check }: ReproEvent): boolean =>
  check?.finding === "pregnant" || check?.finding === "twins";

function startsNewCycle(cycle: Cycle, event: ReproEvent): boolean {
  // A positive check overrules an earlier negative one, but an end after that stands.
  if (cycle.end) return !(cycle.outcome === "empty" && isPositive(event));
  const age = elapsedDays((cycle.breedings.at(-1) ?? cycle.events[0]).at, event.at);
  if (age > LONGEST_CYCLE_DAYS) return true;
  if (cycle.outcome === "pregnant") return isBreeding(event);
  if (event.kind === "transfer") return cycle.breedings.length > 0 && age > SECOND_OVULATION_DAYS;
  if (!isActive(event)) return false;
  const [ovulation] = cycle.ovulations;
  // Oedema or a large follicle in a bred mare's first days must not cancel her pregnancy check.
  const mayHold = cycle.outcome === "bred" && event.kind === "cycle" && !cycle.prostaglandinAt;
  const quietDays = mayHold ? EARLIEST_DIAGNOSIS_DAY : SECOND_OVULATION_DAYS;
  if (ovulation) return elapsedDays(ovulation.seenAt, event.at) > quietDays;
  return elapsedDays((cycle.events.findLast(isActive) ?? cycle.events[0]).at, event.at) > LONGEST_GAP_IN_HEAT_DAYS;
}

function close(cycle: Cycle, outcome: CycleOutcome, end: ReproEvent) {
  Object.assign(cycle, { outcome, end });
}

function takeScan(cycle: Cycle, event: ReproEvent) {
  if (event.scan?.actions.includes("induction")) cycle.inducedAt ??= event.at;
  const previous = cycle.events.findLast((other) => other.scan && other !== event);
  const after = previous?.at;
  for (const side of SIDES) {
    // The same fresh ovulation may be noted on two days running.
    const known = cycle.ovulations.filter((ovulation) => ovulation.side === side).length;
    for (let count = known; count < ovulationsOn(event, side); count++) {
      cycle.ovulations.push({ side, after, seenAt: event.at });
    }
    const [was, is] = [previous?.scan?.[side], event.scan?.[side]];
    const hadFollicle = !was?.structure && was?.follicles.some((size) => size >= OVULATORY_MM);
    if (known === 0 && cycle.heatFrom && hadFollicle && is?.structure === "corpusLuteum") {
      cycle.ovulations.push({ side, after, seenAt: event.at, inferred: true });
    }
  }
  if (cycle.ovulations.length > 0 && event.scan?.actions.includes("prostaglandin")) cycle.prostaglandinAt = event.at;
}

function takeCheck(cycle: Cycle, event: ReproEvent) {
  const finding = event.pregnancyCheck?.finding;
  if (isPositive(event)) {
    Object.assign(cycle, { outcome: "pregnant", end: undefined, twins: finding === "twins" });
    cycle.diagnosis ??= event;
  } else if (finding === "empty") {
    const [bred] = cycle.breedings;
    if (cycle.diagnosis) close(cycle, "lost", event);
    else if (!bred || bred.kind === "transfer" || elapsedDays(bred.at, event.at) >= EARLIEST_DIAGNOSIS_DAY) {
      close(cycle, "empty", event);
    }
  }
}

export function cyclesOf(events: readonly ReproEvent[]): Cycle[] {
  const cycles: Cycle[] = [];
  for (const event of inOrder(events)) {
    let cycle = cycles.at(-1);
    if (cycle && !startsNewCycle(cycle, event)) cycle.events.push(event);
    else {
      // Back in heat, or bred again: the earlier attempt did not hold.
      if (cycle?.outcome === "bred") cycle.outcome = "empty";
      if (cycle?.outcome === "pregnant") cycle.outcome = "lost";
      cycles.push((cycle = { events: [event], outcome: "unbred", ovulations: [], breedings: [], twins: false }));
    }
    if (showsHeat(event)) cycle.heatFrom ??= event.at;
    if (isBreeding(event)) {
      cycle.breedings.push(event);
      cycle.outcome = "bred";
    } else if (event.kind === "cycle" && cycle.outcome !== "pregnant") takeScan(cycle, event);
    else if (event.kind === "pregnancyCheck") takeCheck(cycle, event);
    else if (event.kind === "flush") close(cycle, "flushed", event);
    else if (event.kind === "loss") close(cycle, "lost", event);
    else if (event.kind === "foaling") close(cycle, "foaled", event);
  }
  return cycles;
}

/** Day 0 of the cycle's pregnancy: ovulation, or failing that the best estimate. */
export function dayZero(cycle: Cycle, timeZone: string): { day: Day; estimated: boolean } | undefined {
  const before = (at: Instant, days: number, estimated: boolean) => ({
    day: addDays(dayOf(at, timeZone), -days),
    estimated,
  });
  const bred = cycle.breedings.at(-1);
  if (bred?.kind === "transfer") return before(bred.at, bred.embryoTransfer?.ageDays ?? USUAL_EMBRYO_AGE_DAYS, false);
  const [ovulation] = cycle.ovulations;
  if (ovulation && !ovulation.inferred) return before(ovulation.seenAt, 0, false);
  if (bred) return before(bred.at, 0, true);
  if (ovulation) {
    const { after, seenAt } = ovulation;
    return before(seenAt, Math.round(elapsedDays(after ?? seenAt, seenAt) / 2), true);
  }
  const { diagnosis } = cycle;
  return diagnosis && before(diagnosis.at, diagnosis.pregnancyCheck?.daysPregnant ?? FIRST_CHECK_DAY, true);
}

/** How long the pregnancy had run when it ended. */
export function lengthOf(cycle: Cycle, timeZone: string): number | undefined {
  const zero = dayZero(cycle, timeZone);
  return zero && cycle.end && daysBetween(zero.day, dayOf(cycle.end.at, timeZone));
}

export const stallionKey = (event: Pick<ReproEvent, "stallionId" | "stallionName">): string | undefined =>
  event.stallionId || event.stallionName?.trim().toLowerCase();

/** The breeding that names the sire. Two stallions in one cycle leave him unknown until a DNA test. */
export const siringOf = ({ breedings }: Cycle): ReproEvent | undefined =>
  unique(breedings.map(stallionKey)).length === 1 ? breedings.at(-1) : undefined;

/** The year of breeding, to which a foal is credited. */
export const seasonOf = (cycle: Cycle): number => Number((cycle.breedings[0] ?? cycle.events[0]).at.slice(0, 4));

/** She was inseminated to give an embryo, and has not turned out to be carrying it herself. */
export const isDonorCycle = ({ outcome, breedings, diagnosis }: Cycle): boolean =>
  outcome === "flushed" || (!diagnosis && outcome !== "foaled" && breedings.some(({ semen }) => semen?.forFlush));

/** Whoever pays for a transfer goes on paying for that pregnancy. */
export const payerOf = (cycle: Cycle | undefined): string | undefined =>
  cycle?.end ? undefined : cycle?.breedings.at(-1)?.payerId;

/** The horse that the work was done to: the mare, or the stallion of a collection. */
export const patientOf = ({ mareId, stallionId }: ReproEvent): string => mareId ?? stallionId ?? "";
