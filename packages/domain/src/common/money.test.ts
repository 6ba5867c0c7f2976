import fc from "fast-check";
import { expect, test } from "vitest";
import { splitMoney, sumMoney, toMoney } from "./money";

test("rounds half away from zero, and never to minus zero", () => {
  expect(["1.005", "-1.005", "-0.004"].map((amount) => toMoney(amount))).toEqual(["1.01", "-1.01", "0.00"]);
});

test("a 40.00 call-out over six owners is 4 × 6.67 and 2 × 6.66", () => {
  expect(splitMoney("40.00", [1, 1, 1, 1, 1, 1])).toEqual(["6.67", "6.67", "6.67", "6.67", "6.66", "6.66"]);
});

test("parts add up to the whole, each within a cent of its exact share", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -1e8, max: 1e8 }),
      fc.array(fc.integer({ min: 1, max: 9999 }), { minLength: 1, maxLength: 20 }),
      (cents, weights) => {
        const parts = splitMoney(toMoney(cents / 100), weights);
        const whole = weights.reduce((sum, weight) => sum + weight);
        expect(sumMoney(parts)).toBe(toMoney(cents / 100));
        parts.forEach((part, at) => expect(Math.abs(part * 100 - (cents * weights[at]) / whole)).toBeLessThan(1.0001));
      },
    ),
  );
});
