import { refuse } from "../common/refusal";
import type { Row } from "./declaration";
import { declarationOf, ENTITY_NAMES, type EntityName } from "./entities";
import type { Reader } from "./rules";

/** Refuses to delete a record that others point to. Entities that declare groups are looked for in `group`. */
export async function requireUnused(read: Reader, target: EntityName, id: string, group?: string): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const { references = {}, groups } = declarationOf(entity);
    const fields = Object.keys(references).filter((field) => references[field] === target);
    if (fields.length === 0 || (groups && !group)) continue;
    const records = (await read.list(entity, groups ? group : entity)) as readonly Row[];
    if (records.some((record) => fields.some((field) => record[field] === id))) refuse("in_use");
  }
}
