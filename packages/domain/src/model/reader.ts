import type { Row } from "./declaration";
import type { Entities, EntityName, Stored } from "./entities";

/** The groups that the entity's declaration names. It is `never` for an entity that declares none. */
export type GroupOf<E extends EntityName> = NonNullable<Entities[E]["types"]>["group"];

/** The entities of which one group, named after the entity, holds every record. They are read without a group. */
export type WholeEntity = {
  [E in EntityName]: [GroupOf<E>] extends [never] ? E : E extends GroupOf<E> ? E : never;
}[EntityName];

/** The entities that can be read in this group. */
export type EntityIn<Group extends string | undefined> = [Group] extends [undefined]
  ? WholeEntity
  : { [E in EntityName]: [Group] extends [GroupOf<E>] ? E : never }[EntityName];

/** The last argument of a read. It is a tuple so that a group which may be undefined does not pass for a group. */
export type InGroup = readonly [group?: string];

/**
 * How rules and screens see the clinic's records. A read looks in one group and nowhere else, on a device, on the
 * server and in tests alike. It does not compile unless the entity's declaration files records in that kind of group.
 */
export interface Reader {
  get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...group: G
  ): Promise<Stored<E> | undefined>;
  list<E extends EntityIn<G[0]>, const G extends InGroup>(entity: E, ...group: G): Promise<readonly Stored<E>[]>;
}

/** Adds what only the server can answer, since it indexes every record. */
export interface ServerReader extends Reader {
  /** Finds a record by its id alone, in whichever group it is. */
  findAnywhere<E extends EntityName>(entity: E, id: string): Promise<Stored<E> | undefined>;
}

interface UncheckedReader {
  get(entity: EntityName, id: string, group?: string): Promise<Row | undefined>;
  list(entity: EntityName, group?: string): Promise<readonly Row[]>;
}

/** For machinery that treats every entity alike, and takes its groups from a record or from a stored op. */
export const unchecked = (read: Reader) => read as UncheckedReader;
