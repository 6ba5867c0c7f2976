import { expect, test } from "vitest";
import { alertInWords } from "../records/lab/analytes";
import { markName } from "../records/zones";
import { dueInWords } from "../schedule/protocols/dueWording";
import { formats } from "../language/formats";

test.each([
  ["2026-12-28", "28 dic"],
  ["2027-01-03", "3 ene"],
  ["2026-01-06", "6 ene 2026"],
  ["2027-12-28", "28 dic 2027"],
])("seen from 6 January 2027, %s is %s", (day, written) => {
  expect(formats("es").daySeenFrom("2027-01-06", day)).toBe(written);
});

test.each([
  ["wbc", 14.2, "Leucocitos altos: 14,2", "White cells high: 14.2"],
  ["hct", 2, "Hematocrito bajo: 2", "Haematocrit low: 2"],
  ["protein", 13, "Proteínas totales altas: 13", "Total protein high: 13"],
  ["ggt", 40, "GGT alta: 40", "GGT high: 40"],
  ["wbc", 12, undefined, undefined],
])("%s at %d is told as %s", (analyte, value, es, en) => {
  const measured = { analyte, value, low: 6, high: 12 };
  expect([alertInWords(measured, "es"), alertInWords(measured, "en")]).toEqual([es, en]);
});

test("an injury's limb and side are whole words", () => {
  expect(markName({ zone: "fetlock.LF", view: "left" }, "es")).toBe("Menudillo, mano izquierda");
  expect(markName({ zone: "neck", view: "right" }, "en")).toBe("Neck, right side");
});

test("care that is due names the horse and the care, or counts the horses", () => {
  const due = (name, kind, day) => ({ horse: { id: name, name }, protocol: { kind }, due: day });
  const late = due("Bandolero", "vaccination", "2027-01-05");
  const said = (...dues) => dueInWords(dues, "2027-01-06", "es");
  expect(said(late, late)).toBe("Bandolero: vacuna vencida");
  expect(said(late, due("Bandolero", "shoeing", "2027-01-06"))).toBe("Bandolero: vacuna vencida, toca herrar");
  expect(said(late, due("Zambra", "dental", "2027-01-09"))).toBe("Prevención pendiente en 2 caballos");
});
