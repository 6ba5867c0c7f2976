import { runJourneys } from "./browser.js";
import { buildAll } from "./builders.js";
import { APP, run } from "./tasks.js";

async function otherChecks() {
  await run("npm", ["run", "--silent", "lint"]);
  await run("npm", ["run", "--silent", "types"]);
  await run("npx", ["jest"], { cwd: APP });
}

await buildAll();
console.log("\n▸ Rules, sync and API; lint, types and phone-only code");
await Promise.all([run("npx", ["vitest", "run"]), otherChecks()]);
// Alone, since they wait for screens and a busy machine could fail them.
console.log("\n▸ Browser journeys");
await runJourneys([]);
