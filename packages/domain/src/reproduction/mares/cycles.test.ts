import { expect, test } from "vitest";
import { MADRID, on, ovulation, scan, Stud } from "../../../testing/stud";
import { breedingBoard, recipientsFor } from "../board/board";
import { cyclesOf, dayZero } from "./cycles";
import { nextHeat } from "./timings";

const cycles = (...events) => cyclesOf(events.map((event, id) => ({ id: String(id), ...event })));
const covered = { kind: "insemination", at: on("2027-04-09") };

test("signs of heat end a bred cycle only once she could be back in heat", () => {
  const outcomes = (day) =>
    cycles(covered, ovulation("2027-04-10"), scan(day, { follicles: [36] }, { oedema: 2 })).map(
      ({ outcome }) => outcome,
    );
  expect(outcomes("2027-04-16")).toEqual(["bred"]);
  expect(outcomes("2027-04-27")).toEqual(["empty", "unbred"]);
});

test("a corpus luteum where the follicle was is an ovulation, on an estimated day", () => {
  const unseen = [
    scan("2027-04-08", { follicles: [38] }, { oedema: 3 }),
    scan("2027-04-14", { follicles: [], structure: "corpusLuteum" }),
  ];
  expect(dayZero(cycles(...unseen)[0], MADRID)).toEqual({ day: "2027-04-11", estimated: true });
  expect(dayZero(cycles(covered, ...unseen)[0], MADRID)).toEqual({ day: "2027-04-09", estimated: true });
  expect(cycles(unseen[1])[0].ovulations).toEqual([]);
});

test("prostaglandin brings the next heat forward from day 5, and rules a recipient out", async () => {
  const heats = ["2027-04-14", "2027-04-15", "2027-04-23"].map((given) => nextHeat("2027-04-10", given).heat);
  expect(heats).toEqual(["2027-04-25", "2027-04-19", "2027-04-25"]);

  const stud = await Stud.open();
  const recipients = async () =>
    recipientsFor(await breedingBoard(stud, on("2027-04-18"), MADRID), { embryoAgeDays: 8 }, "2027-04-18");
  await stud.send([ovulation("2027-04-11")]);
  expect(await recipients()).toMatchObject([{ days: 1, fit: "ideal" }]);
  await stud.send([scan("2027-04-17", { follicles: [20] }, { actions: ["prostaglandin"] })]);
  expect(await recipients()).toEqual([]);
});
