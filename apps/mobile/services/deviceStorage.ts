import { chunks } from "@equine/domain/common/lists";
import { reporting } from "@equine/sync/reporting";
import { endOfPrefix, type Storage, type Value } from "@equine/sync/storage";
import { openDatabaseAsync } from "expo-sqlite";
import pLimit from "p-limit";

/** Each statement crosses to native code three times, so a page of a download is written in a few. */
const ROWS_PER_STATEMENT = 200;

async function open(name: string): Promise<Storage> {
  const db = await openDatabaseAsync(`${name}.db`);
  await db.execAsync(`
    PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value BLOB NOT NULL);`);

  // A transaction takes in every statement that runs on its connection meanwhile, so calls go one at a time.
  const inTurn = pLimit(1);
  const read = async (key: string) =>
    (await db.getFirstAsync<{ value: Value }>("SELECT value FROM entries WHERE key = ?", key))?.value;
  const range = <Row>(columns: string, prefix: string) =>
    inTurn(() =>
      db.getAllAsync<Row>(
        `SELECT ${columns} FROM entries WHERE key >= ? AND key < ? ORDER BY key`,
        prefix,
        endOfPrefix(prefix),
      ),
    );

  return {
    read: (key) => inTurn(read, key),
    entries: async (prefix) =>
      (await range<{ key: string; value: Value }>("key, value", prefix)).map(({ key, value }) => [key, value]),
    keys: async (prefix) => (await range<{ key: string }>("key", prefix)).map(({ key }) => key),
    write: ({ put = [], remove = [], guard }) =>
      inTurn(async () => {
        if (guard && (await read(guard[0])) !== guard[1]) return false;
        await db.withTransactionAsync(async () => {
          if (remove.length > 0)
            await db.runAsync(
              "DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))",
              JSON.stringify(remove),
            );
          for (const rows of chunks(put, ROWS_PER_STATEMENT)) {
            const places = rows.map(() => "(?, ?)").join();
            await db.runAsync(`INSERT OR REPLACE INTO entries (key, value) VALUES ${places}`, ...rows.flat());
          }
        });
        // Until then, the log would still hold what was erased.
        if (remove.length > 0)
          await db.execAsync("PRAGMA wal_checkpoint(TRUNCATE)").catch(reporting("emptying SQLite's log"));
        return true;
      }),
  };
}

const opened = new Map<string, Promise<Storage>>();

/** One SQLite file per store. It is opened once: a second handle shares the connection, and closes it when collected. */
export function openStorage(name: string): Promise<Storage> {
  const storage = opened.get(name) ?? open(name);
  opened.set(name, storage);
  // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, and the next call tries again
  storage.catch(() => opened.delete(name));
  return storage;
}
