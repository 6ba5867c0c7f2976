import { Refusal } from "@equine/domain/common/refusal";
import { expect, onTestFinished, test } from "vitest";
import { MemoryStorage } from "../testing/memoryStorage";
import { repeat } from "./repeater";
import { Replica } from "./replica";
import { onErrorReported, problemOf, reportError } from "./reporting";
import { ApiError } from "./transport";

function listen() {
  const reports = [];
  onTestFinished(onErrorReported((error, where) => reports.push([where, error])));
  return reports;
}

test.each([
  ["a rule's refusal", new Refusal({ code: "required" }), "required", 0],
  ["no signal", new ApiError(0, { code: "unreachable" }), "unreachable", 0],
  ["a server that is restarting", new ApiError(503, { code: "unexpected" }), "unexpected", 0],
  ["a server's own failure", new ApiError(500, { code: "unexpected" }), "unexpected", 1],
  ["a full disk", Object.assign(new Refusal({ code: "storage_failed" }), { cause: new Error() }), "storage_failed", 1],
  ["a mistake in the code", new TypeError("x"), "unexpected", 1],
  ["a thrown text", "x", "unexpected", 1],
])("%s", (_, error, code, times) => {
  const reports = listen();
  expect([problemOf(error, "test").code, reports.length]).toEqual([code, times]);
});

test("an error that passes through several handlers is reported by the first", () => {
  const reports = listen();
  const error = new Error();
  reportError(error, "inner");
  reportError(error, "outer");
  expect(reports).toEqual([["inner", error]]);
});

test("a repeated job's failure is reported", async () => {
  const reports = listen();
  const error = new TypeError();
  await repeat(
    "job",
    () => Promise.reject(error),
    () => undefined,
  ).stop();
  expect(reports).toEqual([["job", error]]);
});

test("a damaged segment is reported, and hides no other", async () => {
  const reports = listen();
  const storage = new MemoryStorage();
  storage.data.set("g/yard/1", "[[").set("g/yard/2", JSON.stringify([["yard", { id: "a" }]]));
  expect([...(await new Replica(storage).records("yard", "yard")).keys()]).toEqual(["a"]);
  expect(reports).toEqual([["reading stored records", expect.any(SyntaxError)]]);
});
