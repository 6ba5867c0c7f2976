// Screens are offered by the same declarations that the server enforces.
import { mayReadEntity, mayWriteEntity } from "@equine/domain/engine/access";
import type { EntityName } from "@equine/domain/model/entities";
import { type Grant, holds, type Viewer } from "@equine/domain/model/roles";

export const readersOf = (entity: EntityName) => (viewer: Viewer) => mayReadEntity(viewer, entity);
export const writersOf = (entity: EntityName) => (viewer: Viewer) => mayWriteEntity(viewer, entity);
export const holdersOf =
  (...grants: Grant[]) =>
  (viewer: Viewer) =>
    holds(viewer, grants);
