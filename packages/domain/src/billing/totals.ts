// Every amount on a screen, a PDF or a report comes from these functions.
import Big from "big.js";
import { groupBy, sortBy } from "../common/lists";
import { exceeds, type Money, subtractMoney, sumMoney, toMoney } from "../common/money";

export interface Priced {
  qty: number;
  unitPrice: Money;
  discount?: string | undefined;
}

export interface Taxable {
  net: Money;
  vatRate: string;
  /** Present on a line about an advance. Its tax is the amount that was invoiced, and is not worked out again. */
  advance?: { tax: Money } | undefined;
}

export interface Totals {
  taxes: { rate: string; base: Money; tax: Money }[];
  base: Money;
  total: Money;
}

export const lesser = (one: Money, other: Money): Money => (exceeds(one, other) ? other : one);

export const greater = (one: Money, other: Money): Money => (exceeds(one, other) ? one : other);

/** The part of an amount that is over a limit, or zero. */
export const beyond = (amount: Money, limit: Money): Money => subtractMoney(amount, lesser(amount, limit));

export const negated = (amount: Money): Money => toMoney(new Big(amount).neg());

export const unsigned = (amount: Money): Money => amount.replace("-", "");

export const sumOf = (records: readonly { amount: Money }[]): Money => sumMoney(records.map(({ amount }) => amount));

export const lineNet = ({ qty, unitPrice, discount = "0" }: Priced): Money =>
  toMoney(new Big(unitPrice).times(qty).times(new Big(1).minus(discount)));

export const taxOn = (base: Money, rate: string): Money => toMoney(new Big(base).times(rate));

/** The tax is rounded once per rate, as the tax agency's record holds it. */
export function totalsOf(lines: readonly Taxable[]): Totals {
  const byRate = groupBy(lines, ({ vatRate }) => vatRate);
  const taxes = sortBy(byRate, ([rate]) => Number(rate), "desc").map(([rate, rated]) => {
    const work = sumMoney(rated.flatMap(({ net, advance }) => (advance ? [] : net)));
    const tax = sumMoney([taxOn(work, rate), ...rated.flatMap(({ advance }) => advance?.tax ?? [])]);
    return { rate, base: sumMoney(rated.map(({ net }) => net)), tax };
  });
  const base = sumMoney(taxes.map((tax) => tax.base));
  return { taxes, base, total: sumMoney([base, ...taxes.map(({ tax }) => tax)]) };
}

export const grossOf = (lines: readonly (Priced & { vatRate: string })[]): Money =>
  totalsOf(lines.map((line) => ({ net: lineNet(line), vatRate: line.vatRate }))).total;
