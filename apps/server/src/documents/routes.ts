import { unique } from "@equine/domain/common/lists";
import { verifyUrlOf } from "@equine/domain/documents/verifyCode";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ClinicReader } from "../data/clinicReader";
import { visibleRecord } from "../data/visibleRecord";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { renderPdf, sendPdfBytes } from "./pdf";
import { paperOf, sealed, storedPdf, verifyAddressOf } from "./sealing";
import { verifyRoutes } from "./verifyRoutes";

const about = (summary: string) => describe("Documents", summary);
const documentOp = z.object({ entity: z.literal("document"), payload: z.object({ id: z.guid().toLowerCase() }) });

function documentsPushed({ routeOptions, body }: FastifyRequest): string[] {
  if (routeOptions.url !== "/sync/push") return [];
  const { ops } = body as { ops: ({ entity?: unknown } | null)[] };
  return unique(ops.flatMap((op) => (op?.entity === "document" && documentOp.safeParse(op).data?.payload.id) || []));
}

/** Seals what a push signed after its reply has gone, so no device waits for a PDF and no lock is held during one. */
const sealAfterPushes: Routes = (app, services) => {
  const working = new Set<Promise<void>>();
  let closing = false;
  async function sealEach(clinicId: string, ids: string[]) {
    for (const id of ids) {
      const document = closing ? undefined : await new ClinicReader(services.db, clinicId).get("document", id);
      if (document) await sealed(services, document);
    }
  }
  app.addHook("onResponse", (request, reply, done) => {
    const ids = reply.statusCode === 200 ? documentsPushed(request) : [];
    if (ids.length > 0) {
      const work = sealEach(memberOf(request).clinicId, ids)
        .catch((error: unknown) => request.log.error({ err: error }))
        .finally(() => working.delete(work));
      working.add(work);
    }
    done();
  });
  app.addHook("onClose", async () => {
    closing = true;
    await Promise.all(working);
  });
};

export const documentsRoutes: Routes = (app, services) => {
  sealAfterPushes(app, services);
  verifyRoutes(app, services);

  app.get(
    "/verification-address",
    {
      config: { access: "member" },
      schema: {
        ...about("Where QR codes point, for copies made with no signal"),
        response: { 200: z.object({ url: z.string(), localOnly: z.boolean() }) },
      },
    },
    () => verifyAddressOf(services),
  );

  app.get(
    "/documents/:id/pdf",
    {
      config: { access: ["documents", "owner"] },
      schema: {
        ...about("A document as a PDF"),
        params: idParams,
        querystring: z.object({
          copy: z
            .enum(["current", "original"])
            .default("current")
            .describe("current is the stored PDF, or a fresh one if it was revoked or the public address changed"),
        }),
      },
    },
    async (request, reply) => {
      const document = await sealed(
        services,
        await visibleRecord(services, memberOf(request), "document", request.params.id),
      );
      const { pdfVerifyUrl, verifyCode = "", revokedAt } = document;
      const isCurrent = !revokedAt && pdfVerifyUrl === verifyUrlOf(verifyAddressOf(services), verifyCode);
      const paper = await paperOf(services, document);
      const wantsStored = isCurrent || request.query.copy === "original";
      return sendPdfBytes(reply, await (wantsStored ? storedPdf(services, document) : renderPdf(paper)), paper);
    },
  );
};
