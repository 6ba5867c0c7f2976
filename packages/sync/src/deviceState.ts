// Everything that one user keeps on a device about one clinic, and the one way in which it changes.
import { type Problem, Refusal } from "@equine/domain/common/refusal";
import type { Viewer } from "@equine/domain/model/roles";
import pLimit from "p-limit";
import { LogicalClock } from "./clock";
import { EntitySets } from "./entitySets";
import { Overlay } from "./overlay";
import type { QueuedOp, ReviewItem } from "./queuedOp";
import { Replica } from "./replica";
import { reporting } from "./reporting";
import { type Batch, joinBatches, sortableNumber, type Step, type Storage, StoredList } from "./storage";

export interface Meta {
  schema: number;
  /** Rises with each write to the replica, and names that write's segments. */
  sequence: number;
  viewer: Viewer;
  cursor?: string;
  /** From 0 to 1 while a full download is under way. */
  progress?: number;
  /** Segments older than this sequence number are deleted once the full download that replaces them is complete. */
  sweepBefore?: number;
  clockOffset?: number;
  /** The user is no longer a member. */
  revoked?: true;
  /** The last pull found the subscription lapsed. Only the server's clock decides that. */
  lapsed?: true;
}

export interface Upload {
  uri: string;
  type: string;
  /** Why the server refused the file, if it did. */
  problem?: Problem;
}

/** The other tabs of a browser. A phone has none. */
export interface Siblings {
  announce(): void;
  onAnnounce(listener: () => void): void;
}

/** What a change did to the records. Both parts are empty when it touched only other state, such as the review list. */
export interface StoreChange {
  /** The groups in which the server's records changed. */
  pulled: EntitySets | "all";
  /** The ids of the records whose edits entered or left the queue. */
  edited: EntitySets;
}

export const META_KEY = "meta";

/** Another tab moved the replica on first. What this one was about to write is already there, or will be pulled again. */
export class Overtaken extends Error {}

const byOrder = ({ order, op }: QueuedOp | ReviewItem) => `${sortableNumber(order)}/${op.id}`;
/** An item that the server stops keeping gets another key, since other tabs notice only a change of keys. */
const reviewKey = (item: ReviewItem) => byOrder(item) + (item.keptAs ? "+" : "");

export class DeviceState {
  readonly replica: Replica;
  readonly queue: StoredList<QueuedOp>;
  readonly review: StoredList<ReviewItem>;
  readonly uploads: StoredList<Upload>;
  readonly clock: LogicalClock;
  /** Ops that the server took but no pull has shown yet. Not stored: after a crash they are sent again, harmlessly. */
  readonly acknowledged = new Set<string>();
  /** Runs one change at a time, so that each works from what the last one left. */
  readonly inTurn = pLimit(1);
  closed = false;
  private storedMeta: string | undefined;
  private laidOver: Overlay | undefined;
  private lastQueue = new Set<QueuedOp>();
  private readonly listeners = new Set<(change: StoreChange) => void>();

  constructor(
    readonly storage: Storage,
    public meta: Meta,
    readonly deviceTime: () => number,
    private readonly siblings?: Siblings,
  ) {
    this.replica = new Replica(storage);
    this.queue = new StoredList<QueuedOp>(storage, "q/", byOrder);
    this.review = new StoredList<ReviewItem>(storage, "r/", reviewKey);
    this.uploads = new StoredList(storage, "u/", ({ uri, problem }) => (problem ? `${uri}!` : uri));
    this.clock = new LogicalClock(deviceTime);
    siblings?.onAnnounce(() => void (this.closed || this.reload().catch(reporting("reading another tab's changes"))));
  }

  get overlay(): Overlay {
    return (this.laidOver ??= new Overlay(this.queue.items));
  }

  get unsent(): QueuedOp[] {
    return this.queue.items.filter(({ op }) => !this.acknowledged.has(op.id));
  }

  get nextOrder(): number {
    return [...this.queue.items, ...this.review.items].reduce((last, { order }) => Math.max(last, order), 0) + 1;
  }

  subscribe(listener: (change: StoreChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Reads what is stored, as it may have been written by another tab. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      // The queue is read before the records. An op leaves the queue in the same write that stores its record, so in
      // this order at least one of the two is seen.
      const reloading = Promise.all([this.queue.reload(), this.review.reload(), this.uploads.reload()]);
      const readMeta = () => this.storage.read(META_KEY) as Promise<string | undefined>;
      const [lists, early] = await Promise.all([reloading, readMeta()]);
      const stored = lists.includes(true) ? await readMeta() : early;
      const moved = stored !== this.storedMeta;
      if (moved && stored) {
        this.meta = JSON.parse((this.storedMeta = stored)) as Meta;
        this.clock.offset = this.meta.clockOffset ?? 0;
        this.replica.forget();
      }
      if (moved || lists.includes(true)) this.changed();
    });
  }

  /** Stores the steps in one transaction. Call it inside `inTurn`. With `meta`, it throws if another tab got there first. */
  async commit(steps: Step[], meta?: Meta, { repeatable }: Batch = {}): Promise<void> {
    const json = meta && JSON.stringify(meta);
    const batch = joinBatches(...steps, json ? { put: [[META_KEY, json]] } : {});
    const written = await this.storage
      .write({ ...batch, repeatable, guard: meta && [META_KEY, this.storedMeta] })
      .catch((cause: unknown) => {
        throw Object.assign(new Refusal({ code: "storage_failed" }), { cause });
      });
    if (!written) throw new Overtaken();
    if (meta) [this.meta, this.storedMeta] = [meta, json];
    for (const step of steps) step.done?.();
    this.siblings?.announce();
    this.changed();
  }

  /** From now on, pages that arrive late are not stored. */
  close(): void {
    this.closed = true;
  }

  changed(): void {
    const [before, after] = [this.lastQueue, new Set(this.queue.items)];
    const moved = [...before, ...after].filter((queued) => before.has(queued) !== after.has(queued));
    const edited = new EntitySets();
    for (const { entity, id } of moved.flatMap(({ changes }) => changes)) edited.add(entity, id);
    this.lastQueue = after;
    if (moved.length > 0) this.laidOver = undefined;
    const change = { pulled: this.replica.takeChanged(), edited };
    for (const listener of this.listeners) listener(change);
  }
}
