// What a user can do about an op that did not land as it was made.
import type { Row } from "@equine/domain/model/declaration";
import { type Reader, unchecked } from "@equine/domain/model/reader";
import type { Write } from "@equine/domain/model/writes";
import type { ClinicStore } from "./clinicStore";
import type { Fields } from "./protocol";
import type { ReviewItem } from "./queuedOp";
import { reportError } from "./reporting";

/**
 * The values that were not kept: the user's own that lost or were refused, or a colleague's that the user's replaced.
 */
export function valuesAtStake({ op, problems, applied, lost, replaced }: ReviewItem): Fields {
  if (lost ?? replaced) return { ...lost, ...replaced };
  const atStake = (field: string) => (applied ? problems.some((problem) => problem.field === field) : field !== "id");
  return Object.fromEntries(Object.entries(op.payload).filter(([field]) => atStake(field)));
}

/** The record as it now stands, if there is one that the user may see. */
export const standingRecord = (read: Reader, { op, group }: ReviewItem): Promise<Row | undefined> =>
  unchecked(read).get(op.entity, op.payload.id, group);

/** Accepts the record as it is now, and removes the item from the review list. */
export const dismiss = ({ state }: ClinicStore, item: ReviewItem): Promise<void> =>
  state.inTurn(() => state.commit([state.review.change({ drop: [item] })]));

/** Undoes `dismiss`. */
export const restore = ({ state }: ClinicStore, item: ReviewItem): Promise<void> =>
  state.inTurn(() => state.commit([state.review.change({ add: [item] })]));

/** Sends the values at stake again as a new op, with any corrections. If the rules refuse it, the item stays. */
export function resend(store: ClinicStore, item: ReviewItem, corrections: Fields = {}): Promise<void> {
  const { entity, op, payload } = item.op;
  const write: Write = {
    entity,
    op: item.applied ? "update" : op,
    payload: { ...valuesAtStake(item), ...corrections, id: payload.id },
    group: item.group,
  };
  return store.save([write], [store.state.review.change({ drop: [item] })]);
}

/** Resends every refused op in its order, so that those which waited on another follow it. Returns how many remain. */
export async function resendRefused(store: ClinicStore): Promise<number> {
  let remaining = 0;
  for (const item of store.state.review.items.filter(({ applied }) => !applied)) {
    await resend(store, item).catch((error: unknown) => {
      reportError(error, "resending a change");
      remaining += 1;
    });
  }
  return remaining;
}
