import { ConsequenceError } from "@equine/domain/engine/consequences";
import type { FastifyRequest, FastifyServerOptions } from "fastify";
import type { Settings } from "../settings";

/** Logs name a route's pattern and an error's kind and place. Addresses, URLs and error texts can all hold personal data. */
export const loggerOptions = (
  { LOG_LEVEL }: Settings,
  stream?: { write(line: string): void },
): FastifyServerOptions["logger"] => ({
  level: LOG_LEVEL,
  stream,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: (error) => ({
      type: error.name,
      // The text of a ConsequenceError holds only the names of entities and rules.
      message: error instanceof ConsequenceError ? error.message : (error.code ?? ""),
      stack: (error.stack ?? "")
        .split("\n")
        .filter((line) => line.startsWith("    at "))
        .join("\n"),
    }),
  },
  hooks: {
    // Left alone, the logger copies an error's text into the line's message.
    logMethod(parameters, log) {
      const [first] = parameters as unknown[];
      if (first && typeof first === "object" && "err" in first) log.call(this, first, "failed");
      else log.apply(this, parameters);
    },
  },
});
