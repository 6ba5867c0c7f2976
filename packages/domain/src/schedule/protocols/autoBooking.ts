import { kindOfKey } from "../../clinic/protocolKinds";
import { nextFreeSlot } from "../../clinic/workingHours";
import { derivedId } from "../../common/ids";
import { groupBy, sortBy, unique } from "../../common/lists";
import { fold } from "../../common/search";
import { addDays, addMinutes, type Day, dayOf } from "../../common/time";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { isOpen, spanOf, type Stop, stopsDuring } from "../stops";
import { scheduleWords } from "../words";
import { type DueProtocol, dueProtocols, fulfils, subjectOf } from "./protocols";

type Appointment = Stored<"appointment">;
type Item = Stored<"catalogItem">;

const PLANNING_DAYS = 120;
/** Older than this, a due date more likely means a stale record than a horse that is waiting. It is listed, not booked. */
const LONGEST_OVERDUE_DAYS = 180;
const minutesFor = (horses: number) => Math.min(480, 20 + 10 * horses);

/** One booking for each due date, whichever device makes it. Once dismissed it still exists, so it is not made again. */
export const bookingId = ({ protocol, due }: Pick<DueProtocol, "protocol" | "due">): string =>
  // The last part never varies. Stored bookings have it, and an app that is not upgraded yet derives the same id.
  derivedId("booking", protocol.id, due, "0");

const NAMES_OF_KINDS = { ...scheduleWords.value, dental: ["Dental", "Dental"] };

/**
 * Whether an appointment deals with a protocol. One that names a vaccine covers only that vaccine. Otherwise a general
 * reason such as "vaccination" is enough.
 */
async function covers(read: Reader, appointment: Appointment, protocol: Stored<"protocol">): Promise<boolean> {
  const { protocolId = "", plannedItemIds = [], type = "" } = appointment;
  const { kind } = protocol;
  const linked = await read.get("protocol", protocolId);
  const items = await Promise.all(plannedItemIds.map((id) => read.get("catalogItem", id)));
  const keys = [...items.flatMap((item) => item?.fulfils ?? []), ...(linked?.disease ? [linked.disease] : [])];
  if (fulfils(keys, protocol) || (linked && subjectOf(linked) === subjectOf(protocol))) return true;
  if (linked?.kind === kind || keys.some((key) => kindOfKey(key).kind === kind)) return false;
  return [kind, ...NAMES_OF_KINDS[kind]].some((name) => fold(type).includes(fold(name)));
}

/** An appointment from today on that will deal with this protocol. */
export async function coveringAppointment(
  read: Reader,
  protocol: Stored<"protocol">,
  today: Day,
  timeZone: string,
): Promise<Appointment | undefined> {
  for (const appointment of await read.list("appointment", horseGroup(protocol.horseId))) {
    const isAhead = isOpen(appointment) && dayOf(appointment.start, timeZone) >= today;
    if (isAhead && (await covers(read, appointment, protocol))) return appointment;
  }
  return undefined;
}

async function needsBooking(read: Reader, due: DueProtocol, today: Day, timeZone: string): Promise<boolean> {
  const { protocol } = due;
  if (due.due < addDays(today, -LONGEST_OVERDUE_DAYS) || due.due < (protocol.importedOn ?? "")) return false;
  // A booking has another id if it was made for a twin that this protocol has absorbed.
  const id = bookingId(due);
  const appointments = await read.list("appointment", horseGroup(protocol.horseId));
  if (appointments.some((each) => each.id === id || (each.protocolId === protocol.id && each.dueOn === due.due)))
    return false;
  return !(await coveringAppointment(read, protocol, today, timeZone));
}

/** The catalogue item that fulfils a protocol: one that has been priced, if there is a choice. */
export const itemFor = (items: readonly Item[], protocol: Stored<"protocol">): Item | undefined =>
  sortBy(
    items.filter((item) => !item.archived && fulfils(item.fulfils, protocol)),
    ({ prices, starterKey, name }) => `${prices.length > 0 ? 0 : 1}${starterKey === "fluTetanus" ? 0 : 1}${name}`,
  )[0];

const destinationOf = (horse: Stored<"horse">) => horse.yardId ?? horse.id;

async function automaticStopsByPlace(read: Reader, stops: readonly Stop[]): Promise<Map<string, Stop>> {
  const byDestination = new Map<string, Stop>();
  for (const stop of stops) {
    const booking = stop.appointments.find(({ dueOn, status }) => dueOn && status === "scheduled");
    const horse = booking && (await read.get("horse", booking.horseId));
    if (horse && stop.status === "scheduled" && !byDestination.has(destinationOf(horse)))
      byDestination.set(destinationOf(horse), stop);
  }
  return byDestination;
}

/** Books what has come due, from tomorrow on: one stop for each yard, in the next free slot of the working hours. */
export async function bookDueProtocols(read: Reader, clinic: Stored<"clinic">, today: Day): Promise<Write[]> {
  const { timeZone } = clinic;
  const waiting: DueProtocol[] = [];
  for (const due of await dueProtocols(read, today))
    if (await needsBooking(read, due, today, timeZone)) waiting.push(due);
  if (waiting.length === 0) return [];

  const tomorrow = addDays(today, 1);
  const stops = (await stopsDuring(read, tomorrow, PLANNING_DAYS, timeZone)).filter(isOpen);
  const busy = stops.map(spanOf);
  const booked = await automaticStopsByPlace(read, stops);
  const items = await read.list("catalogItem");
  const inOrder = sortBy(waiting, ({ due, protocol }) => due + protocol.id);
  const writes: Write[] = [];

  for (const [place, group] of groupBy(inOrder, ({ horse }) => destinationOf(horse))) {
    const existing = booked.get(place);
    // The horse joins the yard's existing stop only if that is within 15 days, since it is due now.
    const joined = existing && dayOf(existing.start, timeZone) <= addDays(today, 15) ? existing : undefined;
    const members = joined?.appointments.filter(isOpen) ?? [];
    const horseIds = unique([...members.map(({ horseId }) => horseId), ...group.map(({ horse }) => horse.id)]);
    const durationMin = Math.max(minutesFor(horseIds.length), ...members.map((member) => member.durationMin));
    const start = joined?.start ?? nextFreeSlot(clinic, tomorrow, durationMin, busy);
    if (!start) continue;
    busy.push({ start, end: addMinutes(start, durationMin) });
    const stop = { start, durationMin, visitId: joined?.visitId ?? derivedId("stop", place, today, start) };
    writes.push(...members.map((member) => update("appointment", member, { durationMin })));
    for (const due of group) {
      const { protocol } = due;
      const item = itemFor(items, protocol);
      writes.push(
        create("appointment", {
          ...stop,
          id: bookingId(due),
          horseId: protocol.horseId,
          type: protocol.kind,
          protocolId: protocol.id,
          dueOn: due.due,
          assigneeId: members[0]?.assigneeId,
          plannedItemIds: item && [item.id],
        }),
      );
    }
  }
  return writes;
}
