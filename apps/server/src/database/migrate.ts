import { type Migration, Migrator } from "kysely";
import * as foundation from "./migrations/0001-foundation";
import * as billing from "./migrations/0002-billing";
import * as documents from "./migrations/0003-documents";
import * as sharing from "./migrations/0004-sharing";
import * as transfer from "./migrations/0005-transfer";
import * as kit from "./migrations/0006-kit";
import * as indexes from "./migrations/0007-indexes";
import * as deletions from "./migrations/0008-deletions";
import * as disconnections from "./migrations/0009-disconnections";
import * as jobs from "./migrations/0010-jobs";
import type { Database } from "./tables";

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  "0001-foundation": foundation,
  "0002-billing": billing,
  "0003-documents": documents,
  "0004-sharing": sharing,
  "0005-transfer": transfer,
  "0006-kit": kit,
  "0007-indexes": indexes,
  "0008-deletions": deletions,
  "0009-disconnections": disconnections,
  "0010-jobs": jobs,
};

export const MIGRATION_NAMES = Object.keys(MIGRATIONS).sort();

async function runMigrations(db: Database, disableTransactions: boolean, last?: string): Promise<void> {
  const migrator = new Migrator({
    db,
    disableTransactions,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error) throw error as Error;
}

export const migrate = (db: Database): Promise<void> => runMigrations(db, false);

/** Runs the migrations up to `last`, on a connection whose transaction the caller has begun. */
export const migrateInside = (db: Database, last?: string): Promise<void> => runMigrations(db, true, last);
