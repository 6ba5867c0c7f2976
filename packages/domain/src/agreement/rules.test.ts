import { expect, test } from "vitest";
import { practiceWithKit } from "../../testing/kit";
import { unbilledWork, draftInvoice } from "../billing/invoices/drafts";
import { newId } from "../common/ids";
import { patched } from "../model/writes";
import { explainFault } from "./faults";
import { faultsInClinic, faultsOnDevice } from "./rules";
import { seenBy, Snapshot } from "./snapshot";

/** A clinic whose books agree: a dose of 10 ml, invoiced and partly paid, a finished visit, a booking and a note. */
async function clinic() {
  const { practice, horseId, home, give } = await practiceWithKit();
  const { clientId } = home;
  const add = (entity, fields) => practice.add(entity, { horseId, ...fields });
  await give({ qty: "10" });
  const [{ charges }] = await unbilledWork(practice);
  const draft = draftInvoice(clientId, charges);
  await practice.save([draft]);
  await practice.add("payment", { invoiceId: draft.payload.id, clientId, amount: "5", method: "card" });
  const { now } = practice;
  const visit = await practice.add("visit", { start: now, startedAt: now, finishedAt: now });
  await add("appointment", { start: now, status: "done", visitId: visit.id });
  await add("appointment", { start: "2027-05-03T08:00:00.000Z" });
  await add("protocol", { kind: "vaccination", disease: "influenza", lastDone: "2027-01-01" });
  await add("feedingBoard", { rows: [] });
  await add("ownershipShare", { clientId, percent: 100, from: "2020-01-01" });
  const note = await add("timelineEntry", { text: "Herida" });
  await add("attachment", { entryId: note.id, fileUri: `/media/${newId()}`, name: "foto", fileType: "image/png" });
  await practice.add("horse", { name: "Otro" });

  // Faults are planted straight in the records, since the rules that write them would not allow it.
  let records = practice.changes.flatMap(({ entity, next }) => (next ? { entity, data: next } : []));
  const first = (entity) => records.find((record) => record.entity === entity);
  return {
    clientId,
    horseId,
    otherHorseId: records.findLast(({ entity }) => entity === "horse").data.id,
    vet: practice.viewer,
    first: (entity) => first(entity).data,
    change: (entity, patch) => void (first(entity).data = patched(first(entity).data, patch)),
    copy: (entity, patch) => records.push({ entity, data: patched(first(entity).data, { id: newId(), ...patch }) }),
    drop: (entity) => void (records = records.filter((record) => record.entity !== entity)),
    put: (entity, data) => records.push({ entity, data: { id: newId(), ...data } }),
    books: () => new Snapshot(records),
  };
}

const textsOf = (faults, rule) => faults.filter((fault) => fault.rule === rule).map(({ text }) => text);

test("a clinic that was written by the rules has no fault", async () => {
  expect(await faultsInClinic((await clinic()).books())).toEqual([]);
});

test("an opening debt is part of the one balance, on the owner's screen too", async () => {
  const { put, books, clientId } = await clinic();
  put("openingDebt", { clientId, amount: "250.00", paid: "100.00" });
  expect(await faultsInClinic(books())).toEqual([]);
});

const DOSE = "Faraón was given 10 of Flunixino, but";
const WORK = '"Flunixino (ml)" on Faraón';
const FINISHED = "The visit of 2027-04-24 is finished, but";

