import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../../testing/practice";
import { addDays, wallClock } from "../../common/time";
import { horseGroup } from "../../model/groups";
import { remove, update } from "../../model/writes";
import { upcomingReminders } from "../reminders";
import { stopsDuring } from "../stops";
import { bookDueProtocols } from "./autoBooking";
import { amendProtocol, applyProtocol } from "./protocolEntry";
import { dueDate, firstProtocols, markDone, protocolsOf, subjectOf } from "./protocols";

// A Saturday.
const TODAY = "2027-04-24";
const ZONE = "Europe/Madrid";

async function setUp(daysAgo = 355) {
  const practice = new Practice();
  const clinic = await practice.get("clinic", practice.clinicId);
  const yard = await practice.add("yard", { name: "Los Olivos" });
  const vaccine = await practice.add("catalogItem", { name: "Gripe", prices: ["45"], fulfils: ["influenza"] });
  const addHorse = async (fields, ago = daysAgo) => {
    const horse = await practice.add("horse", { name: "Faraón", yardId: yard.id, ...fields });
    const timing = { kind: "vaccination", intervalDays: 365, lastDone: addDays(TODAY, -ago) };
    return { horse, protocol: await practice.add("protocol", { horseId: horse.id, ...timing }) };
  };
  const { horse, protocol } = await addHorse();
  return {
    ...{ practice, clinic, horse, protocol, vaccine, addHorse },
    plan: (today = TODAY) => practice.save(bookDueProtocols(practice, clinic, today)),
    bookings: () => practice.list("appointment", horseGroup(horse.id)),
    due: async (id = protocol.id) => dueDate(await practice.get("protocol", id)),
    vaccinate: (at, horseId = horse.id) => practice.add("serviceLine", { horseId, catalogItemId: vaccine.id, at }),
  };
}

test.each([
  [349, 0],
  [350, 1],
  [400, 1],
  [700, 0],
])("%i days into 365 makes %i bookings, however often it is asked", async (ago, count) => {
  const { plan, bookings } = await setUp(ago);
  await plan();
  await plan();
  expect(await bookings()).toHaveLength(count);
});

test("horses due together at a yard are one stop, in the first free slot of the working week", async () => {
  const { practice, horse, addHorse, plan, vaccine } = await setUp();
  await addHorse({}, 360);
  await addHorse({ yardId: undefined }, 351);
  await addHorse({}, 349);
  await practice.add("appointment", {
    horseId: horse.id,
    start: "2027-04-26T07:00:00Z",
    durationMin: 60,
    type: "Cojera",
  });
  await plan();
  const agenda = async () =>
    (await stopsDuring(practice, "2027-04-26", 1, ZONE)).map(({ start, appointments }) => [
      wallClock(start, ZONE).time,
      appointments.length,
    ]);
  expect(await agenda()).toEqual([
    ["09:00", 1],
    ["10:00", 2],
    ["10:40", 1],
  ]);
  await plan("2027-04-25");
  expect(await agenda()).toEqual([
    ["09:00", 1],
    ["10:00", 3],
    ["10:40", 1],
  ]);
  expect((await stopsDuring(practice, TODAY, 7, ZONE))[1].appointments[0].plannedItemIds).toEqual([vaccine.id]);
});

test("an appointment made by hand for the same kind is enough", async () => {
  const { practice, horse, plan, bookings } = await setUp();
  await practice.add("appointment", { horseId: horse.id, start: "2027-04-30T07:00:00Z", type: "vaccination" });
  await plan();
  expect(await bookings()).toHaveLength(1);
});

test("two devices that plan on different days make one booking", async () => {
  const { practice, clinic, bookings } = await setUp();
  const planned = await Promise.all([TODAY, "2027-04-27"].map((today) => bookDueProtocols(practice, clinic, today)));
  practice.moment = "sync";
  await practice.save(planned.flat());
  expect(await bookings()).toHaveLength(1);
});

test("another vaccine, booked or given, does not stand for the yearly one", async () => {
  const { practice, horse, plan, bookings, due } = await setUp();
  const { id } = await practice.add("catalogItem", { name: "Rino", prices: ["30"], fulfils: ["herpesvirus"] });
  const booking = { horseId: horse.id, start: "2027-09-01T07:00:00Z", type: "Vacunación", plannedItemIds: [id] };
  await practice.add("appointment", booking);
  await practice.add("serviceLine", { horseId: horse.id, catalogItemId: id });
  await plan();
  expect(await due()).toBe(addDays(TODAY, 10));
  expect(await bookings()).toHaveLength(2);
});

