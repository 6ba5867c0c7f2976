import { filterKeys } from "../common/lists";
import type { Audience, Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { holds, isFreeRole, type Viewer } from "../model/roles";
import { declarationOf } from "../registry/entities";

export const audienceOf = (entity: EntityName, record: Row): Audience => declarationOf(entity).audience?.(record) ?? {};

export function isInAudience(viewer: Viewer, audience: Audience): boolean {
  if (viewer.role === "vet") return true;
  if (audience.vetOnly) return audience.userId === viewer.userId;
  if (!isFreeRole(viewer.role) || audience.everyone || audience.userId === viewer.userId) return true;
  if (audience.clientId) return viewer.role === "owner" && audience.clientId === viewer.clientId;
  return audience.horseId !== undefined && viewer.horseIds.includes(audience.horseId);
}

export const mayReadEntity = (viewer: Viewer, entity: EntityName): boolean => holds(viewer, declarationOf(entity).read);

export const maySee = (viewer: Viewer, entity: EntityName, audience: Audience): boolean =>
  mayReadEntity(viewer, entity) && isInAudience(viewer, audience);

export function mayReadField(viewer: Viewer, entity: EntityName, field: string): boolean {
  const { restricted } = declarationOf(entity);
  const grants = restricted && Object.hasOwn(restricted, field) ? restricted[field] : undefined;
  return !grants || holds(viewer, grants);
}

/** The record as this viewer may see it: without restricted fields, or not at all. */
export function visibleTo(viewer: Viewer, entity: EntityName, record: Row): Row | undefined {
  if (!maySee(viewer, entity, audienceOf(entity, record))) return undefined;
  if (viewer.role === "vet" || !declarationOf(entity).restricted) return record;
  return filterKeys(record, (field) => mayReadField(viewer, entity, field)) as Row;
}

/** Whether the viewer may write records of this kind. Screens ask this to decide which actions to offer. */
export function mayWriteEntity(viewer: Viewer, entity: EntityName): boolean {
  const { write } = declarationOf(entity);
  return write !== "server" && holds(viewer, write);
}
