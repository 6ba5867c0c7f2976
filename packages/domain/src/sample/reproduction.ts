import { derivedId } from "../common/ids";
import type { Time } from "../common/time";
import { create, type Patch, type Write } from "../model/writes";
import type { SampleStep, World } from "./world";

/** Indexes into the directory's horses. */
const [STALLION, ZAMBRA, CANDELA, ALONDRA, MARISMA, AZAHARA] = [8, 7, 9, 11, 13, 15];

/** Two mares in heat, one in foal to frozen semen, one near term, and a donor with an embryo in the tank. */
export function* reproductionChapter(world: World): Iterable<SampleStep> {
  if (world.options.horses <= AZAHARA) return;
  const horse = (index: number) => world.id("horse", index);
  const { language } = world.options;
  const stallion = { stallionId: horse(STALLION), stallionName: "Hechicero" };
  const event = (mare: number, day: number, time: Time, fields: Patch<"reproEvent">) =>
    create("reproEvent", {
      id: world.id("reproEvent", `${mare}/${day}/${time}`),
      mareId: horse(mare),
      at: world.at(day, time),
      language,
      ...fields,
    });
  const growing = (mare: number, day: number, size: number, oedema: number, nextScanHours?: number) =>
    event(mare, day, "08:30", {
      kind: "cycle",
      scan: { left: { follicles: [size] }, right: { follicles: [20] }, oedema },
      nextScanHours,
    });
  const bred = (mare: number, zero: number, fields: Patch<"reproEvent">): Write[] => [
    growing(mare, zero - 2, 40, 3),
    event(mare, zero - 1, "18:00", { kind: "insemination", ...fields }),
    event(mare, zero, "08:30", { kind: "cycle", scan: { left: { structure: "ovulated" }, oedema: 1 } }),
  ];
  const checked = (mare: number, day: number, finding: "pregnant" | "empty") =>
    event(mare, day, "09:00", { kind: "pregnancyCheck", pregnancyCheck: { finding } });
  const semenLotId = world.id("semenLot", 0);
  const straws = (reason: "straws_in" | "straws_used", qty: number, day: number) =>
    create("strawMovement", { id: derivedId(semenLotId, reason), semenLotId, reason, qty, at: world.at(day, "18:00") });

  yield {
    at: world.at(-1, "19:00"),
    act: () => [
      create("semenLot", {
        id: semenLotId,
        name: "AL-01",
        stallionName: "Almirante",
        clientId: world.id("client", 5),
        strawsPerDose: 4,
        postThawMotility: 40,
        tankPlace: "1 / 3 / 2",
      }),
      straws("straws_in", 24, -90),
      straws("straws_used", 4, -19),
      checked(MARISMA, -20, "pregnant"),
      ...bred(MARISMA, -325, { method: "natural", ...stallion }),
      checked(ALONDRA, -4, "pregnant"),
      ...bred(ALONDRA, -18, {
        method: "ai_frozen",
        stallionName: "Almirante",
        semen: { lotId: semenLotId, batch: "AL-01", straws: 4 },
      }),
      event(AZAHARA, -5, "10:00", { kind: "flush", embryosFound: 1 }),
      ...bred(AZAHARA, -11, { method: "ai_fresh", ...stallion }),
      create("embryo", {
        id: world.id("embryo", 0),
        horseId: horse(AZAHARA),
        ...stallion,
        at: world.at(-5, "10:00"),
        embryoAgeDays: 6,
        embryoStage: "morula",
        embryoGrade: 1,
        tankPlace: "1 / 5 / 1",
      }),
      growing(ZAMBRA, -5, 24, 1),
      growing(ZAMBRA, -3, 30, 2),
      event(ZAMBRA, -1, "11:00", {
        kind: "cycle",
        scan: { left: { follicles: [36] }, right: { follicles: [20] }, oedema: 3, actions: ["induction"] },
        nextScanHours: 48,
      }),
      growing(CANDELA, -1, 28, 2, 48),
      create("semenOrder", {
        id: world.id("semenOrder", 0),
        horseId: horse(ZAMBRA),
        stallionName: "Almirante",
        semenCentre: "Centro Inventado",
        orderBy: world.at(1, "10:00"),
        arrivesOn: world.day(2),
      }),
      create("reproEvent", {
        id: world.id("reproEvent", "collection"),
        kind: "stallionCollection",
        ...stallion,
        at: world.at(-12, "17:00"),
        ejaculate: { volumeMl: 60, concentration: 150, totalMotility: 75, progressive: 60 },
      }),
      create("studTest", {
        id: world.id("studTest", 0),
        horseId: horse(STALLION),
        studDisease: "viral_arteritis",
        date: world.day(-40),
      }),
    ],
  };
}
