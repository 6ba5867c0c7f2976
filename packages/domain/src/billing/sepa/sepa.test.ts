import { expect, test } from "vitest";
import { ledger } from "../../../testing/ledger";
import { outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { applyTrusted } from "../../engine/apply";
import { update } from "../../model/writes";
import { creditorId } from "../fields";
import { markCollected, markFailed } from "../payments/payments";
import { bankDayAfter, collectable, createBatch, debtorsToSignAgain, paymentsOfBatch, revokedDebits } from "./batches";
import { applyReturns, bankText, debitFile } from "./files";
import { bankReference, mandateInForce } from "./mandates";

async function debiting(holder = {}) {
  const books = await ledger({
    settings: { creditorId: "ES11000B12345674" },
    clinic: { iban: "ES3899990000100000000000" },
  });
  const { practice, clientId } = books;
  const sign = () =>
    practice.add("mandate", {
      clientId,
      debtorName: "Íñigo <Muñoz> & Hijos",
      iban: "ES10 9999 0001 4100 0000 0002",
      address: "Calle 2",
      signedPlace: "Sevilla",
      signature: [[10, 60, 30, 15, 45, 62, 110, 35]],
      ...holder,
    });
  const mandate = await sign();
  const invoices = [await books.bill("0.1", { vatRate: "0" }), await books.bill("0.2", { vatRate: "0" })];
  async function batch(collectionDate = "2027-04-28") {
    const request = { id: newId(), invoiceIds: invoices.map(({ id }) => id), collectionDate };
    const writes = await createBatch(practice, request, await practice.get("clinic", practice.clinicId), practice.now);
    for (const change of (await applyTrusted(practice, writes, practice)).changes) practice.stage(change);
    return practice.findAnywhere("sepaBatch", request.id);
  }
  return { ...books, mandate, sign, invoices, batch };
}

const report = (body) => `<Document><CstmrPmtStsRpt>${body}</CstmrPmtStsRpt></Document>`;

test("a creditor id's check digits ignore its suffix", () => {
  const ids = ["ES77000B85626240", "es77 001 b85626240", "ES5800012345678Z", "ES78000B85626240"];
  expect(ids.map((id) => creditorId.safeParse(id).success)).toEqual([true, true, true, false]);
});

test("banks close at weekends and at Easter", () => {
  expect([bankDayAfter("2027-03-25"), bankDayAfter("2028-04-13"), bankDayAfter("2027-04-23", 2)]).toEqual([
    "2027-03-30",
    "2028-04-18",
    "2027-04-27",
  ]);
});

test("the control sum is exact, names are in the bank's characters, and no invoice is in two live batches", async () => {
  const { practice, batch } = await debiting();
  expect([await outcomeOf(batch("2027-04-24")), await outcomeOf(batch("2027-05-01"))]).toEqual([
    "collection_too_soon",
    "bank_closed",
  ]);
  const file = debitFile(await batch(), "Europe/Madrid");
  expect(file).toContain("<CtrlSum>0.30</CtrlSum>");
  expect(file).toContain("<Nm>Inigo Munoz + Hijos</Nm>");
  expect(await collectable(practice, "2027-04-24")).toEqual([]);
  expect(await outcomeOf(batch())).toBe("nothing_to_collect");
});

test("a pain.002 reopens the returned invoice alone, or all of a rejected file", async () => {
  const { practice, batch, invoices, now } = await debiting();
  const made = await batch();
  await practice.save(markCollected(await paymentsOfBatch(practice, made), practice.now));
  const statuses = async () => (await Promise.all(invoices.map(now))).map(({ status }) => status);
  const one = report(
    `<OrgnlPmtInfAndSts><TxInfAndSts><OrgnlEndToEndId>${bankReference(made.debits[1].paymentId)}</OrgnlEndToEndId><TxSts>RJCT</TxSts><StsRsnInf><Rsn><Cd>AM04</Cd></Rsn></StsRsnInf></TxInfAndSts></OrgnlPmtInfAndSts>`,
  );
  await practice.save(applyReturns(practice, made, one));
  expect(await statuses()).toEqual(["paid", "issued"]);
  expect((await paymentsOfBatch(practice, made))[1].failureReason).toBe("AM04");
  expect(await applyReturns(practice, made, one)).toEqual([]);
  expect(await collectable(practice, "2027-04-30")).toMatchObject([{ amount: "0.20" }]);

  const whole = (id) =>
    report(`<OrgnlGrpInfAndSts><OrgnlMsgId>${id}</OrgnlMsgId><GrpSts>RJCT</GrpSts></OrgnlGrpInfAndSts>`);
  expect(await outcomeOf(applyReturns(practice, made, whole("OTHER")))).toBe("other_batch_file");
  expect(await outcomeOf(applyReturns(practice, made, "<a><b>"))).toBe("unreadable_bank_file");
  await practice.save(applyReturns(practice, made, whole(bankReference(made.id))));
  expect(await statuses()).toEqual(["issued", "issued"]);
});

test("a mandate ends when revoked, or after 36 months unused", async () => {
  const { practice, clientId, mandate, batch } = await debiting();
  expect(await practice.get("client", clientId)).toMatchObject({ sepaMandateId: bankReference(mandate.id) });
  expect(await mandateInForce(practice, clientId, "2030-04-25")).toBeUndefined();
  await practice.save([update("mandate", mandate, { revoked: true })]);
  expect(await outcomeOf(batch())).toBe("no_mandate");
});

test("a mandate outlives a change of the creditor id's suffix, and not of the creditor", async () => {
  const { practice, clientId, mandate } = await debiting();
  async function under(id) {
    await practice.save([update("billingSettings", (await practice.list("billingSettings"))[0], { creditorId: id })]);
    return (await mandateInForce(practice, clientId, "2027-04-30"))?.id;
  }
  expect([await under("ES11001B12345674"), await under("ES77000B85626240")]).toEqual([mandate.id, undefined]);
});

test("a reason with no status is a return, and a rejected file fails the debits that it does not list too", async () => {
  const { practice, batch } = await debiting();
  const made = await batch();
  const reasons = async (body) =>
    (await applyReturns(practice, made, report(body))).map(({ payload }) => payload.failureReason);
  const first = (status = "") =>
    `<OrgnlPmtInfAndSts><TxInfAndSts><OrgnlEndToEndId>${bankReference(made.debits[0].paymentId)}</OrgnlEndToEndId>${status}<StsRsnInf><Rsn><Cd>AC01</Cd></Rsn></StsRsnInf></TxInfAndSts></OrgnlPmtInfAndSts>`;
  const whole = `<OrgnlGrpInfAndSts><OrgnlMsgId>${bankReference(made.id)}</OrgnlMsgId><GrpSts>RJCT</GrpSts><StsRsnInf><Rsn><Cd>FF01</Cd></Rsn></StsRsnInf></OrgnlGrpInfAndSts>`;
  const another =
    "<OrgnlPmtInfAndSts><OrgnlPmtInfId>OTHER</OrgnlPmtInfId><PmtInfSts>RJCT</PmtInfSts></OrgnlPmtInfAndSts>";
  expect(await reasons(first())).toEqual(["AC01"]);
  expect(await reasons(first("<TxSts>ACCP</TxSts>"))).toEqual([]);
  expect(await reasons(whole + first("<TxSts>RJCT</TxSts>"))).toEqual(["AC01", "FF01"]);
  expect(await reasons(another + first())).toEqual(["AC01"]);
});

test("an account outside SEPA is refused, and a British one is sent with its holder's address", async () => {
  expect(await outcomeOf(debiting({ iban: "SA0380000000608010167519" }))).toBe("iban_outside_sepa");
  const british = { iban: "GB82 WEST 1234 5698 7654 32", address: "1 Invented Lane" };
  expect(await outcomeOf(debiting(british))).toBe("required");
  const made = await (await debiting({ ...british, debtorTown: "Newmarket", debtorCountry: "UK" })).batch();
  expect(debitFile(made, "Europe/Madrid")).toContain(
    "<PstlAdr><TwnNm>Newmarket</TwnNm><Ctry>GB</Ctry><AdrLine>1 Invented Lane</AdrLine></PstlAdr>",
  );
  expect(debitFile({ ...made, sepaVersion: "pain02" }, "Europe/Madrid")).toContain(
    "<PstlAdr><Ctry>GB</Ctry><AdrLine>1 Invented Lane, Newmarket</AdrLine></PstlAdr>",
  );
  expect(debitFile(await (await debiting()).batch(), "Europe/Madrid")).not.toContain("PstlAdr");
});

test("letters that banks lack are transliterated", () => {
  expect(["Søren Łukasz", "Agüero Straße", "Иван"].map((name) => bankText(name, 70))).toEqual([
    "Soren Lukasz",
    "Aguero Strasse",
    "Ivan",
  ]);
});

test("a closed account is left out of later batches, until a new mandate is signed", async () => {
  const { practice, clientId, batch, sign } = await debiting();
  const [one, other] = await paymentsOfBatch(practice, await batch());
  await practice.save([markFailed(one, "AM04")]);
  expect(await collectable(practice, "2027-04-30")).toHaveLength(1);
  await practice.save([markFailed(other, "AC04")]);
  expect(await collectable(practice, "2027-04-30")).toEqual([]);
  expect(await debtorsToSignAgain(practice, "2027-04-30")).toMatchObject([{ id: clientId }]);
  expect(await outcomeOf(batch())).toBe("no_mandate");
  // It is signed before the returned debit's date, which must not count against it.
  practice.now = "2027-04-26T10:00:00.000Z";
  await sign();
  expect(await collectable(practice, "2027-04-30")).toHaveLength(2);
});

test("a batch tells which of its pending debits have lost their mandate", async () => {
  const { practice, mandate, batch } = await debiting();
  const made = await batch();
  expect(await revokedDebits(practice, made)).toEqual([]);
  await practice.save([update("mandate", mandate, { revoked: true })]);
  await practice.save(markCollected((await paymentsOfBatch(practice, made)).slice(0, 1), practice.now));
  expect(await revokedDebits(practice, made)).toEqual([made.debits[1]]);
});
