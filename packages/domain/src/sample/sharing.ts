import type { Phrase } from "../language/phrases";
import { create } from "../model/writes";
import { summarise } from "../sharing/rides/summary";
import type { Fix } from "../sharing/rides/track";
import type { SampleStep, World } from "./world";

const RATION: [meal: string, feed: Phrase, amount: string][] = [
  ["morning", ["Heno", "Hay"], "4 kg"],
  ["morning", ["Pienso", "Concentrate"], "1 kg"],
  ["midday", ["Alfalfa", "Alfalfa"], "2 kg"],
  ["night", ["Heno", "Hay"], "5 kg"],
];

/** Minutes, and metres a second. */
const PACES = [
  [8, 1.6],
  [5, 3.6],
  [2, 6.5],
  [3, 1.5],
  [3, 3.8],
  [5, 1.6],
] as const;
const FIX_EVERY_S = 10;
const METRES_PER_DEGREE = 111_195;

/** A wavy loop through open country. */
function hack(startedAt: number) {
  const speeds = PACES.flatMap(([minutes, speed]) => Array<number>((minutes * 60) / FIX_EVERY_S).fill(speed));
  const length = speeds.reduce((sum, speed) => sum + speed, 0);
  const fixes: Fix[] = [{ lat: 37.2, lng: -6.2, t: startedAt }];
  let turn = 0;
  for (const speed of speeds) {
    const { lat, lng, t } = fixes.at(-1)!;
    turn += (2 * Math.PI * speed) / length;
    const [heading, degrees] = [turn + 0.8 * Math.sin(3 * turn), (speed * FIX_EVERY_S) / METRES_PER_DEGREE];
    fixes.push({
      lat: lat + degrees * Math.cos(heading),
      lng: lng + (degrees * Math.sin(heading)) / Math.cos((lat * Math.PI) / 180),
      t: t + FIX_EVERY_S * 1000,
    });
  }
  return summarise({ startedAt, endedAt: fixes.at(-1)!.t, fixes, motion: [] });
}

/** Feeding boards and a ride for the first horses. */
export function* sharingChapter(world: World): Iterable<SampleStep> {
  const horseIds = [0, 2].filter((index) => index < world.options.horses).map((index) => world.id("horse", index));
  const rows = RATION.map(([meal, feed, amount]) => ({ meal, feed: world.say(feed), amount }));
  const at = world.at(-20, "10:00");
  yield {
    at,
    act: () =>
      horseIds.flatMap((horseId) => [
        create("feedingBoard", { horseId, rows }),
        create("route", { horseId, ...hack(Date.parse(at)) }),
      ]),
  };
}
