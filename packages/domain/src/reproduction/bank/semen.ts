import Big from "big.js";
import { derivedId } from "../../common/ids";
import { addMonths, type Day, daysBetween } from "../../common/time";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { create, type Write } from "../../model/writes";
import { strawGroup } from "../groups";
import type { ReproEvent } from "../mares/cycles";

/** Millions of progressively motile sperm in one dose. */
export const DOSE_TARGETS = { ai_fresh: 500, ai_chilled: 1000, ai_frozen: 250 };
const STRAW_ML = 0.5;

interface Sample {
  volumeMl: number;
  /** Millions per mL. */
  concentration: number;
  progressive: number;
}

export function dosesOf({ volumeMl, concentration, progressive }: Sample, target: number) {
  const motilePerMl = new Big(concentration).times(progressive).div(100);
  const motile = motilePerMl.times(volumeMl);
  return {
    total: new Big(volumeMl).times(concentration).toNumber(),
    motile: motile.toNumber(),
    doses: motile.div(target).round(0, Big.roundDown).toNumber(),
    mlPerDose: motilePerMl.eq(0) ? undefined : new Big(target).div(motilePerMl).round(1).toNumber(),
  };
}

export const strawsPerDose = (concentration: number, postThaw: number, target = DOSE_TARGETS.ai_frozen): number =>
  new Big(target)
    .times(100)
    .div(new Big(STRAW_ML).times(concentration).times(postThaw))
    .round(0, Big.roundUp)
    .toNumber();

export const strawsLeft = async (read: Reader, lotId: string): Promise<number> =>
  (await read.list("strawMovement", strawGroup(lotId))).reduce(
    (left, { reason, qty }) => left + (reason === "straws_in" ? qty : -qty),
    0,
  );

/**
 * The ledger only grows, so a corrected insemination gives back its straws and takes the right ones. Each movement's id
 * follows from its place among the event's, so two phones that make the same correction move the straws once.
 */
export async function strawWrites(
  read: Reader,
  mare: Stored<"horse">,
  before: ReproEvent | undefined,
  after: ReproEvent | undefined,
): Promise<Write[]> {
  if (before?.semen?.lotId === after?.semen?.lotId && before?.semen?.straws === after?.semen?.straws) return [];
  const move = async (event: ReproEvent | undefined, reason: "straws_in" | "straws_used") => {
    const { lotId: semenLotId, straws: qty } = event?.semen ?? {};
    if (!event || !semenLotId || !qty) return [];
    const { id: eventId, at } = event;
    const earlier = (await read.list("strawMovement", strawGroup(semenLotId))).filter(
      (movement) => movement.eventId === eventId && movement.reason === reason,
    );
    const id = derivedId(reason, eventId, semenLotId, String(earlier.length));
    return [create("strawMovement", { id, semenLotId, eventId, qty, reason, at, note: mare.name })];
  };
  return [...(await move(before, "straws_in")), ...(await move(after, "straws_used"))];
}

export const lotsInStock = async (read: Reader) =>
  Promise.all((await read.list("semenLot")).map(async (lot) => ({ lot, left: await strawsLeft(read, lot.id) })));

/**
 * What a stallion lacks since three months before the year's first cover: arteritis once, metritis twice a week apart.
 * A test done late counts, or nothing could clear the warning until the next year.
 */
export function missingStudTests(tests: readonly Stored<"studTest">[], events: readonly ReproEvent[], today: Day) {
  const cover = events.find(({ method, at }) => method === "natural" && at.startsWith(today.slice(0, 4)));
  const firstCover = cover?.at.slice(0, 10) ?? today;
  const clear = (disease: Stored<"studTest">["studDisease"]) =>
    tests
      .filter((test) => test.studDisease === disease && !test.testPositive)
      .map(({ date }) => date)
      .filter((date) => date >= addMonths(firstCover, -3));
  const swabs = clear("contagious_metritis");
  return [
    ...(clear("viral_arteritis").length > 0 ? [] : (["viral_arteritis"] as const)),
    ...(swabs.some((one) => swabs.some((two) => daysBetween(one, two) >= 7)) ? [] : (["contagious_metritis"] as const)),
  ];
}
