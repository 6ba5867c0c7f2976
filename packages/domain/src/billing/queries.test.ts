import { expect, test } from "vitest";
import { ledger } from "../../testing/ledger";
import { billsOfClient, billsOfMonth, unpaidBills } from "./invoices/bills";
import { findInvoice, findQuote, invoicePreview, quotesOpenOrOfMonth, quotesToBook } from "./queries";
import { bookQuote } from "./quotes/quotes";

const ids = (records) => records.map(({ id }) => id);

test("a paid invoice leaves the unpaid bills and stays with its client and its month", async () => {
  const { practice, clientId, bill, pay } = await ledger();
  const [paid, owed] = [await bill("100"), await bill("50")];
  await pay(paid, "121.00");
  expect(ids(await unpaidBills(practice))).toEqual([owed.id]);
  expect(ids(await billsOfClient(practice, clientId))).toEqual([owed.id, paid.id]);
  expect(ids(await billsOfMonth(practice, "2027-04"))).toEqual([owed.id, paid.id]);
  expect(await billsOfMonth(practice, "2027-05")).toEqual([]);
  expect((await findInvoice(practice, clientId, paid.id)).total).toBe("121.00");
});

test("an open quote is listed once in any month, and waits to be booked only while approved and unbooked", async () => {
  const { practice, clientId, horse } = await ledger();
  const lines = [{ horseId: horse.id, name: "Castración", unitPrice: "400", vatRate: "0.21" }];
  const { id } = await practice.add("quote", { clientId, lines, status: "approved" });
  await practice.add("quote", { clientId, lines, status: "sent" });
  for (const month of ["2027-04", "2027-09"]) expect(await quotesOpenOrOfMonth(practice, month)).toHaveLength(2);
  expect(await quotesToBook(practice)).toMatchObject([{ quote: { id }, name: "Marta" }]);

  const quote = await findQuote(practice, clientId, id);
  await practice.save(bookQuote(quote, { day: "2027-04-26", time: "09:00" }, "Europe/Madrid"));
  expect(await quotesToBook(practice)).toEqual([]);
});

test("an invoice's preview holds only the charges that are on no bill yet", async () => {
  const { practice, clientId, bill, work, all } = await ledger();
  const invoice = await bill("100");
  await work("50");
  const preview = await invoicePreview(practice, clientId, ids(await all("charge")), "2027-04-24");
  expect(preview.proposal.amounts.total).toBe("60.50");
  expect(ids(preview.bills)).toEqual([invoice.id]);
});
