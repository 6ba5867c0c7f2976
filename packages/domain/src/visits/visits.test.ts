import fc from "fast-check";
import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import "../../testing/seeded";
import { repriced } from "../clinic/catalogEntry";
import { nextFreeSlot, overlap } from "../clinic/workingHours";
import { sumMoney, toMoney } from "../common/money";
import { addDays, addMinutes, instantAt, wallClock, weekdayOf } from "../common/time";
import { withPhrase } from "../language/dictatedText";
import { UNBILLED } from "../model/groups";
import { daysLater, onDay, overlapping, runningLate } from "../schedule/rescheduling";
import { findStop, stopsOf } from "../schedule/stops";
import { chargesOfStop } from "./queries";
import { startUnbookedVisit } from "./starting";
import { completeVisit, momentOfWork } from "./visits";
import { newEntry } from "./visitWork";

/** A visit in progress, with one horse for each owner's index. */
async function yardVisit(ownerOfHorse, fee = "40.00") {
  const practice = new Practice();
  const owners = new Map();
  const horses = [];
  for (const owner of ownerOfHorse) {
    if (!owners.has(owner)) owners.set(owner, await practice.add("client", { name: `Cliente ${owner}` }));
    horses.push(await practice.add("horse", { name: "Caballo", clientId: owners.get(owner).id }));
  }
  const callOut = await practice.add("catalogItem", { name: "Desplazamiento", prices: [fee] });
  const { visitId, writes } = startUnbookedVisit(horses, practice.now);
  await practice.save(writes);
  const stop = await findStop(practice, visitId, practice.now);
  const occasion = { visitId, at: practice.now };
  const sheet = { services: [], fees: [newEntry(callOut.id, [])], sharing: "byOwner" };
  return {
    ...{ practice, horses, visitId },
    finish: (changes) => practice.save(completeVisit(practice, stop, { ...sheet, ...changes }, occasion)),
    nets: async () => (await practice.list("charge", UNBILLED)).map(({ net }) => net).sort(),
  };
}

test("a 40.00 call-out over six owners is four of 6.67 and two of 6.66, however many horses each has", async () => {
  const { finish, nets } = await yardVisit([0, 0, 0, 1, 2, 3, 4, 5]);
  await finish();
  expect(await nets()).toEqual(["6.66", "6.66", "6.67", "6.67", "6.67", "6.67"]);
});

test("what a finished visit invoices leaves out the unticked charges", async () => {
  const { practice, visitId, finish } = await yardVisit([0, 1]);
  await finish();
  const [unticked, ticked] = await practice.list("charge", UNBILLED);
  const { owing } = await chargesOfStop(practice, await findStop(practice, visitId, practice.now), [unticked.id]);
  expect(owing).toMatchObject([{ charges: [{ id: ticked.id }], total: "24.20" }]);
});

test("a fee's parts add up to it, by owner or by horse", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(5), { minLength: 1, maxLength: 9 }),
      fc.nat(50_000),
      fc.constantFrom("byOwner", "byHorse"),
      async (owners, cents, sharing) => {
        const { finish, nets } = await yardVisit(owners, toMoney(cents / 100));
        await finish({ sharing });
        expect(await nets()).toHaveLength(sharing === "byHorse" ? owners.length : new Set(owners).size);
        expect(sumMoney(await nets())).toBe(toMoney(cents / 100));
      },
    ),
    { numRuns: 25 },
  ));

test("an owner whose horse was not seen pays no call-out, and finishing twice charges once", async () => {
  const { practice, horses, finish, nets } = await yardVisit([0, 1]);
  const item = await practice.add("catalogItem", { name: "Consulta", prices: ["50"] });
  const services = [{ ...newEntry(item.id, [horses[0].id]), planned: true }];
  await finish({ services });
  await finish({ services });
  expect(await nets()).toEqual(["40.00", "50.00"]);
});

test.each(["byOwner", "byHorse"])("a buyer who pays for the only work pays the call-out too, %s", async (sharing) => {
  const { practice, horses, visitId, finish } = await yardVisit([0]);
  const buyer = await practice.add("client", { name: "Compradora" });
  const payers = [{ clientId: buyer.id, percent: 100 }];
  await practice.add("serviceLine", {
    horseId: horses[0].id,
    name: "Examen",
    unitPrice: "250",
    vatRate: "0.21",
    visitId,
    payers,
  });
  await finish({ sharing });
  expect((await practice.list("charge", UNBILLED)).map(({ clientId }) => clientId)).toEqual([buyer.id, buyer.id]);
});

