import { resolve } from "node:path";
import type { Command } from "commander";
import { openConfigured, requireInstalled } from "../installation";
import { fileStoreFor } from "../media/fileStore";
import { embeddedPathOf, readSettings, reasonOf, StartupError } from "../settings";
import { writeBackup } from "./backup";
import { holdsCertificates } from "./certificateKey";
import { restoreBackup } from "./restore";

export const failsAs = (what: string) => (error: unknown) => {
  throw error instanceof StartupError ? error : new StartupError(`${what}: ${reasonOf(error)}`);
};

/** It runs no migration, so it is safe beside a server of an earlier version. */
async function backUp(file: string): Promise<void> {
  const settings = requireInstalled(readSettings(process.env));
  const { CERTIFICATE_KEY: certificateKey } = settings;
  if (resolve(file).startsWith(embeddedPathOf(settings)))
    throw new StartupError("That is the database itself. Choose another file.");
  const db = openConfigured(settings);
  try {
    await writeBackup(file, db, { files: await fileStoreFor(settings), certificateKey });
    if (!certificateKey && (await holdsCertificates(db)))
      console.error("CERTIFICATE_KEY is not set, so this backup cannot open the clinics' tax certificates.");
  } finally {
    await db.destroy();
  }
  console.log(`Backed up to ${file}. It holds every clinic's data and the server's keys, so keep it private.`);
}

async function restore(file: string, options: { force?: boolean }): Promise<void> {
  const { clinics, setAside, keyFile } = await restoreBackup(readSettings(process.env), file, options);
  console.log(
    `Restored ${clinics === 1 ? "1 clinic" : `${clinics} clinics`}. Devices will resend their recent work, and each vet must confirm the last invoice number.`,
  );
  if (setAside) console.log(`The database that it replaced is at ${setAside}.`);
  if (keyFile)
    console.log(`Before starting the server, set CERTIFICATE_KEY to the text in ${keyFile}, and delete that file.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command("backup <file>")
    .description("write the whole installation, files and keys included, to one file; the server may be running")
    .action((file: string) => backUp(file).catch(failsAs(`Cannot back up to ${file}`)));

  program
    .command("restore <file>")
    .description("load a backup into the embedded database or PostgreSQL; stop the server first")
    .option("--force", "replace the data that is there")
    .action((file: string, options: { force?: boolean }) =>
      restore(file, options).catch(failsAs(`Cannot restore ${file}`)),
    );
}
