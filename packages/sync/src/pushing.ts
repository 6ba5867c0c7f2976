import type { DeviceState } from "./deviceState";
import { MOST_OPS_PER_PUSH } from "./protocol";
import { type QueuedOp, reviewItemFor } from "./queuedOp";
import { ApiError, type Transport } from "./transport";

/** Small enough to get through on one bar of signal. A single larger op goes alone. */
const PUSH_SIZE = 700_000;

function nextBatch(unsent: readonly QueuedOp[]): QueuedOp[] {
  const batch: QueuedOp[] = [];
  let size = 0;
  for (const queued of unsent.slice(0, MOST_OPS_PER_PUSH)) {
    size += JSON.stringify(queued.op).length;
    if (batch.length > 0 && size > PUSH_SIZE) break;
    batch.push(queued);
  }
  return batch;
}

/** Sends the queue in order. A refused op moves to the review list and holds nothing up. */
export async function pushQueue(state: DeviceState, transport: Transport): Promise<void> {
  for (let batch = nextBatch(state.unsent); batch.length > 0; batch = nextBatch(state.unsent)) {
    const ops = batch.map(({ op }) => op);
    const verdicts = new Map((await transport.push(ops, state.meta.cursor)).map((verdict) => [verdict.id, verdict]));
    const judged = batch.map((queued) => {
      const verdict = verdicts.get(queued.op.id);
      if (!verdict) throw new ApiError(502, { code: "unexpected" });
      return { queued, verdict, landed: verdict.state === "sent" || verdict.applied };
    });
    const add = judged
      .filter(({ verdict }) => verdict.state === "conflict" || verdict.replaced)
      .map(({ queued, verdict }) => reviewItemFor(queued, verdict));
    const drop = judged.filter(({ landed }) => !landed).map(({ queued }) => queued);
    await state.inTurn(async () => {
      if (add.length > 0) await state.commit([state.review.change({ add }), state.queue.change({ drop })]);
      for (const { queued, landed } of judged) if (landed) state.acknowledged.add(queued.op.id);
      state.changed();
    });
  }
}
