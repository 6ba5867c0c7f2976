// Brings what an earlier release wrote into today's shape. What already has today's shape comes back unchanged, so the
// server and the devices can run these on anything, as often as they like, without knowing which release wrote it.
import { dequal } from "dequal";
import { z } from "zod";
import { filterKeys } from "../common/lists";
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import type { Viewer } from "../model/roles";
import { declarationOf, isEntityName } from "../registry/entities";
import { mayReadField } from "./access";

type Fields = Record<string, unknown>;
type Conversion = (value: never) => unknown;

function replaceFormerFields<T extends Fields>(
  entity: EntityName,
  given: T,
  valueOf: (convert: Conversion, value: unknown) => unknown,
): T {
  let fields: Fields = given;
  for (const [former, successors] of Object.entries(declarationOf(entity).upgrade?.former ?? {})) {
    if (!Object.hasOwn(fields, former)) continue;
    const { [former]: value, ...others } = fields;
    const replacements = Object.entries(successors).map(([field, convert]) => [field, valueOf(convert!, value)]);
    // A value that is already under a successor's name stands. Checksums depend on the order of a record's fields, so
    // the order changes only if a value does.
    const replaced = { ...others, ...(Object.fromEntries(replacements) as Fields), ...others };
    if (!dequal(replaced, fields)) fields = replaced;
  }
  return fields as T;
}

/** Upgrades some of a record's fields, such as an op's payload. Null, which clears a field, clears its successors. */
export const upgradeFields = <T extends Fields>(entity: EntityName, fields: T): T =>
  replaceFormerFields(entity, fields, (convert, value) => (value === null ? null : (convert(value as never) ?? null)));

/** Moves what is kept under each former field's name, such as the time of its last edit, to its successors' names. */
export const upgradeFieldNames = <T extends Fields>(entity: EntityName, byField: T): T =>
  replaceFormerFields(entity, byField, (_, value) => value);

const defaultsBySchema = new WeakMap<z.ZodObject, Record<string, () => unknown>>();

/** How to work out each field that every record has today, and that an earlier release's record may lack. */
export function fillersOf(entity: EntityName): Partial<Record<string, (record: Row) => unknown>> {
  const { schema, upgrade } = declarationOf(entity);
  let defaults = defaultsBySchema.get(schema);
  if (!defaults) {
    defaults = {};
    for (const [field, type] of Object.entries(schema.shape))
      if (type instanceof z.ZodDefault) defaults[field] = () => type.parse(undefined);
    defaultsBySchema.set(schema, defaults);
  }
  return upgrade?.added ? { ...defaults, ...upgrade.added } : defaults;
}

/** One of a `refusedAct`'s items. It may have been refused for a value that cannot be converted, which then stays. */
function upgradeKeptOp(item: Fields): Fields {
  const { op, lost } = item as { op: { entity: string; payload: Fields }; lost?: Fields };
  if (!isEntityName(op.entity)) return item;
  try {
    const payload = upgradeFields(op.entity, op.payload);
    return { ...item, op: { ...op, payload }, ...(lost && { lost: upgradeFields(op.entity, lost) }) };
  } catch (error) {
    if (error instanceof TypeError || error instanceof RangeError) return item;
    throw error;
  }
}

/** Upgrades a whole stored record. A device gives its `viewer`, so that it gains no field that it would not be sent. */
export function upgradeRecord(entity: EntityName, stored: Row, viewer?: Viewer): Row {
  const mayHold = (field: string) => !viewer || mayReadField(viewer, entity, field);
  const record = filterKeys(upgradeFields(entity, stored), (field, value) => value !== null && mayHold(field)) as Row;
  for (const [field, fill] of Object.entries(fillersOf(entity))) {
    const value = record[field] === undefined && mayHold(field) ? fill!(record) : undefined;
    if (value !== undefined) record[field] = value;
  }
  if (entity === "refusedAct" && Array.isArray(record.items))
    record.items = (record.items as Fields[]).map(upgradeKeptOp);
  return record;
}
