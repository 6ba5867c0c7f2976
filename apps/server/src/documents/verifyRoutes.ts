import { readCode } from "@equine/domain/common/codes";
import { Refusal, refuse } from "@equine/domain/common/refusal";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import type { Language } from "@equine/domain/language/phrases";
import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { limitFailures } from "../accounts/throttle";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { describe, type Routes } from "../http/guards";
import { renderPdf, sendPdfBytes } from "../paper/pdf";
import { documentWithCode } from "./codes";
import { paperOf, sealed, storedPdf } from "./sealing";
import { codeFormPage, refusalPage, verdictPage } from "./verifyPage";

/** The limit for one IP address in 15 minutes. */
export const MOST_WRONG_CODES = 30;

const params = z.object({ code: z.string() });
const languageOf = ({ headers }: FastifyRequest): Language =>
  /^(es|ca|gl|eu|\*|$)/i.test(headers["accept-language"] ?? "") ? "es" : "en";
const sendPage = (reply: FastifyReply, html: string) => reply.type("text/html; charset=utf-8").send(html);

const open = (summary: string) => ({
  config: { access: "public" as const },
  schema: describe("Documents", summary),
  onRequest: async (_: FastifyRequest, reply: FastifyReply) => {
    void reply.header("x-robots-tag", "noindex, nofollow, noarchive");
  },
});

export const verifyRoutes: Routes = (app, services) => {
  async function find(code: string): Promise<ClinicDocument> {
    const found = await documentWithCode(services.db, code);
    const document = found && (await sealed(services, found));
    return document?.pdfSha256 ? document : refuse("not_found");
  }

  /** Answers with a page, and not with JSON, when the code is wrong or too many have been. */
  const withDocument =
    (answer: (document: ClinicDocument, reply: FastifyReply) => Promise<FastifyReply>) =>
    async (request: FastifyRequest, reply: FastifyReply) => {
      const code = readCode(params.parse(request.params).code);
      try {
        const limits = { [`verify/${request.ip}`]: MOST_WRONG_CODES };
        return await answer(await limitFailures(services, limits, () => find(code)), reply);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const isLimited = error.problems[0].code === "too_many_requests";
        return sendPage(
          reply.code(isLimited ? 429 : 404),
          refusalPage(languageOf(request), isLimited ? "tooMany" : "unknown"),
        );
      }
    };

  const form = open("A page on which to type a document's code");
  app.get(
    "/verify",
    { ...form, schema: { ...form.schema, querystring: z.object({ code: z.string().optional() }) } },
    (request, reply) => {
      const code = readCode(request.query.code ?? "").replace(/[^0-9A-Z]/g, "");
      return code ? reply.redirect(`verify/${code.slice(0, 40)}`) : sendPage(reply, codeFormPage(languageOf(request)));
    },
  );

  const verdict = open("Whether a document is valid or revoked, its issuer and its date; 404 for an unknown code");
  app.get(
    "/verify/:code",
    { ...verdict, schema: { ...verdict.schema, params } },
    withDocument(async (document, reply) => {
      const clinic = await new UnrestrictedReader(
        services.db,
        document.clinicId,
        "The public page names the issuer",
      ).get("clinic", document.clinicId);
      return sendPage(reply, verdictPage(document, clinic ?? refuse("not_found")));
    }),
  );

  const pdf = open("The stored PDF or, once revoked, a copy marked so");
  app.get(
    "/verify/:code/pdf",
    // This has its own rate limit, because a revoked copy is drawn on each request and anyone with the code may ask.
    {
      ...pdf,
      config: { ...pdf.config, rateLimit: { max: 120, timeWindow: "1 minute" } },
      schema: { ...pdf.schema, params },
    },
    withDocument(async (document, reply) => {
      const paper = await paperOf(services, document);
      // The app's policy forbids plug-ins, and some browsers count their own PDF viewer as one.
      reply.raw.removeHeader("content-security-policy");
      return sendPdfBytes(reply, await (document.revokedAt ? renderPdf(paper) : storedPdf(services, document)), paper);
    }),
  );
};
