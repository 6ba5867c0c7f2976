import { runJourneys } from "./browser.js";
import { buildAll } from "./builders.js";

await buildAll();
await runJourneys(process.argv.slice(2));
