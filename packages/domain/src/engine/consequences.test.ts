import { expect, test } from "vitest";
import { Practice } from "../../testing/practice";
import { create, update } from "../model/writes";
import { LONGEST_CHAIN } from "./consequences";

function practiceWith(...books) {
  const practice = new Practice();
  practice.rules = books;
  return practice;
}

/** Each run lengthens the yard's name, which runs it again, until the name is this long. */
const lengthenTo = (length) => ({
  yard: {
    consequences: {
      lengthen: {
        writes: ["yard"],
        run: ({ next }) => (next.name.length < length ? [update("yard", next, { name: `${next.name}x` })] : []),
      },
    },
  },
});

test("consequences run by book and then as listed, and each write is followed to its end first", async () => {
  const ran = [];
  const noting = (name, ...writes) => ({ [name]: { writes: ["client"], run: () => (ran.push(name), writes) } });
  const practice = practiceWith(
    { yard: { consequences: { ...noting("first", create("client", { name: "Ana" })), ...noting("second") } } },
    { yard: { consequences: noting("nextBook") }, client: { consequences: noting("ofTheClient") } },
  );
  await practice.add("yard", { name: "El Pinar" });
  expect(ran).toEqual(["first", "ofTheClient", "second", "nextBook"]);
});

test("a write to an undeclared entity is an error that names the chain, and nothing is kept", async () => {
  const practice = practiceWith({
    yard: { consequences: { addClient: { writes: ["client"], run: () => [create("client", { name: "Ana" })] } } },
    client: { consequences: { addHorse: { writes: ["yard"], run: () => [create("horse", { name: "Lucero" })] } } },
  });
  await expect(practice.add("yard", { name: "El Pinar" })).rejects.toThrow(
    "Undeclared write to horse: yard.addClient → client.addHorse",
  );
  expect([...(await practice.list("yard")), ...(await practice.list("client"))]).toEqual([]);
});

test("a chain may reach the limit, and one step more is an error that names it", async () => {
  const yard = await practiceWith(lengthenTo(1 + LONGEST_CHAIN)).add("yard", { name: "x" });
  expect(yard.name).toHaveLength(1 + LONGEST_CHAIN);
  await expect(practiceWith(lengthenTo(2 + LONGEST_CHAIN)).add("yard", { name: "x" })).rejects.toThrow(
    "More than 32 consequences in a chain: yard.lengthen → yard.lengthen → ",
  );
});
