// The rest of the stud's week. The mares and every finding are invented.
import { refuse } from "../common/refusal";
import type { Time } from "../common/time";
import { create } from "../model/writes";
import { scanDetails } from "../reproduction/details";
import { recordEvent } from "../reproduction/entries/recording";
import type { ReproEvent } from "../reproduction/mares/cycles";
import { vetOf } from "./team";
import type { SampleStep, World } from "./world";

type Event = [fromToday: number, time: Time, fields: Partial<ReproEvent> & Pick<ReproEvent, "kind">];

const scan = (day: number, found: Parameters<typeof scanDetails.parse>[0], nextScanHours?: number): Event => [
  day,
  "09:30",
  { kind: "cycle", scan: scanDetails.parse(found), nextScanHours },
];

/** A heat that ends in an ovulation on day `zero`. */
const bred = (zero: number): Event[] => [
  scan(zero - 4, { right: { follicles: [31] }, oedema: 2 }),
  scan(zero - 2, { right: { follicles: [38] }, oedema: 3, actions: ["induction"] }),
  [zero - 1, "17:00", { kind: "insemination", method: "ai_chilled", stallionName: "Almirante" }],
  scan(zero, { right: { structure: "ovulated" }, oedema: 1 }),
];

const inFoal = (zero: number): Event[] => [
  ...bred(zero),
  [zero + 14, "09:30", { kind: "pregnancyCheck", pregnancyCheck: { finding: "pregnant", vesicleMm: 16 } }],
  [zero + 45, "09:30", { kind: "pregnancyCheck", pregnancyCheck: { finding: "pregnant", heartbeat: true } }],
];

const FOAL = { alive: true, sex: "mare", weightKg: 48 } as const;

const MARES: Record<string, Event[]> = {
  Perla: bred(-2),
  Brisa: [
    scan(-1, { left: { structure: "corpusLuteum" }, right: { follicles: [18] }, actions: ["prostaglandin"] }, 96),
  ],
  Estrella: inFoal(-245),
  Gitana: [
    ...inFoal(-339),
    [-1, "23:00", { kind: "foaling", birth: { foals: [FOAL], ease: "normal", stood: 25, suckled: 50, placenta: 40 } }],
  ],
};

/** The client and the yard of the directory's mares. */
const [BREEDER, STUD] = [4, 1];
const DAYS_NOT_YET_INVOICED = 7;

/** A mare just bred, one being brought into heat, one in late pregnancy, and one who foaled last night. */
export function* breedingWeek(world: World): Iterable<SampleStep> {
  const { horses, language, timeZone } = world.options;
  if (horses <= BREEDER * 2) return;
  // Entered on their own days, the older events would have booked steps that nobody went to.
  const writtenUp = world.at(-1, "19:00");
  const home = { clientId: world.id("client", BREEDER), yardId: world.id("yard", STUD) };
  for (const [index, [name, events]] of Object.entries(MARES).entries()) {
    const id = world.id("broodmare", index);
    const facts = { breed: "PRE", birthDate: world.day(-2600 - index * 410), chipNo: `99901020000000${index}` };
    yield { at: writtenUp, act: () => [create("horse", { id, name, sex: "mare", ...home, ...facts })] };
    for (const [day, time, found] of events) {
      const at = world.at(day, time);
      const charge = found.kind === "cycle" && day > -DAYS_NOT_YET_INVOICED ? { tier: 3 } : undefined;
      yield {
        at: at > writtenUp ? at : writtenUp,
        by: vetOf(world, 1),
        async act(read) {
          const horse = (await read.get("horse", id)) ?? refuse("not_found");
          return recordEvent(read, { horse, fields: { ...found, at, language }, charge }, timeZone);
        },
      };
    }
  }
}
