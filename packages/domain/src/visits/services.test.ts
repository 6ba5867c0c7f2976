import { expect, test } from "vitest";
import { practiceWithKit } from "../../testing/kit";
import { outcomeOf } from "../../testing/practice";
import { draftInvoice } from "../billing/invoices/drafts";
import { bookingOf, bookQuote, convertQuote } from "../billing/quotes/quotes";
import { newId } from "../common/ids";
import { entrySummaryOf } from "../history/summaries";
import { timelineOf } from "../history/timeline";
import { correctDose } from "../kit/giving/correcting";
import { horseGroup, UNBILLED } from "../model/groups";
import { restore, update } from "../model/writes";
import { moveEntry } from "../records/entries";
import { chargeLineId } from "../reproduction/ids";
import { dueDate } from "../schedule/protocols/protocols";
import { findStop } from "../schedule/stops";
import { correctService, undoService } from "./correcting";
import { startUnbookedVisit, startVisit } from "./starting";
import { completeVisit } from "./visits";
import { linesOfStop, newEntry, recordEntry, stillToDo } from "./visitWork";

const ZONE = "Europe/Madrid";
const VACCINE = { name: "Equivac", unit: "doses", unitPrice: "14.00", route: "IM" };
const PHOTO = { fileUri: `/media/${newId()}`, name: "cuello.jpg", fileType: "image/jpeg" };

async function clinic() {
  const kit = await practiceWithKit({ product: VACCINE, item: { qty: 10 } });
  const { practice, productId } = kit;
  const usualMedicines = [{ productId, qty: 1 }];
  const item = await practice.add("catalogItem", {
    name: "Gripe",
    prices: ["38"],
    fulfils: ["influenza"],
    usualMedicines,
  });
  const of = (horse, entity) => practice.list(entity, horseGroup(horse.id));
  return { ...kit, item, of };
}

/** A finished visit at which three owners' horses were vaccinated, with a 60.00 call-out. */
async function vaccinated() {
  const kit = await clinic();
  const { practice, item, kitItemId, of } = kit;
  const horses = [];
  for (const name of ["Alba", "Brisa", "Canela", "Duna"])
    horses.push(await practice.add("horse", { name, clientId: (await practice.add("client", { name })).id }));
  const seen = horses.slice(0, 3);
  const callOut = await practice.add("catalogItem", { name: "Salida", prices: ["60"] });
  const { visitId, writes } = startUnbookedVisit(seen, practice.now);
  await practice.save(writes);
  const stop = () => findStop(practice, visitId, practice.now);
  const ids = seen.map(({ id }) => id);
  const entry = { ...newEntry(item.id, ids, [{ kitItemId, qty: "1" }]), planned: true };
  const occasion = { visitId, at: practice.now };
  const sheet = { services: [entry], fees: [newEntry(callOut.id, [])], sharing: "byOwner" };
  await practice.save(completeVisit(practice, await stop(), sheet, occasion));
  const linesFor = async (horse, { id }) =>
    (await of(horse, "serviceLine")).filter((line) => line.catalogItemId === id);
  return {
    ...{ ...kit, horses, entry, occasion, stop },
    serviceOf: async (horse) => (await linesFor(horse, item))[0],
    shares: () =>
      Promise.all(horses.map(async (horse) => (await linesFor(horse, callOut)).map((line) => line.unitPrice).join())),
  };
}

test("removing a vaccination takes its vaccine, prescription, protocol and photo, and shares the call-out again", async () => {
  const { practice, horses, serviceOf, shares, stock, of } = await vaccinated();
  const line = await serviceOf(horses[0]);
  await practice.add("attachment", { ...PHOTO, horseId: line.horseId, entryId: line.id });
  const entities = ["serviceLine", "treatment", "prescription", "protocol", "attachment"];
  const counts = () => Promise.all(entities.map(async (entity) => (await of(horses[0], entity)).length));
  const everything = async () => [
    await stock(),
    await shares(),
    await counts(),
    (await practice.list("charge", UNBILLED)).length,
  ];
  const whole = [7, ["20.00", "20.00", "20.00", ""], [3, 1, 1, 1, 1], 9];
  expect(await everything()).toEqual(whole);
  await practice.save(undoService(line));
  expect(await everything()).toEqual([8, ["", "30.00", "30.00", ""], [0, 0, 0, 0, 0], 6]);
  await practice.save([restore("serviceLine", line)]);
  expect(await everything()).toEqual(whole);
});

