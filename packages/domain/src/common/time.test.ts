import fc from "fast-check";
import { expect, test } from "vitest";
import { addDays, instantAt, monthsSpanning, TIME_ZONES, wallClock } from "./time";

test.each([
  ["2027-03-27", "09:00", "Europe/Madrid", "2027-03-27T08:00:00.000Z"],
  ["2027-03-28", "09:00", "Europe/Madrid", "2027-03-28T07:00:00.000Z"],
  ["2027-03-28", "02:30", "Europe/Madrid", "2027-03-28T01:30:00.000Z"],
  ["2027-10-31", "09:00", "Europe/Madrid", "2027-10-31T08:00:00.000Z"],
  ["2027-03-28", "09:00", "Atlantic/Canary", "2027-03-28T08:00:00.000Z"],
])("%s %s in %s", (day, time, zone, instant) => expect(instantAt(day, time, zone)).toBe(instant));

test("a wall-clock time survives the round trip on any day", () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.constantFrom("00:00", "04:15", "12:00", "23:59"),
      fc.constantFrom(...TIME_ZONES),
      (days, time, zone) => {
        const day = addDays("2026-01-01", days);
        expect(wallClock(instantAt(day, time, zone), zone)).toEqual({ day, time });
      },
    ),
  );
});

test("months are spanned across a year's end", () => {
  expect(monthsSpanning("2026-11-30", "2027-01-01")).toEqual(["2026-11", "2026-12", "2027-01"]);
});

test("the wall clock agrees with the platform's at any moment, around each clock change too", () => {
  const changes = ["2027-03-28T01:00Z", "2027-10-31T01:00Z", "1974-04-13T22:00Z"].map(Date.parse);
  const nearChange = fc.tuple(fc.constantFrom(...changes), fc.integer({ min: -300, max: 300 }));
  const moments = fc.oneof(
    nearChange.map(([change, halfHours]) => change + halfHours * 1_800_000),
    fc.integer({ min: Date.parse("1950-01-01"), max: Date.parse("2100-01-01") }),
  );
  fc.assert(
    fc.property(moments, fc.constantFrom(...TIME_ZONES), (ms, timeZone) => {
      const { day, time } = wallClock(new Date(ms).toISOString(), timeZone);
      expect(`${day} ${time}`).toBe(new Date(ms).toLocaleString("sv-SE", { timeZone }).slice(0, 16));
    }),
    { numRuns: 500 },
  );
});
