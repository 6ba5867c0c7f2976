// What the simulation has found, each in its shortest form.
import { starterItemId } from "@equine/domain/clinic/starterCatalog";
import { newId } from "@equine/domain/common/ids";
import { DAY_MS, toInstant } from "@equine/domain/common/time";
import { horseGroup } from "@equine/domain/model/groups";
import { create, remove, restore, update } from "@equine/domain/model/writes";
import { findStop, stopsOf } from "@equine/domain/schedule/stops";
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
