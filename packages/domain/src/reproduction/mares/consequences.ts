// What follows from a change to a mare's events: the difference between what they implied before and imply now.
import { byId, unique } from "../../common/lists";
import { consequence, type Transition } from "../../model/consequences";
import type { RuleContext } from "../../model/rules";
import { createOrUpdate, remove, type Write } from "../../model/writes";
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

/** A mare's cycles and her plan, without a change and with it. */
async function outlookOf(mareId: string, { id, previous }: Transition<"reproEvent">, context: RuleContext) {
  const mare = await context.read.get("horse", mareId);
  if (!mare) return [];
  const events = await eventsOfMare(context.read, mareId);
  const earlier = [...events.filter((event) => event.id !== id), ...(previous?.mareId === mareId ? [previous] : [])];
  const cycles = [cyclesOf(earlier), cyclesOf(events)] as const;
  const plan = (side: 0 | 1) => planOf(mareId, cycles[side], context.clinic.timeZone);
  return [{ mare, cycles, plans: [plan(0), plan(1)] as const, standing: await stepsOnBoard(context, mareId) }];
}

/** Brings a mare's foals, embryos, status and bookings in line with her events. A moved event changes two mares. */
export const replanMare = consequence({
  writes: ["horse", "protocol", "appointment", "embryo", "mareStatus"],
  async run(change: Transition<"reproEvent">, context) {
    const { previous, next } = change;
    const { timeZone } = context.clinic;
    const { kind, language = "es" } = next ?? previous ?? {};
    if (kind === "stallionCollection") return [];
    const mareIds = unique([previous, next].flatMap((event) => event?.mareId ?? []));
    const outlooks = (await Promise.all(mareIds.map((mareId) => outlookOf(mareId, change, context)))).flat();
    const both = <T>(implied: (cycles: Cycle[], mareId: string) => T[]) => {
      const on = (side: 0 | 1) => outlooks.flatMap(({ mare, cycles }) => implied(cycles[side], mare.id));
      return [on(0), on(1)] as const;
    };
    const foals = both((cycles, mareId) => foalsOf(mareId, cycles, timeZone));
    const writes: Write<"horse" | "protocol" | "appointment" | "embryo" | "mareStatus">[] = [
      ...(await foalWrites(context, foals, language)),
      ...(await embryoWrites(context.read, both(flushesOf))),
    ];
    const standing = outlooks.flatMap((each) => each.standing);
    for (const { mare, cycles, plans } of outlooks) {
      // The steps of a moved foaling's foal pass from one mare's plan to the other's, and keep their bookings.
      const holderOf = (id: string) => outlooks.find((each) => each.plans[1].some((step) => step.id === id))?.mare;
      const earlier = outlooks.flatMap((each) =>
        each.plans[0].filter(({ id }) => (holderOf(id) ?? each.mare) === mare),
      );
      const isNewToHer = next?.mareId === mare.id && previous?.mareId !== mare.id;
      const cause = isNewToHer ? { ...next, ...(previous && { enteredAt: context.now }) } : undefined;
      writes.push(
        ...(await replan(cycles[1], { mare, plans: [earlier, plans[1]], standing, cause, language }, context)),
      );
    }
    return writes;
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
