import { setTimeout as sleep } from "node:timers/promises";
import { ledgerId, ledgerOf, newChain, replaceRecord } from "@equine/domain/billing/agency/records";
import { amendedCustomer, amendment, certificateUpload, sendingRequest } from "@equine/domain/billing/agency/requests";
import { correctivesOf } from "@equine/domain/billing/invoices/differences";
import { refuse } from "@equine/domain/common/refusal";
import { create, update } from "@equine/domain/model/writes";
import { changeClinic, type ClinicTransaction } from "../../data/clinicTransaction";
import { type App, describe, idParams, memberOf, type Routes } from "../../http/guards";
import type { Services } from "../../services";
import { verifyClinic } from "../verify";
import { openCertificate, seal } from "./certificates";
import { agencyOf } from "./connection";
import { sendDueRecords } from "./queue";

const about = (summary: string) => describe("Tax agency", summary);

function keepSending(app: App, services: Services): void {
  const stopping = new AbortController();
  const { signal } = stopping;
  let running: Promise<void> | undefined;
  async function loop() {
    while (await sleep(services.settings.TAX_POLL_SECONDS * 1000, true, { signal }).catch(() => false)) {
      await sendDueRecords(services, signal).catch((error: unknown) => app.log.error({ err: error }));
    }
  }
  app.addHook("onReady", async () => void (running = loop()));
  app.addHook("onClose", async () => {
    stopping.abort();
    await running;
  });
}

/**
 * Restarts a queue that a fault has stopped. A queue that is only waiting keeps the delay that the agency asked for.
 */
const resume = ({ db, clinicId, now }: ClinicTransaction) =>
  db
    .updateTable("tax_senders")
    .set({ next_send_at: now, failures: 0 })
    .where("clinic_id", "=", clinicId)
    .where("next_send_at", "is", null)
    .execute();

export const agencyRoutes: Routes = (app, services) => {
  if (agencyOf(services.settings)) keepSending(app, services);

  async function agencyFor(transaction: ClinicTransaction) {
    const { sample, taxId } = await transaction.clinic();
    if (sample) refuse("sample_never_sends");
    if (!taxId) refuse("clinic_tax_id_missing");
    return agencyOf(services.settings) ?? refuse("agency_not_set_up");
  }

  app.get(
    "/billing/verification",
    {
      config: { access: ["billing", "settings"] },
      schema: about("Recompute the chains of invoices and of tax records"),
    },
    (request) => verifyClinic(services.db, memberOf(request).clinicId),
  );

  app.put(
    "/billing/agency/certificate",
    { config: { access: ["vet"] }, schema: { ...about("Store the clinic's certificate"), body: certificateUpload } },
    async (request) => {
      const { holder, until, ...identity } = await openCertificate(
        request.body.certificate,
        request.body.certificatePassword,
      );
      return changeClinic(services, memberOf(request), async (transaction) => {
        const { db, read, clinicId, now } = transaction;
        if (until < now.slice(0, 10)) refuse("certificate_expired", "certificate", { day: until });
        const certificate = seal(identity, (await agencyFor(transaction)).secret, clinicId);
        await db
          .insertInto("tax_senders")
          .values({ clinic_id: clinicId, certificate, next_send_at: now, failures: 0, unanswered: "[]" })
          .onConflict((conflict) => conflict.column("clinic_id").doUpdateSet({ certificate }))
          .execute();
        await resume(transaction);
        const ledger = await ledgerOf(read);
        const facts = { certificateHolder: holder, certificateUntil: until, sendFault: null };
        await transaction.writeTrusted([
          ledger
            ? update("taxLedger", ledger, facts)
            : create("taxLedger", { id: ledgerId(clinicId), ...newChain(), ...facts }),
        ]);
        return { holder, until };
      });
    },
  );

  app.post(
    "/billing/agency/sending",
    {
      config: { access: ["vet"] },
      schema: { ...about("Send every invoice's record from now on; this cannot be undone"), body: sendingRequest },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { checkUrl } = await agencyFor(transaction);
        const ledger = await ledgerOf(transaction.read);
        if (!ledger?.certificateUntil) refuse("required", "certificate");
        if (ledger.sendingSince) return {};
        await transaction.writeTrusted([
          update("taxLedger", ledger, { ...newChain(), sendingSince: transaction.now, checkUrl }),
        ]);
        return {};
      }),
  );

  app.post(
    "/billing/agency/retry",
    { config: { access: ["billing"] }, schema: about("Resume sending after a fault stopped it") },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        await resume(transaction);
        const ledger = await ledgerOf(transaction.read);
        if (ledger?.sendFault?.stopped)
          await transaction.writeTrusted([update("taxLedger", ledger, { sendFault: null })]);
        return {};
      }),
  );

  async function subjectOf(transaction: ClinicTransaction, id: string) {
    const { read, now } = transaction;
    const invoice = (await read.findAnywhere("invoice", id)) ?? refuse("not_found");
    return { invoice, context: { read, now, clinic: await transaction.clinic() } };
  }

  app.post(
    "/invoices/:id/amendment",
    {
      config: { access: ["billing"] },
      schema: {
        ...about("Send an invoice's record again, put right (subsanación)"),
        params: idParams,
        body: amendment,
      },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { invoice, context } = await subjectOf(transaction, request.params.id);
        const customer = amendedCustomer(invoice, request.body);
        await transaction.writeTrusted(await replaceRecord(invoice, { kind: "subsanacion", customer }, context));
        return {};
      }),
  );

  app.post(
    "/invoices/:id/annulment",
    {
      config: { access: ["vet"] },
      schema: {
        ...about(
          "Withdraw the record of an invoice that should never have existed, and of its correctives (anulación)",
        ),
        params: idParams,
      },
    },
    (request) =>
      changeClinic(services, memberOf(request), async (transaction) => {
        const { invoice, context } = await subjectOf(transaction, request.params.id);
        // The invoice must be cancelled first, so that the books come to zero. Its corrective invoices are withdrawn
        // too, or the agency would be left with a refund and no sale.
        if (invoice.status !== "cancelled") refuse("cancel_first");
        for (const one of [invoice, ...(await correctivesOf(context.read, invoice))]) {
          await transaction.writeTrusted(await replaceRecord(one, { kind: "anulacion" }, context));
        }
        return {};
      }),
  );
};
