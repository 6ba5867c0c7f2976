import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { outdatedClinics, refileClinic } from "../data/refile";
import { openSqlite, ROWS_PER_STATEMENT } from "../database/connect";
import { migrateInside } from "../database/migrate";
import type { Database } from "../database/tables";
import { fileStoreFor } from "../media/fileStore";
import { openConfigured } from "../installation";
import { embeddedPathOf, type Settings, StartupError } from "../settings";
import { SERVER_SUBJECTS } from "../subjects";
import { type BackupFile, openBackup } from "./backupFile";
import { type AnyRow, dataTablesOf, isEmbedded, tablesOf, untyped } from "./catalogue";
import { handOverKey } from "./certificateKey";
import { markClinicsRestored } from "./markRestored";

const BATCH_LENGTH = 4_000_000;

async function loadTable(db: Database, table: string, rows: AsyncIterable<AnyRow>): Promise<void> {
  let [batch, length] = [[] as AnyRow[], 0];
  const store = async () => {
    if (batch.length > 0) await untyped(db).insertInto(table).values(batch).execute();
    [batch, length] = [[], 0];
  };
  // The table is emptied first, because a migration may have put rows in it, such as a newly made key.
  await untyped(db).deleteFrom(table).execute();
  for await (const row of rows) {
    for (const value of Object.values(row)) length += String(value).length;
    if (batch.push(row) >= ROWS_PER_STATEMENT || length > BATCH_LENGTH) await store();
  }
  await store();
}

/** Rebuilds the tables as they were at the backup, fills them, and upgrades them, all in one transaction. */
const replaceContents = (pool: Database, backup: BackupFile): Promise<number> =>
  // The migrator cannot be given one of Kysely's own transactions.
  pool.connection().execute(async (db) => {
    await sql`begin`.execute(db);
    try {
      for (const table of (await tablesOf(db)).reverse()) await db.schema.dropTable(table).execute();
      await migrateInside(db, backup.manifest.migration);
      for (const table of await dataTablesOf(db)) await loadTable(db, table, backup.rows(table));
      await migrateInside(db);
      for (const id of await outdatedClinics(db)) await refileClinic(db, SERVER_SUBJECTS, id);
      const clinics = await markClinicsRestored({ subjects: SERVER_SUBJECTS, time: Date.now }, db);
      if (!isEmbedded(db)) await sql`analyze`.execute(db);
      await sql`commit`.execute(db);
      return clinics;
    } catch (error) {
      await sql`rollback`.execute(db);
      throw error;
    }
  });

/** A server that was started once and never used holds nothing worth keeping. Another program's tables do. */
async function holdsData(db: Database): Promise<boolean> {
  const tables = await tablesOf(db);
  if (!tables.includes("seal_keys")) return tables.length > 0;
  for (const table of ["users", "clinics"] as const)
    if (await db.selectFrom(table).select("id").limit(1).executeTakeFirst()) return true;
  return false;
}

const refuseOverwrite = (where: string) =>
  new StartupError(`There is already data ${where}. Add --force to replace it with the backup. Nothing was changed.`);

/** Leaving WAL mode folds the log into the file, and is only possible when no one else has it open. */
function requireUnused(path: string): void {
  const database = new Sqlite(path, { timeout: 500 });
  try {
    database.pragma("journal_mode = DELETE");
  } catch (error) {
    if ((error as { code?: string }).code === "SQLITE_BUSY")
      throw new StartupError("A server is using this data folder. Stop it first. Nothing was changed.");
  } finally {
    database.close();
  }
}

async function using<T>(db: Database, work: (db: Database) => Promise<T>): Promise<T> {
  return work(db).finally(() => db.destroy());
}

async function restoreFiles(settings: Settings, backup: BackupFile): Promise<void> {
  const files = await fileStoreFor(settings);
  for await (const [key, bytes] of backup.files()) await files.put(key, bytes);
}

export interface Restored {
  clinics: number;
  /** Where the embedded database that was replaced now is. */
  setAside?: string;
  /** Where the backup's `CERTIFICATE_KEY` now is, if the settings have another or none. */
  keyFile?: string;
}

/** Builds the new database beside the old one, which may be too damaged to open, and then swaps them. */
async function restoreEmbedded(settings: Settings, backup: BackupFile, force: boolean): Promise<Restored> {
  const path = embeddedPathOf(settings);
  const fresh = `${path}.restoring`;
  const isOccupied =
    existsSync(path) &&
    (await Promise.resolve()
      .then(() => using(openSqlite(path), holdsData))
      .catch(() => true));
  if (isOccupied && !force) throw refuseOverwrite(`in ${settings.DATA_DIR}`);
  if (existsSync(path)) requireUnused(path);

  const discard = async (file: string) => {
    for (const suffix of ["", "-wal", "-shm"]) await rm(file + suffix, { force: true });
  };
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  await discard(fresh);
  try {
    const clinics = await using(openSqlite(fresh), (db) => replaceContents(db, backup));
    await restoreFiles(settings, backup);
    const setAside = isOccupied ? `${path}.replaced-${Date.now()}` : undefined;
    for (const suffix of ["", "-wal"])
      if (setAside && existsSync(path + suffix)) await rename(path + suffix, setAside + suffix);
    await discard(path);
    await rename(fresh, path);
    return { clinics, setAside };
  } finally {
    await discard(fresh);
  }
}

const restorePostgres = (settings: Settings, backup: BackupFile, force: boolean): Promise<Restored> =>
  using(openConfigured(settings), async (db) => {
    if (!force && (await holdsData(db))) throw refuseOverwrite("at DATABASE_URL");
    await restoreFiles(settings, backup);
    return { clinics: await replaceContents(db, backup) };
  });

/** Replaces the installation's data with a backup's, whichever database either uses. */
export async function restoreBackup(settings: Settings, path: string, { force = false } = {}): Promise<Restored> {
  const backup = await openBackup(path);
  try {
    const restored = await (settings.DATABASE_URL ? restorePostgres : restoreEmbedded)(settings, backup, force);
    return { ...restored, keyFile: await handOverKey(settings, backup.certificateKey) };
  } finally {
    backup.close();
  }
}
