// Each test makes a clinic and its phones, turns them into what the last release would have left, and upgrades them.
import { join } from "node:path";
import { booksGroup, horseGroup } from "@equine/domain/model/groups";
import { create, update } from "@equine/domain/model/writes";
import { declarationOf } from "@equine/domain/registry/entities";
import { resend } from "@equine/sync/review";
import { sql } from "kysely";
import { beforeEach, expect, onTestFinished, test } from "vitest";
import { newVet, op } from "../../testing/client";
import { overrideForTest } from "../../testing/overrideForTest";
import { Phone } from "../../testing/phone";
import { scratchInstallation } from "../../testing/server";
import { useServer } from "../../testing/useServer";
import { writeBackup } from "../backup/backup";
import { restoreBackup } from "../backup/restore";
import { refileOutdatedClinics } from "../data/refile";
import { RELEASES, summariseDeclarations } from "../data/releases";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { openConfigured } from "../installation";
import { readSettings } from "../settings";
import { publicSealKey, sealMatches } from "../transfer/seals";

const server = useServer();
const RELEASED = 2;
let vet, ids;

beforeEach(async () => {
  overrideForTest(RELEASES, { [RELEASED]: summariseDeclarations() });
  vet = await newVet(server);
  ids = await vet.treatHorse();
});

const redeclare = (entity, overrides) => overrideForTest(declarationOf(entity), overrides);
const upgradeServer = () => refileOutdatedClinics(server.services.db, server.services.subjects);

/** Marks the clinic and the phones as the last release's, in which the text `today` was spelled `formerly`. */
async function rewind(phones, today = "", formerly = "") {
  const { db } = server.services;
  const respelled = (column) => sql`replace(${sql.ref(column)}, ${today}, ${formerly})`;
  const rows = db.updateTable("records").where("clinic_id", "=", vet.clinicId);
  await rows.set({ data: respelled("data"), stamps: respelled("stamps") }).execute();
  await db.updateTable("clinics").set({ filed_under: RELEASED }).where("id", "=", vet.clinicId).execute();
  for (const { storage, store } of phones) {
    for (const [key, json] of storage.data) storage.data.set(key, json.replaceAll(today, formerly));
    const unmarked = (key, value) => (key.endsWith("Schema") ? undefined : value);
    const cursor = JSON.parse(Buffer.from(store.state.meta.cursor, "base64url"), unmarked);
    const meta = { ...store.state.meta, cursor: Buffer.from(JSON.stringify(cursor)).toString("base64url") };
    storage.data.set("meta", JSON.stringify({ ...meta, schema: RELEASED }));
  }
}

/** Syncs, and returns the changes that the phone was sent. */
async function fetchedBy(phone) {
  const changes = [];
  phone.line = async (call) => {
    const reply = await call();
    changes.push(...(reply.changes ?? []));
    return reply;
  };
  await phone.sync();
  return changes;
}

const entitiesIn = (changes) => [...new Set(changes.map(({ entity }) => entity))].sort();
const renameContact = () =>
  redeclare("yard", { upgrade: { former: { contact: { contactName: (name) => name.toUpperCase() } } } });
const rewindContact = (...phones) => rewind(phones, '"contactName"', '"contact"');

test("a renamed field is converted on the server and on a phone, which downloads nothing", async () => {
  const id = await vet.create("yard", { name: "La Vega", contactName: "Ana", address: "Camino Inventado" });
  const phone = await Phone.of(vet);
  await rewindContact(phone);
  renameContact();
  await phone.restart();
  expect(await phone.store.get("yard", id), "before it has signal").toMatchObject({ contactName: "ANA" });
  await upgradeServer();
  expect(await fetchedBy(phone)).toEqual([]);
  await phone.expectToEqualServer();
  expect(JSON.stringify(await phone.store.get("yard", id)), "checksums agree").toBe(
    JSON.stringify(await vet.find("yard", id)),
  );
  expect(await vet.find("yard", id)).not.toHaveProperty("contact");
});

