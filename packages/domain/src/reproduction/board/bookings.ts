// Keeps the agenda and the board in step with each mare's plan, and with each other.
import { starterItemId } from "../../clinic/starterCatalog";
import { derivedId } from "../../common/ids";
import { byId } from "../../common/lists";
import { dayOf, daysBetween, type Instant } from "../../common/time";
import type { Language } from "../../language/phrases";
import { fill } from "../../language/wording";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { agendaGroup, horseGroup } from "../../model/groups";
import type { Reader, RuleContext } from "../../model/rules";
import { create, createOrUpdate, update, type Write } from "../../model/writes";
import { whyNotBookable } from "../../schedule/booking";
import { isOpen, stopAfter, visitBookedFor, visitIdOf } from "../../schedule/stops";
import { isHourCheck } from "../foals/firstHours";
import { statusId } from "../ids";
import type { ReproEvent } from "../mares/cycles";
import type { BookedStep } from "../mares/status";
import { TERMS } from "../terms";
import { SERVICE_OF_TASK, type Step, VACCINE_GRACE_DAYS } from "./plan";

/** A booking missed by more than this was skipped, and must not be shown as done. */
const LATEST_FULFILMENT_DAYS = 7;
const ROUND_MINUTES = { least: 15, each: 10, most: 600 };

const bookingOf = (read: Reader, { id, horseId }: Step) => read.get("appointment", id, horseGroup(horseId));

const asBooked = (step: Step, booked: Stored<"appointment"> | undefined): BookedStep => ({
  ...step,
  at: booked?.start ?? step.at,
  open: booked !== undefined && isOpen(booked),
});

/** Closes a booking: as done if the work was recorded on its day or soon after, and otherwise as cancelled. */
function closing(booked: Stored<"appointment"> | undefined, doneAt: Instant | undefined, timeZone: string) {
  if (booked?.status !== "scheduled") return [];
  const late = doneAt ? daysBetween(dayOf(booked.start, timeZone), dayOf(doneAt, timeZone)) : -1;
  return [
    update("appointment", booked, { status: late >= 0 && late <= LATEST_FULFILMENT_DAYS ? "done" : "cancelled" }),
  ];
}

/** The mares of a yard that are due at one time make one stop, which lasts as long as its longest booking. */
async function joinRound(context: RuleContext, mare: Stored<"horse">, { id, at }: Step) {
  const { read } = context;
  let visitId = derivedId("breeding-round", mare.yardId ?? mare.id, at);
  // A round that was done already, or brought forward, cannot take another mare.
  for (let visit; (visit = await visitBookedFor(visitId, at, context)) && (visit.finishedAt || visit.start !== at);)
    visitId = stopAfter(visitId);
  const others = (await read.list("appointment", agendaGroup(at))).filter(
    (other) => other.visitId === visitId && other.id !== id && isOpen(other),
  );
  const { least, each, most } = ROUND_MINUTES;
  return { visitId, start: at, durationMin: Math.min(most, least + each * others.length) };
}

/** A booking in a visit that has begun stays there. If its step is due again, the step is shown on the board alone. */
const wasAttended = async (read: Reader, booked: Stored<"appointment"> | undefined) =>
  (booked?.status === "in_progress" || booked?.status === "done") &&
  (await read.get("visit", visitIdOf(booked), agendaGroup(booked.start))) !== undefined;

export interface Replanning {
  mare: Stored<"horse">;
  /** Her plan without the change, and with it. */
  plans: readonly [Step[], Step[]];
  /** Her steps as the board has them. */
  standing: readonly BookedStep[];
  /** The event just added, which fulfils the bookings that it makes needless. */
  cause?: ReproEvent;
  language: Language;
}

