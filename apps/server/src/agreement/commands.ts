import { explainFault } from "@equine/domain/agreement/faults";
import type { Command } from "commander";
import { failsAs } from "../backup/commands";
import { openConfigured, requireInstalled } from "../installation";
import { readSettings } from "../settings";
import { checkEveryClinic } from "./check";

/** It runs no migration and writes nothing, so it is safe beside a running server. */
async function check(): Promise<void> {
  const db = openConfigured(requireInstalled(readSettings(process.env)));
  let clinics = 0;
  try {
    for await (const { name, faults } of checkEveryClinic(db)) {
      const count = faults.length === 1 ? "1 fault" : `${faults.length} faults`;
      console.log(`${name}: ${faults.length > 0 ? count : "the books agree"}`);
      for (const fault of faults) console.log(`  ${explainFault(fault)}`);
      if (faults.length > 0) process.exitCode = 1;
      clinics += 1;
    }
  } finally {
    await db.destroy();
  }
  if (clinics === 0) console.log("There are no clinics to check.");
}

export function addCheckCommand(program: Command): void {
  program
    .command("check")
    .description("test that every clinic's books agree; exit with 1 on a fault; the server may be running")
    .action(() => check().catch(failsAs("Cannot check the books")));
}
