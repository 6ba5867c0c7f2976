import { z } from "zod";
import { filterKeys, remembered } from "../common/lists";
import { parseOrRefuse } from "../common/refusal";
import type { Declaration, Row } from "./declaration";
import { isBlank } from "./writes";

type Fields = Record<string, unknown>;
type Shapes = Pick<Declaration, "schema" | "derived">;

const isWorkedOut = (declaration: Shapes, field: string) =>
  field === "clinicId" || field === "authorId" || Object.hasOwn(declaration.derived, field);

/** The part of a record or payload that a sender decides. */
export const senderFields = (declaration: Shapes, fields: Fields): Fields =>
  filterKeys(fields, (field) => !isWorkedOut(declaration, field));

const partialSchemas = new WeakMap<Shapes, z.ZodObject>();

/**
 * The given fields in their stored spelling, with null for each blank one. Only these are checked: a device may not
 * hold the record's restricted fields.
 */
export function parseFields(declaration: Shapes, fields: Fields): Fields {
  const schema = remembered(partialSchemas, declaration, () => declaration.schema.partial());
  const parsed = parseOrRefuse(
    schema,
    filterKeys(fields, (_, value) => !isBlank(value)),
  );
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, isBlank(value) ? null : parsed[field]]),
  );
}

/** What a cleared field becomes: its default, or nothing. A required field cannot be cleared. */
export function clearedValue(declaration: Shapes, field: string): unknown {
  const { schema } = declaration;
  if (!Object.hasOwn(schema.shape, field)) return null;
  return parseOrRefuse(z.object({ [field]: schema.shape[field] as z.ZodType }), {})[field] ?? null;
}

/** A whole new record, checked and with its schema's defaults. */
export function parseRecord(declaration: Shapes, record: Fields): Row {
  const parsed = parseOrRefuse(declaration.schema, senderFields(declaration, record));
  return { ...parsed, ...filterKeys(record, (field) => isWorkedOut(declaration, field)) } as Row;
}
