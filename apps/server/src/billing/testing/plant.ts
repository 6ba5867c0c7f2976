import { randomUUID } from "node:crypto";
import { bankDayAfter } from "@equine/domain/billing/sepa/batches";
import { taxProfileId } from "@equine/domain/billing/taxes";
import { MANDATE } from "./fixtures";

/** Another client's tax profile, mandate, debit, quote and deposit. */
export async function plant({ vet, stranger: { clientId, horseId, catalogItemId, request } }) {
  await vet.create("taxProfile", { id: taxProfileId(clientId), clientId, withholds: true });
  await vet.create("mandate", { ...MANDATE, clientId, debtorName: "MARK-other-debtor" });
  await vet.create("quote", {
    clientId,
    status: "sent",
    note: "MARK-other-quote",
    lines: [{ horseId, catalogItemId }],
  });
  await vet.create("credit", { clientId, amount: "5", method: "card", providerRef: "MARK-other-deposit" });
  const collectionDate = bankDayAfter(new Date().toISOString().slice(0, 10), 3);
  await vet.ok("POST", "/sepa/batches", { id: randomUUID(), invoiceIds: [request.id], collectionDate });
}
