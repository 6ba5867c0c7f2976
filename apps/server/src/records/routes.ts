import * as field from "@equine/domain/common/fields";
import { LANGUAGES } from "@equine/domain/language/phrases";
import { mergeRequest } from "@equine/domain/records/merging";
import { RECORD_PAPERS, recordPaper } from "@equine/domain/records/papers";
import { CLINICAL_READERS } from "@equine/domain/team/roles";
import { z } from "zod";
import { changeClinic } from "../data/clinicTransaction";
import { readerFor } from "../data/clinicReader";
import { sendPdf } from "../documents/pdf";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { mergeRecords } from "./merging";

const about = (summary: string) => describe("Records", summary);

const paperQuery = z.object({
  paper: z.enum(RECORD_PAPERS).default("history"),
  entryId: field.text(36).optional(),
  language: z.enum(LANGUAGES).default("es"),
});

export const recordsRoutes: Routes = (app, services) => {
  app.get(
    "/horses/:id/pdf",
    {
      config: { access: CLINICAL_READERS },
      schema: {
        ...about("A horse's clinical history, or the report of one examination"),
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

  app.post(
    "/merges",
    {
      config: { access: ["vet"] },
      schema: { ...about("Merge two records of one horse or client"), body: mergeRequest },
    },
    async (request) => {
      await changeClinic(services, memberOf(request), (transaction) => mergeRecords(transaction, request.body));
      return { id: request.body.keptId };
    },
  );
};
