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
  ["time", ["930", "9:30", "9.30", "9h30"], "09:30"],
  ["instant", ["2027-04-03T10:00:00+02:00"], "2027-04-03T08:00:00.000Z"],
  ["email", [" Ana@Example.COM "], "ana@example.com"],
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
  ["time", "24:00", "invalid_time"],
])("%s refuses %j", (kind, typed, code) => {
  expect(field[kind].safeParse(typed).error.issues[0].message).toBe(code);
});
