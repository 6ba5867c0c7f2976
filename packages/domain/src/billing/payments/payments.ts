import { derivedId } from "../../common/ids";
import { groupBy, sortBy } from "../../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney } from "../../common/money";
import { refuse } from "../../common/refusal";
import type { Instant } from "../../common/time";
import { consequence, type Transition } from "../../model/consequences";
import type { Stored } from "../../model/entities";
import { accountGroup } from "../../model/groups";
import type { Reader, Rules } from "../../model/rules";
import { createOrUpdate, remove, update, type Write } from "../../model/writes";
import { isUnpaid } from "../fields";
import { dueOf } from "../taxes";
import { lesser, sumOf } from "../totals";
import { requireCashAllowed, requireCredit } from "./credit";

type Payment = Stored<"payment">;
type Invoice = Stored<"invoice">;

export const paymentsOf = async (read: Reader, clientId: string, invoiceId: string): Promise<Payment[]> =>
  (await read.list("payment", accountGroup(clientId))).filter((payment) => payment.invoiceId === invoiceId);

/** What the customer must hand over in all, after withholding and corrections. */
export function owedOn(bill: Invoice | Stored<"invoiceDraft">): Money {
  if (!("number" in bill)) return bill.due;
  return bill.corrects ? "0.00" : subtractMoney(dueOf(bill), bill.reducedBy ?? "0");
}

const beyond = (amount: Money, limit: Money): Money => subtractMoney(amount, lesser(amount, limit));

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

/** A client's invoices that can still take money, oldest first. */
export async function payableInvoices(read: Reader, clientId: string): Promise<{ invoice: Invoice; amount: Money }[]> {
  const open = (await read.list("invoice", accountGroup(clientId))).filter(isUnpaid);
  const payments = groupBy(await read.list("payment", accountGroup(clientId)), ({ invoiceId }) => invoiceId);
  return sortBy(open, ({ issuedAt, number }) => issuedAt + number)
    .map((invoice) => ({ invoice, amount: stillPayable(owedOn(invoice), payments.get(invoice.id) ?? []) }))
    .filter(({ amount }) => amount !== "0.00");
}

/** Marks pending payments as collected. A debit keeps its collection date, and a transfer takes the day it arrived. */
export const markCollected = (payments: readonly Payment[], now: Instant): Write[] =>
  payments
    .filter(({ status }) => status === "pending")
    .map((payment) =>
      update("payment", payment, { status: "confirmed", at: payment.method === "sepa" ? payment.at : now }),
    );

/** The payment stays on record, and its invoice is owed again. */
export const markFailed = (payment: Payment, failureReason: string): Write =>
  update("payment", payment, { status: "failed", failureReason });

/** The amount to which the cash limit applies: the whole job, including its corrections and the advances paid on it. */
function sizeOf(bill: Invoice | Stored<"invoiceDraft">): Money {
  if (!("number" in bill))
    return sumMoney([bill.gross, ...(bill.deductions ?? []).flatMap(({ net, tax }) => [net, tax])]);
  const deducted = bill.lines.flatMap(({ net, advance }) => (advance?.number ? [net, advance.tax] : []));
  return subtractMoney(bill.total, sumMoney([...deducted, bill.reducedBy ?? "0"]));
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

  async check(payment, previous, { read }) {
    const { clientId, method, amount, status } = payment;
    const bill = await findBill(read, clientId, payment.invoiceId);
    if (bill?.clientId !== clientId) refuse("missing_reference", "invoiceId");
    if (previous) {
      const goesBack = previous.status === "failed" || status === "pending";
      if (status !== previous.status && goesBack) refuse("unchangeable", "status");
      if (payment.at !== previous.at && (previous.status !== "pending" || method === "sepa"))
        refuse("unchangeable", "at");
      return;
    }
    if (status === "failed") return;
    const payable = stillPayable(owedOn(bill), await paymentsOf(read, clientId, bill.id));
    if (exceeds(amount, payable)) refuse("overpayment", "amount", { amount: payable });
    if (method === "cash") await requireCashAllowed(read, clientId, sizeOf(bill));
    if (method === "credit") await requireCredit(read, clientId, amount);
  },

  consequences: { settleInvoice },
};
