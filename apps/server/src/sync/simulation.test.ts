import { draftInvoice, unbilledWork } from "@equine/domain/billing/invoices/drafts";
import { Refusal } from "@equine/domain/common/refusal";
import { DAY_MS } from "@equine/domain/common/time";
import { horseGroup, UNPAID } from "@equine/domain/model/groups";
import { create, remove, update } from "@equine/domain/model/writes";
import { World } from "@equine/domain/sample/world";
import { ApiError } from "@equine/sync/transport";
import { expect, test } from "vitest";
import { THOROUGH } from "../../../../packages/domain/testing/thorough";
import { CLIENT, newVet } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { ON_POSTGRES } from "../../testing/server";
import { useServer } from "../../testing/useServer";

const FIRST_SEED = Number(process.env.SIMULATION_FROM ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? (THOROUGH && !ON_POSTGRES ? 200 : 20));
const STEPS = 40;

const server = useServer();

/** Each returns the writes for one random act, from what this phone can see. */
const ACTS = [
  ({ unique, clientId }) => [create("horse", { name: unique, clientId })],
  ({ horse, unique, dice }) => [update("horse", horse, { [dice.pick(["breed", "coat"])]: unique })],
  ({ horse, unique }) => [update("horse", horse, { breed: unique })],
  ({ horse, unique }) => [create("timelineEntry", { horseId: horse.id, text: unique })],
  ({ note, unique }) => note && [update("timelineEntry", note, { text: unique })],
  ({ note, horses, dice }) => note && [update("timelineEntry", note, { horseId: dice.pick(horses).id })],
  ({ note }) => note && [update("timelineEntry", note, { vetOnly: !note.vetOnly })],
  ({ note }) => note && [remove("timelineEntry", note)],
  ({ horse, unique }) => [create("serviceLine", { horseId: horse.id, name: unique, unitPrice: "10", vatRate: "0.21" })],
  async ({ store }) => (await unbilledWork(store)).map(({ clientId, charges }) => draftInvoice(clientId, charges)),
  async ({ store, clientId }) =>
    (await store.list("invoice", UNPAID)).map(({ id }) =>
      create("payment", { invoiceId: id, clientId, amount: "7", method: "cash" }),
    ),
];

async function simulate(seed) {
  const dice = new World({ seed: seed * 7919 });
  const vet = await newVet({ ...server, inProcess: true });
  const clientId = await vet.create("client", CLIENT);
  const horseIds = [
    await vet.create("horse", { name: "Uno", clientId }),
    await vet.create("horse", { name: "Dos", clientId }),
  ];
  const staff = await vet.invite({ role: "staff", permissions: ["records", "billing"] });
  const owner = await vet.invite({ role: "owner", horseIds: [horseIds[0]], clientId });
  const phones = await Promise.all([vet, staff, owner].map((caller) => Phone.of(caller)));
  const saved = [];
  const verdicts = new Map();
  const overwritten = [];

  let stormy = true;
  const sometimes = (odds, error) => {
    if (stormy && dice.roll(odds) === 0) throw error;
  };
  for (const phone of phones) {
    phone.pageSize = dice.pick([9, 40, 5000]);
    phone.storage.beforeWrite = phone.storage.afterWrite = () => sometimes(25, new Error("killed"));
    phone.line = async (call, _, body) => {
      sometimes(10, new ApiError(0, { code: "unreachable" }));
      const reply = await call();
      for (const [at, verdict] of reply.results?.entries() ?? []) {
        verdicts.set(verdict.id, verdict);
        if (verdict.state === "sent" || verdict.applied) overwritten.push(body.ops[at].was);
      }
      sometimes(6, new ApiError(0, { code: "unreachable" }));
      return reply;
    };
  }

  async function act(phone, unique) {
    const { store } = phone;
    const horses = await store.list("horse");
    if (horses.length === 0) return;
    const horse = dice.pick(horses);
    const note = (await store.list("timelineEntry", horseGroup(horse.id)))[0];
    const before = new Set(store.state.queue.items);
    await store.save((await dice.pick(ACTS)({ store, dice, horses, horse, note, unique, clientId })) ?? []);
    saved.push(...store.state.queue.items.filter((queued) => !before.has(queued)).map(({ op }) => ({ op, phone })));
  }

  for (let step = 0; step < STEPS; step++) {
    const [phone, roll] = [dice.pick(phones), dice.roll(20)];
    try {
      if (roll < 10) await act(dice.pick(phones.slice(0, 2)), `value ${step}`);
      else if (roll < 16) await phone.sync();
      else if (roll === 16) await phone.restart();
      else if (roll === 17) phone.clockError = dice.pick([-365, -1, 0, 1, 365]) * DAY_MS;
      else if (roll === 18)
        await vet.ok("PUT", `/memberships/${owner.membershipId}`, {
          role: "owner",
          horseIds: horseIds.filter(() => dice.roll(2)),
          clientId: dice.pick([clientId, undefined]),
        });
      else
        await vet.ok("PUT", `/memberships/${staff.membershipId}`, {
          role: "staff",
          permissions: dice.pick([["records"], ["billing"], ["records", "billing"]]),
        });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.problems[0].code === "storage_failed") await Promise.all(phones.map((each) => each.restart()));
    }
  }

  stormy = false;
  for (const phone of [...phones, ...phones]) await phone.sync();
  for (const phone of phones) {
    expect(phone.store.state.queue.size).toBe(0);
    await phone.expectToEqualServer();
  }

  // A value that was saved on a phone is on the server, or in a review list, or someone who saw it changed it.
  const { changes } = await vet.pull();
  const kept = JSON.stringify([changes, phones.map(({ review }) => review), overwritten]);
  for (const { op, phone } of saved) {
    const verdict = verdicts.get(op.id);
    if (verdict.state === "conflict") expect(phone.review.map((item) => item.op.id)).toContain(op.id);
    for (const value of Object.values(op.payload)) if (/^value /.test(value)) expect(kept).toContain(`"${value}"`);
    if (verdict.state === "sent" && /payment|invoiceDraft|serviceLine/.test(op.entity))
      expect(changes.map(({ id }) => id)).toContain(op.payload.id);
  }
  const invoices = changes.filter(({ entity }) => entity === "invoice").map(({ data }) => data);
  const billed = invoices.flatMap(({ lines }) => lines.map(({ chargeId }) => chargeId));
  expect(new Set(billed).size).toBe(billed.length);
  expect(invoices.map(({ serial }) => serial).sort((a, b) => a - b)).toEqual(invoices.map((_, at) => at + 1));
  for (const { paid, total } of invoices) expect(Number(paid)).toBeLessThanOrEqual(Number(total));
}

test(
  `three devices end equal to the server, with nothing lost, over ${SEEDS} seeds`,
  { timeout: SEEDS * 5000 },
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      // Keeps a long run under the limit on sign-ups from one address.
      await server.services.db.deleteFrom("attempts").execute();
      await simulate(seed).catch((cause) => Promise.reject(new Error(`Seed ${seed} failed`, { cause })));
    }
  },
);
