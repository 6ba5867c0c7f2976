import fc from "fast-check";
import { expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import { readPackCode } from "./scanning";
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
