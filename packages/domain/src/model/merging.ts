// How a subject says what becomes of its records when two horses or two clients turn out to be one, and when a write
// arrives that was made without sight of a colleague's. `registry/mergeBook.ts` gathers every subject's policies.
import type { Problem } from "../common/refusal";
import { consequence, type Transition } from "./consequences";
import type { Row } from "./declaration";
import type { EntityName, Stored } from "./entities";
import type { Reader, ServerReader } from "./reader";
import type { RuleContext } from "./rules";
import { create, type Patch, remove, update, type Write } from "./writes";

export const MERGEABLE = ["horse", "client"] as const;
export type Mergeable = (typeof MERGEABLE)[number];

/** A merge as the policies see it, with both records as they were before it. */
export interface Merge {
  entity: Mergeable;
  kept: Row;
  duplicate: Row;
  /** What the kept record becomes. */
  result: Row;
}

/** For an entity of which a horse or a client may have only one record, or only one of each kind. */
export interface Twins<E extends EntityName> {
  /** Two records with the same key are twins. */
  keyOf(record: Stored<E>): string;
  /** What `kept` takes from its twin, which is then deleted. */
  join(kept: Stored<E>, twin: Stored<E>, flag: (problem: Problem) => void): Patch<E>;
}

/** A write as it reaches the server, which may be long after it was made. */
export interface LateEdit<E extends EntityName> {
  /** Absent when the write creates the record. */
  current: Stored<E> | undefined;
  values: Patch<E>;
  /** What the sender saw. A script may not say. */
  was: Patch<E> | undefined;
}

export interface LateContext {
  read: ServerReader;
  userId: string;
  /** Lets the write land, and lists it for its sender to review. */
  flag(problem: Problem): void;
}

/** A policy's ruling on some fields of a late write. The others are merged one by one, as usual. */
export interface Settlement<E extends EntityName> {
  /** These are written whatever the clocks say, and nobody has to review them. */
  prevail?: Patch<E>;
  /** These replace the sender's values, and then meet the current ones as any edit does. */
  contest?: Patch<E>;
  /** These fields keep their current values. */
  drop?: readonly (keyof Stored<E> & string)[];
}

export interface MergePolicy<E extends EntityName> {
  /** Refuses a merge that would break this subject's rules. */
  check?(read: ServerReader, merge: Merge): Promise<void>;
  /** Finds the records that name the duplicate in a place that neither its own group nor the index covers. */
  find?(read: ServerReader, merge: Merge): Promise<readonly Stored<E>[]>;
  /** For an id that is derived from a horse's or a client's id alone. */
  idFor?: Partial<Record<Mergeable, (id: string) => string>>;
  /** For an id that is derived from that and from other fields. */
  idOf?(record: Stored<E>): string;
  twins?: Twins<E>;
  /** The records that do not survive the merge. */
  leavesOut?(
    records: { kept: readonly Stored<E>[]; duplicate: readonly Stored<E>[] },
    merge: Merge,
  ): readonly Stored<E>[];
  /** Corrects fields in which two ids have become one, such as a list of payers. */
  tidy?(fields: Partial<Stored<E>>): Patch<E>;
  /** Whether an edit with these values brings back a record that a rule deleted meanwhile. */
  isRevivedBy?(values: Record<string, unknown>): boolean;
  /** Settles what merging field by field would get wrong. */
  settle?(edit: LateEdit<E>, context: LateContext): Promise<Settlement<E> | undefined> | Settlement<E> | undefined;
}

/** The record names the kept horse or client in place of the duplicate, and nothing else about it changes. */
export const FOLLOWS = {};

/** "untouched" is for records that a merge must not rewrite. */
export type MergeBook = { [E in EntityName]?: MergePolicy<E> | "untouched" };

/** The value with each of these ids replaced, however deep it lies. */
export function withIdsReplaced<T>(value: T, ids: ReadonlyMap<string, string>): T {
  if (typeof value === "string") return (ids.get(value) ?? value) as T;
  if (Array.isArray(value)) return value.map((item: unknown) => withIdsReplaced(item, ids)) as T;
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withIdsReplaced(inner, ids)])) as T;
}

/** Every id that a merge has retired, with the id that stands for it today, through any number of later merges. */
export async function retiredIds(read: Reader): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const { mergedId, keptId, formerIds = {} } of await read.list("recordMerge")) {
    ids.set(mergedId, keptId);
    for (const [former, successor] of Object.entries(formerIds)) ids.set(former, successor);
  }
  for (const [former, successor] of ids) {
    let latest = successor;
    for (let steps = 0; ids.has(latest) && steps < ids.size; steps += 1) latest = ids.get(latest)!;
    ids.set(former, latest);
  }
  return ids;
}

export type Twinned = "protocol" | "feedingBoard";

/** The writes that join `twin` to `kept`. Later writes to the twin's id then reach the kept record. */
export async function joinedTwins<E extends Twinned>(
  entity: E,
  twins: Twins<E>,
  [kept, twin]: readonly [Stored<E>, Stored<E>],
  { read, flag, now }: Pick<RuleContext, "flag" | "now"> & { read: Reader },
) {
  const name = (await read.get("horse", kept.horseId))?.name ?? entity;
  return [
    create("recordMerge", { entity, name, keptId: kept.id, mergedId: twin.id, mergedRecord: { ...twin }, at: now }),
    remove(entity, twin),
    update(entity, kept, twins.join(kept, twin, flag)),
  ];
}

/**
 * A consequence that keeps a horse to one record where `twins` allows only one. A new record joins the one that was
 * there, and later writes to its id follow it. Only the server does this: a device sends the new record as it is.
 */
export const joiningTwins = <E extends Twinned>(
  entity: E,
  twins: Twins<E>,
  siblingsOf: (record: Stored<E>, read: Reader) => Promise<readonly Stored<E>[]>,
) =>
  consequence({
    writes: [entity, "recordMerge"],
    async run({ id, previous }: Transition<E>, { read, server, flag, now }: RuleContext) {
      const record = await server?.findAnywhere(entity, id);
      const isTwin = (other: Stored<E>) => other.id !== id && twins.keyOf(other) === twins.keyOf(record!);
      const other = record && (await siblingsOf(record, read)).find(isTwin);
      if (!record || !other) return [];
      return joinedTwins(entity, twins, previous ? [record, other] : [other, record], { read, flag, now });
    },
  });

/** The horse that a new `recordMerge` kept, if it was a merge of horses. */
export const horseKeptBy = async ({ previous, next }: Transition<"recordMerge">, read: Reader) =>
  next && !previous ? read.get("horse", next.keptId) : undefined;

/** A record's fields with each retired id replaced. Its own id is left as it is. */
export async function withRetiredIdsReplaced<T extends { id: string }>(read: Reader, fields: T): Promise<T> {
  const ids = await retiredIds(read);
  return ids.size > 0 ? { ...withIdsReplaced(fields, ids), id: fields.id } : fields;
}

/**
 * A rule's write with each retired id replaced. A rule may derive such an id again, as a foaling does for a foal that
 * has been merged since. It then makes nothing, unless the record that was kept has gone too.
 */
export async function forKeptRecords(read: ServerReader, write: Write): Promise<Write | undefined> {
  const ids = await retiredIds(read);
  if (ids.size === 0) return write;
  const { entity, op, payload } = write;
  const id = (op === "create" && ids.get(payload.id)) || payload.id;
  if (id !== payload.id && (await read.findAnywhere(entity, id))) return undefined;
  return { ...write, payload: { ...withIdsReplaced(payload, ids), id } };
}
