import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import type { Database } from "../database/tables";
import type { FileStore } from "../media/fileStore";
import { StartupError } from "../settings";
import { isJobFile } from "../transfer/jobs";
import { giveWay } from "../transfer/pacing";
import { type AddToZip, zipStream } from "../transfer/zipFiles";
import { atOneMoment, dataTablesOf, migrationsRun, rowsOf } from "./catalogue";
import { CERTIFICATE_KEY, FILES, MANIFEST, type Manifest, TABLES } from "./format";

const CHUNK_LENGTH = 256_000;

async function* linesOf(db: Database, table: string, done: (sha256: string) => void): AsyncGenerator<string> {
  const hash = createHash("sha256");
  let chunk = "";
  for await (const row of rowsOf(db, table)) {
    if ((chunk += `${JSON.stringify(row)}\n`).length < CHUNK_LENGTH) continue;
    hash.update(chunk);
    yield chunk;
    chunk = "";
    await giveWay();
  }
  done(hash.update(chunk).digest("hex"));
  yield chunk;
}

/** What an installation keeps outside its database. */
interface Belongings {
  files?: FileStore;
  certificateKey?: string;
}

async function addEverything(add: AddToZip, db: Database, { files, certificateKey }: Belongings): Promise<void> {
  const sha256: Manifest["sha256"] = {};
  const createdAt = new Date().toISOString();
  const migration = await atOneMoment(db, async (frozen) => {
    const last = (await migrationsRun(frozen)).at(-1);
    if (!last) throw new StartupError("There is nothing to back up: check DATA_DIR and DATABASE_URL.");
    for (const table of await dataTablesOf(frozen))
      await add(
        TABLES + table,
        linesOf(frozen, table, (sum) => (sha256[TABLES + table] = sum)),
      );
    return last;
  });
  const addWhole = (name: string, bytes: Buffer) => {
    sha256[name] = createHash("sha256").update(bytes).digest("hex");
    return add(name, bytes);
  };
  // A file is stored before the row that names it and never changes, so listing them last misses none.
  for await (const key of files?.list() ?? []) {
    const bytes = isJobFile(key) ? undefined : await files!.get(key);
    if (bytes) await addWhole(FILES + key, bytes);
  }
  if (certificateKey) await addWhole(CERTIFICATE_KEY, Buffer.from(certificateKey));
  const manifest: Manifest = { format: "equine-clinic-backup-1", createdAt, migration, sha256 };
  await add(MANIFEST, Buffer.from(JSON.stringify(manifest)));
}

/** Writes the backup under another name first, so that a failure never leaves half of one or spoils an earlier one. */
export async function writeBackup(path: string, db: Database, belongings: Belongings = {}): Promise<void> {
  const partial = `${path}.${process.pid}.partial`;
  try {
    await pipeline(
      zipStream((add) => addEverything(add, db, belongings)),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}
