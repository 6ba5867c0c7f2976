// What follows from a change to a mare's events: the difference between what they implied before and imply now.
import { dequal } from "dequal";
import { derivedId } from "../common/ids";
import { byId } from "../common/lists";
import { refuse } from "../common/refusal";
import { dayOf, daysBetween } from "../common/time";
import type { Language } from "../language/phrases";
import { fill } from "../language/wording";
import { requireUnused } from "../model/dependents";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { RuleContext, Rules, Transition } from "../model/rules";
import { Staging } from "../model/staging";
import { changedFields, create, createOrUpdate, remove, update, type Write } from "../model/writes";
import { type BookedStep, summaryOf } from "./board";
import { cyclesOf, eventsOfMare, type ReproEvent } from "./cycles";
import { type FoalFacts, foalsOf } from "./foals";
import { statusId } from "./ids";
import { isHourCheck, planOf, type Step } from "./plan";
import { firstProtocols } from "../schedule/protocols";
import { TERMS } from "./terms";

/** A booking missed by more than this was skipped, and must not be shown as done. */
const LATEST_FULFILMENT_DAYS = 7;

interface Context extends Pick<RuleContext, "read" | "clinic"> {
  language: Language;
  /** The event just added, which fulfils the bookings that it makes needless. */
  cause: ReproEvent | undefined;
}

/** Takes back a foal that was recorded by mistake, unless someone has since recorded anything about it. */
async function withdrawFoal(foal: Stored<"horse">, { read }: Context): Promise<Write[]> {
  const rest = new Staging(read);
  const automatic = [
    ...(await read.list("appointment", horseGroup(foal.id)))
      .filter(({ status }) => status !== "in_progress")
      .map((record) => ["appointment", record] as const),
    ...(await read.list("protocol"))
      .filter(({ horseId }) => horseId === foal.id)
      .map((record) => ["protocol", record] as const),
  ];
  for (const [entity, previous] of automatic) rest.stage({ entity, id: previous.id, previous, next: undefined });
  await requireUnused(rest, "horse", foal.id, horseGroup(foal.id)).catch(() =>
    refuse("foal_has_records", undefined, { horse: foal.name }),
  );
  return [...automatic.map(([entity, record]) => remove(entity, record)), remove("horse", foal)];
}

async function foalWrites(mare: Stored<"horse">, before: FoalFacts[], after: FoalFacts[], context: Context) {
  const { read, language } = context;
  const [earlier, later] = [byId(before), byId(after)];
  const complete = async (facts: FoalFacts) => {
    const dam = (facts.damId && (await read.get("horse", facts.damId))) || mare;
    const name = fill(TERMS.foalOf, language, { dam: dam.name.slice(0, 90), year: facts.birthDate.slice(0, 4) });
    const isSecond = after.find(({ birthDate }) => birthDate === facts.birthDate)?.id !== facts.id;
    return {
      ...facts,
      name: facts.name ?? (isSecond ? `${name} (2)` : name),
      clientId: facts.clientId ?? dam.clientId,
    };
  };
  const writes: Write[] = [];
  for (const { id } of before.filter((facts) => !later.has(facts.id))) {
    const foal = await read.get("horse", id);
    if (foal) writes.push(...(await withdrawFoal(foal, context)));
  }
  for (const facts of after) {
    const known = earlier.get(facts.id);
    if (dequal(known, facts)) continue;
    const [foal, wanted] = [await read.get("horse", facts.id), await complete(facts)];
    if (!known && !foal) {
      writes.push(create("horse", { ...wanted, yardId: mare.yardId }), ...firstProtocols(facts.id, facts.birthDate));
    } else if (known && foal) {
      // Only what the correction changes, and never over what someone has since typed on the foal's own record.
      const implied: Record<string, unknown> = await complete(known);
      const corrected = Object.entries(changedFields(implied, wanted)).filter(
        ([field]) => field === "birthDate" || (foal as Record<string, unknown>)[field] === implied[field],
      );
      writes.push(update("horse", foal, Object.fromEntries(corrected)));
    }
  }
  return writes;
}

