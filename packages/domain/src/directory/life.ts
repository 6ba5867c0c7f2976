// Sales, co-ownership, moves and deaths. Each is one event, from which the horse's record and its shares follow.
import { derivedId } from "../common/ids";
import { sortBy, unique } from "../common/lists";
import { refuse } from "../common/refusal";
import { addDays } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import type { Rights } from "../model/roles";
import type { Rules } from "../model/rules";
import { create, remove, update } from "../model/writes";
import { sharesAreWhole } from "./ownership";

type LifeEvent = Stored<"lifeEvent">;

/** The first owner's share has no known start. */
export const SINCE_ALWAYS = "1900-01-01";

export const changesOwners = ({ kind }: Pick<LifeEvent, "kind">): boolean =>
  kind === "horseSold" || kind === "ownersChanged";

/**
 * Closes the old shares and opens the new ones. A sole current owner needs no share, because the horse's `clientId`
 * names them. A former sole owner is given one, so that work dated before the change is still charged to them.
 */
function shareWrites(event: LifeEvent, horse: Stored<"horse">, shares: readonly Stored<"ownershipShare">[]) {
  const { id, horseId, date, owners } = event;
  const eve = addDays(date, -1);
  const open = shares.filter(({ to }) => !to || to >= date);
  const lastEnd = shares
    .flatMap(({ to }) => to ?? [])
    .sort()
    .at(-1);
  const from = lastEnd ? addDays(lastEnd, 1) : SINCE_ALWAYS;
  const soleOwner = open.length === 0 && from <= eve && horse.clientId;
  return [
    ...open.map((share) =>
      share.from > eve ? remove("ownershipShare", share) : update("ownershipShare", share, { to: eve }),
    ),
    ...(soleOwner
      ? [
          create("ownershipShare", {
            id: derivedId(id, "before"),
            horseId,
            clientId: soleOwner,
            percent: 100,
            from,
            to: eve,
          }),
        ]
      : []),
    ...(owners.length > 1 ? owners : []).map((owner) =>
      create("ownershipShare", { id: derivedId(id, owner.clientId), horseId, ...owner, from: date }),
    ),
  ];
}

/** A sale, a move or a death changes the horse's record and its owners' shares. */
const applyLifeEvent = consequence({
  writes: ["horse", "ownershipShare"],
  async run({ previous, next }: Transition<"lifeEvent">, { read }) {
    const horse = next && !previous && (await read.get("horse", next.horseId));
    if (!horse) return [];
    if (next.kind === "horseDied") return [update("horse", horse, { status: "dead" })];
    if (next.kind === "horseMoved") return [update("horse", horse, { yardId: next.yardId })];
    const [main] = sortBy(next.owners, ({ percent }) => percent, "desc");
    if (!main) return [update("horse", horse, { status: "sold" })];
    const shares = (await read.list("ownershipShare")).filter(({ horseId }) => horseId === horse.id);
    const status = horse.status === "sold" ? "active" : horse.status;
    return [
      ...shareWrites(next, horse, shares),
      update("horse", horse, { clientId: main.clientId, yardId: next.yardId ?? horse.yardId, status }),
    ];
  },
});

export const lifeEventRules: Rules<"lifeEvent"> = {
  defaults: (_, { now }) => ({ at: now }),

  async check(next, previous, { read, today, moment }) {
    if (previous) return;
    // The date is not checked at sync: a phone with a wrong clock may have accepted it, and the event has still
    // happened.
    if (moment === "entry" && next.date > today) refuse("future_date", "date");
    if (next.kind === "horseMoved" && !next.yardId) refuse("required", "yardId");
    if (!changesOwners(next) || (next.kind === "horseSold" && next.owners.length === 0)) return;
    const clientIds = unique(next.owners.map(({ clientId }) => clientId));
    if (clientIds.length < next.owners.length) refuse("owner_repeated", "owners");
    if (!sharesAreWhole(next.owners)) refuse("shares_not_whole", "owners");
    for (const id of clientIds) if (!(await read.get("client", id))) refuse("missing_reference", "owners");
  },

  consequences: { applyLifeEvent },
};

/** Whether a free member stops seeing the horse. A sale ends the access of the seller's grooms and riders as well. */
export function losesAccess(event: LifeEvent, { role, clientId }: Rights): boolean {
  if (!changesOwners(event) || (role === "owner" && event.owners.some((owner) => owner.clientId === clientId)))
    return false;
  return event.kind === "horseSold" || (role === "owner" && clientId !== undefined);
}
