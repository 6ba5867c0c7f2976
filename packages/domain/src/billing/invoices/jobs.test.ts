import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { spreadPayment } from "../payments/lumpSums";
import { planRun } from "./invoiceRun";

const NO_DETAILS = { client: { taxId: null } };

test("a visit of 726 cannot be split into two simplified invoices, but two visits can have one each", async () => {
  const { practice, bill } = await ledger(NO_DETAILS);
  const visitId = newId();
  await bill("300", { visitId: newId() });
  expect((await bill("300", { visitId })).kind).toBe("simplified");
  expect(await outcomeOf(bill("300", { visitId }))).toBe("fiscal_data_missing");
  expect(await planRun(practice, "2027-04")).toMatchObject([{ problem: { code: "fiscal_data_missing" } }]);
});

test("an advance does not bring a job of 726 under the limit of a simplified invoice", async () => {
  const { practice, clientId, bill } = await ledger(NO_DETAILS);
  await practice.save(spreadPayment(practice, clientId, [], { amount: "363", method: "card" }, "advance"));
  expect(await outcomeOf(bill("600"))).toBe("fiscal_data_missing");
});

test("a visit of 1,210 takes no cash on either of its two invoices", async () => {
  const { bill, pay } = await ledger();
  const visitId = newId();
  for (const half of [await bill("500", { visitId }), await bill("500", { visitId })])
    expect(await outcomeOf(pay(half, "605", { method: "cash" }))).toBe("cash_limit");
});
