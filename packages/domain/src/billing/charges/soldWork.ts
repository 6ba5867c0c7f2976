// Work keeps the payers that it was recorded with. When a sale turns out to precede it, someone is asked who pays.
import { dequal } from "dequal";
import { groupBy, sortBy } from "../../common/lists";
import { dayOf } from "../../common/time";
import {
  changesOwners,
  everyOwnerId,
  firstDayChanged,
  type OwnerHistory,
  ownerHistoryOf,
} from "../../directory/ownerHistory";
import { type Payer, payersOn } from "../../directory/ownership";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { update, type Write } from "../../model/writes";
import { OWNER_CHANGED } from "../fields";

type Line = Stored<"serviceLine">;

const inOrder = (payers: readonly Payer[]) => sortBy(payers, ({ clientId }) => clientId);

const ownersAt = ({ horse, shares }: OwnerHistory, { at }: Line, timeZone: string) =>
  payersOn(horse, shares, dayOf(at, timeZone));

/** Work that was charged to someone who never owned the horse, such as a buyer's examination, is theirs on purpose. */
function isOtherOwners(history: OwnerHistory, line: Line, timeZone: string, undone?: Stored<"lifeEvent">): boolean {
  if (line.invoiceId || line.clientId) return false;
  const [owners, everOwners] = [ownersAt(history, line, timeZone), everyOwnerId(history, undone)];
  if (owners.length === 0 || dequal(inOrder(owners), inOrder(line.payers))) return false;
  return line.payers.every(({ clientId }) => everOwners.includes(clientId));
}

/** A sale that is recorded late, corrected or undone marks the unbilled work of the days whose owner it changes. */
export const offerWorkToOwners = consequence({
  writes: ["serviceLine"],
  async run(change: Transition<"lifeEvent">, { read, clinic: { timeZone } }) {
    const day = firstDayChanged(change);
    const history = day && (await ownerHistoryOf(read, (change.next ?? change.previous)!.horseId));
    if (!history) return [];
    return (await read.list("serviceLine", horseGroup(history.horse.id)))
      .filter(({ at, invoiceId }) => !invoiceId && dayOf(at, timeZone) >= day)
      .map((line) =>
        update("serviceLine", line, { ownerChanged: isOtherOwners(history, line, timeZone, change.previous) || null }),
      );
  },
});

/** A phone that had not heard of a sale has charged its work to the seller. */
export const offerLateWork = consequence({
  writes: ["serviceLine"],
  async run({ previous, next, restored }: Transition<"serviceLine">, { read, server, clinic }) {
    if (!server || previous || restored || !next) return [];
    if (!(await read.list("lifeEvent", horseGroup(next.horseId))).some(changesOwners)) return [];
    const history = await ownerHistoryOf(read, next.horseId);
    return history && isOtherOwners(history, next, clinic.timeZone)
      ? [update("serviceLine", next, { ownerChanged: true })]
      : [];
  },
});

export interface OfferedWork {
  horse: Stored<"horse">;
  /** Each line with the owners of its day. */
  work: { line: Line; owners: Payer[] }[];
}

/** The unbilled work that waits for someone to say who pays, by horse. */
export async function offeredWork(read: Reader, timeZone: string): Promise<OfferedWork[]> {
  const open = (await read.list("serviceLine", OWNER_CHANGED)).filter(({ invoiceId }) => !invoiceId);
  const offers: OfferedWork[] = [];
  for (const [horseId, lines] of groupBy(
    sortBy(open, ({ at }) => at),
    (line) => line.horseId,
  )) {
    const history = await ownerHistoryOf(read, horseId);
    if (!history) continue;
    const work = lines
      .map((line) => ({ line, owners: ownersAt(history, line, timeZone) }))
      .filter(({ line, owners }) => owners.length > 0 && !dequal(inOrder(owners), inOrder(line.payers)));
    if (work.length > 0) offers.push({ horse: history.horse, work });
  }
  return offers;
}

/** Charges the work to the owners of its day, or leaves it as it is. `undo` puts the question back. */
export function answerOffer(work: OfferedWork["work"], passesOn: boolean): { writes: Write[]; undo: Write[] } {
  const answered = work.map(({ line, owners }) => ({ line, payers: passesOn ? owners : line.payers }));
  return {
    writes: answered.map(({ line, payers }) => update("serviceLine", line, { payers, ownerChanged: null })),
    undo: answered.map(({ line, payers }) =>
      update("serviceLine", { ...line, payers, ownerChanged: undefined }, { payers: line.payers, ownerChanged: true }),
    ),
  };
}
