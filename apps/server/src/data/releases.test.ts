import { upgradeFields } from "@equine/domain/engine/upgrade";
import { declarationOf, ENTITY_NAMES, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { dequal } from "dequal";
import { expect, test } from "vitest";
import { z } from "zod";
import { overrideForTest } from "../../testing/overrideForTest";
import { examplesOf } from "./examples";
import { RELEASES, summariseDeclarations, summaryOf } from "./releases";

const differingKeys = (one = {}, other = {}) =>
  Object.keys({ ...one, ...other }).filter((key) => !dequal(one[key], other[key]));

test("SCHEMA_VERSION is above the last release's if any declaration differs from that release's", () => {
  const released = Math.max(...Object.keys(RELEASES).map(Number));
  const changed = differingKeys(RELEASES[released], JSON.parse(JSON.stringify(summariseDeclarations())));
  expect(
    changed.length > 0 ? [released + 1] : [released, released + 1],
    `Changed since schema ${released}: ${changed.join(", ")}. Raise SCHEMA_VERSION, and leave releases.json alone`,
  ).toContain(SCHEMA_VERSION);
});

test("a field that a release had is still declared, or its entity says what became of it", () => {
  const lost = Object.values(RELEASES).flatMap((release) =>
    ENTITY_NAMES.flatMap((entity) => {
      const { schema, derived, upgrade } = declarationOf(entity);
      const known = { ...schema.shape, ...derived, ...upgrade?.former };
      return Object.keys(release[entity]?.fields ?? {}).flatMap((field) =>
        field in known ? [] : `${entity}.${field}`,
      );
    }),
  );
  expect(lost, "Add each to its entity's upgrade.former").toEqual([]);
});

test("no upgrade changes values that already have today's shape", () => {
  for (const entity of ENTITY_NAMES) {
    for (const example of examplesOf(declarationOf(entity))) {
      const record = JSON.parse(JSON.stringify(example.record));
      expect(upgradeFields(entity, record), entity).toEqual(record);
    }
  }
});

const note = declarationOf("timelineEntry");
const { groups, audience } = note;

test.each([
  ["a new field", { schema: note.schema.extend({ mood: z.enum(["calm", "sore"]).optional() }) }, ["fields"]],
  ["another type", { schema: note.schema.extend({ text: z.number().optional() }) }, ["fields"]],
  ["a new group", { groups: (record) => [...groups(record), record.kind === "lab" && "labs"] }, ["groups"]],
  ["another download order", { urgent: ({ vetOnly }) => Boolean(vetOnly) }, ["groups"]],
  ["a wider audience", { audience: (record) => audience({ ...record, vetOnly: false }) }, ["audience"]],
  ["other readers", { read: ["rider"] }, ["read"]],
  ["a restricted field", { restricted: { text: ["staff"] } }, ["restricted"]],
  ["other writers", { write: "server" }, ["write"]],
  ["the same functions written another way", { audience: (record) => ({ ...audience(record) }) }, []],
])("a declaration's summary tells what is changed by %s", (_, overrides, expected) => {
  const before = summaryOf("timelineEntry");
  overrideForTest(note, overrides);
  expect(differingKeys(before, summaryOf("timelineEntry"))).toEqual(expected);
});