test("queued ops, the review list and the log of sent ops are upgraded, and nothing is lost", async () => {
  const phone = await Phone.of(vet);
  const writes = ["Sent", "Lost"].map((name) => create("yard", { name, contactName: "Ana" }));
  const [sent, lost] = writes.map(({ payload }) => payload.id);
  await phone.save(...writes);
  await phone.sync();
  await phone.save(update("yard", await phone.store.get("yard", lost), { contactName: "Bea" }));
  await vet.attempt("update", "yard", { id: lost, contactName: "Carla" }, { stamp: Date.now() + 60_000 });
  await phone.sync();
  await phone.save(update("yard", await phone.store.get("yard", sent), { contactName: "Dora" }));
  expect(phone.review).toHaveLength(1);

  await rewindContact(phone);
  renameContact();
  await upgradeServer();
  await phone.restart();
  expect(phone.storage.text).not.toContain('"contact"');
  expect(await phone.store.get("yard", sent)).toMatchObject({ contactName: "DORA" });
  await resend(phone.store, phone.review[0]);
  await phone.sync();
  expect(phone.review).toEqual([]);
  expect((await vet.all("yard")).map(({ contactName }) => contactName).sort()).toEqual(["BEA", "DORA"]);
});

test("an older app's ops are converted, and still lose to an edit made later than them", async () => {
  const id = await vet.create("yard", { name: "La Vega" });
  await vet.update("yard", id, { contactName: "Ana" });
  await rewindContact();
  renameContact();
  await upgradeServer();
  const [stale] = await vet.push(op("update", "yard", { id, contact: "Bea" }, { stamp: 1, was: { contact: null } }));
  expect(stale).toMatchObject({ state: "conflict", lost: { contactName: "BEA" } });
  expect(await vet.attempt("update", "yard", { id, contact: 7 })).not.toBe("sent");
  expect(await vet.attempt("update", "yard", { id, contact: null }, { was: { contact: "Ana" } })).toBe("sent");
  expect(await vet.find("yard", id)).not.toHaveProperty("contactName");
  expect(await vet.find("yard", await vet.create("yard", { name: "Nueva", contact: "Eva" }))).toMatchObject({
    contactName: "EVA",
  });
});

test("an app upgraded before its server converts what it pulls", async () => {
  const phone = await Phone.of(vet);
  const id = await vet.create("yard", { name: "La Vega", contactName: "Ana" });
  await rewindContact();
  renameContact();
  phone.line = async (call) => ({ ...(await call()), schema: RELEASED });
  await phone.sync();
  expect(await phone.store.get("yard", id)).toMatchObject({ contactName: "ANA" });
});

test("a new field gets its default or is worked out, but not on a phone that may not see it", async () => {
  const owner = await Phone.of(await vet.invite({ role: "owner", horseIds: [ids.horseId], clientId: ids.clientId }));
  const desk = await Phone.of(vet);
  await rewind([owner, desk], '"language":"es",', "");
  expect(await vet.find("client", ids.clientId)).not.toHaveProperty("language");
  redeclare("client", {
    restricted: { ...declarationOf("client").restricted, initial: ["staff"] },
    upgrade: { added: { initial: ({ name }) => name[0] } },
  });
  await upgradeServer();
  for (const phone of [owner, desk]) {
    expect(await fetchedBy(await phone.restart())).toEqual([]);
    await phone.expectToEqualServer();
  }
  expect(await desk.store.get("client", ids.clientId)).toMatchObject({ language: "es", initial: "M" });
  expect(await owner.store.get("client", ids.clientId)).not.toHaveProperty("initial");
});

test("an older app can delete a record that an upgrade filled in, unless someone has edited that field", async () => {
  const [untouched, edited] = [await vet.create("yard", { name: "A" }), await vet.create("yard", { name: "A" })];
  await rewind([]);
  redeclare("yard", { upgrade: { added: { contactName: ({ name }) => name } } });
  await upgradeServer();
  await vet.update("yard", edited, { contactName: "Ana" });
  const deleting = (id) => vet.attempt("delete", "yard", { id }, { was: { id, name: "A" } });
  expect([await deleting(untouched), await deleting(edited)]).toEqual(["sent", "newer_value_stands"]);
});

