import { groupBy, sortBy } from "../../common/lists";
import { type Money, sumMoney } from "../../common/money";
import { type Day, daysBetween } from "../../common/time";
import type { Stored } from "../../model/entities";
import { accountGroup, UNPAID } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { isUnpaid } from "../fields";
import { outstandingOn } from "./payments";

type Invoice = Stored<"invoice">;

export interface Debt {
  /** Oldest first. */
  invoices: Invoice[];
  total: Money;
}

/** The most days since issue in each band of age. */
export const AGE_BANDS = [30, 60, 90, Infinity];

const debtIn = (invoices: readonly Invoice[]): Debt => ({
  invoices: sortBy(invoices, ({ issuedAt, number }) => issuedAt + number),
  total: sumMoney(invoices.map(outstandingOn)),
});

/** What a client owes, after withholding, corrections and confirmed payments. */
export const debtOf = async (read: Reader, clientId: string): Promise<Debt> =>
  debtIn((await read.list("invoice", accountGroup(clientId))).filter(isUnpaid));

export async function debtorsByAge(read: Reader, today: Day) {
  const unpaid = await read.list("invoice", UNPAID);
  const ageOf = ({ date }: Invoice) => daysBetween(date, today);
  const banded = groupBy(unpaid, (invoice) => AGE_BANDS.findIndex((most) => ageOf(invoice) <= most));
  const debtors = Array.from(
    groupBy(unpaid, ({ clientId }) => clientId),
    ([clientId, owed]) => {
      const debt = debtIn(owed);
      return { clientId, ...debt, days: ageOf(debt.invoices[0]!) };
    },
  );
  return {
    total: debtIn(unpaid).total,
    overdue: debtIn(unpaid.filter(({ date, dueDate = date }) => dueDate < today)).total,
    bands: AGE_BANDS.map((_, band) => debtIn(banded.get(band) ?? []).total),
    debtors: sortBy(debtors, ({ days }) => days, "desc"),
  };
}
