import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import { draftInvoice } from "../billing/invoices/drafts";
import { saveFiscalDetails } from "../billing/invoices/fiscalDetails";
import { newId } from "../common/ids";
import { accountGroup, UNBILLED } from "../model/groups";
import { update } from "../model/writes";
import { firstSteps } from "./queries";
import { startWithNewHorse } from "./starting";
import { stockVaccine } from "./vaccines";

const ISSUER = { issuerTaxId: "B12345674", issuerAddress: "Calle Inventada 1" };
const CUSTOMER = { taxId: "12345678Z", address: "Calle Inventada 2" };
const BOX = { name: "Vacuna de prueba", batch: "K901", expiry: "31/01/2029", qty: "10" };

const newPatient = (practice, typed) =>
  practice.save(startWithNewHorse(practice, typed, { now: practice.now, visitId: newId(), assigneeId: newId() }));

/** A clinic that has given only its name, with work to invoice. */
async function namedClinic(unitPrice = "45.00") {
  const practice = new Practice({ taxId: undefined, address: undefined });
  await newPatient(practice, { name: "Faraón", ownerName: "Marta Ruiz", itemId: "" });
  const [[horse], [client]] = [await practice.list("horse"), await practice.list("client")];
  await practice.add("serviceLine", { horseId: horse.id, name: "Consulta", unitPrice, vatRate: "0.21" });
  const clinic = () => practice.get("clinic", practice.clinicId);
  const draft = async () => draftInvoice(client.id, await practice.list("charge", UNBILLED));
  const invoiceWith = async (typed) => {
    practice.moment = "sync";
    await practice.save([...saveFiscalDetails(await clinic(), client, typed), await draft()]);
    return (await practice.list("invoice", accountGroup(client.id)))[0];
  };
  return { practice, clinic, draft, invoiceWith };
}

test("no invoice is made until the clinic has a tax id, which it then cannot lose", async () => {
  const { practice, clinic, draft, invoiceWith } = await namedClinic();
  expect(await outcomeOf(practice.save([await draft()]))).toBe("clinic_tax_id_missing");
  expect(await firstSteps(practice)).toEqual({ hasHorses: true, hasWork: true, hasStock: false });
  expect(await invoiceWith({ ...ISSUER, ...CUSTOMER, invoiceSeries: "f", nextInvoiceNo: "271" })).toMatchObject({
    kind: "full",
    number: "F-0271",
    issuer: { taxId: "B12345674", address: "Calle Inventada 1" },
    customer: CUSTOMER,
  });
  expect(await firstSteps(practice)).toBeUndefined();
  expect(await outcomeOf(practice.save([update("clinic", await clinic(), { taxId: "" })]))).toBe("required");
});

test("with only the clinic's tax id, the first invoice is a simplified one, up to its limit", async () => {
  const typed = { issuerTaxId: ISSUER.issuerTaxId };
  expect(await (await namedClinic()).invoiceWith(typed)).toMatchObject({ kind: "simplified", total: "54.45" });
  expect(await outcomeOf((await namedClinic("400.00")).invoiceWith(typed))).toBe("fiscal_data_missing");
});

test.each([
  [CUSTOMER, "issuerTaxId"],
  [{ ...ISSUER, issuerTaxId: "B12345675" }, "issuerTaxId"],
  [{ ...ISSUER, ...CUSTOMER, issuerAddress: "" }, "issuerAddress"],
  [{ ...ISSUER, taxId: CUSTOMER.taxId }, "address"],
  [{ ...ISSUER, address: CUSTOMER.address }, "taxId"],
])("the details %o are refused beside %s", async (typed, field) => {
  await expect((await namedClinic()).invoiceWith(typed)).rejects.toMatchObject({ problems: [{ field }] });
});

test("a new horse's owner is the client of that name, if there is one, and may be left out", async () => {
  const { practice } = await namedClinic();
  await newPatient(practice, { name: "Duquesa", ownerName: " marta RUIZ ", itemId: "" });
  await newPatient(practice, { name: "Lucero", ownerName: "", itemId: "" });
  const [client, ...others] = await practice.list("client");
  expect(others).toEqual([]);
  const owners = Object.fromEntries((await practice.list("horse")).map(({ name, clientId }) => [name, clientId]));
  expect(owners).toEqual({ Faraón: client.id, Duquesa: client.id, Lucero: undefined });
});

test("a vaccine typed in a visit is one product, becomes the service's usual one, and cannot have expired", async () => {
  const practice = new Practice();
  const { id } = await practice.add("catalogItem", { name: "Vacunación", fulfils: ["tetanus"] });
  const stock = async (typed) => {
    const item = await practice.get("catalogItem", id);
    await practice.save(stockVaccine(practice, item, typed, { today: "2027-04-24", viewer: practice.viewer }));
  };
  await stock(BOX);
  await stock({ ...BOX, name: "vacuna de PRUEBA", batch: "K902", qty: "5" });
  expect(await outcomeOf(stock({ ...BOX, expiry: "23/04/2027" }))).toBe("batch_expired");
  expect(await outcomeOf(stock({ ...BOX, batch: "" }))).toBe("required");
  const [product, ...others] = await practice.list("product");
  expect(others).toEqual([]);
  expect((await practice.list("kitItem")).map(({ batch, qty }) => [batch, qty]).sort()).toEqual([
    ["K901", 10],
    ["K902", 5],
  ]);
  expect((await practice.get("catalogItem", id)).usualMedicines).toEqual([{ productId: product.id, qty: 1 }]);
});
