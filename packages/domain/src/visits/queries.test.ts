import { expect, test } from "vitest";
import { Practice } from "../../testing/practice";
import { newId } from "../common/ids";
import { findingsOfVisit, outstandingWork } from "./queries";

test("past stops left open and the next days' rechecks are outstanding, and no other stop is", async () => {
  const practice = new Practice();
  const { id: horseId } = await practice.add("horse", { name: "Faraón" });
  const book = (day, isRecheck) => practice.add("appointment", { horseId, start: `${day}T10:00:00.000Z`, isRecheck });
  for (const day of ["2027-03-01", "2027-04-20", "2027-04-24", "2027-04-25"]) await book(day, false);
  for (const day of ["2027-04-27", "2027-04-28"]) await book(day, true);
  const { stops } = await outstandingWork(practice, "2027-04-24", "Europe/Madrid");
  expect(stops.map(({ start }) => start.slice(0, 10))).toEqual(["2027-04-20", "2027-04-27"]);
});

test("a visit's notes are those written between its start and its end", async () => {
  const practice = new Practice();
  const { id: horseId } = await practice.add("horse", { name: "Faraón" });
  const at = (time) => `2027-04-23T${time}:00.000Z`;
  for (const time of ["08:59", "09:30", "10:01"])
    await practice.add("timelineEntry", { horseId, text: time, at: at(time) });
  const notesOf = async (visit) =>
    (await findingsOfVisit(practice, horseId, { visitId: newId(), visit })).notes.map(({ text }) => text).sort();
  expect(await notesOf({ startedAt: at("09:00"), finishedAt: at("10:00") })).toEqual(["09:30"]);
  expect(await notesOf({ startedAt: at("09:00") })).toEqual(["09:30", "10:01"]);
  expect(await notesOf(undefined)).toEqual([]);
});
