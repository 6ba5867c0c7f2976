import { expect, test } from "vitest";
import { outcomeOf, Practice } from "../../../testing/practice";
import { check, foaling, MADRID, on, scan, Stud } from "../../../testing/stud";
import { addDays } from "../../common/time";
import { certificateValues } from "../../documents/breedingCertificates";
import { reportWording } from "../../documents/breedingReport";
import { horseGroup } from "../../model/groups";
import { breedingSeasons } from "../../sample/breedingSeasons";
import { dosesOf, missingStudTests, strawsLeft, strawsPerDose } from "../bank/semen";
import { breedingBoard } from "../board/board";
import { withdrawEvent } from "../entries/recording";
import { nextScanHours, scanValues } from "../entries/scanEntry";
import { cyclesOf, eventsOfMare } from "../mares/cycles";
import { cyclesOfSeason, figuresBy, figuresOf, percentOf, quotientOf } from "./figures";

test("60 mL at 150 million and 60% make 10 fresh or 5 chilled doses", () => {
  const sample = { volumeMl: 60, concentration: 150, progressive: 60 };
  expect(dosesOf(sample, 500)).toMatchObject({ total: 9000, motile: 5400, doses: 10 });
  expect(dosesOf(sample, 1000)).toMatchObject({ doses: 5, mlPerDose: 11.1 });
  expect(dosesOf({ ...sample, progressive: 0 }, 500)).toMatchObject({ doses: 0, mlPerDose: undefined });
  expect(strawsPerDose(200, 35)).toBe(8);
});

test("straws never go below zero, and a deleted insemination gives back its straws and its charge", async () => {
  const stud = await Stud.open();
  const { id: lotId } = await stud.add("semenLot", { name: "L1", stallionName: "Almirante" });
  await stud.add("strawMovement", { semenLotId: lotId, reason: "straws_in", qty: 6 });
  const frozen = stud.cover("2027-04-09", { method: "ai_frozen", semen: { lotId, straws: 4 } });
  const event = await stud.enter(frozen, { charge: { tier: 1, unitPrice: "90" } });
  expect(await strawsLeft(stud, lotId)).toBe(2);
  expect(await outcomeOf(stud.add("strawMovement", { semenLotId: lotId, reason: "straws_shipped", qty: 3 }))).toBe(
    "not_enough_straws",
  );
  await stud.save(withdrawEvent(stud, event, stud.mare));
  expect(await strawsLeft(stud, lotId)).toBe(6);
  expect(await stud.list("serviceLine", horseGroup(stud.mare.id))).toEqual([]);
  expect(await stud.list("mareStatus")).toEqual([]);
});

test("a stallion needs arteritis once and metritis twice, a week apart, in three months", () => {
  const tests = (second) => [
    { studDisease: "viral_arteritis", date: "2027-01-10" },
    { studDisease: "contagious_metritis", date: "2027-01-10" },
    { studDisease: "contagious_metritis", date: second },
  ];
  const covers = [{ method: "natural", at: on("2027-03-01") }];
  expect(missingStudTests(tests("2027-01-17"), covers, "2027-05-01")).toEqual([]);
  expect(missingStudTests(tests("2027-01-16"), covers, "2027-05-01")).toEqual(["contagious_metritis"]);
  expect(missingStudTests(tests("2027-01-17"), [], "2027-05-01")).toHaveLength(2);
});

test("10 mares and 17 cycles, 1 pending, 9 positive and 1 lost", async () => {
  const stud = await Stud.open();
  // A letter a cycle: empty, pregnant, twins, lost, or still waiting.
  for (const story of ["p", "p", "p", "t", "ep", "ep", "ep", "eep", "l", "eew"]) {
    const events = [...story].flatMap((letter, at) => {
      const day = addDays("2027-03-01", at * 21);
      const finding = { e: "empty", t: "twins" }[letter] ?? "pregnant";
      return [
        stud.cover(day),
        stud.cover(addDays(day, 2)),
        ...(letter === "w" ? [] : [check(addDays(day, 16), finding)]),
        ...(letter === "l" ? [{ kind: "loss", at: on("2028-01-02") }] : []),
      ];
    });
    await stud.send(events, await stud.addMare(story));
  }
  await stud.send([stud.cover("2027-04-09"), { kind: "flush", at: on("2027-04-18"), embryosFound: 1 }]);
  const cycles = await cyclesOfSeason(stud, 2027);
  const figures = figuresOf(cycles);
  expect(figures).toMatchObject({
    perCycle: [9, 16],
    season: [8, 10],
    loss: [1, 9],
    firstCycle: [5, 10],
    recovery: [1, 1],
    pending: 1,
  });
  expect([percentOf(figures.perCycle), percentOf(figures.loss), percentOf(figures.transfers)]).toEqual([
    56.3,
    11.1,
    undefined,
  ]);
  expect(quotientOf(figures.cyclesPerPregnancy)).toBe(1.78);
  expect(figuresBy(cycles, "stallion")).toMatchObject([{ stallionName: "Hechicero", figures: { perCycle: [9, 16] } }]);
  expect(await cyclesOfSeason(stud, 2028)).toEqual([]);
});

