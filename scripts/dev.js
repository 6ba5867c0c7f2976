import { APP, EXPO_ENV, install, launch } from "./tasks.js";

const APP_PORT = "8081";
const { PORT = "3000", EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${PORT}` } = process.env;

await install();
const appOrigins = [`http://localhost:${APP_PORT}`, `http://127.0.0.1:${APP_PORT}`];
const children = [
  launch("npx", ["tsx", "watch", "apps/server/src/main.ts", "serve"], {
    env: { PORT, CORS_ORIGINS: appOrigins.join(), PUBLIC_URL: appOrigins[0] },
  }),
  launch("npx", ["expo", "start", "--port", APP_PORT], { cwd: APP, env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL } }),
];
for (const child of children) child.on("exit", () => children.forEach((other) => other.kill()));
