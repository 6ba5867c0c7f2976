// What owners, grooms and riders see of a horse as it changes hands.
import { dequal } from "dequal";
import { addDays, type Day, dayOf, type Instant, instantAt } from "../common/time";
import type { Stored } from "../model/entities";
import { isFreeRole, type Rights } from "../model/roles";
import { changesOwners, isFormerOwner, leavesClinic, type OwnerHistory, presentOwnerIds } from "./ownerHistory";

export interface Handover {
  horseId: string;
  formerOwnerIds: readonly string[];
  ownerIds: readonly string[];
  /** An event is behind it. An owner who is only filled in, or imported, is not given the horse unasked. */
  isRecorded: boolean;
  /** A sale was recorded, corrected or undone, so the grooms and riders are no longer the owner's. */
  isSale: boolean;
  /** The event that has just become the horse's latest change of owner, if it is new. */
  recorded: Stored<"lifeEvent"> | undefined;
  /** The members who lost the horse by an event that has now been undone. */
  returningIds: readonly string[];
}

/** Nothing if the horse has the same owners, as after a sale dated before the last, or one that was recorded twice. */
export function handoverBetween(
  before: OwnerHistory | undefined,
  after: OwnerHistory,
  today: Day,
): Handover | undefined {
  const [formerOwnerIds, ownerIds] = [before ? presentOwnerIds(before, today) : [], presentOwnerIds(after, today)];
  const earlier = before?.events ?? [];
  const [was, is] = [earlier.findLast(changesOwners), after.events.findLast(changesOwners)];
  if (dequal(new Set(formerOwnerIds), new Set(ownerIds)) && leavesClinic(was) === leavesClinic(is)) return undefined;

  const undone = earlier.filter(({ id }) => !after.events.some((event) => event.id === id));
  const isRecorded = was?.id !== is?.id || !dequal(was?.owners, is?.owners);
  const cause = was && undone.includes(was) && !(is && !earlier.some(({ id }) => id === is.id)) ? was : is;
  const isBackWith = (ids: readonly string[]) =>
    ids.length + ownerIds.length === 0 || ids.some((id) => ownerIds.includes(id));
  return {
    horseId: after.horse.id,
    formerOwnerIds,
    ownerIds,
    isRecorded,
    isSale: isRecorded && cause?.kind === "horseSold",
    recorded: earlier.some(({ id }) => id === is?.id) ? undefined : is,
    returningIds: undone.flatMap(({ endedAccess: ended }) =>
      ended && isBackWith(ended.ownerIds) ? ended.membershipIds : [],
    ),
  };
}

/** Whether a member, or an invitation, has the horse after the handover. */
export function seesHorseAfter(handover: Handover, { id = "", role, clientId, horseIds }: Rights & { id?: string }) {
  const { horseId, formerOwnerIds, ownerIds, isRecorded, isSale, returningIds } = handover;
  const hasIt = horseIds.includes(horseId);
  if (!isFreeRole(role)) return hasIt;
  if (returningIds.includes(id)) return true;
  if (!clientId) return hasIt && !isSale;
  if (ownerIds.includes(clientId)) return hasIt || (isRecorded && !formerOwnerIds.includes(clientId));
  return hasIt && !isRecorded && !formerOwnerIds.includes(clientId);
}

/** When a former owner's part in the horse ended: as the sale was recorded, or at the start of its day if that was late. */
export function ownedUntil(history: OwnerHistory, clientId: string, today: Day, timeZone: string): Instant | undefined {
  if (!isFormerOwner(history, clientId, today)) return undefined;
  const changes = history.events.filter(changesOwners);
  const ends = history.shares.flatMap((share) => (share.clientId === clientId && share.to ? addDays(share.to, 1) : []));
  const day = (history.horse.clientId === clientId ? undefined : ends.sort().at(-1)) ?? changes.at(-1)?.date ?? today;
  const at = changes.find(({ date }) => date === day)?.at;
  return at && dayOf(at, timeZone) === day ? at : instantAt(day, "00:00", timeZone);
}
