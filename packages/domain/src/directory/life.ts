// Sales, co-ownership, moves and deaths. The horse's record and its shares follow from these events, by their dates.
import { dequal } from "dequal";
import { derivedId } from "../common/ids";
import { unique } from "../common/lists";
import { refuse } from "../common/refusal";
import { toInstant } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Rules } from "../model/rules";
import { create, type Patch, update } from "../model/writes";
import {
  changesOwners,
  eventsBefore,
  firstDayChanged,
  leavesClinic,
  mainOwnerOf,
  type OwnerHistory,
  ownerHistoryOf,
  sharesFrom,
} from "./ownerHistory";
import { isHeldOn, sharesAreWhole } from "./ownership";

type LifeEvent = Stored<"lifeEvent">;

/** The latest event that names a yard decides it. When that one is taken back, the horse returns to where it was. */
function yardAfter({ horse, events }: OwnerHistory, earlier: readonly LifeEvent[], { id }: Transition<"lifeEvent">) {
  const [was, is] = [earlier, events].map((list) => list.findLast(({ yardId }) => yardId));
  if (was?.id === is?.id && was?.yardId === is?.yardId) return horse.yardId;
  if (is?.id === id || !was) return is?.yardId;
  if (horse.yardId !== was.yardId) return horse.yardId;
  return is && (is.at > was.at || !was.formerYardId) ? is.yardId : was.formerYardId;
}

function statusAfter(
  { horse, events }: OwnerHistory,
  { previous, next }: Transition<"lifeEvent">,
  isLastNew: boolean,
): Stored<"horse">["status"] {
  const alive = leavesClinic(events.findLast(changesOwners)) ? "sold" : "active";
  if (!previous && next?.kind === "horseDied") return "dead";
  if (horse.status === "dead") {
    const isUndone = previous?.kind === "horseDied" && !events.some(({ kind }) => kind === "horseDied");
    return isUndone ? alive : "dead";
  }
  return isLastNew && (alive === "sold" || horse.status === "sold") ? alive : horse.status;
}

/** Recording, correcting or undoing an event puts the horse's record and its shares in step with all of its events. */
const applyLifeEvent = consequence({
  writes: ["horse", "ownershipShare"],
  async run(change: Transition<"lifeEvent">, { read }) {
    const history = await ownerHistoryOf(read, (change.next ?? change.previous)!.horseId);
    if (!history) return [];
    const { horse, events } = history;
    const earlier = eventsBefore(history, change);
    const day = firstDayChanged(change);
    const shares = day ? sharesFrom(history, earlier, day) : undefined;
    const [was, is] = [earlier, events].map((list) => list.findLast(changesOwners));
    const isLastNew = was?.id !== is?.id || !dequal(was?.owners, is?.owners);
    const owner = shares && isLastNew ? { clientId: mainOwnerOf(shares.owners, horse.clientId) } : {};
    const [yardId, status] = [yardAfter(history, earlier, change), statusAfter(history, change, isLastNew)];
    return [...(shares?.writes ?? []), update("horse", horse, { ...owner, yardId, status })];
  },
});

export const lifeEventRules: Rules<"lifeEvent"> = {
  async defaults({ horseId = "", yardId }, { read, now }) {
    // Events of one day are ordered by `at`, so a new one comes after those that its author could see, by any clock.
    const after = (await read.list("lifeEvent", horseGroup(horseId))).map(({ at }) => Date.parse(at) + 1);
    return {
      at: toInstant(Math.max(Date.parse(now), ...after)),
      formerYardId: yardId && (await read.get("horse", horseId))?.yardId,
    };
  },

  async check(next, previous, { read, today, moment, isRestoring }) {
    // The date is not checked at sync: a phone with a wrong clock may have accepted it, and the event has still
    // happened.
    if (moment === "entry" && next.date !== previous?.date && next.date > today) refuse("future_date", "date");
    if (next.kind === "horseMoved" && !next.yardId) refuse("required", "yardId");
    if (!changesOwners(next) || leavesClinic(next) || dequal(next.owners, previous?.owners)) return;
    const clientIds = unique(next.owners.map(({ clientId }) => clientId));
    if (clientIds.length < next.owners.length) refuse("owner_repeated", "owners");
    if (!isRestoring && !sharesAreWhole(next.owners)) refuse("shares_not_whole", "owners");
    for (const id of clientIds) if (!(await read.get("client", id))) refuse("missing_reference", "owners");
  },

  consequences: { applyLifeEvent },
};

/** Marks a user's own edit of a horse's owner. Rules skip checks, so their changes to it are not marked. */
export const countOwnerEdit = (next: Stored<"horse">, previous: Stored<"horse"> | undefined): Patch<"horse"> =>
  previous && next.clientId !== previous.clientId ? { ownerEdits: (previous.ownerEdits ?? 0) + 1 } : {};

/** Editing a horse's owner is a change of owner, dated today, so that shares, papers and access follow it too. */
export const recordOwnerEdit = consequence({
  writes: ["lifeEvent", "horse"],
  async run({ id, previous, next }: Transition<"horse">, context) {
    if (!previous || !next || next.ownerEdits === previous.ownerEdits) return [];
    const { shares, events } = (await ownerHistoryOf(context.read, id))!;
    const last = events.findLast(changesOwners);
    const date = last && last.date > context.today ? last.date : context.today;
    const isFirstOwner = !previous.clientId && !last;
    const isCoOwner = shares.some((share) => share.clientId === next.clientId && isHeldOn(share, date));
    if (isFirstOwner || isCoOwner) return [];
    const owners = next.clientId ? [{ clientId: next.clientId, percent: 100 }] : [];
    return [
      // The event's own rule reads the outgoing owner from the horse, and then puts the new one there.
      ...(previous.clientId ? [update("horse", next, { clientId: previous.clientId })] : []),
      create("lifeEvent", {
        id: derivedId("ownerEdit", id, String(next.ownerEdits)),
        horseId: id,
        kind: next.clientId ? "horseSold" : "ownersChanged",
        date,
        owners,
      }),
    ];
  },
});
