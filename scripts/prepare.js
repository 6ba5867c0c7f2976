// npm runs this after an install in the checkout, before a pack, and when someone installs from a git URL.
// The last two need the build. The first does not, and `npm start` builds what is stale.
import { existsSync, realpathSync } from "node:fs";
import { join, sep } from "node:path";
import { bundleAll } from "./builders.js";
import { noteInstalled, ROOT, unpack } from "./tasks.js";

const { INIT_CWD = ROOT, npm_command: command } = process.env;
const isInCheckout = (realpathSync(INIT_CWD) + sep).startsWith(ROOT);

if (!isInCheckout || command === "pack" || command === "publish") {
  await unpack();
  await bundleAll();
} else if (["ci", "install"].includes(command) && existsSync(join(ROOT, "node_modules/esbuild"))) {
  // Otherwise the next build would install again.
  await noteInstalled();
}
