// Brings ops, verdicts and a device's store from an earlier release's shape into today's.
import { upgradeFields, upgradeRecord } from "@equine/domain/engine/upgrade";
import type { Row } from "@equine/domain/model/declaration";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import { isEntityName, mainGroupOf, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { DeviceState } from "./deviceState";
import { type Change, type Op, type Page, UNDECLARED_SCHEMA, type Verdict } from "./protocol";
import type { QueuedOp } from "./queuedOp";
import { rewriteSentLog } from "./sentLog";

export const upgradeOp = <T extends Op & { entity: EntityName }>(op: T): T => ({
  ...op,
  payload: upgradeFields(op.entity, op.payload),
  was: op.was && upgradeFields(op.entity, op.was),
});

export const upgradeVerdict = <T extends Pick<Verdict, "lost" | "lostTo" | "replaced">>(
  entity: EntityName,
  verdict: T,
): T => ({
  ...verdict,
  lost: verdict.lost && upgradeFields(entity, verdict.lost),
  lostTo: verdict.lostTo && upgradeFields(entity, verdict.lostTo),
  replaced: verdict.replaced && upgradeFields(entity, verdict.replaced),
});

/** A page's changes in today's shape, which they lack when the app was upgraded before its server. */
export function upgradedChanges({ changes, schema, viewer }: Page): Change[] {
  if (schema >= SCHEMA_VERSION) return changes;
  return changes.map((change) => {
    const { entity, data } = change;
    return data && isEntityName(entity) ? { ...change, data: upgradeRecord(entity, data, viewer) } : change;
  });
}

function upgradeEffects(queued: QueuedOp, viewer: Viewer): QueuedOp {
  const changes = queued.changes.map((change) => {
    const upgraded = (record: Row | undefined) => record && upgradeRecord(change.entity, record, viewer);
    return { ...change, previous: upgraded(change.previous), next: upgraded(change.next) };
  });
  return { ...queued, changes };
}

/**
 * Upgrades the records, the queue, the review list and the log of sent ops in one transaction, with no need of signal.
 * The cursor is kept: from it the server works out what the older app skipped, and sends only that.
 */
export async function upgradeStore(state: DeviceState): Promise<void> {
  const { meta, queue, review } = state;
  const sequence = meta.sequence + 1;
  const records = await state.replica.everyRecord();
  for (const held of records.values()) held.data = upgradeRecord(held.entity, held.data, meta.viewer);

  const queued = queue.items.map((item) => upgradeEffects(item, meta.viewer));
  const unsent = new Map(queued.flatMap(({ changes }) => changes).map((one) => [keyOf(one.entity, one.id), one.next]));
  function upgradeItem<T extends Pick<QueuedOp, "op" | "group">>(item: T): T {
    const key = keyOf(item.op.entity, item.op.payload.id);
    const record = records.get(key)?.data ?? unsent.get(key);
    return { ...item, op: upgradeOp(item.op), group: record ? mainGroupOf(item.op.entity, record) : item.group };
  }
  const reviewed = review.items.map((item) => upgradeVerdict(item.op.entity, upgradeItem(item)));

  // Two kinds of store download afresh. The server cannot tell what an app from before `UNDECLARED_SCHEMA` skipped. And
  // halfway through a download that replaces the records, regrouping would make the outdated ones look newly pulled.
  const cursor = meta.schema < UNDECLARED_SCHEMA || meta.sweepBefore ? undefined : meta.cursor;
  await state.commit(
    [
      await state.replica.replaceAll([...records.values()], sequence),
      queue.change({ drop: queue.items, add: queued.map(upgradeItem) }),
      review.change({ drop: review.items, add: reviewed }),
      await rewriteSentLog(state, upgradeItem),
    ],
    { ...meta, schema: SCHEMA_VERSION, sequence, cursor },
  );
}
