// The acts that did not land as they were made: this device's own, and those that the server keeps for others.
import { groupBy, sortBy } from "@equine/domain/common/lists";
import type { Row } from "@equine/domain/model/declaration";
import type { Stored } from "@equine/domain/model/entities";
import { type Reader, unchecked } from "@equine/domain/model/reader";
import { isEntityName } from "@equine/domain/registry/entities";
import type { Fields, KeptOp } from "./protocol";
import { actIdOf, type ReviewItem } from "./queuedOp";

/** What one review card shows. */
export interface ReviewAct {
  id: string;
  items: readonly [ReviewItem, ...ReviewItem[]];
  /** The server's copy, once it has been pulled. It names the sender. */
  kept?: Stored<"refusedAct">;
}

type ReviewReader = Reader & { reviewItems: readonly ReviewItem[] };

/** An act is left out if it has an entity that only a later release knows, since retrying it would send a part. */
function itemsOf({ id: keptAs, items, at }: Stored<"refusedAct">): ReviewItem[] {
  const known = (items as unknown as KeptOp[]).flatMap(({ op, ...verdict }) => {
    const { entity, queuedAt = at } = op;
    if (!isEntityName(entity)) return [];
    const group = op.about?.group ?? entity;
    return { ...verdict, op: { ...op, entity, queuedAt }, group, order: 0, keptAs };
  });
  return known.length === items.length ? known : [];
}

/** Oldest first, so an act comes before those that wait for it. */
export async function reviewActs(read: ReviewReader): Promise<ReviewAct[]> {
  const acts = new Map<string, ReviewAct>();
  for (const [id, [first, ...rest]] of groupBy(read.reviewItems, actIdOf))
    acts.set(id, { id, items: [first!, ...rest] });
  for (const kept of await read.list("refusedAct")) {
    const [first, ...rest] = itemsOf(kept);
    if (!first) continue;
    const id = actIdOf(first);
    const own = acts.get(id);
    // A script may send one `actId` again, and each attempt is then listed by itself.
    if (own?.kept) acts.set(kept.id, { id: kept.id, items: [first, ...rest], kept });
    else acts.set(id, { id, items: own?.items ?? [first, ...rest], kept });
  }
  return sortBy(acts.values(), ({ items: [{ op }] }) => op.stamp ?? Date.parse(op.queuedAt));
}

/** Whether nothing of the listed ops was stored. Otherwise they landed, but for the values at stake. */
export const isWaiting = ({ items }: ReviewAct): boolean => items.some(({ applied }) => !applied);

/** The ops with a problem of their own, and not merely that of another op of their act. */
export function faultsOf({ items }: ReviewAct): readonly ReviewItem[] {
  const faults = items.filter(({ problems }) => problems.some(({ code }) => code !== "act_refused"));
  return faults.length > 0 ? faults : items;
}

/** The sender's own values that are in question: those that were refused, that lost, or that replaced a colleague's. */
export function valuesAtStake({ op, problems, applied, lost = {}, replaced = {} }: ReviewItem): Fields {
  const isAtStake = (field: string) =>
    applied ? field in replaced || problems.some((problem) => problem.field === field) : field !== "id";
  return { ...Object.fromEntries(Object.entries(op.payload).filter(([field]) => isAtStake(field))), ...lost };
}

/** The record as it now stands, if there is one that the user may see. */
export const standingRecord = (read: Reader, { op, group }: ReviewItem): Promise<Row | undefined> =>
  unchecked(read).get(op.entity, op.payload.id, group);
