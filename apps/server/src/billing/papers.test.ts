import { randomUUID } from "node:crypto";
import { bankDayAfter } from "@equine/domain/billing/sepa/batches";
import { settingsId } from "@equine/domain/billing/taxes";
import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { expect, test } from "vitest";
import { CLIENT, newVet, op } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { useServer } from "../../testing/useServer";
import { CLINIC_IBAN, MANDATE, schemaErrors, SCHEMAS_DIR } from "./testing/fixtures";

const server = useServer();

async function invoiced(client) {
  const vet = await newVet(server);
  const work = await vet.treatHorse({ client });
  return { vet, ...work, invoice: await vet.ok("POST", "/invoices", work.request) };
}

test("a quote is approved by its owner, who sees no draft, and is invoiced through the API", async () => {
  const vet = await newVet(server);
  const { clientId, horseId, catalogItemId } = await vet.treatHorse();
  const owner = await vet.invite({ role: "owner", clientId });
  const quoteId = await vet.create("quote", {
    clientId,
    lines: [{ horseId, catalogItemId, tier: 2, qty: 2 }],
    total: "1",
  });
  const pdf = () => owner.call("GET", `/billing/clients/${clientId}/quote/${quoteId}/pdf`);
  expect([await owner.all("quote"), (await pdf()).status]).toEqual([[], 404]);
  await vet.update("quote", quoteId, { status: "sent" });
  expect(await pdfText((await pdf()).bytes)).toMatch(/Presupuesto.*Faraón.*193,60/);
  const request = { id: randomUUID(), quoteId };
  expect((await vet.call("POST", "/invoices", request)).body.code).toBe("quote_not_approved");
  await owner.update("quote", quoteId, { status: "approved" });
  const invoice = await vet.ok("POST", "/invoices", request);
  expect(invoice).toMatchObject({ number: "A-0001", total: "193.60" });
  expect(await vet.ok("POST", "/invoices", request)).toEqual(invoice);
  expect((await vet.call("POST", "/invoices", { quoteId, id: randomUUID() })).status).toBe(409);
});

test("an owner gets their own receipt, statement and mandate, and nobody else's", async () => {
  const { vet, clientId, invoice } = await invoiced();
  await vet.create("billingSettings", { id: settingsId(vet.clinicId), creditorId: "ES11000B12345674" });
  const owner = await vet.invite({ role: "owner", clientId });
  const other = await vet.invite({ role: "owner", clientId: await vet.create("client", CLIENT) });
  const papers = [
    ["receipt", await vet.create("payment", { invoiceId: invoice.id, amount: "40", method: "cash" }), /A-0001.*40,00/],
    ["statement", clientId, /A-0001.*153,60/],
    ["mandate", await owner.create("mandate", { ...MANDATE, clientId }), /ES11000B12345674.*ocho semanas/],
  ];
  for (const [kind, id, text] of papers) {
    const path = `/billing/clients/${clientId}/${kind}/${id}/pdf`;
    expect(await pdfText((await owner.call("GET", path)).bytes)).toMatch(text);
    expect((await other.call("GET", path)).status).toBe(404);
  }
  expect(await other.attempt("create", "mandate", { ...MANDATE, clientId })).toBe("forbidden");
});

test("a long invoice keeps every line, and carries the logo", async () => {
  const vet = await newVet(server);
  const { request, horseId } = await vet.treatHorse();
  const picture = await sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  expect((await vet.call("PUT", "/billing/logo", { logo: "AAAA" })).body.code).toBe("unsupported_file");
  await vet.ok("PUT", "/billing/logo", { logo: picture.toString("base64") });
  const ops = Array.from({ length: 120 }, (_, at) =>
    op("create", "serviceLine", { id: randomUUID(), horseId, name: `Cura ${at}.`, unitPrice: "10", vatRate: "0.1" }),
  );
  await vet.push(...ops);
  await vet.ok("POST", "/invoices", { ...request, serviceLineIds: ops.map(({ payload }) => payload.id) });
  const { bytes } = await vet.call("GET", `/invoices/${request.id}/pdf`);
  expect(bytes.includes("/Subtype /Image")).toBe(true);
  const text = await pdfText(bytes);
  expect(text.match(/Cura \d+\./g)).toHaveLength(120);
  expect(text.match(/Concepto/gi).length).toBeGreaterThan(2);
  expect(text).toContain("1320,00");
});

test("an invoice is mailed to its client once mail is set up", async () => {
  const { vet, invoice } = await invoiced({ ...CLIENT, email: "marta@example.com" });
  const mail = () => vet.call("POST", `/invoices/${invoice.id}/mail`, {});
  expect((await mail()).body.code).toBe("mail_not_set_up");
  const sent = [];
  server.services.mailer = { send: async (message) => sent.push(message) };
  await mail();
  expect(sent).toMatchObject([{ to: "marta@example.com", attachments: [{ filename: "Factura-A-0001.pdf" }] }]);
  server.services.mailer = { send: () => Promise.reject(new Error("down")) };
  expect((await mail()).body.code).toBe("mail_failed");
});

test("the accountant's zip holds the spreadsheet and every PDF", async () => {
  const { vet, clientId, invoice } = await invoiced({ ...CLIENT, name: "=1+1" });
  await vet.create("correction", { clientId, invoiceId: invoice.id, reason: "Duplicada" });
  const { date } = invoice;
  const files = unzipSync((await vet.call("GET", `/billing/books.zip?from=${date}&to=${date}`)).bytes);
  const book = `Libro-${date}-${date}.xlsx`;
  expect(Object.keys(files)).toEqual([book, "PDF/Factura-A-0001.pdf", "PDF/Factura-rectificativa-A.R-0001.pdf"]);
  expect(await pdfText(files["PDF/Factura-rectificativa-A.R-0001.pdf"])).toMatch(/A-0001.*Duplicada.*-193,60/);
  const sheet = strFromU8(unzipSync(files[book])["xl/worksheets/sheet1.xml"]);
  expect(sheet).toMatch(/>=1\+1<\/t>.*<v>193.6<\/v>.*<v>-193.6<\/v>/);
});

test.skipIf(!SCHEMAS_DIR).each(["08", "02"])(
  "a debit file is valid pain.008.001.%s (needs SCHEMAS_DIR)",
  async (version) => {
    const { vet, clientId, invoice } = await invoiced();
    const settings = { creditorId: "ES11000B12345674", sepaVersion: `pain${version}` };
    await vet.create("billingSettings", { id: settingsId(vet.clinicId), ...settings });
    await vet.update("clinic", vet.clinicId, { iban: CLINIC_IBAN });
    const british = { iban: "GB82WEST12345698765432", debtorTown: "Newmarket", debtorCountry: "GB" };
    await vet.create("mandate", { ...MANDATE, ...british, address: "Invented Lane ".repeat(20), clientId });
    const request = { id: randomUUID(), invoiceIds: [invoice.id], collectionDate: bankDayAfter(invoice.date, 3) };
    expect(await vet.ok("POST", "/sepa/batches", request)).toEqual(await vet.ok("POST", "/sepa/batches", request));
    const { bytes } = await vet.call("GET", `/sepa/batches/${request.id}/file`);
    expect(await schemaErrors(bytes.toString(), "sepa", `pain.008.001.${version}.xsd`)).toEqual([]);
  },
);
