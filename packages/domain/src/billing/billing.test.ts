import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import { UNBILLED } from "../model/groups";
import { remove, update } from "../model/writes";
import { paperHtml } from "../paper/paperHtml";
import { recordService } from "./charges/serviceEntry";
import { draftInvoice, unbilledWork } from "./invoices/drafts";
import { invoicePaper } from "./papers/invoicePaper";
import { lineNet, totalsOf } from "./totals";

async function treated(unitPrice, clientFields = { taxId: "12345678Z", address: "Calle Inventada 2" }) {
  const practice = new Practice();
  const client = await practice.add("client", { name: "Marta", ...clientFields });
  const horse = await practice.add("horse", { name: "Faraón", clientId: client.id });
  const line = await practice.add("serviceLine", { horseId: horse.id, name: "Consulta", unitPrice, vatRate: "0" });
  async function invoice() {
    const draft = draftInvoice(client.id, await practice.list("charge", UNBILLED));
    await practice.save([draft]);
    return practice.findAnywhere("invoice", draft.payload.id);
  }
  return { practice, client, horse, line, invoice };
}

test("a line's net is rounded once, and the tax once per rate", () => {
  expect(lineNet({ qty: 2.25, unitPrice: "64.22" })).toBe("144.50");
  expect(lineNet({ qty: 2.25, unitPrice: "64.22", discount: "1" })).toBe("0.00");
  expect(
    totalsOf([
      { net: "10.50", vatRate: "0.21" },
      { net: "10.05", vatRate: "0.1" },
    ]).total,
  ).toBe("23.77");
  expect(totalsOf(Array(3).fill({ net: "12.35", vatRate: "0.21" })).taxes).toEqual([
    { rate: "0.21", base: "37.05", tax: "7.78" },
  ]);
});

test("a tier with no price asks for one, and the catalogue remembers it", async () => {
  const { practice, horse } = await treated("1");
  const item = await practice.add("catalogItem", { name: "Sedación" });
  expect(await outcomeOf(() => recordService(item, { horseId: horse.id, tier: 2, unitPrice: "" }))).toBe("required");
  await practice.save(recordService(item, { horseId: horse.id, tier: 2, unitPrice: "12,5" }));
  expect((await practice.get("catalogItem", item.id)).prices).toEqual([null, "12.50"]);
});

test("co-owners are each charged their share, and a later sale does not move the debt", async () => {
  const { practice, client, horse, line } = await treated("1");
  await practice.save([remove("serviceLine", line)]);
  const other = await practice.add("client", { name: "Pablo" });
  for (const [{ id }, percent] of [
    [client, 66.65],
    [other, 33.35],
  ]) {
    await practice.add("ownershipShare", { horseId: horse.id, clientId: id, percent, from: "2027-01-01" });
  }
  await practice.add("serviceLine", { horseId: horse.id, name: "Consulta", unitPrice: "51", vatRate: "0" });
  await practice.save([update("horse", horse, { clientId: other.id })]);
  const owed = Object.fromEntries((await unbilledWork(practice)).map(({ clientId, total }) => [clientId, total]));
  expect(owed).toEqual({ [client.id]: "33.99", [other.id]: "17.01" });
});

test("work done before the owner was known is charged once they are", async () => {
  const practice = new Practice();
  const horse = await practice.add("horse", { name: "Sin dueño" });
  await practice.add("serviceLine", { horseId: horse.id, name: "Urgencia", unitPrice: "110", vatRate: "0.21" });
  expect(await unbilledWork(practice)).toEqual([]);
  const client = await practice.add("client", { name: "Marta" });
  await practice.save([update("horse", horse, { clientId: client.id })]);
  expect(await unbilledWork(practice)).toMatchObject([{ clientId: client.id, total: "133.10" }]);
});

test("acceptance check 8: 40 is partial, 60 more is paid, and 1 more is refused", async () => {
  const { practice, invoice } = await treated("100");
  const { id, clientId } = await invoice();
  const pay = (amount) => practice.add("payment", { invoiceId: id, clientId, amount, method: "cash" });
  await pay("40");
  expect(await practice.findAnywhere("invoice", id)).toMatchObject({ paid: "40.00", status: "partial", prevHash: "" });
  await pay("60");
  expect(await practice.findAnywhere("invoice", id)).toMatchObject({ paid: "100.00", status: "paid" });
  expect(await outcomeOf(pay("1"))).toBe("overpayment");
});

test("invoiced work keeps its price and cannot be deleted, but its note can change", async () => {
  const { practice, line, invoice } = await treated("100");
  await invoice();
  expect(await outcomeOf(practice.save([update("serviceLine", line, { qty: 2 })]))).toBe("already_invoiced");
  expect(await outcomeOf(practice.save([remove("serviceLine", line)]))).toBe("already_invoiced");
  expect(await outcomeOf(practice.save([update("serviceLine", line, { note: "Bien" })]))).toBe("accepted");
});

test("with no tax id an invoice is simplified, in its own series, up to 400", async () => {
  expect(await (await treated("400", {})).invoice()).toMatchObject({ kind: "simplified", number: "A.S-0001" });
  expect(await outcomeOf((await treated("400.01", {})).invoice())).toBe("fiscal_data_missing");
});

test("a user's markup stays text in the printed page", async () => {
  const { practice, invoice } = await treated("10", { name: "<img src=x>" });
  const html = paperHtml(invoicePaper(await invoice(), await practice.get("clinic", practice.clinicId)));
  expect(html).toContain("&lt;img src=x&gt;");
  expect(html).not.toContain("<img");
});
