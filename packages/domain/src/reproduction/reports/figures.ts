// A season's results. Cycles are counted, not inseminations, and twins are one pregnancy.
import { byId, groupBy, sortBy, unique } from "../../common/lists";
import { addMonths, type Day } from "../../common/time";
import type { Reader } from "../../model/rules";
import { liveFoalsOf } from "../foals/foals";
import { seasonGroup } from "../groups";
import { type Cycle, cyclesOf, isDonorCycle, seasonOf, siringOf, stallionKey } from "../mares/cycles";

export type Ratio = readonly [part: number, whole: number];

export interface SeasonCycle extends Cycle {
  mareId: string;
  yardId?: string;
}

const share = <T>(items: readonly T[], counts: (item: T) => unknown): Ratio => [
  items.filter(counts).length,
  items.length,
];
const isTransfer = ({ breedings }: Cycle) => breedings[0]?.kind === "transfer";
const held = ({ diagnosis, outcome }: Cycle) => Boolean(diagnosis) || outcome === "foaled" || outcome === "lost";

export function figuresOf(cycles: readonly SeasonCycle[]) {
  const bred = cycles.filter((cycle) => cycle.breedings.length > 0 && !isDonorCycle(cycle));
  const known = bred.filter(({ outcome }) => outcome !== "bred");
  const pregnancies = known.filter(held);
  const mares = [...groupBy(bred, ({ mareId }) => mareId).values()];
  const firsts = mares.flatMap((own) => own.slice(0, 1)).filter(({ outcome }) => outcome !== "bred");
  return {
    perCycle: share(known, held),
    firstCycle: share(firsts, held),
    season: share(mares, (own) => own.some(({ outcome }) => outcome === "pregnant" || outcome === "foaled")),
    loss: share(pregnancies, ({ outcome }) => outcome === "lost"),
    liveFoal: share(mares, (own) => own.some(({ end }) => end?.birth && liveFoalsOf(end).length > 0)),
    recovery: share(
      cycles.filter(({ outcome }) => outcome === "flushed"),
      ({ end }) => end?.embryosFound,
    ),
    transfers: share(known.filter(isTransfer), held),
    cyclesPerPregnancy: [known.length, pregnancies.length] as Ratio,
    pending: bred.length - known.length,
    carrying: bred.filter(({ outcome }) => outcome === "pregnant").length,
  };
}

export const percentOf = ([part, whole]: Ratio): number | undefined =>
  whole === 0 ? undefined : Math.round((part * 1000) / whole) / 10;

export const quotientOf = ([part, whole]: Ratio): number | undefined =>
  whole === 0 ? undefined : Math.round((part * 100) / whole) / 100;

/** Breeding starts in February, so in January the season of interest is the last one. */
export const currentSeason = (today: Day): number => Number(addMonths(today, -1).slice(0, 4));

/** The cycles bred in one year. Their outcomes may lie in the next. */
export async function cyclesOfSeason(read: Reader, year: number): Promise<SeasonCycle[]> {
  const horses = byId(await read.list("horse"));
  const years = await Promise.all([year - 1, year, year + 1].map((each) => read.list("reproEvent", seasonGroup(each))));
  return [...groupBy(years.flat(), ({ mareId }) => mareId)].flatMap(([mareId, events]) =>
    mareId
      ? cyclesOf(events)
          .filter((cycle) => seasonOf(cycle) === year && (cycle.breedings.length > 0 || cycle.outcome === "flushed"))
          .map((cycle) => ({ ...cycle, mareId, yardId: horses.get(mareId)?.yardId }))
      : [],
  );
}

const BREAKDOWNS = {
  stallion: (cycle: SeasonCycle) => stallionKey(siringOf(cycle) ?? {}),
  method: ({ breedings }: SeasonCycle) => breedings.at(-1)?.method,
  yard: ({ yardId }: SeasonCycle) => yardId,
};

export function figuresBy(cycles: readonly SeasonCycle[], breakdown: keyof typeof BREAKDOWNS) {
  const groups = Array.from(groupBy<SeasonCycle, string | undefined>(cycles, BREAKDOWNS[breakdown]), ([key, own]) => ({
    key,
    stallionName: own[0] && siringOf(own[0])?.stallionName,
    mares: unique(own.map(({ mareId }) => mareId)).length,
    figures: figuresOf(own),
  }));
  return sortBy(groups, ({ mares }) => mares, "desc");
}
