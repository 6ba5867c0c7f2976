// What becomes of an act that did not land as it was made.
import { randomUUID } from "node:crypto";
import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { settleExtra } from "@equine/domain/billing/payments/lumpSums";
import { horseGroup, UNBILLED } from "@equine/domain/model/groups";
import { create, remove, update } from "@equine/domain/model/writes";
import { attachFile, discardUpload, readFile } from "@equine/sync/files";
import { dismiss, resend, resendRefused, resendTheirs, settle } from "@equine/sync/review";
import { describeAct, describeOp } from "@equine/sync/reviewCard";
import { faultsOf, reviewActs } from "@equine/sync/reviewList";
import { ShownRecords } from "@equine/sync/shownRecords";
import { describe, expect, test } from "vitest";
import { newVet, op, PASSWORD } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { markRestored } from "../backup/markRestored";
import { MOST_KEPT } from "./refusedActs";

const server = useServer();

const cardsOn = ({ store }) => reviewActs(store);
const firstOn = async (phone) => faultsOf((await cardsOn(phone))[0])[0];
const inSpanish = ({ store }) => ({ read: store, language: "es", timeZone: "Europe/Madrid" });
const syncAll = async (...phones) => {
  for (const phone of [...phones, ...phones]) await phone.sync();
};
const countsOn = async (...phones) => (await Promise.all(phones.map(cardsOn))).map(({ length }) => length);

/** An assistant's service and note, recorded with no signal while a vet took away the right to record them. */
async function refusedService() {
  const vet = await newVet(server);
  const { catalogItemId, clientId } = await vet.treatHorse();
  const horseId = await vet.create("horse", { name: "Luna", clientId });
  const rights = { role: "staff", permissions: ["records", "billing"] };
  const staff = await vet.invite(rights, "Pablo Serrano");
  const [sender, second, desk] = [await Phone.of(staff), await Phone.of(staff), await Phone.of(vet)];
  const line = create("serviceLine", { horseId, catalogItemId });
  await sender.save(create("timelineEntry", { horseId, text: "Cojea" }), line);
  const allow = (permissions) => vet.ok("PUT", `/memberships/${staff.membershipId}`, { ...rights, permissions });
  await allow(["kit"]);
  await syncAll(sender);
  await allow(rights.permissions);
  await syncAll(sender, second, desk);
  return { vet, staff, rights, sender, second, desk, horseId, clientId, line, allow };
}

test("a refused act is one card for its sender's devices and the vets, and for nobody else", async () => {
  const { vet, rights, sender, second, desk, horseId } = await refusedService();
  const others = [await vet.invite(rights), await vet.invite({ role: "owner", horseIds: [horseId] })];
  for (const other of others) expect(await other.all("refusedAct")).toEqual([]);
  await syncAll(sender, second, desk);
  for (const phone of [sender, second, desk]) {
    const [card, ...more] = await cardsOn(phone);
    expect([card.kept.userName, card.items.length, more]).toEqual(["Pablo Serrano", 2, []]);
    expect(await describeAct(card, inSpanish(phone))).toEqual({
      title: "Servicio · Nivelación · Luna",
      contents: "Nota, Servicio",
    });
  }
  const { id } = (await cardsOn(desk))[0].kept;
  expect(await others[0].attempt("delete", "refusedAct", { id })).toBe("forbidden");
  expect(await others[0].attempt("create", "yard", { name: "Finca" }, { actId: randomUUID(), resolves: id })).toBe(
    "forbidden",
  );
  const forged = { userId: randomUUID(), userName: "Otro", at: new Date().toISOString() };
  for (const kind of ["create", "restore"]) expect(await vet.attempt(kind, "refusedAct", forged)).toBe("forbidden");
});

test("a vet retries the act of a lost phone, with the later act that waited for it, and it clears everywhere", async () => {
  const { vet, sender, second, desk, horseId, line } = await refusedService();
  const later = { id: randomUUID(), horseId, kind: "service", refId: line.payload.id, text: "Sobre el servicio" };
  expect(await sender.caller.attempt("create", "timelineEntry", later, { actId: randomUUID() })).toBe(
    "missing_reference",
  );
  await syncAll(desk);
  expect(await countsOn(desk)).toEqual([2]);
  const item = await firstOn(desk);
  await Promise.all([resend(desk.store, item), resend(desk.store, item)]);
  await syncAll(desk, sender, second);
  expect(await countsOn(desk, sender, second)).toEqual([0, 0, 0]);
  expect((await vet.all("timelineEntry")).map(({ text }) => text).sort()).toEqual(["Cojea", "Sobre el servicio"]);
  expect(await desk.store.list("serviceLine", horseGroup(horseId))).toHaveLength(1);
  expect(sender.review).toEqual([]);
});

