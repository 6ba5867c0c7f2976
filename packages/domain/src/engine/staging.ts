import type { Row } from "../model/declaration";
import { type EntityName, keyOf, type Stored } from "../model/entities";
import type { EntityIn, InGroup, Reader } from "../model/reader";
import { groupsOf } from "../registry/entities";
import { type Dependent, type IndexedReader, referenceKeysOf } from "./dependents";

export interface StagedChange {
  entity: EntityName;
  id: string;
  previous: Row | undefined;
  next: Row | undefined;
  restored?: true;
}

/** Changes held in memory over another reader, so that a refused write leaves no trace and later rules see earlier writes. */
export class Staging implements Reader {
  private readonly staged = new Map<string, StagedChange>();
  /** The staged records of each entity and group, so that listing does not scan a large batch. */
  private readonly byGroup = new Map<string, Map<string, Row>>();

  /** Since the last savepoint: each change, with the one that it replaced. */
  private journal: [StagedChange, StagedChange | undefined][] | undefined;

  constructor(private readonly base: Reader) {}

  get changes(): StagedChange[] {
    return [...this.staged.values()];
  }

  stage(change: StagedChange): void {
    const earlier = this.changeTo(change.entity, change.id);
    this.journal?.push([change, earlier]);
    this.replace(change, earlier ? { ...earlier, next: change.next } : change);
  }

  /** Returns a function that takes back whatever is staged from now on. It works until the next savepoint. */
  savepoint(): () => void {
    const journal: typeof this.journal = (this.journal = []);
    return () => {
      for (const [change, earlier] of journal.splice(0).reverse()) this.replace(change, earlier);
    };
  }

  changeTo(entity: EntityName, id: string): StagedChange | undefined {
    return this.staged.get(keyOf(entity, id));
  }

  async get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...group: G
  ): Promise<Stored<E> | undefined> {
    if (!this.changeTo(entity, id)) return this.base.get<E, G>(entity, id, ...group);
    return this.stagedIn(entity, group[0] ?? entity).get(id) as Stored<E> | undefined;
  }

  async list<E extends EntityIn<G[0]>, const G extends InGroup>(entity: E, ...group: G): Promise<readonly Stored<E>[]> {
    const stored = await this.base.list<E, G>(entity, ...group);
    if (this.staged.size === 0) return stored;
    const untouched = stored.filter(({ id }) => !this.changeTo(entity, id));
    return [...untouched, ...(this.stagedIn(entity, group[0] ?? entity).values() as Iterable<Stored<E>>)];
  }

  private replace({ entity, id }: StagedChange, change: StagedChange | undefined): void {
    const [before, after] = [this.changeTo(entity, id)?.next, change?.next];
    if (before) for (const group of groupsOf(entity, before)) this.stagedIn(entity, group).delete(id);
    if (after) for (const group of groupsOf(entity, after)) this.stagedIn(entity, group).set(id, after);
    if (change) this.staged.set(keyOf(entity, id), change);
    else this.staged.delete(keyOf(entity, id));
  }

  private stagedIn(entity: EntityName, group: string): Map<string, Row> {
    let records = this.byGroup.get(keyOf(entity, group));
    if (!records) this.byGroup.set(keyOf(entity, group), (records = new Map()));
    return records;
  }
}

export class ServerStaging extends Staging implements IndexedReader {
  constructor(private readonly server: IndexedReader) {
    super(server);
  }

  async findAnywhere<E extends EntityName>(entity: E, id: string): Promise<Stored<E> | undefined> {
    const change = this.changeTo(entity, id);
    return change ? (change.next as Stored<E> | undefined) : this.server.findAnywhere(entity, id);
  }

  async indexedUnder(key: string): Promise<Dependent[]> {
    const untouched = (await this.server.indexedUnder(key)).filter(
      ({ entity, record }) => !this.changeTo(entity, record.id),
    );
    const staged = this.changes.flatMap(({ entity, next }) =>
      next && referenceKeysOf(entity, next).includes(key) ? [{ entity, record: next }] : [],
    );
    return [...untouched, ...staged];
  }
}

const isIndexed = (read: Reader): read is IndexedReader => "indexedUnder" in read;

/** The readers for one write. Rules that run at entry get only what a device has, even over a reader that has more. */
export function stagingOver(base: Reader, moment: "entry" | "sync"): { read: Staging; server?: IndexedReader } {
  if (moment === "entry") return { read: new Staging(base) };
  if (!isIndexed(base)) throw new Error("Only the server's reader can apply a write at sync");
  const server = new ServerStaging(base);
  return { read: server, server };
}
