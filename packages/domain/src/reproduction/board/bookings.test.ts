import { beforeEach, expect, test } from "vitest";
import { check, foaling, MADRID, on, ovulation, scan, Stud } from "../../../testing/stud";
import { starterItemId } from "../../clinic/starterCatalog";
import { horseGroup } from "../../model/groups";
import { update } from "../../model/writes";
import { spanOf, stopsDuring } from "../../schedule/stops";
import { startVisit } from "../../visits/starting";
import { reinstateEvent, withdrawEvent } from "../entries/recording";
import { tickHourCheck } from "../foals/firstHours";
import { breedingBoard, nextInRound } from "./board";
import { skipStep } from "./bookings";
import { breedingReminders } from "./reminders";

let stud;
beforeEach(async () => void (stud = await Stud.open()));

const pregnancy = () => [stud.cover("2027-04-09"), ovulation("2027-04-10"), check("2027-04-24", "pregnant")];
const rowOn = async (day) => (await breedingBoard(stud, on(day), MADRID))[0];
const bookingFor = async (words) =>
  (await stud.list("appointment", horseGroup(stud.mare.id))).find(({ type }) => words.test(type));
const give = (key, day, horseId = stud.mare.id) =>
  stud.add("serviceLine", { horseId, at: on(day), catalogItemId: starterItemId(stud.clinicId, key), unitPrice: "40" });

test("a pregnancy entered late books only what lies ahead, and the board shows what was lately missed", async () => {
  await stud.send(pregnancy().map((event) => ({ ...event, enteredAt: on("2027-09-17") })));
  expect(await stud.agenda()).toEqual(["2027-11-06", "2028-01-05", "2028-02-14", "2028-02-24", "2028-03-15"]);
  expect(await stud.agenda(stud.mare, "cancelled")).toEqual([]);
  expect(await rowOn("2027-09-17")).toMatchObject({ urgency: "overdue", next: { task: "ehv5" } });
  await give("herpesvirus", "2027-09-17");
  await stud.send([scan("2027-09-17", { follicles: [] })]);
  expect(await rowOn("2027-09-17")).toMatchObject({ due: false, next: { task: "ehv7" } });
});

test.each(["2027-04-24", "2027-09-17"])("a skipped step stays skipped, in a pregnancy entered on %s", async (day) => {
  await stud.send(pregnancy().map((event) => ({ ...event, enteredAt: on(day) })));
  await stud.save(skipStep(stud, (await rowOn("2027-09-17")).next, "es"));
  await stud.send([check("2027-09-17", "pregnant")]);
  expect(await rowOn("2027-09-17")).toMatchObject({ due: false, next: { task: "ehv7" } });
});

test("a vaccine's booking plans its service, and giving it closes that booking alone", async () => {
  await stud.send(pregnancy());
  expect((await bookingFor(/mes 5/)).plannedItemIds).toEqual([starterItemId(stud.clinicId, "herpesvirus")]);
  await give("herpesvirus", "2027-09-08");
  await give("herpesvirus", "2027-11-03");
  const statuses = await Promise.all(
    [/mes 5/, /mes 7/, /mes 9/].map(async (words) => (await bookingFor(words)).status),
  );
  expect(statuses).toEqual(["done", "cancelled", "scheduled"]);
});

test("a first check moved past day 16 is flagged", async () => {
  await stud.send(pregnancy().slice(0, 2));
  const urgencyIfMovedTo = async (day) => {
    await stud.save([update("appointment", await bookingFor(/día 14/), { start: on(day) })]);
    return (await rowOn("2027-04-20")).urgency;
  };
  expect(await urgencyIfMovedTo("2027-04-26")).toBeUndefined();
  expect(await urgencyIfMovedTo("2027-04-27")).toBe("lateFirstCheck");
});

