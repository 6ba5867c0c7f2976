import { repriceLine } from "@equine/domain/billing/charges/repricing";
import { unpaidBills } from "@equine/domain/billing/invoices/bills";
import { unbilledWork, draftInvoice, spendingCredit } from "@equine/domain/billing/invoices/drafts";
import { spendCredit, spreadPayment } from "@equine/domain/billing/payments/lumpSums";
import { markAwaited, markCollected, markFailed, reinstatePayment } from "@equine/domain/billing/payments/payments";
import { takeAdvanceOn } from "@equine/domain/billing/quotes/quoteMoney";
import { bookQuote, convertQuote } from "@equine/domain/billing/quotes/quotes";
import { newId } from "@equine/domain/common/ids";
import { accountGroup } from "@equine/domain/model/groups";
import { create, remove, restore } from "@equine/domain/model/writes";
import { TIME_ZONE } from "../clinic";

export { beginVisit, recordService } from "./visits";

async function ofAnyClient({ read, dice }, entity, isWanted = () => true) {
  const accounts = await Promise.all((await read.list("client")).map(({ id }) => read.list(entity, accountGroup(id))));
  return dice.pick(accounts.flat().filter(isWanted));
}

export async function invoice(turn) {
  const { clientId, charges } = turn.dice.pick(await unbilledWork(turn.read));
  const name = (await turn.read.get("client", clientId))?.name ?? "a client who has been merged";
  const what = `invoices ${name} for ${charges.map((charge) => charge.name).join(", ")}`;
  await turn.save(what, () => [spendingCredit(draftInvoice(clientId, charges))]);
}

export async function quoteVaccination(turn) {
  const horse = await turn.horse(({ clientId }) => clientId);
  const lines = [{ horseId: horse.id, catalogItemId: turn.itemId("fluTetanus") }];
  await turn.save(`has a quote for ${horse.name}'s vaccination approved`, () => [
    create("quote", { clientId: horse.clientId, lines, status: "approved" }),
  ]);
}

export async function bookOrInvoiceQuote(turn) {
  const quote = await ofAnyClient(turn, "quote", ({ status }) => status === "approved");
  if (quote.visitId || turn.dice.oneIn(3))
    await turn.save("invoices a quote", (read) => convertQuote(read, quote, newId(), turn.now));
  else await turn.save("books a quote", () => bookQuote(quote, { day: turn.today, time: "18:00" }, TIME_ZONE));
}

export async function takePayment(turn) {
  const { id: invoiceId, clientId, total } = turn.dice.pick(await unpaidBills(turn.read));
  const [amount, status] = [turn.dice.pick([total, "7"]), turn.dice.pick(["confirmed", "confirmed", "pending"])];
  const method = turn.dice.pick(["transfer", "sepa"]);
  await turn.save(`takes ${amount} (${method}, ${status}) on an invoice of ${total}`, () => [
    create("payment", { invoiceId, clientId, amount, status, method }),
  ]);
}

export async function takeLumpSum(turn) {
  const client = turn.dice.pick(await turn.read.list("client"));
  const invoiceIds = (await unpaidBills(turn.read)).map(({ id }) => id);
  const rest = turn.dice.pick(["credit", "advance"]);
  await turn.save(`takes 50 from ${client.name}, with the rest as ${rest}`, (read) =>
    spreadPayment(read, client.id, invoiceIds, { amount: "50", method: "card" }, rest),
  );
}

export async function payFromCredit(turn) {
  const client = turn.dice.pick(await turn.read.list("client"));
  await turn.save(`pays ${client.name}'s invoices from credit`, (read) => spendCredit(read, client.id));
}

export async function settlePayment(turn) {
  const payment = await ofAnyClient(turn, "payment", ({ status }) => status !== "failed");
  if (payment.status === "pending" && turn.dice.oneIn(2))
    await turn.save(`marks ${payment.amount} as collected`, () => markCollected([payment], turn.now));
  else await turn.save(`reverses a payment of ${payment.amount}`, () => [markFailed(payment, "Error")]);
}

export async function correctInvoice(turn) {
  const { id: invoiceId, clientId, number, lines } = await ofAnyClient(turn, "invoice");
  const change = turn.dice.pick(["reductions", "increases", undefined]);
  const by = change && { [change]: [{ chargeId: lines[0].chargeId, amount: "5" }] };
  await turn.save(change ? `corrects ${number} with ${change} of 5` : `cancels ${number}`, () => [
    create("correction", { clientId, invoiceId, reason: "Error", ...by }),
  ]);
}

export async function takeAdvanceOnQuote(turn) {
  const quote = await ofAnyClient(turn, "quote", ({ status }) => status === "approved");
  await turn.save("takes 10 ahead on a quote", (read) => takeAdvanceOn(read, quote, { amount: "10", method: "bizum" }));
}

export async function refundCredit(turn) {
  const { clientId, amount } = await ofAnyClient(turn, "credit", ({ kind }) => kind !== "refund");
  await turn.save(`refunds ${amount}`, () => [create("credit", { clientId, kind: "refund", amount, method: "card" })]);
}

export async function deleteDepositOrRefund(turn) {
  const credit = await ofAnyClient(turn, "credit", ({ kind }) => kind !== "released");
  await turn.save(`deletes a ${credit.kind} of ${credit.amount}`, () => [remove("credit", credit)]);
  await turn.perhapsUndo(() => [restore("credit", credit)]);
}

export async function undoSettlement(turn) {
  const payment = await ofAnyClient(turn, "payment", ({ status }) => status !== "pending");
  await turn.save(`undoes marking ${payment.amount} as ${payment.status}`, () =>
    payment.status === "failed" ? [reinstatePayment(payment)] : markAwaited([payment]),
  );
}

export async function repriceWork(turn) {
  const [line, horse] = await turn.ofAnyHorse("serviceLine", ({ invoiceId }) => !invoiceId);
  const pricing = { unitPrice: "33", discount: "10", isFree: turn.dice.oneIn(3), payerId: "" };
  await turn.save(`changes the price of ${line.name} on ${horse.name}`, () => [repriceLine(line, pricing)]);
}
