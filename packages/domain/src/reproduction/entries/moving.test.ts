import { beforeEach, expect, test } from "vitest";
import { outcomeOf } from "../../../testing/practice";
import { check, foaling, on, scan, Stud } from "../../../testing/stud";
import { starterItemId } from "../../clinic/starterCatalog";
import { horseGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { embryoBank } from "../bank/embryos";
import { strawsLeft } from "../bank/semen";
import { patientOf } from "../mares/cycles";
import { strawMovementsOfLot } from "../queries";
import { moveEvent, withdrawEvent } from "./recording";

let stud;
let right;
beforeEach(async () => {
  stud = await Stud.open();
  right = await stud.addMare("Candela");
});

const CHARGED = { charge: { tier: 1, unitPrice: "40" } };
const move = async (event, to = right) => stud.save(await moveEvent(stud, event.id, patientOf(event), to.id));
const of = (horse, entity) => stud.list(entity, horseGroup(horse.id));
const charges = async () => (await stud.list("charge", "unbilled")).map(({ horseId, clientId }) => [horseId, clientId]);
const flush = { kind: "flush", at: on("2027-04-18"), embryosFound: 1 };
const embryos = [{ embryoAgeDays: 8 }];

async function dose(batch = {}, label = {}) {
  const product = await stud.add("product", { name: "Oxitocina", unit: "millilitres", unitPrice: "2.00", ...label });
  const { id: kitItemId } = await stud.add("kitItem", { productId: product.id, qty: 50, ...batch });
  return [{ kitItemId, qty: "3", exclusionSigned: true }];
}

test("a moved scan takes its charges, its dose, its prescription and its next scan, and is still one act", async () => {
  const lavage = await stud.get("catalogItem", starterItemId(stud.clinicId, "lavage"));
  await stud.save([update("catalogItem", lavage, { prices: ["55.00"] })]);
  stud.now = on("2027-04-11", "10:00");
  const medicines = await dose();
  const fields = { ...scan("2027-04-11", { follicles: [] }, { actions: ["lavage"] }), nextScanHours: 48 };
  const event = await stud.enter(fields, { ...CHARGED, medicines });
  await move(event);
  expect(await charges()).toEqual(Array(3).fill([right.id, right.clientId]));
  for (const entity of ["reproEvent", "treatment", "prescription"])
    expect([(await of(stud.mare, entity)).length, (await of(right, entity)).length]).toEqual([0, 1]);
  expect([await stud.agenda(), await stud.agenda(right)]).toEqual([[], ["2027-04-13"]]);
  expect(await stud.list("mareStatus")).toMatchObject([{ horseId: right.id }]);
  expect((await stud.get("kitItem", medicines[0].kitItemId)).qty).toBe(47);

  await move({ ...event, mareId: right.id }, stud.mare);
  expect([await stud.agenda(), await stud.agenda(right)]).toEqual([["2027-04-13"], []]);
  await stud.save(withdrawEvent(stud, event, stud.mare));
  expect([await charges(), await of(stud.mare, "treatment")]).toEqual([[], []]);
});

test("a payer that the vet chose still pays for a moved scan and its dose", async () => {
  const { id: payerId } = await stud.add("client", { name: "Yeguada Norte" });
  const entry = { charge: { ...CHARGED.charge, payerId }, medicines: await dose() };
  await move(await stud.enter(scan("2027-04-11", { follicles: [] }), entry));
  expect(await charges()).toEqual(Array(2).fill([right.id, payerId]));
});

test("a moved insemination uses the right mare's order of semen, and frees the other's", async () => {
  const order = {
    stallionId: stud.stallion.id,
    semenCentre: "Centro",
    orderBy: on("2027-04-08"),
    arrivesOn: "2027-04-09",
  };
  for (const { id } of [stud.mare, right])
    await stud.add("semenOrder", { ...order, horseId: id, status: "semen_arrived" });
  await move(await stud.enter(stud.cover("2027-04-09", { method: "ai_chilled" })));
  expect([...(await of(stud.mare, "semenOrder")), ...(await of(right, "semenOrder"))]).toMatchObject([
    { status: "semen_arrived" },
    { status: "semen_used" },
  ]);
});

test("the tank gives a moved insemination's straws once, in the right mare's name", async () => {
  const { id: lotId } = await stud.add("semenLot", { name: "L1", stallionName: "Almirante" });
  await stud.add("strawMovement", { semenLotId: lotId, reason: "straws_in", qty: 4 });
  await move(await stud.enter(stud.cover("2027-04-09", { method: "ai_frozen", semen: { lotId, straws: 4 } })));
  expect(await strawsLeft(stud, lotId)).toBe(0);
  expect(await strawMovementsOfLot(stud, lotId)).toContainEqual(expect.objectContaining({ note: "Candela", qty: 4 }));
});

test("a moved flush's embryos get the right dam and her sire", async () => {
  await stud.send([stud.cover("2027-04-09")]);
  await stud.send([stud.cover("2027-04-09", { stallionId: undefined, stallionName: "Almirante" })], right);
  await move(await stud.enter(flush, { embryos }));
  const [{ embryo }] = await embryoBank(stud);
  expect([embryo.horseId, embryo.stallionName, embryo.stallionId]).toEqual([right.id, "Almirante", undefined]);
});

test("a moved transfer keeps its embryo and its payer, and its flush then neither moves nor goes", async () => {
  const flushed = await stud.enter(flush, { embryos });
  const [[embryo], wrong, payerId] = [await of(stud.mare, "embryo"), await stud.addMare("Brisa"), stud.mare.clientId];
  const embryoTransfer = { donorId: stud.mare.id, embryoId: embryo.id, ageDays: 8 };
  const transfer = await stud.enter(
    { kind: "transfer", at: on("2027-04-18", "10:00"), embryoTransfer, payerId },
    { horse: wrong, charge: { ...CHARGED.charge, payerId }, medicines: await dose() },
  );
  expect(await outcomeOf(move(transfer, stud.mare))).toBe("donor_is_recipient");
  await move(transfer);
  expect(await of(stud.mare, "embryo")).toMatchObject([{ recipientId: right.id }]);
  expect(await charges()).toEqual(Array(2).fill([right.id, payerId]));
  expect(await outcomeOf(move(flushed, wrong))).toBe("embryo_transferred");
  expect(await outcomeOf(stud.save(withdrawEvent(stud, flushed, stud.mare)))).toBe("embryo_transferred");
});

test("a moved foaling keeps its foal and the foal's records and bookings, and the first mare can still foal", async () => {
  stud.now = on("2028-03-15", "04:00");
  const event = await stud.enter(foaling("2028-03-15"));
  const [foal] = await stud.foals();
  await stud.add("timelineEntry", { horseId: foal.id, kind: "note", text: "Mama bien" });
  const booked = await stud.agenda(foal);
  expect(booked).toHaveLength(2);
  await move(event);
  expect(await stud.foals()).toMatchObject([
    { id: foal.id, damId: right.id, clientId: right.clientId, name: expect.stringContaining("Candela") },
  ]);
  expect([await stud.agenda(foal), await stud.agenda(), await stud.agenda(right)]).toEqual([
    booked,
    [],
    ["2028-03-23"],
  ]);
  const own = await stud.enter(foaling("2028-03-15"));
  expect(await stud.foals()).toHaveLength(2);
  expect(await outcomeOf(move(own))).toBe("already_foaled");
});

test("a collection moves to another stallion with its charge", async () => {
  const other = await stud.add("horse", { name: "Rayo", sex: "stallion", clientId: right.clientId });
  await move(
    await stud.enter({ kind: "stallionCollection", at: on("2027-04-09") }, { ...CHARGED, horse: stud.stallion }),
    other,
  );
  expect(await charges()).toEqual([[other.id, right.clientId]]);
});

test("a breeding is not moved to a stallion or to a pregnant mare", async () => {
  await stud.send([stud.cover("2027-03-01"), check("2027-03-16", "pregnant")], right);
  const event = await stud.enter(stud.cover("2027-04-09"));
  expect(await outcomeOf(move(event, stud.stallion))).toBe("not_a_mare");
  expect(await outcomeOf(move(event))).toBe("already_pregnant");
});

test("a scan is not redated to a day on which its dose's batch had expired", async () => {
  const scanOn = (day) => scan(day, { follicles: [] });
  const existing = await stud.enter(scanOn("2027-04-10"), { medicines: await dose({ expiry: "2027-04-11" }) });
  expect(await outcomeOf(stud.enter(scanOn("2027-04-12"), { existing }))).toBe("batch_expired");
  await stud.enter(scanOn("2027-04-09"), { existing });
  expect(await of(stud.mare, "treatment")).toMatchObject([{ startDate: "2027-04-09" }]);
});
