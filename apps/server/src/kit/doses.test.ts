import { keepBothServices, unsettledTwins } from "@equine/domain/billing/charges/twins";
import { draftInvoice } from "@equine/domain/billing/invoices/drafts";
import { convertQuote } from "@equine/domain/billing/quotes/quotes";
import { derivedId, newId } from "@equine/domain/common/ids";
import { correctDose, undoDose } from "@equine/domain/kit/giving/correcting";
import { lineIdOf } from "@equine/domain/kit/giving/dose";
import { giveMedicines } from "@equine/domain/kit/giving/giving";
import { voidPrescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { treatmentsOfHorse } from "@equine/domain/kit/queries";
import { correctCount } from "@equine/domain/kit/stock/stock";
import { horseGroup, UNBILLED } from "@equine/domain/model/groups";
import { restore, update } from "@equine/domain/model/writes";
import { undoService } from "@equine/domain/visits/correcting";
import { newEntry, recordEntry } from "@equine/domain/visits/visitWork";
import { afterEach, describe, expect, test } from "vitest";
import { faultsOnServer } from "../../testing/books";
import { op } from "../../testing/client";
import { Phone } from "../../testing/phone";
import { useServer } from "../../testing/useServer";
import { stockedClinic } from "./testing/stockedClinic";

const server = useServer();
afterEach(async () => expect(await faultsOnServer(server)).toEqual([]));
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

async function twoPhones(options) {
  const kit = await stockedClinic(server, options);
  const { vet, horseId, kitItemId } = kit;
  const phones = [await Phone.of(vet), await Phone.of(vet)];
  const quantities = async (entity) => (await vet.all(entity)).map(({ qty }) => qty);
  return {
    ...kit,
    phones,
    give: ({ store }, qty, at = minutesAgo(0)) =>
      store.save((read) => giveMedicines(read, { horseIds: [horseId], at, uses: [{ kitItemId, qty, series: "K7" }] })),
    doseOn: async ({ store }) => (await treatmentsOfHorse(store, horseId))[0],
    async sync(order = phones) {
      for (const phone of [...order, ...order]) await phone.sync();
      for (const phone of phones) await phone.expectToEqualServer();
    },
    books: async () => ({
      stock: (await vet.find("kitItem", kitItemId)).qty,
      given: await quantities("treatment"),
      charged: await quantities("charge"),
      prescribed: (await vet.all("prescription")).flatMap(({ medicines }) => medicines.map(({ qty }) => qty)),
    }),
  };
}

const booksOf = (qty) => ({
  stock: 100 - (qty ?? 0),
  ...Object.fromEntries(["given", "charged", "prescribed"].map((part) => [part, qty ? [qty] : []])),
});
const codesOn = (phone) => phone.review.flatMap(({ problems }) => problems.map(({ code }) => code));
const invoiceOn = async ({ store }, clientId) =>
  store.save([draftInvoice(clientId, await store.list("charge", UNBILLED))]);

test("an offline undo of a dose that a colleague has invoiced is refused whole", async () => {
  const { phones, give, sync, doseOn, books, clientId } = await twoPhones();
  await give(phones[0], "10");
  await sync();
  await invoiceOn(phones[0], clientId);
  await phones[1].save(...undoDose(await doseOn(phones[1])));
  await sync();
  expect(await books()).toEqual(booksOf(10));
  expect(codesOn(phones[1])).toEqual(["already_invoiced"]);
});

const CHANGES = {
  two: (store, dose) => correctDose(store, dose, { qty: "2" }),
  three: (store, dose) => correctDose(store, dose, { qty: "3" }),
  undo: (_, dose) => undoDose(dose),
  "undo and restore": (_, dose) => [...undoDose(dose), restore("treatment", dose)],
};

test.each([
  ["two", "three", 3],
  ["two", "undo", 2],
  ["undo", "three", undefined],
  ["undo", "undo", undefined],
  ["undo and restore", "three", 3],
])("one offline phone's %s and then another's %s leave every part at %s", async (first, second, qty) => {
  const { phones, give, sync, doseOn, books } = await twoPhones();
  await give(phones[0], "12");
  await sync();
  phones[0].clockError = -1000;
  for (const [index, change] of [first, second].entries())
    await phones[index].store.save(await CHANGES[change](phones[index].store, await doseOn(phones[index])));
  await sync();
  expect(await books()).toEqual(booksOf(qty));
});

test.each([
  ["the dose", [0, 1]],
  ["the count", [1, 0]],
])(
  "of 230 ml an offline phone gives 30 and another counts 200, which stands when %s arrives first",
  async (_, order) => {
    const { phones, give, sync, books, kitItemId } = await twoPhones({ item: { qty: 230 } });
    await give(phones[0], "30", minutesAgo(60));
    await phones[1].save(...correctCount(await phones[1].store.get("kitItem", kitItemId), 200));
    await sync(order.map((index) => phones[index]));
    expect((await books()).stock).toBe(200);
    expect(phones.flatMap(codesOn)).toEqual([]);
  },
);

test("two offline phones that void one prescription and correct its dose leave one new draft", async () => {
  const { vet, phones, horseId, give, doseOn, sync, books } = await twoPhones();
  const paperOn = async ({ store }) => (await store.list("prescription", horseGroup(horseId)))[0];
  await give(phones[0], "12");
  await phones[0].save(update("prescription", await paperOn(phones[0]), { status: "issued", externalRef: "R-1" }));
  await sync();
  for (const [index, phone] of phones.entries()) {
    await phone.save(voidPrescription(await paperOn(phone), `2027-01-0${index + 1}`, `Error ${index + 1}`));
    const dose = await doseOn(phone);
    await phone.store.save((read) => correctDose(read, dose, { qty: "2" }));
  }
  await sync();
  expect(await books()).toMatchObject({ stock: 98, given: [2], charged: [2] });
  expect((await vet.all("prescription")).map(({ status }) => status).sort()).toEqual(["draft", "issued"]);
  expect(phones.flatMap(codesOn)).not.toContain("unchangeable");
});

test.each([0, 1])(
  "a vaccine moved on one offline phone and its service removed on another go whole (%i first)",
  async (first) => {
    const { vet, phones, horseId, clientId, kitItemId, doseOn, sync, books } = await twoPhones();
    const itemId = await vet.create("catalogItem", { name: "Gripe", prices: ["38"], fulfils: ["influenza"] });
    const otherId = await vet.create("horse", { name: "Duquesa", clientId });
    await sync();
    const entry = newEntry(itemId, [horseId], [{ kitItemId, qty: "1", series: "K7" }]);
    await phones[0].store.save((read) => recordEntry(read, entry, { at: minutesAgo(0) }));
    await sync();
    const dose = await doseOn(phones[0]);
    await phones[0].store.save((read) => correctDose(read, dose, { horseId: otherId }));
    await phones[1].store.save(undoService(await vet.find("serviceLine", dose.serviceLineId)));
    await sync(first ? phones.toReversed() : phones);
    const moved = { stock: 99, given: [1], charged: [1, 1], prescribed: [1] };
    expect(await books()).toEqual(first ? booksOf(undefined) : moved);
    expect((await vet.all("protocol")).map((each) => each.horseId)).toEqual(first ? [] : [otherId]);
    expect(phones[1 - first].review).not.toEqual([]);
  },
);

test("a buyer's quote that is invoiced with no signal leaves the horse's owner owing nothing", async () => {
  const { vet, phones, horseId, productId, sync } = await twoPhones();
  const usualMedicines = [{ productId, qty: 2 }];
  const catalogItemId = await vet.create("catalogItem", { name: "Sedación", prices: ["38"], usualMedicines });
  const clientId = await vet.create("client", { name: "Compradora" });
  const id = await vet.create("quote", { clientId, status: "approved", lines: [{ horseId, catalogItemId }] });
  await sync();
  const quote = await vet.find("quote", id);
  await phones[0].store.save((read) => convertQuote(read, quote, newId(), minutesAgo(0)));
  await sync();
  expect(await vet.all("charge")).toMatchObject([{ clientId }, { clientId }]);
  expect(await vet.all("invoice")).toMatchObject([{ clientId, base: "38.00" }]);
});

test("a dose given after an offline count comes off that count", async () => {
  const { phones, give, sync, books, kitItemId } = await twoPhones({ item: { qty: 230 } });
  await phones[1].save(...correctCount(await phones[1].store.get("kitItem", kitItemId), 200));
  await give(phones[0], "30", minutesAgo(-1));
  await sync();
  expect((await books()).stock).toBe(170);
});

test.each([
  [
    "empties the batch",
    ({ vet, kitItemId }) => vet.create("kitMovement", { kitItemId, reason: "waste", qty: 100 }),
    "not_enough_stock",
  ],
  [
    "finds it expired",
    ({ vet, kitItemId }) => vet.update("kitItem", kitItemId, { expiry: "2020-01-31" }),
    "batch_expired",
  ],
  [
    "bars the drug",
    ({ vet, productId }) => vet.update("product", productId, { foodClass: "food_barred" }),
    "exclusion_first",
  ],
  [
    "restricts it",
    ({ vet, productId }) => vet.update("product", productId, { antibioticClass: "ema_b" }),
    "antibiotic_reason",
  ],
])("a dose lands and is flagged when a colleague %s", async (_, change, code) => {
  const kit = await twoPhones();
  await kit.give(kit.phones[0], "10");
  await change(kit);
  await kit.sync();
  expect(await kit.books()).toMatchObject({ given: [10], charged: [10], prescribed: [10] });
  expect(codesOn(kit.phones[0])).toEqual([code]);
});

test("a dose takes the batch number that a colleague corrected meanwhile", async () => {
  const { vet, phones, give, sync, kitItemId } = await twoPhones();
  await give(phones[0], "10");
  await vet.update("kitItem", kitItemId, { batch: "L7" });
  await sync();
  expect(await vet.all("treatment")).toMatchObject([{ batch: "L7" }]);
  expect(await vet.all("prescription")).toMatchObject([{ medicines: [{ batch: "L7" }] }]);
});

test("undoing a barred dose leaves the exclusion that a merged record of the horse had", async () => {
  const { vet, horseId, kitItemId } = await stockedClinic(server, { product: { foodClass: "food_barred" } });
  await vet.create("kitMovement", { horseId, kitItemId, qty: 5, reason: "use" });
  const mergedId = await vet.create("horse", { name: "Copia", foodChain: "excluded" });
  await vet.ok("POST", "/merges", { entity: "horse", keptId: horseId, mergedId });
  expect(await vet.attempt("delete", "treatment", { id: (await vet.all("treatment"))[0].id })).toBe("sent");
  expect((await vet.find("horse", horseId)).foodChain).toBe("excluded");
});

describe("a service that two offline phones add by hand", () => {
  async function twins() {
    const kit = await twoPhones();
    const itemId = await kit.vet.create("catalogItem", { name: "Sedación", prices: ["40"] });
    const entry = newEntry(itemId, [kit.horseId], [{ kitItemId: kit.kitItemId, qty: "1" }]);
    const add = ({ store }) => store.save((read) => recordEntry(read, entry, { at: minutesAgo(0) }));
    await kit.sync();
    for (const phone of kit.phones) await add(phone);
    await kit.sync();
    const [{ twin }] = await unsettledTwins(kit.phones[0].store);
    return { ...kit, twin, add };
  }

  test("cannot be invoiced until the copy is removed, with its dose", async () => {
    const { vet, phones, sync, books, twin, clientId } = await twins();
    expect(codesOn(phones[1])).toContain("twin_service");
    await expect(invoiceOn(phones[0], clientId)).rejects.toThrow("twin_service");
    const request = { id: newId(), clientId, serviceLineIds: [twin.id] };
    expect((await vet.call("POST", "/invoices", request)).body.code).toBe("twin_service");
    await phones[0].save(...undoService(twin));
    await invoiceOn(phones[0], clientId);
    await sync();
    expect((await books()).stock).toBe(99);
    expect(await vet.all("invoice")).toMatchObject([{ base: "41.50" }]);
  });

  test("is charged twice if it was done twice, and a third added in sight of both is not flagged", async () => {
    const { vet, phones, sync, twin, add, clientId } = await twins();
    await phones[0].save(...keepBothServices(twin));
    await add(phones[0]);
    await invoiceOn(phones[0], clientId);
    await sync();
    expect(await vet.all("invoice")).toMatchObject([{ base: "124.50" }]);
  });
});

describe("records that a script or the first release sends", () => {
  test.each([
    ["kitMovement", { reason: "use" }],
    ["treatment", {}],
  ])("a bare %s of a barred drug is a whole act", async (entity, fields) => {
    const { vet, horseId, kitItemId, books } = await twoPhones({ product: { foodClass: "food_barred" } });
    await vet.push(op("create", entity, { id: newId(), horseId, kitItemId, qty: 5, ...fields }));
    expect(await books()).toEqual(booksOf(5));
    const [dose] = await vet.all("treatment");
    expect(dose).toMatchObject({ drug: "Flunixino", dose: "5 ml", batch: "L1", withdrawalDays: 10 });
    expect((await vet.find("horse", horseId)).foodChain).toBe("excluded");
    expect(await vet.attempt("delete", "treatment", { id: dose.id })).toBe("sent");
    expect(await books()).toEqual(booksOf(undefined));
    expect((await vet.find("horse", horseId)).foodChain).toBe("unknown");
  });

  test("a dose sent as four loose ops lands once, follows a correction, and is undone by four more", async () => {
    const { vet, horseId, kitItemId, productId, books } = await twoPhones();
    const [id, prescriptionId, at] = [newId(), newId(), minutesAgo(5)];
    const given = { drug: "Flunixino", dose: "12 ml", qty: 12, unit: "millilitres", batch: "L1" };
    const days = { startDate: at.slice(0, 10), endDate: at.slice(0, 10) };
    const send = async (...ops) => (await vet.push(...ops)).map(({ state }) => state);
    const medicines = [{ ...given, days: 1, treatmentId: id }];
    expect(
      await send(
        op("create", "treatment", { id, horseId, ...given, ...days, productId, kitItemId, prescriptionId }),
        op("create", "kitMovement", {
          id: derivedId("dose", id),
          kitItemId,
          horseId,
          qty: 12,
          reason: "use",
          at,
          treatmentId: id,
        }),
        op("create", "serviceLine", {
          id: lineIdOf(id),
          horseId,
          name: "Flunixino",
          qty: 12,
          unitPrice: "1.5",
          vatRate: "0.21",
          at,
        }),
        op("create", "prescription", {
          id: prescriptionId,
          horseId,
          treatmentId: id,
          at,
          supply: "from_kit",
          medicines,
        }),
      ),
    ).toEqual(Array(4).fill("sent"));
    expect(await books()).toEqual(booksOf(12));
    await vet.update("serviceLine", lineIdOf(id), { qty: 2 });
    expect(await books()).toEqual(booksOf(2));
    const taken = (await vet.all("kitMovement")).find(({ qty }) => qty === 2);
    const undo = {
      id: derivedId("undo", taken.id),
      kitItemId,
      horseId,
      qty: 2,
      reason: "undo_out",
      reversesId: taken.id,
    };
    expect(
      await send(
        op("delete", "serviceLine", { id: lineIdOf(id) }),
        op("create", "kitMovement", undo),
        op("delete", "treatment", { id }),
        op("delete", "prescription", { id: prescriptionId }),
      ),
    ).toEqual(Array(4).fill("sent"));
    expect(await books()).toEqual(booksOf(undefined));
  });
});
