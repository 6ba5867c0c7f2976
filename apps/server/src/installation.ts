import { existsSync } from "node:fs";
import { openPostgres, openSqlite } from "./database/connect";
import type { Database } from "./database/tables";
import { embeddedPathOf, type Settings, StartupError } from "./settings";

/** The database that the settings name, as it is. An embedded one is created if it is missing. */
export const openConfigured = (settings: Settings): Database =>
  settings.DATABASE_URL ? openPostgres(settings.DATABASE_URL) : openSqlite(embeddedPathOf(settings));

/** A command run from the wrong folder would otherwise make an empty database there, and report on that. */
export function requireInstalled(settings: Settings): Settings {
  if (settings.DATABASE_URL || existsSync(embeddedPathOf(settings))) return settings;
  throw new StartupError(
    `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as the server has them.`,
  );
}
