import type { ClinicDocument } from "@equine/domain/documents/signing";
import { verifyUrlOf } from "@equine/domain/documents/verifyCode";
import { z } from "zod";
import { readerFor } from "../data/clinicReader";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { renderPdf, sendPdfBytes } from "../paper/pdf";
import { awaitsSeal, paperOf, sealed, storedPdf, verifyAddressOf } from "./sealing";
import { verifyRoutes } from "./verifyRoutes";

const about = (summary: string) => describe("Documents", summary);

/** Seals each document once its signing is committed, so no device waits for a PDF and no lock is held during one. */
const sealAfterCommits: Routes = (app, services) => {
  const working = new Set<Promise<void>>();
  let closing = false;
  async function sealEach(clinicId: string, ids: string[]) {
    for (const id of ids) {
      // Read again, since a request for its PDF may have sealed it while it waited here.
      const document = closing
        ? undefined
        : await new UnrestrictedReader(services.db, clinicId, "The server seals with no caller").findAnywhere(
            "document",
            id,
          );
      if (document) await sealed(services, document);
    }
  }
  /** A sample clinic may be deleted while its documents are being sealed. A PDF stored after that must go too. */
  async function forgiveIfDeleted(clinicId: string, error: unknown) {
    if (await services.db.selectFrom("clinics").select("id").where("id", "=", clinicId).executeTakeFirst()) throw error;
    await services.files.removeFolder(clinicId);
  }
  services.events.on("committed", (clinicId, changes) => {
    const signed = changes.filter(
      ({ entity, next }) => entity === "document" && next && awaitsSeal(next as ClinicDocument),
    );
    if (signed.length === 0) return;
    const work = sealEach(
      clinicId,
      signed.map(({ id }) => id),
    )
      .catch((error: unknown) => forgiveIfDeleted(clinicId, error))
      .catch((err: unknown) => app.log.error({ err }))
      .finally(() => working.delete(work));
    working.add(work);
  });
  app.addHook("onClose", async () => {
    closing = true;
    await Promise.all(working);
  });
};

export const documentsRoutes: Routes = (app, services) => {
  sealAfterCommits(app, services);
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
        await readerFor(services, memberOf(request)).require("document", request.params.id),
      );
      const { pdfVerifyUrl, verifyCode = "", revokedAt } = document;
      const isCurrent = !revokedAt && pdfVerifyUrl === verifyUrlOf(verifyAddressOf(services), verifyCode);
      const paper = await paperOf(services, document);
      const wantsStored = isCurrent || request.query.copy === "original";
      return sendPdfBytes(reply, await (wantsStored ? storedPdf(services, document) : renderPdf(paper)), paper);
    },
  );
};
