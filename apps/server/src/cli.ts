import { Command } from "commander";
import manifest from "../../../package.json" with { type: "json" };
import { recoveryLink } from "./accounts/passwords";
import { keepBackingUp } from "./backup/automatic";
import { addCheckCommand } from "./agreement/commands";
import { addBackupCommands } from "./backup/commands";
import { addBillingCommands } from "./billing/commands";
import { requireInstalled } from "./installation";
import { openServices, startServer } from "./server";
import type { Services } from "./services";
import { readSettings, StartupError } from "./settings";
import { markRestored } from "./backup/markRestored";

async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(requireInstalled(readSettings(process.env)));
  await work(services).finally(() => services.db.destroy());
}

async function serve(webRoot: string | undefined): Promise<void> {
  const settings = readSettings(process.env);
  const server = await startServer(await openServices(settings), { webRoot });
  keepBackingUp(settings);
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => void (stopping ??= server.stop().then(() => process.exit(0))));
  console.log(`Equine Veterinary Clinic is running at ${server.url}`);
}

export async function runCommandLine(webRoot?: string): Promise<void> {
  const program = new Command("equine-clinic")
    .description(`${manifest.description}. Settings come from the environment.`)
    .version(manifest.version);

  program
    .command("serve")
    .description("serve the API and the web app")
    .action(() => serve(webRoot));

  addCheckCommand(program);
  addBackupCommands(program);

  program
    .command("reset-password <email>")
    .description("print a link, valid once and for an hour, with which that user sets a new password")
    .action((email: string) =>
      withServices(async (services) => {
        const link = await recoveryLink(services, email.trim().toLowerCase());
        if (!link) throw new StartupError(`There is no account for ${email}.`);
        console.log(link);
      }),
    );

  program
    .command("mark-restored")
    .description(
      "after putting back an older database by other means: make devices resend their work, and hold invoicing",
    )
    .action(() =>
      withServices(async (services) => console.log(`Marked ${await markRestored(services)} clinics as restored.`)),
    );

  addBillingCommands(program, withServices);

  try {
    await program.parseAsync();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
