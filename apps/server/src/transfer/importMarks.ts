import { chunks, sortBy } from "@equine/domain/common/lists";
import { IDENTITIES } from "@equine/domain/transfer/importing/identities";
import type { Mark, Past } from "@equine/domain/transfer/importing/memory";
import type { Database } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    /** Hashes of imported rows, so that a row is recognised after its record has changed or gone. */
    import_marks: { clinic_id: string; mark: string; record_id: string };
  }
}

/** Marks have three short columns, so many fit in a statement, and each statement waits for the disk. */
const MARKS_PER_STATEMENT = 2000;

export async function pastOf(db: Database, clinicId: string): Promise<Past> {
  const marks = await db.selectFrom("import_marks").selectAll().where("clinic_id", "=", clinicId).execute();
  const deleted = await db
    .selectFrom("records")
    .select("id")
    .where("clinic_id", "=", clinicId)
    .where("entity", "in", Object.keys(IDENTITIES))
    .where("data", "is", null)
    .execute();
  return { marks: marks.map(({ mark, record_id }) => [mark, record_id]), deletedIds: deleted.map(({ id }) => id) };
}

export async function storeMarks(db: Database, clinic_id: string, marks: readonly Mark[]): Promise<void> {
  for (const batch of chunks(
    sortBy(marks, ([mark]) => mark),
    MARKS_PER_STATEMENT,
  )) {
    await db
      .insertInto("import_marks")
      .values(batch.map(([mark, record_id]) => ({ clinic_id, mark, record_id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
