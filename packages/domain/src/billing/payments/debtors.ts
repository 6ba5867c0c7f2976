import { groupBy, sortBy, unique } from "../../common/lists";
import { type Money, subtractMoney, sumMoney } from "../../common/money";
import { type Day, daysBetween } from "../../common/time";
import type { Stored } from "../../model/entities";
import { accountGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { isUnpaid } from "../fields";
import { sumOf } from "../totals";
import { creditOf } from "./credit";
import { outstandingOn, owedOn, payableInvoices, paymentsOf, stillPayable } from "./payments";

type Invoice = Stored<"invoice">;

export interface Debt {
  /** Oldest first. */
  invoices: Invoice[];
  /** The part of the total that is on invoices which are waiting for their number. */
  unnumbered: Money;
  total: Money;
}

/** The most days since issue in each band of age. */
export const AGE_BANDS = [30, 60, 90, Infinity];

const debtIn = (invoices: readonly Invoice[], unnumbered = "0.00"): Debt => ({
  invoices: sortBy(invoices, ({ issuedAt, number }) => issuedAt + number),
  unnumbered,
  total: sumMoney([...invoices.map(outstandingOn), unnumbered]),
});

export const isOverdue = (invoice: Invoice, today: Day): boolean =>
  isUnpaid(invoice) && (invoice.dueDate ?? invoice.date) < today;

/** Counting these is what makes a client owe the same before and after a device with no signal has synced. */
async function owedOnDrafts(read: Reader, clientId: string): Promise<Money> {
  const amounts: Money[] = [];
  for (const draft of await read.list("invoiceDraft", accountGroup(clientId))) {
    // During a sync a device can hold both a draft and the invoice that it has become.
    if (await read.get("invoice", draft.id, accountGroup(clientId))) continue;
    const confirmed = (await paymentsOf(read, clientId, draft.id)).filter(({ status }) => status === "confirmed");
    amounts.push(stillPayable(owedOn(draft), confirmed));
  }
  return sumMoney(amounts);
}

export interface Balance extends Debt {
  /** The part of the total that a debit or a transfer is bringing in. Paying it by hand would pay it twice. */
  underWay: Money;
  /** The total less what is under way, and the invoices that it is on. */
  toPay: { total: Money; invoices: Invoice[] };
  credit: Money;
}

/** What a client owes, after withholding, corrections and confirmed payments. Every screen and paper shows this. */
export async function balanceOf(read: Reader, clientId: string): Promise<Balance> {
  const unpaid = (await read.list("invoice", accountGroup(clientId))).filter(isUnpaid);
  const debt = debtIn(unpaid, await owedOnDrafts(read, clientId));
  const payable = await payableInvoices(read, clientId);
  const toPay = { total: sumMoney([sumOf(payable), debt.unnumbered]), invoices: payable.map(({ invoice }) => invoice) };
  return { ...debt, toPay, underWay: subtractMoney(debt.total, toPay.total), credit: await creditOf(read, clientId) };
}

/** Every client's debt. It reads the unpaid invoices, and the account only of a client with one waiting for its number. */
export async function debtorsByAge(read: Reader, today: Day) {
  const unpaid = await read.list("invoice", UNPAID);
  const ageOf = ({ date }: Invoice) => daysBetween(date, today);
  const banded = groupBy(unpaid, (invoice) => AGE_BANDS.findIndex((most) => ageOf(invoice) <= most));
  const byClient = groupBy(unpaid, ({ clientId }) => clientId);
  const drafted = new Set((await read.list("invoiceDraft", UNPAID)).map(({ clientId }) => clientId));
  const debts = unique([...byClient.keys(), ...drafted]).map(async (clientId) => {
    const unnumbered = drafted.has(clientId) ? await owedOnDrafts(read, clientId) : undefined;
    const debt = debtIn(byClient.get(clientId) ?? [], unnumbered);
    return { clientId, ...debt, days: debt.invoices[0] ? ageOf(debt.invoices[0]) : 0 };
  });
  const debtors = (await Promise.all(debts)).filter(({ total }) => total !== "0.00");
  const unnumbered = sumMoney(debtors.map((debt) => debt.unnumbered));
  return {
    total: debtIn(unpaid, unnumbered).total,
    overdue: debtIn(unpaid.filter((invoice) => isOverdue(invoice, today))).total,
    bands: AGE_BANDS.map((_, band) => debtIn(banded.get(band) ?? [], band === 0 ? unnumbered : undefined).total),
    debtors: sortBy(debtors, ({ days }) => days, "desc"),
  };
}