test("the scan opens on the growth expected, and proposes the next one", () => {
  const [cycle] = cyclesOf([
    { id: "a", ...scan("2027-04-20", { follicles: [30] }, { right: { follicles: [20] }, oedema: 2 }) },
  ]);
  const values = scanValues(undefined, cycle.events, on("2027-04-22"));
  expect([values.left.follicles, values.right.follicles]).toEqual([["36"], ["20"]]);
  expect(nextScanHours(values, cycle)).toBe(24);
  expect(scanValues(undefined, cycle.events, on("2027-05-22")).left.follicles).toEqual([""]);
});

test("the report gives each season's records and the foaling date", async () => {
  const stud = await Stud.open();
  await stud.send([stud.cover("2027-04-10"), check("2027-04-24", "pregnant")]);
  const report = async (fromSeason) =>
    JSON.stringify(await reportWording(stud, stud.mare.id, { fromSeason, language: "en", timeZone: MADRID }));
  expect(await report(2027)).toMatch(/15\/03\/2028.*2027: Pregnant · Hechicero.*Fresh semen/);
  expect(await report(2028)).toMatch(/15\/03\/2028.*No breeding record/);
});

test("the board shows the same mares, and reads no more, with three seasons than with one", async () => {
  const boardWith = async (seasons) => {
    const stud = new Practice();
    const options = {
      clinicId: stud.clinicId,
      language: "es",
      today: "2027-04-24",
      timeZone: MADRID,
      mares: 8,
      seasons,
    };
    for (const { at, act } of breedingSeasons(options)) await Object.assign(stud, { now: at }).save(act(stud));
    const seen = [];
    const counted =
      (method) =>
      async (...query) =>
        seen[seen.push(await stud[method](...query)) - 1];
    const rows = await breedingBoard({ get: counted("get"), list: counted("list") }, on("2027-04-24"), MADRID);
    return {
      events: (await Promise.all(rows.map(({ mare }) => eventsOfMare(stud, mare.id)))).flat().length,
      read: seen.flat().length,
      states: rows.map(({ mare, phase, day }) => `${mare.name} ${phase} ${day}`).sort(),
    };
  };
  const [one, three] = [await boardWith(1), await boardWith(3)];
  expect(three.events).toBeGreaterThan(one.events + 100);
  expect(three).toMatchObject({ read: one.read, states: one.states });
});

test("certificates take their values from the mare's records", async () => {
  const stud = await Stud.open();
  await stud.send([stud.cover("2027-04-10"), foaling("2028-03-15", [{ name: "Soleá", sex: "mare" }])]);
  const values = (templateKey) =>
    certificateValues(stud, stud.mare.id, { templateKey, language: "es", timeZone: MADRID });
  expect(await values("insemination_cert")).toEqual({
    servedOn: "10/04/2027",
    stallion: "Hechicero",
    technique: "Semen fresco",
  });
  expect(await values("foaling_cert")).toEqual({
    foaledOn: "15/03/2028",
    foal: "Soleá · Potra",
    stallion: "Hechicero",
  });
  expect(await values("consent")).toEqual({});
  await stud.send([stud.cover("2027-04-11", { stallionId: undefined, stallionName: "Almirante" })]);
  const stallion = "Hechicero / Almirante (padre por confirmar con ADN)";
  expect(await values("insemination_cert")).toMatchObject({ servedOn: "10/04/2027, 11/04/2027", stallion });
  expect(await values("foaling_cert")).toMatchObject({ stallion });
});
