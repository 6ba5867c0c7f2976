// An act lands whole or not at all.
import { randomUUID } from "node:crypto";
import { UNBILLED } from "@equine/domain/model/groups";
import { asAct, create, separately } from "@equine/domain/model/writes";
import { findStop } from "@equine/domain/schedule/stops";
import { startUnbookedVisit } from "@equine/domain/visits/starting";
import { completeVisit } from "@equine/domain/visits/visits";
import { newEntry } from "@equine/domain/visits/visitWork";
import { MOST_OPS_PER_PUSH } from "@equine/sync/protocol";
import fc from "fast-check";
import { expect, test } from "vitest";
import "../../../../packages/domain/testing/seeded";
import { newVet, op } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { stockedClinic } from "../kit/testing/stockedClinic";

const server = useServer();

const yard = (name, extra, fields) => op("create", "yard", { id: randomUUID(), name, ...fields }, extra);
const codesOf = (results) => results.map(({ problems, state }) => problems?.[0].code ?? state);
const yardsOf = async (vet) => (await vet.all("yard")).map(({ name }) => name).sort();
const newAct = () => ({ actId: randomUUID() });

test("a refused act leaves no record, consequence, audit entry or field stamp, and its neighbours land", async () => {
  const vet = await newVet(server);
  const { horseId, lineId, clientId } = await vet.treatHorse();
  const standing = async () => (await vet.pull()).changes.filter(({ entity }) => !/^(yard|refusedAct)$/.test(entity));
  const before = await standing();
  const act = newAct();
  const results = await vet.push(
    yard("Antes"),
    op("update", "client", { id: clientId, name: "Otra" }, act),
    op("delete", "serviceLine", { id: lineId }, act),
    op("create", "serviceLine", { id: randomUUID(), horseId, name: "Cura", unitPrice: "9", vatRate: "0.21" }, act),
    op("create", "timelineEntry", { id: randomUUID(), horseId: randomUUID() }, act),
    yard("Después"),
  );
  expect(codesOf(results)).toEqual(["sent", ...Array(3).fill("act_refused"), "missing_reference", "sent"]);
  expect(await standing()).toEqual(before);
  expect(await yardsOf(vet)).toEqual(["Antes", "Después"]);
  expect(await vet.attempt("update", "client", { id: clientId, name: "Vieja" }, { stamp: 1 })).toBe("sent");
});

test.each([
  ["no payload", { payload: undefined }],
  ["an unknown entity", { entity: "unicorn" }],
  ["an unknown kind", { op: "upsert" }],
  ["no id", { id: undefined }],
])("an op with %s takes its act with it, also on a replay and when sent again without it", async (_, damage) => {
  const vet = await newVet(server);
  const act = newAct();
  const ops = [yard("Uno", act), yard("Suelta"), { ...yard("Dos", { actId: act.actId.toUpperCase() }), ...damage }];
  const results = await vet.push(...ops);
  expect(results.map(({ state }) => state)).toEqual(["conflict", "sent", "conflict"]);
  expect(await vet.push(...ops)).toEqual(results);
  expect(codesOf(await vet.push(ops[0], yard("Tres", act)))).toEqual(["act_refused", "act_refused"]);
  expect([await yardsOf(vet), await vet.all("refusedAct")]).toEqual([["Suelta"], []]);
});

test("however acts are mixed in a push, each lands whole or not at all, and a replay changes nothing", async () => {
  const vet = await newVet(server);
  const part = fc.record({ act: fc.nat(3), fault: fc.constantFrom("", "", "", "", "refused", "malformed") });
  await fc.assert(
    fc.asyncProperty(fc.array(part, { minLength: 1, maxLength: 10 }), async (parts) => {
      const acts = [{}, newAct(), newAct(), newAct()];
      const ops = parts.map(({ act, fault }) => ({
        ...yard(fault === "refused" ? "" : "Finca", acts[act]),
        ...(fault === "malformed" && { op: "nothing" }),
      }));
      const lands = parts.map(
        (one) => !parts.some((other) => other.fault && (one.act ? other.act === one.act : other === one)),
      );
      const results = await vet.push(...ops);
      expect(results.map(({ state }) => state === "sent")).toEqual(lands);
      expect(await vet.push(...ops)).toEqual(results);
      const stored = new Set((await vet.all("yard")).map(({ id }) => id));
      expect(ops.map(({ payload }) => stored.has(payload.id))).toEqual(lands);
    }),
    { numRuns: 40 },
  );
});