test("an upgraded app fetches the entities that the older one skipped, once, and nothing else", async () => {
  for (const name of ["A", "B", "C"]) await vet.create("yard", { name });
  delete RELEASES[RELEASED].yard;
  const phone = await new Phone(vet).restart();
  phone.schema = RELEASED;
  phone.line = (call) =>
    call().then((page) => ({ ...page, changes: page.changes.filter((one) => one.entity !== "yard") }));
  await phone.sync();
  expect(await fetchedBy(phone), "while it is still the older app").toEqual([]);

  const upgraded = await Object.assign(new Phone(vet), { storage: phone.storage, pageSize: 2 }).restart();
  const noteId = await vet.create("timelineEntry", { horseId: ids.horseId, text: "Meanwhile" });
  const fetched = await fetchedBy(upgraded);
  expect(fetched.filter(({ id }) => id !== noteId).map(({ data }) => data.name)).toEqual(["A", "B", "C"]);
  await upgraded.expectToEqualServer();
  expect(await fetchedBy(upgraded)).toEqual([]);
});

test("records move to their new groups on both sides, and a checksum finds one that was deleted meanwhile", async () => {
  const note = (text) => vet.create("timelineEntry", { horseId: ids.horseId, text });
  const [kept, deleted] = [await note("Kept"), await note("Deleted")];
  const phone = await Phone.of(vet);
  await vet.write("delete", "timelineEntry", { id: deleted });
  await rewind([phone]);
  redeclare("timelineEntry", { groups: () => ["notes"] });
  await upgradeServer();
  await phone.restart();
  expect(await phone.store.list("timelineEntry", "notes")).toHaveLength(2);
  await phone.sync({ checked: new Set() });
  await phone.expectToEqualServer();

  const { cursor } = await vet.pull();
  await vet.update("timelineEntry", kept, { text: "Edited" });
  const change = (await vet.pull(cursor)).changes.find(({ id }) => id === kept);
  expect(change.left, "for an app that is not upgraded").toEqual([horseGroup(ids.horseId)]);
});

test("a download that the server's upgrade interrupts misses nothing that moved earlier in its order", async () => {
  for (let count = 0; count < 12; count++) await vet.create("timelineEntry", { horseId: ids.horseId, text: "Note" });
  const phone = await new Phone(vet).restart();
  phone.pageSize = 5;
  let hasReachedNotes = false;
  phone.line = async (call) => {
    if (hasReachedNotes) throw new Error("no signal");
    const page = await call();
    hasReachedNotes = page.changes.some(({ entity }) => entity === "timelineEntry");
    return page;
  };
  await expect(phone.sync()).rejects.toThrow("no signal");
  await rewind([phone]);
  redeclare("timelineEntry", { groups: undefined });
  await upgradeServer();
  await fetchedBy(await phone.restart());
  await phone.expectToEqualServer();
});

test("a new audience sends guests what they may now see and withdraws the rest, and costs others nothing", async () => {
  const other = await vet.treatHorse({ client: { name: "Otra Persona" } });
  const strangerId = await vet.create("timelineEntry", { horseId: other.horseId, text: "MARK-stranger" });
  await vet.create("timelineEntry", { horseId: ids.horseId, text: "MARK-shared" });
  await vet.create("timelineEntry", { horseId: ids.horseId, text: "MARK-hidden", vetOnly: true });
  const guest = async (role) => Phone.of(await vet.invite({ role, horseIds: [ids.horseId] }));
  const [owner, rider, desk] = [await guest("owner"), await guest("rider"), await Phone.of(vet)];
  await fetchedBy(desk);
  await rewind([owner, rider, desk]);
  redeclare("timelineEntry", { audience: ({ vetOnly, horseId }) => (vetOnly ? { horseId } : {}) });
  await upgradeServer();

  owner.pageSize = 1;
  const fetched = await fetchedBy(await owner.restart());
  expect(entitiesIn(fetched)).toEqual(["timelineEntry"]);
  expect(JSON.stringify(fetched)).not.toContain(strangerId);
  expect(owner.storage.text.match(/MARK-\w+/g)).toEqual(["MARK-hidden"]);
  await owner.expectToEqualServer();
  for (const phone of [owner, rider, desk]) expect(await fetchedBy(await phone.restart())).toEqual([]);
});

