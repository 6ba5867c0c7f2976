import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { horseGroup } from "../../model/groups";
import { remove, update } from "../../model/writes";
import { bookingOf, bookQuote, convertQuote } from "./quotes";

async function quoted(status) {
  const books = await ledger();
  const { practice, clientId, horse } = books;
  const item = await practice.add("catalogItem", { name: "Nivelación", prices: ["95", "80"] });
  const lines = [{ horseId: horse.id, catalogItemId: item.id, tier: 2, qty: 2 }];
  const { id } = await practice.add("quote", { clientId, status, lines });
  const quote = () => practice.findAnywhere("quote", id);
  const change = async (patch) => outcomeOf(practice.save([update("quote", await quote(), patch)]));
  const convert = async () => outcomeOf(practice.save(convertQuote(practice, await quote(), newId(), practice.now)));
  return { ...books, item, lines, quote, change, convert };
}

test("acceptance check 7: 193.60, and only an approved quote converts, once", async () => {
  const { quote, change, convert, all } = await quoted("sent");
  expect((await quote()).total).toBe("193.60");
  expect(await convert()).toBe("quote_not_approved");
  await change({ status: "approved" });
  expect([await convert(), await convert()]).toEqual(["accepted", "already_invoiced"]);
  expect(await all("invoice")).toMatchObject([{ number: "A-0001", total: "193.60", id: (await quote()).invoiceId }]);
});

test("a draft is repriced as it changes; a sent quote is frozen, even against the catalogue", async () => {
  const { practice, item, lines, quote, change } = await quoted("draft");
  await change({ lines: [{ ...lines[0], discount: "0.1" }] });
  await change({ status: "sent" });
  await practice.save([update("catalogItem", item, { prices: ["1", "1"] })]);
  expect(await change({ lines })).toBe("quote_frozen");
  expect(await change({ status: "draft" })).toBe("quote_closed");
  expect(await change({ status: "invoiced" })).toBe("quote_closed");
  expect(await outcomeOf(practice.save([remove("quote", await quote())]))).toBe("quote_frozen");
  await change({ status: "approved" });
  expect((await quote()).total).toBe("174.24");
});

test("an owner may answer a sent quote and do nothing else", async () => {
  const { practice, clientId, lines, change } = await quoted("sent");
  practice.viewer = { ...practice.viewer, role: "owner", clientId };
  expect(await change({ status: "approved", note: "Gratis" })).toBe("forbidden");
  expect(await outcomeOf(practice.add("quote", { clientId, lines, status: "approved" }))).toBe("forbidden");
  expect(await change({ status: "approved" })).toBe("accepted");
  expect(await change({ workedAt: practice.now })).toBe("forbidden");
});

test("its visit starts prefilled, and invoicing the visit consumes the quote until that invoice is cancelled", async () => {
  const { practice, quote, convert, invoice, correct, all } = await quoted("approved");
  await practice.save(bookQuote(await quote(), { day: "2027-04-26", time: "09:00" }, "Europe/Madrid"));
  expect(await all("charge")).toEqual([]);
  const { visitId, start } = await bookingOf(practice, await quote());
  await practice.add("visit", { id: visitId, start, startedAt: start });
  expect(await all("charge")).toMatchObject([{ visitId, net: "160.00" }]);
  const first = await invoice();
  expect(await convert()).toBe("already_invoiced");
  await correct(first);
  expect(await convert()).toBe("accepted");
  expect(await all("charge")).toHaveLength(1);
});

test("a quote whose work was recorded can be closed only once that work is deleted", async () => {
  const { practice, clientId, horse, all } = await ledger();
  const lines = [{ horseId: horse.id, name: "Castración", unitPrice: "400", vatRate: "0.21" }];
  await practice.add("quote", { clientId, lines, status: "approved", workedAt: practice.now });
  const reject = async () => practice.save([update("quote", (await all("quote"))[0], { status: "rejected" })]);
  expect(await outcomeOf(reject())).toBe("quote_worked");
  await practice.save([remove("serviceLine", (await practice.list("serviceLine", horseGroup(horse.id)))[0])]);
  expect(await outcomeOf(reject())).toBe("accepted");
});
