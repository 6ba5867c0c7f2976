import Big from "big.js";
import { sortBy } from "./lists";

/** Euros as a decimal string with two places, such as "193.60". */
export type Money = string;

/** Rounds half away from zero. */
export function toMoney(amount: Big.BigSource): Money {
  const rounded = new Big(amount).round(2, Big.roundHalfUp);
  return rounded.eq(0) ? "0.00" : rounded.toFixed(2);
}

export const sumMoney = (amounts: readonly Money[]): Money =>
  toMoney(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));

export const subtractMoney = (from: Money, amount: Money): Money => toMoney(new Big(from).minus(amount));

export const exceeds = (amount: Money, limit: Money): boolean => new Big(amount).gt(limit);

/** Splits by weight so that the parts add up exactly: the spare cents go to the largest remainders, first come first. */
export function splitMoney(amount: Money, weights: readonly number[]): Money[] {
  const cents = new Big(amount).abs().times(100);
  const whole = weights.reduce((sum, weight) => sum.plus(weight), new Big(0));
  const parts = weights.map((weight) => {
    const exact = cents.times(weight).div(whole);
    const floor = exact.round(0, Big.roundDown);
    return { cents: floor, remainder: exact.minus(floor).toNumber() };
  });
  const spare = parts.reduce((left, part) => left.minus(part.cents), cents).toNumber();
  for (const part of sortBy(parts, ({ remainder }) => remainder, "desc").slice(0, spare))
    part.cents = part.cents.plus(1);
  return parts.map((part) => toMoney(part.cents.div(amount.startsWith("-") ? -100 : 100)));
}
