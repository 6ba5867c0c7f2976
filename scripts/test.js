import { findBrowser, runJourneys } from "./browser.js";
import { bundleAll } from "./builders.js";
import { APP, compileSqlite, run, unpack } from "./tasks.js";

await unpack();
// On a fresh clone this holds one core for minutes, so the checks that need no database run meanwhile.
const compiled = compileSqlite();

async function rulesAndServer() {
  await compiled;
  console.log("\n▸ Rules, sync and API");
  await run("npx", ["vitest", "run"]);
}

async function otherChecks() {
  await bundleAll();
  console.log("\n▸ Types and lint");
  await run("npm", ["run", "--silent", "types"]);
  await run("npm", ["run", "--silent", "lint"]);
  await compiled;
  console.log("\n▸ Phone-only code");
  await run("npx", ["jest"], { cwd: APP });
}

await Promise.all([rulesAndServer(), otherChecks(), findBrowser()]);
// They run alone, since they wait for screens and a busy machine could fail them.
console.log("\n▸ Browser journeys");
await runJourneys([]);
