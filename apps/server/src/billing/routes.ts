import { chargeId } from "@equine/domain/billing/charges/serviceLines";
import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { confirmedNumbering } from "@equine/domain/billing/invoices/issuing";
import { convertQuote } from "@equine/domain/billing/quotes/quotes";
import { invoiceRequest, numberingConfirmation } from "@equine/domain/billing/requests";
import { unique } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Write } from "@equine/domain/model/writes";
import type { z } from "zod";
import { changeClinic, type ClinicTransaction } from "../data/clinicTransaction";
import { describe, memberOf, type Routes } from "../http/guards";
import { agencyRoutes } from "./agency/routes";
import { paperRoutes } from "./paperRoutes";
import { sepaRoutes } from "./sepaRoutes";

const about = (summary: string) => describe("Billing", summary);

async function invoicing(
  { read, stored, now }: ClinicTransaction,
  { id, clientId, serviceLineIds, quoteId }: z.output<typeof invoiceRequest>,
): Promise<Write[]> {
  if (quoteId) {
    return convertQuote(
      read,
      (await read.findAnywhere("quote", quoteId)) ?? refuse("missing_reference", "quoteId"),
      id,
      now,
      { spendsCredit: false },
    );
  }
  if (!clientId || !serviceLineIds) refuse("required", clientId ? "serviceLineIds" : "clientId");
  const wanted = unique(serviceLineIds).map((line) => ({ entity: "charge" as const, id: chargeId(line, clientId) }));
  await stored.prefetch(wanted);
  const charges = await Promise.all(
    wanted.map(
      async (charge) => (await read.findAnywhere("charge", charge.id)) ?? refuse("missing_reference", "serviceLineIds"),
    ),
  );
  return [draftInvoice(clientId, charges, id)];
}

export const billingRoutes: Routes = (app, services) => {
  for (const routes of [paperRoutes, sepaRoutes, agencyRoutes]) routes(app, services);

  app.post(
    "/invoices",
    {
      config: { access: ["billing"] },
      schema: { ...about("Issue an invoice; the same id again returns the same invoice"), body: invoiceRequest },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { id } = request.body;
        if (!(await transaction.read.findAnywhere("invoice", id))) {
          for (const write of await invoicing(transaction, request.body)) await transaction.write(write);
        }
        return transaction.visible.require("invoice", id);
      }),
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
