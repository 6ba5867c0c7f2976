import * as billing from "../billing/entities";
import * as clinic from "../clinic/entities";
import * as directory from "../directory/entities";
import * as documents from "../documents/entities";
import * as kit from "../kit/entities";
import type { Declaration, Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import * as records from "../records/entities";
import * as reproduction from "../reproduction/entities";
import * as schedule from "../schedule/entities";
import * as sharing from "../sharing/entities";
import * as team from "../team/entities";
import * as transfer from "../transfer/entities";

/** One above the last release's as soon as any declaration differs from that release's. Stores then upgrade themselves. */
export const SCHEMA_VERSION = 3;

const entities = {
  ...clinic,
  ...team,
  ...directory,
  ...records,
  ...schedule,
  ...billing,
  ...kit,
  ...documents,
  ...reproduction,
  ...sharing,
  ...transfer,
};

type Declared = typeof entities;

declare module "../model/entities" {
  interface Entities extends Declared {}
}

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];

export const isEntityName = (name: unknown): name is EntityName =>
  typeof name === "string" && Object.hasOwn(entities, name);

/** The declaration with its record type erased, for the machinery that treats every entity alike. */
export const declarationOf = (entity: EntityName) => entities[entity] as unknown as Declaration;

export function groupsOf(entity: EntityName, record: Row): string[] {
  const declaration = declarationOf(entity);
  return declaration.groups ? declaration.groups(record).filter((group) => typeof group === "string") : [entity];
}

export const mainGroupOf = (entity: EntityName, record: Row): string => groupsOf(entity, record)[0] ?? entity;

export const mediaOf = (entity: EntityName, record: Record<string, unknown>): string[] =>
  declarationOf(entity)
    .media?.flatMap((field) => record[field])
    .filter((uri) => typeof uri === "string") ?? [];