test.each([
  [
    1,
    `${DOSE} 12 left the kit.`,
    (c) => c.copy("kitMovement", { reason: "use", qty: 2, treatmentId: c.first("treatment").id }),
  ],
  [1, `${DOSE} 12 is charged.`, (c) => c.change("serviceLine", { qty: 12 })],
  [1, `${DOSE} it is charged to Otro.`, (c) => c.change("serviceLine", { horseId: c.otherHorseId })],
  [
    1,
    `${DOSE} its prescription says 2.`,
    (c) => c.change("prescription", { medicines: [{ ...c.first("prescription").medicines[0], qty: 2 }] }),
  ],
  [1, "A dose of Flunixino has no treatment, but 10 left the kit.", (c) => c.drop("treatment")],
  [1, "A dose of Flunixino has no treatment, but is charged.", (c) => c.drop("treatment")],
  [2, "Batch L1 of Flunixino holds 91, but its movements add up to 90.", (c) => c.change("kitItem", { qty: 91 })],
  [
    2,
    "Batch L1 of Flunixino holds -5, which is below zero.",
    (c) => (c.change("kitItem", { qty: -5 }), c.change("kitMovement", { qty: 5 })),
  ],
  [3, `${WORK} comes to 15.00, but its charges add up to 30.00.`, (c) => c.copy("charge", { invoiceId: null })],
  [3, `The charge for ${WORK} is on A.S-0001 and A.S-0002.`, (c) => c.copy("invoice", { number: "A.S-0002" })],
  [
    3,
    `The charge for ${WORK} is on A.S-0001, but is not marked so, and could be invoiced again.`,
    (c) => c.change("charge", { invoiceId: null }),
  ],
  [
    3,
    `The charge for ${WORK} is marked as invoiced, but is on no standing invoice.`,
    (c) => c.change("invoice", { status: "cancelled" }),
  ],
  [
    4,
    "The account of Marta Ruiz shows 13.15, but their invoices less their payments come to 8.15.",
    (c) => c.copy("payment"),
  ],
  [5, "Faraón has 2 protocols for influenza.", (c) => c.copy("protocol")],
  [5, "Faraón has 2 feeding boards.", (c) => c.copy("feedingBoard")],
  [
    5,
    "The shares of Faraón total 150 % on 2026-03-01.",
    (c) => c.copy("ownershipShare", { percent: 50, from: "2026-03-01", to: "2026-03-01" }),
  ],
  [6, "Faraón is dead, but is booked for 2027-05-03.", (c) => c.change("horse", { status: "dead" })],
  [6, "Faraón has left, but is booked for 2027-05-03.", (c) => c.change("horse", { status: "sold" })],
  [6, `${FINISHED} Faraón is still waiting in it.`, (c) => c.change("appointment", { status: "in_progress" })],
  [
    6,
    `${FINISHED} Faraón shows as seen on 2027-04-25.`,
    (c) => c.change("appointment", { start: "2027-04-25T08:00:00.000Z" }),
  ],
  [6, `${FINISHED} shows as cancelled.`, (c) => c.change("appointment", { status: "cancelled" })],
  [7, /^The horse "Faraón" points at a deleted yard, in yardId\.$/, (c) => c.drop("yard")],
  [
    7,
    /^The .* points at Copia, which was merged into another record\.$/,
    (c) => c.put("recordMerge", { name: "Copia", keptId: c.otherHorseId, mergedId: c.horseId }),
  ],
  [7, /"foto" belongs to a deleted entry\.$/, (c) => c.drop("timelineEntry")],
  [
    7,
    /"foto" is with Faraón, but its entry is with Otro\.$/,
    (c) => c.change("timelineEntry", { horseId: c.otherHorseId }),
  ],
  [
    8,
    /"foto" can be read by people who may not read its entry\.$/,
    (c) => c.change("timelineEntry", { vetOnly: true }),
  ],
])("rule %i finds: %s", async (rule, text, plant) => {
  const planted = await clinic();
  plant(planted);
  expect(textsOf(await faultsInClinic(planted.books()), rule)).toContainEqual(
    typeof text === "string" ? text : expect.stringMatching(text),
  );
});

test("a dose may lack its charge, which was waived, or its movement, which waits in review", async () => {
  const waived = await clinic();
  waived.drop("serviceLine");
  waived.drop("kitMovement");
  expect(textsOf(await faultsInClinic(waived.books()), 1)).toEqual([]);
});

test("a fault names its rule and its records", async () => {
  const planted = await clinic();
  planted.change("kitItem", { qty: 91 });
  expect((await faultsInClinic(planted.books())).map(explainFault)).toEqual([
    `Rule 2: Batch L1 of Flunixino holds 91, but its movements add up to 90. (kitItem/${planted.first("kitItem").id})`,
  ]);
});

test("rule 8 finds rights that the team's list does not show", async () => {
  const { books, change, vet } = await clinic();
  change("membership", { role: "staff", permissions: ["schedule"], horseIds: [] });
  const stranger = { ...vet, userId: "someone" };
  expect(textsOf(await faultsInClinic(books(), [vet, stranger]), 8)).toEqual([
    "Lucía Prueba has other rights than the team's list shows.",
    "The user someone has rights here, but is not in the team.",
  ]);
});

test("a device is checked against its user's rights, field by field, and for its balances", async () => {
  const { books, first, clientId, horseId } = await clinic();
  const owner = { userId: newId(), role: "owner", permissions: [], horseIds: [horseId], clientId };
  const held = [...seenBy(owner, books())];
  const faultsWith = (entity, data) => faultsOnDevice(new Snapshot([...held, { entity, data }]), owner);
  expect(await faultsOnDevice(new Snapshot(held), owner)).toEqual([]);
  expect(textsOf(await faultsWith("yard", first("yard")), 8)).toEqual([
    'The yard "Los Olivos" is on the device of a member (owner) who may not read it.',
  ]);
  expect(textsOf(await faultsWith("serviceLine", first("serviceLine")), 8)[0]).toMatch(/may not read its .*unitPrice/);
  expect(textsOf(await faultsWith("invoice", { ...first("invoice"), paid: "0.00" }), 4)).toEqual([
    "The account of Marta Ruiz shows 18.15, but their invoices less their payments come to 13.15.",
  ]);
});
