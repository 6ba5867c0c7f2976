import { findStop } from "@equine/domain/schedule/stops";
import { startUnbookedVisit, startVisit } from "@equine/domain/visits/starting";
import { completeVisit } from "@equine/domain/visits/visits";
import { newEntry, plannedWork, recordEntry } from "@equine/domain/visits/visitWork";
import { expect, test } from "vitest";
import { CLIENT, newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
const timeZone = "Europe/Madrid";

test("two offline phones that finish one booked visit charge it once, and take one dose from the kit", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Faraón", clientId: await vet.create("client", CLIENT) });
  const vaccine = await vet.create("catalogItem", { name: "Vacuna", prices: ["38"] });
  const callOut = await vet.create("catalogItem", { name: "Salida", prices: ["42"] });
  const kitItemId = await vet.create("kitItem", { drug: "Equivac", batch: "V1", expiry: "2099-01-31", qty: 10 });
  const start = new Date().toISOString();
  const visitId = await vet.create("appointment", { horseId, start, plannedItemIds: [vaccine] });

  const phones = [await Phone.of(vet), await Phone.of(vet)];
  for (const [minutes, { store }] of phones.entries()) {
    const at = new Date(Date.parse(start) - minutes * 60_000).toISOString();
    await store.save(await startVisit(store, await findStop(store, visitId, start), start, timeZone));
    const stop = await findStop(store, visitId, start);
    const services = plannedWork(stop).map((entry) => ({ ...entry, medicines: [{ kitItemId, qty: "1" }] }));
    const sheet = { services, fees: [newEntry(callOut, [])], sharing: "byOwner" };
    await store.save(await completeVisit(store, stop, sheet, { visitId, at }));
  }
  for (const phone of [...phones, ...phones]) await phone.sync();

  expect((await vet.all("charge")).map(({ net }) => net).sort()).toEqual(["38.00", "42.00"]);
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(9);
  expect(await vet.all("treatment")).toHaveLength(1);
  expect(await vet.all("prescription")).toHaveLength(1);
  expect(phones[1].review).not.toEqual([]);
  for (const phone of phones) await phone.expectToEqualServer();
});

test("a call-out is shared on the server too, with an owner whose horse only a colleague treated", async () => {
  const vet = await newVet(server);
  const horses = [];
  for (const name of ["Alba", "Brisa", "Canela"])
    horses.push({ id: await vet.create("horse", { name, clientId: await vet.create("client", { name }) }) });
  const itemId = await vet.create("catalogItem", { name: "Consulta", prices: ["50"] });
  const callOut = await vet.create("catalogItem", { name: "Salida", prices: ["60"] });
  const at = new Date().toISOString();
  const { visitId, writes } = startUnbookedVisit(horses, at);
  const finisher = await Phone.of(vet);
  await finisher.save(...writes);
  await finisher.sync();
  const colleague = await Phone.of(vet);

  const services = [newEntry(itemId, [horses[0].id, horses[1].id])];
  const sheet = { services, fees: [newEntry(callOut, [])], sharing: "byOwner" };
  await finisher.store.save(async (read) =>
    completeVisit(read, await findStop(read, visitId, at), sheet, { visitId, at }),
  );
  await colleague.store.save((read) => recordEntry(read, newEntry(itemId, [horses[2].id]), { visitId, at }));
  for (const phone of [colleague, finisher, colleague]) await phone.sync();

  expect((await vet.all("charge")).map(({ net }) => net).sort()).toEqual([
    ...Array(3).fill("20.00"),
    ...Array(3).fill("50.00"),
  ]);
  for (const phone of [colleague, finisher]) await phone.expectToEqualServer();
});
