import fc from "fast-check";
import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { splitMoney, sumMoney } from "../../common/money";
import { update } from "../../model/writes";
import { creditOf } from "../payments/credit";
import { outstandingOn } from "../payments/payments";
import { isCorrectedSince } from "./corrections";
import { unbilledWork } from "./drafts";
import { invoiceLink, recordLink, verifyChains } from "./verification";

const euros = (cents) => (cents / 100).toFixed(2);

test("a 40.00 call-out over 6 owners, and any other split, sums to the whole", () => {
  expect(splitMoney("40.00", Array(6).fill(1))).toEqual(["6.67", "6.67", "6.67", "6.67", "6.66", "6.66"]);
  fc.assert(
    fc.property(fc.nat(1e8), fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 1 }), (cents, weights) => {
      expect(sumMoney(splitMoney(euros(cents), weights))).toBe(euros(cents));
    }),
  );
});

test("an invoice, any partial corrections and its full corrective come to zero in every column", async () => {
  const line = fc.record({
    cents: fc.integer({ min: 1, max: 50_000 }),
    qty: fc.constantFrom(1, 2.25, 3),
    vatRate: fc.constantFrom("0.21", "0.1", "0"),
    off: fc.nat(100),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(line, { minLength: 1, maxLength: 4 }), async (lines) => {
      const { work, invoice, correct, all } = await ledger({
        settings: { withholdingRate: "0.15" },
        profile: { withholds: true },
      });
      for (const { cents, qty, vatRate } of lines) await work(euros(cents), { qty, vatRate });
      const original = await invoice();
      for (const [index, { chargeId, net }] of original.lines.entries()) {
        const amount = euros(Math.floor(Number(net) * lines[index].off));
        if (amount !== "0.00") await correct(original, [{ chargeId, amount }]);
      }
      await correct(original);
      const invoices = await all("invoice");
      const taxes = invoices.flatMap((one) => one.taxes);
      for (const field of ["base", "total", "withheld"])
        expect(sumMoney(invoices.map((one) => one[field]))).toBe("0.00");
      for (const { rate } of taxes) {
        expect(sumMoney(taxes.filter((part) => part.rate === rate).map(({ tax }) => tax))).toBe("0.00");
      }
    }),
    { numRuns: 25 },
  );
});

test("a partial corrective lowers the debt and frees no work", async () => {
  const { practice, bill, correct, now, pay } = await ledger();
  const original = await bill("1000");
  const { chargeId } = original.lines[0];
  expect(await correct(original, [{ chargeId, amount: "200" }])).toMatchObject({
    kind: "corrective",
    number: "A.R-0001",
    taxes: [{ rate: "0.21", base: "-200.00", tax: "-42.00" }],
    corrects: { number: "A-0001" },
    prevHash: original.hashChain,
  });
  expect(outstandingOn(await now(original))).toBe("968.00");
  expect(await unbilledWork(practice)).toEqual([]);
  expect(await outcomeOf(correct(original, [{ chargeId, amount: "800.01" }]))).toBe("reduction_too_large");
  expect(await outcomeOf(pay(original, "968.01"))).toBe("overpayment");
});

test("a cancellation frees the work, and its payments carry over to the next invoice", async () => {
  const { practice, clientId, work, invoice, correct, now, pay } = await ledger();
  const line = await work("100");
  const original = await invoice();
  const payment = await pay(original, "121");
  const corrective = await correct(original);
  expect(await now(original)).toMatchObject({ status: "cancelled", total: "121.00" });
  for (const closed of [original, corrective]) {
    expect(await outcomeOf(correct(closed))).toBe("not_correctable");
    expect(await outcomeOf(pay(closed, "1"))).toBe("overpayment");
  }
  await practice.save([update("serviceLine", line, { unitPrice: "80" })]);
  const second = await invoice();
  expect(second).toMatchObject({ number: "A-0002", total: "96.80", paid: "96.80", status: "paid" });
  expect(await creditOf(practice, clientId)).toBe("24.20");
  await practice.save([update("payment", payment, { status: "failed" })]);
  expect(await outcomeOf(practice.add("credit", { clientId, kind: "refund", amount: "1", method: "cash" }))).toBe(
    "not_enough_credit",
  );
  expect(await creditOf(practice, clientId)).toBe("0.00");
  expect(outstandingOn(await now(second))).toBe("96.80");
});

