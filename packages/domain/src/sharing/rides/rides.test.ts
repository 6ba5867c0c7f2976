import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { outcomeOf, Practice } from "../../../testing/practice";
import { newId } from "../../common/ids";
import { horseGroup } from "../../model/groups";
import { create, remove, update } from "../../model/writes";
import { routeByHand } from "./byHand";
import { stretchesOf } from "./drawing";
import { gaitAt, totalOf } from "./gaits";
import { gpxOf, rideFromGpx } from "./gpx";
import { MOST_POINTS } from "./limits";
import { motionReader } from "./motion";
import { currentGait, summarise } from "./summary";
import { rideAt, START, TEN_MINUTES } from "./testing/rides";

const feeling = (gait, from, to) =>
  Array.from({ length: to - from }, (_, at) => ({ t: START + (from + at + 1) * 1000, gait }));

describe("the summary", () => {
  test("ten minutes give the distance and each gait's time", () => {
    const route = summarise(rideAt(TEN_MINUTES));
    expect(route).toMatchObject({ durationS: 600, distanceM: 1920, topSpeed: 7 });
    expect(route.gaitSeconds).toEqual({ walk: 300, trot: 180, canter: 120 });
    expect(route.gaitMetres).toEqual({ walk: 450, trot: 630, canter: 840 });
    expect(stretchesOf(route.points).map(({ gait }) => gait)).toEqual(["walk", "trot", "canter"]);
  });

  test("2 and 5 m/s are both trot", () => {
    expect([0, 1.99, 2, 5, 5.01].map((speed) => gaitAt(speed))).toEqual(["walk", "walk", "trot", "trot", "canter"]);
  });

  test("a one-second spike changes neither the gait nor the top speed", () => {
    const route = summarise(
      rideAt([
        [30, 1.5],
        [1, 9],
        [30, 1.5],
      ]),
    );
    expect(route).toMatchObject({ gaitSeconds: { walk: 61 }, topSpeed: 1.5 });
  });

  test.each([
    ["a point at 0,0", [100], () => ({ lat: 0, lng: 0 })],
    ["a jump of kilometres", [100], ({ lat }) => ({ lat: lat + 0.05 })],
    ["several fixes in the wrong place", [100, 101, 102, 103], ({ lat }) => ({ lat: lat + 0.05 })],
    ["a wrong first fix", [0], ({ lat }) => ({ lat: lat + 0.01 })],
    ["a fix that admits to being poor", [100], ({ lng }) => ({ lng: lng + 0.0002, accuracy: 200 })],
    ["a fix that is not a number", [100], () => ({ lat: NaN })],
  ])("drops %s", (_, spoilt, spoil) => {
    const ride = rideAt(TEN_MINUTES);
    for (const at of spoilt) Object.assign(ride.fixes[at], spoil(ride.fixes[at]));
    const route = summarise(ride);
    expect(route.points).toHaveLength(601 - spoilt.length);
    expect(Math.abs(route.distanceM - 1920)).toBeLessThanOrEqual(2);
    expect(route.topSpeed).toBe(7);
  });

  test("when the GPS shifts for good, both halves count and the jump does not", () => {
    const ride = rideAt(TEN_MINUTES);
    for (const fix of ride.fixes.slice(200)) fix.lng += 0.01;
    expect(Math.abs(summarise(ride).distanceM - 1920)).toBeLessThanOrEqual(2);
  });

  test("a standing horse goes nowhere, but a speed of 0 on the move is not believed", () => {
    const still = (ride) => summarise({ ...ride, fixes: ride.fixes.map((fix) => ({ ...fix, speed: 0 })) });
    expect(
      still(
        rideAt([
          [30, 0.6],
          [30, -0.6],
        ]),
      ),
    ).toMatchObject({ distanceM: 0, gaitSeconds: { walk: 60 } });
    expect(still(rideAt(TEN_MINUTES)).distanceM).toBe(1920);
  });

  test("no fix gives no distance, not zero", () => {
    const ride = { startedAt: START, endedAt: START + 90_000, fixes: [], motion: [] };
    expect(summarise(ride)).toEqual({ at: "2027-04-20T09:00:00.000Z", durationS: 90, points: [] });
    expect(currentGait(ride, summarise(ride))).toBeUndefined();
  });

  test("the motion sensor decides in the overlap and without GPS, and nowhere else", () => {
    const ride = {
      ...rideAt([
        [60, 4],
        [60, 2.5],
      ]),
      motion: feeling("canter", 0, 120),
    };
    expect(summarise(ride).gaitSeconds).toEqual({ walk: 0, trot: 60, canter: 60 });
    const indoors = { ...ride, fixes: [], motion: [...feeling("trot", 0, 50), ...feeling("canter", 90, 120)] };
    expect(summarise(indoors).gaitSeconds).toEqual({ walk: 40, trot: 50, canter: 30 });
    expect(currentGait(indoors, summarise(indoors))).toBe("canter");
  });

  test("the gaits sum to the duration and the distance, whatever the sensors say", () => {
    const t = fc.integer({ min: START - 5000, max: START + 130_000 });
    const near = (centre) => fc.integer({ min: -300, max: 300 }).map((step) => centre + step / 100_000);
    const speed = fc.option(fc.integer({ min: -1, max: 40 }));
    const fixes = fc.array(fc.record({ t, lat: near(37), lng: near(-6), speed }), { maxLength: 80, size: "max" });
    const motion = fc.array(fc.record({ t, gait: fc.constantFrom("walk", "trot", "canter") }), { size: "medium" });
    const inOrder = (samples) => samples.toSorted((a, b) => a.t - b.t);
    fc.assert(
      fc.property(fixes, motion, (some, felt) => {
        const route = summarise({
          startedAt: START,
          endedAt: START + 120_400,
          fixes: inOrder(some),
          motion: inOrder(felt),
        });
        if (route.gaitSeconds) expect(totalOf(route.gaitSeconds)).toBe(120);
        if (route.gaitMetres) expect(totalOf(route.gaitMetres)).toBe(route.distanceM);
        expect(Math.min(...Object.values({ ...route.gaitSeconds }))).toBeGreaterThanOrEqual(0);
        expect(route.topSpeed ?? 0).toBeLessThanOrEqual(22);
      }),
    );
  });

  test("a three-hour route is read as many times per point as a ten-minute one", () => {
    const readsPerPoint = (seconds) => {
      let reads = 0;
      const counted = (sample) => new Proxy(sample, { get: (target, key) => (reads++, target[key]) });
      const ride = rideAt([[seconds, 4]]);
      summarise({ ...ride, fixes: ride.fixes.map(counted), motion: feeling("trot", 0, seconds).map(counted) });
      return reads / seconds;
    };
    expect(readsPerPoint(3 * 3600) / readsPerPoint(600)).toBeCloseTo(1, 1);
  });

  test("a very long track is thinned, and keeps its figures", () => {
    const route = summarise(rideAt([[12 * 3600, 3]]));
    expect(route.points.length).toBeLessThanOrEqual(MOST_POINTS);
    expect(route.distanceM).toBe(129_600);
  });
});

