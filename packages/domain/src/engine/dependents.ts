import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { unchecked } from "../model/reader";
import type { Reader } from "../model/rules";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";

/** The records that point to this one. Entities that declare groups are looked for in `group`. */
export async function referencesTo(read: Reader, target: EntityName, id: string, group?: string): Promise<Row[]> {
  const found: Row[] = [];
  for (const entity of ENTITY_NAMES) {
    const { references = {}, groups } = declarationOf(entity);
    const fields = Object.keys(references).filter((field) => references[field] === target);
    if (fields.length === 0 || (groups && !group)) continue;
    const records = await unchecked(read).list(entity, groups ? group : entity);
    found.push(...records.filter((record) => fields.some((field) => record[field] === id)));
  }
  return found;
}
