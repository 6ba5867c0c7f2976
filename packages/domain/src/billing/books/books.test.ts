import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { markFailed, reinstatePayment } from "../payments/payments";
import { accountantSheets } from "./accountantSheets";
import { booksOf, flowByMonth, quarterOf } from "./books";

const ZONE = "Europe/Madrid";
const SPRING = { from: "2027-04-01", to: "2027-05-31" };
const takingsOf = async (practice) =>
  flowByMonth(await booksOf(practice, SPRING, ZONE), SPRING).map(({ collected }) => collected);

test("work of 20 December that is invoiced on 6 January is in the accountant's fourth quarter, with its corrective", async () => {
  const { practice, bill, correct } = await ledger();
  practice.now = "2027-01-06T10:00:00.000Z";
  await correct(await bill("100", { at: "2026-12-20T10:00:00Z" }));
  const books = (day, by) => booksOf(practice, quarterOf(day), ZONE, by);
  const [{ rows }] = await accountantSheets(practice, await books("2026-12-01", "operation"), "es");
  expect(rows.slice(1).map((row) => [row[0], row[1], row.at(-1)])).toEqual([
    ["A-0001", "2027-01-06", "2026-12-20"],
    ["A.R-0001", "2027-01-06", "2026-12-20"],
  ]);
  expect((await books("2027-01-06", "operation")).invoices).toEqual([]);
  expect((await books("2027-01-06", "issue")).invoices).toHaveLength(2);
});

test("a debit that is returned next month is an entry on that day, until the return is undone", async () => {
  const { practice, bill, pay, now, all } = await ledger();
  const invoice = await bill("100");
  const debit = await pay(invoice, "121", { method: "sepa" });
  practice.now = "2027-05-03T08:00:00.000Z";
  await practice.save([markFailed(debit, "AM04")]);
  expect(await takingsOf(practice)).toEqual(["121.00", "-121.00"]);
  const day = { from: "2027-05-03", to: "2027-05-03" };
  expect((await booksOf(practice, day, ZONE)).takings).toMatchObject([{ amount: "-121.00" }]);

  await practice.save([reinstatePayment((await all("payment"))[0])]);
  expect([await takingsOf(practice), (await now(invoice)).status]).toEqual([["121.00", "0.00"], "paid"]);
});

test.each([
  ["a debit that was never collected", { method: "sepa", status: "pending" }, "AM04"],
  ["a payment that was entered by mistake", { method: "cash" }, "mistake"],
])("%s is in no month's takings", async (_, how, reason) => {
  const { practice, bill, pay } = await ledger();
  const payment = await pay(await bill("100"), "121", how);
  await practice.save([markFailed(payment, reason, "2027-05-03T08:00:00.000Z")]);
  expect(await takingsOf(practice)).toEqual(["0.00", "0.00"]);
});

test("no invoice is dated before the one before it", async () => {
  const { practice, bill, invoice } = await ledger();
  await bill("10");
  practice.now = "2027-04-23T08:00:00.000Z";
  expect(await outcomeOf(bill("10"))).toBe("invoice_before_last");
  practice.now = "2027-04-24T07:00:00.000Z";
  expect((await invoice()).number).toBe("A-0002");
});
