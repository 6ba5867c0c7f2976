import { agendaGroup } from "@equine/domain/model/groups";
import { remove } from "@equine/domain/model/writes";
import { expect, test } from "vitest";
import { newVet, op } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { refileOutdatedClinics } from "../data/refile";
import { UnrestrictedReader } from "../data/unrestrictedReader";

const server = useServer();
const start = "2020-05-01T08:00:00.000Z";

async function visitedYard() {
  const vet = await newVet(server);
  const yardId = await vet.create("yard", { name: "El Pino" });
  return { vet, yardId, visitId: await vet.create("visit", { yardId, start, startedAt: start }) };
}

test("a delete that the phone could not rule out comes back for review, and the yard with it", async () => {
  const { vet, yardId } = await visitedYard();
  const phone = await Phone.of(vet);
  await phone.save(remove("yard", await phone.store.get("yard", yardId)));
  expect(await phone.store.list("yard")).toEqual([]);
  await phone.sync();
  expect(phone.review).toMatchObject([{ op: { entity: "yard", op: "delete" }, problems: [{ code: "in_use" }] }]);
  expect(await phone.store.list("yard")).toMatchObject([{ id: yardId }]);
});

test("the answer follows what the same batch has changed", async () => {
  const vet = await newVet(server);
  const [from, to] = [await vet.create("yard", { name: "El Pino" }), await vet.create("yard", { name: "La Vega" })];
  const id = await vet.create("horse", { name: "Faraón", yardId: from });
  const verdicts = await vet.push(
    op("update", "horse", { id, yardId: to }),
    op("delete", "yard", { id: from }),
    op("delete", "yard", { id: to }),
  );
  expect(verdicts.map(({ problems, state }) => problems?.[0].code ?? state)).toEqual(["sent", "sent", "in_use"]);
});

test("records that an earlier release stored are indexed when the server starts", async () => {
  const { vet, yardId } = await visitedYard();
  const { db, subjects } = server.services;
  await db.deleteFrom("record_groups").where("name", "=", `ref:${yardId}`).execute();
  await db.updateTable("clinics").set({ filed_under: 2 }).where("id", "=", vet.clinicId).execute();
  await refileOutdatedClinics(db, subjects);
  expect(await vet.attempt("delete", "yard", { id: yardId })).toBe("in_use");
});

test("the server's reader honours the group, as a device does", async () => {
  const { vet, visitId } = await visitedYard();
  const read = new UnrestrictedReader(server.services.db, vet.clinicId, "A test");
  expect(await read.get("visit", visitId, agendaGroup("2020-06"))).toBeUndefined();
  expect(await read.get("visit", visitId, agendaGroup(start))).toMatchObject({ id: visitId });
  expect(await read.findAnywhere("visit", visitId)).toMatchObject({ id: visitId });
});