async function bookings(mare: Stored<"horse">, before: Step[], after: Step[], context: Context) {
  const { read, clinic, language, cause } = context;
  const [earlier, later] = [byId(before), byId(after)];
  const find = ({ id, horseId }: Step) => read.get("appointment", id, horseGroup(horseId));
  const writes: Write[] = [];
  for (const step of before.filter(({ id }) => !later.has(id))) {
    const booked = await find(step);
    if (booked?.status !== "scheduled") continue;
    const early = cause && daysBetween(dayOf(cause.at, clinic.timeZone), dayOf(booked.start, clinic.timeZone));
    const onTime = early !== undefined && early <= 0 && early >= -LATEST_FULFILMENT_DAYS;
    const fulfilled = onTime && cause?.kind !== "loss" && !/^ehv|^boost|^ident/.test(step.task);
    writes.push(update("appointment", booked, { status: fulfilled ? "done" : "cancelled" }));
  }
  const steps: BookedStep[] = [];
  for (const step of after) {
    const [known, booked] = [earlier.get(step.id), await find(step)];
    // A booking that the vet moved or closed by hand stays so, until the dates behind it change.
    const stands = known?.at === step.at || (known && booked && booked.status !== "scheduled");
    if (stands || isHourCheck(step.task)) {
      steps.push(isHourCheck(step.task) ? { ...step, open: true } : asBooked(step, booked));
      continue;
    }
    steps.push({ ...step, open: true });
    writes.push(
      createOrUpdate("appointment", booked, {
        id: step.id,
        horseId: step.horseId,
        start: step.at,
        durationMin: 15,
        status: "scheduled",
        type: fill(TERMS[step.task], language),
        visitId: derivedId("breeding-round", mare.yardId ?? mare.id, step.at),
      }),
    );
  }
  return { writes, steps };
}

const asBooked = (step: Step, booked: Stored<"appointment"> | undefined): BookedStep => ({
  ...step,
  at: booked?.start ?? step.at,
  open: booked?.status === "scheduled" || booked?.status === "in_progress",
});

export async function mareConsequences({ id, previous, next }: Transition<"reproEvent">, rules: RuleContext) {
  const { read, clinic } = rules;
  const context = { read, clinic, language: (next ?? previous)?.language ?? "es", cause: previous ? undefined : next };
  const { timeZone } = clinic;
  const mareId = (next ?? previous)?.mareId;
  const mare = mareId ? await read.get("horse", mareId) : undefined;
  if (!mare) return [];
  const events = await eventsOfMare(read, mare.id);
  const before = cyclesOf([...events.filter((event) => event.id !== id), ...(previous ? [previous] : [])]);
  const after = cyclesOf(events);
  const foals = await foalWrites(mare, foalsOf(mare.id, before, timeZone), foalsOf(mare.id, after, timeZone), context);
  const booked = await bookings(mare, planOf(mare.id, before, timeZone), planOf(mare.id, after, timeZone), context);
  const status = await read.get("mareStatus", statusId(mare.id));
  const summary = summaryOf(after, booked.steps, timeZone);
  const standing = summary
    ? [createOrUpdate("mareStatus", status, { id: statusId(mare.id), horseId: mare.id, summary })]
    : status
      ? [remove("mareStatus", status)]
      : [];
  return [...standing, ...foals, ...booked.writes];
}

/** The board follows the agenda when a booking is moved, finished or cancelled there. */
export const boardFollowsAgenda: Rules<"appointment"> = {
  async follow({ id, previous, next }, { read }) {
    if (!previous) return [];
    const horse = await read.get("horse", previous.horseId);
    for (const mareId of [previous.horseId, horse?.carrierId ?? horse?.damId]) {
      const status = mareId ? await read.get("mareStatus", statusId(mareId)) : undefined;
      if (!status?.summary.steps.some((step) => step.id === id)) continue;
      const steps = status.summary.steps.map((step) => (step.id === id ? asBooked(step, next) : step));
      return [update("mareStatus", status, { summary: { ...status.summary, steps } })];
    }
    return [];
  },
};
