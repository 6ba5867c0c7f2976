import { orderedId } from "@equine/domain/common/ids";
import { filterKeys } from "@equine/domain/common/lists";
import type { Problem } from "@equine/domain/common/refusal";
import { type Instant, toInstant } from "@equine/domain/common/time";
import { visibleTo } from "@equine/domain/engine/access";
import type { Outcome } from "@equine/domain/engine/apply";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import { senderFields } from "@equine/domain/model/validation";
import { changedFields, type Write } from "@equine/domain/model/writes";
import { declarationOf, mainGroupOf } from "@equine/domain/registry/entities";
import type { Fields, Op, Verdict } from "./protocol";

export type KnownOp = Op & { entity: EntityName; queuedAt: Instant };

export interface QueuedOp {
  order: number;
  op: KnownOp;
  /** The main group of the record that the op is about. */
  group: string;
  /** What the op does to this device's view until the server's version arrives, consequences included. */
  changes: StagedChange[];
}

/** An op that did not land as it was made. It stays until someone decides. */
export interface ReviewItem extends Pick<Verdict, "applied" | "lost" | "lostTo" | "replaced" | "keptAs"> {
  order: number;
  op: KnownOp;
  group: string;
  problems: Problem[];
}

interface Moment {
  order: number;
  stamp: number;
  deviceTime: number;
  viewer: Viewer;
  actId: string;
}

/**
 * The op for a write, in the values that its checks settled on. What its consequences did to the record is left out,
 * because the server works them out again. Nothing when the write changes nothing.
 */
export function queuedOpFor(write: Write, { changes, written }: Outcome, moment: Moment): QueuedOp | undefined {
  const { entity, op } = write;
  const own = changes[0];
  const record = own?.next ?? own?.previous ?? written;
  if (!own || !record) return undefined;

  const fieldsOf = (row: Row | undefined) => senderFields(declarationOf(entity), row ?? {});
  const [before, after] = [fieldsOf(own.previous), fieldsOf(written ?? own.next)];
  const payload = { ...(op !== "delete" && changedFields(before, after)), id: own.id };
  const was: Fields | undefined = op === "update" ? changedFields(after, before) : op === "delete" ? before : undefined;
  if (write.shown && was)
    Object.assign(
      was,
      filterKeys(write.shown, (field) => field in was),
    );
  const group = mainGroupOf(entity, own.previous ?? record);
  const { horseId, clientId } = (own.previous ?? {}) as { horseId?: string; clientId?: string };
  const seen = (change: StagedChange) => (row: Row | undefined) => row && visibleTo(moment.viewer, change.entity, row);
  return {
    order: moment.order,
    op: {
      id: orderedId(moment.deviceTime),
      entity,
      op,
      payload,
      was,
      stamp: moment.stamp,
      queuedAt: toInstant(moment.deviceTime),
      actId: moment.actId,
      alone: write.alone,
      about: { group, horseId, clientId },
    },
    group,
    changes: changes
      .map((change) => ({ ...change, previous: seen(change)(change.previous), next: seen(change)(change.next) }))
      .filter(({ previous, next }) => previous ?? next),
  };
}

/** Ops that an earlier release queued name no act, and each stands by itself. */
export const actIdOf = ({ op }: { op: Op }): string => op.actId ?? op.id;

export const sizeOf = (queued: readonly QueuedOp[]): number =>
  queued.reduce((size, { op }) => size + JSON.stringify(op).length, 0);

export function reviewItemFor(
  { order, op, group }: Omit<QueuedOp, "changes">,
  verdict: Omit<Verdict, "id">,
): ReviewItem {
  const { lost, lostTo, replaced, keptAs } = verdict;
  const applied = verdict.state === "sent" ? true : verdict.applied;
  const problems = verdict.problems ?? [{ code: replaced ? "replaced_other_value" : "unexpected" }];
  // The record's earlier values are dropped, because the op may have been refused for a record that is no longer
  // shared.
  return { order, op: { ...op, was: undefined }, group, problems, applied, lost, lostTo, replaced, keptAs };
}
