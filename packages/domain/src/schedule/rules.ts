import { groupBy, sortBy, unique } from "../common/lists";
import { refuse } from "../common/refusal";
import { dayOf } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import { horseKeptBy, joiningTwins } from "../model/merging";
import type { RuleBook, RuleContext } from "../model/rules";
import { remove, update, type Write } from "../model/writes";
import { appointmentRules, clearAgenda, closeFinishedStop, scheduledFor } from "./appointmentRules";
import { dueDate, fulfils, intervalFor, protocolsOf, protocolTwins, subjectOf, timingOf } from "./protocols/protocols";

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

/**
 * A changed protocol withdraws the automatic bookings made for another due date, and recounts its doses. The other
 * appointments of a deleted one stay, without their link.
 */
const rescheduleProtocol = consequence({
  writes: ["appointment", "protocol"],
  async run({ id, previous }: Transition<"protocol">, context) {
    // It is read again because it may have just been joined with a twin.
    const next = await context.read.get("protocol", id);
    const isRedated = next && (next.lastDone !== previous?.lastDone || next.disease !== previous.disease);
    const appointments = previous ? await context.read.list("appointment", horseGroup(previous.horseId)) : [];
    const linked = appointments.filter(({ protocolId }) => protocolId === id);
    const stale = linked.filter(
      ({ status, dueOn }) => status === "scheduled" && dueOn && (!next || dueOn !== dueDate(next)),
    );
    const orphans = next ? [] : linked.filter((each) => !stale.includes(each));
    return [
      ...stale.map((booking) => remove("appointment", booking)),
      ...orphans.map((each) => update("appointment", each, { protocolId: null })),
      ...(isRedated ? [await recountDoses(next, context)] : []),
    ];
  },
});

const joinTwinProtocols = joiningTwins("protocol", protocolTwins, ({ horseId }, read) => protocolsOf(read, horseId));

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

const clearAgendaOfGoneHorse = consequence({
  writes: ["appointment"],
  run: ({ previous, next }: Transition<"horse">, { read }) =>
    previous && next && next.status !== previous.status && next.status !== "active" ? clearAgenda(read, next.id) : [],
});

/** A horse's two histories have become one, so the services of each count as doses of the other's protocols. */
const recountMergedDoses = consequence({
  writes: ["protocol"],
  async run(change: Transition<"recordMerge">, context) {
    const horse = await horseKeptBy(change, context.read);
    const protocols = horse ? await protocolsOf(context.read, horse.id) : [];
    return Promise.all(protocols.map((protocol) => recountDoses(protocol, context)));
  },
});

/** A merged horse keeps one booking for each protocol, and none if either record said that it had gone. */
const rebookMergedHorse = consequence({
  writes: ["appointment"],
  async run(change: Transition<"recordMerge">, { read }) {
    const horse = await horseKeptBy(change, read);
    if (!horse) return [];
    if (horse.status !== "active") return clearAgenda(read, horse.id);
    const automatic = sortBy(await scheduledFor(read, horse.id), ({ start }) => start).filter(({ dueOn }) => dueOn);
    const writes: Write<"appointment">[] = [];
    for (const [protocolId = "", bookings] of groupBy(automatic, (booking) => booking.protocolId)) {
      const protocol = await read.get("protocol", protocolId);
      const first = protocol && bookings.find(({ dueOn }) => dueOn === dueDate(protocol));
      writes.push(...bookings.filter((booking) => booking !== first).map((booking) => remove("appointment", booking)));
    }
    return writes;
  },
});

export const scheduleRules: RuleBook = {
  appointment: appointmentRules,
  visit: { consequences: { closeFinishedStop } },
  recordMerge: { consequences: { recountMergedDoses, rebookMergedHorse } },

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
    consequences: { joinTwinProtocols, rescheduleProtocol },
  },

  serviceLine: {
    consequences: { countProtocolDoses },
  },

  horse: {
    consequences: { clearAgendaOfGoneHorse },
  },
};
