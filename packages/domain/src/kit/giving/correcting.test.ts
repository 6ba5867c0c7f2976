import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LABEL, practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import "../../../testing/seeded";
import { draftInvoice } from "../../billing/invoices/drafts";
import { horseGroup, UNBILLED } from "../../model/groups";
import { remove, restore, update } from "../../model/writes";
import { prescribedGroup } from "../groups";
import { issueByHand, voidPrescription } from "../prescriptions/prescriptions";
import { REPORTS } from "../reports/byKind";
import { correctCount, sumQty, undoMovement } from "../stock/stock";
import { correctDose, undoDose } from "./correcting";
import { isWaived } from "./waiving";

async function given(options, use = {}) {
  const kit = await practiceWithKit(options);
  const { practice, ofHorse } = kit;
  const client = await practice.add("client", { name: "Ana Gil" });
  const other = await practice.add("horse", { name: "Duquesa", clientId: client.id });
  await kit.give(use);
  const [{ id }] = await ofHorse("treatment");
  const dose = () => practice.findAnywhere("treatment", id);
  return {
    ...kit,
    other,
    dose,
    correct: async (changes) => practice.save(correctDose(practice, await dose(), changes)),
    ofOther: (entity) => practice.list(entity, horseGroup(other.id)),
    nets: async () => (await practice.list("charge", UNBILLED)).map(({ net }) => net),
    foodChain: async (horseId = kit.horseId) => (await practice.get("horse", horseId)).foodChain,
  };
}

test("six horses get 0.6 ml, and 1.2 typed on one's charge is 1.2 everywhere and 4.2 out of stock", async () => {
  const { practice, give, stock, home, horseId, ofHorse } = await practiceWithKit();
  const others = await Promise.all([1, 2, 3, 4, 5].map((n) => practice.add("horse", { name: `C${n}`, ...home })));
  await give({ qty: "0,6" }, [horseId, ...others.map(({ id }) => id)]);
  await practice.save([update("serviceLine", (await ofHorse("serviceLine"))[0], { qty: "1,2" })]);
  expect(await stock()).toBe(95.8);
  expect(await ofHorse("treatment")).toMatchObject([{ qty: 1.2, dose: "1,2 ml" }]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ qty: 1.2, dose: "1,2 ml" }] }]);
  const nets = (await practice.list("charge", UNBILLED)).map(({ net }) => net);
  expect(nets.sort()).toEqual([...Array(5).fill("0.90"), "1.80"]);
});

test("12 ml corrected to 2 is 2 in the stock, the charge, the prescription and the narcotics book", async () => {
  const { practice, correct, stock, nets, ofHorse } = await given({ product: { narcotic: true } }, { qty: "12" });
  await correct({ qty: "2" });
  expect([await stock(), await nets()]).toEqual([98, ["3.00"]]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ qty: 2, dose: "2 ml" }] }]);
  const { rows } = await REPORTS.narcotics(practice, { from: "2027-04-01", to: "2027-04-30", language: "en" });
  expect(rows.map((row) => row.slice(-2))).toEqual([
    [undefined, 0],
    [100, 100],
    [-2, 98],
  ]);
});

test("a typed regimen is left as it is, and a correction beyond the stock is refused", async () => {
  const { correct, dose, stock } = await given({}, { dose: "5 ml cada 12 h" });
  expect(await outcomeOf(correct({ qty: "101" }))).toBe("not_enough_stock");
  await correct({ qty: "100" });
  expect([await stock(), (await dose()).dose]).toEqual([0, "5 ml cada 12 h"]);
  await correct({ qty: "4", dose: "" });
  expect((await dose()).dose).toBe("4 ml");
});

test("a dose moved to another horse takes its charge, movement and prescription line, and leaves the others", async () => {
  const { correct, other, ofHorse, ofOther, stock, practice } = await given({}, [{ qty: "10" }, { qty: "4" }]);
  await correct({ horseId: other.id });
  expect(await stock()).toBe(86);
  expect(await ofOther("kitMovement")).toMatchObject([{ qty: 10, reason: "use" }]);
  expect(await ofOther("serviceLine")).toMatchObject([{ qty: 10, payers: [{ clientId: other.clientId }] }]);
  const [moved] = await ofOther("prescription");
  expect(moved).toMatchObject({ clientId: other.clientId, number: "K7-2704-002", medicines: [{ qty: 10 }] });
  expect(await ofOther("treatment")).toMatchObject([{ prescriptionId: moved.id }]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ qty: 4 }] }]);
  expect((await practice.list("charge", UNBILLED)).map(({ horseId }) => horseId)).toContain(other.id);
});

