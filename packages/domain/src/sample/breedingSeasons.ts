// A large stud over many seasons, for measuring how the breeding screens cope with history.
import { chunks } from "../common/lists";
import type { Time } from "../common/time";
import { create, type Patch, update, type Write } from "../model/writes";
import { COVER_METHODS } from "../reproduction/details";
import { nth, type SampleOptions, type SampleStep, World } from "./world";

export interface StudOptions extends Pick<SampleOptions, "clinicId" | "language" | "today" | "timeZone"> {
  mares: number;
  /** Counting the one under way, whose records are the same however many came before it. */
  seasons: number;
}

const [MARES_PER_YARD, MARES_PER_OWNER, STALLIONS] = [25, 5, 8];
const [YEAR, CYCLE, GESTATION] = [365, 21, 335];
/** The mares start their season over this many days, so today finds some in heat, some bred and some in foal. */
const SPREAD_DAYS = 90;
const MARES_PER_STEP = 20;

type Event = [day: number, time: Time, fields: Patch<"reproEvent">];

const scan = (day: number, size: number, oedema: number, nextScanHours: number): Event => [
  day,
  "09:00",
  {
    kind: "cycle",
    scan: { left: { follicles: [size] }, right: { follicles: [18] }, oedema, actions: size > 35 ? ["induction"] : [] },
    nextScanHours,
  },
];

const check = (day: number, finding: "pregnant" | "empty"): Event => [
  day,
  "09:00",
  { kind: "pregnancyCheck", pregnancyCheck: { finding } },
];

/** One mare's season, in days from its first scan. Six in ten hold at once, three at the second try, and one never. */
function season(luck: number, breeding: Patch<"reproEvent">): Event[] {
  const events: Event[] = [];
  for (const attempt of [0, 1]) {
    const zero = attempt * CYCLE + 6;
    const holds = luck < (attempt === 0 ? 6 : 9);
    events.push(
      scan(zero - 6, 25, 1, 48),
      scan(zero - 4, 31, 2, 48),
      scan(zero - 2, 38, 3, 24),
      [zero - 1, "10:00", { kind: "insemination", nextScanHours: 24, ...breeding }],
      [zero, "09:00", { kind: "cycle", scan: { left: { structure: "ovulated" }, oedema: 1 } }],
      check(zero + 14, holds ? "pregnant" : "empty"),
    );
    if (!holds) continue;
    const foals = [{ sex: luck % 2 ? ("mare" as const) : ("stallion" as const), igg: 900 }];
    const birth = { foals, ease: "normal" as const, stood: 40, suckled: 80, placenta: 60 };
    const checks = [25, 45, 60].map((day) => check(zero + day, "pregnant"));
    return [...events, ...checks, [zero + GESTATION, "03:00", { kind: "foaling", birth }]];
  }
  return events;
}

function directory(world: World, mares: number): Write[] {
  const many = (count: number, make: (index: number) => Write) =>
    Array.from({ length: Math.ceil(count) }, (_, index) => make(index));
  const horse = (kind: "mare" | "stallion", index: number, name: string) =>
    create("horse", {
      id: world.id(kind, index),
      name: `${name} ${index + 1}`,
      sex: kind,
      clientId: world.id("breeder", Math.floor(index / MARES_PER_OWNER)),
      yardId: world.id("stud", Math.floor(index / MARES_PER_YARD)),
    });
  const horses = Math.max(mares, STALLIONS);
  return [
    ...many(horses / MARES_PER_OWNER, (at) =>
      create("client", { id: world.id("breeder", at), name: `Criador ${at + 1}` }),
    ),
    ...many(horses / MARES_PER_YARD, (at) => create("yard", { id: world.id("stud", at), name: `Yeguada ${at + 1}` })),
    ...many(STALLIONS, (at) => horse("stallion", at, "Semental")),
    ...many(mares, (at) => horse("mare", at, "Yegua")),
  ];
}

/** Steps for an empty clinic. Past seasons are typed in today, as when a stud moves in, so they book nothing. */
export function* breedingSeasons({ mares, seasons, ...clinic }: StudOptions): Iterable<SampleStep> {
  const world = new World({ ...clinic, seed: 1, horses: mares, visits: 0, historyDays: seasons * YEAR });
  const at = world.at(0, "00:00");
  const eventsOf = (mare: number, ago: number) => {
    const start = -1 - (mare % SPREAD_DAYS) - ago * YEAR;
    const breeding = { method: nth(COVER_METHODS, mare), stallionId: world.id("stallion", (mare + ago) % STALLIONS) };
    return season((mare * 7 + ago * 3) % 10, breeding)
      .filter(([day]) => start + day < 0)
      .map(([day, time, fields]) =>
        create("reproEvent", { mareId: world.id("mare", mare), at: world.at(start + day, time), ...fields }),
      );
  };
  yield { at, act: () => directory(world, mares) };
  const everyMare = Array.from({ length: mares }, (_, mare) => mare);
  for (let ago = seasons - 1; ago >= 0; ago--) {
    for (const some of chunks(everyMare, MARES_PER_STEP))
      yield { at, act: () => some.flatMap((mare) => eventsOf(mare, ago)) };
  }
  // A stud keeps this year's foals, and has sold the rest.
  yield {
    at,
    act: async (read) =>
      (await read.list("horse"))
        .filter(({ damId, birthDate = "" }) => damId && birthDate < world.day(-YEAR))
        .map((foal) => update("horse", foal, { status: "sold" })),
  };
}
