import { fileURLToPath } from "node:url";
import { runCommandLine } from "./cli";

// The build puts the web app beside this file's bundle. Run from source, there is none and only the API is served.
await runCommandLine(fileURLToPath(new URL("web", import.meta.url)));
