// A period's figures. The chart and the accountant's spreadsheet both come from here, so they cannot disagree.
import { groupBy, sortBy } from "../common/lists";
import { type Money, sumMoney } from "../common/money";
import { addDays, type Day, dayOf, monthOf, monthsSpanning } from "../common/time";
import type { Stored } from "../model/entities";
import { booksGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { dueOf } from "./taxes";
import { negated, sumOf } from "./totals";

export interface Period {
  from: Day;
  to: Day;
}

/** Money that changed hands. Spending credit is not among it, since that money came in earlier. */
export type Takings = (Stored<"payment"> | Stored<"credit">) & { day: Day };

export interface Books {
  invoices: Stored<"invoice">[];
  takings: Takings[];
}

export async function booksOf(read: Reader, { from, to }: Period, timeZone: string): Promise<Books> {
  // Money is filed by its UTC month, which for the first hours of a month is the one before.
  const groups = monthsSpanning(addDays(from, -1), to).map(booksGroup);
  const all = async <E extends "invoice" | "payment" | "credit">(entity: E) =>
    (await Promise.all(groups.map((group) => read.list(entity, group)))).flat();
  const [invoices, payments, credits] = await Promise.all([all("invoice"), all("payment"), all("credit")]);
  const takings = [
    ...payments.filter(({ status, method }) => status === "confirmed" && method !== "credit"),
    ...credits
      .filter(({ kind }) => kind !== "released")
      .map((credit) => (credit.kind === "refund" ? { ...credit, amount: negated(credit.amount) } : credit)),
  ].map((money) => ({ ...money, day: dayOf(money.at, timeZone) }));
  const isWithin = (day: Day) => from <= day && day <= to;
  return {
    invoices: sortBy(
      invoices.filter(({ date }) => isWithin(date)),
      ({ series, serial }) => `${series} ${String(serial).padStart(9, "0")}`,
    ),
    takings: sortBy(
      takings.filter(({ day }) => isWithin(day)),
      ({ at }) => at,
    ),
  };
}

export interface MonthFlow {
  month: string;
  /** What clients were asked to pay, so that it compares with what they did. */
  billed: Money;
  collected: Money;
}

export function flowByMonth({ invoices, takings }: Books, { from, to }: Period): MonthFlow[] {
  const [billed, taken] = [groupBy(invoices, ({ date }) => monthOf(date)), groupBy(takings, ({ day }) => monthOf(day))];
  return monthsSpanning(from, to).map((month) => ({
    month,
    billed: sumMoney((billed.get(month) ?? []).map(dueOf)),
    collected: sumOf(taken.get(month) ?? []),
  }));
}

/** Before tax and after corrections, largest first. */
export function incomeByService({ invoices }: Books): { name: string; amount: Money }[] {
  const services = groupBy(
    invoices.flatMap(({ lines }) => lines),
    ({ name }) => name,
  );
  const income = Array.from(services, ([name, lines]) => ({ name, amount: sumMoney(lines.map(({ net }) => net)) }));
  return sortBy(
    income.filter(({ amount }) => amount !== "0.00"),
    ({ amount }) => Number(amount),
    "desc",
  );
}
