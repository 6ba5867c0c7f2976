import { ENTITY_NAMES } from "@equine/domain/registry/entities";
import Sqlite from "better-sqlite3";
import { overSqlite } from "../database/connect";
import type { Database } from "../database/tables";
import { recordPages } from "./recordPages";

interface Copied {
  entity: string;
  id: string;
  data: string | null;
}

/**
 * A clinic's records at one moment, in a temporary database that goes when it is destroyed. Nobody is kept waiting:
 * the records are copied while they may change, and then one statement reads all that changed meanwhile.
 */
export async function snapshotOf(db: Database, clinicId: string): Promise<Database> {
  // A database with no name lives in a file that SQLite deletes, even after a crash.
  const file = new Sqlite("");
  try {
    file.exec("create table records (clinic_id, entity, id, data, size, primary key (clinic_id, entity, id))");
    const insert = file.prepare("insert or replace into records values (?, ?, ?, ?, ?)");
    const copy = file.transaction((rows: Copied[]) => {
      for (const { entity, id, data } of rows) insert.run(clinicId, entity, id, data, data?.length ?? 0);
    });
    const { version } = await db
      .selectFrom("clinics")
      .select("version")
      .where("id", "=", clinicId)
      .executeTakeFirstOrThrow();
    for (const entity of ENTITY_NAMES)
      for await (const page of recordPages(db, clinicId, entity))
        copy(page.map((record) => ({ entity, id: record.id, data: JSON.stringify(record) })));
    const changed = db.selectFrom("records").select(["entity", "id", "data"]).where("clinic_id", "=", clinicId);
    copy(await changed.where("version", ">", version).execute());
    return overSqlite(file);
  } catch (error) {
    file.close();
    throw error;
  }
}
