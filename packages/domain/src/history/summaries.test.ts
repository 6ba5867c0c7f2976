import { expect, test } from "vitest";
import { timelineEntry } from "../records/entities";
import { wordFor } from "../registry/vocabulary";
import { entrySummaryOf } from "./summaries";

test.each(timelineEntry.schema.shape.kind.unwrap().options)("an entry of kind %s has its title in words", (kind) => {
  const { title } = entrySummaryOf({ entity: "timelineEntry", record: { kind } }, "es");
  expect(title).toBe(wordFor("value", kind, "es"));
});
