import * as field from "@equine/domain/common/fields";
import { RECORD_PAPERS, recordPaper } from "@equine/domain/history/papers";
import { LANGUAGES } from "@equine/domain/language/phrases";
import { CLINICAL_READERS } from "@equine/domain/model/roles";
import { z } from "zod";
import { readerFor } from "../data/clinicReader";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { sendPdf } from "../paper/pdf";

const paperQuery = z.object({
  paper: z.enum(RECORD_PAPERS).default("history"),
  entryId: field.text(36).optional(),
  language: z.enum(LANGUAGES).default("es"),
});

export const historyRoutes: Routes = (app, services) => {
  app.get(
    "/horses/:id/pdf",
    {
      config: { access: CLINICAL_READERS },
      schema: {
        ...describe("Records", "A horse's clinical history, or the report of one examination"),
        params: idParams,
        querystring: paperQuery,
      },
    },
    async (request, reply) => {
      const read = readerFor(services, memberOf(request));
      const clinic = await read.clinic();
      return sendPdf(reply, await recordPaper(read, clinic, { ...request.query, horseId: request.params.id }));
    },
  );
};
