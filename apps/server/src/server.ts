import { EventEmitter } from "node:events";
import { constants } from "node:fs";
import { access, mkdir } from "node:fs/promises";
import type { AddressInfo } from "node:net";
import { PASSWORD_COST } from "./accounts/secrets";
import { backUpBeforeUpgrade } from "./backup/automatic";
import { refileOutdatedClinics } from "./data/refile";
import { migrate } from "./database/migrate";
import type { Database } from "./database/tables";
import { type AppOptions, buildApp } from "./http/app";
import { openConfigured } from "./installation";
import { mailerFor } from "./mail/mailer";
import { fileStoreFor } from "./media/fileStore";
import type { Services } from "./services";
import { reasonOf, type Settings, StartupError } from "./settings";
import { SERVER_SUBJECTS } from "./subjects";

function addressOf(host: string, port: number): string {
  if (host === "0.0.0.0" || host === "::") return `http://localhost:${port}`;
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

async function openDatabase(settings: Settings, given?: Database): Promise<Database> {
  const { DATA_DIR, DATABASE_URL } = settings;
  try {
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await access(DATA_DIR, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `Cannot write to the data folder ${DATA_DIR} (${(error as NodeJS.ErrnoException).code}). Set DATA_DIR to another.`,
    );
  }
  try {
    const db = given ?? openConfigured(settings);
    if (!DATABASE_URL) await backUpBeforeUpgrade(settings, db);
    await migrate(db);
    await refileOutdatedClinics(db, SERVER_SUBJECTS);
    return db;
  } catch (error) {
    throw new StartupError(
      `Cannot open the database ${DATABASE_URL ? "at DATABASE_URL" : `in ${DATA_DIR}`}: ${reasonOf(error)}`,
    );
  }
}

export async function openServices(settings: Settings, overrides: Partial<Services> = {}): Promise<Services> {
  return {
    settings,
    db: await openDatabase(settings, overrides.db),
    subjects: SERVER_SUBJECTS,
    files: await fileStoreFor(settings),
    mailer: mailerFor(settings),
    time: Date.now,
    publicUrl: () => settings.PUBLIC_URL ?? addressOf(settings.HOST, settings.PORT),
    passwordCost: PASSWORD_COST,
    events: new EventEmitter(),
    ...overrides,
  };
}

export interface RunningServer {
  url: string;
  /** Lets requests under way finish, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(services: Services, options?: AppOptions): Promise<RunningServer> {
  const { settings } = services;
  const app = await buildApp(services, options);
  const stop = async () => {
    await app.close();
    await services.db.destroy();
  };
  await app.ready();
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (error) {
    await stop();
    throw new StartupError(
      (error as NodeJS.ErrnoException).code === "EADDRINUSE"
        ? `Port ${settings.PORT} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${settings.HOST}:${settings.PORT}: ${reasonOf(error)}`,
    );
  }
  // Port 0 asks the system for a free one, and links need the real number.
  settings.PORT = (app.server.address() as AddressInfo).port;
  return { url: addressOf(settings.HOST, settings.PORT), stop };
}
