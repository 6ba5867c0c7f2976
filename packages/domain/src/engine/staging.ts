import type { Row } from "../model/declaration";
import { type EntityName, keyOf, type Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { groupsOf } from "../registry/entities";

export interface StagedChange {
  entity: EntityName;
  id: string;
  previous: Row | undefined;
  next: Row | undefined;
}

/** Changes held in memory over another reader, so that a refused write leaves no trace and later rules see earlier writes. */
export class Staging implements Reader {
  private readonly staged = new Map<string, StagedChange>();
  /** The staged records of each entity and group, so that listing does not scan a large batch. */
  private readonly filed = new Map<string, Map<string, Row>>();

  constructor(private readonly base: Reader) {}

  get changes(): StagedChange[] {
    return [...this.staged.values()];
  }

  stage(change: StagedChange): void {
    const { entity, id, next } = change;
    const earlier = this.staged.get(keyOf(entity, id));
    for (const group of earlier?.next ? groupsOf(entity, earlier.next) : []) this.shelf(entity, group).delete(id);
    if (next) for (const group of groupsOf(entity, next)) this.shelf(entity, group).set(id, next);
    this.staged.set(keyOf(entity, id), earlier ? { ...earlier, next } : change);
  }

  changeTo(entity: EntityName, id: string): StagedChange | undefined {
    return this.staged.get(keyOf(entity, id));
  }

  async get<E extends EntityName>(entity: E, id: string, group?: string): Promise<Stored<E> | undefined> {
    const change = this.changeTo(entity, id);
    return change ? (change.next as Stored<E> | undefined) : this.base.get(entity, id, group);
  }

  async list<E extends EntityName>(entity: E, group: string = entity): Promise<readonly Stored<E>[]> {
    const stored = await this.base.list(entity, group);
    if (this.staged.size === 0) return stored;
    const untouched = stored.filter(({ id }) => !this.changeTo(entity, id));
    return [...untouched, ...(this.shelf(entity, group).values() as Iterable<Stored<E>>)];
  }

  private shelf(entity: EntityName, group: string): Map<string, Row> {
    let shelf = this.filed.get(keyOf(entity, group));
    if (!shelf) this.filed.set(keyOf(entity, group), (shelf = new Map()));
    return shelf;
  }
}
