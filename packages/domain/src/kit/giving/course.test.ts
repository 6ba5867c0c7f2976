import fc from "fast-check";
import { expect, test } from "vitest";
import { practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import { addDays } from "../../common/time";
import { restore } from "../../model/writes";
import { correctDose, undoDose } from "./correcting";
import { doseTimesOf, workedOut } from "./course";
import { foodWait } from "./treatments";

async function started(use = {}) {
  const kit = await practiceWithKit({ product: { withdrawalDays: 28 }, item: { qty: 300 } });
  kit.practice.now = "2027-01-06T17:00:00.000Z";
  await kit.give({ qty: "20", everyHours: "24", days: "5", ...use });
  const course = async () => (await kit.ofHorse("treatment"))[0];
  const correct = async (correction) => kit.practice.save(correctDose(kit.practice, await course(), correction));
  return { ...kit, course, correct };
}

test("20 ml given and 80 handed over are one course, whose withdrawal counts from its last dose", async () => {
  const { ofHorse, course, stock } = await started();
  expect(await ofHorse("treatment")).toMatchObject([{ qty: 100, dose: "20 ml cada 24 horas", endDate: "2027-01-10" }]);
  expect(foodWait(await course()).until).toBe("2027-02-07");
  expect(await ofHorse("prescription")).toMatchObject([
    { medicines: [{ qty: 100, dose: "20 ml cada 24 horas", days: 5 }] },
  ]);
  // 20 ml at 1.50, and 80 ml of a 100 ml pack that cost 33.00.
  expect(await ofHorse("serviceLine")).toMatchObject([
    { name: "Flunixino · 20 ml + 80 ml (cesión)", unitPrice: "56.40" },
  ]);
  expect(await stock()).toBe(200);
});

test("a five-day course that starts in the evening ends on the sixth morning", async () => {
  const { ofHorse, course, correct } = await started({ everyHours: "12", firstDoseGiven: false });
  await correct({ route: "IM" });
  expect(await course()).toMatchObject({ qty: 200, firstDoseTime: "18:00", endDate: "2027-01-11" });
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ days: 5 }] }]);
  expect(await ofHorse("serviceLine")).toMatchObject([{ unitPrice: "66.00" }]);
});

test("correcting a course moves its stock, charge, prescription and last dose, and it can be undone", async () => {
  const { practice, ofHorse, course, correct, stock } = await started();
  await correct({ doseQty: "10", courseDays: "3" });
  await correct({ startDate: "2027-01-05" });
  const corrected = await course();
  expect(corrected).toMatchObject({ qty: 30, dose: "10 ml cada 24 horas", endDate: "2027-01-07" });
  expect(await ofHorse("serviceLine")).toMatchObject([{ unitPrice: "21.60" }]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ qty: 30, days: 3 }] }]);
  expect(await outcomeOf(correct({ everyHours: "" }))).toBe("required");
  await practice.save(undoDose(corrected));
  expect(await stock()).toBe(300);
  await practice.save([restore("treatment", corrected)]);
  expect(await stock()).toBe(270);
});

test("several days are never recorded without the dose and its interval", async () => {
  const { practice, give, ofHorse } = await practiceWithKit();
  expect(await outcomeOf(give({ qty: "80", days: "5" }))).toBe("regimen_required");
  await give({ qty: "80" });
  const lengthen = async (more) =>
    practice.save(correctDose(practice, (await ofHorse("treatment"))[0], { endDate: "2027-04-28", ...more }));
  expect(await outcomeOf(lengthen())).toBe("regimen_required");
  expect(await outcomeOf(lengthen({ dose: "16 ml al día" }))).toBe("accepted");
});

test("a course's total is its doses, and the last falls no later than the day after its last day", () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 72 }), fc.integer({ min: 1, max: 30 }), (everyHours, courseDays) => {
      const course = { doseQty: 2.5, everyHours, courseDays, firstDoseTime: "21:30" };
      const { qty, endDate } = workedOut(course, "grams", "2027-03-20", "Europe/Madrid");
      expect(qty).toBe(2.5 * doseTimesOf(course, "2027-03-20", "Europe/Madrid").length);
      expect(endDate <= addDays("2027-03-20", courseDays)).toBe(true);
    }),
  ));
