import { debtOf } from "../billing/payments/debtors";
import { owedOn, paymentsOf, stillPayable } from "../billing/payments/payments";
import { exceeds, subtractMoney, sumMoney } from "../common/money";
import type { Reader } from "../model/rules";

/** What to ask an owner to transfer. A direct debit under way is still owed, but paying it by hand would pay twice. */
export async function leftToPay(read: Reader, clientId: string) {
  const debt = await debtOf(read, clientId);
  const amounts = await Promise.all(
    debt.invoices.map(async (invoice) => stillPayable(owedOn(invoice), await paymentsOf(read, clientId, invoice.id))),
  );
  const total = sumMoney(amounts);
  return {
    invoices: debt.invoices.filter((_, at) => exceeds(amounts[at]!, "0")),
    total,
    underWay: subtractMoney(debt.total, total),
  };
}
