import fc from "fast-check";
import { expect, test } from "vitest";
import * as field from "./fields";

test.each([
  ["money", ["12,5", "12.5", 12.5, " 12,50 € "], "12.50"],
  ["money", ["1.234,50", "1,234.50", "1 234,5"], "1234.50"],
  ["quantity", ["12,5", "12.5", 12.5], 12.5],
  ["fraction", ["0.21", "0,210", 0.21], "0.21"],
  ["chipNumber", ["724 0101 1001 2345", "724.010.110.012.345"], "724010110012345"],
  ["spanishTaxId", ["ES B-12.345.674", "b12345674"], "B12345674"],
  ["spanishTaxId", ["x-1234567-l"], "X1234567L"],
  ["iban", ["es91 2100 0418 4502 0005 1332"], "ES9121000418450200051332"],
  ["day", ["3/4/27", "03-04-2027", "3.4.2027", "03042027", "2027-04-03"], "2027-04-03"],
  ["day", ["3 de abril de 2027", "sáb, 3 abr. 27", "April 3, 2027", "03APR2027", "\u200e3/4/2027"], "2027-04-03"],
  ["expiry", ["06/2028", "6-2028", "06.28", "06 2028", "062028", "2028-06", "30/06/2028"], "2028-06-30"],
  ["expiry", ["JUN 2028", "jun-28", "JUN28", "2028 Jun", "junio de 2028", "CAD. 06/28", "EXP:2028/06"], "2028-06-30"],
  ["phone", ["\u202a+34 500\u00a000\u201100 01\u202c", "Tel: +34 500 00-00 01"], "+34 500 00-00 01"],
  ["chipNumber", ["\u200e724 0101 1001 2345\u200b"], "724010110012345"],
  ["time", ["930", "9:30", "9.30", "9h30"], "09:30"],
  ["instant", ["2027-04-03T10:00:00+02:00"], "2027-04-03T08:00:00.000Z"],
  ["email", [" Ana@Example.COM ", "\u202aana@example.com\u202c"], "ana@example.com"],
])("%s reads %j as one value", (kind, spellings, value) => {
  expect(spellings.map((typed) => field[kind].parse(typed))).toEqual(spellings.map(() => value));
});

test.each([
  ["money", "1.234", "invalid_amount"],
  ["money", "-1", "invalid_amount"],
  ["money", "1e3", "invalid_amount"],
  ["quantity", "0", "must_be_positive"],
  ["quantity", -2, "must_be_positive"],
  ["fraction", "21", "invalid_rate"],
  ["chipNumber", "72401011001234", "invalid_chip"],
  ["chipNumber", "7,2401E+14", "invalid_chip"],
  ["spanishTaxId", "12345678A", "invalid_tax_id"],
  ["iban", "ES9121000418450200051333", "invalid_iban"],
  ["day", "31/02/2027", "invalid_date"],
  ["day", "06/2028", "invalid_date"],
  ["expiry", "13/2028", "invalid_date"],
  ["expiry", "06/12", "invalid_date"],
  ["expiry", "28 jun", "invalid_date"],
  ["phone", "500 / 501", "invalid_phone"],
  ["time", "24:00", "invalid_time"],
])("%s refuses %j", (kind, typed, code) => {
  expect(field[kind].safeParse(typed).error.issues[0].message).toBe(code);
});

test("a month on a pack lasts to its last day, in leap years too", () => {
  const shapes = fc.constantFrom("MM/20YY", "MM-YY", "20YY.MM", "MM20YY", "EXP MM 20YY");
  fc.assert(
    fc.property(fc.integer({ min: 13, max: 99 }), fc.integer({ min: 1, max: 12 }), shapes, (year, month, shape) => {
      const printed = shape.replace("YY", String(year)).replace("MM", String(month).padStart(2, "0"));
      expect(field.expiry.parse(printed)).toBe(new Date(Date.UTC(2000 + year, month, 0)).toISOString().slice(0, 10));
    }),
    { seed: 18 },
  );
});
