import type { EventEmitter } from "node:events";
import { type Instant, toInstant } from "@equine/domain/common/time";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { ServerSubject } from "./data/serverSubject";
import type { Database } from "./database/tables";
import type { Mailer } from "./mail/mailer";
import type { FileStore } from "./media/fileStore";
import type { Settings } from "./settings";

/** What the server is put together from. A server keeps no other state, so several can share one database. */
export interface Services {
  settings: Settings;
  db: Database;
  subjects: readonly ServerSubject[];
  files: FileStore;
  /** Absent until SMTP is configured. */
  mailer: Mailer | undefined;
  time(): number;
  /** The address to print in links. It never comes from a request, whose Host header anyone can forge. */
  publicUrl(): string;
  /** scrypt's N. */
  passwordCost: number;
  /** For slow work that follows a change and must not hold the clinic's lock. Only the server that made the change hears. */
  events: EventEmitter<{ committed: [clinicId: string, changes: readonly StagedChange[]] }>;
}

export const nowOf = (services: Pick<Services, "time">, plusMs = 0): Instant => toInstant(services.time() + plusMs);
