import { chunks, groupBy } from "@equine/domain/common/lists";
import type { StagedChange } from "@equine/domain/engine/staging";
import { keyOf } from "@equine/domain/model/entities";
import type { Stamps } from "@equine/sync/merge";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database, Tables } from "../database/tables";
import { columnsOf, indexNamesOf, pastAfter, readPast } from "./filing";
import type { UnrestrictedReader } from "./unrestrictedReader";

const REWRITTEN = ["version", "data", "size", "stamps", "past", "place", "reach"] as const;

/** A record's new row, with the groups that it is in before and after. */
export interface Rewrite {
  row: Tables["records"];
  before: readonly string[];
  after: readonly string[];
}

const inOneOnly = ({ clinic_id, entity, id }: Tables["records"], one: readonly string[], other: readonly string[]) =>
  one.filter((name) => !other.includes(name)).map((name) => ({ clinic_id, name, entity, id }));

export async function storeRows(db: Database, rewrites: readonly Rewrite[]): Promise<void> {
  const rows = rewrites.map(({ row }) => row);
  const joined = rewrites.flatMap(({ row, before, after }) => inOneOnly(row, after, before));
  const left = rewrites.flatMap(({ row, before, after }) => inOneOnly(row, before, after));
  for (const batch of chunks(rows, ROWS_PER_STATEMENT)) {
    await db
      .insertInto("records")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(["clinic_id", "entity", "id"])
          .doUpdateSet(({ ref }) => Object.fromEntries(REWRITTEN.map((column) => [column, ref(`excluded.${column}`)]))),
      )
      .execute();
  }
  for (const batch of chunks(joined, ROWS_PER_STATEMENT)) await db.insertInto("record_groups").values(batch).execute();
  for (const fromOneGroup of groupBy(left, ({ entity, name }) => keyOf(entity, name)).values()) {
    for (const batch of chunks(fromOneGroup, ROWS_PER_STATEMENT)) {
      const { clinic_id, name, entity } = batch[0]!;
      const ids = batch.map(({ id }) => id);
      await db
        .deleteFrom("record_groups")
        .where((is) => is.and({ clinic_id, name, entity }))
        .where("id", "in", ids)
        .execute();
    }
  }
}

/** Writes the changes, each under the next version after `head`, and returns the new head. */
export async function storeChanges(
  db: Database,
  stored: UnrestrictedReader,
  head: number,
  changes: readonly StagedChange[],
  stamps: ReadonlyMap<string, Stamps>,
): Promise<number> {
  const rewrites: Rewrite[] = [];
  await stored.prefetch(changes);
  for (const { entity, id, previous, next } of changes) {
    const held = await stored.find(entity, id);
    const edited = stamps.get(keyOf(entity, id));
    const row = {
      clinic_id: stored.clinicId,
      entity,
      id,
      version: head + rewrites.length + 1,
      stamps: edited ? JSON.stringify(edited) : (held?.stamps ?? null),
      ...columnsOf(entity, next, pastAfter(entity, readPast(held?.past), previous, next)),
    };
    rewrites.push({ row, before: indexNamesOf(entity, previous), after: indexNamesOf(entity, next) });
  }
  await storeRows(db, rewrites);
  return head + rewrites.length;
}