test("a date that a service set is not silently kept when an earlier one is typed", async () => {
  const { practice, protocol, vaccinate } = await setUp();
  await vaccinate();
  const dosed = await practice.get("protocol", protocol.id);
  expect(await outcomeOf(() => amendProtocol(dosed, { lastDone: addDays(TODAY, -3) }))).toBe("dose_is_a_service");
});

test("a dismissed booking stays dismissed", async () => {
  const { practice, plan, bookings } = await setUp();
  await plan();
  const [booking] = await bookings();
  expect(await outcomeOf(practice.save([remove("appointment", booking)]))).toBe("cancel_instead");
  await practice.save([update("appointment", booking, { status: "cancelled" })]);
  await plan("2027-04-30");
  expect(await bookings()).toMatchObject([{ status: "cancelled" }]);
});

test("an early dose sets the due date and removes the booking; undoing it brings both back", async () => {
  const { practice, plan, bookings, due, vaccinate } = await setUp(362);
  await plan();
  const [first] = await bookings();
  const line = await vaccinate();
  await vaccinate("2026-01-01T10:00:00Z");
  await plan();
  expect([await due(), await bookings()]).toEqual([addDays(TODAY, 365), []]);
  await practice.save([remove("serviceLine", line)]);
  await plan();
  expect(await due()).toBe(addDays(TODAY, 3));
  expect(await bookings()).toMatchObject([{ id: first.id, status: "scheduled" }]);
});

test("a booking that reaches the server after the dose is not kept in the agenda", async () => {
  const { practice, clinic, bookings, vaccinate } = await setUp();
  const late = await bookDueProtocols(practice, clinic, TODAY);
  await vaccinate();
  practice.moment = "sync";
  await practice.save(late);
  expect(await bookings()).toMatchObject([{ status: "cancelled" }]);
});

test.each(["dead", "sold"])("a %s horse has no booking and no reminder", async (status) => {
  const { practice, clinic, horse, plan, bookings } = await setUp();
  const reminders = () => upcomingReminders(practice, clinic, practice.now, "es");
  await plan();
  expect(await reminders()).toMatchObject([{ at: "2027-05-04T07:00:00.000Z", body: "Faraón: Vacunación" }]);
  await practice.save([update("horse", horse, { status })]);
  await plan();
  expect([await bookings(), await reminders()]).toEqual([[], []]);
});

test("a dead horse's appointments are cancelled, and it cannot be booked", async () => {
  const { practice, horse, bookings } = await setUp();
  const book = () => practice.add("appointment", { horseId: horse.id, start: "2027-04-30T07:00:00Z" });
  await book();
  await practice.save([update("horse", horse, { status: "dead" })]);
  expect(await bookings()).toMatchObject([{ status: "cancelled" }]);
  expect(await outcomeOf(book)).toBe("horse_is_dead");
});

test("a foal's first course runs from dose to dose, whoever gives them, and then settles", async () => {
  const { practice, due, vaccinate } = await setUp();
  const foal = await practice.add("horse", { name: "Potro", birthDate: "2026-01-01" });
  await practice.save(firstProtocols(foal.id, "2026-01-01"));
  const { id } = (await protocolsOf(practice, foal.id)).find((each) => subjectOf(each) === "influenza");
  expect(await due(id)).toBe("2026-06-30");
  await vaccinate("2026-07-02T10:00:00Z", foal.id);
  expect(await due(id)).toBe("2026-07-30");
  await practice.save([markDone(await practice.get("protocol", id), "2026-08-01")]);
  expect(await due(id)).toBe("2026-12-29");
  await vaccinate("2027-01-01T10:00:00Z", foal.id);
  expect(await due(id)).toBe("2028-01-01");
});

test("one protocol for many horses: sooner for one that competes, and never a second copy", async () => {
  const { practice, clinic } = await setUp();
  const horses = [
    await practice.add("horse", { name: "A" }),
    await practice.add("horse", { name: "B", competition: true }),
  ];
  const input = { horseIds: horses.map(({ id }) => id), protocolKey: "influenza", stage: "upToDate", intervalDays: "" };
  const apply = (day) => practice.save(applyProtocol(practice, clinic, { ...input, day }, TODAY));
  await apply("2027-01-01");
  await apply("2027-02-01");
  const dues = await Promise.all(horses.map(async ({ id }) => (await protocolsOf(practice, id)).map(dueDate)));
  expect(dues).toEqual([["2028-02-01"], ["2027-07-31"]]);
  expect(await outcomeOf(apply("2027-05-01"))).toBe("future_date");
});
