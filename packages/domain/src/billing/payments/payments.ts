import { derivedId } from "../../common/ids";
import { byId, groupBy, sortBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import type { Instant } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { createOrUpdate, remove, update, type Write } from "../../model/writes";
import { isUnpaid } from "../fields";
import { largestSplitJob } from "../invoices/jobs";
import { dueOf } from "../taxes";
import { beyond, greater, sumOf } from "../totals";
import { requireCashAllowed, requireCredit } from "./credit";

type Payment = Stored<"payment">;
type Invoice = Stored<"invoice">;
type Bill = Invoice | Stored<"invoiceDraft">;

export const paymentsOf = async (read: Reader, clientId: string, invoiceId: string): Promise<Payment[]> =>
  (await read.list("payment", accountGroup(clientId))).filter((payment) => payment.invoiceId === invoiceId);

/** What the customer must hand over in all, after withholding and corrections. */
export function owedOn(bill: Invoice | Stored<"invoiceDraft">): Money {
  if (!("number" in bill)) return bill.due;
  return bill.corrects ? "0.00" : subtractMoney(dueOf(bill), bill.reducedBy ?? "0");
}

export const outstandingOn = (invoice: Invoice): Money => beyond(owedOn(invoice), invoice.paid);

/** Only confirmed money counts as paid. */
export function settlement(owed: Money, payments: readonly Payment[]): Pick<Invoice, "paid" | "status"> {
  const paid = sumOf(payments.filter(({ status }) => status === "confirmed"));
  return { paid, status: !exceeds(owed, paid) ? "paid" : paid === "0.00" ? "issued" : "partial" };
}

/** What can still be taken. A pending payment holds its amount, so that it is not collected twice. */
export const stillPayable = (owed: Money, payments: readonly Payment[]): Money =>
  beyond(owed, sumOf(payments.filter(({ status }) => status !== "failed")));

/** An invoice, or the draft that will become it. */
export async function findBill(read: Reader, clientId: string, invoiceId: string) {
  const group = accountGroup(clientId);
  return (await read.get("invoice", invoiceId, group)) ?? (await read.get("invoiceDraft", invoiceId, group));
}

/** Brings an invoice's status up to date. What was paid beyond a corrected amount becomes the client's credit. */
export async function settle(read: Reader, invoice: Invoice) {
  const { id: invoiceId, clientId } = invoice;
  const owed = owedOn(invoice);
  const { paid, status } = settlement(owed, await paymentsOf(read, clientId, invoiceId));
  const settled = update("invoice", invoice, invoice.status === "cancelled" ? { paid } : { paid, status });
  if (!invoice.reducedBy) return [settled];

  const id = derivedId("released", invoiceId);
  const released = await read.get("credit", id, accountGroup(clientId));
  const amount = beyond(paid, owed);
  if (amount === "0.00") return released ? [settled, remove("credit", released)] : [settled];
  return [
    settled,
    createOrUpdate("credit", released, { id, clientId, kind: "released", amount, providerRef: invoice.number }),
  ];
}

/** What a client can still pay on: their invoices, oldest first, and then those that wait for a number. */
export async function payableBills(read: Reader, clientId: string): Promise<{ bill: Bill; amount: Money }[]> {
  const group = accountGroup(clientId);
  const invoices = await read.list("invoice", group);
  const issued = byId(invoices);
  const drafts = (await read.list("invoiceDraft", group)).filter(({ id }) => !issued.has(id));
  const payments = groupBy(await read.list("payment", group), ({ invoiceId }) => invoiceId);
  return [
    ...sortBy(invoices.filter(isUnpaid), ({ issuedAt, number }) => issuedAt + number),
    ...sortBy(drafts, ({ at }) => at),
  ]
    .map((bill) => ({ bill, amount: stillPayable(owedOn(bill), payments.get(bill.id) ?? []) }))
    .filter(({ amount }) => amount !== "0.00");
}

/** Those of them that have a number. */
export const payableInvoices = async (read: Reader, clientId: string): Promise<{ invoice: Invoice; amount: Money }[]> =>
  (await payableBills(read, clientId)).flatMap(({ bill, amount }) =>
    "number" in bill ? { invoice: bill, amount } : [],
  );

/** Marks pending payments as collected. A debit keeps its collection date, and a transfer takes the day it arrived. */
export const markCollected = (payments: readonly Payment[], now: Instant): Write[] =>
  payments
    .filter(({ status }) => status === "pending")
    .map((payment) =>
      update("payment", payment, { status: "confirmed", at: payment.method === "sepa" ? payment.at : now }),
    );

/** Undoes `markCollected`. */
export const markAwaited = (payments: readonly Payment[]): Write[] =>
  payments
    .filter(({ status }) => status === "confirmed")
    .map((payment) => update("payment", payment, { status: "pending" }));

/** Why a payment fails whose money came in and was given back. */
export const HANDED_BACK = "refunded";

/** The payment stays on record, and its invoice is owed again. Money that goes back does so on `returnedAt`, or now. */
export const markFailed = (payment: Payment, failureReason: string, returnedAt?: Instant): Write =>
  update("payment", payment, { status: "failed", failureReason, returnedAt });

/** Undoes `markFailed`. */
export const reinstatePayment = (payment: Payment): Write =>
  update("payment", payment, {
    status: payment.statusBefore ?? (payment.method === "sepa" ? "pending" : "confirmed"),
    failureReason: null,
  });

/** The amount to which the cash limit applies: the whole job, including its corrections and the advances paid on it. */
function sizeOf(bill: Bill): Money {
  if (!("number" in bill))
    return sumMoney([bill.gross, ...(bill.deductions ?? []).flatMap(({ net, tax }) => [net, tax])]);
  const deducted = bill.lines.flatMap(({ net, advance }) => (advance?.number ? [net, advance.tax] : []));
  return subtractMoney(bill.total, sumMoney([...deducted, bill.reducedBy ?? "0"]));
}

async function requireCashAllowedOn(read: Reader, bill: Bill): Promise<void> {
  const charges = await read.list("charge", accountGroup(bill.clientId));
  const job = await largestSplitJob(
    read,
    bill,
    charges.filter(({ invoiceId }) => invoiceId === bill.id),
  );
  await requireCashAllowed(read, bill.clientId, greater(sizeOf(bill), job));
}

async function requireRoomFor(read: Reader, { clientId, invoiceId, amount, method }: Payment, owed: Money) {
  const payable = stillPayable(owed, await paymentsOf(read, clientId, invoiceId));
  if (exceeds(amount, payable)) refuse("overpayment", "amount", { amount: payable });
  if (method === "credit") await requireCredit(read, clientId, amount);
}

/** Checks a change to a payment, and returns what follows from it. */
async function checkChange(read: Reader, payment: Payment, previous: Payment, bill: Bill, now: Instant) {
  const { method, status, at, failureReason, returnedAt = now } = payment;
  if (at !== previous.at && (previous.status !== "pending" || method === "sepa")) refuse("unchangeable", "at");
  if (status === "failed") {
    const statusBefore = previous.status === "failed" ? previous.statusBefore : previous.status;
    const wentBack = statusBefore === "confirmed" && (method === "sepa" || failureReason === HANDED_BACK);
    return { statusBefore, returnedAt: wentBack ? (returnedAt < at ? at : returnedAt) : undefined };
  }
  if (previous.status === "failed") {
    // An undo also clears the reason. Without that, the sender had not seen that the payment failed.
    if (!previous.failureReason || failureReason) refuse("unchangeable", "status");
    // The invoice may have been lowered since it was paid, and what is over then becomes credit.
    await requireRoomFor(read, payment, "number" in bill ? greater(owedOn(bill), dueOf(bill)) : owedOn(bill));
  }
  const isUncollected = previous.status === "confirmed" && status === "pending";
  if (isUncollected && method !== "sepa" && method !== "transfer") refuse("unchangeable", "status");
  return { statusBefore: undefined, returnedAt: undefined };
}

/** A payment brings its invoice's paid amount and status up to date. */
const settleInvoice = consequence({
  writes: ["invoice", "credit"],
  async run({ next }: Transition<"payment">, { read }) {
    const invoice = next && (await read.get("invoice", next.invoiceId, accountGroup(next.clientId)));
    return invoice ? settle(read, invoice) : [];
  },
});

export const paymentRules: Rules<"payment"> = {
  // An API client may name the invoice alone. A device always names the client, in whose account the invoice is.
  async defaults({ invoiceId, clientId }, { server, now }) {
    if (clientId || !invoiceId) return { at: now };
    return {
      at: now,
      clientId: ((await server?.findAnywhere("invoice", invoiceId)) ?? refuse("missing_reference", "invoiceId"))
        .clientId,
    };
  },

  async check(payment, previous, { read, now }) {
    const { clientId, method, status } = payment;
    const bill = await findBill(read, clientId, payment.invoiceId);
    if (bill?.clientId !== clientId) refuse("missing_reference", "invoiceId");
    if (previous) return checkChange(read, payment, previous, bill, now);
    if (payment.returnedAt) refuse("invalid_value", "returnedAt");
    if (status === "failed") return;
    await requireRoomFor(read, payment, owedOn(bill));
    if (method === "cash") await requireCashAllowedOn(read, bill);
  },

  consequences: { settleInvoice },
};
