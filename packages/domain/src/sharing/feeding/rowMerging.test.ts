import fc from "fast-check";
import { expect, test } from "vitest";
import "../../../testing/seeded";
import { mergeRows } from "./rowMerging";
import { MEALS } from "./rows";

const row = (text) => Object.fromEntries(text.split(" ").map((value, at) => [["meal", "feed", "amount"][at], value]));
const rows = (text) => text.split(", ").filter(Boolean).map(row);
const BASE = "am hay 4, am oats 1";

test.each([
  ["am hay 5, am oats 1", "am hay 4, am oats 2", "am hay 5, am oats 2", false],
  ["am oats 1", "am hay 4, am oats 1, pm hay 3", "am oats 1, pm hay 3", false],
  ["am hay 5, am oats 1", "am hay 5, am oats 1", "am hay 5, am oats 1", false],
  [`${BASE}, pm Hay 3`, `${BASE}, pm hay 3`, `${BASE}, pm Hay 3`, false],
  ["am hay 5, am oats 1", "am hay 6, am oats 1", "am hay 6, am oats 1", true],
  ["am straw 4, am oats 1", "am alfalfa 4, am oats 1", "am alfalfa 4, am oats 1", true],
  ["pm hay 4, am oats 1", "am hay 6, am oats 1", "am hay 6, am oats 1", true],
  ["am oats 1", "am hay 6, am oats 1", "am hay 6, am oats 1", true],
  [`${BASE}, pm hay 3`, `${BASE}, pm hay 2`, `${BASE}, pm hay 2`, true],
])("they leave %s and I leave %s", (theirs, mine, merged, clash) => {
  expect(mergeRows(rows(BASE), rows(theirs), rows(mine))).toEqual({ rows: rows(merged), clash });
});

const anyRow = fc.record({
  meal: fc.constantFrom(...MEALS),
  feed: fc.constantFrom("hay", "oats", "bran"),
  amount: fc.constantFrom("1", "2"),
});
const board = fc.array(anyRow, { maxLength: 6 });
const sorted = (list) => list.map((each) => Object.values(each).join()).sort();

test("a change that meets no other, or the same one, is taken whole and with no clash", () => {
  fc.assert(
    fc.property(board, board, (base, changed) => {
      for (const [theirs, mine] of [
        [base, changed],
        [changed, base],
        [changed, changed],
      ]) {
        const merged = mergeRows(base, theirs, mine);
        expect([sorted(merged.rows), merged.clash]).toEqual([sorted(changed), false]);
      }
    }),
  );
});