test.each([
  ["walk", 1.7, 0.15],
  ["trot", 2.6, 0.9],
  ["canter", 1.6, 1],
])("a synthetic %s is felt as one", (gait, hertz, strength) => {
  const readings = [];
  const feel = motionReader((reading) => readings.push(reading.gait));
  for (let ms = 0; ms <= 5000; ms += 20)
    feel({ t: START + ms, g: 1 + strength * Math.sin((2 * Math.PI * hertz * ms) / 1000) });
  expect(readings).toEqual(Array(5).fill(gait));
});

describe("GPX", () => {
  const track = (points) => `<?xml version="1.0"?><gpx><trk><trkseg>${points}</trkseg></trk></gpx>`;

  test("an exported route comes back the same, and its name stays text", () => {
    const route = summarise(rideAt(TEN_MINUTES));
    const gpx = gpxOf("</name>&\x01", route.points);
    expect(gpx).toContain("<name>&lt;/name&gt;&amp; </name>");
    expect(summarise(rideFromGpx(`\ufeff${gpx}`))).toMatchObject({
      at: route.at,
      distanceM: 1920,
      gaitSeconds: route.gaitSeconds,
    });
  });

  test("sparse points with no zone are UTC, and take the gait of their average speed", () => {
    const gpx = track(`<trkpt lat="37" lon="-6"><time>2027-04-20T09:00:00</time></trkpt>
      <trkpt lat="37.002" lon="-6"><time>2027-04-20T09:01:00</time></trkpt>`);
    expect(summarise(rideFromGpx(gpx))).toMatchObject({ at: "2027-04-20T09:00:00.000Z", gaitSeconds: { trot: 60 } });
  });

  /** 3 m and 2 seconds apart, northwards. */
  const walk = (count, { fromM = 0, fromS = 0, isTimed = (_) => true, stepS = 2 } = {}) =>
    Array.from({ length: count }, (_, at) => {
      const time = `<time>${new Date(START + (fromS + at * stepS) * 1000).toISOString()}</time>`;
      return `<trkpt lat="${37 + (fromM + at * 3) / 111_195}" lon="-6">${isTimed(at) ? time : ""}</trkpt>`;
    }).join("");

  test.each([1800, 300])("a drive of 20 km in %i seconds between two walks counts for nothing", (driveS) => {
    const second = walk(301, { fromM: 20_900, fromS: 600 + driveS });
    const route = summarise(rideFromGpx(track(`${walk(301)}</trkseg><trkseg>${second}`)));
    const figures = { distanceM: 1800, durationS: 1200, gaitSeconds: { walk: 1200, trot: 0, canter: 0 } };
    expect(route).toMatchObject(figures);
    expect(stretchesOf(route.points).map(({ places }) => places.length)).toEqual([301, 301]);
    expect(summarise(rideFromGpx(gpxOf("Paseo", route.points)))).toMatchObject(figures);
  });

  test("points with no time are measured between timed ones, or the file says why not", async () => {
    const route = summarise(rideFromGpx(track(walk(296, { isTimed: (at) => [0, 50, 100, 200, 295].includes(at) }))));
    expect([route.distanceM, route.durationS, route.points.length]).toEqual([885, 590, 296]);
    const outcome = (options) => outcomeOf(() => rideFromGpx(track(walk(296, options))));
    expect(await outcome({ isTimed: (at) => at < 5 })).toBe("gpx_partly_timed");
    expect(await outcome({ stepS: 0.01 })).toBe("gpx_too_fast");
  });

  test.each([
    ["", "not_gpx"],
    ["name;chip", "not_gpx"],
    ["<kml><Document/></kml>", "not_gpx"],
    ['<gpx><trk><trkseg><trkpt lat="37"', "not_gpx"],
    ["<gpx/>", "gpx_without_track"],
    [track(""), "gpx_without_track"],
    [track('<trkpt lat="37" lon="-6"/><trkpt lat="37.001" lon="-6"/>'), "gpx_without_times"],
    ['<gpx><rte><rtept lat="37" lon="-6"/><rtept lat="37.001" lon="-6"/></rte></gpx>', "gpx_without_times"],
  ])("%s is refused as %s", async (text, code) => expect(await outcomeOf(() => rideFromGpx(text))).toBe(code));
});

