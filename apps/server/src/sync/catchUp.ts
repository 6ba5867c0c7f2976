// After an upgrade of the server or of an app, a device downloads again only the entities that the upgrade affects.
import { isInAudience, mayReadEntity, mayReadField } from "@equine/domain/engine/access";
import type { Audience } from "@equine/domain/model/declaration";
import { declarationOf, ENTITY_NAMES, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { EntityName } from "@equine/domain/model/entities";
import { holds, type Viewer } from "@equine/domain/model/roles";
import { audienceFingerprintOf, RELEASES, type Summary } from "../data/releases";
import type { Cursor } from "./cursor";

/** Whether a device may hold a record that has, or once had, one of these audiences. */
export type MayHold = (entity: EntityName, audiences: readonly Audience[]) => boolean;

export interface CatchUp {
  entities: EntityName[];
  /** Judged by the declarations under which the device last pulled. */
  mayHold: MayHold;
}

export const isBehind = (cursor: Cursor, appSchema: number): boolean =>
  cursor.serverSchema < SCHEMA_VERSION || cursor.appSchema < appSchema;

/** Fields that only one of the two releases has do not count, since the device's own upgrade adds or removes them. */
function seesOtherFields(viewer: Viewer, entity: EntityName, { fields, restricted }: Summary): boolean {
  const { schema, derived } = declarationOf(entity);
  return Object.keys({ ...schema.shape, ...derived }).some((field) => {
    const grants = restricted[field];
    return field in fields && (!grants || holds(viewer, grants)) !== mayReadField(viewer, entity, field);
  });
}

/** The entities that the older app skipped as unknown, and those of which the viewer now sees more or less. */
export function catchUpFor(cursor: Cursor, appSchema: number, viewer: Viewer): CatchUp {
  const wereReadable = new Set<EntityName>();
  const haveNewAudience = new Set<EntityName>();
  const haveNewRights = new Set<EntityName>();
  // A vet sees everything under any declarations.
  const served = cursor.serverSchema < SCHEMA_VERSION && viewer.role !== "vet" ? RELEASES[cursor.serverSchema] : {};
  for (const entity of ENTITY_NAMES) {
    const was = served?.[entity];
    if (!was) continue;
    const wasReadable = holds(viewer, was.read);
    if (wasReadable) wereReadable.add(entity);
    if (wasReadable && was.audience !== audienceFingerprintOf(entity)) haveNewAudience.add(entity);
    if (wasReadable !== mayReadEntity(viewer, entity) || (wasReadable && seesOtherFields(viewer, entity, was)))
      haveNewRights.add(entity);
  }
  const wasSkipped = (entity: EntityName) =>
    cursor.appSchema < appSchema && !RELEASES[cursor.appSchema]?.[entity] && mayReadEntity(viewer, entity);
  return {
    entities: ENTITY_NAMES.filter(
      (entity) => wasSkipped(entity) || haveNewAudience.has(entity) || haveNewRights.has(entity),
    ),
    // The earlier `audience` function is gone, so where it has changed any record in the viewer's reach may be held.
    mayHold: (entity, audiences) =>
      haveNewAudience.has(entity) ||
      (wereReadable.has(entity) && audiences.some((audience) => isInAudience(viewer, audience))),
  };
}
