import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeFields, stampOf } from "./merge";
import { retryDelay } from "./repeater";

test("an edit made in sight of the current value wins even with a slow clock", () => {
  expect(mergeFields({ name: "B" }, { name: 900 }, { values: { name: "C" }, was: { name: "B" }, stamp: 1 })).toEqual({
    won: { name: "C" },
    lost: {},
    replaced: {},
    stamps: { name: 900 },
  });
});

test("a stamp from the future counts as now", () => expect(stampOf({ stamp: 9999 }, 50)).toBe(50));

test("concurrent edits end on the latest in any order of arrival, and every other value is handed back", () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 1e6 }), { minLength: 2, maxLength: 6 }), (arrivals) => {
      let [record, stamps] = [{ name: "first" }, {}];
      const handedBack = [];
      for (const stamp of arrivals) {
        const merge = mergeFields(record, stamps, { values: { name: stamp }, was: { name: "first" }, stamp });
        handedBack.push(...Object.values({ ...merge.lost, ...merge.replaced }));
        [record, stamps] = [{ ...record, ...merge.won }, merge.stamps];
      }
      expect(record.name).toBe(Math.max(...arrivals));
      expect([...handedBack, record.name].sort()).toEqual([...arrivals].sort());
    }),
  );
});

test("retries back off to a minute, with jitter", () => {
  expect([1, 2, 3, 50].map((failures) => retryDelay(failures, 1))).toEqual([1000, 2000, 4000, 60_000]);
  expect(retryDelay(3, 0)).toBe(2000);
});
