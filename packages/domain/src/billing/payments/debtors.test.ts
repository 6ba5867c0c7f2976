import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { sharedRules } from "../../registry/rulebook";
import { reminderText } from "../papers/clientPapers";
import { balanceOf, debtorsByAge } from "./debtors";

test("an invoice that waits for its number is owed on the account, the reminder and the cash flow", async () => {
  const { practice, client, clientId, bill, all, pay } = await ledger();
  await bill("10");
  // A device does not run the rules that issue invoices.
  practice.rules = sharedRules;
  await bill("100");
  await pay((await all("invoiceDraft"))[0], "50");

  expect(await balanceOf(practice, clientId)).toMatchObject({ total: "83.10", unnumbered: "71.00", underWay: "0.00" });
  expect(await reminderText(practice, { name: "Equinos" }, client)).toMatch(/83,10[^]*Pendiente de número.*71,00/);
  expect(await debtorsByAge(practice, "2027-04-24")).toMatchObject({
    total: "83.10",
    bands: ["83.10", "0.00", "0.00", "0.00"],
    debtors: [{ clientId, total: "83.10" }],
  });
});

test("money under way is owed, but neither the owner's screen nor a reminder asks for it", async () => {
  const { practice, client, clientId, bill, pay } = await ledger();
  await pay(await bill("100"), "121", { method: "transfer", status: "pending" });
  const open = await bill("10");

  expect(await balanceOf(practice, clientId)).toMatchObject({
    total: "133.10",
    underWay: "121.00",
    toPay: { total: "12.10", invoices: [open] },
  });
  expect(await reminderText(practice, { name: "Equinos" }, client)).toMatch(/que no tiene que pagar: 121,00/);
});
