import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../testing/practice";
import { newId } from "../common/ids";
import { wallClock } from "../common/time";
import { update } from "../model/writes";
import { startVisit, visitHorses } from "../visits/starting";
import { cancelStop, reinstateStop, saveStop } from "./booking";
import { membersOf, openVisitOf, stopsDuring } from "./stops";

const ZONE = "Europe/Madrid";

/** Three horses, of which the first two are booked together today, each for a service of its own. */
async function bookedStop(fields = {}) {
  const practice = new Practice();
  const [horses, items, visitId] = [[], [], newId()];
  for (const name of ["A", "B", "C"]) {
    horses.push(await practice.add("horse", { name }));
    items.push((await practice.add("catalogItem", { name })).id);
  }
  for (const at of [0, 1]) {
    const booking = { horseId: horses[at].id, visitId, plannedItemIds: [items[at]] };
    await practice.add("appointment", { ...booking, start: "2027-04-24T14:00:00.000Z", ...fields });
  }
  const stops = () => stopsDuring(practice, "2027-04-20", 30, ZONE);
  const stop = async () => (await stops()).find((each) => each.visitId === visitId);
  const form = { horseIds: [horses[0].id, horses[1].id], day: "2027-04-24", time: "16:00" };
  return {
    ...{ practice, horses, items, stop, stops },
    edit: async (changed) => practice.save(saveStop(practice, await stop(), { ...form, ...changed }, changed, ZONE)),
    async visit(some, userId = practice.viewer.userId) {
      await practice.save((await visitHorses(practice, some, { now: practice.now, timeZone: ZONE, userId })).writes);
    },
  };
}

test("a service added to a stop goes to every horse, and each keeps its own plan", async () => {
  const { horses, items, stop, edit } = await bookedStop();
  await edit({ plannedItemIds: items });
  const { appointments } = await stop();
  expect(horses.map(({ id }) => appointments.find(({ horseId }) => horseId === id)?.plannedItemIds)).toEqual([
    [items[0], items[2]],
    [items[1], items[2]],
    undefined,
  ]);
});

test("an edit keeps a colleague's move, and cannot reopen a visit that has begun", async () => {
  const { practice, stop, edit } = await bookedStop();
  const start = "2027-04-26T07:00:00.000Z";
  await practice.save((await stop()).appointments.map((each) => update("appointment", each, { start })));
  await edit({ type: "Tos" });
  expect((await stop()).appointments).toMatchObject([{ start, type: "Tos" }, { start }]);
  await practice.save(startVisit(practice, await stop(), practice.now, ZONE));
  expect(await outcomeOf(edit({ type: "Fiebre" }))).toBe("no_longer_booked");
});

test.each(["2027-04-21T07:00:00.000Z", "2027-05-03T07:00:00.000Z"])(
  "a stop booked for %s and started today is in today's agenda",
  async (start) => {
    const { practice, stop } = await bookedStop({ start });
    await practice.save(startVisit(practice, await stop(), practice.now, ZONE));
    expect(wallClock((await stop()).start, ZONE)).toEqual({ day: "2027-04-24", time: "10:00" });
  },
);

test("a yard visit takes up today's booking with all the yard's horses, and only once", async () => {
  const { horses, stops, visit } = await bookedStop();
  await visit(horses);
  await visit(horses);
  expect(await stops()).toMatchObject([{ status: "in_progress", appointments: { length: 3 } }]);
});

test("a colleague's booking is left to them", async () => {
  const { practice, horses, stops, visit } = await bookedStop({ assigneeId: newId() });
  await visit([horses[0]]);
  expect(await stops()).toMatchObject([
    { status: "in_progress", appointments: [{ assigneeId: practice.viewer.userId }] },
    { status: "scheduled" },
  ]);
});

test("a visit collects the day's work, and not that of a week later", async () => {
  const { practice, horses, stop, visit } = await bookedStop();
  await visit([horses[0]]);
  expect(await openVisitOf(practice, horses[0].id, practice.now)).toBe((await stop()).visitId);
  expect(await openVisitOf(practice, horses[0].id, "2027-05-01T08:00:00.000Z")).toBeUndefined();
});

test("a reinstated stop leaves out the horse that has died", async () => {
  const { practice, horses, stop } = await bookedStop();
  await practice.save(cancelStop(await stop()));
  await practice.save([update("horse", horses[0], { status: "dead" })]);
  await practice.save(reinstateStop(practice, await stop()));
  expect(membersOf(await stop())).toMatchObject([{ horseId: horses[1].id, status: "scheduled" }]);
});
