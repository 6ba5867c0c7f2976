import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { remove, restore } from "../../model/writes";
import { balanceOf } from "./debtors";
import { spendCredit } from "./lumpSums";
import { markAwaited, markCollected, markFailed, reinstatePayment } from "./payments";

test("a mistyped deposit is deleted, which reopens what it paid, and can be brought back", async () => {
  const { practice, clientId, bill } = await ledger();
  await bill("100");
  const deposit = await practice.add("credit", { clientId, amount: "500", method: "bizum" });
  await practice.save(spendCredit(practice, clientId));
  await practice.save([remove("credit", deposit)]);
  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "121.00", credit: "0.00" });
  await practice.save([restore("credit", deposit)]);
  expect(await balanceOf(practice, clientId)).toMatchObject({ credit: "500.00", toPay: { total: "0.00" } });
});

test("a mistyped refund is deleted, but credit from a corrected invoice is not", async () => {
  const { practice, clientId, bill, pay, correct, all } = await ledger();
  const invoice = await bill("100");
  await pay(invoice, "121");
  await correct(invoice);
  const [released] = await all("credit");
  const refund = await practice.add("credit", { clientId, kind: "refund", amount: "12", method: "card" });
  await practice.save([remove("credit", refund)]);
  expect((await balanceOf(practice, clientId)).credit).toBe("121.00");
  expect(await outcomeOf(practice.save([remove("credit", released)]))).toBe("unchangeable");
});

test("a debit that was marked as collected is under way again", async () => {
  const { practice, clientId, bill, pay, all } = await ledger();
  const debit = await pay(await bill("100"), "121", { method: "sepa", status: "pending" });
  await practice.save(markCollected([debit], practice.now));
  await practice.save(markAwaited(await all("payment")));
  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "121.00", underWay: "121.00" });
});

test("a return is not undone by a colleague who had not seen it, nor once the invoice is paid another way", async () => {
  const { practice, bill, pay, all } = await ledger();
  const invoice = await bill("100");
  const debit = await pay(invoice, "121", { method: "sepa", status: "pending" });
  await practice.save([markFailed(debit, "AM04")]);
  expect(await outcomeOf(practice.save(markCollected([debit], practice.now)))).toBe("unchangeable");
  const [returned] = await all("payment");
  await pay(invoice, "1");
  expect(await outcomeOf(practice.save([reinstatePayment(returned)]))).toBe("overpayment");
});
