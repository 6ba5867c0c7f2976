import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { consequencesOf } from "@equine/domain/engine/consequences";
import { update } from "@equine/domain/model/writes";
import { ENTITY_NAMES } from "@equine/domain/registry/entities";
import { sharedRules } from "@equine/domain/registry/rulebook";
import { expect, onTestFinished, test } from "vitest";
import { newVet, op } from "../../testing/client";
import { useServer } from "../../testing/useServer";
import { SERVER_SUBJECTS } from "../subjects";

const server = useServer();

test("a loop of consequences refuses its own op, and the rest of the batch is stored", async () => {
  const vet = await newVet(server);
  const rename = { writes: ["yard"], run: ({ next }) => [update("yard", next, { name: randomUUID() })] };
  SERVER_SUBJECTS.push({ rules: [{ yard: { consequences: { rename } } }] });
  onTestFinished(() => void SERVER_SUBJECTS.pop());

  const verdicts = await vet.push(
    ...["client", "yard", "horse"].map((entity) => op("create", entity, { id: randomUUID(), name: "Lucero" })),
  );
  expect(verdicts).toMatchObject([
    { state: "sent" },
    { state: "conflict", problems: [{ code: "unexpected" }] },
    { state: "sent" },
  ]);
  expect(await vet.all("yard")).toEqual([]);
  expect(await vet.all("horse")).toMatchObject([{ name: "Lucero" }]);
});

test("docs/consequences.md lists every consequence, with what it writes, in the order in which they run", () => {
  const page = readFileSync(new URL("../../../../docs/consequences.md", import.meta.url), "utf8");
  const documented = page
    .slice(page.indexOf("## Every consequence"))
    .split("\n")
    .filter((line) => line.startsWith("| `"))
    .map((line) => line.split("|").map((cell) => cell.replaceAll("`", "").trim()))
    .map(([, trigger, name, writes, runs]) => ({ trigger, name, writes, runs }));

  const serverRules = SERVER_SUBJECTS.flatMap(({ rules = [] }) => rules);
  const rows = (books, trigger, runs) =>
    consequencesOf(books, trigger).map(({ name, writes }) => ({ trigger, name, writes: writes.join(", "), runs }));
  expect(documented).toEqual(
    ENTITY_NAMES.toSorted().flatMap((trigger) => [
      ...rows(sharedRules, trigger, "Both"),
      ...rows(serverRules, trigger, "Server"),
    ]),
  );
});
