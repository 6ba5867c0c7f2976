import { expect, test } from "vitest";
import { z } from "zod";
import { ledger } from "../../testing/ledger";
import { outcomeOf } from "../../testing/practice";
import { Stud } from "../../testing/stud";
import { create, remove } from "../model/writes";
import { declarationOf, ENTITY_NAMES } from "../registry/entities";
import { applyWrite } from "./apply";

/** What a device and the server each answer to a delete. */
async function deleting(practice, entity, record) {
  const outcomes = [];
  for (const moment of ["entry", "sync"]) {
    practice.moment = moment;
    outcomes.push(await outcomeOf(applyWrite(practice, remove(entity, record), practice)));
  }
  practice.moment = "entry";
  return outcomes;
}

test("a yard with a visit stays, and only the server knows of a visit years ago", async () => {
  const { practice } = await ledger();
  const yard = await practice.add("yard", { name: "El Pino" });
  expect(await deleting(practice, "yard", yard)).toEqual(["accepted", "accepted"]);
  const visit = (start) => practice.add("visit", { yardId: yard.id, start, startedAt: start });
  await visit("2020-05-01T08:00:00.000Z");
  expect(await deleting(practice, "yard", yard)).toEqual(["accepted", "in_use"]);
  await visit("2027-03-01T08:00:00.000Z");
  expect(await deleting(practice, "yard", yard)).toEqual(["in_use", "in_use"]);
});

test("a horse that only a quote's line names stays until the quote goes", async () => {
  const { practice, clientId, horse } = await ledger();
  const lines = [{ horseId: horse.id, name: "Castración", unitPrice: "300", vatRate: "0.21" }];
  const quote = await practice.add("quote", { clientId, lines });
  expect(await deleting(practice, "horse", horse)).toEqual(["in_use", "in_use"]);
  await practice.save([remove("quote", quote)]);
  expect(await deleting(practice, "horse", horse)).toEqual(["accepted", "accepted"]);
});

test("a stallion that only a mare's embryo names stays", async () => {
  const stud = await Stud.open();
  await stud.save([
    create("embryo", { horseId: stud.mare.id, stallionId: stud.stallion.id, embryoAgeDays: 7, at: stud.now }),
  ]);
  expect(await deleting(stud, "horse", stud.stallion)).toEqual(["in_use", "in_use"]);
});

test("a client whom only a mare's breeding names stays", async () => {
  const stud = await Stud.open();
  const buyer = await stud.add("client", { name: "Compradora" });
  await stud.send([stud.cover("2028-05-01", { foalOwnerId: buyer.id })]);
  expect(await deleting(stud, "client", buyer)).toEqual(["in_use", "in_use"]);
});

/** Each of these repeats what another record declares, or is meant to outlive the record that it names. */
const HOLD_NOTHING = [
  "membership.horseIds",
  "membership.clientId",
  "taxRecord.clientId",
  "serviceLine.payers.clientId",
  "charge.horseId",
  "documentCode.horseId",
  "mareStatus.horseId",
  "erasure.clientId",
  "erasure.namedIn.horseId",
];

const pathsIn = ({ properties = {} }) =>
  Object.entries(properties).flatMap(([field, type]) => [
    field,
    ...pathsIn(type.items ?? type).map((inner) => `${field}.${inner}`),
  ]);

test("every field named after a horse, a yard, or a client in any role, is declared as pointing to one", () => {
  const undeclared = ENTITY_NAMES.flatMap((entity) => {
    const { schema, derived, references = {}, mentions = {} } = declarationOf(entity);
    const paths = pathsIn(
      z.toJSONSchema(z.object({ ...schema.shape, ...derived }), { io: "input", unrepresentable: "any" }),
    );
    expect(paths).toEqual(expect.arrayContaining(Object.keys(mentions)));
    return paths
      .filter(
        (path) =>
          /(horse|client|yard|mare|stallion|owner|payer|buyer|seller)Ids?$/i.test(path) &&
          !references[path] &&
          !mentions[path],
      )
      .map((path) => `${entity}.${path}`);
  });
  expect(undeclared.sort()).toEqual(HOLD_NOTHING.toSorted());
});
