import { starterItemId } from "../clinic/starterCatalog";
import type { Time } from "../common/time";
import type { Phrase } from "../language/phrases";
import { create } from "../model/writes";
import { vetOf } from "./team";
import type { SampleStep, World } from "./world";

const STOPS: [fromToday: number, time: Time, horses: number[], reason: Phrase, vet?: number][] = [
  [0, "09:00", [2, 3, 4, 5], ["Gripe y tétanos", "Flu and tetanus"]],
  [0, "12:30", [1], ["Ecografía de gestación", "Pregnancy ultrasound"]],
  [0, "16:00", [0], ["Revisión de cojera", "Lameness recheck"]],
  [1, "10:00", [6], ["Revisión dental", "Dental check"]],
  [2, "09:30", [7, 9], ["Ecografía reproductiva", "Reproductive ultrasound"]],
  [5, "11:00", [8], ["Examen precompra", "Pre-purchase examination"]],
  [0, "13:30", [14], ["Revisión tras el cólico", "Recheck after colic"], 2],
  [0, "17:30", [10], ["Cura y vendaje", "Dressing"], 1],
  [1, "12:00", [12], ["Tos", "Cough"], 0],
];

/** Today and the days ahead, with two horses in yellow. A stop with no vet falls to whoever made the sample. */
export function* workingDay(world: World): Iterable<SampleStep> {
  const horse = (index: number) => world.id("horse", index % world.options.horses);
  const at = world.at(-1, "18:00");
  const appointments = STOPS.flatMap(([fromToday, time, horses, reason, vet], stop) =>
    horses.map((index) =>
      create("appointment", {
        horseId: horse(index),
        visitId: world.id("stop", stop),
        start: world.at(fromToday, time),
        durationMin: horses.length > 2 ? 60 : 30,
        type: world.say(reason),
        assigneeId: vet === undefined ? undefined : vetOf(world, vet).id,
        plannedItemIds: stop === 0 ? [starterItemId(world.options.clinicId, "fluTetanus")] : undefined,
      }),
    ),
  );
  yield {
    at,
    act: () => [
      ...appointments,
      create("timelineEntry", {
        horseId: horse(0),
        text: world.say(["Menos calor en el menudillo.", "Less heat in the fetlock."]),
      }),
      create("treatment", {
        horseId: horse(1),
        drug: "Altrenogest",
        dose: world.say(["Según prospecto", "As on the label"]),
        startDate: world.day(-10),
        endDate: world.day(20),
      }),
      create("protocol", { horseId: horse(4), kind: "vaccination", intervalDays: 365, lastDone: world.day(-372) }),
    ],
  };
}
