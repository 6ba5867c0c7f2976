import fc from "fast-check";
import { expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import { otherReadingOf, readPackCode } from "./scanning";
import vectors from "./scanning.vectors.json";
import { isExpired } from "./stock";

const TODAY = "2027-01-06";

test.each(vectors)("$id", async ({ input, expected }) => {
  if (expected.error) return expect(await outcomeOf(() => readPackCode(input, TODAY))).toBe(expected.error);
  const code = readPackCode(input, TODAY);
  const known = Object.fromEntries(Object.entries(expected).filter(([, value]) => value !== null));
  expect({ ...code, expired: code.expiry && isExpired(code, TODAY) }).toEqual(known);
});

test("an unknown field is reported, and nothing is guessed from inside it", () => {
  expect(readPackCode("0109520001000010700310L1\u001d17280630", TODAY)).toEqual({
    gtin: "09520001000010",
    expiry: "2028-06-30",
    unread: "700310L1",
  });
});

test("a batch that may have run on into the expiry has a second reading", () => {
  const readings = (rest) => {
    const code = readPackCode(`0108470006615980${rest}`, TODAY);
    return [code.batch, otherReadingOf(code, TODAY)];
  };
  expect(readings("10AB1217280331")).toEqual(["AB1217280331", { batch: "AB12", expiry: "2028-03-31" }]);
  expect(readings("10AB1217280231")).toEqual(["AB1217280231", undefined]);
  expect(readings("1729011510AB1217280331")).toEqual(["AB1217280331", undefined]);
});

test("any text is read or refused with a cause", () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom("", "01", "0109520001000010", "(01)", "https://x/01/09520001000010/10/", "[)>\u001e06\u001d9N"),
      fc.string({ unit: fc.constantFrom(..."0123456789%()/?=&A\u001d\u001e") }),
      async (start, rest) =>
        void expect(["accepted", "malformed", "bad_date", "bad_check_digit", "not_a_medicine_code"]).toContain(
          await outcomeOf(() => readPackCode(start + rest, TODAY)),
        ),
    ),
  ));
