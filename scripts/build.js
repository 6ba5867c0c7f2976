import { buildAll } from "./builders.js";

await buildAll();
