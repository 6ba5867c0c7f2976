import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, daysBetween } from "../common/time";
import { readChipCell, readDate, readExpiryCell, readNumber, readRate } from "./cells";

const anyDay = fc.integer({ min: 0, max: 25_000 }).map((days) => addDays("1970-01-01", days));

test("a day reads the same however it is spelled", () => {
  const styles = ["es-ES", "en-GB"].flatMap((locale) =>
    ["short", "medium", "long", "full"].map(
      (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeZone: "UTC" }),
    ),
  );
  fc.assert(
    fc.property(anyDay, (day) => {
      const spellings = [
        ...styles.map((style) => style.format(new Date(day))),
        `${day} 00:00:00`,
        `${day}T00:00:00Z`,
        day.replaceAll("-", ""),
        daysBetween("1899-12-30", day),
      ];
      for (const spelling of spellings) expect(readDate(spelling), String(spelling)).toBe(day);
    }),
  );
});

test("a day that does not exist, or a month alone, is refused but for an expiry", () => {
  for (const text of ["31/02/2020", "03/2020", "marzo 2020", "pronto"])
    expect(() => readDate(text), text).toThrow("invalid_date");
  expect(["03/2030", "mar-2030", "15/03/2030"].map(readExpiryCell)).toEqual(["2030-03-31", "2030-03-31", "2030-03-15"]);
});

test("a chip that a spreadsheet has rounded is never taken for a real one", () => {
  for (const cell of ["7,2401E+14", "7.24098E+14", 724098000000000])
    expect(() => readChipCell(cell)).toThrow("ruined_number");
  expect([724098100012345, "724098100012345,00", "724.098.100.012.345"].map(readChipCell)).toEqual(
    Array(3).fill("724098100012345"),
  );
});

test("numbers and rates", () => {
  expect(["1.250,5", "1,250.5", "1250,50 €", 1250.5].map(readNumber)).toEqual(Array(4).fill("1250.5"));
  expect(() => readNumber("1.250")).toThrow("ambiguous_number");
  expect(["21", "21 %", "0,21", 0.21].map(readRate)).toEqual(Array(4).fill("0.21"));
});
