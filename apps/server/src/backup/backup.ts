import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { Database } from "../database/tables";
import type { FileStore } from "../media/fileStore";
import { StartupError } from "../settings";
import { type AddToZip, zipStream } from "../transfer/zipFiles";
import { dataTablesOf, isEmbedded, migrationsRun, rowsOf } from "./catalogue";
import { FILES, MANIFEST, type Manifest, TABLES } from "./format";

const CHUNK_LENGTH = 256_000;

async function* linesOf(db: Database, table: string, done: (sha256: string) => void): AsyncGenerator<string> {
  const hash = createHash("sha256");
  let chunk = "";
  for await (const row of rowsOf(db, table)) {
    if ((chunk += `${JSON.stringify(row)}\n`).length < CHUNK_LENGTH) continue;
    hash.update(chunk);
    yield chunk;
    chunk = "";
    // SQLite never waits, and the server's own backups must leave room for requests.
    await nextTurn();
  }
  done(hash.update(chunk).digest("hex"));
  yield chunk;
}

async function addEverything(add: AddToZip, db: Database, files: FileStore | undefined): Promise<void> {
  const sha256: Manifest["sha256"] = {};
  const createdAt = new Date().toISOString();
  // One read transaction sees one moment, and holds no writer up on either database.
  const snapshot = isEmbedded(db) ? db.transaction() : db.transaction().setIsolationLevel("repeatable read");
  const migration = await snapshot.execute(async (frozen) => {
    const last = (await migrationsRun(frozen)).at(-1);
    if (!last) throw new StartupError("There is nothing to back up: check DATA_DIR and DATABASE_URL.");
    for (const table of await dataTablesOf(frozen))
      await add(
        TABLES + table,
        linesOf(frozen, table, (sum) => (sha256[TABLES + table] = sum)),
      );
    return last;
  });
  // A file is stored before the row that names it and never changes, so listing them last misses none.
  for await (const key of files?.list() ?? []) {
    const bytes = await files!.get(key);
    if (!bytes) continue;
    sha256[FILES + key] = createHash("sha256").update(bytes).digest("hex");
    await add(FILES + key, bytes);
  }
  const manifest: Manifest = { format: "equine-clinic-backup-1", createdAt, migration, sha256 };
  await add(MANIFEST, Buffer.from(JSON.stringify(manifest)));
}

/** Writes the backup under another name first, so that a failure never leaves half of one or spoils an earlier one. */
export async function writeBackup(path: string, db: Database, files?: FileStore): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  try {
    await pipeline(
      zipStream((add) => addEverything(add, db, files)),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}
