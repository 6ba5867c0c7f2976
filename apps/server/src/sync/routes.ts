import {
  groupChecksumSchema,
  MOST_GROUPS_PER_CHECK,
  MOST_OPS_PER_PUSH,
  UNDECLARED_SCHEMA,
} from "@equine/sync/protocol";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { describe, memberOf, type Routes } from "../http/guards";
import { MOST_ROWS_PER_PAGE, pull } from "./pull";
import { push } from "./push";
import { verify } from "./verify";

const LARGEST_PUSH = 32 * 1024 * 1024;
const cursor = z.string().max(1000);
const record = z.record(z.string(), z.unknown());

const OP_DESCRIPTION = [
  "{id, entity, op, payload, queuedAt, actId?, alone?, stamp?, was?, resolves?, about?}.",
  "`op` is create, update, delete or restore. A restore brings back a deleted record with its parts, from `payload.id`.",
  "Ops with one `actId`, a UUID, land together or are all `conflict`, so send them in one push.",
  "An op with `alone: true` may be refused without its act.",
  "A refused act is kept as a `refusedAct` record for its sender and the clinic's vets, and `keptAs` gives its id.",
  "Delete that record to discard the act, or name it in `resolves` on the ops of the act that replaces it.",
].join(" ");

const pushReply = z.object({
  results: z.array(
    z.looseObject({
      id: z.string(),
      state: z.enum(["sent", "conflict"]),
      reason: z.string().optional(),
      applied: z.literal(true).optional().describe("The op was stored all the same, except for what `reason` says"),
      keptAs: z.string().optional().describe("The id of the `refusedAct` that holds the op"),
    }),
  ),
});

const pullReply = z.looseObject({
  changes: z.array(z.looseObject({ entity: z.string(), id: z.string(), data: record.nullable() })),
  cursor: z.string(),
  more: z.boolean(),
});

/** Sends ready-made JSON, which Fastify does not check against the reply's schema. For thousands of rows that is slow. */
const sendJson = (reply: FastifyReply, json: string) => reply.type("application/json").send(json);

export const syncRoutes: Routes = (app, services) => {
  app.post(
    "/sync/push",
    {
      config: { access: "member", whileDisconnected: true },
      bodyLimit: LARGEST_PUSH,
      schema: {
        ...describe("Sync", "Send ops. Each gets a verdict, and those of one act land together or not at all"),
        body: z.object({
          // Each op is checked on its own, so that a bad one does not fail its batch.
          ops: z.array(z.unknown().describe(OP_DESCRIPTION)).max(MOST_OPS_PER_PUSH),
          cursor: cursor.optional(),
        }),
        response: { 200: pushReply },
      },
    },
    async (request, reply) => {
      const results = await push(services, memberOf(request), request.body, (err) => request.log.error({ err }));
      return sendJson(reply, JSON.stringify({ results }));
    },
  );

  app.get(
    "/sync/pull",
    {
      config: { access: "member" },
      schema: {
        ...describe("Sync", "Fetch what changed since a cursor, as the caller may see it"),
        querystring: z.object({
          since: cursor.optional(),
          limit: z.coerce.number().int().min(1).max(MOST_ROWS_PER_PAGE).default(MOST_ROWS_PER_PAGE),
          schema: z.coerce
            .number()
            .int()
            .min(UNDECLARED_SCHEMA)
            .default(UNDECLARED_SCHEMA)
            .describe("The app's schema version. When it rises, the entities that are new to the app are sent again"),
        }),
        response: { 200: pullReply },
      },
    },
    async (request, reply) => sendJson(reply, await pull(services, memberOf(request), request.query)),
  );

  app.post(
    "/sync/verify",
    {
      config: { access: "member", whileLapsed: true },
      schema: {
        ...describe("Sync", "Compare checksums, and fetch the groups that differ"),
        body: z.object({ cursor, shelves: z.array(groupChecksumSchema).max(MOST_GROUPS_PER_CHECK) }),
      },
    },
    (request) => verify(services, memberOf(request), request.body.cursor, request.body.shelves),
  );
};