test.each([
  ["later the same day", {}, "2027-04-27T21:00", "2027-04-27T21:00"],
  ["just past midnight", { startedAt: "2027-04-27T21:30:00.000Z" }, "2027-04-27T22:30", "2027-04-27T22:30"],
  ["the next morning", {}, "2027-04-28T07:00", "2027-04-27T07:00"],
  ["days after it ended", { finishedAt: "2027-04-27T08:00:00.000Z" }, "2027-04-30T07:00", "2027-04-27T08:00"],
  ["in an emergency that is still open", { isEmergency: true }, "2027-04-28T07:00", "2027-04-28T07:00"],
])("the date of work entered %s", (_, visit, now, dated) => {
  const begun = { startedAt: "2027-04-27T07:00:00.000Z", ...visit };
  expect(momentOfWork(begun, `${now}:00.000Z`, "Europe/Madrid")).toBe(`${dated}:00.000Z`);
});

test.each([
  [{ qty: "0" }, "must_be_positive"],
  [{ qty: "-1" }, "must_be_positive"],
  [{ tier: 2 }, "tier_without_price"],
  [{ horseIds: [] }, "no_horse_ticked"],
])("%o is refused as %s, and nothing is charged", async (fault, code) => {
  const { practice, horses, finish, nets } = await yardVisit([0]);
  const item = await practice.add("catalogItem", { name: "Consulta", prices: ["50"] });
  expect(await outcomeOf(finish({ services: [{ ...newEntry(item.id, [horses[0].id]), ...fault }] }))).toBe(code);
  expect(await nets()).toEqual([]);
});

test.each(["Europe/Madrid", "Atlantic/Canary"])("in %s a stop keeps its hour when the clocks change", (zone) => {
  for (const eve of ["2027-03-27", "2027-10-30"]) {
    const start = instantAt(eve, "09:00", zone);
    expect(wallClock(daysLater(start, 1, zone), zone)).toEqual({ day: addDays(eve, 1), time: "09:00" });
    expect(wallClock(onDay(start, addDays(eve, 2), zone), zone).time).toBe("09:00");
  }
});

test("running late and overlaps concern one vet's stops", () => {
  const at = (id, time, assigneeId, status = "scheduled") => ({
    id,
    start: `2027-04-24T${time}:00.000Z`,
    durationMin: 60,
    assigneeId,
    status,
  });
  const day = stopsOf([
    at("a", "08:00", "x", "done"),
    at("b", "09:00", "x"),
    at("c", "09:00", "y"),
    at("d", "09:30", "x"),
    at("e", "10:30", "x"),
    at("f", "12:00"),
  ]);
  expect([...overlapping(day)]).toEqual(["b", "d"]);
  expect(runningLate(day, day[1], 15, "y").map(({ stop, start }) => stop.visitId + start.slice(11, 16))).toEqual([
    "b09:15",
    "d09:45",
    "e10:45",
    "f12:15",
  ]);
});

test("a free slot is within working hours and clear of every other stop", () => {
  const clinic = { timeZone: "Atlantic/Canary" };
  const span = (start, minutes) => ({ start, end: addMinutes(start, minutes) });
  const taken = fc.array(fc.tuple(fc.nat(7000), fc.integer({ min: 1, max: 600 })), { maxLength: 25 });
  fc.assert(
    fc.property(taken, fc.integer({ min: 10, max: 480 }), (stops, minutes) => {
      const busy = stops.map(([offset, length]) => span(addMinutes("2027-03-26T00:00:00Z", offset), length));
      const slot = span(nextFreeSlot(clinic, "2027-03-26", minutes, busy), minutes);
      const [from, to] = [slot.start, slot.end].map((moment) => wallClock(moment, clinic.timeZone));
      expect(busy.filter((other) => overlap(other, slot))).toEqual([]);
      expect(weekdayOf(from.day) <= 5 && from.time >= "09:00" && to.time <= "18:00" && from.day === to.day).toBe(true);
    }),
  );
});

test("a change of all prices rounds to the cent, and leaves empty tiers and archived items alone", () => {
  const items = [{ prices: ["45.00", null, "0.10"] }, { prices: ["10.00"], archived: true }];
  expect(repriced(items, "5").map(({ prices }) => prices)).toEqual([["47.25", null, "0.11"]]);
});

test("dictation only ever adds to a text", () => {
  expect(withPhrase("Sin fiebre.", " come bien")).toBe("Sin fiebre. Come bien");
  fc.assert(fc.property(fc.string(), fc.string(), (text, phrase) => withPhrase(text, phrase).startsWith(text)));
});