test("another product, day or way of charging reaches every part", async () => {
  const { practice, correct, dose, stock, nets, ofHorse } = await given();
  const product = await practice.add("product", { ...LABEL, name: "Meloxicam", unitPrice: "2", withdrawalDays: 5 });
  const batch = await practice.add("kitItem", { productId: product.id, batch: "M1", qty: 50 });
  await correct({ kitItemId: batch.id, startDate: "2027-03-30" });
  expect([await stock(), (await practice.get("kitItem", batch.id)).qty, await nets()]).toEqual([100, 40, ["20.00"]]);
  expect(await dose()).toMatchObject({ drug: "Meloxicam", batch: "M1", withdrawalDays: 5, endDate: "2027-03-30" });
  expect(await ofHorse("prescription")).toMatchObject([
    { date: "2027-03-30", number: "K7-2703-001", medicines: [{ drug: "Meloxicam", batch: "M1" }] },
  ]);
  await correct({ handedOver: true });
  expect(await nets()).toEqual(["3.30"]);
  await correct({ waived: true });
  await correct({ qty: "20" });
  expect(await nets()).toEqual([]);
  await correct({ waived: false });
  expect(await nets()).toEqual(["6.60"]);
});

test("a dose whose charge was deleted shows as waived, and is charged again at its corrected quantity", async () => {
  const { practice, dose, correct, nets, ofHorse } = await given();
  await practice.save([remove("serviceLine", (await ofHorse("serviceLine"))[0])]);
  await correct({ qty: "4" });
  expect([await isWaived(practice, await dose()), await nets()]).toEqual([true, []]);
  await correct({ waived: false, qty: "2" });
  expect([await isWaived(practice, await dose()), await nets()]).toEqual([false, ["3.00"]]);
});

test("undoing the undo brings back the stock taken, the charge and the line on a shared prescription", async () => {
  const { practice, dose, stock, nets, ofHorse } = await given({}, [{ offLabel: true }, { qty: "4" }]);
  const undone = await dose();
  await practice.save(undoDose(undone));
  expect([await stock(), await nets()]).toEqual([96, ["6.00"]]);
  await practice.save([restore("treatment", undone)]);
  expect([await stock(), (await nets()).sort()]).toEqual([86, ["15.00", "6.00"]]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ qty: 4 }, { qty: 10, offLabel: true }] }]);
});

test("a restored draft whose number has been used since gets another", async () => {
  const { practice, dose, give, ofHorse } = await given();
  const undone = await dose();
  await practice.save(undoDose(undone));
  await give({});
  await practice.save([restore("treatment", undone)]);
  expect((await ofHorse("prescription")).map(({ number }) => number).sort()).toEqual(["K7-2704-001", "K7-2704-002"]);
});

test.each([
  [
    "already_invoiced",
    async ({ practice, home }) => [draftInvoice(home.clientId, await practice.list("charge", UNBILLED))],
  ],
  [
    "prescription_closed",
    async ({ ofHorse }) => [update("prescription", (await ofHorse("prescription"))[0], { status: "issued" })],
  ],
])("a dose on lawful paper is refused as %s by every door, but can be stopped early", async (code, paper) => {
  const kit = await given({}, { days: "3", dose: "2 ml al día" });
  const { practice, correct, dose, other, ofHorse, stock } = kit;
  await practice.save(paper(kit));
  const attempts = [
    () => correct({ qty: "2" }),
    () => correct({ horseId: other.id }),
    async () => practice.save(undoDose(await dose())),
    async () => practice.save([undoMovement((await ofHorse("kitMovement"))[0])]),
    async () => practice.save([update("serviceLine", (await ofHorse("serviceLine"))[0], { qty: 2 })]),
  ];
  for (const attempt of attempts) expect(await outcomeOf(attempt)).toBe(code);
  await correct({ endDate: "2027-04-25" });
  expect(await stock()).toBe(90);
});

