import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform, serializerCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { sql } from "kysely";
import { z } from "zod";
import manifest from "../../../../package.json" with { type: "json" };
import { accountRoutes } from "../accounts/routes";
import { billingRoutes } from "../billing/routes";
import { clinicRoutes } from "../clinic/routes";
import { directoryRoutes } from "../directory/routes";
import { documentsRoutes } from "../documents/routes";
import { historyRoutes } from "../history/routes";
import { kitRoutes } from "../kit/routes";
import { mediaRoutes } from "../media/routes";
import type { Services } from "../services";
import { sharingRoutes } from "../sharing/routes";
import { syncRoutes } from "../sync/routes";
import { teamRoutes } from "../team/routes";
import { transferRoutes } from "../transfer/routes";
import { handleError, validateWithRefusals } from "./errors";
import { type App, describe, guardRoutes, type Routes } from "./guards";
import { loggerOptions } from "./logging";
import { serveWebApp } from "./webApp";

/** Each server counts this for each IP address. Two hundred devices behind one address make about 4,000 a minute. */
const REQUESTS_PER_MINUTE = 60_000;

const serviceRoutes: Routes = (app, { db }) => {
  const health = { ...describe("Service", "200 when ready"), response: { 200: z.object({ status: z.literal("ok") }) } };
  app.get("/health", { config: { access: "public" }, schema: health }, async () => {
    await sql`select 1`.execute(db);
    return { status: "ok" as const };
  });
  app.get("/openapi.json", { config: { access: "public" }, schema: describe("Service", "This document") }, () =>
    app.swagger(),
  );
};

const SUBJECTS: Routes[] = [
  serviceRoutes,
  accountRoutes,
  clinicRoutes,
  teamRoutes,
  syncRoutes,
  mediaRoutes,
  historyRoutes,
  directoryRoutes,
  billingRoutes,
  kitRoutes,
  documentsRoutes,
  sharingRoutes,
  transferRoutes,
];

export interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  logStream?: { write(line: string): void };
  /** Runs before any route is added. */
  prepare?(app: App): void;
}

export async function buildApp(services: Services, { webRoot, logStream, prepare }: AppOptions = {}): Promise<App> {
  const { settings } = services;
  const app = Fastify({
    logger: loggerOptions(settings, logStream),
    trustProxy: settings.TRUST_PROXY ?? false,
    // Keys such as `__proto__` are dropped. Refusing the body instead would let one bad op fail its whole batch.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    frameworkErrors: (error, request, reply) => void handleError(error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validateWithRefusals).setSerializerCompiler(serializerCompiler).setErrorHandler(handleError);
  prepare?.(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        "script-src": ["'self'", "'wasm-unsafe-eval'"],
        "style-src": ["'self'", "'unsafe-inline'"],
        "font-src": ["'self'"],
        "img-src": ["'self'", "blob:", "data:"],
        "connect-src": ["'self'", "blob:", "data:"],
        "frame-src": ["'self'", "blob:"],
        // Left out, because forcing HTTPS would break a practice that serves plain HTTP on its own network.
        "upgrade-insecure-requests": null,
      },
    },
  });
  if (settings.CORS_ORIGINS)
    await app.register(cors, { origin: settings.CORS_ORIGINS, methods: ["GET", "POST", "PUT", "DELETE"] });
  await app.register(rateLimit, { max: REQUESTS_PER_MINUTE, timeWindow: "1 minute" });
  await app.register(compress, { encodings: ["gzip"], zlibOptions: { level: 3 }, globalDecompression: false });
  await app.register(multipart);
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: {
        title: "Equine Veterinary Clinic",
        version: manifest.version,
        description: "Errors are {code, message, problems} with a 4xx status.",
      },
      components: {
        securitySchemes: {
          token: { type: "http", scheme: "bearer" },
          clinic: { type: "apiKey", in: "header", name: "X-Clinic-Id" },
        },
      },
    },
  });
  await app.register((api: App, _, done) => {
    guardRoutes(api, services);
    for (const addRoutes of SUBJECTS) addRoutes(api, services);
    done();
  });
  await serveWebApp(app, webRoot);
  return app;
}