export async function rebook(replanning: Replanning, context: RuleContext) {
  const { read, clinic, now } = context;
  const { mare, plans, standing, cause, language } = replanning;
  const { timeZone } = clinic;
  const [earlier, later, shown] = [byId(plans[0]), byId(plans[1]), byId(standing)];
  // "Today" is the day on which the event was entered, so that a late sync books the same steps as the device did.
  const today = dayOf(cause?.enteredAt ?? now, timeZone);
  const writes: Write<"appointment">[] = [];
  for (const step of plans[0].filter(({ id }) => !later.has(id))) {
    const fulfils = cause?.kind !== "loss" && (step.task === "newborn" || !SERVICE_OF_TASK[step.task]);
    writes.push(...closing(await bookingOf(read, step), fulfils ? cause?.at : undefined, timeZone));
  }
  const steps: BookedStep[] = [];
  for (const step of plans[1]) {
    const [known, kept, booked] = [earlier.get(step.id), shown.get(step.id), await bookingOf(read, step)];
    // A step that the user moved keeps its time until its planned date changes. A step that was closed stays closed.
    if (known && kept && (known.at === step.at || !kept.open || booked?.status === "in_progress")) {
      steps.push(kept);
      continue;
    }
    const hasGone = whyNotBookable(await read.get("horse", step.horseId), "horseId") !== undefined;
    steps.push({ ...step, open: !hasGone });
    // The agenda is for what can still be attended. A step entered after its day is only shown on the board.
    const isPast = booked?.status !== "scheduled" && dayOf(step.at, timeZone) < today;
    if (hasGone || isPast || isHourCheck(step.task) || (await wasAttended(read, booked))) continue;
    const service = SERVICE_OF_TASK[step.task];
    writes.push(
      createOrUpdate("appointment", booked, {
        id: step.id,
        horseId: step.horseId,
        ...(await joinRound(context, mare, step)),
        status: "scheduled",
        type: fill(TERMS[step.task], language),
        plannedItemIds: service && [starterItemId(clinic.id, service)],
      }),
    );
  }
  return { writes, steps };
}

/** The step of this horse that `matches`, and the status that holds it: a foal's are with the mare who bore it. */
export async function findStep(read: Reader, horseId: string, matches: (step: BookedStep) => boolean) {
  const horse = await read.get("horse", horseId);
  for (const mareId of [(horse?.sex ?? "mare") === "mare" && horseId, horse?.carrierId ?? horse?.damId]) {
    const status = mareId ? await read.get("mareStatus", statusId(mareId)) : undefined;
    const step = status?.summary.steps.find((each) => each.horseId === horseId && matches(each));
    if (status && step) return { status, step };
  }
}

const withStep = (status: Stored<"mareStatus">, step: BookedStep) =>
  update("mareStatus", status, {
    summary: { ...status.summary, steps: status.summary.steps.map((old) => (old.id === step.id ? step : old)) },
  });

/** Drops a step that will not be done, or was done elsewhere. It is kept as a cancelled booking, and can be reinstated. */
export async function skipStep(read: Reader, step: Step, language: Language): Promise<Write[]> {
  const { id, horseId, at: start, task } = step;
  const booked = await bookingOf(read, step);
  const status = "cancelled";
  return [
    booked
      ? update("appointment", booked, { status })
      : create("appointment", { id, horseId, start, status, type: fill(TERMS[task], language) }),
  ];
}

/** The board follows the agenda when a booking is moved, finished or cancelled there. */
export const copyBookingToBoard = consequence({
  writes: ["mareStatus"],
  async run({ id, previous, next }: Transition<"appointment">, { read }) {
    // The plan already knows of the bookings that it creates. The exception is one created as cancelled, to skip a
    // step.
    const changed = previous
      ? previous.start !== next?.start || previous.status !== next.status
      : next?.status === "cancelled";
    const booking = previous ?? next;
    if (!changed || !booking || booking.protocolId) return [];
    const found = await findStep(read, booking.horseId, (step) => step.id === id);
    return found ? [withStep(found.status, asBooked(found.step, next))] : [];
  },
});

/** A vaccine, a newborn check or a microchip closes its step, whether or not it was given at the booking. */
export const closeBreedingStep = consequence({
  writes: ["mareStatus", "appointment"],
  async run({ previous, next }: Transition<"serviceLine">, { read, clinic }) {
    const item = !previous && next?.catalogItemId ? await read.get("catalogItem", next.catalogItemId) : undefined;
    const keys = [item?.starterKey, ...(item?.fulfils ?? [])];
    if (!next || !Object.values(SERVICE_OF_TASK).some((key) => keys.includes(key))) return [];
    const found = await findStep(read, next.horseId, ({ open, task, at }) => {
      const isNear = task === "identification" || Math.abs(daysBetween(at, next.at)) < VACCINE_GRACE_DAYS;
      return open && isNear && keys.includes(SERVICE_OF_TASK[task] ?? "");
    });
    if (!found) return [];
    const { status, step } = found;
    return [
      withStep(status, { ...step, open: false }),
      ...closing(await bookingOf(read, step), next.at, clinic.timeZone),
    ];
  },
});
