import { taxProfileId } from "@equine/domain/billing/taxes";
import { expect, test } from "vitest";
import { newVet } from "../../testing/client";
import { pdfText } from "../../testing/pdf";
import { useServer } from "../../testing/useServer";

const server = useServer();
const yesterday = () => new Date(Date.now() - 86_400_000).toISOString().slice(0, 10);

test("a sale ends the access of the seller's people and invitations, and leaves the seller their invoice", async () => {
  const vet = await newVet(server);
  const { horseId, clientId, request } = await vet.treatHorse();
  await vet.ok("POST", "/invoices", request);
  const seller = await vet.invite({ role: "owner", horseIds: [horseId], clientId });
  const groom = await vet.invite({ role: "caretaker", horseIds: [horseId] });
  await vet.ok("POST", "/invitations", { role: "rider", horseIds: [horseId] });
  const { cursor } = await seller.pull();
  const buyerId = await vet.create("client", { name: "Ana Vidal" });

  await vet.create("lifeEvent", {
    horseId,
    kind: "horseSold",
    date: yesterday(),
    owners: [{ clientId: buyerId, percent: 100 }],
  });

  expect((await seller.pull(cursor)).changes).toContainEqual(
    expect.objectContaining({ entity: "horse", id: horseId, data: null }),
  );
  expect(await groom.all("horse")).toEqual([]);
  expect(JSON.stringify(await vet.ok("GET", "/invitations"))).not.toContain(horseId);
  expect(await seller.all("invoice")).toHaveLength(1);
  expect((await seller.call("GET", `/horses/${horseId}/pdf`)).status).toBe(404);
  const buyer = await vet.invite({ role: "owner", horseIds: [horseId], clientId: buyerId });
  expect(JSON.stringify((await buyer.pull()).changes)).not.toContain(clientId);
});

test("the seller gets neither a pre-purchase report nor a vet-only note, and the history holds no price", async () => {
  const vet = await newVet(server);
  const { horseId, clientId } = await vet.treatHorse();
  const buyerId = await vet.create("client", { name: "Ana Vidal" });
  const entryId = await vet.create("examination", {
    horseId,
    kind: "prePurchaseExam",
    clientId: buyerId,
    note: "Soplo leve",
  });
  await vet.create("timelineEntry", { horseId, text: "Reservada", vetOnly: true });
  await vet.create("labResult", { horseId, panel: "cbc", values: [{ analyte: "wbc", value: 14.2, low: 6, high: 12 }] });
  const seller = await vet.invite({ role: "owner", horseIds: [horseId], clientId });
  const report = `/horses/${horseId}/pdf?paper=examination&entryId=${entryId}`;

  expect(await seller.all("examination")).toEqual([]);
  expect((await seller.call("GET", report)).status).toBe(404);
  expect(await pdfText((await vet.call("GET", report)).bytes)).toMatch(/Ana Vidal[^]*Soplo leve/);
  const history = await pdfText((await vet.call("GET", `/horses/${horseId}/pdf`)).bytes);
  expect(history).toMatch(/Nivelación[^]*Leucocitos 14,2/);
  expect(history).not.toMatch(/Soplo|Reservada|€/);
});

test("merging two horses keeps every record, the access to it, and work that arrives later", async () => {
  const vet = await newVet(server);
  const chipNo = "724010110012345";
  const keptId = await vet.create("horse", { name: "Faraón", chipNo, warnings: "Cocea" });
  const { horseId: mergedId, clientId } = await vet.treatHorse({
    horse: { name: "Faraon", breed: "PRE", warnings: "Alergia" },
  });
  await vet.create("bodyMark", { horseId: mergedId, view: "left", zone: "hock", severity: 3 });
  const foalId = await vet.create("horse", { name: "Potro", sireId: mergedId });
  const owner = await vet.invite({ role: "owner", horseIds: [mergedId], clientId });

  for (const _attempt of [1, 2]) await vet.ok("POST", "/merges", { entity: "horse", keptId, mergedId });
  await vet.create("timelineEntry", { horseId: mergedId, text: "Escrita sin cobertura" });

  const left = (await vet.pull()).changes.filter(({ data }) => JSON.stringify(data).includes(mergedId));
  expect(new Set(left.map(({ entity }) => entity))).toEqual(new Set(["recordMerge", "auditLog"]));
  expect(await owner.all("horse")).toMatchObject([
    { id: keptId, name: "Faraón", chipNo, breed: "PRE", clientId, warnings: "Cocea · Alergia", statusRing: "red" },
  ]);
  for (const entity of ["serviceLine", "charge", "bodyMark", "timelineEntry"]) {
    expect(await owner.all(entity)).toMatchObject([{ horseId: keptId }]);
  }
  expect(await vet.find("horse", foalId)).toMatchObject({ sireId: keptId });
});

test("merging two clients leaves an invoice as issued, and its service is not charged again", async () => {
  const vet = await newVet(server);
  const { clientId: mergedId, lineId, request } = await vet.treatHorse();
  const { id, hashChain, customer } = await vet.ok("POST", "/invoices", request);
  const keptId = await vet.create("client", { name: "Marta Ruiz Lara" });
  await vet.create("taxProfile", { id: taxProfileId(mergedId), clientId: mergedId, withholds: true });

  await vet.ok("POST", "/merges", { entity: "client", keptId, mergedId });
  await vet.update("serviceLine", lineId, { note: "Corregida" });

  const charges = await vet.all("charge");
  expect(charges).toMatchObject([{ clientId: keptId, invoiceId: id }]);
  expect(await vet.all("invoice")).toMatchObject([
    { clientId: keptId, hashChain, customer, lines: [{ chargeId: charges[0].id }] },
  ]);
  expect(await vet.all("client")).toMatchObject([{ name: "Marta Ruiz Lara", taxId: "12345678Z" }]);
  expect(await vet.all("taxProfile")).toMatchObject([{ id: taxProfileId(keptId), withholds: true }]);
  expect((await vet.call("POST", "/merges", { entity: "client", keptId, mergedId: keptId })).body.code).toBe(
    "merge_with_itself",
  );
});
