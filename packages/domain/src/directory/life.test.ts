import fc from "fast-check";
import { expect, test } from "vitest";
import { Practice } from "../../testing/practice";
import { answerOffer, offeredWork } from "../billing/charges/soldWork";
import { addDays } from "../common/time";
import { horseGroup, UNBILLED } from "../model/groups";
import { remove, restore, update } from "../model/writes";
import { payersOn } from "./ownership";

const TODAY = "2027-04-24";
const ZONE = "Europe/Madrid";

async function stable() {
  const practice = new Practice();
  const clients = [];
  for (const name of ["Marta", "Ana", "Pablo"]) clients.push((await practice.add("client", { name })).id);
  const { id: horseId } = await practice.add("horse", { name: "Faraón", clientId: clients[0] });
  const ownersOf = (buyers) => buyers.map((at) => ({ clientId: clients[at], percent: 100 / buyers.length }));
  return {
    practice,
    clients,
    horseId,
    ownersOf,
    horse: () => practice.get("horse", horseId),
    sell: (date, buyers, more) =>
      practice.add("lifeEvent", { horseId, kind: "horseSold", date, owners: ownersOf(buyers), ...more }),
    work: (day, more) =>
      practice.add("serviceLine", {
        horseId,
        name: day,
        unitPrice: "50",
        vatRate: "0",
        at: `${day}T07:00:00.000Z`,
        ...more,
      }),
    charged: async () =>
      Object.fromEntries(
        (await practice.list("charge", UNBILLED)).map(({ name, clientId }) => [name, clients.indexOf(clientId)]),
      ),
  };
}

test("a sale dated before the last one takes its place in the history, and leaves the present owner", async () => {
  const { clients, horse, sell, work, charged } = await stable();
  await sell("2027-04-10", [1]);
  await sell("2027-03-01", [2]);
  for (const day of ["2027-02-28", "2027-03-01", "2027-04-09", "2027-04-10"]) await work(day);
  expect((await horse()).clientId).toBe(clients[1]);
  expect(await charged()).toEqual({ "2027-02-28": 0, "2027-03-01": 2, "2027-04-09": 2, "2027-04-10": 1 });
});

test("in whatever order sales are recorded, corrected and undone, each day has the owners that their dates give", async () => {
  const step = fc.record({
    act: fc.constantFrom("sell", "sell", "correct", "undo", "redo"),
    which: fc.nat(9),
    day: fc.integer({ min: 1, max: 6 }),
    buyers: fc.subarray([0, 1, 2], { maxLength: 2 }),
  });
  const property = fc.asyncProperty(fc.array(step, { maxLength: 9 }), async (steps) => {
    const { practice, horseId, horse, ownersOf, sell } = await stable();
    const events = () => practice.list("lifeEvent", horseGroup(horseId));
    const undone = [];
    for (const { act, which, day, buyers } of steps) {
      const [date, all] = [addDays("2027-01-01", day), await events()];
      const event = all[which % all.length];
      if (act === "redo" && undone.length > 0) await practice.save([restore("lifeEvent", undone.pop())]);
      else if (act === "correct" && event)
        await practice.save([update("lifeEvent", event, { date, owners: ownersOf(buyers) })]);
      else if (act === "undo" && event) await practice.save([remove("lifeEvent", undone[undone.push(event) - 1])]);
      else await sell(date, buyers);
    }
    const key = ({ date, at, id }) => date + at + id;
    const history = [
      { date: "", owners: ownersOf([0]) },
      ...[...(await events())].sort((a, b) => (key(a) < key(b) ? -1 : 1)),
    ];
    const [found, shares] = [await horse(), await practice.list("ownershipShare")];
    for (let day = "2027-01-01"; day < "2027-01-10"; day = addDays(day, 1)) {
      const { owners } = history.findLast(({ date }) => date <= day);
      // Work on a day when the horse was no client's is charged to whoever has it now.
      if (owners.length > 0) expect(new Set(payersOn(found, shares, day))).toEqual(new Set(owners));
    }
    const present = history.at(-1).owners.map(({ clientId }) => clientId);
    expect(present.length > 0 ? present : [undefined]).toContain(found.clientId);
    expect(found.status).toBe(present.length > 0 ? "active" : "sold");
  });
  await fc.assert(property);
});

test("a horse sold with no buyer has left: it has no owner, no booking and nobody to charge", async () => {
  const { practice, horseId, horse, sell, work, charged } = await stable();
  await practice.add("appointment", { horseId, start: "2027-05-03T08:00:00.000Z" });
  await sell(TODAY, []);
  for (const day of ["2027-04-23", TODAY]) await work(day);
  expect(await horse()).toMatchObject({ status: "sold" });
  expect((await horse()).clientId).toBeUndefined();
  expect(await practice.list("appointment", horseGroup(horseId))).toMatchObject([{ status: "cancelled" }]);
  expect(await charged()).toEqual({ "2027-04-23": 0 });
});

test("a late sale offers the buyer the unbilled work since its day, and undoing it offers that work back", async () => {
  const { practice, clients, sell, work, charged } = await stable();
  for (const day of ["2027-04-09", "2027-04-10"]) await work(day);
  await work("2027-04-11", { payers: [{ clientId: clients[2], percent: 100 }] });
  const offered = async () => (await offeredWork(practice, ZONE)).flatMap((offer) => offer.work);
  const sale = await sell("2027-04-10", [1]);
  expect(await offered()).toMatchObject([{ line: { name: "2027-04-10" }, owners: [{ clientId: clients[1] }] }]);
  expect(await charged()).toMatchObject({ "2027-04-10": 0 });

  const declined = answerOffer(await offered(), false);
  await practice.save(declined.writes);
  expect([await offered(), await charged()]).toMatchObject([[], { "2027-04-10": 0 }]);
  await practice.save(declined.undo);
  await practice.save(answerOffer(await offered(), true).writes);
  expect([await offered(), await charged()]).toEqual([[], { "2027-04-09": 0, "2027-04-10": 1, "2027-04-11": 2 }]);

  await practice.save([remove("lifeEvent", sale)]);
  expect(await offered()).toMatchObject([{ line: { name: "2027-04-10" }, owners: [{ clientId: clients[0] }] }]);
});

test("work that a phone charged to the seller before it heard of the sale is offered too", async () => {
  const { practice, ownersOf, sell, work } = await stable();
  await sell("2027-04-10", [1]);
  practice.moment = "sync";
  await work("2027-04-12", { payers: ownersOf([0]) });
  expect(await offeredWork(practice, ZONE)).toMatchObject([{ work: [{ owners: ownersOf([1]) }] }]);
});

test("undoing a sale, a move and a death leaves the horse as it was", async () => {
  const { practice, horseId, horse, sell } = await stable();
  const yards = [];
  for (const name of ["Olivos", "Pino", "Vega"]) yards.push((await practice.add("yard", { name })).id);
  await practice.save([update("horse", await horse(), { yardId: yards[0] })]);
  const before = await horse();
  const events = [
    await sell("2027-04-10", [1, 2], { yardId: yards[1] }),
    await practice.add("lifeEvent", { horseId, kind: "horseMoved", date: "2027-04-12", yardId: yards[2] }),
    await practice.add("lifeEvent", { horseId, kind: "horseDied", date: TODAY }),
  ];
  expect(await horse()).toMatchObject({ status: "dead", yardId: yards[2] });
  for (const event of events.reverse()) await practice.save([remove("lifeEvent", event)]);
  expect([await horse(), await practice.list("ownershipShare")]).toEqual([before, []]);
});
