// What the simulation has found, each in its shortest form.
import { convertQuote } from "@equine/domain/billing/quotes/quotes";
import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { newId } from "@equine/domain/common/ids";
import { DAY_MS, toInstant } from "@equine/domain/common/time";
import { accountGroup, horseGroup } from "@equine/domain/model/groups";
import { create, remove, restore, update } from "@equine/domain/model/writes";
import { recordEvent } from "@equine/domain/reproduction/entries/recording";
import { findStop, stopAfter, stopsOf } from "@equine/domain/schedule/stops";
import { addHorsesToStop, startUnbookedVisit, startVisit } from "@equine/domain/visits/starting";
import { completeVisit } from "@equine/domain/visits/visits";
import { newEntry } from "@equine/domain/visits/visitWork";
import { afterEach, expect, test } from "vitest";
import { LABEL } from "../../../../packages/domain/testing/kit";
import { outcomeOf } from "../../../../packages/domain/testing/practice";
import { faultsOnServer } from "../../testing/books";
import { CLIENT, newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
afterEach(async () => expect(await faultsOnServer(server)).toEqual([]));

const ZONE = "Europe/Madrid";
const inDays = (days) => toInstant(Date.now() + days * DAY_MS);
const codesOn = (phone) => phone.review.flatMap(({ problems }) => problems.map(({ code }) => code));

/** Two vets' phones, which both hold two horses of one client and whatever `prepare` adds. */
async function twoPhones(prepare = () => ({})) {
  const vet = await newVet(server);
  const clientId = await vet.create("client", CLIENT);
  const horseId = await vet.create("horse", { name: "Uno", clientId });
  const otherId = await vet.create("horse", { name: "Dos", clientId });
  const clinic = { vet, clientId, horseId, otherId };
  const prepared = await prepare(clinic);
  const [ana, bruno] = [await Phone.of(vet), await Phone.of(await vet.invite({ role: "vet" }))];
  return { ...clinic, ...prepared, ana, bruno };
}

async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

test("work on a horse that a colleague deleted brings back the horse and its owner", async () => {
  const { vet, ana, bruno, horseId, clientId } = await twoPhones();
  await ana.save(create("timelineEntry", { horseId, text: "Cojea" }));
  for (const entity of ["horse", "client"])
    await bruno.save(...(await bruno.store.list(entity)).map((record) => remove(entity, record)));
  await sync(bruno);
  expect(await vet.attempt("create", "timelineEntry", { horseId, text: "De un script" })).toBe("missing_reference");

  await sync(ana);
  expect(await vet.all("timelineEntry")).toMatchObject([{ horseId, text: "Cojea" }]);
  expect(await vet.all("horse")).toMatchObject([{ id: horseId, clientId }]);
  expect(codesOn(ana)).toEqual(["brought_back", "brought_back"]);
});

test("sharing a horse that has just been merged shares the kept one", async () => {
  const { vet, horseId, otherId } = await twoPhones();
  await vet.ok("POST", "/merges", { entity: "horse", keptId: horseId, mergedId: otherId });
  const rider = await vet.invite({ role: "rider", horseIds: [otherId] });
  expect(await rider.all("horse")).toMatchObject([{ id: horseId }]);
});

const withDose = async ({ vet, horseId }) => {
  const productId = await vet.create("product", LABEL);
  const kitItemId = await vet.create("kitItem", { productId, batch: "L1", qty: 100 });
  await vet.create("kitMovement", { kitItemId, horseId, qty: 10, reason: "use" });
};

test("undoing the delete of a part does not bring it back out of an act that a colleague has undone", async () => {
  const { vet, ana, bruno, horseId } = await twoPhones(withDose);
  const [line] = await ana.store.list("serviceLine", horseGroup(horseId));
  await ana.save(remove("serviceLine", line));
  await ana.save(restore("serviceLine", line));
  await bruno.save(remove("treatment", (await bruno.store.list("treatment", horseGroup(horseId)))[0]));
  await sync(bruno, ana);
  expect(await vet.all("serviceLine")).toEqual([]);
  expect(codesOn(ana)).toEqual(["deleted"]);
});

test.each([
  ["undone", (dose) => remove("treatment", dose)],
  ["corrected", (dose) => update("treatment", dose, { qty: 2 })],
])("a dose's deleted charge does not come back once a colleague has %s the dose", async (_, change) => {
  const { vet, ana, bruno, horseId } = await twoPhones(withDose);
  const [line] = await ana.store.list("serviceLine", horseGroup(horseId));
  await ana.save(remove("serviceLine", line));
  await sync(ana);
  await ana.save(restore("serviceLine", line));
  await bruno.save(change((await bruno.store.list("treatment", horseGroup(horseId)))[0]));
  await sync(bruno, ana);
  expect(await vet.all("serviceLine")).toEqual([]);
  expect(codesOn(ana)).toEqual(["dose_has_changed"]);
});

const booked = async ({ vet, horseId }) =>
  void (await vet.create("appointment", { horseId, start: inDays(0), visitId: newId() }));
const stopOn = async ({ store }, horseId) => stopsOf(await store.list("appointment", horseGroup(horseId)))[0];

test("a horse that joins a visit takes the day on which a colleague began it", async () => {
  const { vet, ana, bruno, horseId, otherId } = await twoPhones(booked);
  await ana.save(...(await startVisit(ana.store, await stopOn(ana, horseId), inDays(0), ZONE)));
  await ana.save(...addHorsesToStop(await stopOn(ana, horseId), [otherId]));
  const start = inDays(2);
  await bruno.save(...(await startVisit(bruno.store, await stopOn(bruno, horseId), start, ZONE)));
  await sync(bruno, ana);
  expect(await vet.all("appointment")).toMatchObject([{ start }, { start }]);
});

test("a horse that a colleague booked into a stop keeps its booking when the rest are seen a month early", async () => {
  const [visitId, start, at] = [newId(), inDays(40), inDays(0)];
  const { vet, ana, horseId, otherId } = await twoPhones(
    async ({ vet, horseId }) => void (await vet.create("appointment", { horseId, start, visitId })),
  );
  const id = await vet.create("appointment", { horseId: otherId, start, visitId });
  await ana.save(...(await startVisit(ana.store, await stopOn(ana, horseId), at, ZONE)));
  const sheet = { services: [], fees: [], sharing: "byOwner" };
  await ana.save(...(await completeVisit(ana.store, await stopOn(ana, horseId), sheet, { visitId, at })));
  await sync(ana);
  expect(await vet.find("appointment", id)).toMatchObject({ start, status: "scheduled", visitId: stopAfter(visitId) });
});

test("finishing a visit twice charges its call-out once, whichever horse is listed first", async () => {
  const { vet, ana, horseId, otherId } = await twoPhones();
  const itemId = starterItemId(vet.clinicId, "callOut");
  const horseIds = [horseId, otherId].sort().reverse();
  const at = inDays(0);
  const { visitId, writes } = startUnbookedVisit(
    horseIds.map((id) => ({ id })),
    at,
  );
  await ana.save(...writes);
  const sheet = {
    services: [{ ...newEntry(starterItemId(vet.clinicId, "consultation"), horseIds), unitPrice: "45" }],
    fees: [{ itemId, tier: 1, qty: "1", unitPrice: "30" }],
    sharing: "byOwner",
  };
  const finishing = await completeVisit(ana.store, await findStop(ana.store, visitId, at), sheet, { visitId, at });
  await ana.save(...finishing);
  const queued = ana.store.state.queue.size;
  await outcomeOf(ana.save(...finishing));
  expect(ana.store.state.queue.size).toBe(queued);
  await sync(ana);
  expect((await vet.all("serviceLine")).filter(({ fee }) => fee)).toMatchObject([{ unitPrice: "30.00" }]);
});

test("a record that the server never held cannot be restored", async () => {
  const { vet, horseId } = await twoPhones();
  expect(await vet.attempt("restore", "timelineEntry", { horseId, text: "Cojea" })).toBe("not_found");
});

test("a quoted dose can be undone with no signal, though its horse is merged meanwhile", async () => {
  const { vet, ana, clientId, horseId, otherId } = await twoPhones(async ({ vet, clientId, horseId }) => {
    const productId = await vet.create("product", LABEL);
    await vet.create("kitItem", { productId, batch: "L1", qty: 100 });
    const usualMedicines = [{ productId, qty: 10 }];
    const catalogItemId = await vet.create("catalogItem", { name: "Cura", prices: ["20"], usualMedicines });
    await vet.create("quote", { clientId, status: "approved", lines: [{ horseId, catalogItemId }] });
  });
  const [quote] = await ana.store.list("quote", accountGroup(clientId));
  await ana.save(...(await convertQuote(ana.store, quote, newId(), inDays(0))));
  await ana.save(remove("treatment", (await ana.store.list("treatment", horseGroup(horseId)))[0]));
  await vet.ok("POST", "/merges", { entity: "horse", keptId: otherId, mergedId: horseId });
  await sync(ana);
  expect(await vet.all("treatment")).toEqual([]);
  expect(await vet.all("kitItem")).toMatchObject([{ qty: 100 }]);
});

const mares = async ({ vet, horseId, otherId }) => {
  const yardId = await vet.create("yard", { name: "El Pino" });
  for (const id of [horseId, otherId]) await vet.update("horse", id, { sex: "mare", yardId });
};

async function inseminate(phone, horseId, at) {
  const horse = await phone.store.get("horse", horseId);
  const fields = { kind: "insemination", method: "ai_fresh", stallionName: "Rayo", at, enteredAt: at };
  await phone.save(...(await recordEvent(phone.store, { horse, fields, charge: { tier: 1, unitPrice: "90" } }, ZONE)));
}

test("a mare is not booked into a round that was done early", async () => {
  const { vet, ana, horseId, otherId } = await twoPhones(mares);
  const at = inDays(0);
  await inseminate(ana, horseId, at);
  const { visitId } = await stopOn(ana, horseId);
  await ana.save(...(await startVisit(ana.store, await stopOn(ana, horseId), at, ZONE)));
  const sheet = { services: [], fees: [], sharing: "byOwner" };
  await ana.save(...(await completeVisit(ana.store, await stopOn(ana, horseId), sheet, { visitId, at })));
  await inseminate(ana, otherId, at);
  await sync(ana);
  const inRound = (await vet.all("appointment")).filter((appointment) => appointment.visitId === visitId);
  expect(inRound).toMatchObject([{ horseId, status: "done" }]);
});

test("work lands even if the server refuses the visit in which it was done", async () => {
  const { vet, ana, horseId, otherId } = await twoPhones(mares);
  await inseminate(ana, horseId, inDays(0));
  const stop = await stopOn(ana, horseId);
  await ana.save(...(await startVisit(ana.store, stop, inDays(0), ZONE)));
  await ana.save(create("timelineEntry", { horseId, text: "Vacía", visitId: stop.visitId }));
  // On the server her checks are then booked under other ids, so the stop that the phone began is not there.
  await vet.ok("POST", "/merges", { entity: "horse", keptId: otherId, mergedId: horseId });
  await sync(ana);
  expect(codesOn(ana)).toContain("not_found");
  expect(await vet.all("timelineEntry")).toMatchObject([{ horseId: otherId, text: "Vacía" }]);
});

test("a breeding record's charge cannot be moved away from it", async () => {
  const { ana, horseId, otherId } = await twoPhones(mares);
  await inseminate(ana, horseId, inDays(0));
  const [line] = await ana.store.list("serviceLine", horseGroup(horseId));
  expect(await outcomeOf(ana.save(update("serviceLine", line, { horseId: otherId })))).toBe("follows_breeding_record");
});
