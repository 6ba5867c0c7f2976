// One practice's first week, at the end of April, through the screens of a phone that is mostly out of signal.
import { filming } from "./support/fakeCamera";
import { test as base } from "./support/fixtures";
import { booksAgree, horsesAgree, ownerSeesHerOwn, stockAgrees } from "./week/agreement";
import { antibioticReport, accountantsExport, collectByDebit, invoiceEveryone, returnedDebit } from "./week/monthEnd";
import { importPractice, inviteAssistantAndOwner, openClinic, receiveDelivery } from "./week/movingIn";
import { VACCINE_CODE } from "./week/practice";
import { colic, death, foaling, mareRound, prePurchase, sale, vaccinateYard } from "./week/rounds";
import { Week } from "./week/week";

const test = base.extend(filming(VACCINE_CODE));

const DIARY = [
  ["2027-04-26 08:00", "signal", [openClinic, importPractice, inviteAssistantAndOwner]],
  ["2027-04-26 17:00", "no signal", [receiveDelivery]],
  ["2027-04-27 09:00", "no signal", [vaccinateYard]],
  ["2027-04-28 03:00", "no signal", [colic]],
  ["2027-04-28 10:00", "no signal", [mareRound]],
  ["2027-04-29 06:00", "no signal", [foaling]],
  ["2027-04-29 12:00", "no signal", [prePurchase]],
  ["2027-04-30 09:00", "no signal", [sale, death]],
  ["2027-04-30 18:00", "signal", [invoiceEveryone, collectByDebit]],
  ["2027-05-07 09:00", "signal", [returnedDebit, antibioticReport, accountantsExport]],
];

test("a week in breeding season ends with stock, balances and both chains as worked out by hand", async ({
  server,
  newDevice,
}) => {
  test.slow();
  const week = new Week(server, newDevice);
  for (const [when, signal, steps] of DIARY) {
    await week.openAppAt(when, signal === "signal");
    for (const step of steps) await test.step(step.name, () => step(week));
  }
  for (const check of [stockAgrees, horsesAgree, booksAgree, ownerSeesHerOwn])
    await test.step(check.name, () => check(week));
});
