import { describe, expect, test } from "vitest";
import { practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { create, update } from "../../model/writes";
import { correctDose, undoDose } from "../giving/correcting";
import { readLicence } from "./licence";
import { prescribe } from "./prescribing";
import { prescriptionPaper } from "./prescriptionPaper";
import { issueByHand, prescriberId, validUntil } from "./prescriptions";

const first = async ({ ofHorse }, entity) => (await ofHorse(entity))[0];
const issue = async (kit) => kit.practice.save([issueByHand(await first(kit, "prescription"))]);
const correct = async (kit, changes) =>
  kit.practice.save(correctDose(kit.practice, await first(kit, "treatment"), changes));
const change = async ({ practice }, entity, id, patch) =>
  practice.save([update(entity, await practice.get(entity, id), patch)]);

const withdrawals = async (kit) => [
  (await first(kit, "treatment")).withdrawalDays,
  (await first(kit, "prescription")).medicines[0].withdrawalDays,
];

async function printed(kit) {
  await issue(kit);
  const clinic = await kit.practice.get("clinic", kit.practice.clinicId);
  return JSON.stringify(prescriptionPaper(await kit.ofHorse("prescription"), { clinic }));
}

async function prescribed({ practice, horseId, productId }, typed) {
  const [horse, product] = [await practice.get("horse", horseId), await practice.get("product", productId)];
  const prescribing = { horse, product, prescriptionId: newId(), today: "2027-04-24" };
  return practice.save(prescribe(practice, { ...prescribing, typed: { dose: "5 ml", days: "1", ...typed } }));
}

describe("withdrawal", () => {
  test.each([
    [15, 23],
    [0, 1],
    [null, 28],
  ])("off-label, a label's %s days become %s, and less is refused", async (withdrawalDays, least) => {
    for (const door of [(kit, typed) => kit.give(typed), prescribed]) {
      const kit = await practiceWithKit({ product: { withdrawalDays } });
      expect(await outcomeOf(door(kit, { offLabel: true, withdrawalDays: "0" }))).toBe("withdrawal_too_short");
      await door(kit, { offLabel: true });
      expect(await withdrawals(kit)).toEqual([least, least]);
    }
  });

  test("a dose that is marked off-label later gets the cascade's figure, and can go back", async () => {
    const kit = await practiceWithKit();
    await kit.give({});
    await correct(kit, { offLabel: true });
    expect(await withdrawals(kit)).toEqual([15, 15]);
    expect(await outcomeOf(correct(kit, { withdrawalDays: "14" }))).toBe("withdrawal_too_short");
    await correct(kit, { withdrawalDays: "" });
    expect(await withdrawals(kit)).toEqual([15, 15]);
    await correct(kit, { offLabel: false, withdrawalDays: "10" });
    expect(await withdrawals(kit)).toEqual([10, 10]);
  });

  test("a dose that syncs with too short a period is kept, with the lawful one", async () => {
    const kit = await practiceWithKit();
    kit.practice.moment = "sync";
    await kit.practice.add("treatment", {
      horseId: kit.horseId,
      kitItemId: kit.kitItemId,
      qty: 5,
      offLabel: true,
      withdrawalDays: 0,
    });
    expect(await withdrawals(kit)).toEqual([15, 15]);
  });

  test("an essential substance waits six months whatever its product says, even if it is classed after the dose", async () => {
    const kit = await practiceWithKit({ product: { foodClass: "food_essential", withdrawalDays: 0 } });
    expect(await outcomeOf(kit.give({ withdrawalDays: "0" }))).toBe("withdrawal_too_short");
    await kit.give({});
    expect(await withdrawals(kit)).toEqual([184, 184]);
    const late = await practiceWithKit();
    await late.give({});
    await change(late, "product", late.productId, { foodClass: "food_essential" });
    expect(await withdrawals(late)).toEqual([184, 184]);
  });
});

describe("the food chain", () => {
  test.each([
    ["FENILBUTAZONA 200 mg/ml", "food_barred"],
    ["Flunixin + phenylbutazone", "food_barred"],
    ["Acepromacina gel", "food_essential"],
    ["Meloxicam", "food_allowed"],
    ["Marca Inventada", "food_unchecked"],
  ])("batches of %s that come with only that name share one product, which is %s", async (drug, foodClass) => {
    const { practice } = await practiceWithKit();
    const [one, other] = [
      await practice.add("kitItem", { drug, qty: 5 }),
      await practice.add("kitItem", { drug, batch: "B" }),
    ];
    expect(other.productId).toBe(one.productId);
    expect(await practice.get("product", one.productId)).toMatchObject({ name: drug, foodClass });
    expect((await practice.add("product", { name: drug })).foodClass).toBe(foodClass);
  });

  test("imported phenylbutazone takes its unit and price, is charged, and excludes the horse", async () => {
    const kit = await practiceWithKit();
    const { id: kitItemId, productId } = await kit.practice.add("kitItem", { drug: "Fenilbutazona", qty: 50 });
    await change(kit, "product", productId, { unit: "sachets", unitPrice: "2" });
    expect(await outcomeOf(change(kit, "product", productId, { unit: "grams" }))).toBe("unit_in_use");
    expect(await outcomeOf(kit.give({ kitItemId }))).toBe("exclusion_first");
    await kit.give({ kitItemId, exclusionSigned: true });
    expect(await kit.ofHorse("serviceLine")).toMatchObject([{ qty: 10, unitPrice: "2.00" }]);
    expect((await kit.practice.get("horse", kit.horseId)).foodChain).toBe("excluded");
  });

  test("a signed exclusion excludes the horse, and undoing a barred dose does not lift it", async () => {
    const kit = await practiceWithKit({ product: { foodClass: "food_barred" } });
    const { practice, horseId } = kit;
    const status = async () => (await practice.get("horse", horseId)).foodChain;
    const paper = { horseId, template: "consent", templateKey: "food_chain" };
    await practice.add("document", paper);
    expect(await status()).toBe("unknown");
    await practice.save([create("document", { ...paper, signatureUri: `/media/${newId()}` })]);
    expect(await status()).toBe("excluded");
    await kit.give({});
    await practice.save(undoDose(await first(kit, "treatment")));
    expect(await status()).toBe("excluded");
  });
});

describe("a prescription", () => {
  test("of a second vet needs their own licence, and shows no other", async () => {
    const kit = await practiceWithKit();
    const { practice } = kit;
    const userId = newId();
    practice.viewer = { ...practice.viewer, userId };
    await kit.give({});
    expect(await outcomeOf(issue(kit))).toBe("missing_licence");
    const details = { id: prescriberId(practice.clinicId, userId), userId, displayName: "Andrés Prueba" };
    expect(await outcomeOf(practice.add("prescriber", { ...details, licenceNo: "123" }))).toBe("invalid_licence");
    await practice.add("prescriber", { ...details, licenceNo: "11/123" });
    const paper = await printed(kit);
    expect(paper).toContain("1100123");
    expect(paper).not.toContain("4100987");
    expect(["4100987", "41-987", "41987", "41009870"].map(readLicence)).toEqual([
      "4100987",
      "4100987",
      undefined,
      undefined,
    ]);
  });

  test("for imidocarb lasts five days, and neither it nor diazepam may be long-term", async () => {
    for (const [name, until] of [
      ["Imidocarb", "2027-04-29"],
      ["Diazepam", "2027-05-24"],
    ]) {
      const kit = await practiceWithKit({ product: { name, substance: name } });
      await prescribed(kit);
      const draft = await first(kit, "prescription");
      expect(validUntil(draft)).toBe(until);
      expect(await outcomeOf(kit.practice.save([update("prescription", draft, { longTerm: true })]))).toBe(
        "not_long_term",
      );
    }
  });

  test("for rifampicin is exceptional", async () => {
    const kit = await practiceWithKit({ product: { name: "Rifampicina", antibioticClass: "ema_a" } });
    await kit.give({ justification: "Rhodococcus", exclusionSigned: true });
    expect(await printed(kit)).toContain("Prescripción excepcional");
  });

  test("asks for the strength, in any unit", async () => {
    const kit = await practiceWithKit({ product: { strength: null } });
    await kit.give({});
    expect(await outcomeOf(issue(kit))).toBe("missing_label");
    await correct(kit, { labelledStrength: "300.000 UI/ml" });
    expect(await printed(kit)).toContain("300.000 UI/ml");
    expect((await kit.practice.get("product", kit.productId)).labelledStrength).toBe("300.000 UI/ml");
  });
});

test("a batch number that a record needs cannot be emptied, nor a unit changed under its stock", async () => {
  const antibiotic = await practiceWithKit({ product: { antibioticClass: "ema_d" } });
  const empty = (kit) => outcomeOf(change(kit, "kitItem", kit.kitItemId, { batch: "" }));
  expect(await empty(antibiotic)).toBe("antibiotic_needs_batch");
  const kit = await practiceWithKit();
  const toDoses = ({ productId, ...rest }) => outcomeOf(change(rest, "product", productId, { unit: "doses" }));
  expect(await toDoses(kit)).toBe("unit_in_use");
  await kit.give({ qty: "100" });
  expect([await empty(kit), await toDoses(kit)]).toEqual(["required", "unit_in_use"]);
  const unused = await practiceWithKit({ item: { qty: 0 } });
  expect([await empty(unused), await toDoses(unused)]).toEqual(["accepted", "accepted"]);
});
