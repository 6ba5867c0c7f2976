// How the engine finds the record that a write is about. The server needs only its id, and a device needs a group.
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { unchecked } from "../model/reader";
import type { Readers } from "../model/rules";
import type { Write } from "../model/writes";
import { declarationOf, groupsOf, mainGroupOf } from "../registry/entities";

export async function findTarget(
  { entity, payload, seen, group = entity }: Write,
  { read, server }: Readers,
): Promise<Row | undefined> {
  if (server) return server.findAnywhere(entity, payload.id);
  // The record may have left its main group since the writer saw it, as a moved appointment does.
  for (const each of seen ? groupsOf(entity, seen) : [group]) {
    const found = await unchecked(read).get(entity, payload.id, each);
    if (found) return found;
  }
  return undefined;
}

/**
 * The record that already has the id of one being created. A device can look for it only now, because the new record's
 * main group depends on its defaults. In every other case `findTarget` has already looked.
 */
export async function findTwin(entity: EntityName, created: Row, { read, server }: Readers): Promise<Row | undefined> {
  if (server || !declarationOf(entity).groups) return undefined;
  return unchecked(read).get(entity, created.id, mainGroupOf(entity, created));
}