test("cancelling one co-owner's invoice leaves the line frozen for the other", async () => {
  const { practice, clientId, work, invoice, correct } = await ledger();
  const other = await practice.add("client", { name: "Pablo" });
  const line = await work("40.01", { payers: [clientId, other.id].map((id) => ({ clientId: id, percent: 50 })) });
  const [mine, theirs] = [await invoice(), await invoice(other.id)];
  expect([mine.base, theirs.base]).toEqual(["20.01", "20.00"]);
  await correct(mine);
  expect(await unbilledWork(practice)).toMatchObject([{ clientId }]);
  expect(await outcomeOf(practice.save([update("serviceLine", line, { qty: 2 })]))).toBe("already_invoiced");
});

test("verification finds an altered, a missing and a lost last invoice", async () => {
  const { practice, bill, correct, all } = await ledger();
  const [first, second] = [await bill("10"), await bill("20"), await bill("30")];
  const last = await correct(first);
  const [invoices, records] = [await all("invoice"), await all("taxRecord")];
  const [clinic, [head]] = [await practice.get("clinic", practice.clinicId), await practice.list("taxLedger")];
  const faults = (held, kept = records) =>
    verifyChains(clinic, head, held.map(invoiceLink), kept.map(recordLink)).faults.map(({ fault }) => fault);
  const without = ({ id }) => invoices.filter((one) => one.id !== id);
  expect(faults(invoices)).toEqual([]);
  expect(faults([...without(second), { ...second, total: "1.00" }])).toEqual(["altered", "record"]);
  expect(faults(without(second))).toEqual(["unlinked", "gap", "record"]);
  expect(faults(without(last))).toContain("head");
  expect(
    faults(
      invoices,
      records.filter(({ serial }) => serial !== 2),
    ),
  ).toEqual(["record"]);
});

test("a corrective raises a price, which reopens a paid invoice, and a cancellation still comes to zero", async () => {
  const { bill, pay, raise, correct, now, all } = await ledger();
  const original = await bill("100");
  await pay(original, "121");
  expect(await raise(original, "10.05")).toMatchObject({ number: "A.R-0001", base: "10.05", total: "12.16" });
  const raised = await now(original);
  expect([raised.status, outstandingOn(raised)]).toEqual(["partial", "12.16"]);
  expect([isCorrectedSince(raised, original), isCorrectedSince(original, raised)]).toEqual([true, false]);
  await correct(original);
  expect(sumMoney((await all("invoice")).map(({ total }) => total))).toBe("0.00");
});

test("a simplified invoice cannot be raised past its limit", async () => {
  const { bill, raise } = await ledger({ client: { taxId: null } });
  expect(await outcomeOf(raise(await bill("300"), "31"))).toBe("simplified_too_large");
});

test("when part of the money behind a carried payment is returned, only that part is owed again", async () => {
  const { practice, clientId, bill, invoice, correct, now, pay } = await ledger();
  const original = await bill("100");
  const [returned] = [await pay(original, "21"), await pay(original, "100")];
  await correct(original);
  const second = await invoice();
  await practice.save([update("payment", returned, { status: "failed" })]);
  expect([outstandingOn(await now(second)), await creditOf(practice, clientId)]).toEqual(["21.00", "0.00"]);
});

test("222.43 that was lowered to 197.93 and cancelled is invoiced again as 197.93, until its line is priced again", async () => {
  const { practice, work, invoice, correct } = await ledger();
  const line = await work("183.83");
  const original = await invoice();
  await correct(original, [{ chargeId: original.lines[0].chargeId, amount: "20.25" }]);
  await correct(original);
  await practice.save([update("serviceLine", line, { name: "Revisión" })]);
  const second = await invoice();
  expect([original.total, second.total, second.lines[0].unitPrice]).toEqual(["222.43", "197.93", "163.58"]);
  await correct(second);
  await practice.save([update("serviceLine", line, { unitPrice: "100" })]);
  expect((await invoice()).total).toBe("121.00");
});

test("work that was lowered and cancelled keeps that amount when others pay it", async () => {
  const { practice, clientId, work, invoice, correct } = await ledger();
  const { id: buyerId } = await practice.add("client", { name: "Pablo" });
  const line = await work("183.83");
  const original = await invoice();
  await correct(original, [{ chargeId: original.lines[0].chargeId, amount: "20.25" }]);
  await correct(original);
  const payBy = async (...payers) =>
    practice.save([update("serviceLine", await practice.findAnywhere("serviceLine", line.id), { payers })]);
  await payBy({ clientId, percent: 50 }, { clientId: buyerId, percent: 50 });
  await payBy({ clientId: buyerId, percent: 100 });
  expect((await invoice(buyerId)).total).toBe("197.93");
});