test("a prescription cannot disagree with its dose, nor the billing desk change one", async () => {
  const { practice, ofHorse } = await given();
  const [[draft], [line]] = [await ofHorse("prescription"), await ofHorse("serviceLine")];
  for (const medicines of [[], [{ ...draft.medicines[0], qty: 2 }]])
    expect(await outcomeOf(practice.save([update("prescription", draft, { medicines })]))).toBe("correct_the_dose");
  practice.viewer = { ...practice.viewer, role: "staff", permissions: ["billing"] };
  expect(await outcomeOf(practice.save([update("serviceLine", line, { qty: 2 })]))).toBe("dose_needs_clinician");
  expect(await outcomeOf(practice.save([remove("serviceLine", line)]))).toBe("accepted");
});

test("the keeper of the kit cannot undo a clinician's dose through its movement, only their own", async () => {
  const { practice, ofHorse, move, horseId, stock } = await given();
  const [taken] = await ofHorse("kitMovement");
  practice.viewer = { ...practice.viewer, userId: horseId, role: "staff", permissions: ["kit"] };
  expect(await outcomeOf(practice.save([undoMovement(taken)]))).toBe("dose_needs_clinician");
  await practice.save([undoMovement(await move("use", 5, { horseId }))]);
  expect(await stock()).toBe(90);
});

test("a dose's charge that is sent to another horse is that one's owner's debt", async () => {
  const { practice, ofHorse, other } = await given();
  await practice.save([update("serviceLine", (await ofHorse("serviceLine"))[0], { horseId: other.id })]);
  expect(await practice.list("charge", UNBILLED)).toMatchObject([{ horseId: other.id, clientId: other.clientId }]);
});

test("voiding an issued prescription frees its dose, which is then reported once, as corrected", async () => {
  const { practice, ofHorse, correct, dose, stock } = await given({ product: { antibioticClass: "ema_d" } });
  const voiding = async (reason = "Dosis equivocada") =>
    outcomeOf(practice.save([voidPrescription((await ofHorse("prescription"))[0], "2027-04-24", reason)]));
  expect(await voiding()).toBe("unchangeable");
  await practice.save([issueByHand((await ofHorse("prescription"))[0])]);
  const vet = practice.viewer;
  practice.viewer = { ...vet, role: "staff", permissions: ["records"] };
  expect(await voiding()).toBe("forbidden");
  practice.viewer = vet;
  expect(await voiding(" ")).toBe("required");
  expect(await voiding()).toBe("accepted");
  await correct({ qty: "2" });
  const voided = { number: "K7-2704-001", voidedOn: "2027-04-24", medicines: [{ qty: 10 }] };
  const draft = { number: "K7-2704-002", status: "draft", medicines: [{ qty: 2 }] };
  expect(await ofHorse("prescription")).toMatchObject([voided, draft]);
  const report = await REPORTS.antibiotics(practice, { from: "2027-04-01", to: "2027-04-30", language: "en" });
  expect(report.prescriptions).toMatchObject([draft]);
  expect(report.note).toContain("Prescription K7-2704-001 voided on 24/04/2027: Dosis equivocada");
  await practice.save(undoDose(await dose()));
  expect([await stock(), await ofHorse("prescription")]).toMatchObject([100, [voided]]);
});

