import type { EntityName, Stored } from "./entities";
import type { RuleContext } from "./rules";
import type { Write } from "./writes";

export interface Transition<E extends EntityName> {
  id: string;
  /** Absent when the record is being created. */
  previous?: Stored<E>;
  /** Absent when it is being deleted. */
  next?: Stored<E>;
  /** The record was deleted and is back, and so is everything that was deleted with it. `previous` is absent. */
  restored?: true;
}

/** Further writes that a change leads to. They need no rights, skip `check`, and may set derived fields. */
export interface Consequence<Change, Written extends EntityName = EntityName> {
  /** The only entities that it may write. */
  writes: readonly Written[];
  run: (change: Change, context: RuleContext) => Promise<Write<NoInfer<Written>>[]> | Write<NoInfer<Written>>[];
}

/** Declares a consequence, so that the compiler rejects a write to an entity that `writes` does not list. */
export const consequence = <Change, Written extends EntityName>(declared: Consequence<Change, Written>) => declared;
