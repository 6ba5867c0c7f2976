import { runJourneys } from "./browser.js";
import { buildAll } from "./builders.js";
import { APP, run } from "./tasks.js";

await buildAll();
console.log("\n▸ Lint and types");
await Promise.all([run("npm", ["run", "--silent", "lint"]), run("npm", ["run", "--silent", "types"])]);
console.log("\n▸ Rules, sync and API");
await run("npx", ["vitest", "run"]);
console.log("\n▸ Phone-only code");
await run("npx", ["jest"], { cwd: APP });
console.log("\n▸ Browser journeys");
await runJourneys([]);
