import { existsSync, readFileSync } from "node:fs";
import fc from "fast-check";
import { expect, test } from "vitest";
import { formats } from "../../language/formats";
import { chipWarning, readChip } from "./frames";
import { ChipStream } from "./stream";
import { FRAMES } from "./testing/frames";

function readsOf(chunks) {
  const stream = new ChipStream();
  return [...chunks.flatMap((chunk) => stream.receive(chunk, 0)), ...stream.fallSilent(300)].map(
    ({ chipNo }) => chipNo,
  );
}

const digits = (minLength, maxLength = minLength) =>
  fc.string({ unit: fc.constantFrom(..."0123456789"), minLength, maxLength });

test.each(FRAMES)("reads %s", (_, chunks, chips) => expect(readsOf(chunks)).toEqual(chips));

const vectorsFile = `${process.env.SCHEMAS_DIR}/scans.json`;
test.skipIf(!existsSync(vectorsFile))("passes every reader vector (needs scans.json in SCHEMAS_DIR)", () => {
  const { vectors } = JSON.parse(readFileSync(vectorsFile, "utf8")).chipReaders;
  expect(vectors.length).toBeGreaterThan(20);
  for (const { id, chunks, expected } of vectors) {
    const reads = readsOf(chunks);
    const chips = reads.filter(Boolean);
    const error = reads.includes(undefined) ? "not_iso_chip" : undefined;
    expect({ chips, error, warning: chips[0] && chipWarning(chips[0]) }, id).toEqual(expected);
  }
});

test("where the notifications split makes no difference", () => {
  fc.assert(
    fc.property(digits(15), fc.nat(17), (chip, at) => {
      const line = `${chip}\r\n`;
      expect(readsOf([line.slice(0, at), line.slice(at)])).toEqual([chip]);
      expect(readChip(formats("es").chip(chip))).toBe(chip);
    }),
  );
});

test("a frame with a lost, added or spoilt character never gives that chip or its neighbour", () => {
  fc.assert(
    fc.property(digits(12), fc.nat(14), fc.constantFrom("", "77", "?", "\xff", "G"), (animal, at, noise) => {
      const chip = `724${animal}`;
      expect(readChip(chip.slice(0, at) + noise + chip.slice(at + 1)) ?? "none").not.toMatch(/^724/);
    }),
  );
  fc.assert(fc.property(digits(17, 22), (frame) => readChip(frame) === undefined));
});

test("the same chip counts again after three quiet seconds", () => {
  const stream = new ChipStream();
  const counts = [0, 2000, 4000, 7500].map((now) => stream.receive("724010110012345\n", now).length);
  expect(counts).toEqual([1, 0, 0, 1]);
});
