// What happened at a stop stands over what a colleague planned for it, whichever reaches the server first.
import type { Stored } from "../model/entities";
import type { LateContext, LateEdit, MergeBook, Settlement } from "../model/merging";
import type { Patch } from "../model/writes";
import { protocolTwins } from "./protocols/protocols";
import { visitIdOf } from "./stops";

type Appointment = Stored<"appointment">;
type Edit = LateEdit<"appointment"> & { current: Appointment; visit: Stored<"visit"> | undefined };
type Ruling = Settlement<"appointment"> | undefined;

const hasBegun = (status: unknown) => status === "in_progress" || status === "done";

/** The vet's start or finish arrives second. It prevails, and whoever moved or cancelled the stop is to be told. */
function overrulePlan({ current, values, was, visit }: Edit, userId: string): Patch<"appointment"> {
  const start = visit?.start ?? values.start ?? current.start;
  const wasCancelled = current.status === "cancelled" && was?.status !== "cancelled";
  const change = wasCancelled ? "cancelled" : current.start !== (was?.start ?? start) && "moved";
  const planner = current.replannedBy;
  const overruled = change && planner && planner !== userId ? ({ userId: planner, change } as const) : undefined;
  return { status: values.status, start, ...(overruled && { overruled }) };
}

/** The colleague's change arrives second. It gives way unless they had seen how far the visit had got. */
function keepVisit({ current, values, was, visit }: Edit, flag: LateContext["flag"]): Ruling {
  const isDone = current.status === "done";
  const changesUnseen = values.status !== undefined && (was ? was.status !== current.status : isDone);
  // Two people attended one stop, which is no reason to trouble either of them.
  if (changesUnseen && hasBegun(values.status))
    return isDone ? { drop: ["status", "start"] } : { drop: ["start"], prevail: { status: values.status } };
  const moves = values.start !== undefined && values.start !== current.start && values.start !== visit?.start;
  // A script that says that it saw `done` is correcting the day. A visit, if there is one, has the day of its stop.
  const isTiedToDay = Boolean(visit) || (isDone && was?.status !== "done");
  if (!changesUnseen && !(moves && isTiedToDay)) return undefined;
  flag({ code: isDone ? "visit_already_done" : "visit_already_begun" });
  return { drop: changesUnseen ? ["status", "start"] : ["start"] };
}

async function settleAppointment(late: LateEdit<"appointment">, { read, userId, flag }: LateContext): Promise<Ruling> {
  const { current, values } = late;
  const protocolId = current ? current.protocolId : values.dueOn && values.protocolId;
  // The protocol was deleted while a device with no signal booked it, or attended its booking.
  const unlinked = protocolId && !(await read.findAnywhere("protocol", protocolId)) ? { protocolId: null } : undefined;
  if (!current || (values.status === undefined && values.start === undefined)) return unlinked && { prevail: unlinked };

  const edit = { ...late, current, visit: await read.findAnywhere("visit", visitIdOf(current)) };
  if (hasBegun(current.status)) return keepVisit(edit, flag);
  if (hasBegun(values.status)) return { prevail: { ...overrulePlan(edit, userId), ...unlinked } };
  // A horse that was taken off a finished stop stays with it, and does not show as a cancelled stop on another day.
  return edit.visit?.finishedAt && values.status === undefined ? { drop: ["start"] } : undefined;
}

export const scheduleMerging: MergeBook = {
  // `rebookMergedHorse` then leaves one booking for each protocol, and none if the horse has gone.
  appointment: { settle: settleAppointment, isRevivedBy: ({ status }) => hasBegun(status) },
  visit: {
    settle: ({ current, values }) =>
      current?.finishedAt && values.finishedAt === undefined ? { drop: ["start", "startedAt"] } : undefined,
  },
  protocol: { twins: protocolTwins },
};
