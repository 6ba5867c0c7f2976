import { unique } from "../common/lists";
import { Refusal, refuse } from "../common/refusal";
import { monthOf } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { agendaGroup, horseGroup } from "../model/groups";
import type { Reader, RuleContext, Rules } from "../model/rules";
import { type Patch, remove, update } from "../model/writes";
import { whyNotBookable } from "./booking";
import { dueDate } from "./protocols/protocols";
import { isOpen, stopAfter, visitBookedFor, visitIdOf } from "./stops";

type Appointment = Stored<"appointment">;

export const scheduledFor = async (read: Reader, horseId: string) =>
  (await read.list("appointment", horseGroup(horseId))).filter(({ status }) => status === "scheduled");

/** Automatic bookings are deleted, so that they are made again if the horse comes back. The others are cancelled. */
export const clearAgenda = async (read: Reader, horseId: string) =>
  (await scheduledFor(read, horseId)).map((booking) =>
    booking.dueOn ? remove("appointment", booking) : update("appointment", booking, { status: "cancelled" }),
  );

/** A horse that is booked into a finished visit gets a stop of its own, and so does not open that visit again. */
const ownStop = (visitId: string) => ({ visitId: stopAfter(visitId) });

/** Whether the work was done, or the protocol booked by someone else, before this automatic booking arrived. */
async function isNeedless({ id, horseId, protocolId = "", dueOn }: Appointment, read: Reader): Promise<boolean> {
  const protocol = await read.get("protocol", protocolId);
  if (!protocol || dueDate(protocol) !== dueOn) return true;
  return (await read.list("appointment", horseGroup(horseId))).some(
    (other) => other.id !== id && other.protocolId === protocolId && other.dueOn === dueOn,
  );
}

async function checkBooking(next: Appointment, isNew: boolean, context: RuleContext): Promise<Patch<"appointment">> {
  const { read, moment } = context;
  const problem = whyNotBookable(await read.get("horse", next.horseId), "horseId");
  if (problem && moment === "entry") throw new Refusal(problem);
  // At sync it is cancelled and not refused, so that the stop's other horses keep their booking.
  const isAutomatic = isNew && next.dueOn !== undefined;
  if (problem && !isAutomatic) context.flag(problem);
  if (problem || (isAutomatic && moment === "sync" && (await isNeedless(next, read)))) return { status: "cancelled" };
  const visit = next.visitId ? await visitBookedFor(next.visitId, next.start, context) : undefined;
  return visit?.finishedAt ? ownStop(visit.id) : {};
}

const isPlanned = ({ status }: Appointment) => status === "scheduled" || status === "cancelled";

/** Appointments are read by month, so a visit notes where `closeFinishedStop` must also look. */
const noteOtherMonths = consequence({
  writes: ["visit"],
  async run({ previous, next }: Transition<"appointment">, { server }) {
    const visit = next && next.start !== previous?.start && (await server?.findAnywhere("visit", visitIdOf(next)));
    if (!visit || visit.finishedAt) return [];
    const months = unique([...(visit.otherMonths ?? []), monthOf(next.start), monthOf((previous ?? next).start)]);
    const otherMonths = months.filter((month) => month !== monthOf(visit.start));
    return otherMonths.length > 0 ? [update("visit", visit, { otherMonths })] : [];
  },
});

export const appointmentRules: Rules<"appointment"> = {
  async check(next, previous, context) {
    const isBooked = next.status === "scheduled" && previous?.status !== "scheduled";
    const isMoved = previous !== undefined && next.start !== previous.start;
    const isCancelled = previous !== undefined && next.status === "cancelled" && previous.status !== "cancelled";
    const staysDone = isMoved && previous.status === "done" && next.status === "done";
    if (context.moment === "entry" && (staysDone || (isCancelled && previous.status === "done"))) {
      const visit = await context.read.get("visit", visitIdOf(previous), agendaGroup(previous.start));
      if (visit?.finishedAt) refuse("visit_already_done");
    }
    // A colleague with no signal took one more horse into a visit, which may have another day or be finished by now.
    const isJoining = !previous && next.status === "in_progress";
    const joined = isJoining && (await context.server?.findAnywhere("visit", visitIdOf(next)));
    if (joined) return { start: joined.start, ...(joined.finishedAt && { status: "done" }) };
    return {
      ...((isMoved || isCancelled) && isPlanned(next) && { replannedBy: context.viewer.userId }),
      ...(isBooked && (await checkBooking(next, !previous, context))),
    };
  },
  // The cancelled record is what keeps a dismissed booking from being made again.
  checkDelete({ dueOn }) {
    if (dueOn) refuse("cancel_instead");
  },
  consequences: { noteOtherMonths },
};

/**
 * A finished visit has nothing left open, even for a horse that its vet had not heard of. One that a colleague had begun
 * is done too, and one that was only booked keeps its booking.
 */
export const closeFinishedStop = consequence({
  writes: ["appointment"],
  async run({ id, previous, next }: Transition<"visit">, { read, server }) {
    if (!server || !previous || previous.finishedAt || !next?.finishedAt) return [];
    const months = unique([monthOf(next.start), ...(next.otherMonths ?? [])]);
    const lists = await Promise.all(months.map((month) => read.list("appointment", agendaGroup(month))));
    const open = lists.flat().filter((each) => visitIdOf(each) === id && isOpen(each));
    // A script may finish a visit without having begun any of its appointments.
    if (open.every(isPlanned)) return [];
    return open.map((each) => update("appointment", each, isPlanned(each) ? ownStop(id) : { status: "done" }));
  },
});
