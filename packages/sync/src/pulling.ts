import { unique } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { dequal } from "dequal";
import { type DeviceState, type Meta, Overtaken } from "./deviceState";
import { clearFileCache } from "./files";
import type { Page } from "./protocol";
import { actIdOf, type QueuedOp, reviewItemFor } from "./queuedOp";
import { ignoring } from "./reporting";
import { clearSentLog, forgetSent, logSent } from "./sentLog";
import type { Step } from "./storage";
import { ApiError, type Transport } from "./transport";
import { upgradedChanges } from "./upgrade";

/** A smaller change in the clock's offset is only network delay, and is not worth storing. */
const CLOCK_NOISE_MS = 5000;

/**
 * Stores a page with its cursor. The last page also removes the ops in `shown` from the queue, because the pull has now
 * brought their records.
 */
async function storePage(
  state: DeviceState,
  since: string | undefined,
  page: Page,
  shown: readonly QueuedOp[],
): Promise<void> {
  const { meta, replica, clock } = state;
  if (state.closed || meta.cursor !== since) throw new Overtaken();
  clock.align(page.serverTime);
  const retired = page.more ? [] : shown;
  const sweepBefore = since === undefined && meta.sequence > 0 ? meta.sequence + 1 : meta.sweepBefore;
  const next: Meta = {
    schema: meta.schema,
    sequence: meta.sequence,
    viewer: page.viewer,
    cursor: page.cursor,
    clockOffset:
      Math.abs(clock.offset - (meta.clockOffset ?? 0)) > CLOCK_NOISE_MS ? clock.offset : (meta.clockOffset ?? 0),
    ...(page.lapsed && { lapsed: true }),
    ...(page.more && { progress: page.progress ?? meta.progress, sweepBefore }),
  };
  if (dequal(next, meta) && retired.length === 0) return;

  next.sequence += 1;
  const steps: Step[] = [
    replica.append(upgradedChanges(page), next.sequence),
    state.queue.change({ drop: retired }),
    await logSent(state, retired, page.serverTime),
    { done: () => retired.forEach(({ op }) => state.acknowledged.delete(op.id)) },
  ];
  if (!page.more && sweepBefore) steps.push(await replica.sweep(sweepBefore));

  // What is no longer shared must leave the disk, and not merely be hidden by a later segment.
  const rightsChanged = !dequal(page.viewer, meta.viewer);
  const withdrawn = page.changes.filter((change) => change.withdrawn);
  if (rightsChanged || withdrawn.length > 0) steps.push(await clearFileCache(state));
  if (rightsChanged && page.viewer.role !== "vet") steps.push(await clearSentLog(state));
  if (rightsChanged && since !== undefined && page.more) next.sweepBefore = next.sequence;
  else if (rightsChanged && since !== undefined) steps.push(await replica.sweep(next.sequence));
  await state.commit(steps, next, { repeatable: true });
  if (withdrawn.length > 0) await compact(state, unique(withdrawn.flatMap(({ left = [] }) => left)));
  const erasures = page.changes.flatMap(({ entity, data }) => (entity === "erasure" && data ? [data] : []));
  if (erasures.length > 0) await forgetErased(state, erasures as Stored<"erasure">[]);
}

/** An erased person's details must leave the disk too: earlier segments, the log of sent ops and the review list. */
async function forgetErased(state: DeviceState, erasures: readonly Stored<"erasure">[]): Promise<void> {
  const ids = erasures.map(({ id }) => id);
  const acts = new Set(state.review.items.filter(({ op }) => ids.includes(op.payload.id)).map(actIdOf));
  const drop = state.review.items.filter((item) => acts.has(actIdOf(item)));
  await state.commit([await forgetSent(state, ids), state.review.change({ drop }), await clearFileCache(state)]);
  await compact(state, unique(erasures.flatMap(({ rewrittenGroups }) => rewrittenGroups)));
}

/** Drops the review items whose act someone has resolved on another device. */
async function forgetResolved(state: DeviceState): Promise<void> {
  const kept = state.review.items.filter(({ keptAs }) => keptAs);
  if (kept.length === 0) return;
  const open = await state.replica.records("refusedAct", "refusedAct");
  const drop = kept.filter(({ keptAs }) => !open.has(keptAs!));
  // The server does not keep a colleague's value that the op replaced, so nobody else has reviewed that.
  const add = drop
    .filter(({ replaced }) => replaced)
    .map((item) => reviewItemFor(item, { state: "sent", replaced: item.replaced }));
  if (drop.length > 0) await state.commit([state.review.change({ drop, add })]);
}

async function compact(state: DeviceState, also?: readonly string[]): Promise<void> {
  // Groups are not compacted during a full download. That would copy outdated records into new segments, which the
  // deletion of old segments at the end of the download would then miss.
  if (state.meta.sweepBefore) return;
  const sequence = state.meta.sequence + 1;
  const step = await state.replica.compact(sequence, also);
  if (step.put?.length) await state.commit([step], { ...state.meta, sequence });
}

/** Pulls until the device has everything, and returns the server's schema version. */
export async function pullChanges(state: DeviceState, transport: Transport): Promise<number> {
  const shown = state.queue.items.filter(({ op }) => state.acknowledged.has(op.id));
  let since = state.meta.cursor;
  let page = await transport.pull(since);
  for (;;) {
    if (page.restored) throw new ApiError(409, { code: "server_restored" });
    // The next page downloads while this one is written.
    const following = page.more ? transport.pull(page.cursor) : undefined;
    following?.catch(ignoring("It is awaited below, unless storing this page fails first."));
    await state.inTurn(storePage, state, since, page, shown);
    if (!following) break;
    since = page.cursor;
    page = await following;
  }
  await state.inTurn(forgetResolved, state);
  await state.inTurn(compact, state);
  return page.schema;
}
