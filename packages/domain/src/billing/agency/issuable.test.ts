import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { applyTrusted } from "../../engine/apply";
import { update } from "../../model/writes";
import { readCountry } from "../../transfer/cells";
import { draftInvoice } from "../invoices/drafts";
import { invoicePaper } from "../papers/invoicePaper";
import { termsFor } from "../taxes";

const abroad = (client) => ledger({ client, profile: { taxTreatment: "abroad" } });

/** Stores what the first release let through, and today's rules do not. */
async function stored({ practice, client }, fields) {
  for (const change of (await applyTrusted(practice, [update("client", client, fields)], practice)).changes)
    practice.stage(change);
}

test("countries are the agency's, typed or imported", async () => {
  const { practice } = await ledger();
  const add = (country) => practice.add("client", { name: "Jane", country });
  expect([(await add("uk")).country, (await add("EL")).country]).toEqual(["GB", "GR"]);
  expect(await outcomeOf(add("ZZ"))).toBe("invalid_country");
  expect(["Canarias", "Ceuta y Melilla", "Reino Unido", "UK"].map(readCountry)).toEqual(["ES", "ES", "GB", "GB"]);
  expect(() => readCountry("ZZ")).toThrow("invalid_country");
});

test("a client stored with an unlisted country can be edited, and is invoiced once it is corrected", async () => {
  const books = await ledger();
  const { practice, clientId, bill, invoice } = books;
  const edit = async (fields) => practice.save([update("client", await practice.get("client", clientId), fields)]);
  await stored(books, { country: "ZZ" });
  await edit({ name: "Marta Ruiz" });
  expect(await outcomeOf(bill("100"))).toBe("client_country_unlisted");
  await edit({ country: "CH" });
  expect(await invoice()).toMatchObject({ serial: 1, customer: { country: "CH" } });
});

const TENERIFE = { taxId: "B85626240", address: "Calle 1, 38001 Santa Cruz de Tenerife" };

test.each([
  ["a company in Tenerife", { client: TENERIFE }, "160.00"],
  ["a private client there", { client: { address: TENERIFE.address } }, "193.60"],
  ["a self-employed client marked as in another zone", { profile: { taxTreatment: "otherTerritory" } }, "160.00"],
  ["that company, marked as ordinary", { client: TENERIFE, profile: { taxTreatment: "ordinary" } }, "193.60"],
  [
    "that company, by a clinic under IGIC",
    { client: TENERIFE, settings: { taxName: "igic", localRate: "0.03" } },
    "164.80",
  ],
])("160.00 billed to %s", async (_, setup, total) => {
  expect((await (await ledger(setup)).bill("160")).total).toBe(total);
});

test.each(["0.07", "0.021"])("IVA at %s is refused, and uses no number", async (vatRate) => {
  const { practice, bill } = await ledger();
  expect(await outcomeOf(bill("100", { vatRate }))).toBe("no_such_rate");
  expect((await practice.get("clinic", practice.clinicId)).nextInvoiceNo).toBe(1);
});

test("IGIC has 7 %, and no 4 %", async () => {
  const { bill } = await ledger({ settings: { taxName: "igic", localRate: "0.07" } });
  expect((await bill("100")).total).toBe("107.00");
  expect(await outcomeOf(bill("100", { vatRate: "0.04" }))).toBe("no_such_rate");
});

test("an EU business needs a real VAT number, which is printed under one prefix", async () => {
  expect(await outcomeOf((await abroad({ country: "DE", taxId: "DE12" })).bill("100"))).toBe("client_tax_id_wrong");
  for (const taxId of ["GR999415390", "EL 999415390", "999415390"])
    expect((await (await abroad({ country: "GR", taxId })).bill("100")).customer.taxId).toBe("EL999415390");
});

test("a business abroad is asked for its address, however small the invoice", async () => {
  const { bill } = await abroad({ country: "GB", address: undefined });
  await expect(bill("10")).rejects.toMatchObject({ problems: [{ code: "untaxed_needs_details", field: "address" }] });
});

test("a client whose country goes back to Spain pays VAT, even on a draft made before", async () => {
  const { practice, client, clientId, work, invoice, all } = await abroad({ country: "GB" });
  await work("100");
  const earlier = draftInvoice(clientId, await all("charge"), undefined, await termsFor(practice, clientId));
  await practice.save([update("client", client, { country: "ES" })]);
  expect(await outcomeOf(practice.save([earlier]))).toBe("client_now_taxed");
  expect((await invoice()).total).toBe("121.00");
});

test("the PDF does not give our own hash the name of the agency's", async () => {
  const { practice, bill } = await ledger();
  const invoice = await bill("100");
  const { footnote } = invoicePaper(invoice, await practice.get("clinic", practice.clinicId));
  expect(footnote).toBe(`Código de control interno ${invoice.hashChain}`);
});
