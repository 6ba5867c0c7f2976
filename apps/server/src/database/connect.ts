import { setImmediate } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";
import pg from "pg";
import { LruMap } from "toad-cache";
import type { Database, Tables } from "./tables";

/** SQLite can roll schema changes back, so a migration cut short by a crash leaves nothing half made. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite's calls are synchronous. Yielding before each use lets other requests be served during a long job. */
class YieldingSqliteDriver extends SqliteDriver {
  override async acquireConnection() {
    await setImmediate();
    return super.acquireConnection();
  }
}

const PRAGMAS = [
  "journal_mode = WAL",
  // In WAL mode the default is NORMAL, under which a power cut can lose an issued invoice.
  "synchronous = FULL",
  "fullfsync = ON",
  "foreign_keys = ON",
  // A large push touches thousands of pages. With less room, it would write them twice before its reply.
  "cache_size = -48000",
  "wal_autocheckpoint = 12000",
];
const STATEMENTS_KEPT = 200;

export function openSqlite(path: string): Database {
  const file = new Sqlite(path, { timeout: 10_000 });
  for (const pragma of PRAGMAS) file.pragma(pragma);
  if (file.pragma("synchronous", { simple: true }) !== 2) throw new Error("SQLite refused synchronous=FULL");
  return overSqlite(file);
}

export function overSqlite(file: Sqlite.Database): Database {
  const statements = new LruMap<Sqlite.Statement>(STATEMENTS_KEPT);
  function prepare(sql: string) {
    const statement = statements.get(sql) ?? file.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }
  const config = {
    database: {
      prepare,
      close: () => void file.close(),
      get inTransaction() {
        return file.inTransaction;
      },
    },
  };
  const dialect = Object.assign(new SqliteDialect(config), {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => new YieldingSqliteDriver(config),
  });
  return new Kysely<Tables>({ dialect });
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
export const ROWS_PER_STATEMENT = 200;
