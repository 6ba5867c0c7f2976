import { exceeds, type Money, subtractMoney, sumMoney } from "../common/money";
import { refuse } from "../common/refusal";
import type { Stored } from "../model/entities";
import { accountGroup } from "../model/groups";
import type { Reader, Rules } from "../model/rules";
import { update } from "../model/writes";

type Payment = Stored<"payment">;

export const paymentsOf = async (read: Reader, clientId: string, invoiceId: string): Promise<Payment[]> =>
  (await read.list("payment", accountGroup(clientId))).filter((payment) => payment.invoiceId === invoiceId);

const sumOf = (payments: readonly Payment[]) => sumMoney(payments.map(({ amount }) => amount));

/** Only confirmed money counts as paid. */
export function settlement(total: Money, payments: readonly Payment[]): Pick<Stored<"invoice">, "paid" | "status"> {
  const paid = sumOf(payments.filter(({ status }) => status === "confirmed"));
  return { paid, status: !exceeds(total, paid) ? "paid" : paid === "0.00" ? "issued" : "partial" };
}

/** What can still be taken. A pending payment holds its amount, so that it is not collected twice. */
export const stillPayable = (total: Money, payments: readonly Payment[]): Money =>
  subtractMoney(total, sumOf(payments.filter(({ status }) => status !== "failed")));

/** An invoice, or the draft that will become it. */
export async function findBill(read: Reader, clientId: string, invoiceId: string) {
  const group = accountGroup(clientId);
  return (await read.get("invoice", invoiceId, group)) ?? (await read.get("invoiceDraft", invoiceId, group));
}

export const paymentRules: Rules<"payment"> = {
  async defaults({ invoiceId, clientId }, { read, now }) {
    if (clientId || !invoiceId) return { at: now };
    return {
      at: now,
      clientId: ((await read.get("invoice", invoiceId)) ?? refuse("missing_reference", "invoiceId")).clientId,
    };
  },

  async check(payment, _, { read }) {
    const bill = await findBill(read, payment.clientId, payment.invoiceId);
    if (bill?.clientId !== payment.clientId) refuse("missing_reference", "invoiceId");
    if (payment.status === "failed") return;
    const others = (await paymentsOf(read, payment.clientId, bill.id)).filter(({ id }) => id !== payment.id);
    const payable = stillPayable(bill.total, others);
    if (exceeds(payment.amount, payable)) refuse("overpayment", "amount", { amount: payable });
  },

  async follow({ next }, { read }) {
    const invoice = next && (await read.get("invoice", next.invoiceId, accountGroup(next.clientId)));
    if (!invoice || invoice.status === "cancelled") return [];
    return [
      update("invoice", invoice, settlement(invoice.total, await paymentsOf(read, invoice.clientId, invoice.id))),
    ];
  },
};
