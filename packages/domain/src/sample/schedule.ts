import { create, remove } from "../model/writes";
import type { SampleStep, World } from "./world";

/** Protocols that are in hand, and a colic that was seen some weeks ago. */
export function* scheduleChapter(world: World): Iterable<SampleStep> {
  const horse = (index: number) => world.id("horse", index % world.options.horses);
  // The past visits are drawn at random, so the protocols that they start would leave most horses overdue.
  yield {
    at: world.at(-1, "19:00"),
    act: async (read) =>
      (await read.list("protocol")).filter(({ unstarted }) => unstarted).map((started) => remove("protocol", started)),
  };
  yield {
    at: world.at(-1, "19:00"),
    act: () =>
      [0, 2, 3, 5].flatMap((index) => [
        create("protocol", { horseId: horse(index), kind: "deworming", lastDone: world.day(-60 - index) }),
        create("protocol", { horseId: horse(index), kind: "dental", lastDone: world.day(-90 - index) }),
      ]),
  };
  const horseId = horse(12);
  yield {
    at: world.at(-20, "22:10"),
    act: () => [
      create("vitalSigns", { horseId, heartRate: 56, breathRate: 20, temperatureC: 38, gutSounds: "gutReduced" }),
      create("vitalSigns", { horseId, at: world.at(-20, "22:50"), heartRate: 40, gutSounds: "gutNormal" }),
    ],
  };
}