describe("a barred drug", () => {
  const barred = (horse) => given({ product: { foodClass: "food_barred" }, horse }, { exclusionSigned: true });

  test.each(["unknown", "included", "excluded"])("undone, it leaves the horse %s as before", async (before) => {
    const { practice, dose, foodChain } = await barred({ foodChain: before });
    const undone = await dose();
    await practice.save(undoDose(undone));
    expect(await foodChain()).toBe(before);
    await practice.save([restore("treatment", undone)]);
    expect(await foodChain()).toBe("excluded");
  });

  test("the exclusion stands until the last such dose is undone", async () => {
    const { practice, dose, give, ofHorse, foodChain } = await barred();
    await give({});
    await practice.save(undoDose(await dose()));
    expect(await foodChain()).toBe("excluded");
    await practice.save(undoDose((await ofHorse("treatment"))[0]));
    expect(await foodChain()).toBe("unknown");
  });

  test("it stands if a colleague, who had not seen the dose, excluded the horse too", async () => {
    const { practice, dose, horseId, foodChain } = await barred();
    await practice.save([{ entity: "horse", op: "update", payload: { id: horseId, foodChain: "excluded" } }]);
    await practice.save(undoDose(await dose()));
    expect(await foodChain()).toBe("excluded");
  });

  test("it stands if the owner has signed it", async () => {
    const { practice, dose, horseId, foodChain } = await barred();
    const next = { id: "signed", horseId, templateKey: "food_chain", status: "signed", at: practice.now };
    practice.stage({ entity: "document", id: next.id, next });
    await practice.save(undoDose(await dose()));
    expect(await foodChain()).toBe("excluded");
  });

  test("moved to the right horse, it asks for that one's signature and takes the exclusion along", async () => {
    const { correct, other, foodChain } = await barred();
    expect(await outcomeOf(correct({ horseId: other.id }))).toBe("exclusion_first");
    await correct({ horseId: other.id, exclusionSigned: true });
    expect([await foodChain(), await foodChain(other.id)]).toEqual(["unknown", "excluded"]);
  });
});

test("a dose that is corrected after a count leaves the count standing", async () => {
  const { practice, kitItemId, correct, stock } = await given({}, { qty: "12" });
  practice.now = "2027-04-25T08:00:00.000Z";
  await practice.save(correctCount(await practice.get("kitItem", kitItemId), 98));
  await correct({ qty: "2" });
  expect(await stock()).toBe(98);
});

test("after any corrections, undos and restores, every part of every dose has one quantity and one horse", () => {
  const step = fc.record({
    kind: fc.constantFrom("give", "qty", "line", "horse", "day", "handOver", "undo", "restore"),
    pick: fc.nat(),
    qty: fc.integer({ min: 1, max: 400 }).map((tenths) => tenths / 10),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 14, size: "max" }), async (steps) => {
      const { practice, give, stock, horseId, other, ofHorse, ofOther } = await given();
      const all = async (entity) => [...(await ofHorse(entity)), ...(await ofOther(entity))];
      const undone = [];
      for (const { kind, pick, qty } of steps) {
        const [doses, lines] = [await all("treatment"), await all("serviceLine")];
        const dose = doses[pick % doses.length];
        const correct = (changes) => practice.save(correctDose(practice, dose, changes));
        const acts = {
          give: () => give([{ qty: String(qty) }, { qty: "1" }]),
          qty: () => correct({ qty }),
          line: () => practice.save([update("serviceLine", lines[pick % lines.length], { qty })]),
          horse: () => correct({ horseId: dose.horseId === horseId ? other.id : horseId }),
          day: () => correct({ startDate: pick % 2 ? "2027-03-31" : "2027-04-20" }),
          handOver: () => correct({ handedOver: !dose.handedOver }),
          undo: () => practice.save(undoDose((undone[undone.length] = dose))),
          restore: () => practice.save(undone.splice(-1).map((each) => restore("treatment", each))),
        };
        if (dose || kind === "give" || kind === "restore") await outcomeOf(acts[kind]);
      }
      const doses = await all("treatment");
      const amounts = (records) => records.map((each) => `${each.horseId} ${each.qty}`).sort();
      const drafts = [
        ...(await practice.list("prescription", prescribedGroup("2027-03"))),
        ...(await practice.list("prescription", prescribedGroup("2027-04"))),
      ];
      expect(await stock()).toBe(sumQty([100, ...doses.map(({ qty }) => -qty)]));
      expect(amounts(await all("serviceLine"))).toEqual(
        amounts(doses.map((each) => ({ ...each, qty: each.handedOver ? 1 : each.qty }))),
      );
      expect(
        amounts(drafts.flatMap((draft) => draft.medicines.map((line) => ({ ...line, horseId: draft.horseId })))),
      ).toEqual(amounts(doses));
      expect(new Set(drafts.map(({ number }) => number)).size).toBe(drafts.length);
    }),
    { numRuns: 60 },
  );
});
