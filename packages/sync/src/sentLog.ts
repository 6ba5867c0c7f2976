// Ops stay on the device for a while after they land, so that they can be sent again to a server restored from a backup.
import { DAY_MS, toInstant } from "@equine/domain/common/time";
import { ERASED } from "@equine/domain/transfer/retention";
import type { DeviceState } from "./deviceState";
import { type Resent, withInvoiceCopies } from "./invoiceCopies";
import type { QueuedOp } from "./queuedOp";
import { sortableNumber, type Step } from "./storage";

const PREFIX = "d/";
const KEPT_DAYS = 35;

export async function logSent(state: DeviceState, sent: readonly QueuedOp[], serverTime: number): Promise<Step> {
  if (sent.length === 0) return {};
  const oldestKept = PREFIX + sortableNumber(serverTime - KEPT_DAYS * DAY_MS);
  const key = `${PREFIX}${sortableNumber(serverTime)}/${sortableNumber(state.meta.sequence)}`;
  return {
    remove: (await state.storage.keys(PREFIX)).filter((logged) => logged < oldestKept),
    put: [[key, JSON.stringify(sent.map(({ op, group }) => ({ op, group })))]],
  };
}

export const clearSentLog = async (state: DeviceState): Promise<Step> => ({ remove: await state.storage.keys(PREFIX) });

/** Replaces each logged op with what `rewrite` returns, or drops it if that is nothing. */
export async function rewriteSentLog(state: DeviceState, rewrite: (sent: Resent) => Resent | undefined): Promise<Step> {
  const put: [string, string][] = [];
  for (const [key, json] of await state.storage.entries(PREFIX)) {
    const rewritten = JSON.stringify((JSON.parse(json as string) as Resent[]).flatMap((sent) => rewrite(sent) ?? []));
    if (rewritten !== json) put.push([key, rewritten]);
  }
  return { put };
}

/** Takes what was typed about an erased client out of the log. The bare record stays, since other ops point to it. */
export const forgetSent = (state: DeviceState, clientIds: readonly string[]): Promise<Step> =>
  rewriteSentLog(state, (sent) => {
    const { op, payload } = sent.op;
    if (!clientIds.includes(payload.id)) return sent;
    return op === "create" ? { ...sent, op: { ...sent.op, payload: { id: payload.id, name: ERASED.es } } } : undefined;
  });

/** Puts the logged ops back, ahead of the queue. The server skips those that its backup already had. */
export async function requeueSent(state: DeviceState): Promise<Step[]> {
  const logged = (await state.storage.entries(PREFIX)).flatMap(([, json]) => JSON.parse(json as string) as Resent[]);
  const resent = await withInvoiceCopies(state.replica, logged, toInstant(state.deviceTime() + state.clock.offset));
  const waiting = state.queue.items;
  const first = state.nextOrder;
  const add = [...resent.map((sent) => ({ ...sent, changes: [] })), ...waiting].map((queued, at) => ({
    ...queued,
    order: first + at,
  }));
  // The backup may lack the server's copy of a refused act, and that must not pass for its having been resolved.
  const kept = state.review.items.filter(({ keptAs }) => keptAs);
  return [
    await clearSentLog(state),
    state.review.change({ drop: kept, add: kept.map((item) => ({ ...item, keptAs: undefined })) }),
    state.queue.change({ drop: waiting, add }),
    { done: () => state.acknowledged.clear() },
  ];
}
