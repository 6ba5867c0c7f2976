import { expect, test } from "vitest";
import { ledger } from "../../testing/ledger";
import { outcomeOf } from "../../testing/practice";
import { on, Stud } from "../../testing/stud";
import { draftInvoice } from "../billing/invoices/drafts";
import { newId } from "../common/ids";
import { accountGroup, horseGroup, UNBILLED, UNPAID } from "../model/groups";
import { create, update } from "../model/writes";
import { applyWrite } from "./apply";

test("Practice finds a record only in the groups that it is in now", async () => {
  const { practice, clientId, bill, pay } = await ledger();
  const invoice = await bill("100");
  expect(await practice.get("invoice", invoice.id, UNPAID)).toEqual(invoice);
  await pay(invoice, invoice.total);
  expect(await practice.get("invoice", invoice.id, UNPAID)).toBeUndefined();
  expect(await practice.get("invoice", invoice.id, accountGroup(newId()))).toBeUndefined();
  expect(await practice.get("invoice", invoice.id, accountGroup(clientId))).toMatchObject({ status: "paid" });
  await expect(practice.get("invoice", invoice.id)).rejects.toThrow("needs a group");
  await expect(practice.list("invoice")).rejects.toThrow("needs a group");
});

test("only at sync is a record found by its id alone", async () => {
  const { practice, bill } = await ledger();
  const payment = create("payment", { invoiceId: (await bill("100")).id, amount: "10", method: "card" });
  expect(await outcomeOf(practice.save([payment]))).toBe("missing_reference");
  practice.moment = "sync";
  expect(await outcomeOf(practice.save([payment]))).toBe("accepted");
});

test("a grouped record created twice on one device has its consequences once", async () => {
  const { practice } = await ledger();
  const item = await practice.add("kitItem", { drug: "Equivac", batch: "V1", expiry: "2099-01-31", qty: 10 });
  const loss = create("kitMovement", { kitItemId: item.id, reason: "use", qty: 1 });
  await practice.save([loss]);
  expect((await applyWrite(practice, loss, practice)).changes).toEqual([]);
  expect((await practice.get("kitItem", item.id)).qty).toBe(9);
});

test("a second observation under the same id is refused on a device, where it would otherwise be dropped", async () => {
  const stud = await Stud.open();
  const cover = stud.cover("2028-05-01", { id: newId() });
  await stud.send([cover]);
  expect(await outcomeOf(stud.send([cover]))).toBe("accepted");
  expect(await outcomeOf(stud.send([{ ...cover, at: on("2028-05-01", "19:00") }]))).toBe("already_exists");
});

test("an appointment is still found after it has moved to another month than the one in which it was seen", async () => {
  const { practice, horse } = await ledger();
  const seen = await practice.add("appointment", { horseId: horse.id, start: "2027-04-30T08:00:00.000Z" });
  await practice.save([update("appointment", seen, { start: "2027-05-03T08:00:00.000Z" })]);
  await practice.save([update("appointment", seen, { type: "Cojera" })]);
  expect(await practice.get("appointment", seen.id, horseGroup(horse.id))).toMatchObject({
    start: "2027-05-03T08:00:00.000Z",
    type: "Cojera",
  });
});

test("the server refuses a draft that has the id of another client's invoice", async () => {
  const { practice, horse, bill, work } = await ledger();
  const first = await bill("100");
  const other = await practice.add("client", { name: "Ana", taxId: "12345678Z", address: "Calle 3" });
  await practice.save([update("horse", horse, { clientId: other.id })]);
  await work("50");
  practice.moment = "sync";
  const draft = draftInvoice(other.id, await practice.list("charge", UNBILLED), first.id);
  expect(await outcomeOf(practice.save([draft]))).toBe("already_exists");
});

test.each(["entry", "sync"])(
  "quoted work passed to another payer closes its quote when invoiced (%s)",
  async (moment) => {
    const { practice, clientId, horse, invoice } = await ledger();
    practice.moment = moment;
    const lines = [{ horseId: horse.id, name: "Castración", unitPrice: "300", vatRate: "0.21" }];
    const quote = await practice.add("quote", { clientId, lines });
    for (const patch of [{ status: "sent" }, { status: "approved" }, { workedAt: practice.now }])
      await practice.save([update("quote", quote, patch)]);
    const payer = await practice.add("client", { name: "Ana", taxId: "12345678Z", address: "Calle 3" });
    const [line] = await practice.list("serviceLine", horseGroup(horse.id));
    await practice.save([update("serviceLine", line, { payers: [{ clientId: payer.id, percent: 100 }] })]);
    const { id } = await invoice(payer.id);
    expect(await practice.findAnywhere("quote", quote.id)).toMatchObject({ status: "invoiced", invoiceId: id });
  },
);
