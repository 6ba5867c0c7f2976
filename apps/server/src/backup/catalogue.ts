// What the database itself says that it holds, so that a new table is backed up without anyone listing it.
import { type Kysely, SqliteAdapter, sql } from "kysely";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database } from "../database/tables";

export type AnyRow = Record<string, unknown>;

export const isEmbedded = (db: Database): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

/** Runs reads in one transaction, which sees one moment and holds no writer up on either database. */
export const atOneMoment = <T>(db: Database, read: (frozen: Database) => Promise<T>): Promise<T> =>
  (isEmbedded(db) ? db.transaction() : db.transaction().setIsolationLevel("repeatable read")).execute(read);

export const untyped = (db: Database) => db as unknown as Kysely<Record<string, AnyRow>>;

export const MIGRATOR_TABLES = ["kysely_migration", "kysely_migration_lock"];

/** Every table, each after those that it refers to. */
export async function tablesOf(db: Database): Promise<string[]> {
  type Link = { name: string; parent: string | null };
  const { rows } = await (
    isEmbedded(db)
      ? sql<Link>`select t.name, k."table" as parent from sqlite_master t left join pragma_foreign_key_list(t.name) k
          where t.type = 'table' and t.name not like 'sqlite_%' order by 1`
      : sql<Link>`select t.relname as name, p.relname as parent from pg_class t
          left join pg_constraint k on k.conrelid = t.oid and k.contype = 'f' left join pg_class p on p.oid = k.confrelid
          where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace order by 1`
  ).execute(db);
  const [visited, ordered] = [new Set<string>(), [] as string[]];
  const visit = (table: string) => {
    if (visited.has(table)) return;
    visited.add(table);
    for (const { name, parent } of rows) if (name === table && parent) visit(parent);
    ordered.push(table);
  };
  for (const { name } of rows) visit(name);
  return ordered;
}

export const dataTablesOf = async (db: Database): Promise<string[]> =>
  (await tablesOf(db)).filter((table) => !MIGRATOR_TABLES.includes(table));

/** A table's rows, a few at a time. Call it inside a transaction. */
export async function* rowsOf(db: Database, table: string): AsyncGenerator<AnyRow> {
  if (isEmbedded(db)) return yield* untyped(db).selectFrom(table).selectAll().stream();
  await sql`declare backup cursor for select * from ${sql.table(table)}`.execute(db);
  for (let fetched = 1; fetched > 0;) {
    const { rows } = await sql<AnyRow>`fetch ${sql.lit(ROWS_PER_STATEMENT)} from backup`.execute(db);
    yield* rows;
    fetched = rows.length;
  }
  await sql`close backup`.execute(db);
}

/** The names of the migrations that have run, in order. */
export async function migrationsRun(db: Database): Promise<string[]> {
  if (!(await tablesOf(db)).includes("kysely_migration")) return [];
  const rows = await untyped(db).selectFrom("kysely_migration").select("name").orderBy("name").execute();
  return rows.map(({ name }) => name as string);
}
