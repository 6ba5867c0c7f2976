import { newId } from "../common/ids";
import type { Instant } from "../common/time";
import type { Stored } from "../model/entities";
import { agendaGroup, horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, update, type Write } from "../model/writes";
import type { Stop } from "./stops";

const withStatus = (stop: Stop, status: Stop["status"]): Write[] =>
  stop.appointments
    .filter((appointment) => appointment.status !== "cancelled")
    .map((appointment) => update("appointment", appointment, { status }));

export async function startVisit(read: Reader, stop: Stop, now: Instant): Promise<Write[]> {
  const horse = await read.get("horse", stop.appointments[0].horseId);
  return [
    create("visit", { id: stop.visitId, start: stop.start, startedAt: now, yardId: horse?.yardId }),
    ...withStatus(stop, "in_progress"),
  ];
}

/** A visit with no booking still gets an appointment, so that the agenda tells the whole day. */
export function startUnbookedVisit(horse: Stored<"horse">, now: Instant): { visitId: string; writes: Write[] } {
  const visitId = newId();
  const writes = [
    create("visit", { id: visitId, start: now, startedAt: now, yardId: horse.yardId }),
    create("appointment", { horseId: horse.id, start: now, status: "in_progress", visitId }),
  ];
  return { visitId, writes };
}

export async function finishVisit(read: Reader, stop: Stop, now: Instant): Promise<Write[]> {
  const visit = await read.get("visit", stop.visitId, agendaGroup(stop.start));
  return [...(visit ? [update("visit", visit, { finishedAt: now })] : []), ...withStatus(stop, "done")];
}

export const cancelStop = (stop: Stop): Write[] => withStatus(stop, "cancelled");

export const reinstateStop = (stop: Stop): Write[] =>
  stop.appointments.map((appointment) => update("appointment", appointment, { status: "scheduled" }));

export async function linesOfStop(read: Reader, stop: Stop): Promise<Stored<"serviceLine">[]> {
  const histories = await Promise.all(
    stop.appointments.map(({ horseId }) => read.list("serviceLine", horseGroup(horseId))),
  );
  return [...new Set(histories.flat())].filter(({ visitId }) => visitId === stop.visitId);
}