describe("a stored route", () => {
  async function stable() {
    const practice = new Practice();
    const { id: horseId } = await practice.add("horse", { name: "Faraón" });
    const rider = () => ({ userId: newId(), role: "rider", permissions: [], horseIds: [horseId] });
    return { practice, horseId, rider };
  }

  test("has a summary with no track, which follows it to another horse and goes with it", async () => {
    const { practice, horseId } = await stable();
    const route = await practice.add("route", { horseId, ...summarise(rideAt(TEN_MINUTES)) });
    expect(await practice.list("routeSummary", horseGroup(horseId))).toEqual([{ ...route, points: undefined }]);
    const other = await practice.add("horse", { name: "Duquesa" });
    await practice.save([update("route", route, { horseId: other.id })]);
    expect(await practice.list("routeSummary", horseGroup(other.id))).toHaveLength(1);
    await practice.save([remove("route", route)]);
    expect(await practice.list("routeSummary", horseGroup(other.id))).toEqual([]);
  });

  test("is its rider's alone to make and to delete", async () => {
    const { practice, horseId, rider } = await stable();
    practice.viewer = rider();
    const route = await practice.add("route", { horseId, durationS: 60 });
    practice.viewer = rider();
    expect(await outcomeOf(practice.save([remove("route", route)]))).toBe("forbidden");
    expect(await outcomeOf(practice.save([create("route", { horseId, riderId: route.riderId })]))).toBe("forbidden");
  });

  test("takes its duration from its gaits, and refuses one that differs", async () => {
    const { practice, horseId } = await stable();
    const fields = { horseId, distanceM: 900, gaitSeconds: { walk: 100, trot: 50, canter: 10 } };
    expect((await practice.add("route", fields)).durationS).toBe(160);
    expect(await outcomeOf(practice.add("route", { ...fields, durationS: 200 }))).toBe("gaits_do_not_sum");
  });

  test("entered by hand, it takes a decimal comma and refuses what no horse could do", async () => {
    const typed = (changes) =>
      routeByHand(
        "",
        { date: "2027-04-20", minutes: "45", kilometres: "6,5", ...changes },
        "2027-04-24",
        "Europe/Madrid",
      );
    expect(typed().payload).toMatchObject({ durationS: 2700, distanceM: 6500 });
    expect(await outcomeOf(() => typed({ kilometres: "650" }))).toBe("route_too_fast");
    expect(await outcomeOf(() => typed({ date: "2027-05-01" }))).toBe("future_date");
  });
});
