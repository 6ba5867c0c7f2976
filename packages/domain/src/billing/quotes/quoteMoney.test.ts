import fc from "fast-check";
import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { sumMoney } from "../../common/money";
import { update } from "../../model/writes";
import { sharedRules } from "../../registry/rulebook";
import { openAdvances } from "../invoices/advances";
import { invoiceWork } from "../invoices/drafts";
import { balanceOf } from "../payments/debtors";
import { taxProfileId } from "../taxes";
import { advancesOfQuote, quoteInvoicePreview, takeAdvanceOn } from "./quoteMoney";
import { convertQuote } from "./quotes";

async function approved(prices, options) {
  const books = await ledger(options);
  const { practice, clientId, horse, all } = books;
  const lines = prices.map(([unitPrice, vatRate]) => ({ horseId: horse.id, name: "Cirugía", unitPrice, vatRate }));
  const quote = await practice.add("quote", { clientId, lines, status: "approved" });
  return {
    ...books,
    quote,
    ahead: (amount, method = "card") => practice.save(takeAdvanceOn(practice, quote, { amount, method })),
    async convert() {
      const id = newId();
      await practice.save(convertQuote(practice, quote, id, practice.now));
      return practice.findAnywhere("invoice", id);
    },
    becomeHolding: () =>
      practice.add("taxProfile", { id: taxProfileId(clientId), clientId, taxTreatment: "farm", withholds: true }),
    vat: async () => sumMoney((await all("invoice")).flatMap(({ taxes }) => taxes.map(({ tax }) => tax))),
  };
}

const TWO_RATES = [
  ["300", "0.21"],
  ["200", "0.1"],
];
const WITHHOLDING = { settings: { withholdingRate: "0.15" } };

test("a quote of 300 at 21 % and 200 at 10 %, paid ahead in full, leaves nothing to pay and 83.00 of VAT", async () => {
  const { practice, quote, ahead, convert, vat } = await approved(TWO_RATES);
  expect(await outcomeOf(ahead("583.01"))).toBe("overpayment");
  await ahead("583");
  expect(await advancesOfQuote(practice, quote)).toMatchObject([{ total: "363.00" }, { total: "220.00" }]);
  expect(await convert()).toMatchObject({ total: "0.00", status: "paid" });
  expect(await vat()).toBe("83.00");
});

test("the same holds with no signal", async () => {
  const { practice, clientId, ahead, convert, all } = await approved(TWO_RATES);
  practice.rules = sharedRules;
  await ahead("583");
  await convert();
  expect((await all("invoiceDraft")).map(({ gross }) => gross)).toEqual(["363.00", "220.00", "0.00"]);
  expect((await balanceOf(practice, clientId)).total).toBe("0.00");
});

test("whatever is paid ahead, the advances and the invoice add up to the quote", async () => {
  const euros = fc.integer({ min: 1, max: 29_000 }).map((cents) => (cents / 100).toFixed(2));
  await fc.assert(
    fc.asyncProperty(fc.array(euros, { minLength: 1, maxLength: 2 }), async (amounts) => {
      const { practice, clientId, ahead, convert, all } = await approved(TWO_RATES);
      for (const amount of amounts) await ahead(amount);
      await convert();
      expect(sumMoney((await all("invoice")).map(({ total }) => total))).toBe("583.00");
      expect(await openAdvances(practice, clientId)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test("other work leaves a quote's advance alone, until that quote is rejected", async () => {
  const { practice, quote, ahead, bill } = await approved([["300", "0.21"]]);
  await ahead("121");
  expect((await bill("100")).total).toBe("121.00");
  await practice.save([update("quote", quote, { status: "rejected" })]);
  expect((await bill("100")).total).toBe("0.00");
});

test("a quote is previewed and invoiced on today's terms, less its advance", async () => {
  const { practice, quote, ahead, convert, becomeHolding } = await approved([["300", "0.21"]], WITHHOLDING);
  await becomeHolding();
  await ahead("95");
  const amounts = { base: "200.00", total: "220.00", withheld: "30.00" };
  expect(await quoteInvoicePreview(practice, quote, "2027-04-24")).toMatchObject({ amounts, differs: true });
  expect(await convert()).toMatchObject(amounts);
});

test("an advance at the old rate is taken back, and its money pays the invoice", async () => {
  const { practice, clientId, quote, ahead, convert, becomeHolding, vat } = await approved(
    [["300", "0.21"]],
    WITHHOLDING,
  );
  await ahead("121");
  await becomeHolding();
  expect(await quoteInvoicePreview(practice, quote, "2027-04-24")).toMatchObject({ fromCredit: "121.00" });
  expect(await convert()).toMatchObject({ total: "330.00", withheld: "45.00", paid: "121.00" });
  expect(await vat()).toBe("30.00");
  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "164.00", credit: "0.00" });
});

test("900 in cash ahead on a quote of 1,210 is refused", async () => {
  const { ahead } = await approved([["1000", "0.21"]]);
  expect(await outcomeOf(ahead("900", "cash"))).toBe("cash_limit");
});

test("an advance of 363 on a quote of 726 needs the client's details", async () => {
  const { ahead } = await approved([["600", "0.21"]], { client: { taxId: null } });
  expect(await outcomeOf(ahead("363"))).toBe("fiscal_data_missing");
});

test("a line left for a later invoice keeps the advance at its rate", async () => {
  const { practice, clientId, quote, ahead, all } = await approved(TWO_RATES);
  await ahead("583");
  await practice.save([update("quote", quote, { workedAt: practice.now })]);
  for (const charge of await all("charge")) await practice.save(invoiceWork(practice, clientId, [charge]));
  expect((await all("invoice")).map(({ total }) => total).sort()).toEqual(["0.00", "0.00", "220.00", "363.00"]);
});

test("a visit's invoice also takes back an advance at the old rate", async () => {
  const { practice, clientId, quote, ahead, all, becomeHolding } = await approved([["300", "0.21"]], WITHHOLDING);
  await ahead("121");
  await becomeHolding();
  await practice.save([update("quote", quote, { workedAt: practice.now })]);
  await practice.save(invoiceWork(practice, clientId, await all("charge")));
  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "164.00", credit: "0.00" });
});

test("no advance is issued at a rate that does not exist", async () => {
  const { ahead } = await approved([["300", "0.07"]]);
  expect(await outcomeOf(ahead("107"))).toBe("no_such_rate");
});
