import { groupBy, sortBy } from "@equine/domain/common/lists";
import type { DeviceState } from "./deviceState";
import { isRefused, MOST_OPS_PER_PUSH } from "./protocol";
import { actIdOf, type QueuedOp, reviewItemFor, sizeOf } from "./queuedOp";
import { ApiError, type Transport } from "./transport";

/** Small enough to get through on one bar of signal. A single larger act goes alone. */
const PUSH_SIZE = 700_000;

/** Whole acts, oldest first, with their ops in the order in which they were queued. */
function nextBatch(unsent: readonly QueuedOp[]): QueuedOp[] {
  const batch: QueuedOp[] = [];
  let size = 0;
  for (const act of groupBy(unsent, actIdOf).values()) {
    size += sizeOf(act);
    if (batch.length > 0 && (size > PUSH_SIZE || batch.length + act.length > MOST_OPS_PER_PUSH)) break;
    batch.push(...act);
  }
  return sortBy(batch, ({ order }) => order);
}

/** Sends the queue in order. A refused act moves to the review list and holds nothing up. */
export async function pushQueue(state: DeviceState, transport: Transport): Promise<void> {
  for (let batch = nextBatch(state.unsent); batch.length > 0; batch = nextBatch(state.unsent)) {
    const ops = batch.map(({ op }) => op);
    const verdicts = new Map((await transport.push(ops, state.meta.cursor)).map((verdict) => [verdict.id, verdict]));
    const judged = batch.map((queued) => {
      const verdict = verdicts.get(queued.op.id);
      if (!verdict) throw new ApiError(502, { code: "unexpected" });
      return { queued, verdict, landed: !isRefused(verdict) };
    });
    const add = judged
      .filter(({ verdict }) => verdict.state === "conflict" || verdict.problems || verdict.replaced)
      // If a card could not be cleared, the card itself is still there to show it.
      .filter(({ queued }) => queued.op.entity !== "refusedAct")
      .map(({ queued, verdict }) => reviewItemFor(queued, verdict));
    const drop = judged.filter(({ landed }) => !landed).map(({ queued }) => queued);
    await state.inTurn(async () => {
      if (add.length + drop.length > 0)
        await state.commit([state.review.change({ add }), state.queue.change({ drop })]);
      for (const { queued, landed } of judged) if (landed) state.acknowledged.add(queued.op.id);
      state.changed();
    });
  }
}
