// What follows from a change to a mare's events: the difference between what they implied before and imply now.
import { byId } from "../../common/lists";
import { consequence, type Transition } from "../../model/consequences";
import type { RuleContext } from "../../model/rules";
import { createOrUpdate, remove } from "../../model/writes";
import { embryoWrites, flushesOf } from "../bank/embryos";
import { rebook, type Replanning } from "../board/bookings";
import { planOf } from "../board/plan";
import { foalWrites } from "../foals/foalRecords";
import { foalsOf } from "../foals/foals";
import { statusId } from "../ids";
import { type Cycle, cyclesOf, eventsOfMare } from "./cycles";
import { mareSummaryOf } from "./status";

/** The writes that update a mare's status and then her bookings. */
async function replan(cycles: readonly Cycle[], replanning: Replanning, context: RuleContext) {
  const horseId = replanning.mare.id;
  const status = await context.read.get("mareStatus", statusId(horseId));
  const { steps, writes } = await rebook(replanning, context);
  const summary = mareSummaryOf(cycles, steps, context.clinic.timeZone);
  if (summary) return [createOrUpdate("mareStatus", status, { id: statusId(horseId), horseId, summary }), ...writes];
  return status ? [remove("mareStatus", status), ...writes] : writes;
}

const stepsOnBoard = async ({ read }: RuleContext, mareId: string) =>
  (await read.get("mareStatus", statusId(mareId)))?.summary.steps ?? [];

/** Brings a mare's foals, embryos, status and bookings in line with her events. */
export const replanMare = consequence({
  writes: ["horse", "protocol", "appointment", "embryo", "mareStatus"],
  async run(change: Transition<"reproEvent">, context) {
    const { id, previous, next } = change;
    const { read } = context;
    const { timeZone } = context.clinic;
    const { mareId, kind, language = "es" } = next ?? previous ?? {};
    const mare = mareId && kind !== "stallionCollection" ? await read.get("horse", mareId) : undefined;
    if (!mare) return [];
    const events = await eventsOfMare(read, mare.id);
    const before = cyclesOf([...events.filter((event) => event.id !== id), ...(previous ? [previous] : [])]);
    const after = cyclesOf(events);
    const both = <T>(implied: (cycles: Cycle[]) => T) => [implied(before), implied(after)] as const;
    const foals = both((cycles) => foalsOf(mare.id, cycles, timeZone));
    const plans = both((cycles) => planOf(mare.id, cycles, timeZone));
    const standing = await stepsOnBoard(context, mare.id);
    return [
      ...(await foalWrites(context, mare, foals, language)),
      ...(await embryoWrites(read, mare.id, both(flushesOf))),
      ...(await replan(after, { mare, plans, standing, cause: previous ? undefined : next, language }, context)),
    ];
  },
});

/** Two records of one mare have become one history, which needs one status and one set of bookings. */
export const replanMergedMare = consequence({
  writes: ["mareStatus", "appointment"],
  async run({ previous, next }: Transition<"recordMerge">, context) {
    const { read, clinic } = context;
    const stray = next && !previous ? await read.get("mareStatus", statusId(next.mergedId)) : undefined;
    const mare = stray && (await read.get("horse", stray.horseId));
    if (!stray || !mare) return [];
    const events = await eventsOfMare(read, mare.id);
    const cycles = cyclesOf(events);
    const plan = planOf(mare.id, cycles, clinic.timeZone);
    const standing = [...(await stepsOnBoard(context, mare.id)), ...stray.summary.steps];
    const plans = [standing.map((step) => byId(plan).get(step.id) ?? step), plan] as const;
    const language = events.at(-1)?.language ?? "es";
    return [remove("mareStatus", stray), ...(await replan(cycles, { mare, plans, standing, language }, context))];
  },
});