test("a reduction is rechecked in two days, whatever finding it was noted under", async () => {
  await stud.send([...pregnancy().slice(0, 2), check("2027-04-24", "twins")]);
  await stud.send([check("2027-04-25", "pregnant", { reduced: true })]);
  expect((await rowOn("2027-04-25")).next).toMatchObject({ task: "twinRecheck", at: on("2027-04-27", "09:00") });
});

test("a mare who died foaling is booked for nothing, and her foal still is", async () => {
  await stud.save([update("horse", stud.mare, { status: "dead" })]);
  await stud.send([foaling("2028-03-15")]);
  expect(await stud.agenda()).toEqual([]);
  expect(await stud.agenda((await stud.foals())[0])).toEqual(["2028-03-15", "2028-08-12"]);
});

test("the round goes on to the next mare to examine, and past one who is due a vaccine", async () => {
  const [pregnant, inHeat] = [await stud.addMare("Alondra"), await stud.addMare("Candela")];
  await stud.send([stud.cover("2027-04-10"), check("2027-06-09", "pregnant")], pregnant);
  await stud.send([{ ...scan("2027-09-05", { follicles: [30] }), nextScanHours: 48 }], inHeat);
  const now = on("2027-09-07");
  expect(nextInRound(await breedingBoard(stud, now, MADRID), stud.mare, now).mare.name).toBe("Candela");
});

test("the phone rings for each hour check until it is ticked, and before an order's deadline", async () => {
  const event = await stud.enter(foaling("2028-03-15"));
  const order = { stallionName: "Almirante", semenCentre: "Centro", arrivesOn: "2028-03-16" };
  await stud.add("semenOrder", { ...order, horseId: stud.mare.id, orderBy: on("2028-03-15", "10:00") });
  const ringing = async (time) =>
    (await breedingReminders(stud, on("2028-03-15", time), MADRID, "en")).map(({ at, title }) => [at, title]);
  const [stood, suckled, placenta, ordering] = [
    ["04:00", "Standing within 1 h"],
    ["05:00", "Suckling within 2 h"],
    ["06:00", "Placenta within 3 h"],
    ["09:00", "Order semen"],
  ].map(([time, what]) => [on("2028-03-15", time), `Zambra · ${what}`]);
  expect(await ringing("03:10")).toEqual([stood, suckled, placenta, ordering]);

  await stud.save(tickHourCheck(event, "stood", on("2028-03-15", "03:40")));
  await stud.save(tickHourCheck(await stud.findAnywhere("reproEvent", event.id), "placenta"));
  expect((await stud.findAnywhere("reproEvent", event.id)).birth).toMatchObject({ stood: 40, inTime: ["placenta"] });
  expect(await ringing("03:45")).toEqual([suckled, ordering]);
  expect(await ringing("05:01")).toEqual([ordering]);
});

test("a yard's rescans make one stop, which grows by ten minutes a mare", async () => {
  const rescan = { ...scan("2027-04-10", { follicles: [30] }), nextScanHours: 48 };
  for (const name of ["Alondra", "Candela", "Triana"]) await stud.send([rescan], await stud.addMare(name));
  const stops = await stopsDuring(stud, "2027-04-12", 1, MADRID);
  expect(stops.map(spanOf)).toEqual([{ start: on("2027-04-12", "09:00"), end: on("2027-04-12", "09:35") }]);
});

test("undoing an insemination and bringing it back leaves its attended booking in its visit", async () => {
  stud.now = on("2027-04-10");
  const event = await stud.enter(stud.cover("2027-04-09"));
  const [stop] = await stopsDuring(stud, "2027-04-23", 1, MADRID);
  await stud.save(startVisit(stud, stop, stop.start, MADRID));
  const begun = await bookingFor(/día 14/);
  await stud.save(withdrawEvent(stud, event, stud.mare));
  await stud.save(reinstateEvent(stud, event, stud.mare));
  expect(await bookingFor(/día 14/)).toEqual({ ...begun, status: "in_progress" });
  expect(await rowOn("2027-04-23")).toMatchObject({ next: { task: "check14" } });
});