test("a protocol that the horse already had stays, with its earlier date", async () => {
  const { practice, item, horseId, ofHorse } = await clinic();
  await practice.add("protocol", { horseId, kind: "vaccination", disease: "influenza", lastDone: "2026-05-01" });
  await practice.save(recordEntry(practice, newEntry(item.id, [horseId]), { at: practice.now }));
  await practice.save(undoService((await ofHorse("serviceLine"))[0]));
  expect((await ofHorse("protocol")).map(dueDate)).toEqual(["2027-05-01"]);
});

test("a share that is invoiced stays, and the rest of the fee is shared among the others", async () => {
  const { practice, horses, serviceOf, shares } = await vaccinated();
  const { clientId } = horses[1];
  const owed = (await practice.list("charge", UNBILLED)).filter((charge) => charge.clientId === clientId);
  await practice.save([draftInvoice(clientId, owed)]);
  expect(await outcomeOf(practice.save(undoService(await serviceOf(horses[1]))))).toBe("already_invoiced");
  await practice.save(undoService(await serviceOf(horses[0])));
  expect(await shares()).toEqual(["", "20.00", "40.00", ""]);
});

test("a service moved to a horse outside the visit takes its dose, protocol and share, and is not asked for again", async () => {
  const { practice, horses, serviceOf, shares, stock, of, entry, stop } = await vaccinated();
  await practice.save(moveEntry(practice, "serviceLine", await serviceOf(horses[0]), horses[3].id));
  expect([await stock(), await shares()]).toEqual([7, ["", "20.00", "20.00", "20.00"]]);
  for (const entity of ["treatment", "prescription", "protocol"])
    expect([(await of(horses[0], entity)).length, (await of(horses[3], entity)).length]).toEqual([0, 1]);
  expect(await of(horses[3], "treatment")).toMatchObject([{ serviceLineId: (await serviceOf(horses[3])).id }]);
  expect(stillToDo([entry], await linesOfStop(practice, await stop()))).toEqual([]);
});

test("a planned service that is removed and recorded again takes its vaccine again", async () => {
  const { practice, horses, serviceOf, shares, stock, entry, occasion } = await vaccinated();
  await practice.save(undoService(await serviceOf(horses[0])));
  await practice.save(recordEntry(practice, { ...entry, horseIds: [horses[0].id] }, occasion));
  expect([await stock(), await shares()]).toEqual([7, ["20.00", "20.00", "20.00", ""]]);
});

test("a medicine added to a recorded service goes with it", async () => {
  const { practice, horses, serviceOf, stock, kitItemId } = await vaccinated();
  const line = await serviceOf(horses[0]);
  await practice.save(correctService(practice, line, { medicines: [{ kitItemId, qty: "2" }] }, practice.now));
  expect(await stock()).toBe(5);
  await practice.save(undoService(line));
  expect(await stock()).toBe(8);
});

test("the history has one row for the vaccination, under its visit, and none for the call-out", async () => {
  const { practice, horses, occasion } = await vaccinated();
  const items = await timelineOf(practice, horses[0].id, ZONE, ["prescription"]);
  expect(items).toMatchObject([{ visit: { visitId: occasion.visitId }, lines: [{ name: "Gripe" }, { qty: 1 }] }]);
  expect(entrySummaryOf(items[0], "es")).toMatchObject({
    title: "Gripe",
    doses: [expect.stringMatching(/Equivac · 1 dosis.*L1/)],
  });
});

test("a scan and its charge are one row of the history, under the charge's visit", async () => {
  const { practice, horses, occasion } = await vaccinated();
  const [{ id: horseId }] = horses;
  const scan = await practice.add("reproEvent", { mareId: horseId, kind: "cycle" });
  const charge = { id: chargeLineId(scan.id), horseId, name: "Ecografía", unitPrice: "30", vatRate: "0.21" };
  await practice.add("serviceLine", { ...charge, ...occasion });
  const items = await timelineOf(practice, horseId, ZONE, ["reproEvent"]);
  expect(items.map(({ entity, visit }) => [entity, visit.visitId])).toEqual([
    ["serviceLine", occasion.visitId],
    ["reproEvent", occasion.visitId],
  ]);
});

test("a vaccine that is moved to the right horse and day takes its vaccination and due date along", async () => {
  const { practice, horses, serviceOf, shares, stock, of } = await vaccinated();
  const [dose] = await of(horses[0], "treatment");
  await practice.save(correctDose(practice, dose, { horseId: horses[3].id, startDate: "2027-04-20" }));
  expect([await stock(), await shares()]).toEqual([7, ["", "20.00", "20.00", "20.00"]]);
  expect([await serviceOf(horses[0]), await of(horses[0], "protocol")]).toEqual([undefined, []]);
  expect((await of(horses[3], "protocol")).map(dueDate)).toEqual(["2028-04-19"]);
  await practice.save(undoService(await serviceOf(horses[3])));
  expect(await stock()).toBe(8);
});

