import { CHAIN_FAULTS } from "@equine/domain/billing/invoices/verification";
import { fill } from "@equine/domain/language/wording";
import type { Command } from "commander";
import type { Services } from "../services";
import { verifyClinic } from "./verify";

export function addBillingCommands(
  program: Command,
  withServices: (work: (services: Services) => Promise<void>) => Promise<void>,
): void {
  program
    .command("verify-invoices")
    .description("recompute every clinic's chains of invoices and of tax records; exit with 1 if any is broken")
    .action(() =>
      withServices(async ({ db }) => {
        for (const { id } of await db.selectFrom("clinics").select("id").execute()) {
          const { name, invoices, records, faults } = await verifyClinic(db, id);
          console.log(`${name}: ${invoices} invoices, ${records} tax records, ${faults.length} faults`);
          for (const { fault, number } of faults) console.log(`  ${fill(CHAIN_FAULTS[fault], "en", { number })}`);
          if (faults.length > 0) process.exitCode = 1;
        }
      }),
    );
}
