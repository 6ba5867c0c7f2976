import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { taxProfileId } from "@equine/domain/billing/taxes";
import { addDays, dayOf } from "@equine/domain/common/time";
import { previewMerge } from "@equine/domain/engine/mergePreview";
import { horseGroup, UNBILLED } from "@equine/domain/model/groups";
import { create, remove, update } from "@equine/domain/model/writes";
import { bookDueProtocols } from "@equine/domain/schedule/protocols/autoBooking";
import { changeRow } from "@equine/domain/sharing/feeding/board";
import { afterEach, describe, expect, test } from "vitest";
import { faultsOnServer } from "../../testing/books";
import { newVet, sampleVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";

const server = useServer();
const day = (fromToday) => addDays(dayOf(new Date().toISOString(), "Europe/Madrid"), fromToday);
const FLU = { kind: "vaccination", disease: "influenza", intervalDays: 365 };
const [HAY, OATS] = ["Heno", "Avena"].map((feed) => ({ meal: "morning", feed, amount: "2 kg" }));

afterEach(async () => expect(await faultsOnServer(server)).toEqual([]));

async function twoRecords(entity, kept = {}, duplicate = {}) {
  const vet = await newVet(server);
  const keptId = await vet.create(entity, { name: "Faraón", ...kept });
  const mergedId = await vet.create(entity, { name: "Copia", ...duplicate });
  const merge = (more) => vet.ok("POST", "/merges", { entity, keptId, mergedId, ...more });
  return { vet, keptId, mergedId, merge };
}

async function bookWhatIsDue(vet) {
  const phone = await Phone.of(vet);
  await phone.store.save(async (read) => bookDueProtocols(read, await read.get("clinic", vet.clinicId), day(0)));
  await phone.sync();
}

const booked = async (vet) => (await vet.all("appointment")).filter(({ status }) => status === "scheduled");

describe("merging two horses", () => {
  test("leaves one protocol, one booking and one board with both records' rows", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse");
    const protocolId = await vet.create("protocol", { horseId: keptId, ...FLU, lastDone: day(-370) });
    await vet.create("protocol", { horseId: mergedId, ...FLU, lastDone: day(-360) });
    await vet.create("protocol", { horseId: mergedId, kind: "dental", lastDone: day(-10) });
    await vet.create("feedingBoard", { horseId: keptId, rows: [HAY] });
    await vet.create("feedingBoard", { horseId: mergedId, rows: [{ ...HAY, amount: "9 kg" }, OATS] });
    await bookWhatIsDue(vet);
    expect(await booked(vet)).toHaveLength(2);
    const phone = await Phone.of(vet);
    expect(await previewMerge(phone.store, "horse", keptId, mergedId)).toMatchObject({
      toChoose: ["name"],
      moving: [
        { entity: "appointment", count: 1 },
        { entity: "protocol", count: 1 },
      ],
      joined: [
        { entity: "protocol", clashes: false },
        { entity: "feedingBoard", clashes: true },
      ],
    });

    await merge();

    const flu = (await vet.all("protocol")).filter(({ disease }) => disease);
    expect(flu).toMatchObject([{ id: protocolId, horseId: keptId, lastDone: day(-360) }]);
    expect(await vet.all("feedingBoard")).toMatchObject([{ horseId: keptId, rows: [HAY, OATS] }]);
    await bookWhatIsDue(vet);
    expect(await booked(vet)).toMatchObject([{ horseId: keptId, protocolId, dueOn: day(5) }]);
    await phone.sync();
    await phone.expectToEqualServer();
  });

  test("counts one record's vaccine as a dose of the other's protocol", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse");
    await vet.create("protocol", { horseId: keptId, ...FLU, lastDone: day(-360) });
    await bookWhatIsDue(vet);
    const catalogItemId = await vet.create("catalogItem", { name: "Gripe", prices: ["45"], fulfils: ["influenza"] });
    await vet.create("serviceLine", { horseId: mergedId, catalogItemId });
    await merge();
    expect(await vet.all("protocol")).toMatchObject([{ doses: [day(0)] }]);
    expect(await booked(vet)).toEqual([]);
  });

  test.each(["kept", "duplicate"])("leaves no booking if the %s record says that it is dead", async (which) => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse");
    const [deadId, horseId] = which === "kept" ? [keptId, mergedId] : [mergedId, keptId];
    await vet.create("lifeEvent", { horseId: deadId, kind: "horseDied", date: day(0) });
    await vet.create("protocol", { horseId, ...FLU, lastDone: day(-360) });
    await bookWhatIsDue(vet);
    await vet.create("appointment", { horseId, start: `${day(3)}T09:00:00Z` });
    await merge({ fromDuplicate: ["status"] });
    expect(await vet.all("horse")).toMatchObject([{ status: "dead" }]);
    expect(await vet.all("appointment")).toMatchObject([{ horseId: keptId, status: "cancelled" }]);
  });

  test("takes the values that the vet chose, and the shares of the chosen owner", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords(
      "horse",
      { breed: "PRE", coat: "Tordo", foodChain: "excluded" },
      { breed: "Lusitano", coat: "Bayo", foodChain: "included" },
    );
    const clients = [];
    for (const name of ["Ana", "Berta", "Carlos", "Darío"]) clients.push(await vet.create("client", { name }));
    for (const [at, horseId] of [keptId, mergedId].entries()) {
      const owners = [60, 40].map((percent, second) => ({ clientId: clients[2 * at + second], percent }));
      await vet.create("lifeEvent", { horseId, kind: "ownersChanged", date: day(-5), owners });
    }
    await merge({ fromDuplicate: ["breed", "clientId", "foodChain", "id"] });
    expect(await vet.all("horse")).toMatchObject([
      { id: keptId, name: "Faraón", breed: "Lusitano", coat: "Tordo", foodChain: "excluded", clientId: clients[2] },
    ]);
    expect((await vet.all("ownershipShare")).map(({ clientId }) => clientId).sort()).toEqual(clients.slice(2).sort());
  });

  test("charges an emergency's work to the owner whom the merge reveals", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse");
    const clientId = await vet.create("client", { name: "Ana" });
    await vet.update("horse", keptId, { clientId });
    await vet.create("serviceLine", { horseId: mergedId, name: "Urgencia", unitPrice: "90", vatRate: "0.21" });
    await merge();
    expect(await vet.all("charge")).toMatchObject([{ clientId, horseId: keptId, net: "90.00" }]);
  });
});

