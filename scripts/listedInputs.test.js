import { Linter } from "eslint";
import typescript from "typescript-eslint";
import { expect, test } from "vitest";
import { listedInputs } from "./listedInputs.js";

const CONFIG = {
  languageOptions: { parser: typescript.parser, parserOptions: { ecmaFeatures: { jsx: true } } },
  plugins: { queries: { rules: { listedInputs } } },
  rules: { "queries/listedInputs": "error" },
};

const unlistedIn = (body) =>
  new Linter()
    .verify(`const LIMIT = 3; const Screen = ({ horse, day }) => { ${body} };`, CONFIG)
    .map(({ message }) => message.split("`")[1] ?? message);

test.each([
  ["useRecords((read) => find(read, horse.id, day, LIMIT), [horse?.id], [day])", []],
  ["useRecords((read) => find(read, horse.id, day), [horse.id])", ["day"]],
  ["useRecords((read) => find(read, horse), [horse.id])", ["horse"]],
  ["useRecords((read) => find(read, horse.name), [JSON.stringify(horse)])", []],
  ["const { name } = horse; useRecords((read) => find(read, name), [], [horse])", []],
  ["const load = (read) => find(read, day); useRecords(load)", ["load"]],
  ["const today = useToday(); useRecords((read) => find(read, today))", ["today"]],
  ["const { timeZone } = useClinic().clinic; useRecords((read) => find(read, timeZone))", []],
  ["return <WithRecord id={day} query={(read, id) => find(read, horse.id, id)} />", ["horse.id"]],
  ["return <WithRecord id={day} query={(read, id) => find(read, horse.id, id)} keys={[horse.id]} />", []],
])("%s leaves out %j", (body, unlisted) => expect(unlistedIn(body)).toEqual(unlisted));
