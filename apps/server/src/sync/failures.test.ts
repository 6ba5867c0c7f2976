// The ways in which a pull and push sync is known to lose or leak data, one by one.
import { randomUUID } from "node:crypto";
import { draftInvoice, unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { DAY_MS } from "@equine/domain/common/time";
import { accountGroup, horseGroup } from "@equine/domain/model/groups";
import { create, remove, separately, update } from "@equine/domain/model/writes";
import { eraseOnSignOut } from "@equine/sync/erasing";
import { resend, resendRefused } from "@equine/sync/review";
import { expect, test } from "vitest";
import { Caller, newVet, op } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { markRestored } from "../backup/markRestored";

const server = useServer();

async function twoPhones() {
  const vet = await newVet(server);
  const ids = await vet.treatHorse();
  const [a, b] = [await Phone.of(vet), await Phone.of(vet)];
  return { vet, a, b, horse: await a.store.get("horse", ids.horseId), ...ids };
}

const codesOf = ({ review }) => review.map(({ problems }) => problems[0].code);
const syncAll = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

test("pages of one record, with writes between them, miss nothing, and the download resumes after a crash", async () => {
  const { vet, horseId } = await twoPhones();
  const noteId = await vet.create("timelineEntry", { horseId, text: "moves" });
  const other = await vet.create("horse", { name: "Otro" });
  const phone = await new Phone(vet).restart();
  let pages = 0;
  phone.pageSize = 1;
  phone.line = async (call) => {
    if (++pages === 30) throw new Error("killed");
    if (pages < 80 && pages % 3 === 0)
      await vet.update("timelineEntry", noteId, { horseId: pages % 2 ? other : horseId });
    return call();
  };
  await expect(phone.sync()).rejects.toThrow("killed");
  expect((await phone.restart()).store.state.meta.progress).toBeGreaterThan(0.3);
  await syncAll(phone, phone);
  await phone.expectToEqualServer();
});

test("a clock a year ahead syncs, is noticed, and loses to a later honest edit", async () => {
  const { vet, a, b, horse } = await twoPhones();
  a.clockError = 365 * DAY_MS;
  await a.save(update("horse", horse, { breed: "Ahead" }));
  await a.sync();
  expect(a.store.state.meta.clockOffset).toBeLessThan(-364 * DAY_MS);
  await new Promise((resolve) => setTimeout(resolve, 1000));
  await b.save(update("horse", horse, { breed: "Honest" }));
  await b.sync();
  expect((await vet.find("horse", horse.id)).breed).toBe("Honest");
  expect(b.review).toMatchObject([{ replaced: { breed: "Ahead" } }]);
});

test("a lost reply makes one invoice and one payment, and the same work is not billed twice", async () => {
  const { vet, a, b, clientId } = await twoPhones();
  for (const phone of [a, b]) {
    const draft = draftInvoice(clientId, (await unbilledWork(phone.store))[0].charges);
    await phone.save(draft);
    await phone.save(create("payment", { invoiceId: draft.payload.id, clientId, amount: "50", method: "cash" }));
  }
  server.fault("/sync/push", { dropReply: true, times: 1 });
  await expect(a.sync()).rejects.toThrow("unreachable");
  await syncAll(a, b);
  expect(await vet.all("invoice")).toMatchObject([{ number: "A-0001", paid: "50.00" }]);
  expect([codesOf(a), codesOf(b)]).toEqual([[], ["already_invoiced", "missing_reference"]]);
});

test("a draft whose total has changed is not issued, and uses no number", async () => {
  const { vet, a, clientId, lineId } = await twoPhones();
  await a.save(draftInvoice(clientId, (await unbilledWork(a.store))[0].charges));
  await vet.update("serviceLine", lineId, { qty: 3 });
  await a.sync();
  expect(a.review[0].problems).toMatchObject([{ code: "total_changed", params: { amount: "290.40" } }]);
  expect(await unbilledWork(a.store)).toMatchObject([{ total: "290.40" }]);
  expect((await vet.all("clinic"))[0].nextInvoiceNo).toBe(1);
});

test("malformed, oversized and forbidden ops are refused alone, and again on a replay", async () => {
  const vet = await newVet(server);
  const client = (fields) => op("create", "client", { id: randomUUID(), name: "Marta", ...fields });
  const bad = [
    null,
    7,
    { id: "x" },
    op("create", "constructor", { id: randomUUID() }),
    op("create", "invoice", { id: randomUUID() }),
    client({ name: "x".repeat(2_100_000) }),
  ];
  bad.push(
    client({ name: { deep: [] } }),
    client({ name: "a\0b" }),
    client({ surprise: 1 }),
    client({ clinicId: randomUUID() }),
    op("update", "client", { id: randomUUID() }),
  );
  const ops = [...bad, ...Array.from({ length: 89 }, () => client())];
  const results = await vet.push(...ops);
  expect(results.map(({ state, reason }) => [state, Boolean(reason)])).toEqual(
    ops.map((_, at) => (at < bad.length ? ["conflict", true] : ["sent", false])),
  );
  expect(await vet.push(...ops)).toEqual(results);
  expect(await vet.all("client")).toHaveLength(89);
});

test("refused work, and what depends on it, lands in order once the right is back", async () => {
  const vet = await newVet(server);
  const staff = await vet.invite({ role: "staff", permissions: ["records"] });
  const phone = await Phone.of(staff);
  const horse = create("horse", { name: "Nueva" });
  await phone.save(horse, create("timelineEntry", { horseId: horse.payload.id, text: "Su nota" }));
  for (const permissions of [["kit"], ["records"]]) {
    await vet.ok("PUT", `/memberships/${staff.membershipId}`, { role: "staff", permissions });
    await phone.sync();
  }
  expect(codesOf(phone)).toEqual(["forbidden", "forbidden"]);
  expect(await resendRefused(phone.store)).toBe(0);
  await phone.sync();
  expect(await vet.all("timelineEntry")).toMatchObject([{ text: "Su nota" }]);
});

test("sharing brings a horse's old history; un-sharing, moving and hiding take it off the disk", async () => {
  const { vet, horseId } = await twoPhones();
  const other = await vet.create("horse", { name: "Ajeno" });
  const [moved, hidden] = [
    await vet.create("timelineEntry", { horseId, text: "MOVED" }),
    await vet.create("timelineEntry", { horseId, text: "HIDDEN" }),
  ];
  const owner = await vet.invite({ role: "owner", horseIds: [] });
  const phone = await Phone.of(owner);
  const share = (horseIds) =>
    vet.ok("PUT", `/memberships/${owner.membershipId}`, { role: "owner", horseIds }).then(() => phone.sync());
  await share([horseId]);
  expect(await phone.store.list("timelineEntry", horseGroup(horseId))).toHaveLength(2);

  await vet.update("timelineEntry", moved, { horseId: other });
  await vet.update("timelineEntry", hidden, { vetOnly: true });
  await phone.sync();
  expect(phone.storage.text).not.toMatch(/MOVED|HIDDEN|Ajeno/);

  const { cursor } = await owner.pull();
  await share([]);
  expect(phone.storage.text).not.toMatch(/Faraón/);
  expect((await owner.pull(cursor)).changes).toContainEqual(
    expect.objectContaining({ entity: "horse", id: horseId, data: null }),
  );
});

test("a removed member's phone keeps only their own unsent work", async () => {
  const { vet, horseId } = await twoPhones();
  const staff = await vet.invite({ role: "staff", permissions: ["records"] });
  const phone = await Phone.of(staff);
  await phone.save(update("horse", await phone.store.get("horse", horseId), { breed: "Mine" }));
  await vet.ok("DELETE", `/memberships/${staff.membershipId}`);
  await phone.sync();
  expect(phone.review).toMatchObject([{ op: { payload: { breed: "Mine" } }, problems: [{ code: "not_a_member" }] }]);
  expect(phone.storage.text).not.toMatch(/Faraón|Marta/);
});

test("after a restore, phones resend what the backup lacks and no invoice number is reused", async () => {
  const { vet, a, horseId, request } = await twoPhones();
  const { db } = server.services;
  const tables = {
    clinics: "id",
    records: "clinic_id",
    record_groups: "clinic_id",
    ops: "clinic_id",
    grants: "clinic_id",
  };
  const backup = await Promise.all(
    Object.entries(tables).map(async ([table, key]) => [
      table,
      await db.selectFrom(table).selectAll().where(key, "=", vet.clinicId).execute(),
    ]),
  );

  await a.save(create("timelineEntry", { horseId, text: "After the backup" }));
  expect((await vet.ok("POST", "/invoices", request)).number).toBe("A-0001");
  await a.sync();
  await a.save(
    update("timelineEntry", (await a.store.list("timelineEntry", horseGroup(horseId)))[0], {
      text: "And edited offline",
    }),
  );

  await db.deleteFrom("clinics").where("id", "=", vet.clinicId).execute();
  await expect(a.sync(), "a clinic that the server has lost is not erased from the phone").rejects.toThrow(
    "unknown_membership",
  );
  for (const [table, rows] of backup) await db.insertInto(table).values(rows).execute();
  await markRestored(server.services);
  for (let count = 0; count < 20; count++) await vet.create("client", { name: "Past the old cursor" });
  await a.sync();
  expect(await vet.all("timelineEntry")).toMatchObject([{ text: "And edited offline" }]);
  await a.expectToEqualServer();

  expect(await vet.all("invoice")).toMatchObject([{ id: request.id, number: "A-0001" }]);
  const next = (await vet.treatHorse()).request;
  expect((await vet.call("POST", "/invoices", next)).body.code).toBe("invoicing_held");
  await vet.ok("POST", "/invoices/numbering", { lastFull: 1, lastSimplified: 0 });
  expect((await vet.ok("POST", "/invoices", next)).number).toBe("A-0002");
});

test("a deleted record does not come back, and a delete does not take an unseen edit with it", async () => {
  const { vet, a, b, horseId } = await twoPhones();
  for (const text of ["one", "two"]) await vet.create("timelineEntry", { horseId, text });
  await syncAll(a, b);
  const [first, second] = await a.store.list("timelineEntry", horseGroup(horseId));
  await a.save(remove("timelineEntry", first), update("timelineEntry", second, { text: "edited" }));
  await b.save(...separately([update("timelineEntry", first, { text: "too late" }), remove("timelineEntry", second)]));
  await syncAll(a, b);
  expect(await vet.all("timelineEntry")).toMatchObject([{ text: "edited" }]);
  expect(codesOf(b)).toEqual(["deleted", "newer_value_stands"]);
  await resend(b.store, b.review[1]);
  await b.sync();
  expect(await vet.all("timelineEntry")).toEqual([]);
});

test("an older app keeps fields that it does not know, and pulls again once upgraded", async () => {
  const { vet, a, horse } = await twoPhones();
  await vet.update("horse", horse.id, { coat: "Torda" });
  await vet.update("horse", horse.id, { name: "Faraón II" });
  expect(await vet.find("horse", horse.id)).toMatchObject({ name: "Faraón II", coat: "Torda" });

  await a.sync();
  for (const key of await a.storage.keys("g/account:")) a.storage.data.delete(key);
  a.storage.data.set("meta", JSON.stringify({ ...a.store.state.meta, schema: 0 }));
  await a.restart();
  expect((await a.store.get("horse", horse.id)).coat, "it opens before it has signal").toBe("Torda");
  await a.sync();
  await a.expectToEqualServer();
});

test("a pull does not hide an edit made while it was under way", async () => {
  const { vet, a, horse } = await twoPhones();
  await vet.update("horse", horse.id, { coat: "Torda" });
  a.line = (call) => a.save(update("horse", horse, { breed: "PRE" })).then(call);
  await a.sync();
  expect(await a.store.get("horse", horse.id)).toMatchObject({ coat: "Torda", breed: "PRE" });
  expect(a.store.isPending("horse", horse.id)).toBe(true);
});

test("two tabs that write and sync at once lose nothing", async () => {
  const { vet, a, horseId } = await twoPhones();
  const tab = await Object.assign(new Phone(vet), { storage: a.storage }).restart();
  for (let round = 0; round < 15; round++) {
    await Promise.all(
      [a, tab].map((each) =>
        each.save(create("timelineEntry", { horseId, text: `note ${round}` })).then(() => each.sync()),
      ),
    );
  }
  await syncAll(a, tab);
  expect(await vet.all("timelineEntry")).toHaveLength(30);
  await tab.expectToEqualServer();
});

test("a late reply is not stored after signing out, a 401 keeps the queue, and another clinic's ids are refused", async () => {
  const { vet, a, horseId } = await twoPhones();
  await a.save(create("timelineEntry", { horseId, text: "Kept" }));
  a.caller = new Caller(server, { token: "revoked", clinicId: vet.clinicId });
  await expect(a.sync()).rejects.toThrow("signed_out");
  await eraseOnSignOut(a.store.state);
  a.caller = vet;
  a.line = (call, url) => call().finally(() => url.startsWith("/sync/pull") && a.store.state.close());
  await a.sync();
  expect(a.storage.text).not.toMatch(/Faraón/);
  expect(await vet.all("timelineEntry")).toMatchObject([{ text: "Kept" }]);
  expect(await (await newVet(server)).attempt("create", "timelineEntry", { horseId, text: "Crossing" })).toBe(
    "missing_reference",
  );
});

test("two offline phones with the same chip, or the same last euros, keep everything for review", async () => {
  const { vet, a, b, clientId, request } = await twoPhones();
  await vet.ok("POST", "/invoices", request);
  await syncAll(a, b);
  for (const phone of [a, b]) {
    const horse = create("horse", { name: "Gemelo", chipNo: "724010110012345" });
    const payment = create("payment", { invoiceId: request.id, clientId, amount: "193.60", method: "cash" });
    await phone.save(horse, create("timelineEntry", { horseId: horse.payload.id, text: "Su nota" }));
    await phone.save(payment);
  }
  await syncAll(a, b);
  expect(codesOf(b)).toEqual(["stored_without_chip", "overpayment"]);
  expect((await vet.all("horse")).filter(({ chipNo }) => chipNo)).toHaveLength(1);
  expect(await vet.all("timelineEntry")).toHaveLength(2);
  expect(await b.store.list("payment", accountGroup(clientId))).toHaveLength(1);
});

test.each([
  ["altered", (json) => json.replace("Faraón", "Basura")],
  ["unreadable", (json) => json.slice(0, 20)],
])("a local row that is %s heals", async (_, damage) => {
  const { a, horseId } = await twoPhones();
  for (const [key, json] of await a.storage.entries("g/horse/")) a.storage.data.set(key, damage(json));
  await a.restart();
  expect((await a.store.get("horse", horseId))?.name).not.toBe("Faraón");
  await a.sync({ checked: new Set() });
  expect((await (await a.restart()).store.get("horse", horseId)).name).toBe("Faraón");
});

test("a save that storage refuses is not shown, and a slow or failing server keeps the queue", async () => {
  const { vet, a, horse } = await twoPhones();
  a.storage.beforeWrite = () => expect.unreachable("full");
  await expect(a.save(update("horse", horse, { breed: "Lost" }))).rejects.toThrow("storage_failed");
  expect(await a.store.get("horse", horse.id)).toEqual(horse);

  a.storage.beforeWrite = () => {};
  await a.save(update("horse", horse, { breed: "Kept" }));
  server.fault("/sync/push", { delay: 50, status: 503, times: 1 });
  await expect(a.sync()).rejects.toMatchObject({ temporary: true });
  await a.sync();
  expect((await vet.find("horse", horse.id)).breed).toBe("Kept");
});