test("a card shows the vet a part that its sender had no right to, even behind another fault", async () => {
  const vet = await newVet(server);
  const { horseId, clientId } = await vet.treatHorse();
  const rider = await vet.invite({ role: "rider", horseIds: [horseId] });
  const actId = randomUUID();
  await rider.push(
    op("create", "route", { id: randomUUID(), horseId, durationS: -1 }, { actId }),
    op("update", "client", { id: clientId, phone: "500000009" }, { actId }),
  );
  const [card] = await cardsOn(await Phone.of(vet));
  expect(faultsOf(card)).toMatchObject([{ op: { entity: "route" } }, { problems: [{ code: "forbidden" }] }]);
});

test("a correction reaches every part of the act", async () => {
  const { vet, sender, desk, clientId } = await refusedService();
  const otherId = await vet.create("horse", { name: "Estrella", clientId });
  await syncAll(sender);
  await resend(sender.store, await firstOn(sender), { horseId: otherId });
  await syncAll(sender, desk);
  expect(await desk.store.list("timelineEntry", horseGroup(otherId))).toMatchObject([{ text: "Cojea" }]);
  expect(await desk.store.list("serviceLine", horseGroup(otherId))).toHaveLength(1);
  expect(await countsOn(sender, desk)).toEqual([0, 0]);
});

test("a retry that is refused again takes the place of the first card", async () => {
  const { vet, sender, desk, allow } = await refusedService();
  expect(await resendRefused(sender.store)).toBe(0);
  await allow(["kit"]);
  await syncAll(sender, desk);
  expect(await countsOn(sender, desk)).toEqual([1, 1]);
  expect(await vet.all("timelineEntry")).toEqual([]);
});

test("discarding clears the act everywhere, and undoing that lists it again", async () => {
  const { sender, second, desk } = await refusedService();
  const undo = await dismiss(sender.store, await firstOn(sender));
  expect(await countsOn(sender)).toEqual([0]);
  await syncAll(sender, second, desk);
  expect(await countsOn(sender, second, desk)).toEqual([0, 0, 0]);
  await undo();
  await syncAll(sender, second, desk);
  expect(await countsOn(sender, second, desk)).toEqual([1, 1, 1]);
});

test("discarding a file that the server refused can be undone", async () => {
  const { state } = (await Phone.of(await newVet(server))).store;
  const file = { bytes: new Uint8Array([1, 2, 3]), type: "image/png" };
  const { uri, steps } = attachFile(state, file);
  await state.commit(steps);
  const undo = await discardUpload(state, state.uploads.items[0]);
  expect(state.uploads.size).toBe(0);
  await undo();
  expect([state.uploads.items, await readFile(state, {}, uri, "full")]).toMatchObject([[{ uri }], file]);
});

test("cash that two people settle from one card with no signal is counted once", async () => {
  const vet = await newVet(server);
  const { clientId } = await vet.treatHorse();
  const phones = [await Phone.of(vet), await Phone.of(vet)];
  const draft = draftInvoice(clientId, await phones[0].store.list("charge", UNBILLED));
  await phones[0].save(draft);
  await syncAll(...phones);
  for (const phone of phones)
    await phone.save(create("payment", { invoiceId: draft.payload.id, clientId, amount: "193.60", method: "cash" }));
  await syncAll(...phones);
  for (const phone of phones) {
    const item = await firstOn(phone);
    await settle(phone.store, item, () => (read) => settleExtra(read, item.op.payload, "kept"));
  }
  await syncAll(...phones);
  expect(await vet.all("credit")).toMatchObject([{ amount: "193.60" }]);
  expect((await firstOn(phones[1])).problems).toMatchObject([{ code: "already_resolved" }]);
});

test("a card names the horse and the time of an appointment, and the horse even once it is deleted", async () => {
  const vet = await newVet(server);
  const { horseId } = await vet.treatHorse();
  const id = await vet.create("appointment", {
    horseId,
    start: "2099-05-04T08:00:00Z",
    durationMin: 30,
    type: "Revisión",
  });
  const phone = await Phone.of(vet);
  const [appointment] = await phone.store.list("appointment", horseGroup(horseId));
  await phone.save(remove("appointment", appointment));
  await vet.update("appointment", id, { durationMin: 45 });
  const titleOf = async () =>
    (await phone.sync(), await describeAct((await cardsOn(phone))[0], inSpanish(phone))).title;
  expect(await titleOf()).toMatch(/^Cita · Revisión · Faraón · .*2099 10:00$/);
  await vet.write("delete", "appointment", { id });
  expect(await titleOf()).toBe("Cita · Faraón");
});

