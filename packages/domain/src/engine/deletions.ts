// What each delete took away, kept for a while so that a restore can put it back.
import { type EntityName, keyOf } from "../model/entities";
import type { Write } from "../model/writes";
import { mergePolicyOf } from "../registry/mergeBook";
import type { Dependent } from "./dependents";
import type { StagedChange } from "./staging";

/** The deleted record, and then every record that its consequences deleted. */
export type Deletion = readonly [Dependent, ...Dependent[]];

export interface Deletions {
  find(entity: EntityName, id: string): Promise<Deletion | undefined> | Deletion | undefined;
}

/** The latest deletions, in memory. */
export class RecentDeletions implements Deletions {
  private readonly byKey = new Map<string, Deletion>();

  constructor(private readonly most = Infinity) {}

  get all(): Deletion[] {
    return [...this.byKey.values()];
  }

  find(entity: EntityName, id: string): Deletion | undefined {
    return this.byKey.get(keyOf(entity, id));
  }

  /** Remembers what a write took, if it was a delete. */
  note({ entity, op, payload }: Write, changes: readonly StagedChange[]): void {
    this.noteRevivable(changes);
    if (op !== "delete") return;
    const [record, ...parts] = changes.flatMap((change) =>
      change.previous && !change.next ? [{ entity: change.entity, record: change.previous }] : [],
    );
    if (record) this.keep(keyOf(entity, payload.id), [record, ...parts]);
  }

  /** Remembers the records that rules deleted, and that a late edit may bring back. */
  noteRevivable(changes: readonly StagedChange[]): void {
    for (const { entity, id, previous, next } of changes)
      if (previous && !next && mergePolicyOf(entity)?.isRevivedBy)
        this.keep(keyOf(entity, id), [{ entity, record: previous }]);
  }

  /** Makes a delete final. */
  forget(entity: EntityName, id: string): void {
    this.byKey.delete(keyOf(entity, id));
  }

  private keep(key: string, deletion: Deletion): void {
    this.byKey.delete(key);
    this.byKey.set(key, deletion);
    if (this.byKey.size > this.most) this.byKey.delete(this.byKey.keys().next().value!);
  }
}
