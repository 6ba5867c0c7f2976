import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { unbilledWork } from "../invoices/drafts";
import { grossWhenRepriced, pricingOf, repriceLine } from "./repricing";

const AS_IT_IS = { unitPrice: "100", discount: "", isFree: false, payerId: "" };

test.each([
  [{ unitPrice: "80,5" }, "97.41"],
  [{ discount: "12,5" }, "105.88"],
  [{ isFree: true }, "0.00"],
])("a line of 100 with %o is invoiced as %s, and can be put back", async (change, total) => {
  const { practice, work } = await ledger();
  const line = await work("100");
  expect(grossWhenRepriced(line, { ...AS_IT_IS, ...change })).toBe(total);
  await practice.save([repriceLine(line, { ...AS_IT_IS, ...change })]);
  expect(await unbilledWork(practice)).toMatchObject([{ total }]);
  await practice.save([repriceLine(await practice.findAnywhere("serviceLine", line.id), AS_IT_IS)]);
  expect(await unbilledWork(practice)).toMatchObject([{ total: "121.00" }]);
});

test("a line passes to another payer, until it is invoiced", async () => {
  const { practice, work, invoice } = await ledger();
  const { id: payerId } = await practice.add("client", { name: "Pablo" });
  const line = await work("100", { discount: "0.075" });
  expect(pricingOf(line).percentOff).toBe(7.5);
  expect(await outcomeOf(() => repriceLine(line, { ...AS_IT_IS, discount: "101" }))).toBe("too_large");
  await practice.save([repriceLine(line, { ...AS_IT_IS, payerId })]);
  expect(await unbilledWork(practice)).toMatchObject([{ clientId: payerId, total: "121.00" }]);
  await invoice(payerId);
  expect(await outcomeOf(practice.save([repriceLine(line, { ...AS_IT_IS, unitPrice: "1" })]))).toBe("already_invoiced");
});
