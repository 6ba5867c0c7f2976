import { createHash, randomUUID } from "node:crypto";
import { chargeId } from "@equine/domain/billing/charges/serviceLines";
import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { expect, test } from "vitest";
import { CLIENT, CLINIC, newVet } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { useServer } from "../../testing/useServer";
import { asServer } from "../data/asServer";
import { changeClinic } from "../data/clinicTransaction";
import { refileOutdatedClinics } from "../data/refile";
import { verifyClinic } from "./verify";

const server = useServer();

test("an invoice is numbered, hashed and idempotent, and keeps the parties as they were", async () => {
  const vet = await newVet(server, { nextInvoiceNo: 41 });
  const { request, clientId } = await vet.treatHorse();
  const first = await vet.ok("POST", "/invoices", request);
  const hashChain = createHash("sha256").update(`A-0041${first.date}193.60`).digest("hex");
  expect(first).toMatchObject({
    number: "A-0041",
    total: "193.60",
    paid: "0.00",
    status: "issued",
    prevHash: "",
    hashChain,
  });
  await vet.update("client", clientId, { name: "Renamed" });
  expect(await vet.ok("POST", "/invoices", request)).toEqual(first);
  expect((await vet.call("POST", "/invoices", { ...request, id: randomUUID() })).body.code).toBe("already_invoiced");
  expect(await vet.attempt("update", "invoice", { id: first.id, total: "1.00" })).toBe("forbidden");
  expect(await vet.attempt("update", "clinic", { id: vet.clinicId, nextInvoiceNo: 1 })).toBe("series_in_use");
  expect(await vet.ok("POST", "/invoices", (await vet.treatHorse()).request)).toMatchObject({
    number: "A-0042",
    prevHash: hashChain,
  });
});

test("the PDF shows markup as text, and its owner can fetch it", async () => {
  const vet = await newVet(server);
  const { request, clientId } = await vet.treatHorse({
    client: { ...CLIENT, name: "<b>Íñigo</b> & Co", language: "en" },
  });
  await vet.ok("POST", "/invoices", request);
  const owner = await vet.invite({ role: "owner", clientId });
  expect(await pdfText((await owner.call("GET", `/invoices/${request.id}/pdf`)).bytes)).toMatch(
    /Invoice A-0001.*<b>Íñigo<\/b> & Co.*€193\.60/,
  );
});

test("the server keeps a horse's statusRing for API clients", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Faraón", statusRing: "red", chipNo: null });
  expect((await vet.find("horse", horseId)).statusRing).toBe("green");
  await vet.create("labResult", { horseId, panel: "cbc", values: [{ analyte: "wbc", value: 14.2, low: 6, high: 12 }] });
  expect((await vet.find("horse", horseId)).statusRing).toBe("red");
});

test("two clinics of one account that share a tax id cannot issue in one series, and no number is used up", async () => {
  const vet = await newVet(server);
  await vet.ok("POST", "/invoices", (await vet.treatHorse()).request);
  vet.clinicId = (await vet.ok("POST", "/clinics", { ...CLINIC, name: "Segunda" })).id;
  const { request } = await vet.treatHorse();
  expect((await vet.call("POST", "/invoices", request)).body.problems).toMatchObject([
    { code: "series_taken", field: "invoiceSeries" },
  ]);
  await vet.update("clinic", vet.clinicId, { invoiceSeries: "B" });
  expect((await vet.ok("POST", "/invoices", request)).number).toBe("B-0001");
  expect(await vet.attempt("update", "clinic", { id: vet.clinicId, invoiceSeries: "A" })).toBe("series_taken");
});

test("a quote and payments with only the published fields go from approval to paid", async () => {
  const vet = await newVet(server);
  const { clinicId } = vet;
  const client = {
    clinicId,
    name: "Marta",
    taxId: "12345678Z",
    iban: null,
    sepaMandateId: null,
    email: "m@example.com",
  };
  const clientId = await vet.create("client", client);
  const horseId = await vet.create("horse", { name: "Faraón", clientId });
  const catalogItemId = await vet.create("catalogItem", {
    name: "Nivelación",
    prices: ["95.00", "80.00"],
    vatRate: "0.21",
  });
  const line = {
    id: randomUUID(),
    horseId,
    catalogItemId,
    tier: 2,
    qty: 2,
    unitPrice: "80.00",
    note: "",
    invoiceId: null,
  };
  const quoteId = await vet.create("quote", { clinicId, clientId, lines: [line], status: "draft", total: "1.00" });
  const request = { id: randomUUID(), quoteId };
  expect((await vet.call("POST", "/invoices", request)).body.code).toBe("quote_not_approved");
  await vet.update("quote", quoteId, { status: "approved" });
  expect(await vet.ok("POST", "/invoices", request)).toMatchObject({ clientId, total: "193.60", status: "issued" });
  expect((await vet.call("POST", "/invoices", { id: randomUUID(), quoteId })).body.code).toBe("already_invoiced");

  const payment = { invoiceId: request.id, amount: "193.60", method: "sepa", providerRef: null, status: "pending" };
  const paymentId = await vet.create("payment", payment);
  expect(await vet.attempt("create", "payment", { ...payment, amount: "0.01" })).toBe("overpayment");
  await vet.update("payment", paymentId, { status: "confirmed" });
  expect(await vet.find("invoice", request.id)).toMatchObject({ paid: "193.60", status: "paid" });
  expect(await vet.find("quote", quoteId)).toMatchObject({ total: "193.60", status: "invoiced" });
});

test("an invoice issued while the chains are being verified is not taken for a break", async () => {
  const vet = await newVet(server);
  await vet.ok("POST", "/invoices", (await vet.treatHorse()).request);
  const { clientId, lineId } = await vet.treatHorse();
  const draft = draftInvoice(clientId, [{ id: chargeId(lineId, clientId), net: "160.00", vatRate: "0.21" }]);
  const actor = { clinicId: vet.clinicId, user: await vet.ok("GET", "/me") };
  const verifying = verifyClinic(server.services.db, vet.clinicId);
  // With no socket in between, it lands while the verification is giving way.
  await changeClinic(server.services, actor, (transaction) => transaction.write(draft));
  expect((await verifying).faults).toEqual([]);
});

test("an upgrade marks a refund that the client owes back, so that they are among the debtors", async () => {
  const vet = await newVet(server);
  const clientId = await vet.create("client", CLIENT);
  const money = { clientId, amount: "60.50", method: "card" };
  const deposit = await vet.find("credit", await vet.create("credit", money));
  const refundId = await vet.create("credit", { ...money, kind: "refund" });
  const { db, subjects } = server.services;
  const user = { id: deposit.authorId, displayName: "Lucía Prueba" };
  // The credit goes with no rules, as it did in the first release when its payment was reversed.
  await asServer(server.services, db, { clinicId: vet.clinicId, user }, async ({ read }) => {
    read.stage({ entity: "credit", id: deposit.id, previous: deposit, next: undefined });
  });
  expect((await vet.find("credit", refundId)).uncovered).toBeUndefined();
  await db.updateTable("clinics").set({ filed_under: 2 }).where("id", "=", vet.clinicId).execute();
  await refileOutdatedClinics(db, subjects);
  expect((await vet.find("credit", refundId)).uncovered).toBe(true);
});
