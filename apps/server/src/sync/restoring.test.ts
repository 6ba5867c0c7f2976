import { randomUUID } from "node:crypto";
import { filterKeys } from "@equine/domain/common/lists";
import { DAY_MS, toInstant } from "@equine/domain/common/time";
import { horseGroup, UNBILLED } from "@equine/domain/model/groups";
import { remove, restore } from "@equine/domain/model/writes";
import { declarationOf, ENTITY_NAMES } from "@equine/domain/registry/entities";
import { findStop } from "@equine/domain/schedule/stops";
import { plannedWork, recordWork } from "@equine/domain/visits/visitWork";
import { expect, test } from "vitest";
import { newVet, op, sampleVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { stockedClinic } from "../kit/testing/stockedClinic";

const server = useServer();

/** The server draws a signed document's PDF in its own time. */
const withoutPdf = (data) => filterKeys(data, (field) => !field.startsWith("pdf"));

const recordsOf = async (caller) =>
  Object.fromEntries(
    (await caller.pull()).changes
      .filter(({ entity }) => entity !== "auditLog")
      .map(({ entity, id, data }) => [`${entity}/${id}`, withoutPdf(data)]),
  );

async function serviceWithPhoto() {
  const vet = await newVet(server);
  const ids = await vet.treatHorse({ line: { note: "Antes" } });
  const { horseId, lineId } = ids;
  await vet.update("serviceLine", lineId, { note: "Después" });
  const photo = { fileUri: `/media/${randomUUID()}`, name: "boca.jpg", fileType: "image/jpeg" };
  const photoId = await vet.create("attachment", { horseId, entryId: lineId, ...photo });
  return { vet, photoId, line: await vet.find("serviceLine", lineId), before: await recordsOf(vet), ...ids };
}

test.each([
  ["before the delete is sent", async () => {}],
  ["after the delete has landed", (phone) => phone.sync()],
])("a service deleted and restored %s is back with its photo, charge and earlier text", async (_, between) => {
  const { vet, line, horseId, before } = await serviceWithPhoto();
  const phone = await Phone.of(vet);
  const parts = async () => [
    await phone.store.list("attachment", horseGroup(horseId)),
    await phone.store.list("textRevision", horseGroup(horseId)),
    await phone.store.list("charge", UNBILLED),
  ];
  const shown = await parts();
  expect(shown.flat()).toHaveLength(3);
  await phone.save(remove("serviceLine", line));
  expect(await parts()).toEqual([[], [], []]);
  await between(phone);
  await phone.save(restore("serviceLine", line));
  expect(await parts(), "with no signal").toEqual(shown);
  await phone.sync();
  expect([phone.review, await recordsOf(vet)]).toEqual([[], before]);
  await phone.expectToEqualServer();
});

test("a double tap, a restarted app and a colleague's own undo restore one service, under its author", async () => {
  const { vet, line, before } = await serviceWithPhoto();
  const staff = await vet.invite({ role: "staff", permissions: ["records", "billing"] });
  const phones = [await Phone.of(staff), await Phone.of(vet)];
  for (const phone of phones) {
    await phone.save(remove("serviceLine", line));
    await phone.sync();
    await phone.restart();
  }
  for (const phone of phones) await Promise.all([1, 2].map(() => phone.save(restore("serviceLine", line))));
  for (const phone of phones) await phone.sync();
  const after = await recordsOf(vet);
  expect(after).toMatchObject(before);
  expect(Object.keys(after).filter((key) => !before[key])).toEqual([`membership/${staff.membershipId}`]);
  expect(phones.map(({ review }) => review)).toEqual([[], []]);
});

/** Undoing one of these leaves cancelled bookings or stock movements behind. Their subjects test what follows from them. */
const LEAVE_TRACES = ["reproEvent", "treatment"];

test("every kind of record in the sample clinic that can be deleted comes back as it was", async () => {
  const vet = await sampleVet(server);
  const restored = [];
  for (const entity of ENTITY_NAMES.filter((name) => declarationOf(name).deletable)) {
    const before = await recordsOf(vet);
    const records = Object.entries(before).flatMap(([key, record]) => (key.startsWith(`${entity}/`) ? record : []));
    for (const { id } of records) {
      if ((await vet.attempt("delete", entity, { id })) !== "sent") continue;
      expect(await vet.attempt("restore", entity, { id }), entity).toBe("sent");
      const after = await recordsOf(vet);
      expect(after[`${entity}/${id}`]).toEqual(before[`${entity}/${id}`]);
      if (!LEAVE_TRACES.includes(entity)) expect(after, entity).toEqual(before);
      restored.push(entity);
      break;
    }
  }
  expect(restored).toEqual(expect.arrayContaining(["timelineEntry", "serviceLine", "dentalExam", "document", "route"]));
});

test("a restore needs the right to delete, takes the server's copy, and obeys the rules", async () => {
  const { vet, horseId, lineId, photoId } = await serviceWithPhoto();
  const staff = await vet.invite({ role: "staff", permissions: ["records"] });
  const rider = await vet.invite({ role: "rider", horseIds: [horseId] });
  const id = await vet.create("timelineEntry", { horseId, text: "Solo veterinarios", vetOnly: true });
  await vet.write("delete", "timelineEntry", { id });
  for (const member of [staff, rider])
    expect(await member.attempt("restore", "timelineEntry", { id, horseId, vetOnly: false })).toBe("forbidden");
  await vet.write("restore", "timelineEntry", { id, text: "Otra cosa" });
  expect(await vet.find("timelineEntry", id)).toMatchObject({ text: "Solo veterinarios" });

  await vet.write("delete", "attachment", { id: photoId });
  expect(await staff.attempt("restore", "attachment", { id: photoId }), "a colleague's photo").toBe("sent");
  await vet.write("delete", "attachment", { id: photoId });
  await vet.write("delete", "serviceLine", { id: lineId });
  expect(await vet.attempt("restore", "attachment", { id: photoId }), "its entry is gone").toBe("missing_reference");
  expect(await vet.attempt("restore", "payment", {})).toBe("unchangeable");
});

test("whoever may not remove a service that has a dose may not bring it back", async () => {
  const { vet, horseId, kitItemId } = await stockedClinic(server);
  const id = await vet.create("serviceLine", { horseId, name: "Sedación", unitPrice: "30", vatRate: "0.21" });
  await vet.create("treatment", { horseId, kitItemId, qty: 2, serviceLineId: id });
  const desk = await vet.invite({ role: "staff", permissions: ["billing"] });
  expect(await desk.attempt("delete", "serviceLine", { id })).toBe("dose_needs_clinician");
  await vet.write("delete", "serviceLine", { id });
  expect(await desk.attempt("restore", "serviceLine", { id })).toBe("dose_needs_clinician");
  expect(await vet.all("treatment")).toEqual([]);
  await vet.write("restore", "serviceLine", { id });
  expect([await vet.all("treatment"), await vet.all("kitItem")]).toMatchObject([[{ qty: 2 }], [{ qty: 98 }]]);
});

test("the server drops its copy of a deleted record at the first change after 35 days", async () => {
  const { vet, photoId } = await serviceWithPhoto();
  await vet.write("delete", "attachment", { id: photoId });
  const { db } = server.services;
  const deleted_at = toInstant(Date.now() - 36 * DAY_MS);
  await db.updateTable("deletions").set({ deleted_at }).where("clinic_id", "=", vet.clinicId).execute();
  await vet.create("yard", { name: "La Vega" });
  expect(await db.selectFrom("deletions").selectAll().where("clinic_id", "=", vet.clinicId).execute()).toEqual([]);
});

test("after 35 days the server has no copy, and enters the sender's", async () => {
  const { vet, line, horseId } = await serviceWithPhoto();
  const { db } = server.services;
  await vet.write("delete", "serviceLine", { id: line.id });
  const deleted_at = toInstant(Date.now() - 36 * DAY_MS);
  await db.updateTable("deletions").set({ deleted_at }).where("clinic_id", "=", vet.clinicId).execute();
  await vet.write("delete", "timelineEntry", { id: await vet.create("timelineEntry", { horseId, text: "Reciente" }) });
  expect(await db.selectFrom("deletions").selectAll().where("clinic_id", "=", vet.clinicId).execute()).toHaveLength(1);
  await vet.write("restore", "serviceLine", line);
  expect([await vet.all("serviceLine"), await vet.all("attachment")]).toEqual([[line], []]);
});

test("a planned service that is recorded, deleted and recorded again lands, and is charged once", async () => {
  const vet = await newVet(server);
  const horseId = await vet.create("horse", { name: "Luna", clientId: await vet.create("client", { name: "Marta" }) });
  const itemId = await vet.create("catalogItem", { name: "Cura", prices: ["30"] });
  const [visitId, at] = [randomUUID(), toInstant(Date.now())];
  await vet.create("appointment", {
    horseId,
    visitId,
    start: at,
    durationMin: 30,
    type: "Cura",
    plannedItemIds: [itemId],
  });
  const phone = await Phone.of(vet);
  const record = async () => {
    await phone.store.save(async (read) =>
      recordWork(read, plannedWork(await findStop(read, visitId, at)), { visitId, at }),
    );
    await phone.sync();
    return vet.all("serviceLine");
  };
  const [line] = await record();
  await phone.save(remove("serviceLine", line));
  await phone.sync();
  expect([await record(), phone.review]).toEqual([[line], []]);
  expect(await vet.all("charge")).toMatchObject([{ serviceLineId: line.id, net: "30.00" }]);
  await phone.expectToEqualServer();
});

test("a protocol made before its delete does not come back, and one made after it does", async () => {
  const { vet, horseId } = await serviceWithPhoto();
  const protocol = { id: randomUUID(), horseId, kind: "deworming", lastDone: "2026-01-01" };
  const early = op("create", "protocol", protocol, { queuedAt: toInstant(Date.now() - 1000) });
  await vet.write("create", "protocol", protocol);
  await vet.write("delete", "protocol", { id: protocol.id });
  expect([await vet.push(early), await vet.all("protocol")]).toMatchObject([[{ state: "sent" }], []]);
  await vet.write("create", "protocol", protocol);
  expect(await vet.all("protocol")).toMatchObject([protocol]);
});
