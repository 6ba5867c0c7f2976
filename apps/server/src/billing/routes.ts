import { draftInvoice } from "@equine/domain/billing/drafts";
import { invoicePaper } from "@equine/domain/billing/invoicePaper";
import { confirmedNumbering } from "@equine/domain/billing/issuing";
import { invoiceRequest, numberingConfirmation } from "@equine/domain/billing/requests";
import { chargeId } from "@equine/domain/billing/serviceLines";
import { unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import { changeClinic } from "../data/clinicTransaction";
import { visibleRecord } from "../data/visibleRecord";
import { sendPdf } from "../documents/pdf";
import { describe, idParams, memberOf, type Routes } from "../http/guards";

const about = (summary: string) => describe("Billing", summary);

export const billingRoutes: Routes = (app, services) => {
  app.post(
    "/invoices",
    {
      config: { access: ["billing"] },
      schema: { ...about("Issue an invoice; the same id again returns the same invoice"), body: invoiceRequest },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { id, clientId, serviceLineIds } = request.body;
        const { read, stored } = transaction;
        if (!(await read.get("invoice", id))) {
          const wanted = unique(serviceLineIds).map((lineId) => ({
            entity: "charge" as const,
            id: chargeId(lineId, clientId),
          }));
          await stored.prefetch(wanted);
          const charges = await Promise.all(
            wanted.map(
              async (charge) => (await read.get("charge", charge.id)) ?? refuse("missing_reference", "serviceLineIds"),
            ),
          );
          await transaction.write(draftInvoice(clientId, charges, id));
        }
        return read.get("invoice", id);
      }),
  );

  app.get(
    "/invoices/:id/pdf",
    { config: { access: ["billing", "owner"] }, schema: { ...about("An invoice as a PDF"), params: idParams } },
    async (request, reply) => {
      const member = memberOf(request);
      const invoice = await visibleRecord(services, member, "invoice", request.params.id);
      return sendPdf(reply, invoicePaper(invoice, await visibleRecord(services, member, "clinic", member.clinicId)));
    },
  );

  app.post(
    "/invoices/numbering",
    {
      config: { access: ["vet"] },
      schema: { ...about("After a restore, confirm the last numbers issued"), body: numberingConfirmation },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        await transaction.writeTrusted([confirmedNumbering(await transaction.clinic(), request.body)]);
        return {};
      }),
  );
};
