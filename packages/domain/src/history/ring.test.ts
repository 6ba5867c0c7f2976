import { expect, test } from "vitest";
import { Practice } from "../../testing/practice";
import { ringOf, ringReasons } from "./ring";

const lab = (value) => ({ panel: "cbc", values: [{ analyte: "wbc", value, low: 6, high: 12 }] });
const mark = (severity) => ({ view: "left", zone: "hock", severity });
const drug = { drug: "Flunixino", dose: "10 ml", startDate: "2027-03-20" };

test.each([
  ["labResult", lab(12), "green"],
  ["labResult", lab(12.1), "red"],
  ["labResult", lab(5.9), "red"],
  ["labResult", { ...lab(14), closedAt: "2027-04-24T07:00:00Z" }, "green"],
  ["bodyMark", mark(2), "green"],
  ["bodyMark", mark(3), "red"],
  ["treatment", { ...drug, endDate: "2027-04-24" }, "yellow"],
  ["treatment", { ...drug, endDate: "2027-04-23" }, "green"],
  ["protocol", { kind: "dental", intervalDays: 365, lastDone: "2026-04-24" }, "green"],
  ["protocol", { kind: "dental", intervalDays: 365, lastDone: "2026-04-23" }, "yellow"],
])("%s %j makes the ring %s", async (entity, fields, ring) => {
  const practice = new Practice();
  const horse = await practice.add("horse", { name: "Faraón" });
  await practice.add(entity, { horseId: horse.id, ...fields });
  expect(ringOf((await ringReasons(practice, "2027-04-24")).get(horse.id))).toBe(ring);
});
