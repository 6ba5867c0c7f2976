import { dequal } from "dequal";
import { newId } from "../common/ids";
import { filterKeys } from "../common/lists";
import type { Row } from "./declaration";
import type { EntityName, Input, Stored } from "./entities";

export const WRITE_KINDS = ["create", "update", "delete", "restore"] as const;

/** One change to one record. An update carries only the fields that change; null clears one. */
export interface Write<E extends EntityName = EntityName> {
  entity: E;
  op: (typeof WRITE_KINDS)[number];
  payload: { id: string } & Record<string, unknown>;
  /** The record that an update, a delete or a restore is about, as the writer saw it. A device looks for it in its groups. */
  seen?: Row;
  /** Where a device finds the record, when the writer has not read it. */
  group?: string;
  /** Writes with one `actId` land together or not at all. Those of one save that name no act form one together. */
  actId?: string;
  /** It may wait in review by itself, after the rest of its act has landed. */
  alone?: true;
  /** What the user's form showed for these fields, perhaps long before the write. The server compares the edit with it. */
  shown?: Record<string, unknown>;
}

export type Patch<E extends EntityName> = {
  [Field in keyof Stored<E>]?: Stored<E>[Field] | (Field extends keyof Input<E> ? Input<E>[Field] : never) | null;
};

/** A form's empty text and a script's null both mean that the field has no value. */
export const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === "string" && value.trim() === "");

export function create<E extends EntityName>(entity: E, fields: Patch<E>): Write<E> {
  const { id = newId(), ...given } = patched<Record<string, unknown>>({}, fields);
  return { entity, op: "create", payload: { ...given, id: id as string } };
}

export function update<E extends EntityName>(entity: E, record: Stored<E>, patch: Patch<E>): Write<E> {
  const row = record as Row;
  const changed = Object.entries(patch)
    .map(([field, value]) => [field, isBlank(value) ? null : value] as const)
    .filter(([field, value]) => !dequal(value, row[field] ?? null));
  return { entity, op: "update", payload: { ...Object.fromEntries(changed), id: row.id }, seen: row };
}

export function remove<E extends EntityName>(entity: E, record: Stored<E>): Write<E> {
  return { entity, op: "delete", payload: { id: record.id }, seen: record as Row };
}

/** Brings a deleted record back under its own id, with everything that its delete took. It undoes `remove`. */
export function restore<E extends EntityName>(entity: E, record: Stored<E>): Write<E> {
  return { entity, op: "restore", payload: record as Row, seen: record as Row };
}

/** Makes the writes one act, apart from the others of their save. */
export function asAct<W extends Write>(writes: readonly W[]): W[] {
  const actId = newId();
  return writes.map((write) => ({ ...write, actId }));
}

/** Makes each write an act of its own, for a save of many unrelated things, of which one may fail without the rest. */
export const separately = <W extends Write>(writes: readonly W[]): W[] => writes.flatMap((write) => asAct([write]));

/** Marks a stock movement, which the server may refuse without refusing what was done to the horse. */
export const alone = <W extends Write>(write: W): W => ({ ...write, alone: true });

export const createOrUpdate = <E extends EntityName>(
  entity: E,
  record: Stored<E> | undefined,
  fields: Patch<E>,
): Write<E> => (record ? update(entity, record, fields) : create(entity, fields));

export const patched = <T extends Record<string, unknown>>(record: T, patch: Record<string, unknown>): T =>
  filterKeys({ ...record, ...patch }, (_, value) => value !== undefined && value !== null) as T;

/** The fields that differ, with the values that `next` gives them; null where it has none. */
export function changedFields(
  previous: Record<string, unknown>,
  next: Record<string, unknown>,
): Record<string, unknown> {
  const changed = filterKeys(next, (field, value) => !dequal(previous[field], value));
  for (const field of Object.keys(previous))
    if (next[field] === undefined && previous[field] !== undefined) changed[field] = null;
  return changed;
}
