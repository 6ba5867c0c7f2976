import * as field from "@equine/domain/common/fields";
import { LANGUAGES } from "@equine/domain/language/phrases";
import { visibleTo } from "@equine/domain/model/access";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { Reader } from "@equine/domain/model/rules";
import { mergeRequest } from "@equine/domain/records/merging";
import { RECORD_PAPERS, recordPaper } from "@equine/domain/records/papers";
import { CLINICAL_READERS, type Viewer } from "@equine/domain/team/roles";
import { z } from "zod";
import { ClinicReader } from "../data/clinicReader";
import { changeClinic } from "../data/clinicTransaction";
import { visibleRecord } from "../data/visibleRecord";
import { sendPdf } from "../documents/pdf";
import { describe, idParams, memberOf, type Routes } from "../http/guards";
import { mergeRecords } from "./merging";

const about = (summary: string) => describe("Records", summary);

const paperQuery = z.object({
  paper: z.enum(RECORD_PAPERS).default("history"),
  entryId: field.text(36).optional(),
  language: z.enum(LANGUAGES).default("es"),
});

/** The records as the viewer's own device would hold them. */
function asSeenBy(viewer: Viewer, read: Reader): Reader {
  const seen = <E extends EntityName>(entity: E, record: Stored<E> | undefined) =>
    (record && visibleTo(viewer, entity, record as Row)) as Stored<E> | undefined;
  return {
    get: async (entity, id) => seen(entity, await read.get(entity, id)),
    list: async (entity, group) =>
      (await read.list(entity, group)).map((record) => seen(entity, record)).filter((record) => record !== undefined),
  };
}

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
      const member = memberOf(request);
      const read = asSeenBy(member.viewer, new ClinicReader(services.db, member.clinicId));
      const clinic = await visibleRecord(services, member, "clinic", member.clinicId);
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