test("a service put back to a day before a sale takes its dose and due date, and is charged to the seller", async () => {
  const { practice, horses, serviceOf, of } = await vaccinated();
  const [{ id: horseId, clientId: buyerId }, { clientId: sellerId }] = horses;
  const share = { horseId, percent: 100 };
  await practice.add("ownershipShare", { ...share, clientId: sellerId, from: "2020-01-01", to: "2027-04-22" });
  await practice.add("ownershipShare", { ...share, clientId: buyerId, from: "2027-04-23" });
  const redate = async (date) =>
    practice.save(correctService(practice, await serviceOf(horses[0]), { date }, practice.now));
  expect(await outcomeOf(redate("2027-04-25"))).toBe("future_date");
  await redate("2027-04-20");
  const charges = (await practice.list("charge", UNBILLED)).filter(({ date }) => date === "2027-04-20");
  expect(charges.map(({ clientId }) => clientId)).toEqual([sellerId, sellerId]);
  expect(await of(horses[0], "treatment")).toMatchObject([{ startDate: "2027-04-20" }]);
  expect((await of(horses[0], "protocol")).map(dueDate)).toEqual(["2028-04-19"]);
});

test("a service cannot be put on a day when its batch had expired", async () => {
  const { practice, horses, serviceOf } = await vaccinated();
  const redating = correctService(practice, await serviceOf(horses[0]), { date: "2028-07-01" }, "2028-07-02T08:00:00Z");
  expect(await outcomeOf(practice.save(redating))).toBe("batch_expired");
});

test("a planned vaccination that the first release recorded is moved and removed with its vaccine", async () => {
  const { practice, horses, serviceOf, stock, of } = await vaccinated();
  for (const horse of horses.slice(0, 2)) {
    const [{ at: _, serviceLineId: __, ...next }] = await of(horse, "treatment");
    practice.stage({ entity: "treatment", id: next.id, next });
  }
  await practice.save(undoService(await serviceOf(horses[0])));
  await practice.save(moveEntry(practice, "serviceLine", await serviceOf(horses[1]), horses[3].id));
  expect([await stock(), (await of(horses[3], "treatment")).length]).toEqual([8, 1]);
  await practice.save(undoService(await serviceOf(horses[3])));
  expect(await stock()).toBe(9);
});

test("whoever pays for a service pays for its medicines", async () => {
  const { practice, item, horseId, home, ofHorse } = await clinic();
  const buyer = await practice.add("client", { name: "Compradora" });
  const lines = [{ horseId, catalogItemId: item.id }];
  await DOORS["its booked visit"](
    { practice },
    await practice.add("quote", { clientId: buyer.id, status: "approved", lines }),
  );
  const payers = async () => (await practice.list("charge", UNBILLED)).map(({ clientId }) => clientId);
  expect(await payers()).toEqual([buyer.id, buyer.id]);
  const service = (await ofHorse("serviceLine")).find(({ quoteId }) => quoteId);
  await practice.save([update("serviceLine", service, { payers: [{ clientId: home.clientId, percent: 100 }] })]);
  expect(await payers()).toEqual([home.clientId, home.clientId]);
});

const DOORS = {
  async "its booked visit"({ practice }, quote) {
    await practice.save(bookQuote(quote, { day: "2027-04-24", time: "10:00" }, ZONE));
    const { visitId, start } = await bookingOf(practice, await practice.findAnywhere("quote", quote.id));
    await practice.save(startVisit(practice, await findStop(practice, visitId, start), practice.now, ZONE));
  },
  "invoicing it directly": ({ practice }, quote) => practice.save(convertQuote(practice, quote, newId(), practice.now)),
};

test.each(Object.keys(DOORS))("a quoted vaccination done by %s is the same act as an unquoted one", async (door) => {
  const kit = await clinic();
  const { practice, item, horseId, home, ofHorse, stock } = kit;
  const lines = [{ horseId, catalogItemId: item.id, unitPrice: "30" }];
  await DOORS[door](kit, await practice.add("quote", { clientId: home.clientId, status: "approved", lines }));
  const [service, vaccine] = await ofHorse("serviceLine").then((all) => all.toSorted((one) => (one.quoteId ? -1 : 1)));
  expect([await stock(), service.unitPrice, vaccine.unitPrice]).toEqual([9, "30.00", "14.00"]);
  expect(await ofHorse("treatment")).toMatchObject([{ batch: "L1", withdrawalDays: 10, serviceLineId: service.id }]);
  expect(await ofHorse("prescription")).toMatchObject([{ supply: "from_kit", medicines: [{ drug: "Equivac" }] }]);
  expect((await ofHorse("protocol")).map(dueDate)).toEqual(["2028-04-23"]);
});
