import { Refusal } from "@equine/domain/common/refusal";
import { reportError } from "@equine/sync/reporting";
import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";
import { describeError } from "./describeError";
import { keepErrorLog, loggedErrors, MOST_LOGGED } from "./errorLog";
import { startFailureOf } from "./startFailure";
import { reportUncaughtErrors } from "./uncaught";

const named = (name, message = "", more = {}) => Object.assign(new Error(message), { name, ...more });

beforeAll(() => void keepErrorLog(() => "Note"));
beforeEach(async () => {
  jest.spyOn(console, "error").mockImplementation();
  await AsyncStorage.clear();
});

test("nothing of a user's text is kept, wherever the error carries it", () => {
  const parts = fc.constantFrom(
    "Marta",
    " ",
    "\n",
    "    at Marta (Marta.js:1:2)",
    "Marta@Marta.js:3:4",
    "$&",
    "Error: ",
  );
  fc.assert(
    fc.property(fc.array(parts), (chosen) => {
      const text = `${chosen.join("")}Marta`;
      const errors = [
        text,
        { message: text },
        new TypeError(text),
        named(text, text, { code: text, cause: new Error(text) }),
        new Refusal({ code: "required", field: text, params: { name: text } }),
      ];
      expect(JSON.stringify(errors.map((error) => describeError(error)))).not.toContain("Marta");
    }),
    { seed: 17 },
  );
});

test.each([
  ["    at async Store.save (https://marta.example/assets/index-Ab1.js:1:200)", ["Store.save index-Ab1.js:1:200"]],
  ["    at https://marta.example/assets/index-Ab1.js:1:200", ["index-Ab1.js:1:200"]],
  ["save@https://marta.example/assets/index-Ab1.js:1:200", ["save index-Ab1.js:1:200"]],
  ["    at save (address at /Users/marta/App.app/main.jsbundle:1:200)", ["save main.jsbundle:1:200"]],
  ["    at save (address at index.android.bundle:1:200)", ["save index.android.bundle:1:200"]],
  ["    at https://marta.example/app/horses/1234:1:200", []],
])("a frame keeps only its function and its position: %s", (stack, frames) => {
  expect(describeError(named("Error", "no", { stack })).frames).toEqual(frames);
});

test("the log keeps the latest errors, and counts a repeated one", async () => {
  for (let at = 0; at < 3 * MOST_LOGGED; at++) {
    reportError("thrown", `job ${at}`);
    reportError("thrown", "retry");
  }
  const logged = await loggedErrors();
  expect(logged).toHaveLength(MOST_LOGGED);
  expect(logged.slice(-2)).toMatchObject([
    { where: `job ${3 * MOST_LOGGED - 1}`, times: 1 },
    { where: "retry", screen: "Note", times: 3 * MOST_LOGGED },
  ]);
  expect(JSON.parse(await AsyncStorage.getItem("equine-errors"))).toEqual(logged);
});

test("a damaged log starts again, and a full device keeps its errors until it can store them", async () => {
  await AsyncStorage.setItem("equine-errors", '{"not": "a list"}');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("full"));
  reportError(new Error(), "first");
  expect(await loggedErrors()).toMatchObject([{ where: "first" }]);
  reportError(new Error(), "second");
  await loggedErrors();
  expect(JSON.parse(await AsyncStorage.getItem("equine-errors"))).toMatchObject([
    { where: "first", times: 1 },
    { where: "second" },
  ]);
});

test("a phone's crash is stored before React Native ends the app", async () => {
  const storedAtTheEnd = new Promise((resolve) =>
    ErrorUtils.setGlobalHandler(() => resolve(AsyncStorage.getItem("equine-errors"))),
  );
  reportUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new TypeError(), true);
  expect(JSON.parse(await storedAtTheEnd)).toMatchObject([{ where: "uncaught error", error: { kind: "TypeError" } }]);
});

test.each([
  ["full", named("QuotaExceededError")],
  ["full", Object.assign(new Refusal({ code: "storage_failed" }), { cause: new Error("database or disk is full") })],
  ["blocked", named("SecurityError")],
  ["blocked", new Error("Error code 14: unable to open database file")],
  ["damaged", new SyntaxError("Unexpected end of JSON input")],
  ["damaged", new Error("Error code 11: database disk image is malformed")],
  ["unknown", new TypeError("undefined is not a function")],
  ["unknown", "thrown"],
])("a failed start is called %s: %s", (failure, error) => {
  expect(startFailureOf(error)).toBe(failure);
});
