import { addTo } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { toInstant } from "@equine/domain/common/time";
import { applyWrite } from "@equine/domain/engine/apply";
import { RecentDeletions } from "@equine/domain/engine/deletions";
import { Staging } from "@equine/domain/engine/staging";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import type { EntityIn, InGroup, Reader } from "@equine/domain/model/reader";
import type { Write } from "@equine/domain/model/writes";
import { SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { sharedRules } from "@equine/domain/registry/rulebook";
import { DeviceState, Overtaken, type Siblings } from "./deviceState";
import { LARGEST_OP } from "./protocol";
import { type QueuedOp, queuedOpFor } from "./queuedOp";
import type { Step, Storage } from "./storage";
import { upgradeStore } from "./upgrade";
import { Views } from "./views";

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

const DELETIONS_REMEMBERED = 1000;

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

  /**
   * Runs the rules and queues the act, whole or not at all, in one transaction with `alongside`.
   * It rejects with a `Refusal`, and resolves only once the act is on disk.
   */
  save(act: Act, alongside: Step[] = []): Promise<void> {
    const { state, clinicId } = this;
    return state.inTurn(async () => {
      if (state.meta.lapsed) refuse("subscription_lapsed");
      const { viewer } = this;
      const deviceTime = state.deviceTime();
      const circumstances = {
        clinicId,
        viewer,
        now: toInstant(deviceTime),
        moment: "entry",
        rules: sharedRules,
        deletions: this.deletions,
      } as const;
      const staging = new Staging(this);
      const firstOrder = state.nextOrder;
      const add: QueuedOp[] = [];
      for (const write of typeof act === "function" ? await act(this) : act) {
        const { changes } = await applyWrite(staging, write, circumstances);
        for (const change of changes) staging.stage(change);
        this.deletions.note(write, changes);
        const queued = queuedOpFor(write, changes, {
          order: firstOrder + add.length,
          stamp: state.clock.tick(),
          deviceTime,
          viewer,
        });
        if (queued && JSON.stringify(queued.op).length > LARGEST_OP) refuse("op_too_large");
        if (queued) add.push(queued);
      }
      await state.commit([state.queue.change({ add }), ...alongside]);
    });
  }
}
