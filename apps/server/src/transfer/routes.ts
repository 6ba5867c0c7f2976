import { LANGUAGES } from "@equine/domain/language/phrases";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { accountErasure, answers, IMPORT_LIMITS, sheetChoices } from "@equine/domain/transfer/requests";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { confirmPassword } from "../accounts/passwords";
import { readerFor } from "../data/clinicReader";
import { describe, idParams, memberOf, type Routes, sessionOf } from "../http/guards";
import { uploadedFile } from "../media/upload";
import { nowOf } from "../services";
import { accountData } from "./accountData";
import { eraseAccount } from "./accountErasure";
import { eraseClient } from "./clientErasure";
import { scopeOfClient } from "./clientScope";
import { type Export, exportArchive } from "./exporting";
import { Jobs } from "./jobs";

const about = (summary: string) => describe("Import, export and erasure", summary);
const vets = { access: ["vet"] } as const;
const inLanguage = z.object({ language: z.enum(LANGUAGES).default("es") });

/** Where each entity's PDF is served. The export asks these routes, so its papers are the ones that users get. */
const PAPER_PATHS: Partial<Record<EntityName, (record: Row) => string>> = {
  invoice: () => "/invoices",
  quote: ({ clientId }) => `/billing/clients/${String(clientId)}/quote`,
  prescription: () => "/prescriptions",
  document: () => "/documents",
};

function parsedOrAsIs(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const importOptions = z.object({
  dryRun: z.stringbool().default(false).describe("Report what would happen, and save nothing"),
  choices: z
    .string()
    .transform(parsedOrAsIs)
    .pipe(sheetChoices)
    .optional()
    .describe("JSON: a {kind, columns?} for each sheet, in place of what was detected"),
  limit: z.coerce.number().int().min(0).optional().describe("List at most this many rows and problems"),
  answers: z
    .string()
    .transform(parsedOrAsIs)
    .pipe(answers)
    .optional()
    .describe("JSON: the answer to each problem's question, by the question's id"),
});

export const transferRoutes: Routes = (app, services) => {
  const jobs = new Jobs(services, app.log);
  app.addHook("onClose", () => jobs.stop());

  const importSchema = (summary: string) => ({
    ...about(
      `${summary} a CSV, xlsx, xls, ods or vcf file of up to ${IMPORT_LIMITS.megabytes} MB, sent as the multipart field "file"`,
    ),
    consumes: ["multipart/form-data"],
    querystring: importOptions,
  });

  async function importOf(request: FastifyRequest, options: z.output<typeof importOptions>) {
    const upload = await uploadedFile(request, IMPORT_LIMITS.megabytes);
    // Loaded when first used, so that the server starts without the spreadsheet readers.
    const [{ tablesIn }, { importTables }] = await Promise.all([import("./tableFile"), import("./importing")]);
    return async (onProgress?: (done: number) => void) =>
      importTables(services, memberOf(request), await tablesIn(upload), { ...options, onProgress });
  }

  app.post("/imports", { config: vets, schema: importSchema("Import") }, async (request) =>
    (await importOf(request, request.query))(),
  );

  app.post(
    "/jobs/import",
    { config: vets, schema: importSchema("Start a job that imports") },
    async (request, reply) => {
      const work = await importOf(request, request.query);
      return reply.code(202).send(await jobs.start(memberOf(request), ({ onProgress }) => work(onProgress)));
    },
  );

  function archiveOf(request: FastifyRequest, scope: Pick<Export, "language" | "narrow" | "viewer" | "onProgress">) {
    const { clinicId } = memberOf(request);
    const headers = { authorization: request.headers.authorization, "x-clinic-id": clinicId };
    const papers = Object.entries(PAPER_PATHS).map(([entity, path]) => [
      entity,
      async (record: Row) => {
        const { statusCode, rawPayload } = await app.inject({ url: `${path(record)}/${record.id}/pdf`, headers });
        if (statusCode === 400) return "none";
        return statusCode === 200 ? rawPayload : undefined;
      },
    ]);
    return exportArchive(services, { ...scope, clinicId, papers: Object.fromEntries(papers) as Export["papers"] });
  }

  const asZip = (reply: FastifyReply, name: string) =>
    reply
      .type("application/zip")
      .header("content-disposition", `attachment; filename="${name}-${nowOf(services).slice(0, 10)}.zip"`);

  const sendArchive = (
    request: FastifyRequest,
    reply: FastifyReply,
    scope: Pick<Export, "language" | "viewer">,
    name: string,
  ) => asZip(reply, name).send(archiveOf(request, scope));

  app.get(
    "/export",
    {
      config: vets,
      schema: { ...about("The whole clinic as a zip: JSON, spreadsheets, files and PDFs"), querystring: inLanguage },
    },
    (request, reply) => sendArchive(request, reply, { ...request.query, viewer: memberOf(request).viewer }, "clinic"),
  );

  app.post(
    "/jobs/export",
    {
      config: { ...vets, whileLapsed: true },
      schema: { ...about("Start a job that makes the zip of the whole clinic"), querystring: inLanguage },
    },
    async (request, reply) => {
      const member = memberOf(request);
      const job = await jobs.start(member, ({ onProgress, keepFile }) =>
        keepFile(archiveOf(request, { ...request.query, viewer: member.viewer, onProgress })),
      );
      return reply.code(202).send(job);
    },
  );

  app.get(
    "/jobs/:id",
    { config: vets, schema: { ...about("How far one's own job has got, and an import's report"), params: idParams } },
    (request) => jobs.find(memberOf(request), request.params.id),
  );

  app.get(
    "/jobs/:id/file",
    { config: vets, schema: { ...about("The zip that a finished export made"), params: idParams } },
    async (request, reply) => {
      const file = await jobs.fileOf(memberOf(request), request.params.id);
      return asZip(reply, "clinic").send(file);
    },
  );

  app.get(
    "/clients/:id/export",
    {
      config: vets,
      schema: { ...about("One client's data as a zip, with nothing of anyone else's"), params: idParams },
    },
    async (request, reply) => {
      const member = memberOf(request);
      const { id, language } = await readerFor(services, member).require("client", request.params.id);
      const scope = await scopeOfClient(readerFor(services, member), id, nowOf(services));
      return sendArchive(request, reply, { language, ...scope }, "client");
    },
  );

  app.post(
    "/clients/:id/erasure",
    {
      config: { ...vets, whileLapsed: true },
      schema: {
        ...about("Erase a client's personal data, but for what the law makes the clinic keep"),
        params: idParams,
      },
    },
    async (request) => {
      await eraseClient(services, memberOf(request), request.params.id);
      return {};
    },
  );

  app.get(
    "/me/export",
    { config: { access: "account" }, schema: about("What the server holds about this account") },
    (request) => accountData(services.db, sessionOf(request).user.id),
  );

  app.post(
    "/me/erasure",
    { config: { access: "account" }, schema: { ...about("Delete this account"), body: accountErasure } },
    async (request) => {
      const { user } = sessionOf(request);
      await confirmPassword(services, user, request.body.password, "password");
      await eraseAccount(services, user);
      return {};
    },
  );
};
