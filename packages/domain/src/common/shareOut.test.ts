import { expect, test } from "vitest";
import { shareOut } from "./shareOut";

test.each([
  { lengths: [500, 3, 0, 1], shares: [5, 2, 0, 1] },
  { lengths: [1, 0, 0, 20], shares: [1, 0, 0, 7] },
  { lengths: [1, 1, 0, 0], shares: [1, 1, 0, 0] },
])("a long list does not crowd out the others: $lengths", ({ lengths, shares }) => {
  expect(shareOut(8, lengths)).toEqual(shares);
});
