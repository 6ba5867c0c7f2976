import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { groupsReadFrom, outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { update } from "../../model/writes";
import { paperHtml } from "../../paper/paperHtml";
import { accountantSheets } from "../books/accountantSheets";
import { booksOf, expectedMoney, flowByMonth, incomeByService, quarterOf } from "../books/books";
import { unbilledWork } from "../invoices/drafts";
import { planRun, unbilledMonths } from "../invoices/invoiceRun";
import { reminderText } from "../papers/clientPapers";
import { invoicePaper } from "../papers/invoicePaper";
import { collectable } from "../sepa/batches";
import { creditOf } from "./credit";
import { debtorsByAge } from "./debtors";
import { settleExtra, spendCredit, spreadPayment } from "./lumpSums";
import { markCollected } from "./payments";

test.each([
  [
    "withholding",
    { settings: { withholdingRate: "0.15" }, profile: { withholds: true } },
    "121.00",
    "106.00",
    /IRPF 15/,
  ],
  ["a consumer of a vet who withholds", { settings: { withholdingRate: "0.15" } }, "121.00", "121.00", /IVA 21/],
  ["a livestock holding", { profile: { taxTreatment: "farm" } }, "110.00", "110.00", /IVA 10/],
  ["IGIC", { settings: { taxName: "igic", localRate: "0.03" } }, "103.00", "103.00", /IGIC 3/],
  [
    "a business abroad",
    { client: { country: "FR", taxId: "FR11123456782" }, profile: { taxTreatment: "abroad" } },
    "100.00",
    "100.00",
    /no sujeta/,
  ],
])("100 of work under %s", async (_, setup, total, due, printed) => {
  const { practice, bill, pay, now } = await ledger(setup);
  const invoice = await bill("100");
  expect(invoice.total).toBe(total);
  expect(paperHtml(invoicePaper(invoice, await practice.get("clinic", practice.clinicId)))).toMatch(printed);
  await pay(invoice, due);
  expect((await now(invoice)).status).toBe("paid");
});

test("no cash at all from 1,000, or from 10,000 for a private visitor", async () => {
  const cash = async (price, client) => {
    const { bill, pay } = await ledger({ client });
    return outcomeOf(pay(await bill(price, { vatRate: "0" }), "10", { method: "cash" }));
  };
  expect([await cash("999.99"), await cash("1000")]).toEqual(["accepted", "cash_limit"]);
  expect([await cash("9999", { country: "GB" }), await cash("10000", { country: "GB" })]).toEqual([
    "accepted",
    "cash_limit",
  ]);
});

test("a pending payment holds its amount; a reversed one stays on record and reopens the invoice", async () => {
  const { practice, bill, pay, now, correct } = await ledger();
  const invoice = await bill("100");
  const payment = await pay(invoice, "121", { status: "pending" });
  const mark = (status) => practice.save([update("payment", { ...payment, status: "" }, { status })]);
  expect(await now(invoice)).toMatchObject({ status: "issued", paid: "0.00" });
  expect(await outcomeOf(pay(invoice, "1"))).toBe("overpayment");
  expect(await outcomeOf(correct(invoice))).toBe("payment_under_way");
  await mark("confirmed");
  expect((await now(invoice)).status).toBe("paid");
  await mark("failed");
  expect((await now(invoice)).status).toBe("issued");
  expect(await outcomeOf(mark("confirmed"))).toBe("unchangeable");
});

test("one transfer settles several invoices, and its surplus is credit that pays a later one", async () => {
  const { practice, clientId, bill, pay, now } = await ledger();
  const invoices = [await bill("100"), await bill("50")];
  const ids = invoices.map(({ id }) => id);
  await practice.save(spreadPayment(practice, clientId, ids, { amount: "200", method: "transfer" }));
  for (const invoice of invoices) expect((await now(invoice)).status).toBe("paid");
  expect(await creditOf(practice, clientId)).toBe("18.50");
  const later = await bill("100");
  expect(await outcomeOf(pay(later, "18.51", { method: "credit" }))).toBe("not_enough_credit");
  await pay(later, "18.50", { method: "credit" });
  expect(await creditOf(practice, clientId)).toBe("0.00");
});

test.each([
  ["kept", "29.00"],
  ["returned", "0.00"],
])("cash taken twice is %s, never lost", async (outcome, credit) => {
  const { practice, clientId, bill, pay, now } = await ledger();
  const invoice = await bill("100");
  const first = await pay(invoice, "100", { method: "cash" });
  await practice.save(settleExtra(practice, { ...first, amount: "50.00" }, outcome));
  expect([(await now(invoice)).status, await creditOf(practice, clientId)]).toEqual(["paid", credit]);
});

test("the chart, the debtors and the spreadsheet agree on a fractional quantity and a correction", async () => {
  const { practice, client, bill, pay, correct, all } = await ledger();
  const invoice = await bill("64.22", { qty: 2.25 });
  await correct(invoice, [{ chargeId: invoice.lines[0].chargeId, amount: "44.50" }]);
  // Half past midnight on 1 May in Madrid.
  await pay(invoice, "21", { at: "2027-04-30T22:30:00Z" });
  const period = { from: "2027-04-01", to: "2027-06-30" };
  const books = await booksOf(practice, period, "Europe/Madrid");
  expect(flowByMonth(books, period).slice(0, 2)).toEqual([
    { month: "2027-04", billed: "121.00", collected: "0.00" },
    { month: "2027-05", billed: "0.00", collected: "21.00" },
  ]);
  expect(incomeByService(books)).toEqual([{ name: "Consulta", amount: "100.00" }]);
  expect(await debtorsByAge(practice, "2027-06-01")).toMatchObject({
    overdue: "100.00",
    bands: ["0.00", "100.00", "0.00", "0.00"],
  });
  const [{ rows }] = await accountantSheets(practice, books, "es");
  expect(rows.slice(1).map((row) => row.slice(6, 10))).toEqual([
    [144.5, 30.35, 144.5, 174.85],
    [-44.5, -9.35, -44.5, -53.85],
  ]);
  expect((await all("taxRecord"))[0]).toMatchObject({ taxTotal: "30.35", total: "174.85" });
  expect(await reminderText(practice, { name: "Equinos" }, client)).toMatch(/Marta.*100,00.*\n- A-0001/);
});

test("a month's run leaves out other months, and names the client who lacks fiscal data", async () => {
  const { practice, work } = await ledger();
  const { id: clientId } = await practice.add("client", { name: "Pablo" });
  await work("10", { at: "2027-03-31T10:00:00Z" });
  await work("20");
  await work("500", { payers: [{ clientId, percent: 100 }] });
  expect(await unbilledMonths(practice)).toEqual(["2027-03", "2027-04"]);
  expect(await unbilledMonths(practice, clientId)).toEqual(["2027-04"]);
  expect(await planRun(practice, "2027-04")).toMatchObject([
    { name: "Marta", total: "24.20" },
    { name: "Pablo", drafts: [], problem: { code: "fiscal_data_missing", field: "taxId" } },
  ]);
});

test("cash for work that a colleague invoiced first pays that invoice, and no older one", async () => {
  const { practice, clientId, bill, now } = await ledger();
  const [older, theirs] = [await bill("100"), await bill("100")];
  const cash = { clientId, invoiceId: newId(), amount: "121.00", method: "cash" };
  await practice.save(settleExtra(practice, cash, "kept", [theirs.lines[0].chargeId]));
  expect([(await now(older)).status, (await now(theirs)).status]).toEqual(["issued", "paid"]);
});

test("an awaited transfer counts in the month in which it arrives, and its date is then fixed", async () => {
  const { practice, bill, pay, all } = await ledger();
  const awaited = await pay(await bill("100"), "121", { method: "transfer", status: "pending" });
  await practice.save(markCollected([awaited], "2027-05-02T08:00:00.000Z"));
  const [arrived] = await all("payment");
  expect(arrived.at).toBe("2027-05-02T08:00:00.000Z");
  expect(await outcomeOf(practice.save([update("payment", arrived, { at: practice.now })]))).toBe("unchangeable");
});

test("unbilled work is added up as its invoice will be, and a full invoice needs the clinic's address", async () => {
  const { practice, work, invoice } = await ledger({
    profile: { taxTreatment: "farm" },
    clinic: { address: undefined },
  });
  await work("100");
  expect(await unbilledWork(practice)).toMatchObject([{ total: "110.00" }]);
  expect(await outcomeOf(invoice())).toBe("clinic_address_missing");
});

test("the screens that span clients open nobody's account", async () => {
  const { practice, bill, work } = await ledger();
  await bill("100");
  await work("50");
  const groups = groupsReadFrom(practice);
  const today = "2027-04-24";
  await Promise.all([
    planRun(practice, today.slice(0, 7)),
    expectedMoney(practice, today),
    collectable(practice, today),
  ]);
  await booksOf(practice, quarterOf(today), "Europe/Madrid");
  expect([...groups].filter((name) => /^(account|horse):/.test(name))).toEqual([]);
});

test("credit pays the oldest invoices first, as far as it goes", async () => {
  const { practice, clientId, bill, now } = await ledger();
  const [first, second] = [await bill("100"), await bill("100")];
  await practice.add("credit", { clientId, amount: "130", method: "card" });
  await practice.save(spendCredit(practice, clientId));
  expect([(await now(first)).paid, (await now(second)).paid]).toEqual(["121.00", "9.00"]);
  expect(await spendCredit(practice, clientId)).toEqual([]);
});
