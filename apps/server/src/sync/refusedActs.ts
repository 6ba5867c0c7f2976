// The server's copy of the acts that it refused, which outlives the device that sent them.
import { derivedId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import type { EntityName } from "@equine/domain/model/entities";
import { create } from "@equine/domain/model/writes";
import { isEntityName } from "@equine/domain/registry/entities";
import { stampOf } from "@equine/sync/merge";
import type { KeptOp } from "@equine/sync/protocol";
import { idsNeededBy, makesRecord } from "@equine/sync/waiting";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { wasDeleted } from "./applyOp";
import type { KnownOp, Ruling } from "./rulings";

/** For each member. Beyond either, a refused act stays on its sender's device alone. Sizes are characters of JSON. */
export const MOST_KEPT = { acts: 200, size: 4_000_000 };

/** One member's refused acts, during one push. */
export class RefusedActs {
  private readonly sizes = new Map<string, number>();
  /** The records that those acts would have made, by id. */
  private readonly awaited = new Map<string, EntityName>();

  constructor(private readonly transaction: ClinicTransaction) {}

  async load(): Promise<void> {
    for (const { id, userId, items } of await this.transaction.read.list("refusedAct")) {
      if (userId !== this.transaction.user.id) continue;
      this.sizes.set(id, JSON.stringify(items).length);
      this.noteAwaited(items as unknown as KeptOp[]);
    }
  }

  /** Refuses an op that names a record which is still waiting in a refused act, so that it waits too. */
  async requireNothingAwaited(op: KnownOp): Promise<void> {
    if (this.awaited.size === 0) return;
    for (const { field, id } of idsNeededBy(op)) {
      // Work on a horse is sound without its visit, so it does not wait for one that was refused.
      if (field === "visitId" && op.entity !== "appointment") continue;
      const entity = this.awaited.get(id);
      if (!entity || (await this.transaction.read.findAnywhere(entity, id))) continue;
      if (!(await wasDeleted(this.transaction, entity, id)))
        refuse("missing_reference", field === "id" ? undefined : field);
    }
  }

  /** Clears the act that a new one replaces. Only the first to do so may go on, or money could be counted twice. */
  async resolve(id: string): Promise<void> {
    if (await wasDeleted(this.transaction, "refusedAct", id)) refuse("already_resolved");
    await this.transaction.write({ entity: "refusedAct", op: "delete", payload: { id } });
    // A colleague who discards the card with no signal and undoes that must not bring it back, to be retried again.
    this.transaction.deletions.recent.forget("refusedAct", id);
    this.sizes.delete(id);
  }

  /** Keeps an act's ops that are in conflict, if there is room, and notes that in their rulings. */
  async keep(judged: readonly { op: KnownOp; ruling: Ruling }[]): Promise<void> {
    const { user, now } = this.transaction;
    const conflicts = judged.filter(({ ruling }) => ruling.state === "conflict");
    if (!conflicts[0]) return;
    // The values that it saw or replaced are left out, because the sender may lose the right to see them while the act waits.
    const items = conflicts.map(({ op: { was: _, ...op }, ruling: { problems = [], applied, lost, lostTo } }) => ({
      op: { ...op, stamp: stampOf(op, Date.parse(now)) },
      problems,
      applied,
      lost,
      lostTo,
    }));
    this.noteAwaited(items);
    const size = JSON.stringify(items).length;
    const total = [...this.sizes.values()].reduce((sum, each) => sum + each, size);
    if (this.sizes.size >= MOST_KEPT.acts || total > MOST_KEPT.size) return;

    for (const { op } of conflicts)
      for (const subject of this.transaction.subjects) if (await subject.forbidsKeeping?.(op, this.transaction)) return;

    const id = derivedId("refusedAct", user.id, conflicts[0].op.id);
    await this.transaction.writeTrusted([
      create("refusedAct", { id, userId: user.id, userName: user.displayName, at: now, items }),
    ]);
    this.sizes.set(id, size);
    for (const { ruling } of conflicts) ruling.keptAs = id;
  }

  private noteAwaited(items: readonly KeptOp[]): void {
    for (const { op, applied } of items)
      if (makesRecord(op) && !applied && !op.alone && isEntityName(op.entity))
        this.awaited.set(op.payload.id, op.entity);
  }
}
