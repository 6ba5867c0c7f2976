import type { Span } from "../clinic/workingHours";
import { derivedId } from "../common/ids";
import { groupBy, sortBy } from "../common/lists";
import { addDays, addMinutes, type Day, DAY_MS, type Instant, instantAt, monthsSpanning } from "../common/time";
import type { Stored } from "../model/entities";
import { agendaGroup, horseGroup } from "../model/groups";
import type { Reader, RuleContext } from "../model/rules";

type Appointment = Stored<"appointment">;

/** One card in the agenda: the horses seen together at one time. */
export interface Stop {
  visitId: string;
  start: Instant;
  status: Appointment["status"];
  appointments: [Appointment, ...Appointment[]];
}

export const visitIdOf = (appointment: Appointment): string => appointment.visitId ?? appointment.id;

export const isOpen = ({ status }: Pick<Stop, "status">): boolean => status === "scheduled" || status === "in_progress";

/** The appointments that count: a horse taken off a stop is left out, unless the whole stop is cancelled. */
export const membersOf = ({ appointments, status }: Stop): Appointment[] =>
  appointments.filter((appointment) => status === "cancelled" || appointment.status !== "cancelled");

/** A stop with no vet may fall to any of them. */
export const mayFallToVet = ({ appointments: [{ assigneeId }] }: Stop, userId: string): boolean =>
  (assigneeId ?? userId) === userId;

export const spanOf = (stop: Stop): Span => ({
  start: stop.start,
  end: addMinutes(stop.start, Math.max(...membersOf(stop).map(({ durationMin }) => durationMin))),
});

const STATUS_PRECEDENCE = ["in_progress", "scheduled", "done", "cancelled"] as const;

export function stopsOf(appointments: readonly Appointment[]): Stop[] {
  const stops = Array.from(groupBy(appointments, visitIdOf), ([visitId, members]) => {
    const sorted = sortBy(
      members,
      ({ status, start, id }) => `${status === "cancelled" ? 1 : 0}${start}${id}`,
    ) as Stop["appointments"];
    const status = STATUS_PRECEDENCE.find((candidate) => members.some((member) => member.status === candidate));
    return { visitId, start: sorted[0].start, status: status ?? "scheduled", appointments: sorted };
  });
  return sortBy(stops, ({ start, visitId }) => start + visitId);
}

/** The stops of some days of the clinic's calendar, in order. */
export async function stopsDuring(read: Reader, from: Day, days: number, timeZone: string): Promise<Stop[]> {
  const opens = instantAt(from, "00:00", timeZone);
  const closes = instantAt(addDays(from, days), "00:00", timeZone);
  const months = monthsSpanning(opens.slice(0, 10), closes.slice(0, 10));
  const lists = await Promise.all(months.map((month) => read.list("appointment", agendaGroup(month))));
  return stopsOf(lists.flat().filter(({ start }) => opens <= start && start < closes));
}

export async function findStop(read: Reader, visitId: string, month: string): Promise<Stop | undefined> {
  const appointments = await read.list("appointment", agendaGroup(month));
  return stopsOf(appointments.filter((appointment) => visitIdOf(appointment) === visitId))[0];
}

/** Nothing until the stop has begun. */
export const visitOf = (read: Reader, stop: Stop) => read.get("visit", stop.visitId, agendaGroup(stop.start));

/** A visit is in the month in which it began, which may be this one and not the one that it was booked for. */
export async function visitBookedFor(visitId: string, start: Instant, { read, server, now }: RuleContext) {
  if (server) return server.findAnywhere("visit", visitId);
  return (await read.get("visit", visitId, agendaGroup(start))) ?? read.get("visit", visitId, agendaGroup(now));
}

/** The stop that takes the bookings which come too late for this visit. */
export const stopAfter = (visitId: string): string => derivedId("after", visitId);

/** Finds a stop wherever it has been moved to. It holds this horse's appointments alone. */
export const stopOfHorse = async (read: Reader, visitId: string, horseId: string): Promise<Stop | undefined> =>
  stopsOf(await read.list("appointment", horseGroup(horseId))).find((stop) => stop.visitId === visitId);

/** Begun, and not so long ago that it must have been left unfinished. */
export const isUnderWay = ({ status, start }: Pick<Stop, "status" | "start">, at: Instant): boolean =>
  status === "in_progress" && Math.abs(Date.parse(at) - Date.parse(start)) < DAY_MS;

/** The visit that work done to a horse at this moment belongs to. */
export async function openVisitOf(read: Reader, horseId: string, at: Instant): Promise<string | undefined> {
  const open = (await read.list("appointment", horseGroup(horseId))).find((each) => isUnderWay(each, at));
  return open && visitIdOf(open);
}