test("in the sample clinic, nothing but the logs still names a merged horse or client", async () => {
  const vet = await sampleVet(server);
  const gone = [];
  for (const entity of ["horse", "client"]) {
    for (const { id: mergedId, name } of await vet.all(entity)) {
      const keptId = await vet.create(entity, { name });
      await vet.ok("POST", "/merges", { entity, keptId, mergedId });
      gone.push(mergedId);
    }
  }
  const named = new RegExp(gone.join("|"));
  const left = (await vet.pull()).changes.filter(({ data }) => named.test(JSON.stringify(data)));
  expect(new Set(left.map(({ entity }) => entity))).toEqual(new Set(["recordMerge", "auditLog"]));
}, 60_000);

describe("work done with no signal on a record that was merged meanwhile", () => {
  test("a warning and an exclusion reach the kept horse, through a second merge too", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse", { warnings: "Cocea" }, { warnings: "Alergia" });
    const phone = await Phone.of(vet);
    const duplicate = await phone.store.get("horse", mergedId);
    await phone.save(update("horse", duplicate, { warnings: "Alergia, muerde", foodChain: "excluded" }));
    await merge();
    const lastId = await vet.create("horse", { name: "El bueno", foodChain: "included" });
    await vet.ok("POST", "/merges", { entity: "horse", keptId: lastId, mergedId: keptId });

    await phone.sync();

    expect(phone.review).toEqual([]);
    expect(await vet.all("horse")).toMatchObject([
      { id: lastId, warnings: "Cocea · Alergia, muerde", foodChain: "excluded" },
    ]);
    await phone.expectToEqualServer();
    await vet.update("horse", mergedId, { warnings: "Cabecea" });
    expect((await vet.find("horse", lastId)).warnings).toBe("Cocea · Alergia, muerde · Cabecea");
  });

  test("an edit of either record does not undo the other's exclusion, and a delete does not take the kept one", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords(
      "horse",
      {},
      { foodChain: "excluded", warnings: "Alergia" },
    );
    const phone = await Phone.of(vet);
    await phone.save(
      update("horse", await phone.store.get("horse", keptId), { foodChain: "included", warnings: "Cocea" }),
    );
    await phone.save(remove("horse", await phone.store.get("horse", mergedId)));
    await merge();
    await phone.sync();
    expect(await vet.all("horse")).toMatchObject([{ id: keptId, foodChain: "excluded", warnings: "Alergia · Cocea" }]);
    expect(phone.review).toMatchObject([
      { applied: true, problems: [{ code: "merged_value_stands", field: "foodChain" }] },
    ]);
  });

  test("a note's removal, a protocol's edit and a new board reach the kept horse's own", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("horse");
    await vet.create("timelineEntry", { horseId: mergedId, text: "Por error" });
    const protocolId = await vet.create("protocol", { horseId: keptId, ...FLU, lastDone: day(-100) });
    const twinId = await vet.create("protocol", { horseId: mergedId, ...FLU, lastDone: day(-90) });
    await vet.create("feedingBoard", { horseId: keptId, rows: [HAY] });
    const phone = await Phone.of(vet);
    const { store } = phone;
    await phone.save(remove("timelineEntry", (await store.list("timelineEntry", horseGroup(mergedId)))[0]));
    await phone.save(update("protocol", await store.get("protocol", twinId), { intervalDays: 180 }));
    await store.save((read) => changeRow(read, mergedId, { to: OATS }));
    await store.save((read) => changeRow(read, mergedId, { from: OATS, to: { ...OATS, amount: "1 kg" } }));
    await merge();
    await phone.sync();
    expect(phone.review).toEqual([]);
    expect(await vet.all("timelineEntry")).toEqual([]);
    expect(await vet.all("protocol")).toMatchObject([{ id: protocolId, intervalDays: 180 }]);
    const [board, ...others] = await vet.all("feedingBoard");
    expect([board.rows.toSorted((a, b) => a.feed.localeCompare(b.feed)), others]).toEqual([
      [{ ...OATS, amount: "1 kg" }, HAY],
      [],
    ]);
    await phone.expectToEqualServer();
  });

  test("a merged client's new service, its invoice and their tax treatment reach the kept one", async () => {
    const details = { taxId: "12345678Z", address: "Calle Inventada 2" };
    const { vet, keptId, mergedId, merge } = await twoRecords("client", details, details);
    const horseId = await vet.create("horse", { name: "Faraón", clientId: mergedId });
    const line = { horseId, name: "Consulta", unitPrice: "50", vatRate: "0.21" };
    await vet.create("serviceLine", line);
    const phone = await Phone.of(vet);
    await phone.save(create("serviceLine", line));
    await phone.save(draftInvoice(mergedId, await phone.store.list("charge", UNBILLED)));
    await phone.save(create("taxProfile", { id: taxProfileId(mergedId), clientId: mergedId }));
    await phone.save(update("taxProfile", (await phone.store.list("taxProfile"))[0], { withholds: true }));
    await merge();
    await phone.sync();
    expect(phone.review).toEqual([]);
    expect(await vet.all("invoice")).toMatchObject([{ clientId: keptId, total: "121.00" }]);
    expect(await vet.all("taxProfile")).toMatchObject([{ id: taxProfileId(keptId), withholds: true }]);
    await phone.expectToEqualServer();
  });

  test("a service that the two clients were to share is charged to the one that they are", async () => {
    const { vet, keptId, mergedId, merge } = await twoRecords("client");
    const horseId = await vet.create("horse", { name: "Faraón", clientId: keptId });
    await merge();
    const payers = [keptId, mergedId].map((clientId) => ({ clientId, percent: 50 }));
    await vet.create("serviceLine", { horseId, name: "Consulta", unitPrice: "50", vatRate: "0.21", payers });
    expect(await vet.all("charge")).toMatchObject([{ clientId: keptId, percent: 100, net: "50.00" }]);
  });
});
