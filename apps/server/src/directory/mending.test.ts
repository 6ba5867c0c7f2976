import { randomUUID } from "node:crypto";
import { addDays, dayOf, instantAt } from "@equine/domain/common/time";
import { expect, test } from "vitest";
import { faultsOnServer } from "../../testing/books";
import { newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { asServer } from "../data/asServer";
import { refileOutdatedClinics } from "../data/refile";

const server = useServer();
const ZONE = "Europe/Madrid";
const day = (fromToday) => addDays(dayOf(new Date().toISOString(), ZONE), fromToday);
const [HAY, OATS] = ["Heno", "Avena"].map((feed) => ({ meal: "morning", feed, amount: "2 kg" }));

test("an upgrade joins twin protocols and boards, and clears the agenda of a horse that has gone", async () => {
  const vet = await newVet(server);
  const { horseId } = await vet.treatHorse();
  const soldId = await vet.create("horse", { name: "Luna" });
  const flu = { horseId, kind: "vaccination", disease: "influenza", intervalDays: 365, lastDone: day(-300) };
  const protocol = await vet.find("protocol", await vet.create("protocol", flu));
  const board = await vet.find("feedingBoard", await vet.create("feedingBoard", { horseId, rows: [HAY, OATS] }));
  for (const id of [horseId, soldId])
    await vet.create("appointment", { horseId: id, start: instantAt(day(3), "10:00", ZONE) });
  const sold = await vet.find("horse", soldId);
  const twinIds = [randomUUID(), randomUUID()];
  const { db, subjects } = server.services;
  const user = { id: sold.authorId, displayName: "Lucía Prueba" };
  // They are staged with no rules, as the earlier release had none against them.
  await asServer(server.services, db, { clinicId: vet.clinicId, user }, async ({ read }) => {
    const store = (entity, next, previous) => read.stage({ entity, id: next.id, previous, next });
    store("protocol", { ...protocol, id: twinIds[0], lastDone: day(-20) });
    store("protocol", { ...protocol, id: twinIds[1], intervalDays: 180 });
    const updatedAt = new Date(Date.now() + 1000).toISOString();
    store("feedingBoard", { ...board, id: randomUUID(), rows: [{ ...HAY, amount: "5 kg" }], updatedAt });
    store("horse", { ...sold, status: "sold" }, sold);
  });
  expect(await faultsOnServer(server)).toHaveLength(3);
  const phone = await Phone.of(vet);

  await db.updateTable("clinics").set({ filed_under: 2 }).where("id", "=", vet.clinicId).execute();
  await refileOutdatedClinics(db, subjects);

  expect(await faultsOnServer(server)).toEqual([]);
  expect(await vet.all("protocol")).toMatchObject([{ lastDone: day(-20), intervalDays: 180 }]);
  expect(await vet.all("feedingBoard")).toMatchObject([{ rows: [{ ...HAY, amount: "5 kg" }, OATS] }]);
  expect((await vet.all("appointment")).filter(({ status }) => status === "scheduled")).toMatchObject([{ horseId }]);
  for (const id of [protocol.id, ...twinIds]) await vet.update("protocol", id, { leadDays: 7 });
  await phone.sync();
  await phone.expectToEqualServer();
});
