import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { addMonths } from "../../common/time";
import { searchInvoices } from "./searchInvoices";

test("an old paid invoice is found by its whole number, and an unpaid one by any part of it or its customer", async () => {
  const { practice, bill, pay } = await ledger();
  const paid = await bill("100");
  await pay(paid, paid.total);
  await bill("50");
  const numbers = async (query, monthsLater) =>
    (await searchInvoices(practice, query, addMonths(paid.date, monthsLater))).map(({ number }) => number);

  expect(await numbers("marta", 0)).toEqual(["A-0002", "A-0001"]);
  expect(await numbers("marta", 30)).toEqual(["A-0002"]);
  expect(await numbers("002", 30)).toEqual(["A-0002"]);
  expect(await numbers(" a-0001 ", 30)).toEqual(["A-0001"]);
  expect(await numbers("A-0003", 30)).toEqual([]);
  expect(await numbers(" ", 0)).toEqual([]);
});
