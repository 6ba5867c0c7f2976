import { buildAll } from "./builders.js";

await buildAll();
process.argv.splice(2, Infinity, "serve");
await import("../dist/main.js");
