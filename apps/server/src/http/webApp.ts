import { existsSync } from "node:fs";
import fastifyStatic from "@fastify/static";
import { sendProblems } from "./errors";
import type { App } from "./guards";

/** The web app keeps its screens under /app, clear of every API route. */
const SCREEN_URL = /^\/(app(\/.*)?)?(\?.*)?$/;
const NAMED_BY_CONTENT = /[\\/]assets[\\/][^\\/]+$/;

export async function serveWebApp(app: App, root: string | undefined): Promise<void> {
  const isBuilt = root !== undefined && existsSync(root);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (reply, path) =>
        void reply.header(
          "cache-control",
          NAMED_BY_CONTENT.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
        ),
    });
  }
  app.setNotFoundHandler((request, reply) =>
    isBuilt && request.method === "GET" && SCREEN_URL.test(request.url)
      ? reply.sendFile("index.html")
      : sendProblems(reply, [{ code: "not_found" }]),
  );
}
