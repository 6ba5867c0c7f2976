// What a user can do about an act that did not land as it was made. Each function takes any one op of the act.
import { orderedId } from "@equine/domain/common/ids";
import { toInstant } from "@equine/domain/common/time";
import type { Write } from "@equine/domain/model/writes";
import { dequal } from "dequal";
import { type Act, type ClinicStore, writesOf } from "./clinicStore";
import type { Fields } from "./protocol";
import type { QueuedOp, ReviewItem } from "./queuedOp";
import { reporting } from "./reporting";
import { isWaiting, type ReviewAct, reviewActs, valuesAtStake } from "./reviewList";
import { idsNeededBy, makesRecord } from "./waiting";

const keptIdOf = ({ kept, items }: ReviewAct) => kept?.id ?? items.find(({ keptAs }) => keptAs)?.keptAs;

/** The op that clears the server's copy or puts it back. No rule runs, since the copy may not have been pulled yet. */
function opOnKept({ state }: ClinicStore, act: ReviewAct, op: "delete" | "restore", order: number): QueuedOp[] {
  const [entity, id, time, { kept }] = ["refusedAct" as const, keptIdOf(act), state.deviceTime(), act];
  if (!id || state.meta.revoked) return [];
  const [previous, next] = op === "delete" ? [kept, undefined] : [undefined, kept];
  return [
    {
      order,
      op: { id: orderedId(time), entity, op, payload: { id }, stamp: state.clock.tick(), queuedAt: toInstant(time) },
      group: entity,
      changes: kept ? [{ entity, id, previous, next }] : [],
    },
  ];
}

/**
 * Takes an act off the review list, on every device, and saves `instead` in its place as one act. If the rules refuse
 * that, the act stays. It returns the act, or nothing if it was no longer listed, as after a double tap.
 */
export function settle(store: ClinicStore, { op }: ReviewItem, instead: (act: ReviewAct) => Act) {
  const { state } = store;
  return state.inTurn(async () => {
    const act = (await reviewActs(store)).find(({ items }) => items.some((item) => item.op.id === op.id));
    if (!act) return undefined;
    const writes = (await writesOf(instead(act), store)).map((write) => ({ ...write, actId: undefined }));
    const ops = writes.length > 0 ? await store.opsFor(writes) : [];
    for (const queued of ops) queued.op.resolves = keptIdOf(act);
    const add = [...ops, ...opOnKept(store, act, "delete", state.nextOrder + ops.length)];
    await state.commit([state.queue.change({ add }), state.review.change({ drop: act.items })]);
    return act;
  });
}

/** Accepts the records as they are now. It returns a function that lists the act again. */
export async function dismiss(store: ClinicStore, item: ReviewItem): Promise<() => Promise<void>> {
  const { state } = store;
  const held = new Set(state.review.items);
  const act = await settle(store, item, () => []);
  return () =>
    state.inTurn(async () => {
      if (!act) return;
      await state.commit([
        state.queue.change({ add: opOnKept(store, act, "restore", state.nextOrder) }),
        state.review.change({ add: act.items.filter((each) => held.has(each)) }),
      ]);
    });
}

const writeOf = ({ op, applied, group }: ReviewItem, values: Fields): Write => ({
  entity: op.entity,
  op: applied ? "update" : op.op,
  payload: { ...values, id: op.payload.id },
  group,
  ...(op.alone && { alone: true }),
});

/**
 * Sends the act's values again, and then the acts that waited for it. `corrections` are to `item`, and they reach each
 * op of the act that had the same value, such as the horse or the quantity.
 */
export async function resend(store: ClinicStore, item: ReviewItem, corrections: Fields = {}): Promise<void> {
  const wrong = valuesAtStake(item);
  const corrected = (each: ReviewItem) => {
    const values = valuesAtStake(each);
    for (const [field, value] of Object.entries(corrections))
      if (each.op.id === item.op.id || (field in values && dequal(values[field], wrong[field]))) values[field] = value;
    // A list is set against the one that it lost to, so that items which anyone has changed since are not put back.
    return { ...writeOf(each, values), shown: each.lostTo };
  };
  const act = await settle(store, item, ({ items }) => items.map(corrected));
  const made = new Set(act?.items.flatMap(({ op, applied }) => (makesRecord(op) && !applied ? op.payload.id : [])));
  const waitsForIt = ({ items }: ReviewAct) => items.some(({ op }) => idsNeededBy(op).some(({ id }) => made.has(id)));
  await resendEach(store, (await reviewActs(store)).filter(isWaiting).filter(waitsForIt));
}

/** Puts back the colleague's values in place of the user's own, so that what anyone has changed since is not lost. */
export const resendTheirs = (store: ClinicStore, item: ReviewItem): Promise<unknown> =>
  settle(store, item, ({ items }) =>
    items.flatMap((each) => (each.replaced ? { ...writeOf(each, each.replaced), shown: each.op.payload } : [])),
  );

/** An act that the rules still refuse stays in the list. */
async function resendEach(store: ClinicStore, acts: readonly ReviewAct[]): Promise<void> {
  for (const { items } of acts) await resend(store, items[0]).catch(reporting("resending a change"));
}

/** The refused acts that the user sent, from any of their devices. A colleague's are retried one by one. */
export const ownRefused = (acts: readonly ReviewAct[], userId: string): ReviewAct[] =>
  acts.filter((act) => isWaiting(act) && (act.kept?.userId ?? userId) === userId);

/** Resends each of the user's refused acts in its order, and returns how many remain. */
export async function resendRefused(store: ClinicStore): Promise<number> {
  const refused = async () => ownRefused(await reviewActs(store), store.viewer.userId);
  await resendEach(store, await refused());
  return (await refused()).length;
}
