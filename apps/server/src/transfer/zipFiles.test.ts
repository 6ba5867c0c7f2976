import { setImmediate as nextTurn } from "node:timers/promises";
import { finished } from "node:stream/promises";
import { expect, test } from "vitest";
import { collectGarbage } from "../../testing/garbage";
import { zipStream } from "./zipFiles";

test("a zip lets go of each file once it is written, so a backup or export of any size fits in memory", async () => {
  const files = [];
  let held;
  const zip = zipStream(async (add) => {
    for (let at = 0; at < 30; at++) {
      const bytes = new Uint8Array(100_000);
      files.push(new WeakRef(bytes.buffer));
      await add(`photo-${at}`, bytes);
    }
    await nextTurn();
    collectGarbage();
    held = files.filter((file) => file.deref()).length;
  });
  await finished(zip.resume());
  expect(held).toBeLessThan(10);
});
