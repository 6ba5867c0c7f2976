import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect } from "kysely";
import pg from "pg";
import type { Database, Tables } from "./tables";

/** SQLite can roll schema changes back, so a migration cut short by a crash leaves nothing half made. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  override createAdapter() {
    return new TransactionalSqliteAdapter();
  }
}

export function openSqlite(path: string): Database {
  const database = new Sqlite(path, { timeout: 10_000 });
  // In WAL mode the default is NORMAL, under which a power cut can lose an issued invoice.
  for (const pragma of ["journal_mode = WAL", "synchronous = FULL", "fullfsync = ON", "foreign_keys = ON"])
    database.pragma(pragma);
  if (database.pragma("synchronous", { simple: true }) !== 2) throw new Error("SQLite refused synchronous=FULL");
  return new Kysely<Tables>({ dialect: new EmbeddedDialect({ database }) });
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 20, connectionTimeoutMillis: 30_000 });
  // The pool replaces a connection that drops. Without listeners, the event would end the process.
  pool.on("error", () => undefined).on("connect", (client) => client.on("error", () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Rows per statement, well inside both databases' limits on parameters. */
export const ROWS_PER_STATEMENT = 500;
