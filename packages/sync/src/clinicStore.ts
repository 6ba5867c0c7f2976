import { newId } from "@equine/domain/common/ids";
import { addTo, groupBy, unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { toInstant } from "@equine/domain/common/time";
import { applyWrite } from "@equine/domain/engine/apply";
import { RecentDeletions } from "@equine/domain/engine/deletions";
import { findTarget } from "@equine/domain/engine/finding";
import { Staging } from "@equine/domain/engine/staging";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { EntityIn, InGroup, Reader } from "@equine/domain/model/reader";
import type { Write } from "@equine/domain/model/writes";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { sharedRules } from "@equine/domain/registry/rulebook";
import { DeviceState, Overtaken, type Siblings } from "./deviceState";
import { LARGEST_ACT, LARGEST_OP, MOST_OPS_PER_PUSH } from "./protocol";
import { actIdOf, type QueuedOp, queuedOpFor, type ReviewItem, sizeOf } from "./queuedOp";
import type { Step, Storage } from "./storage";
import { upgradeStore } from "./upgrade";
import { Views } from "./live/views";

export interface StoreOptions {
  clinicId: string;
  /** The user's rights as last known. The server's answer replaces them at each pull. */
  viewer: Viewer;
  storage: Storage;
  siblings?: Siblings;
  deviceTime?: () => number;
}

/** Writes, or a function that works them out from the records as they stand when its turn comes. */
export type Act = readonly Write[] | ((read: Reader) => Promise<readonly Write[]> | readonly Write[]);

export const writesOf = async (act: Act, read: Reader): Promise<readonly Write[]> =>
  typeof act === "function" ? act(read) : act;

const DELETIONS_REMEMBERED = 1000;

/**
 * A colleague may merge, move or delete a record while its form is open. The edit is then checked against the form's
 * copy and sent as it would be with no signal, so that it reaches the kept record or is listed for review.
 */
async function standInForGoneRecord(write: Write, read: Staging): Promise<boolean> {
  const { entity, op, seen, shown } = write;
  if (op !== "update" || !seen || !shown || (await findTarget(write, { read, server: undefined }))) return false;
  read.stage({ entity, id: seen.id, previous: undefined, next: seen });
  return true;
}

/** One user's records of one clinic, on this device: what screens read and write, with or without signal. */
export class ClinicStore implements Reader {
  readonly views: Views;
  /** The entities read from each group so far, which are the ones worth checking against the server. */
  readonly groupsRead = new Map<string, EntityName[]>();
  /** They let an undo show a record's parts at once. The server restores from its own copy. */
  private readonly deletions = new RecentDeletions(DELETIONS_REMEMBERED);

  private constructor(
    readonly clinicId: string,
    readonly state: DeviceState,
  ) {
    this.views = new Views(state, (entity, group) => {
      if (!this.groupsRead.get(group)?.includes(entity)) addTo(this.groupsRead, group, entity);
    });
  }

  static async open(options: StoreOptions): Promise<ClinicStore> {
    const { clinicId, viewer, storage, siblings, deviceTime = Date.now } = options;
    const state = new DeviceState(storage, { schema: SCHEMA_VERSION, sequence: 0, viewer }, deviceTime, siblings);
    await state.reload();
    try {
      if (state.meta.schema < SCHEMA_VERSION) await state.inTurn(upgradeStore, state);
    } catch (error) {
      state.close();
      // Another tab upgraded the store first, so it is read again from the start.
      if (error instanceof Overtaken) return ClinicStore.open(options);
      throw error;
    }
    return new ClinicStore(clinicId, state);
  }

  get viewer(): Viewer {
    return this.state.meta.viewer;
  }

  async get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...[group = entity]: G
  ): Promise<Stored<E> | undefined> {
    return (await this.views.of(entity, group).records).byId.get(id) as Stored<E> | undefined;
  }

  async list<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    ...[group = entity]: G
  ): Promise<readonly Stored<E>[]> {
    const records = await this.views.of(entity, group).records;
    return (records.all ??= [...records.byId.values()]) as readonly Stored<E>[];
  }

  /** Whether the record has changes that the server's copy does not show yet. */
  isPending(entity: EntityName, id: string): boolean {
    return this.state.overlay.touches(entity, id);
  }

  get reviewItems(): readonly ReviewItem[] {
    return this.state.review.items;
  }

  /** How many saves have queued something since the store opened. */
  saves = 0;

  /**
   * Runs the rules and queues the writes, all or none, in one transaction with `alongside`.
   * It rejects with a `Refusal`, and resolves only once they are on disk.
   */
  save(act: Act, alongside: Step[] = []): Promise<void> {
    const { state } = this;
    return state.inTurn(async () => {
      const add = await this.opsFor(await writesOf(act, this));
      await state.commit([state.queue.change({ add }), ...alongside]);
      if (add.length > 0) this.saves += 1;
    });
  }

  /** The ops that would queue these writes. Call it inside `inTurn`, and store them in the same turn. */
  async opsFor(writes: readonly Write[]): Promise<QueuedOp[]> {
    const { state, clinicId, viewer, deletions } = this;
    if (state.meta.lapsed) refuse("subscription_lapsed");
    const deviceTime = state.deviceTime();
    const now = toInstant(deviceTime);
    const circumstances = { clinicId, viewer, now, moment: "entry", rules: sharedRules, deletions } as const;
    const staging = new Staging(this);
    const firstOrder = state.nextOrder;
    // The ids are made afresh, so that saving the same writes twice makes two acts.
    const actIds = new Map(unique(writes.map(({ actId }) => actId)).map((named) => [named, newId()]));
    const ops: QueuedOp[] = [];
    for (const write of writes) {
      const isOrphan = await standInForGoneRecord(write, staging);
      const outcome = await applyWrite(staging, write, circumstances);
      const { changes } = outcome;
      for (const change of changes) staging.stage(change);
      deletions.note(write, changes);
      const [order, actId] = [firstOrder + ops.length, actIds.get(write.actId)!];
      const queued = queuedOpFor(write, outcome, { order, stamp: state.clock.tick(), deviceTime, viewer, actId });
      if (queued && sizeOf([queued]) > LARGEST_OP) refuse("op_too_large");
      if (queued) ops.push(isOrphan ? { ...queued, changes: [] } : queued);
    }
    for (const act of groupBy(ops, actIdOf).values())
      if (act.length > MOST_OPS_PER_PUSH || sizeOf(act) > LARGEST_ACT) refuse("act_too_large");
    return ops;
  }
}
