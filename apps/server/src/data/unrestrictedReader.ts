import { chunks, groupBy } from "@equine/domain/common/lists";
import type { Dependent, IndexedReader } from "@equine/domain/engine/dependents";
import type { Row } from "@equine/domain/model/declaration";
import { type EntityName, keyOf, type Stored } from "@equine/domain/model/entities";
import type { EntityIn, InGroup } from "@equine/domain/model/reader";
import { groupsOf } from "@equine/domain/registry/entities";
import { sql } from "kysely";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database, Tables } from "../database/tables";
import { noteWholeRecord } from "./disclosure";

export interface Held {
  /** Absent for a deleted record. */
  record: Row | undefined;
  stamps: string | null;
  past: string | null;
}

type HeldRow = Pick<Tables["records"], "id" | "data" | "stamps" | "past">;

/**
 * One clinic's records, whoever is asking. A route reads through `ClinicReader`, and turns to this only for work that
 * needs more than its caller may see. It remembers what it has read.
 */
export class UnrestrictedReader implements IndexedReader {
  /** Undefined where the record is known never to have existed. */
  private readonly held = new Map<string, Held | undefined>();
  private readonly lists = new Map<string, readonly Row[]>();

  constructor(
    private readonly db: Database,
    readonly clinicId: string,
    /** Why the caller's rights do not apply, for whoever reviews the code that asks. */
    readonly reason: string,
  ) {}

  async get<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    id: string,
    ...[group = entity]: G
  ): Promise<Stored<E> | undefined> {
    const record = (await this.find(entity, id))?.record;
    return record && groupsOf(entity, record).includes(group) ? (record as Stored<E>) : undefined;
  }

  async findAnywhere<E extends EntityName>(entity: E, id: string): Promise<Stored<E> | undefined> {
    return (await this.find(entity, id))?.record as Stored<E> | undefined;
  }

  async find(entity: EntityName, id: string): Promise<Held | undefined> {
    if (!this.held.has(keyOf(entity, id))) await this.prefetch([{ entity, id }]);
    return this.held.get(keyOf(entity, id));
  }

  /** Reads many records in a few statements, ahead of code that will ask for them one by one. */
  async prefetch(wanted: readonly { entity: EntityName; id: string }[]): Promise<void> {
    const missing = wanted.filter(({ entity, id }) => !this.held.has(keyOf(entity, id)));
    for (const [entity, keys] of groupBy(missing, (key) => key.entity)) {
      for (const batch of chunks(keys, ROWS_PER_STATEMENT)) {
        const ids = batch.map(({ id }) => id);
        // Rules ask for single records by the thousand, and the query builder would cost more than the read.
        const { rows } = await sql<HeldRow>`select id, data, stamps, past from records
          where clinic_id = ${this.clinicId} and entity = ${entity} and id in (${sql.join(ids)})`.execute(this.db);
        for (const row of rows) this.hold(entity, row);
        for (const id of ids) if (!this.held.has(keyOf(entity, id))) this.held.set(keyOf(entity, id), undefined);
      }
    }
  }

  async list<E extends EntityIn<G[0]>, const G extends InGroup>(
    entity: E,
    ...[group = entity]: G
  ): Promise<readonly Stored<E>[]> {
    let records = this.lists.get(keyOf(entity, group));
    if (!records) {
      // Two steps, since SQLite would otherwise choose to scan every record of the entity.
      const keys = await this.keysInGroup(group).where("entity", "=", entity).execute();
      await this.prefetch(keys.map(({ id }) => ({ entity, id })));
      records = keys.flatMap(({ id }) => this.held.get(keyOf(entity, id))?.record ?? []);
      this.lists.set(keyOf(entity, group), records);
    }
    return records as readonly Stored<E>[];
  }

  /** The records of any entity that show a file or point to a record. See `indexNamesOf`. */
  async indexedUnder(key: string): Promise<Dependent[]> {
    const keys = (await this.keysInGroup(key).execute()) as { entity: EntityName; id: string }[];
    await this.prefetch(keys);
    return keys.flatMap(({ entity, id }) => {
      const record = this.held.get(keyOf(entity, id))?.record;
      return record ? [{ entity, record }] : [];
    });
  }

  private keysInGroup(name: string) {
    return this.db
      .selectFrom("record_groups")
      .select(["entity", "id"])
      .where("clinic_id", "=", this.clinicId)
      .where("name", "=", name);
  }

  private hold(entity: EntityName, { id, data, stamps, past }: HeldRow): void {
    if (this.held.has(keyOf(entity, id))) return;
    const record = data ? (JSON.parse(data) as Row) : undefined;
    noteWholeRecord(entity, record);
    this.held.set(keyOf(entity, id), { record, stamps, past });
  }
}
