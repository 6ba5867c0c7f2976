// What is possible, but odd enough to ask about before it is saved.
import { groupBy, sortBy, unique } from "../../common/lists";
import type { Problem } from "../../common/refusal";
import { addDays, dayOf, type Instant } from "../../common/time";
import { horseGroup } from "../../model/groups";
import type { Reader } from "../../model/rules";
import { cyclesOf, largestFollicle, lengthOf, type ReproEvent, stallionKey } from "../mares/cycles";
import { GESTATION, synchronyOf } from "../mares/timings";

const LARGEST_USUAL_FOLLICLE_MM = 70;

/** The recipient's latest ovulation against an embryo of this age, transferred at this moment. */
export function synchronyFor(events: readonly ReproEvent[], at: Instant, ageDays: number, timeZone: string) {
  const [ovulation] = cyclesOf(events.filter((event) => event.at < at)).at(-1)?.ovulations ?? [];
  return ovulation && synchronyOf(dayOf(ovulation.seenAt, timeZone), addDays(dayOf(at, timeZone), -ageDays));
}

/** Whether his latest test for any disease was positive. */
async function testsPositive(read: Reader, stallionId: string): Promise<boolean> {
  const tests = sortBy(await read.list("studTest", horseGroup(stallionId)), ({ date }) => date);
  return [...groupBy(tests, ({ studDisease }) => studDisease).values()].some((own) => own.at(-1)?.testPositive);
}

export async function unusualFindingIn(
  read: Reader,
  event: ReproEvent,
  others: readonly ReproEvent[],
  timeZone: string,
): Promise<Problem | undefined> {
  const { kind, at, stallionId, embryoTransfer } = event;
  const cycle = cyclesOf([...others, event]).find(({ events }) => events.includes(event));
  const days = kind === "foaling" && cycle ? lengthOf(cycle, timeZone) : undefined;
  if (days !== undefined && (days < GESTATION.earliest || days > GESTATION.latest)) {
    return { code: "unusual_gestation", params: { days } };
  }
  if (kind === "insemination") {
    if (stallionId && (await testsPositive(read, stallionId))) return { code: "unusual_positive_stallion" };
    if (unique(cycle?.breedings.map(stallionKey) ?? []).length > 1) return { code: "unusual_second_stallion" };
  }
  if (embryoTransfer && synchronyFor(others, at, embryoTransfer.ageDays, timeZone)?.fit === "unfit") {
    return { code: "unusual_synchrony" };
  }
  return largestFollicle(event) > LARGEST_USUAL_FOLLICLE_MM ? { code: "unusual_follicle" } : undefined;
}
