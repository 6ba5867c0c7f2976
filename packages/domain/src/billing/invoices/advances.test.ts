import fc from "fast-check";
import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { sumMoney } from "../../common/money";
import { create } from "../../model/writes";
import { sharedRules } from "../../registry/rulebook";
import { creditOf } from "../payments/credit";
import { spreadPayment } from "../payments/lumpSums";
import { amountsOf, dueOf } from "../taxes";
import { openAdvances } from "./advances";
import { draftInvoice, proposalFor, unbilledWork } from "./drafts";
import { invoiceLink, recordLink, verifyChains } from "./verification";

async function withAdvance(amount, options, method = "card") {
  const books = await ledger(options);
  const { practice, clientId, all } = books;
  await practice.save(spreadPayment(practice, clientId, [], { amount, method }, "advance"));
  return { ...books, advance: (await all("invoice"))[0], left: () => openAdvances(practice, clientId) };
}

test("an advance of 100.00 is invoiced to the cent, and work of 242.00 then leaves 142.00", async () => {
  const { practice, advance, work, invoice, left, all } = await withAdvance("100");
  expect(advance).toMatchObject({ number: "A-0001", base: "82.64", total: "100.00", status: "paid" });
  await work("200");
  expect(await unbilledWork(practice)).toMatchObject([{ total: "142.00" }]);
  expect(await invoice()).toMatchObject({
    taxes: [{ base: "117.36", tax: "24.64" }],
    total: "142.00",
    lines: [{ net: "200.00" }, { net: "-82.64", advance: { number: "A-0001" } }],
  });
  expect(await left()).toEqual([]);
  const clinic = await practice.get("clinic", practice.clinicId);
  const links = [(await all("invoice")).map(invoiceLink), (await all("taxRecord")).map(recordLink)];
  expect(verifyChains(clinic, undefined, ...links).faults).toEqual([]);
});

test("whatever the advance, the terms and the work, no invoice is negative and cancelling all comes to zero", async () => {
  const euros = fc.integer({ min: 1, max: 60_000 }).map((cents) => (cents / 100).toFixed(2));
  const terms = fc.constantFrom(
    {},
    { profile: { taxTreatment: "farm" } },
    { settings: { withholdingRate: "0.15" }, profile: { withholds: true } },
    { settings: { taxName: "igic", localRate: "0", withholdingRate: "0.07" }, profile: { withholds: true } },
  );
  await fc.assert(
    fc.asyncProperty(euros, fc.array(euros, { minLength: 1, maxLength: 3 }), terms, async (paid, prices, options) => {
      const { advance, bill, correct, all, left } = await withAdvance(paid, options);
      expect([dueOf(advance), advance.status]).toEqual([paid, "paid"]);
      const invoices = [];
      for (const price of prices) invoices.push(await bill(price));
      for (const { total, base } of invoices) expect(Math.min(total, base)).toBeGreaterThanOrEqual(0);
      const bases = [advance, ...invoices].map(({ base }) => base);
      expect(sumMoney(bases)).toBe(sumMoney([...prices, ...(await left()).map(({ net }) => net)]));
      for (const one of [...invoices, advance]) await correct(one);
      for (const field of ["base", "total"])
        expect(sumMoney((await all("invoice")).map((one) => one[field]))).toBe("0.00");
    }),
    { numRuns: 30 },
  );
});

test("what no invoice has deducted can be given back, and nothing more", async () => {
  const { practice, clientId, advance, bill, correct, left } = await withAdvance("100");
  expect(await bill("50")).toMatchObject({ total: "0.00", status: "paid" });
  const off = (amount) => correct(advance, [{ chargeId: advance.id, amount }]);
  expect(await outcomeOf(correct(advance))).toBe("advance_deducted");
  expect(await outcomeOf(off("32.65"))).toBe("reduction_too_large");
  expect((await off("32.64")).total).toBe("-39.50");
  expect([await creditOf(practice, clientId), await left()]).toEqual(["39.50", []]);
});

test("a correction cannot leave the work under the advance that it deducted", async () => {
  const { bill, correct } = await withAdvance("121");
  const final = await bill("150");
  const off = (amount) => correct(final, [{ chargeId: final.lines[0].chargeId, amount }]);
  expect(await outcomeOf(off("50.01"))).toBe("advance_exceeds_work");
  expect((await off("50")).total).toBe("-60.50");
});

test("two phones cannot both deduct one advance", async () => {
  const { practice, clientId, work, invoice } = await withAdvance("121");
  await work("100");
  const seen = await proposalFor(practice, clientId, [{ net: "100.00", vatRate: "0.21" }]);
  await invoice();
  await work("100");
  const [{ charges }] = await unbilledWork(practice);
  const late = create("invoiceDraft", { ...draftInvoice(clientId, charges).payload, deductions: seen.deductions });
  expect(await outcomeOf(practice.save([late]))).toBe("total_changed");
});

test("with no signal, a draft deducts an advance that is itself waiting for its number, once", async () => {
  const { practice, clientId, work, invoice, all } = await ledger();
  practice.rules = sharedRules;
  await practice.save(spreadPayment(practice, clientId, [], { amount: "121", method: "cash" }, "advance"));
  for (const price of ["60", "60"]) await work(price).then(() => invoice());
  expect((await all("invoiceDraft")).map(({ gross }) => gross)).toEqual(["121.00", "0.00", "24.20"]);
});

test("the cash limit counts the advance as part of the job", async () => {
  const { bill, pay } = await withAdvance("600", {}, "cash");
  const final = await bill("900");
  expect(amountsOf(final.lines).total).toBe("489.00");
  expect(await outcomeOf(pay(final, "489", { method: "cash" }))).toBe("cash_limit");
});
