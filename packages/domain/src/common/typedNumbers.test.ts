import fc from "fast-check";
import { expect, test } from "vitest";
import { formats } from "../language/formats";
import * as field from "./fields";
import { heldAsTyped, readDecimal, readingsOf, shownAsTyped } from "./typedNumbers";

const SEEDED = { seed: 18 };

test.each([
  ["1.850", "", ["1850", "1.85"]],
  ["1’850", "", ["1850", "1.85"]],
  ["15.000", "", ["15000", "15"]],
  [" 1,000 €", "", ["1000", "1"]],
  ["\u202a−2.500", "", ["-2500", "-2.5"]],
  ["> 3.000", ">", ["3000", "3"]],
])("%j has two readings", (typed, sign, numbers) => {
  expect(readingsOf(typed)).toEqual({ sign, numbers });
});

test.each([
  ["0.125", "0.125"],
  ["1.85", "1.85"],
  ["1,8500", "1.8500"],
  ["1850.000", "1850.000"],
  ["1 850", "1850"],
  ["1 000 000,5 €", "1000000.5"],
  ["- 12, 5 %", "-12.5"],
  ["1'5", "1.5"],
  ["1.850,00", "1850.00"],
  ["1.000.000", "1000000"],
  ["1,000,000.5", "1000000.5"],
])("%j has one, and is not asked about", (typed, number) => {
  expect(readDecimal(heldAsTyped(typed))).toBe(number);
});

test.each(["", "1.2.3", "1,2.3", "1.000,000,000", "1e3", "12 ml", "1 5", "12 50", "12€50"])(
  "%j is no number",
  (typed) => {
    expect(readDecimal(typed)).toBeUndefined();
  },
);

test("in the API a lone dot is the decimal point", () => {
  expect(["1.850", "15.000"].map((sent) => field.quantity.parse(sent))).toEqual([1.85, 15]);
});

test("no kind of number takes a figure with two readings until it is answered", () => {
  const kinds = [field.quantity, field.money, field.fraction, field.integer(0, 1e6)];
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 999_999 }), fc.constantFrom(".", ","), (number, mark) => {
      const typed = String(number).replace(/\d{3}$/, `${mark}$&`);
      const held = heldAsTyped(typed);
      expect(shownAsTyped(held)).toBe(typed);
      for (const kind of kinds) expect(kind.safeParse(held).error.issues[0].message).toBe("unanswered_number");
      expect(readingsOf(typed).numbers.map(Number)).toEqual([number, number / 1000]);
    }),
    SEEDED,
  );
});

test("whatever the app fills in reads back unchanged, in both languages", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), fc.constantFrom("es", "en"), (thousandths, language) => {
      expect(field.quantity.parse(formats(language).number(thousandths / 1000))).toBe(thousandths / 1000);
    }),
    SEEDED,
  );
});