test.each([false, true])("mixed acts that need each other's records land (beside a refused one: %s)", async (fails) => {
  const vet = await newVet(server);
  const [outer, inner, first, second] = [newAct(), newAct(), randomUUID(), randomUUID()];
  const results = await vet.push(
    op("create", "yard", { id: first, name: "Una" }, outer),
    op("create", "yard", { id: second, name: "Otra" }, inner),
    op("create", "horse", { id: randomUUID(), name: "Luna", yardId: fails ? second : first }, inner),
    yard(fails ? "" : "Tercera", newAct()),
    op("create", "horse", { id: randomUUID(), name: "Sol", yardId: second }, outer),
  );
  expect(codesOf(results)).toEqual(["sent", "sent", "sent", fails ? "required" : "sent", "sent"]);
});

test("an op that may wait alone is refused without its act, and never lands without it", async () => {
  const vet = await newVet(server);
  const [one, other] = [newAct(), newAct()];
  const results = await vet.push(
    yard("", { ...one, alone: true }),
    yard("Queda", one),
    yard("Se va", { ...other, alone: true }),
    yard("", other),
  );
  expect(codesOf(results)).toEqual(["required", "sent", "act_refused", "required"]);
  expect(await yardsOf(vet)).toEqual(["Queda"]);
});

test("no push splits an act, and an act that no push could hold is refused at entry", async () => {
  const vet = await newVet(server);
  const phone = await Phone.of(vet);
  const yards = (count) => Array.from({ length: count }, () => create("yard", { name: "Finca" }));
  await expect(phone.store.save(yards(MOST_OPS_PER_PUSH + 1))).rejects.toThrow("act_too_large");
  expect(phone.store.state.queue.size).toBe(0);

  await phone.store.save([...yards(1), ...asAct(yards(600)), ...yards(450)]);
  await phone.store.save(separately(yards(3)));
  const pushed = [];
  phone.line = (call, _, body) => (body?.ops && pushed.push(body.ops.length), call());
  await phone.sync();
  expect(pushed).toEqual([451, 603]);
});

test("a visit that gives three medicines to each of 60 horses saves at once and lands", async () => {
  const { vet, clientId, yardId, kitItemId } = await stockedClinic(server, { item: { qty: 1000 } });
  const ids = Array.from({ length: 60 }, () => randomUUID());
  await vet.push(...ids.map((id, at) => op("create", "horse", { id, name: `Caballo ${at}`, clientId, yardId })));
  const items = [];
  for (const name of ["Una", "Dos", "Tres"]) items.push(await vet.create("catalogItem", { name, prices: ["10"] }));
  const phone = await Phone.of(vet);
  const { store } = phone;
  const at = new Date().toISOString();
  const { visitId, writes } = startUnbookedVisit(await Promise.all(ids.map((id) => store.get("horse", id))), at);
  await store.save(writes);
  const services = items.map((itemId) => newEntry(itemId, ids, [{ kitItemId, qty: "1" }]));
  const sheet = { services, fees: [], sharing: "byOwner" };
  await store.save(completeVisit.bind(null, store, await findStop(store, visitId, at), sheet, { visitId, at }));
  await phone.sync();
  expect(phone.review).toEqual([]);
  expect(await store.list("charge", UNBILLED)).toHaveLength(360);
  expect((await vet.find("kitItem", kitItemId)).qty).toBe(820);
});

test("an act that lands with a flag is sent whole, and the flagged op says why", async () => {
  const vet = await newVet(server);
  const chipNo = "724015000000001";
  await vet.create("horse", { name: "Luna", chipNo });
  const act = newAct();
  const ops = [yard("Norte", act), op("create", "horse", { id: randomUUID(), name: "Otra", chipNo }, act)];
  const verdicts = [{ state: "sent" }, { state: "sent", applied: true, problems: [{ code: "stored_without_chip" }] }];
  expect(await vet.push(...ops)).toMatchObject(verdicts);
  expect(await vet.push(...ops)).toMatchObject(verdicts);
  expect(await vet.all("refusedAct")).toHaveLength(1);
});
