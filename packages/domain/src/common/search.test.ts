import fc from "fast-check";
import { expect, test } from "vitest";
import { matcher } from "./search";

const APOSTROPHES = ["'", "’", "‘", "´", "`", "ʼ", ""];

test("a name is found however either side's apostrophe was typed", () => {
  for (const stored of APOSTROPHES)
    for (const typed of [...APOSTROPHES, " "]) expect(matcher(`o${typed}farrell`)(`Ana O${stored}Farrell`)).toBe(true);
});

test.each([
  ["maria jose", "Mª José Ruiz"],
  ["maria jose", "M.ª José"],
  ["jose maria", "José Mª. Lara"],
  ["MªJosé", "María José"],
  ["ruiz marta", "Marta Ruiz"],
  ["\u202afaraon\u202c", "Faraón"],
])("%j finds %j", (query, text) => {
  expect(matcher(query)(text)).toBe(true);
});

test.each([
  ["b-12.345.674", true],
  ["ES B12345674", true],
  ["+34 500 00 00 01", true],
  ["(0034) 500000001", true],
  ["marta 500000", true],
  ["marta b", false],
  ["pablo 500000", false],
  ["674500", false],
])("%j finds a client by their codes: %s", (query, isFound) => {
  expect(matcher(query)("Marta Ruiz", ["B12345674", "500 000 001"])).toBe(isFound);
});

test.each([
  ["García López, Marta", true],
  ["garcia-lopez", true],
  ["garcia-ruiz", false],
])("%j finds a name written without its punctuation: %s", (query, isFound) => {
  expect(matcher(query)("Marta García López")).toBe(isFound);
});

test("a code is found however it is spaced on either side", () => {
  const gaps = fc.array(fc.constantFrom("", "", " ", ".", "-", "\u00a0", "\u2011", "\u200e"), {
    minLength: 16,
    maxLength: 16,
  });
  const spaced = (code, between) => [...code].map((character, at) => character + between[at]).join("");
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Z]?\d{8,15}$/), gaps, gaps, (code, stored, typed) => {
      expect(matcher(spaced(code, typed))("Marta", [spaced(code, stored)])).toBe(true);
    }),
    { seed: 18 },
  );
});
