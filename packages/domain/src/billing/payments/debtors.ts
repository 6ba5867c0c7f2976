import { groupBy, sortBy, unique } from "../../common/lists";
import { type Money, subtractMoney, sumMoney } from "../../common/money";
import { type Day, daysBetween, type Instant } from "../../common/time";
import type { Stored } from "../../model/entities";
import { accountGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { isUnpaid, UNCOVERED_REFUNDS } from "../fields";
import { beyond, sumOf } from "../totals";
import { creditOf, overdrawnOf } from "./credit";
import { leftOfAll, type OpeningDebt, unpaidOpeningDebts } from "./openingDebts";
import { outstandingOn, owedOn, payableBills, paymentsOf, stillPayable } from "./payments";

type Invoice = Stored<"invoice">;

export interface Debt {
  /** Oldest first. */
  invoices: Invoice[];
  /** The part of the total that is on invoices which are waiting for their number. */
  unnumbered: Money;
  /** The part that is on no invoice: a refund of money that was then returned by the bank, or reversed. */
  overdrawn: Money;
  /** The debts that an earlier program invoiced and that are still owed, oldest first. */
  opening: readonly OpeningDebt[];
  total: Money;
}

/** The most days since issue in each band of age. */
export const AGE_BANDS = [30, 60, 90, Infinity];

const debtIn = (
  invoices: readonly Invoice[],
  opening: readonly OpeningDebt[],
  unnumbered = "0.00",
  overdrawn = "0.00",
): Debt => ({
  invoices: sortBy(invoices, ({ issuedAt, number }) => issuedAt + number),
  unnumbered,
  overdrawn,
  opening,
  total: sumMoney([...invoices.map(outstandingOn), leftOfAll(opening), unnumbered, overdrawn]),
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
  /** When each direct debit under way is collected. */
  debitsAt: Instant[];
  /** All that the client may be asked for: the total less what is under way and their credit, and the invoices that it is on. */
  toPay: { total: Money; invoices: Invoice[] };
  credit: Money;
}

/** What a client owes, after withholding, corrections and confirmed payments. Every screen and paper shows this. */
export async function balanceOf(read: Reader, clientId: string): Promise<Balance> {
  const group = accountGroup(clientId);
  const unpaid = (await read.list("invoice", group)).filter(isUnpaid);
  const opening = await unpaidOpeningDebts(read, clientId);
  const debt = debtIn(unpaid, opening, await owedOnDrafts(read, clientId), await overdrawnOf(read, clientId));
  const credit = beyond(await creditOf(read, clientId), "0.00");
  const payable = await payableBills(read, clientId);
  const uncollected = sumMoney([sumOf(payable), leftOfAll(opening), debt.overdrawn]);
  const debits = (await read.list("payment", group)).filter(
    ({ method, status }) => method === "sepa" && status === "pending",
  );
  return {
    ...debt,
    credit,
    underWay: subtractMoney(debt.total, uncollected),
    debitsAt: unique(debits.map(({ at }) => at)).sort(),
    toPay: {
      total: beyond(uncollected, credit),
      invoices: payable.flatMap(({ bill }) => ("number" in bill ? bill : [])),
    },
  };
}

/** Every client's debt. It reads the unpaid invoices and opening debts, and the account only of a client who owes anything else. */
export async function debtorsByAge(read: Reader, today: Day) {
  const unpaid = await read.list("invoice", UNPAID);
  const opening = await unpaidOpeningDebts(read);
  const ageOf = ({ date = today }: Invoice | OpeningDebt) => daysBetween(date, today);
  // An opening debt with no date is older than anything that was invoiced here, so it goes in the last band.
  const bandOf = (debt: Invoice | OpeningDebt) =>
    debt.date ? AGE_BANDS.findIndex((most) => ageOf(debt) <= most) : AGE_BANDS.length - 1;
  const [banded, openingBanded] = [groupBy(unpaid, bandOf), groupBy(opening, bandOf)];
  const byClient = groupBy(unpaid, ({ clientId }) => clientId);
  const openingByClient = groupBy(opening, ({ clientId }) => clientId);
  const drafted = new Set((await read.list("invoiceDraft", UNPAID)).map(({ clientId }) => clientId));
  const refunded = new Set((await read.list("credit", UNCOVERED_REFUNDS)).map(({ clientId }) => clientId));
  const debts = unique([...byClient.keys(), ...openingByClient.keys(), ...drafted, ...refunded]).map(
    async (clientId) => {
      const unnumbered = drafted.has(clientId) ? await owedOnDrafts(read, clientId) : undefined;
      const overdrawn = refunded.has(clientId) ? await overdrawnOf(read, clientId) : undefined;
      const debt = debtIn(byClient.get(clientId) ?? [], openingByClient.get(clientId) ?? [], unnumbered, overdrawn);
      return { clientId, ...debt, days: Math.max(0, ...[...debt.invoices.slice(0, 1), ...debt.opening].map(ageOf)) };
    },
  );
  const debtors = (await Promise.all(debts)).filter(({ total }) => total !== "0.00");
  const undated = sumMoney(debtors.flatMap(({ unnumbered, overdrawn }) => [unnumbered, overdrawn]));
  return {
    total: debtIn(unpaid, opening, undated).total,
    overdue: debtIn(
      unpaid.filter((invoice) => isOverdue(invoice, today)),
      opening,
    ).total,
    bands: AGE_BANDS.map(
      (_, band) =>
        debtIn(banded.get(band) ?? [], openingBanded.get(band) ?? [], band === 0 ? undated : undefined).total,
    ),
    debtors: sortBy(debtors, ({ days }) => days, "desc"),
  };
}
