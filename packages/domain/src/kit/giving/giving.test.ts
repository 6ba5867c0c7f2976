import { describe, expect, test } from "vitest";
import { LABEL, practiceWithKit } from "../../../testing/kit";
import { groupsReadFrom, outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { accountGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { prescribedGroup } from "../groups";
import { amendMedicine, prescribe } from "../prescriptions/prescribing";
import { packsOf, prescriberId, validUntil } from "../prescriptions/prescriptions";
import { doseFor } from "../products/medicine";
import { REPORTS } from "../reports/byKind";
import { undoMovement } from "../stock/stock";
import { correctDose, undoDose } from "./correcting";
import { giveMedicines } from "./giving";
import { waitsOf } from "./treatments";

const issue = async ({ practice, ofHorse }, more) =>
  practice.save([update("prescription", (await ofHorse("prescription"))[0], { status: "issued", ...more })]);

test("one save writes the movement, treatment, charge and prescription of each horse", async () => {
  const { practice, give, stock, ofHorse, horseId, home } = await practiceWithKit();
  const second = await practice.add("horse", { name: "Duquesa", ...home });
  expect(await outcomeOf(give({ qty: "51" }, [horseId, second.id]))).toBe("not_enough_stock");
  await give(
    [{ qty: "10,5" }, { qty: "20", handedOver: true, days: "3", dose: "5 ml cada 18 horas" }],
    [horseId, second.id],
  );
  expect(await stock()).toBe(39);
  expect(await ofHorse("treatment")).toMatchObject([
    { dose: "10,5 ml", batch: "L1", withdrawalDays: 10, endDate: "2027-04-24" },
    { endDate: "2027-04-26" },
  ]);
  const charges = await practice.list("charge", accountGroup(home.clientId));
  // What is handed over is a fifth of a 33.00 pack.
  expect(charges.map(({ net }) => net)).toEqual(["15.75", "6.60", "15.75", "6.60"]);
  expect(charges[0].vatRate).toBe("0.21");
  expect(await practice.list("prescription", prescribedGroup("2027-04"))).toMatchObject([
    { number: "K7-2704-001", status: "draft", supply: "from_kit", medicines: [{ qty: 10.5 }, { days: 3 }] },
    { number: "K7-2704-002", horseId: second.id },
  ]);
});

test("two phones that record one act under its key give one dose", async () => {
  const { practice, stock, horseId, kitItemId } = await practiceWithKit();
  const giving = { horseIds: [horseId], at: practice.now, key: "visit", uses: [{ kitItemId, qty: "10" }] };
  for (const writes of [await giveMedicines(practice, giving), await giveMedicines(practice, giving)])
    await practice.save(writes);
  expect(await stock()).toBe(90);
});

test("undoing a dose returns the stock and removes its charge and draft", async () => {
  const { practice, give, stock, ofHorse } = await practiceWithKit();
  await give({});
  await practice.save(undoDose((await ofHorse("treatment"))[0]));
  expect(await stock()).toBe(100);
  for (const entity of ["treatment", "serviceLine", "prescription"]) expect(await ofHorse(entity)).toEqual([]);
});

test("a restricted antibiotic asks for its reason, and a barred substance for the exclusion", async () => {
  const restricted = await practiceWithKit({ product: { antibioticClass: "ema_b" } });
  expect(await outcomeOf(restricted.give({}))).toBe("antibiotic_reason");
  expect(await outcomeOf(restricted.give({ justification: "Antibiograma 12" }))).toBe("accepted");
  const { practice, give, horseId } = await practiceWithKit({ product: { foodClass: "food_barred" } });
  expect(await outcomeOf(give({}))).toBe("exclusion_first");
  await give({ exclusionSigned: true });
  expect((await practice.get("horse", horseId)).foodChain).toBe("excluded");
});

test("the dose helper is exact", () => {
  expect(doseFor(1.1, 480, 50)).toEqual({ mg: 528, qty: 10.56 });
  expect(doseFor(0.0008, 50, 10)).toEqual({ mg: 0.04, qty: 0.004 });
});

test("food withdrawal and competition clearance are separate, and a missing figure is said to be missing", async () => {
  const kit = await practiceWithKit({ product: { competitionClass: "fei_controlled" }, horse: { competition: true } });
  const { practice, give, ofHorse, horseId } = kit;
  const waits = async (day) => waitsOf(await practice.get("horse", horseId), await ofHorse("treatment"), day);
  await give({});
  expect(await waits("2027-04-24")).toEqual({
    food: { until: "2027-05-04", unknown: false },
    competition: { unknown: true },
  });
  await practice.save(correctDose(practice, (await ofHorse("treatment"))[0], { clearanceDays: "12" }));
  expect(await waits("2027-05-05")).toEqual({ competition: { until: "2027-05-06", unknown: false } });
});

describe("prescriptions", () => {
  test("missing paperwork stops the issue and never the dose, and what is filled in is remembered", async () => {
    const kit = await practiceWithKit({ product: { withdrawalDays: null }, horse: { yardId: null } });
    const { practice, ofHorse } = kit;
    await kit.give({});
    const refusal = await issue(kit).catch((error) => error);
    expect(refusal.problems.map(({ code }) => code)).toEqual(["missing_rega", "missing_label"]);
    await practice.save([update("horse", await practice.get("horse", kit.horseId), kit.home)]);
    await practice.save(amendMedicine(practice, (await ofHorse("prescription"))[0], 0, { withdrawalDays: "0" }));
    await issue(kit);
    expect((await practice.get("product", kit.productId)).withdrawalDays).toBe(0);
    expect((await ofHorse("prescription"))[0].parties).toMatchObject({
      regaCode: "ES410000000001",
      licenceNo: "4100987",
    });
    expect(await outcomeOf(issue(kit, { indication: "Otra" }))).toBe("prescription_closed");
  });

  test("a number that a phone repeats is replaced at sync, and the prescription is kept", async () => {
    const { practice, give, ofHorse, horseId } = await practiceWithKit();
    await give({});
    const repeat = () => practice.add("prescription", { horseId, series: "K7", number: "K7-2704-001" });
    expect(await outcomeOf(repeat())).toBe("prescription_number_taken");
    practice.moment = "sync";
    await repeat();
    expect((await ofHorse("prescription")).map(({ number }) => number)).toEqual(["K7-2704-001", "K7-2704-002"]);
  });

  test("a narcotic takes the pad's number, and only a prescriber issues", async () => {
    const kit = await practiceWithKit({ product: { narcotic: true } });
    await kit.give({});
    expect(await outcomeOf(issue(kit))).toBe("narcotic_needs_pad");
    const vet = kit.practice.viewer;
    kit.practice.viewer = { ...vet, role: "staff", permissions: ["records"] };
    expect(await outcomeOf(issue(kit, { externalRef: "T-1" }))).toBe("forbidden");
    kit.practice.viewer = vet;
    expect(await outcomeOf(issue(kit, { externalRef: "T-1" }))).toBe("accepted");
  });

  test("several medicines go on one, and an antibiotic cuts its validity to five days from its issue", async () => {
    const { practice, horseId, productId, ofHorse } = await practiceWithKit();
    const base = { horse: await practice.get("horse", horseId), prescriptionId: newId(), today: "2027-04-24" };
    const add = async (product) => {
      await practice.save(prescribe(practice, { ...base, product, typed: { dose: "10 ml", days: "5", qty: "150" } }));
      return (await ofHorse("prescription"))[0];
    };
    const first = await add(await practice.get("product", productId));
    expect([validUntil(first), validUntil({ ...first, longTerm: true })]).toEqual(["2027-05-24", "2027-07-24"]);
    const both = await add(await practice.add("product", { ...LABEL, antibioticClass: "ema_d" }));
    expect(validUntil(both)).toBe("2027-04-29");
    expect(both.medicines.map(packsOf)).toEqual(Array(2).fill({ packs: 2, percent: 75 }));
    expect(await outcomeOf(practice.save([update("prescription", both, { longTerm: true })]))).toBe("not_long_term");
    practice.now = "2027-05-02T08:00:00.000Z";
    await issue({ practice, ofHorse }, { indication: "Herida" });
    expect(validUntil((await ofHorse("prescription"))[0])).toBe("2027-05-07");
  });
});

describe("reports", () => {
  const run = async ({ practice, home, kitItemId }, kind, from = "2027-04-01") => {
    const query = { from, to: "2027-04-30", yardId: home.yardId, kitItemId, language: "en" };
    const { columns, rows } = await REPORTS[kind](practice, query);
    return rows.map((row) => Object.fromEntries(row.map((cell, at) => [columns[at], cell])));
  };

  test("antibiotics and the yard's register hold the period's doses", async () => {
    const kit = await practiceWithKit({ product: { antibioticClass: "ema_d" } });
    await kit.move("in", 1, { supplier: "Distribuidora", deliveryNote: "A-7" });
    await kit.give({ qty: "25" });
    expect(await run(kit, "antibiotics")).toMatchObject([
      { "Prescription no.": "K7-2704-001", REGA: "ES410000000001", "% of pack": 25, "Report by": "09/05/2027" },
    ]);
    expect(await run(kit, "register")).toMatchObject([
      { Horse: "Faraón", Supplier: "Distribuidora", Quantity: "25 ml" },
    ]);
    for (const kind of ["antibiotics", "register"]) expect(await run(kit, kind, "2027-04-25")).toEqual([]);
  });

  test("a dose is reported under the holding where it was given, and the vet who issued it", async () => {
    const kit = await practiceWithKit({ product: { antibioticClass: "ema_d" } });
    const { practice } = kit;
    const vet = practice.viewer;
    const { userId } = vet;
    await practice.add("prescriber", { id: prescriberId(practice.clinicId, userId), userId, taxId: "12345678Z" });
    practice.viewer = { ...vet, userId: newId(), role: "staff", permissions: ["records"] };
    await kit.give({});
    practice.viewer = vet;
    const { id: yardId } = await practice.add("yard", { name: "Otra", regaCode: "ES410000000002" });
    await practice.save([update("horse", await practice.get("horse", kit.horseId), { yardId })]);
    await issue(kit);
    expect(await run(kit, "antibiotics")).toMatchObject([{ REGA: "ES410000000001", DNI: "12345678Z" }]);
    expect(JSON.stringify(await kit.ofHorse("prescription"))).not.toContain("12345678Z");
  });

  test("an antibiotic sent as a bare movement is reported, until it is undone", async () => {
    const kit = await practiceWithKit({ product: { antibioticClass: "ema_d" } });
    const movement = await kit.move("use", 25, { horseId: kit.horseId });
    expect(await run(kit, "antibiotics")).toMatchObject([{ Horse: "Faraón", Batch: "L1", "% of pack": 25 }]);
    await kit.practice.save([undoMovement(movement)]);
    expect(await run(kit, "antibiotics")).toEqual([]);
  });

  test("the narcotics balance runs on from before the period", async () => {
    const kit = await practiceWithKit({ product: { narcotic: true } });
    await kit.move("transfer_out", 100, { vehicle: "Furgoneta" });
    kit.practice.now = "2027-04-26T08:00:00.000Z";
    await kit.give({ qty: "0,3", kitItemId: (await kit.practice.list("kitItem")).find(({ vehicle }) => vehicle).id });
    expect((await run(kit, "narcotics", "2027-04-25")).map(({ Balance }) => Balance)).toEqual([100, 99.7]);
  });

  test("no report opens a horse's history, or a narcotic's batch that ran out before its period", async () => {
    const kit = await practiceWithKit({ product: { narcotic: true, antibioticClass: "ema_d" } });
    const { practice, productId } = kit;
    const old = await practice.add("kitItem", { productId, batch: "L0" });
    for (const reason of ["in", "waste"]) await kit.move(reason, 5, { kitItemId: old.id, at: "2026-01-10T10:00:00Z" });
    await kit.give({});
    const groups = groupsReadFrom(practice);
    for (const kind of Object.keys(REPORTS)) expect(await run(kit, kind)).not.toEqual([]);
    expect([...groups].filter((name) => name.startsWith("horse:") || name.includes(old.id))).toEqual([]);
  });

  test("a recall follows the batch into other vehicles, and leaves out undone doses", async () => {
    const kit = await practiceWithKit();
    const { practice, horseId } = kit;
    await kit.give({ qty: "1" });
    await practice.save(undoDose((await kit.ofHorse("treatment"))[0]));
    await kit.move("transfer_out", 50, { vehicle: "Furgoneta" });
    await kit.give({ qty: "2", kitItemId: (await practice.list("kitItem")).find(({ vehicle }) => vehicle).id });
    await kit.move("use", 3, { horseId });
    expect(await run(kit, "recall")).toMatchObject([
      { Horse: "Faraón", Quantity: 2, Phone: "600300400" },
      { Quantity: 3 },
    ]);
  });
});
