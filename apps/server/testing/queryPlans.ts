// Loaded before the server's tests on SQLite: a query that looks for some rows by reading every clinic's fails.
import Sqlite from "better-sqlite3";

/** Tables that stay small however many clinics there are. */
const SMALL = /^(sqlite_|kysely_|pragma_|seal_keys)/;

const { prepare } = Sqlite.prototype;
Sqlite.prototype.prepare = function (sql) {
  const statement = prepare.call(this, sql);
  // One with no condition, as in a backup, asks for every row.
  if (!/^(select|update|delete)\b.*\bwhere\b/is.test(sql)) return statement;
  const plan = prepare.call(this, `explain query plan ${sql}`).all(Array.from(sql.matchAll(/\?/g), () => null));
  const scanned = plan.map(({ detail }) => /^SCAN (\w+)/.exec(detail)?.[1]).find((table) => table && !SMALL.test(table));
  if (scanned) throw new Error(`This query reads all of ${scanned}: ${sql}`);
  return statement;
};
