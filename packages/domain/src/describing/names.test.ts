import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { BLANKS } from "../documents/blanks";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { vocabulary, wordFor } from "../registry/vocabulary";
import { listedValuesOf } from "./description";
import { explainWithField, fieldLabel } from "./problems";

test.each(ENTITY_NAMES)("%s, its fields and its listed values have names, and its references exist", (entity) => {
  const { schema, references = {} } = declarationOf(entity);
  const fields = Object.keys(schema.shape).filter((field) => field !== "id");
  const values = fields.flatMap((field) => listedValuesOf(entity, field) ?? []);
  expect(wordFor("entity", entity, "es")).toBeTruthy();
  expect(fields.filter((field) => !wordFor("field", field, "es"))).toEqual([]);
  expect(values.filter((value) => !wordFor("value", value, "es"))).toEqual([]);
  expect(Object.values(references).filter((target) => !ENTITY_NAMES.includes(target))).toEqual([]);
});

test("both languages of a refusal have the same placeholders", () => {
  const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();
  for (const [es, en] of Object.values(vocabulary.refusal)) expect(placeholders(en)).toEqual(placeholders(es));
});

test("a problem names its field as people do, and never as the code does", () => {
  const missing = (field) => explainWithField({ code: "required", field }, "es");
  expect(missing("leftFore")).toBe("Anterior izquierdo: Falta este dato.");
  expect(missing("aFieldOfANewerServer")).toBe("Falta este dato.");
  expect(Object.keys(BLANKS).filter((blank) => !fieldLabel(blank, "es"))).toEqual([]);
});

test("every field that a rule refuses has a name", () => {
  const source = new URL("..", import.meta.url);
  const fields = readdirSync(source, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".ts") && !path.endsWith(".test.ts"))
    .flatMap((path) => [...readFileSync(new URL(path, source), "utf8").matchAll(/refuse\("\w+", "(\w+)/g)])
    .map(([, field]) => field);
  expect(fields).toContain("horseId");
  // A record's own id is never shown, so a problem with it is told with no name.
  expect([...new Set(fields)].filter((field) => field !== "id" && !fieldLabel(field, "es"))).toEqual([]);
});
