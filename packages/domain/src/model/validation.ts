import { z } from "zod";
import { filterKeys } from "../common/lists";
import { parseOrRefuse } from "../common/refusal";
import type { Row } from "./declaration";
import { declarationOf, type EntityName } from "./entities";
import { isBlank } from "./writes";

type Fields = Record<string, unknown>;

const isWorkedOut = (entity: EntityName, field: string) =>
  field === "clinicId" || field === "authorId" || Object.hasOwn(declarationOf(entity).derived, field);

/** The part of a record or payload that a sender decides. */
export const senderFields = (entity: EntityName, fields: Fields): Fields =>
  filterKeys(fields, (field) => !isWorkedOut(entity, field));

const partialSchemas = new Map<EntityName, z.ZodObject>();

/**
 * The given fields in their stored spelling, with null for each blank one. Only these are checked: a device may not
 * hold the record's restricted fields.
 */
export function parseFields(entity: EntityName, fields: Fields): Fields {
  let schema = partialSchemas.get(entity);
  if (!schema) partialSchemas.set(entity, (schema = declarationOf(entity).schema.partial()));
  const parsed = parseOrRefuse(
    schema,
    filterKeys(fields, (_, value) => !isBlank(value)),
  );
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, isBlank(value) ? null : parsed[field]]),
  );
}

/** What a cleared field becomes: its default, or nothing. A required field cannot be cleared. */
export function clearedValue(entity: EntityName, field: string): unknown {
  const { schema } = declarationOf(entity);
  if (!Object.hasOwn(schema.shape, field)) return null;
  return parseOrRefuse(z.object({ [field]: schema.shape[field] as z.ZodType }), {})[field] ?? null;
}

/** A whole new record, checked and with its schema's defaults. */
export function parseRecord(entity: EntityName, record: Fields): Row {
  const parsed = parseOrRefuse(declarationOf(entity).schema, senderFields(entity, record));
  return { ...parsed, ...filterKeys(record, (field) => isWorkedOut(entity, field)) } as Row;
}
