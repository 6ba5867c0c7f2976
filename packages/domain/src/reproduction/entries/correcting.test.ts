import { beforeEach, expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import { foaling, MADRID, on, scan, Stud } from "../../../testing/stud";
import { starterItemId } from "../../clinic/starterCatalog";
import { historyEntries } from "../../history/printedHistory";
import { timelineOf } from "../../history/timeline";
import { horseGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { embryoBank, mistakenEmbryos } from "../bank/embryos";
import { strawsLeft } from "../bank/semen";
import { eventsLackingOutcome } from "../queries";
import { reinstateEvent, withdrawEvent } from "./recording";

let stud;
beforeEach(async () => {
  stud = await Stud.open();
  for (const [key, prices] of Object.entries({ lavage: ["55.00"], reproScan: ["40.00", "30.00"] }))
    await stud.save([
      update("catalogItem", await stud.get("catalogItem", starterItemId(stud.clinicId, key)), { prices }),
    ]);
});

const scanWith = (...actions) => scan("2027-04-11", { follicles: [] }, { actions });
const charges = () => stud.list("charge", "unbilled");
const nets = async () => (await charges()).map(({ net }) => net).sort();
const withdraw = (event) => stud.save(withdrawEvent(stud, event, stud.mare));
const reinstate = (event) => stud.save(reinstateEvent(stud, event, stud.mare));
const flush = (embryosFound) => ({ kind: "flush", at: on("2027-04-18"), embryosFound });
const graded = (...grades) => grades.map((embryoGrade) => ({ embryoAgeDays: 8, embryoGrade }));
const banked = async () => (await embryoBank(stud)).map(({ embryo }) => embryo);

test("a lavage that is added to a scan, dropped and added again is charged each time that it stands", async () => {
  let existing = await stud.enter(scanWith(), { charge: { tier: 1 } });
  for (const [actions, expected] of [
    [["lavage"], ["40.00", "55.00"]],
    [[], ["40.00"]],
    [["lavage"], ["40.00", "55.00"]],
  ]) {
    existing = await stud.enter(scanWith(...actions), { existing });
    expect(await nets()).toEqual(expected);
  }
});

test("a free scan stays free when a lavage is added, until the vet charges it", async () => {
  const existing = await stud.enter(scanWith("lavage"), { existing: await stud.enter(scanWith(), { charge: null }) });
  expect(await nets()).toEqual([]);
  await stud.enter(scanWith("lavage"), { existing, charge: { tier: 2 } });
  expect(await nets()).toEqual(["30.00", "55.00"]);
  await stud.enter(scanWith("lavage"), { existing, charge: null });
  expect(await nets()).toEqual([]);
});

test("one correction can change the tier and the payer and add a lavage", async () => {
  const payer = await stud.add("client", { name: "Yeguada Norte" });
  const existing = await stud.enter(scanWith(), { charge: { tier: 1 } });
  await stud.enter(scanWith("lavage"), { existing, charge: { tier: 2, payerId: payer.id } });
  expect(await nets()).toEqual(["30.00", "55.00"]);
  expect((await charges()).map(({ clientId }) => clientId)).toEqual([payer.id, payer.id]);
});

test("whoever pays for a scan pays for its dose, also when the payer is corrected", async () => {
  const payer = await stud.add("client", { name: "Yeguada Norte" });
  const product = await stud.add("product", { name: "Oxitocina", unit: "millilitres", unitPrice: "2.00" });
  const medicines = [{ kitItemId: (await stud.add("kitItem", { productId: product.id, qty: 50 })).id, qty: "3" }];
  const payers = async () => (await charges()).map(({ clientId }) => clientId);
  const existing = await stud.enter(scanWith(), { charge: { tier: 1, payerId: payer.id }, medicines });
  expect(await payers()).toEqual([payer.id, payer.id]);
  await stud.enter(scanWith(), { existing, charge: { tier: 1, payerId: "" } });
  expect(await payers()).toEqual([stud.mare.clientId, stud.mare.clientId]);
});

test("a scan, its charges and its dose are one row of the history, and are redated, undone and brought back together", async () => {
  const product = await stud.add("product", { name: "Oxitocina", unit: "millilitres", unitPrice: "2.00" });
  const batch = await stud.add("kitItem", { productId: product.id, batch: "O1", qty: 50 });
  const medicines = [{ kitItemId: batch.id, qty: "3" }];
  const existing = await stud.enter(scanWith("lavage"), { charge: { tier: 1 }, medicines });
  const rows = await timelineOf(stud, stud.mare.id, MADRID, ["reproEvent"]);
  expect(rows).toMatchObject([{ entity: "reproEvent", doses: [{ drug: "Oxitocina" }] }]);
  expect(JSON.stringify(await historyEntries(stud, stud.mare.id, MADRID, "es"))).toContain("Oxitocina");

  const event = await stud.enter({ ...scanWith("lavage"), at: on("2027-04-10") }, { existing });
  const books = async () => [
    (await charges()).map(({ net, date }) => `${net} ${date}`).sort(),
    (await stud.list("treatment", horseGroup(stud.mare.id))).map(({ startDate }) => startDate),
    (await stud.get("kitItem", batch.id)).qty,
  ];
  const given = [["40.00 2027-04-10", "55.00 2027-04-10", "6.00 2027-04-10"], ["2027-04-10"], 47];
  expect(await books()).toEqual(given);
  await withdraw(event);
  expect(await books()).toEqual([[], [], 50]);
  await reinstate(event);
  expect(await books()).toEqual(given);
});

test("a flush that is corrected from 2 embryos to 1 keeps the one that the vet says", async () => {
  const existing = await stud.enter(flush(2), { embryos: graded(1, 3) });
  const held = await banked();
  expect(await outcomeOf(() => mistakenEmbryos(held, 1, []))).toBe("choose_embryos");
  for (const grade of [1, 3]) {
    const mistaken = (await banked()).find(({ embryoGrade }) => embryoGrade === grade);
    const lowered = await stud.enter(flush(1), { existing, mistakenEmbryoIds: [mistaken.id] });
    expect(await banked()).toMatchObject([{ embryoGrade: 4 - grade }]);
    await stud.enter(flush(2), { existing: lowered, embryos: graded(grade) });
    expect(await banked()).toHaveLength(2);
  }
});

test("a count lowered by a script drops the surplus, but never a transferred embryo", async () => {
  const event = await stud.enter(flush(2), { embryos: graded(1, 3) });
  const embryoTransfer = { donorId: stud.mare.id, embryoId: (await banked())[1].id };
  await stud.send([{ kind: "transfer", at: on("2027-04-18", "10:00"), embryoTransfer }], await stud.addMare("Candela"));
  await stud.save([update("reproEvent", event, { embryosFound: 1 })]);
  expect(await stud.list("embryo", horseGroup(stud.mare.id))).toMatchObject([{ id: embryoTransfer.embryoId }]);
  expect(await outcomeOf(stud.save([update("reproEvent", event, { embryosFound: 0 })]))).toBe("embryo_transferred");
});

test("undoing an insemination twice, and undoing that twice, moves its straws and its charge once each way", async () => {
  const { id: lotId } = await stud.add("semenLot", { name: "L1", stallionName: "Almirante" });
  await stud.add("strawMovement", { semenLotId: lotId, reason: "straws_in", qty: 6 });
  const frozen = (straws) => stud.cover("2027-04-09", { method: "ai_frozen", semen: { lotId, straws } });
  const existing = await stud.enter(frozen(4), { charge: { tier: 1, unitPrice: "90" } });
  const event = await stud.enter(frozen(2), { existing });
  const books = async () => [await strawsLeft(stud, lotId), await nets()];
  expect(await books()).toEqual([4, ["90.00"]]);
  await withdraw(event);
  await withdraw(event);
  expect(await books()).toEqual([6, []]);
  await reinstate(event);
  await reinstate(event);
  expect(await books()).toEqual([4, ["90.00"]]);
});

test("an order of chilled semen is at hand again when its insemination is undone or was another stallion's", async () => {
  const order = {
    stallionName: "Almirante",
    semenCentre: "Centro",
    orderBy: on("2027-04-08"),
    arrivesOn: "2027-04-09",
  };
  const { id } = await stud.add("semenOrder", { ...order, horseId: stud.mare.id, status: "semen_arrived" });
  const status = async () => (await stud.findAnywhere("semenOrder", id)).status;
  const chilled = (stallionName) =>
    stud.cover("2027-04-09", { method: "ai_chilled", stallionId: undefined, stallionName });
  const existing = await stud.enter(chilled("Almirante"));
  await withdraw(existing);
  expect(await status()).toBe("semen_arrived");
  await reinstate(existing);
  expect(await status()).toBe("semen_used");
  await stud.enter(chilled("Otro"), { existing });
  expect(await status()).toBe("semen_arrived");
});

test("a foaling that is undone and brought back has its foal as it was, and its bookings", async () => {
  const event = await stud.enter(foaling("2028-03-15"));
  await stud.save([update("horse", (await stud.foals())[0], { name: "Soleá" })]);
  const state = async () => {
    const foals = await stud.foals();
    return [foals, await stud.agenda(), await stud.agenda(foals[0]), (await stud.list("protocol")).length];
  };
  const before = await state();
  await withdraw(event);
  expect(await stud.foals()).toEqual([]);
  await reinstate(event);
  expect(await state()).toEqual(before);
});

test.each(["No está preñada", "Preñada", "positive"])(
  "a check that only says «%s» is left for the vet",
  async (result) => {
    await stud.send([stud.cover("2027-04-09")]);
    const booked = await stud.agenda();
    await stud.send([{ kind: "pregnancyCheck", at: on("2027-04-23"), result }]);
    expect((await stud.cycles())[0].outcome).toBe("bred");
    expect(await stud.agenda()).toEqual(booked);
    const [{ event }] = await eventsLackingOutcome(stud);
    await stud.save([update("reproEvent", event, { pregnancyCheck: { finding: "empty" } })]);
    expect([(await stud.cycles())[0].outcome, await eventsLackingOutcome(stud)]).toEqual(["empty", []]);
  },
);

test("a foaling that only says «Potro vivo, yegua muerta» kills nobody, and is left for the vet", async () => {
  await stud.send([{ kind: "foaling", at: on("2028-03-15"), result: "Potro vivo, yegua muerta" }]);
  expect((await stud.list("horse")).map(({ status }) => status)).toEqual(["active", "active", "active"]);
  const [{ event }] = await eventsLackingOutcome(stud);
  expect(event.birth).toBeUndefined();
  await stud.save([update("reproEvent", event, { birth: { foals: [{ alive: false }] } })]);
  expect([await stud.foals(), await eventsLackingOutcome(stud)]).toEqual([[], []]);
});