test("new rights over an entity or a field reach the members whom they concern, even on the older app", async () => {
  await vet.create("yard", { name: "MARK-yard" });
  await vet.update("horse", ids.horseId, { coat: "MARK-coat" });
  const member = async (permission) => vet.invite({ role: "staff", permissions: [permission] });
  const callers = [await member("billing"), await member("schedule")];
  const [loser, keeper] = [await Phone.of(callers[0]), await Phone.of(callers[1])];
  await rewind([loser, keeper]);
  redeclare("yard", { read: ["schedule"] });
  redeclare("horse", { restricted: { ...declarationOf("horse").restricted, coat: ["schedule"] } });
  redeclare("product", { read: ["billing"] });
  await upgradeServer();

  const { changes } = await callers[0].pull(JSON.parse(loser.storage.data.get("meta")).cursor);
  expect(changes.find(({ entity }) => entity === "yard")).toMatchObject({ data: null, withdrawn: true });
  expect(changes.find(({ entity }) => entity === "horse").data).not.toHaveProperty("coat");
  await (await loser.restart()).sync();
  await loser.expectToEqualServer();
  expect(loser.storage.text).not.toContain("MARK");
  expect(await fetchedBy(await keeper.restart())).toEqual([]);
});

test("a member who may now read an entity is sent its old records", async () => {
  const id = await vet.create("yard", { name: "La Vega" });
  const phone = await Phone.of(await vet.invite({ role: "rider", horseIds: [ids.horseId] }));
  await rewind([phone]);
  redeclare("yard", { read: ["rider"], audience: () => ({ everyone: true }) });
  await upgradeServer();
  expect(await fetchedBy(await phone.restart())).toMatchObject([{ entity: "yard", id, data: { name: "La Vega" } }]);
});

test("an upgraded invoice is sealed again, and phones are sent both", async () => {
  const { id, date } = await vet.ok("POST", "/invoices", ids.request);
  const phone = await Phone.of(vet);
  await rewind([phone]);
  redeclare("invoice", { upgrade: { added: { year: (invoice) => invoice.date.slice(0, 4) } } });
  await upgradeServer();
  expect(entitiesIn(await fetchedBy(await phone.restart()))).toEqual(["invoice", "invoiceSeal"]);
  const held = (entity) => phone.store.get(entity, id, booksGroup(date));
  const [invoice, { seal }] = [await held("invoice"), await held("invoiceSeal")];
  expect(invoice.year).toBe(date.slice(0, 4));
  expect(sealMatches("invoice", JSON.stringify(invoice), seal, await publicSealKey(server.services.db))).toBe(true);
});

test("a backup from the last release is upgraded as it is restored", async () => {
  const id = await vet.create("yard", { name: "La Vega", contactName: "Ana" });
  await rewindContact();
  const { environment, remove } = await scratchInstallation();
  onTestFinished(remove);
  const file = join(environment.DATA_DIR, "backup.zip");
  await writeBackup(file, server.services.db);
  renameContact();
  await restoreBackup(readSettings(environment), file);
  const db = openConfigured(readSettings(environment));
  const yard = await new UnrestrictedReader(db, vet.clinicId, "A test").get("yard", id).finally(() => db.destroy());
  expect(yard).toMatchObject({ contactName: "ANA" });
});

test("a failed upgrade leaves a phone's store as it was, and two tabs can upgrade it at once", async () => {
  const phone = await Phone.of(vet);
  await phone.save(create("yard", { name: "La Vega", contactName: "Ana" }));
  await rewindContact(phone);
  renameContact();
  const before = phone.storage.text;
  phone.storage.beforeWrite = () => {
    throw new Error("full");
  };
  await expect(phone.restart()).rejects.toThrow("storage_failed");
  expect(phone.storage.text).toBe(before);

  phone.storage.beforeWrite = () => {};
  const tab = Object.assign(new Phone(vet), { storage: phone.storage });
  for (const { store } of await Promise.all([phone.restart(), tab.restart()]))
    expect(await store.list("yard")).toMatchObject([{ contactName: "ANA" }]);
});
