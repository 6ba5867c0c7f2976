import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { update } from "../../model/writes";
import { sharedRules } from "../../registry/rulebook";
import { billDetail } from "../invoices/bills";
import { draftInvoice, spendingCredit } from "../invoices/drafts";
import { clientPaper, reminderText } from "../papers/clientPapers";
import { balanceOf, debtorsByAge } from "./debtors";
import { spreadPayment } from "./lumpSums";
import { markFailed, payableBills, reinstatePayment } from "./payments";

const CLINIC = { name: "Equinos", iban: "ES3899990000100000000000", timeZone: "Europe/Madrid" };

test("an invoice that waits for its number is owed on the account, the reminder and the cash flow", async () => {
  const { practice, client, clientId, bill, all, pay } = await ledger();
  await bill("10");
  // A device does not run the rules that issue invoices.
  practice.rules = sharedRules;
  await bill("100");
  await pay((await all("invoiceDraft"))[0], "50");

  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "83.10", unnumbered: "71.00", underWay: "0.00" });
  expect(await reminderText(practice, { name: "Equinos" }, client)).toMatch(/83,10[^]*Pendiente de número.*71,00/);
  expect(await debtorsByAge(practice, "2027-04-24")).toMatchObject({
    total: "83.10",
    bands: ["83.10", "0.00", "0.00", "0.00"],
    debtors: [{ clientId, total: "83.10" }],
  });
});

test("money under way is owed, but neither the owner's screen nor a reminder asks for it", async () => {
  const { practice, client, clientId, bill, pay } = await ledger();
  await pay(await bill("100"), "121", { method: "transfer", status: "pending" });
  const open = await bill("10");

  expect(await balanceOf(practice, clientId)).toMatchObject({
    total: "133.10",
    underWay: "121.00",
    toPay: { total: "12.10", invoices: [open] },
  });
  expect(await reminderText(practice, { name: "Equinos" }, client)).toMatch(/que no tiene que pagar: 121,00/);
});

test("with no signal, 50 on the account pays an invoice of 121.00 that waits for its number", async () => {
  const { practice, clientId, bill, all } = await ledger();
  practice.rules = sharedRules;
  await bill("100");
  const ids = (await payableBills(practice, clientId)).map((one) => one.bill.id);
  await practice.save(spreadPayment(practice, clientId, ids, { amount: "50", method: "cash" }, "advance"));
  expect((await balanceOf(practice, clientId)).total).toBe("71.00");
  expect(await all("invoiceDraft")).toHaveLength(1);
});

test("with no signal, an invoice of 121.00 that is lowered by 60.50 takes 60.50 and no more", async () => {
  const { practice, clientId, bill, correct, pay } = await ledger();
  const invoice = await bill("100");
  practice.rules = sharedRules;
  await correct(invoice, [{ chargeId: invoice.lines[0].chargeId, amount: "50" }]);
  expect((await billDetail(practice, clientId, invoice.id)).payable).toBe("60.50");
  expect((await debtorsByAge(practice, "2027-04-24")).total).toBe("60.50");
  expect(await outcomeOf(pay(invoice, "121"))).toBe("overpayment");
});

test("after a refund of 60.50, reversing the payment behind it leaves 121.00 owed", async () => {
  const { practice, client, clientId, bill, correct, pay, all } = await ledger();
  const invoice = await bill("100");
  const payment = await pay(invoice, "121");
  await correct(invoice, [{ chargeId: invoice.lines[0].chargeId, amount: "50" }]);
  await practice.add("credit", { clientId, kind: "refund", amount: "60.50", method: "transfer" });
  const owed = async () => [
    (await balanceOf(practice, clientId)).total,
    (await debtorsByAge(practice, "2027-04-24")).total,
  ];

  await practice.save([markFailed(payment, "unpaid")]);
  expect(await owed()).toEqual(["121.00", "121.00"]);
  expect(await reminderText(practice, CLINIC, client)).toMatch(/pendiente 121,00[^]*Devuelto de más · 60,50/);
  await practice.save([reinstatePayment((await all("payment"))[0])]);
  expect(await owed()).toEqual(["0.00", "0.00"]);

  await practice.save([markFailed((await all("payment"))[0], "unpaid")]);
  await practice.save(spreadPayment(practice, clientId, [invoice.id], { amount: "121", method: "card" }, "advance"));
  expect([await owed(), (await all("invoice")).length]).toEqual([["0.00", "0.00"], 2]);
});

test("a reminder asks for the debt less the client's credit", async () => {
  const { practice, client, clientId, bill } = await ledger();
  await bill("100");
  await practice.add("credit", { clientId, amount: "150", method: "card" });
  const covered = await reminderText(practice, CLINIC, client);
  expect(covered).toMatch(/No tiene que pagar nada/);
  expect(covered).not.toMatch(/transferencia/);
  await bill("100");
  expect(await reminderText(practice, CLINIC, client)).toMatch(/tiene pendiente 92,00[^]*transferencia/);
});

test("a reminder gives the day of a debit under way, and asks for no transfer", async () => {
  const { practice, client, bill, pay } = await ledger();
  await pay(await bill("100"), "121", { method: "sepa", status: "pending", at: "2027-04-28T10:00:00Z" });
  const text = await reminderText(practice, CLINIC, client);
  expect(text).toMatch(/Se cargará en su cuenta el 28/);
  expect(text).not.toMatch(/transferencia/);
});

test("credit pays a new invoice, with or without signal", async () => {
  for (const isOffline of [false, true]) {
    const { practice, clientId, work, all } = await ledger();
    if (isOffline) practice.rules = sharedRules;
    await practice.add("credit", { clientId, amount: "50", method: "card" });
    await work("100");
    await practice.save([spendingCredit(draftInvoice(clientId, await all("charge")))]);
    expect(await balanceOf(practice, clientId)).toMatchObject({ total: "71.00", credit: "0.00" });
  }
});

test("an opening debt is owed on the account, the statement, the reminder and the cash flow until it is paid", async () => {
  const { practice, client, clientId, bill, all } = await ledger();
  await bill("10");
  await practice.add("openingDebt", { clientId, amount: "250", paid: "100", reference: "25/7", date: "2027-03-10" });
  await practice.add("openingDebt", { clientId, amount: "40" });

  expect(await balanceOf(practice, clientId)).toMatchObject({
    total: "202.10",
    underWay: "0.00",
    toPay: { total: "202.10" },
  });
  expect(await debtorsByAge(practice, "2027-04-24")).toMatchObject({
    total: "202.10",
    bands: ["12.10", "150.00", "0.00", "40.00"],
    debtors: [{ clientId, total: "202.10", days: 45 }],
  });
  expect(await reminderText(practice, CLINIC, client)).toMatch(/pendiente 202,10[^]*Deuda anterior · 25\/7.*150,00/);
  const desk = { read: practice, client, clinic: CLINIC, now: "2027-04-24T10:00:00Z" };
  expect(JSON.stringify(await clientPaper("statement", desk, ""))).toMatch(/25\/7.*250,00.*100,00.*150,00.*202,10/);

  await practice.save((await all("openingDebt")).map((debt) => update("openingDebt", debt, { paid: debt.amount })));
  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "12.10", opening: [] });
});
