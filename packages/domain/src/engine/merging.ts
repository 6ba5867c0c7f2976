// Makes one horse or one client out of two, as each subject's policy says.
import { dequal } from "dequal";
import { byId, groupBy } from "../common/lists";
import { refuse } from "../common/refusal";
import type { Instant } from "../common/time";
import { mergedRecord, type MergeRequest } from "../directory/merging";
import type { Row } from "../model/declaration";
import type { EntityName, Stored } from "../model/entities";
import { type Merge, type Mergeable, type MergePolicy, retiredIds, withIdsReplaced } from "../model/merging";
import { unchecked } from "../model/reader";
import { create, patched, type Write } from "../model/writes";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { mergePolicyOf } from "../registry/mergeBook";
import { type IndexedReader, indexedAsPointingTo, ownGroupOf } from "./dependents";
import type { StagedChange } from "./staging";

type AnyRecord = Stored<EntityName> & Row;
type Policy = MergePolicy<EntityName>;

export interface MergePlan {
  /** To be staged as they are. No rule runs on them, since no work is done or billed again. */
  changes: StagedChange[];
  /** To be applied after them. Its consequences bring up to date whatever is worked out from a whole history. */
  record: Write;
}

/** Gives each entity's records that name this horse or client, from its own group and from the index. */
async function finderOf(read: IndexedReader, target: Mergeable, id: string) {
  const indexed = groupBy(await indexedAsPointingTo(read, id), ({ entity }) => entity);
  return async (entity: EntityName): Promise<Row[]> => [
    ...(declarationOf(entity).groups ? await unchecked(read).list(entity, ownGroupOf(target, id)) : []),
    ...(indexed.get(entity) ?? []).map(({ record }) => record),
  ];
}

interface Sides {
  entity: EntityName;
  policy: Policy;
  /** Read only for a policy that compares the two sides. */
  kept: AnyRecord[];
  duplicate: AnyRecord[];
  leftOut: readonly Row[];
}

async function sidesOfEveryEntity(read: IndexedReader, merge: Merge): Promise<Sides[]> {
  const pair = [merge.kept.id, merge.duplicate.id];
  const ofKept = await finderOf(read, merge.entity, merge.kept.id);
  const ofDuplicate = await finderOf(read, merge.entity, merge.duplicate.id);
  const others = (records: readonly Row[]) =>
    [...byId(records).values()].filter(({ id }) => !pair.includes(id)) as AnyRecord[];
  const all: Sides[] = [];
  for (const entity of ENTITY_NAMES) {
    const policy = mergePolicyOf(entity);
    if (!policy) continue;
    await policy.check?.(read, merge);
    const duplicate = others([...(await ofDuplicate(entity)), ...((await policy.find?.(read, merge)) ?? [])]);
    const kept = policy.twins || policy.leavesOut ? others(await ofKept(entity)) : [];
    all.push({ entity, policy, kept, duplicate, leftOut: policy.leavesOut?.({ kept, duplicate }, merge) ?? [] });
  }
  return all;
}

/** Notes the ids that change with the duplicate's, and returns those that a late write could not work out again. */
function renameDerivedIds({ policy, kept, duplicate }: Sides, merge: Merge, ids: Map<string, string>): string[] {
  const toKept = new Map([[merge.duplicate.id, merge.kept.id]]);
  const { idOf, twins } = policy;
  for (const record of idOf ? duplicate : []) {
    const id = idOf!(withIdsReplaced(record, toKept));
    if (id !== record.id && record.id === idOf!(record)) ids.set(record.id, id);
  }

  const retired: string[] = [];
  const retire = (former: string, successor: string) => {
    retired.push(former);
    ids.set(former, successor);
  };
  const idFor = policy.idFor?.[merge.entity];
  if (idFor) retire(idFor(merge.duplicate.id), ids.get(idFor(merge.kept.id)) ?? idFor(merge.kept.id));
  const holders = new Map<string, string>();
  for (const record of twins ? [...kept, ...duplicate] : []) {
    const key = twins!.keyOf(withIdsReplaced(record, toKept));
    const holder = holders.get(key);
    if (holder) retire(record.id, holder);
    else holders.set(key, ids.get(record.id) ?? record.id);
  }
  return retired;
}

function changesOf({ entity, policy, kept, duplicate, leftOut }: Sides, ids: ReadonlyMap<string, string>) {
  const before = byId([...kept, ...duplicate]);
  const after = new Map<string, AnyRecord>();
  for (const record of before.values()) {
    if (leftOut.some(({ id }) => id === record.id)) continue;
    const moved = withIdsReplaced(record, ids);
    const twin = after.get(moved.id);
    // The vet was shown where the twins differ, and the twin stays in the record of the merge.
    const joined = twin ? patched(twin, policy.twins?.join(twin, moved, () => undefined) ?? {}) : moved;
    after.set(moved.id, dequal(joined, record) ? record : patched(joined, policy.tidy?.(joined) ?? {}));
  }
  return [...new Set([...before.keys(), ...after.keys()])]
    .map((id): StagedChange => ({ entity, id, previous: before.get(id), next: after.get(id) }))
    .filter(({ previous, next }) => previous !== next);
}

/** Works out a merge, or throws a `Refusal`. Nothing is staged, and there is no plan for a merge that is already done. */
export async function planMerge(
  read: IndexedReader,
  request: MergeRequest,
  now: Instant,
): Promise<MergePlan | undefined> {
  const { entity, keptId, mergedId, fromDuplicate } = request;
  if (keptId === mergedId) refuse("merge_with_itself", "mergedId");
  const ids = await retiredIds(read);
  if ((ids.get(keptId) ?? keptId) === (ids.get(mergedId) ?? mergedId)) return undefined;
  const kept = (await read.get(entity, keptId)) ?? refuse("not_found", "keptId");
  const duplicate = (await read.get(entity, mergedId)) ?? refuse("not_found", "mergedId");
  const merge: Merge = { entity, kept, duplicate, result: mergedRecord(entity, kept, duplicate, fromDuplicate) };

  const all = await sidesOfEveryEntity(read, merge);
  const earlier = [...ids.keys()];
  ids.set(mergedId, keptId);
  const retired = all.flatMap((sides) => renameDerivedIds(sides, merge, ids));
  // Earlier merges are found by the ids that they retired, so those stay as they are.
  for (const id of earlier) ids.delete(id);

  const gone = all.flatMap(({ kept: own, duplicate: others, leftOut }) => [
    ...leftOut,
    ...[...own, ...others].filter(({ id }) => retired.includes(id)),
  ]);
  return {
    changes: [
      ...all.flatMap((sides) => changesOf(sides, ids)),
      { entity, id: keptId, previous: kept, next: merge.result },
      { entity, id: mergedId, previous: duplicate, next: undefined },
    ],
    record: create("recordMerge", {
      ...{ entity, name: duplicate.name, keptId, mergedId, at: now },
      mergedRecord: { ...duplicate, ...(gone.length > 0 && { parts: gone }) },
      formerIds: retired.length > 0 ? Object.fromEntries(retired.map((id) => [id, ids.get(id)!])) : undefined,
    }),
  };
}
