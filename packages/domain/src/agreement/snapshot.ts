import { addTo } from "../common/lists";
import { visibleTo } from "../engine/access";
import type { Row } from "../model/declaration";
import type { EntityName, Stored } from "../model/entities";
import type { EntityIn, InGroup, Reader } from "../model/reader";
import type { Viewer } from "../model/roles";
import { groupsOf } from "../registry/entities";

/** One clinic's records at one moment, in memory. As a `Reader`, it lets the checks run the functions that screens run. */
export class Snapshot implements Reader {
  private readonly records = new Map<EntityName, Map<string, Row>>();
  private readonly groups = new Map<EntityName, Map<string, Row[]>>();

  constructor(records: Iterable<{ entity: EntityName; data: Row }>) {
    for (const { entity, data } of records) {
      if (!this.records.has(entity)) this.records.set(entity, new Map());
      this.records.get(entity)!.set(data.id, data);
    }
  }

  *[Symbol.iterator](): Iterator<{ entity: EntityName; data: Row }> {
    for (const [entity, records] of this.records) for (const data of records.values()) yield { entity, data };
  }

  all<E extends EntityName>(entity: E): Stored<E>[] {
    return [...(this.records.get(entity)?.values() ?? [])] as Stored<E>[];
  }

  find<E extends EntityName>(entity: E, id: string | undefined): Stored<E> | undefined {
    return this.records.get(entity)?.get(id ?? "") as Stored<E> | undefined;
  }

  async get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...[group = entity]: G
  ): Promise<Stored<E> | undefined> {
    const record = this.find(entity, id);
    return record && groupsOf(entity, record as Row).includes(group) ? record : undefined;
  }

  async list<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    ...[group = entity]: G
  ): Promise<readonly Stored<E>[]> {
    let groups = this.groups.get(entity);
    if (!groups) {
      this.groups.set(entity, (groups = new Map()));
      for (const record of this.all(entity) as Row[])
        for (const name of groupsOf(entity, record)) addTo(groups, name, record);
    }
    return (groups.get(group) ?? []) as Stored<E>[];
  }
}

/** The part of some records that a member's device would hold. */
export const seenBy = (viewer: Viewer, records: Iterable<{ entity: EntityName; data: Row }>): Snapshot =>
  new Snapshot(
    Array.from(records).flatMap(({ entity, data }) => {
      const visible = visibleTo(viewer, entity, data);
      return visible ? { entity, data: visible } : [];
    }),
  );
