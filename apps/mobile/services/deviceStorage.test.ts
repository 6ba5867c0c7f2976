import { openStorage } from "./deviceStorage";

test("keeps text and bytes, and lists a prefix in key order", async () => {
  const storage = await openStorage("listing");
  await storage.write({
    put: [
      ["q/2", "007"],
      ["q/1", "ñ"],
      ["r/1", "other"],
      ["f/1", new Uint8Array([0, 255])],
    ],
  });
  expect(await storage.entries("q/")).toEqual([
    ["q/1", "ñ"],
    ["q/2", "007"],
  ]);
  expect([...(await storage.read("f/1"))]).toEqual([0, 255]);
  await storage.write({ remove: ["q/1", "q/2"], put: [["q/2", "again"]] });
  expect(await storage.keys("q/")).toEqual(["q/2"]);
});

test("a batch is all or nothing, and a stale guard stops it", async () => {
  const storage = await openStorage("batches");
  expect(await storage.write({ guard: ["meta", undefined], put: [["meta", "1"]] })).toBe(true);
  expect(await storage.write({ guard: ["meta", undefined], put: [["meta", "2"]] })).toBe(false);
  await expect(
    storage.write({
      remove: ["meta"],
      put: [
        ["a", "fine"],
        ["b", null],
      ],
    }),
  ).rejects.toBeDefined();
  expect(await storage.entries("")).toEqual([["meta", "1"]]);
});

test("a store that is opened again shares its queue of calls, and takes a page of any size", async () => {
  const storage = await openStorage("large");
  expect(await openStorage("large")).toBe(storage);
  await storage.write({ put: Array.from({ length: 450 }, (_, at) => [`g/${at}`, String(at)]) });
  expect(await storage.keys("g/")).toHaveLength(450);
});
