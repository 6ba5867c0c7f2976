import { type Migration, Migrator } from "kysely";
import * as foundation from "./migrations/0001-foundation";
import type { Database } from "./tables";

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-foundation": foundation,
};

export async function migrate(db: Database): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  }).migrateToLatest();
  if (error) throw error as Error;
}
