// Rewrites a write that was made with no signal as its sender would have made it, had they seen today's records.
import { filterKeys } from "../common/lists";
import type { Problem } from "../common/refusal";
import type { Row } from "../model/declaration";
import type { EntityName, Stored } from "../model/entities";
import { MERGEABLE, retiredIds, withIdsReplaced } from "../model/merging";
import { type ServerReader, unchecked } from "../model/reader";
import type { Viewer } from "../model/roles";
import { parseFields, senderFields } from "../model/validation";
import type { Write } from "../model/writes";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { mergePolicyOf } from "../registry/mergeBook";
import { audienceOf, maySee, mayWriteEntity } from "./access";
import { ownGroupOf } from "./dependents";

type Fields = Record<string, unknown>;
export type SentWrite = Pick<Write, "entity" | "op" | "payload"> & { was?: Fields | undefined };

/** The ids that a device would derive from this retired id, such as a merged client's charges, with today's. */
async function idsDerivedFrom(read: ServerReader, retired: string, keptId: string): Promise<[string, string][]> {
  const toRetired = new Map([[keptId, retired]]);
  const pairs: [string, string][] = [];
  for (const entity of ENTITY_NAMES) {
    const idOf = mergePolicyOf(entity)?.idOf;
    for (const target of idOf ? MERGEABLE : []) {
      for (const record of await unchecked(read).list(entity, ownGroupOf(target, keptId)))
        pairs.push([idOf!(withIdsReplaced(record as Stored<EntityName>, toRetired)), record.id]);
    }
  }
  return pairs;
}

/** The write with each retired id replaced. A delete keeps its own, since its sender did not mean the kept record. */
async function withKeptIds<W extends SentWrite>(read: ServerReader, write: W): Promise<W> {
  const retired = await retiredIds(read);
  const text = retired.size > 0 ? JSON.stringify([write.payload, write.was]) : "";
  const named = [...new Set(text.match(/[0-9a-f-]{36}/g))].filter((id) => retired.has(id));
  if (named.length === 0) return write;
  const ids = new Map(named.map((id) => [id, retired.get(id)!]));
  // Only a record of the client's or the horse's own, such as a draft invoice, lists such ids.
  for (const id of named.filter((each) => each === write.payload.clientId))
    for (const [derived, today] of await idsDerivedFrom(read, id, retired.get(id)!)) ids.set(derived, today);

  const { id } = write.payload;
  const payload = withIdsReplaced(write.payload, ids);
  if (write.op === "delete") payload.id = id;
  let { was } = write;
  // A script's edit of the duplicate was made in sight of the duplicate, and not of the kept record.
  if (write.op === "update" && !was && payload.id !== id)
    was = (await read.list("recordMerge")).find(({ mergedId }) => mergedId === id)?.mergedRecord;
  const declaration = declarationOf(write.entity);
  const tidy = mergePolicyOf(write.entity)?.tidy?.(parseFields(declaration, senderFields(declaration, payload)));
  return { ...write, payload: { ...payload, ...tidy }, was: withIdsReplaced(was, ids) };
}

/**
 * Points a pushed write at the records that merges have kept, and lets its entity's policy settle it against edits
 * that its sender had not seen. The result is applied like any write, and `flags` are added to its verdict.
 * `contested` holds the standing values of the fields that the policy merged in part and left to the later edit.
 */
export async function broughtUpToDate<W extends SentWrite>(
  read: ServerReader,
  sent: W,
  viewer: Viewer,
): Promise<{ write: W; flags: Problem[]; contested?: Fields }> {
  const flags: Problem[] = [];
  const { entity } = sent;
  if (!mayWriteEntity(viewer, entity)) return { write: sent, flags };
  let write = await withKeptIds(read, sent);
  const policy = mergePolicyOf(entity);
  if (!policy?.settle || (write.op !== "create" && write.op !== "update")) return { write, flags };

  const current = (await read.findAnywhere(entity, write.payload.id)) as Row | undefined;
  if (current ? !maySee(viewer, entity, audienceOf(entity, current)) : write.op === "update") return { write, flags };
  if (current && write.op === "create") {
    if (!policy.twins) return { write, flags };
    // Two people started the same record, so each is taken to have edited an empty one.
    write = { ...write, op: "update", was: {} };
  }

  const declaration = declarationOf(entity);
  const values = parseFields(declaration, senderFields(declaration, write.payload));
  const edit = { current: current as Stored<EntityName> | undefined, values, was: write.was };
  const settled = await policy.settle(edit, { read, userId: viewer.userId, flag: (problem) => flags.push(problem) });
  const {
    prevail = {},
    contest,
    drop = [],
  } = (settled ?? {}) as { prevail?: Fields; contest?: Fields; drop?: string[] };
  const payload = filterKeys({ ...write.payload, ...contest, ...prevail }, (field) => !drop.includes(field));
  // An edit that was made in sight of the current value always wins, so that is how a value is made to prevail.
  const inSight = Object.keys(prevail).map((field) => [field, current?.[field] ?? null]);
  const was = current && inSight.length > 0 ? { ...(write.was ?? current), ...Object.fromEntries(inSight) } : write.was;
  const contested = contest && current && filterKeys(current, (field) => field in contest);
  return { write: { ...write, payload, was }, flags, contested };
}
