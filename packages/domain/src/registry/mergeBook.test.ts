import { expect, test } from "vitest";
import { z } from "zod";
import { declarationOf, ENTITY_NAMES } from "./entities";
import { mergeBook } from "./mergeBook";

test("every entity that names a horse or a client says how its records merge", () => {
  const naming = ENTITY_NAMES.filter((entity) => {
    const { schema, derived, references, mentions } = declarationOf(entity);
    const shape = z.toJSONSchema(z.object({ ...schema.shape, ...derived }), { io: "input", unrepresentable: "any" });
    const targets = Object.values({ ...references, ...mentions });
    return (
      /"\w*(horse|client|mare|stallion)Ids?":/i.test(JSON.stringify(shape)) ||
      targets.some((target) => target === "horse" || target === "client")
    );
  });
  expect(naming).toEqual(expect.arrayContaining(["charge", "sepaBatch", "quote", "membership"]));
  expect(naming.filter((entity) => !mergeBook[entity])).toEqual([]);
});
