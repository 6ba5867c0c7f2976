import { unique } from "../common/lists";
import { refuse } from "../common/refusal";
import { dayOf } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { RuleBook, RuleContext } from "../model/rules";
import { remove, update, type Write } from "../model/writes";
import { requireAlive } from "./booking";
import { dueDate, fulfils, intervalFor, protocolsOf, subjectOf, timingOf } from "./protocols/protocols";

/** A protocol's doses are recounted from the horse's services, so removing a service puts the due date back. */
async function recountDoses(protocol: Stored<"protocol">, { read, clinic }: RuleContext) {
  const days: string[] = [];
  for (const { catalogItemId, at } of await read.list("serviceLine", horseGroup(protocol.horseId))) {
    const item = catalogItemId ? await read.get("catalogItem", catalogItemId) : undefined;
    if (fulfils(item?.fulfils, protocol)) days.push(dayOf(at, clinic.timeZone));
  }
  const doses = unique(days.filter((day) => day > protocol.lastDone)).sort();
  return update("protocol", protocol, { doses: doses.length > 0 ? doses : null });
}

const scheduledFor = async (horseId: string, { read }: RuleContext) =>
  (await read.list("appointment", horseGroup(horseId))).filter(({ status }) => status === "scheduled");

/** Takes an automatic booking away in such a way that its protocol can be booked again. */
async function withdraw(booking: Stored<"appointment">, { read }: RuleContext) {
  const protocol = await read.get("protocol", booking.protocolId ?? "");
  const counted = protocol && update("protocol", protocol, { withdrawn: (protocol.withdrawn ?? 0) + 1 });
  return [remove("appointment", booking), ...(counted ? [counted] : [])];
}

/** A changed protocol withdraws the automatic bookings made for another due date, and recounts its doses. */
const rescheduleProtocol = consequence({
  writes: ["appointment", "protocol"],
  async run({ id, previous, next }: Transition<"protocol">, context) {
    const isRedated = next && (next.lastDone !== previous?.lastDone || next.disease !== previous.disease);
    const stale = previous
      ? (await scheduledFor(previous.horseId, context)).filter(
          ({ protocolId, dueOn }) => protocolId === id && dueOn && (!next || dueOn !== dueDate(next)),
        )
      : [];
    return [
      ...(await Promise.all(stale.map((booking) => withdraw(booking, context)))).flat(),
      ...(isRedated ? [await recountDoses(next, context)] : []),
    ];
  },
});

/** A service counts as a dose of each protocol that its catalog item fulfils. */
const countProtocolDoses = consequence({
  writes: ["protocol"],
  async run({ previous, next }: Transition<"serviceLine">, context) {
    const isSameDose =
      previous?.at === next?.at &&
      previous?.catalogItemId === next?.catalogItemId &&
      previous?.horseId === next?.horseId;
    const writes: Write<"protocol">[] = [];
    for (const line of isSameDose ? [] : [previous, next]) {
      const item = line?.catalogItemId ? await context.read.get("catalogItem", line.catalogItemId) : undefined;
      if (!line || !item?.fulfils?.length) continue;
      for (const protocol of await protocolsOf(context.read, line.horseId))
        if (fulfils(item.fulfils, protocol)) writes.push(await recountDoses(protocol, context));
    }
    return writes;
  },
});

/** A horse that is no longer active loses its automatic bookings. A dead horse's other bookings are cancelled too. */
const clearAgendaOfGoneHorse = consequence({
  writes: ["appointment", "protocol"],
  async run({ previous, next }: Transition<"horse">, context) {
    if (!previous || !next || next.status === previous.status || next.status === "active") return [];
    const writes: Write<"appointment" | "protocol">[] = [];
    for (const appointment of await scheduledFor(next.id, context)) {
      if (appointment.dueOn) writes.push(...(await withdraw(appointment, context)));
      else if (next.status === "dead") writes.push(update("appointment", appointment, { status: "cancelled" }));
    }
    return writes;
  },
});

export const scheduleRules: RuleBook = {
  appointment: {
    async check(next, previous, { read, moment }) {
      if (next.status !== "scheduled" || previous?.status === "scheduled") return;
      const horse = await read.get("horse", next.horseId);
      if (!next.dueOn || previous || moment === "entry") return requireAlive(horse, "horseId");
      // A device with no signal booked this before hearing that the work was done or the horse had gone.
      const protocol = await read.get("protocol", next.protocolId ?? "");
      if (horse?.status !== "active" || !protocol || dueDate(protocol) !== next.dueOn) return { status: "cancelled" };
    },
    // The cancelled record is what keeps a dismissed booking from being made again.
    checkDelete({ dueOn }) {
      if (dueOn) refuse("cancel_instead");
    },
  },

  protocol: {
    async defaults({ horseId, kind, disease, intervalDays }, context) {
      const key = kind && subjectOf({ kind, disease });
      if (!key || key === "vaccination" || intervalDays) return {};
      const horse = await context.read.get("horse", horseId ?? "");
      return {
        intervalDays: intervalFor(context.clinic, key, horse, context.today),
        leadDays: timingOf(context.clinic, key).leadDays,
      };
    },
    check({ kind, disease, lastDone }, previous, context) {
      if (disease && kind !== "vaccination") refuse("invalid_value", "disease");
      if (context.moment === "entry" && lastDone !== previous?.lastDone && lastDone > context.today)
        refuse("future_date", "lastDone");
    },
    consequences: { rescheduleProtocol },
  },

  serviceLine: {
    consequences: { countProtocolDoses },
  },

  horse: {
    consequences: { clearAgendaOfGoneHorse },
  },
};
