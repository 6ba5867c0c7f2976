import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { requireRate } from "../agency/issuable";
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

test("a line at a rate that does not exist is invoiced once its rate is corrected", async () => {
  const { practice, work, invoice } = await ledger();
  const line = await work("100", { vatRate: "0.021" });
  expect(await outcomeOf(invoice())).toBe("no_such_rate");
  expect(grossWhenRepriced(line, { ...AS_IT_IS, vatPercent: "21" })).toBe("121.00");
  await practice.save([repriceLine(line, { ...AS_IT_IS, vatPercent: "21" })]);
  expect((await invoice()).total).toBe("121.00");
});

test("a typed rate must be one of the clinic's tax", async () => {
  const [mainland, canary] = [await ledger(), await ledger({ settings: { taxName: "igic", localRate: "0.07" } })];
  await expect(requireRate(mainland.practice, "10")).resolves.toBeUndefined();
  await expect(requireRate(canary.practice, "3")).resolves.toBeUndefined();
  expect(await outcomeOf(requireRate(mainland.practice, "7"))).toBe("rate_unknown");
  expect(await outcomeOf(requireRate(canary.practice, "2,1"))).toBe("rate_unknown");
});
