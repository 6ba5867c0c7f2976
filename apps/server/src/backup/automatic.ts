// The embedded database's own backups. They leave out the files, which are never changed and lie beside them, and the
// certificates' key, which would protect nothing if it lay beside the database.
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { MINUTE_MS } from "@equine/domain/common/time";
import { outdatedClinics } from "../data/refile";
import { openSqlite } from "../database/connect";
import { MIGRATION_NAMES } from "../database/migrate";
import type { Database } from "../database/tables";
import { embeddedPathOf, type Settings } from "../settings";
import { writeBackup } from "./backup";
import { migrationsRun } from "./catalogue";

const UPGRADES_KEPT = 3;
const CHECK_EVERY_MS = 30 * MINUTE_MS;
const FIRST_CHECK_MS = 5 * MINUTE_MS;

async function backUpOnce(settings: Settings, kind: string, stamp: string, kept: number): Promise<void> {
  const folder = join(settings.DATA_DIR, "backups");
  const name = `${kind}-${stamp}.zip`;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await readdir(folder)).filter((file) => file.startsWith(`${kind}-`)).sort();
  if (earlier.includes(name)) return;
  // The backup opens its own connection, since it would otherwise hold the server's only one until it finished.
  const db = openSqlite(embeddedPathOf(settings));
  await writeBackup(join(folder, name), db).finally(() => db.destroy());
  const stay = [...earlier.filter((file) => file.endsWith(".zip")), name].slice(-kept);
  for (const file of earlier) if (!stay.includes(file)) await rm(join(folder, file), { force: true });
}

export const backUpToday = (settings: Settings, now = new Date()): Promise<void> =>
  backUpOnce(settings, "daily", now.toISOString().slice(0, 10), settings.BACKUP_DAYS);

/** Backs up the database before an upgrade. If the backup fails, the upgrade does not run. */
export async function backUpBeforeUpgrade(settings: Settings, db: Database): Promise<void> {
  const run = await migrationsRun(db);
  if (run.length === 0) return;
  if (MIGRATION_NAMES.every((name) => run.includes(name)) && (await outdatedClinics(db)).length === 0) return;
  await backUpOnce(
    settings,
    "before-upgrade",
    new Date().toISOString().slice(0, 19).replaceAll(":", ""),
    UPGRADES_KEPT,
  );
}

/** Checks often and not once a day, so that a server which is switched off at night still gets its backups. */
export function keepBackingUp(settings: Settings): void {
  if (settings.DATABASE_URL || settings.BACKUP_DAYS === 0) return;
  const check = () =>
    void backUpToday(settings)
      .catch((error: Error) => console.error(`The daily backup failed: ${error.message}`))
      .then(() => setTimeout(check, CHECK_EVERY_MS).unref());
  setTimeout(check, FIRST_CHECK_MS).unref();
}
