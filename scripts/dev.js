import { join } from "node:path";
import { APP, compileSqlite, launch, ROOT, unpack } from "./tasks.js";

const { PORT = "3000", APP_PORT = "5173", EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${PORT}` } = process.env;

await unpack();
await compileSqlite();
const appOrigins = [`http://127.0.0.1:${APP_PORT}`, `http://localhost:${APP_PORT}`];
// They are started without npx, which would not pass on the signal that stops them.
const start = (bin, args, options) => launch(process.execPath, [join(ROOT, "node_modules", bin), ...args], options);
const children = [
  start("tsx/dist/cli.mjs", ["watch", "--clear-screen=false", "apps/server/src/main.ts", "serve"], {
    env: { PORT, CORS_ORIGINS: appOrigins.join(), PUBLIC_URL: appOrigins[0] },
  }),
  start("vite/bin/vite.js", ["--host", "127.0.0.1", "--port", APP_PORT, "--strictPort"], {
    cwd: APP,
    env: { EXPO_PUBLIC_SERVER_URL },
  }),
];
const stop = () => children.forEach((child) => child.kill());
process.on("SIGTERM", stop);
for (const child of children) child.on("exit", stop);