test("a card is drawn for an op that was refused for nonsense", async () => {
  const vet = await newVet(server);
  const payload = {
    name: { a: [[]] },
    start: "2027-99-99T99:00:00Z",
    vatRate: "mucho",
    horseId: [7],
    birthDate: "0000-99-99",
  };
  await vet.attempt("create", "appointment", payload, { actId: randomUUID(), stamp: 1e300 });
  const phone = await Phone.of(vet);
  const [card] = await cardsOn(phone);
  expect((await describeAct(card, inSpanish(phone))).title).toMatch(/^Cita/);
  expect((await describeOp(card.items[0], inSpanish(phone))).title).toMatch(/^Cita/);
  expect(card.items[0].op.stamp).toBeLessThanOrEqual(Date.now());
});

test("the server keeps a bounded number of one member's acts, and the rest stay on their device", async () => {
  const vet = await newVet(server);
  const refused = (name = "") => op("create", "yard", { id: randomUUID(), name }, { actId: randomUUID() });
  const large = await vet.push(...[1, 2, 3].map(() => refused("x".repeat(1_900_000))));
  expect(large.map(({ keptAs }) => Boolean(keptAs))).toEqual([true, true, false]);
  await vet.push(...Array.from({ length: MOST_KEPT.acts }, () => refused()));
  expect(await vet.all("refusedAct")).toHaveLength(MOST_KEPT.acts);

  const id = await vet.create("yard", { name: "Finca" });
  const phone = await Phone.of(vet);
  await phone.save(update("yard", await phone.store.get("yard", id), { name: "Mía" }));
  await vet.write("delete", "yard", { id });
  await syncAll(phone);
  expect(await countsOn(phone)).toEqual([MOST_KEPT.acts + 1]);
});

test("an act that a restored backup lacks stays on its sender's device", async () => {
  const { vet, sender } = await refusedService();
  const { db } = server.services;
  for (const table of ["records", "record_groups"])
    await db.deleteFrom(table).where("clinic_id", "=", vet.clinicId).where("entity", "=", "refusedAct").execute();
  await markRestored(server.services);
  await syncAll(sender);
  expect(await countsOn(sender)).toEqual([1]);
});

test("an erasure reaches refused acts and deleted records, and a member's own data lists their refused acts", async () => {
  const { vet, staff, desk } = await refusedService();
  const clientId = await vet.create("client", { name: "Rosa Inventada", phone: "600111222" });
  await staff.attempt("update", "client", { id: clientId, email: "SECRET-no-es-un-correo" }, { actId: randomUUID() });
  const horseId = await vet.create("horse", { name: "Sol", clientId, warnings: "SECRET 600111222" });
  await syncAll(desk);
  await vet.write("delete", "horse", { id: horseId });
  await vet.ok("POST", `/clients/${clientId}/erasure`, {});
  await syncAll(desk);
  expect(desk.storage.text).not.toContain("SECRET-no");
  expect(await vet.attempt("restore", "horse", { id: horseId })).toBe("required");

  expect((await staff.ok("GET", "/me/export")).refusedChanges).toHaveLength(1);
  await staff.ok("POST", "/me/erasure", { password: PASSWORD });
  expect(await vet.all("refusedAct")).toMatchObject([{ userName: "—" }]);
});

test("an erasure reaches the duplicates that were merged into the client, and late edits of them", async () => {
  const vet = await newVet(server);
  const ids = [];
  for (const name of ["Rosa SECRET", "Rosita SECRET", "Ros SECRET"])
    ids.push(await vet.create("client", { name, address: `Calle ${name}` }));
  const edit = (fields) => vet.attempt("update", "client", { id: ids[2], ...fields }, { actId: randomUUID() });
  expect(await edit({ address: "Calle SECRET 2", taxId: "1" })).toBe("invalid_tax_id");
  for (const at of [1, 0])
    await vet.ok("POST", "/merges", { entity: "client", keptId: ids[at], mergedId: ids[at + 1] });
  await vet.ok("POST", `/clients/${ids[0]}/erasure`, {});
  expect(await edit({ address: "Calle SECRET 3" })).toBe("client_erased");
  expect((await vet.pull()).changes.filter(({ data }) => JSON.stringify(data).includes("SECRET"))).toEqual([]);
});

