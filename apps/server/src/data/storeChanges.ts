import { chunks, groupBy } from "@equine/domain/common/lists";
import type { StagedChange } from "@equine/domain/engine/staging";
import { keyOf } from "@equine/domain/model/entities";
import type { Stamps } from "@equine/sync/merge";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database, Tables } from "../database/tables";
import { indexNamesOf, pastAfter, downloadOrderOf, reachOf, readPast } from "./filing";
import type { UnrestrictedReader } from "./unrestrictedReader";

const REWRITTEN = ["version", "data", "size", "stamps", "past", "place", "reach"] as const;

/** Writes the changes, each under the next version after `head`, and returns the new head. */
export async function storeChanges(
  db: Database,
  stored: UnrestrictedReader,
  head: number,
  changes: readonly StagedChange[],
  stamps: ReadonlyMap<string, Stamps>,
): Promise<number> {
  const clinic_id = stored.clinicId;
  const rows: Tables["records"][] = [];
  const joined: Tables["record_groups"][] = [];
  const left: Tables["record_groups"][] = [];
  await stored.prefetch(changes);

  for (const { entity, id, previous, next } of changes) {
    const held = await stored.find(entity, id);
    const past = pastAfter(entity, readPast(held?.past), previous, next);
    const data = next ? JSON.stringify(next) : null;
    const edited = stamps.get(keyOf(entity, id));
    rows.push({
      clinic_id,
      entity,
      id,
      version: head + rows.length + 1,
      data,
      size: data?.length ?? 0,
      stamps: edited ? JSON.stringify(edited) : (held?.stamps ?? null),
      past: past.groups.length + past.audiences.length > 0 ? JSON.stringify(past) : null,
      place: downloadOrderOf(entity, next),
      reach: reachOf(entity, next, past),
    });
    const [before, after] = [indexNamesOf(entity, previous), indexNamesOf(entity, next)];
    for (const name of after) if (!before.includes(name)) joined.push({ clinic_id, name, entity, id });
    for (const name of before) if (!after.includes(name)) left.push({ clinic_id, name, entity, id });
  }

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
      const { name, entity } = batch[0]!;
      const ids = batch.map(({ id }) => id);
      await db
        .deleteFrom("record_groups")
        .where((is) => is.and({ clinic_id, name, entity }))
        .where("id", "in", ids)
        .execute();
    }
  }
  return head + rows.length;
}
