// Who has owned a horse and when, worked out from its dated events, whatever the order in which they were recorded.
import { dequal } from "dequal";
import { derivedId } from "../common/ids";
import { sortBy, unique } from "../common/lists";
import { addDays, type Day } from "../common/time";
import type { Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { create, remove, update, type Write } from "../model/writes";
import { isHeldOn, type Payer, payersOn, sharesAreWhole } from "./ownership";

type LifeEvent = Stored<"lifeEvent">;
type Share = Stored<"ownershipShare">;

/** The first owner's share has no known start. */
export const SINCE_ALWAYS = "1900-01-01";

export const changesOwners = ({ kind }: Pick<LifeEvent, "kind">): boolean =>
  kind === "horseSold" || kind === "ownersChanged";

export const leavesClinic = (event: LifeEvent | undefined): boolean =>
  event?.kind === "horseSold" && event.owners.length === 0;

/** Oldest first. Those of one day are in the order in which they were recorded. */
const inDateOrder = (events: readonly LifeEvent[]) => sortBy(events, ({ date, at, id }) => date + at + id);

export interface OwnerHistory {
  horse: Stored<"horse">;
  shares: readonly Share[];
  /** Every kind of life event, oldest first. */
  events: readonly LifeEvent[];
}

export async function ownerHistoryOf(read: Reader, horseId: string): Promise<OwnerHistory | undefined> {
  const horse = await read.get("horse", horseId);
  if (!horse) return undefined;
  const shares = (await read.list("ownershipShare")).filter((share) => share.horseId === horseId);
  return { horse, shares, events: inDateOrder(await read.list("lifeEvent", horseGroup(horseId))) };
}

/** The horse's events as they were before this change to one of them. */
export const eventsBefore = ({ events }: OwnerHistory, { id, previous }: Transition<"lifeEvent">): LifeEvent[] =>
  inDateOrder([...events.filter((event) => event.id !== id), ...(previous ? [previous] : [])]);

/** The first day whose owners this change to an event may alter. There is none for a move, a death or a new note. */
export function firstDayChanged({ previous, next }: Transition<"lifeEvent">): Day | undefined {
  if (previous?.date === next?.date && dequal(previous?.owners, next?.owners)) return undefined;
  return [previous, next].flatMap((event) => (event && changesOwners(event) ? event.date : [])).sort()[0];
}

export function presentOwnerIds({ horse, shares, events }: OwnerHistory, today: Day): string[] {
  const last = events.findLast(changesOwners);
  // An earlier release left the seller's id on a horse that was sold outside the clinic.
  if (leavesClinic(last) && horse.status === "sold") return [];
  // A phone with a wrong clock may have dated the last event ahead.
  return payersOn(horse, shares, last && last.date > today ? last.date : today).map(({ clientId }) => clientId);
}

/** Everyone who has owned the horse, and those whom `undone` named before it was corrected or deleted. */
export const everyOwnerId = ({ horse, shares, events }: OwnerHistory, undone?: LifeEvent): string[] =>
  unique(
    [horse, ...shares, ...events.flatMap(({ owners }) => owners), ...(undone?.owners ?? [])].flatMap(
      ({ clientId }) => clientId ?? [],
    ),
  );

/** Whether the client owned the horse and no longer does. It holds on an owner's device, which has only their shares. */
export function isFormerOwner(history: OwnerHistory, clientId: string, today: Day, undone?: LifeEvent): boolean {
  const holdsShare = history.shares.some((share) => share.clientId === clientId && (share.to ?? today) >= today);
  if (holdsShare || presentOwnerIds(history, today).includes(clientId)) return false;
  return everyOwnerId(history, undone).includes(clientId);
}

/** The largest share's holder. In a tie, `preferred` or else the first. */
export const mainOwnerOf = (owners: readonly Payer[], preferred?: string): string | undefined =>
  sortBy(
    sortBy(owners, ({ clientId }) => Number(clientId !== preferred)),
    ({ percent }) => percent,
    "desc",
  )[0]?.clientId;

/** Who owned the horse on the eve of `day`, from the shares and events as they were before the change. */
function ownersBefore({ horse, shares }: OwnerHistory, earlier: readonly LifeEvent[], day: Day): readonly Payer[] {
  const held = shares.filter((share) => isHeldOn(share, addDays(day, -1)));
  if (sharesAreWhole(held)) return held;
  const changes = earlier.filter(changesOwners);
  // With no share on that day, the horse's `clientId` tells who owned it, unless a later event has replaced that.
  const isReplaced = changes.some(({ date, owners }) => date >= day && owners.length > 0);
  const last = changes.findLast(({ date }) => date < day);
  if (isReplaced || leavesClinic(last)) return last?.owners ?? [];
  return horse.clientId ? [{ clientId: horse.clientId, percent: 100 }] : [];
}

/**
 * Rewrites the shares from `day` onwards, and gives the owners that the horse ends with. A sole present owner needs no
 * share, because the horse's `clientId` names them. Former owners have one, so that work is charged by its date.
 */
export function sharesFrom(history: OwnerHistory, earlier: readonly LifeEvent[], day: Day) {
  const { horse, shares, events } = history;
  const changes = events.filter((event) => changesOwners(event) && event.date >= day);
  const eveOf = (event: LifeEvent | undefined) => event && addDays(event.date, -1);
  const standing = ownersBefore(history, earlier, day);
  const running = shares.filter((share) => isHeldOn(share, addDays(day, -1)));
  const writes: Write<"ownershipShare">[] = shares
    .filter(({ from }) => from >= day)
    .map((share) => remove("ownershipShare", share));
  const open = (key: string, owners: readonly Payer[], from: Day, to: Day | undefined) => {
    if (to ? to < from : owners.length === 1) return;
    for (const { clientId, percent } of owners) {
      const id = derivedId(key, from, clientId);
      writes.push(create("ownershipShare", { id, horseId: horse.id, clientId, percent, from, to }));
    }
  };

  const to = eveOf(changes[0]);
  const isSoleAgain = !to && standing.length === 1;
  for (const share of running)
    writes.push(isSoleAgain ? remove("ownershipShare", share) : update("ownershipShare", share, { to }));
  if (running.length === 0) {
    const starts = [
      ...shares.flatMap((share) => (share.to && share.to < day ? addDays(share.to, 1) : [])),
      ...events.flatMap((event) => (changesOwners(event) && event.date < day ? event.date : [])),
    ];
    open(horse.id, standing, starts.sort().at(-1) ?? SINCE_ALWAYS, to);
  }
  changes.forEach((event, at) => open(event.id, event.owners, event.date, eveOf(changes[at + 1])));
  return { writes, owners: changes.at(-1)?.owners ?? standing };
}