test("undoing a discard does not list again an act that a colleague has retried", async () => {
  const { vet, second, desk } = await refusedService();
  const undo = await dismiss(second.store, await firstOn(second));
  await undo();
  await resend(desk.store, await firstOn(desk));
  await syncAll(desk, second);
  expect([await vet.all("refusedAct"), await countsOn(desk, second)]).toEqual([[], [0, 0]]);
});

describe("two fields clash, and each person wins one", () => {
  async function clash() {
    const vet = await newVet(server);
    const { horseId } = await vet.treatHorse();
    const phone = await Phone.of(vet);
    await vet.attempt("update", "horse", { id: horseId, coat: "Suya" }, { stamp: 1 });
    await phone.save(update("horse", await phone.store.get("horse", horseId), { breed: "Mía", coat: "Mía" }));
    await vet.attempt("update", "horse", { id: horseId, breed: "Suya" }, { stamp: Date.now() + 50 });
    await new Promise((resolve) => setTimeout(resolve, 5));
    await phone.sync();
    const horse = async () => (await syncAll(phone), vet.find("horse", horseId));
    return { vet, phone, item: await firstOn(phone), horse };
  }

  test("each value is under its author", async () => {
    const { phone, item } = await clash();
    expect((await describeOp(item, inSpanish(phone))).rows).toMatchObject([
      { field: "coat", texts: ["Mía", "Suya"], standing: 0 },
      { field: "breed", texts: ["Mía", "Suya"], standing: 1 },
    ]);
  });

  test.each([
    ["mine", resend, { breed: "Mía", coat: "Mía" }],
    ["theirs", resendTheirs, { breed: "Suya", coat: "Suya" }],
    ["what stands", dismiss, { breed: "Suya", coat: "Mía" }],
  ])("choosing %s gives just that", async (_, choose, expected) => {
    const { phone, item, horse } = await clash();
    await choose(phone.store, item);
    expect(await horse()).toMatchObject(expected);
    expect(await countsOn(phone)).toEqual([0]);
  });

  test("the replaced value is still reviewed if another device resolves the one that lost", async () => {
    const { vet, phone } = await clash();
    const other = await Phone.of(vet);
    await dismiss(other.store, await firstOn(other));
    await syncAll(other, phone);
    expect(phone.review).toMatchObject([{ replaced: { coat: "Suya" }, lost: undefined }]);
  });
});

describe("a colleague saves an allergy while a form is open", () => {
  async function openForm() {
    const vet = await newVet(server);
    const { horseId } = await vet.treatHorse();
    const phone = await Phone.of(vet);
    const editOf = async (values) => ({
      act: [update("horse", await phone.store.get("horse", horseId), values)],
      typed: Object.keys(values),
    });
    const open = async () => {
      const form = new ShownRecords(phone.store, `horse/${horseId}`);
      await form.look(await editOf({}));
      form.followOwnEdits();
      return form;
    };
    const save = async (form, values) => {
      await phone.store.save(await form.writesOf(await editOf(values)));
      await phone.sync();
      return vet.find("horse", horseId);
    };
    const colleague = () =>
      vet.update("horse", horseId, { warnings: "Alérgico a la penicilina" }).then(() => phone.sync());
    return { phone, form: await open(), open, editOf, save, colleague };
  }
  const REVIEWED = [{ replaced: { warnings: "Alérgico a la penicilina" } }];

  test("saving another warning puts the allergy in review", async () => {
    const { phone, form, save, colleague } = await openForm();
    await colleague();
    await save(form, { warnings: "Muerde" });
    expect(phone.review).toMatchObject(REVIEWED);
  });

  test("so does a draft that was typed before the allergy and restored after it", async () => {
    const { phone, form, open, editOf, save, colleague } = await openForm();
    const kept = JSON.stringify(await form.look(await editOf({ warnings: "Muerde" })));
    await colleague();
    const reopened = await open();
    reopened.resume(JSON.parse(kept));
    await save(reopened, { warnings: "Muerde" });
    expect(phone.review).toMatchObject(REVIEWED);
  });

  test("a form that saves all its fields leaves the allergy alone", async () => {
    const { phone, form, save, colleague } = await openForm();
    await colleague();
    expect(await save(form, { warnings: "", coat: "Torda" })).toMatchObject({
      warnings: "Alérgico a la penicilina",
      coat: "Torda",
    });
    expect(phone.review).toEqual([]);
  });

  test("the user's own edit from another screen is no clash", async () => {
    const { phone, form, editOf, save } = await openForm();
    await phone.store.save((await editOf({ warnings: "Cocea" })).act);
    await phone.sync();
    expect([(await save(form, { warnings: "Muerde" })).warnings, phone.review]).toEqual(["Muerde", []]);
  });
});
