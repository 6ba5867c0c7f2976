import { expect, test } from "vitest";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { vocabulary, wordFor } from "../registry/vocabulary";
import { listedValuesOf } from "./description";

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
