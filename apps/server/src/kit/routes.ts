import { stationeryOf } from "@equine/domain/billing/papers/paperParts";
import * as field from "@equine/domain/common/fields";
import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import { dayOf } from "@equine/domain/common/time";
import { isUnissued, KIT_USERS } from "@equine/domain/kit/choices";
import { label } from "@equine/domain/kit/medicineFields";
import { prescribe } from "@equine/domain/kit/prescriptions/prescribing";
import { prescriptionPaper } from "@equine/domain/kit/prescriptions/prescriptionPaper";
import { partiesForIssue } from "@equine/domain/kit/prescriptions/prescriptionRules";
import { medicineNamed } from "@equine/domain/kit/products/medicine";
import { REPORTS } from "@equine/domain/kit/reports/byKind";
import { REPORT_KINDS, reportPaper, reportQuery } from "@equine/domain/kit/reports/report";
import { create, patched, update, type Write } from "@equine/domain/model/writes";
import { z } from "zod";
import { readerFor } from "../data/clinicReader";
import { changeClinic, type ClinicTransaction } from "../data/clinicTransaction";
import { describe, idParams, type Member, memberOf, type Routes } from "../http/guards";
import { sendPdf } from "../paper/pdf";
import { followUp, relay } from "./relay";

const about = (summary: string) => describe("Kit", summary);
const READERS = [...KIT_USERS, "owner"] as const;

/** The id of a draft, a treatment to prescribe, or a horse with a drug, a dose and a duration in days. */
const prescriptionRequest = z.object({
  id: field.id.optional(),
  horseId: field.id.optional(),
  treatmentId: field.id.optional(),
  drug: field.text().optional(),
  dose: field.text().optional(),
  duration: field.integer(1, 3650).default(1),
  /** What Annex III asks for besides, where the product does not say it. */
  qty: field.quantity.optional(),
  route: label.route,
  withdrawalDays: label.withdrawalDays,
  indication: field.text(300).optional(),
});

async function draftOf(transaction: ClinicTransaction, id: string, body: z.output<typeof prescriptionRequest>) {
  const { read } = transaction;
  const { treatmentId, drug, dose, duration: days, qty, route, withdrawalDays } = body;
  if (treatmentId) {
    const { horseId } =
      (await read.findAnywhere("treatment", treatmentId)) ?? refuse("missing_reference", "treatmentId");
    return [create("prescription", { id, horseId, treatmentId })];
  }
  const horse = await read.get("horse", body.horseId ?? refuse("required", "horseId"));
  const today = dayOf(transaction.now, (await transaction.clinic()).timeZone);
  return prescribe(read, {
    horse: horse ?? refuse("missing_reference", "horseId"),
    prescriptionId: id,
    today,
    product: await medicineNamed(read, drug ?? ""),
    typed: patched({ drug, dose, days }, { qty, route, withdrawalDays }),
  });
}

export const kitRoutes: Routes = (app, services) => {
  const relaysFor = ({ sample }: { sample: boolean }) => Boolean(services.settings.PRESCRIPTION_SERVICE_URL) && !sample;
  const stationeryFor = async (member: Member) => {
    const read = readerFor(services, member);
    return stationeryOf(read, await read.clinic());
  };

  app.get(
    "/prescriptions/service",
    { config: { access: KIT_USERS }, schema: about("Whether this clinic's prescriptions go to a service") },
    async (request) => {
      const member = memberOf(request);
      return { configured: relaysFor(await readerFor(services, member).clinic()) };
    },
  );

  app.post(
    "/prescriptions",
    {
      config: { access: ["prescribing"] },
      schema: {
        ...about("Draft a prescription if its id is new, and send it if a service is configured; safe to repeat"),
        body: prescriptionRequest,
      },
    },
    async (request) => {
      const member = memberOf(request);
      const { treatmentId = "", indication } = request.body;
      const prescription = await changeClinic(services, member, async (transaction) => {
        const { read } = transaction;
        // A treatment has one prescription. A second would be reported as a second course.
        const earlier = await read.findAnywhere(
          "prescription",
          (await read.findAnywhere("treatment", treatmentId))?.prescriptionId ?? "",
        );
        const id = earlier?.id ?? request.body.id ?? newId();
        const current = async () => (await read.findAnywhere("prescription", id)) ?? refuse("not_found");
        const writes: Write[] = (await read.findAnywhere("prescription", id))
          ? []
          : await draftOf(transaction, id, request.body);
        for (const write of writes) await transaction.write(write);
        if (!isUnissued(await current())) return current();
        if (indication) await transaction.write(update("prescription", await current(), { indication }));
        const clinic = await transaction.clinic();
        if (relaysFor(clinic)) {
          const draft = await current();
          const parties = await partiesForIssue(read, draft, member.user.id);
          const sent = {
            status: "sent",
            parties,
            failure: null,
            issuedOn: dayOf(transaction.now, clinic.timeZone),
          } as const;
          await transaction.writeTrusted([update("prescription", draft, sent)]);
        }
        return current();
      });
      if (prescription.status === "sent") await relay(services, member, prescription);
      return readerFor(services, member).require("prescription", prescription.id);
    },
  );

  app.get(
    "/prescriptions/:id",
    { config: { access: READERS }, schema: { ...about("A prescription, with its latest status"), params: idParams } },
    async (request) => {
      const member = memberOf(request);
      const prescription = await readerFor(services, member).require("prescription", request.params.id);
      if (prescription.status === "sent") await followUp(services, member, prescription);
      return readerFor(services, member).require("prescription", prescription.id);
    },
  );

  app.get(
    "/prescriptions/:id/pdf",
    { config: { access: READERS }, schema: { ...about("The three parts to sign by hand"), params: idParams } },
    async (request, reply) => {
      const member = memberOf(request);
      const prescription = await readerFor(services, member).require("prescription", request.params.id);
      return sendPdf(reply, prescriptionPaper([prescription], await stationeryFor(member)));
    },
  );

  app.get(
    "/kit/reports/:kind",
    {
      config: { access: KIT_USERS },
      schema: {
        ...about("A report as a PDF"),
        params: z.object({ kind: z.enum(REPORT_KINDS) }),
        querystring: reportQuery,
      },
    },
    async (request, reply) => {
      const member = memberOf(request);
      const report = await REPORTS[request.params.kind](readerFor(services, member), request.query);
      return sendPdf(reply, reportPaper(report, await stationeryFor(member), request.query.language));
    },
  );
};
