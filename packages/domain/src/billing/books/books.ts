// A period's figures. The chart and the accountant's spreadsheet both come from here, so they cannot disagree.
import { z } from "zod";
import * as field from "../../common/fields";
import { byId, groupBy, sortBy } from "../../common/lists";
import { type Money, subtractMoney, sumMoney } from "../../common/money";
import { addDays, addMonths, type Day, dayOf, daysBetween, monthOf, monthsSpanning } from "../../common/time";
import type { Stored } from "../../model/entities";
import { booksGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { invoicedLateGroup, OPEN_QUOTES, operationDay } from "../fields";
import { unbilledWork } from "../invoices/drafts";
import { debtorsByAge } from "../payments/debtors";
import { dueOf } from "../taxes";
import { negated, sumOf } from "../totals";

export interface Period {
  from: Day;
  to: Day;
}

export const periodRequest = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { path: ["to"], error: "ends_before_start" })
  .refine(({ from, to }) => !(daysBetween(from, to) > 366), { path: ["to"], error: "period_too_long" });

export function quarterOf(day: Day) {
  const [year, number] = [day.slice(0, 4), Math.ceil(Number(day.slice(5, 7)) / 3)];
  const from = addMonths(`${year}-01-01`, (number - 1) * 3);
  return { year, number, from, to: addDays(addMonths(from, 3), -1) };
}

/** Money that changed hands. A payment made from credit is left out, because that money was counted when it came in. */
export type Takings = (Stored<"payment"> | Stored<"credit">) & { day: Day };

export interface Books {
  invoices: Stored<"invoice">[];
  takings: Takings[];
}

/** A payment that went back is two entries, so that the takings of a month that has closed never change. */
function entriesOf(payment: Stored<"payment">): Stored<"payment">[] {
  const { method, status, returnedAt, amount } = payment;
  if (method === "credit") return [];
  if (returnedAt) return [payment, { ...payment, at: returnedAt, amount: negated(amount) }];
  return status === "confirmed" ? [payment] : [];
}

/** The cash flow takes invoices `by` their date of issue. The accountant takes them by date of operation, as tax does. */
export async function booksOf(
  read: Reader,
  { from, to }: Period,
  timeZone: string,
  by: "issue" | "operation" = "issue",
): Promise<Books> {
  // Payments are grouped by UTC month, so one made in the first hours of a local month is in the month before's group.
  const months = monthsSpanning(addDays(from, -1), to);
  const all = async <E extends "invoice" | "payment" | "credit">(entity: E) =>
    (await Promise.all(months.map((month) => read.list(entity, booksGroup(month))))).flat();
  const [issued, payments, credits] = await Promise.all([all("invoice"), all("payment"), all("credit")]);
  const late =
    by === "operation" ? await Promise.all(months.map((month) => read.list("invoice", invoicedLateGroup(month)))) : [];
  const invoices = [...byId([...issued, ...late.flat()]).values()];
  const takings = [
    ...[...byId(payments).values()].flatMap(entriesOf),
    ...credits
      .filter(({ kind }) => kind !== "released")
      .map((credit) => (credit.kind === "refund" ? { ...credit, amount: negated(credit.amount) } : credit)),
  ].map((money) => ({ ...money, day: dayOf(money.at, timeZone) }));
  const isWithin = (day: Day) => from <= day && day <= to;
  return {
    invoices: sortBy(
      invoices.filter((invoice) => isWithin(by === "operation" ? operationDay(invoice) : invoice.date)),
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

/** What is still to come in, from the surest to the least sure. */
export async function expectedMoney(read: Reader, today: Day) {
  const { total: owed, overdue } = await debtorsByAge(read, today);
  const payers = (await unbilledWork(read)).map(({ due }) => due);
  const quotes = (await read.list("quote", OPEN_QUOTES)).filter(
    ({ status, workedAt }) => status === "approved" && !workedAt,
  );
  const [unbilled, quoted] = [sumMoney(payers), sumMoney(quotes.map(({ total }) => total))];
  return { overdue, notDue: subtractMoney(owed, overdue), unbilled, quoted, total: sumMoney([owed, unbilled, quoted]) };
}
