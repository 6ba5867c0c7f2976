import { kindOfKey, type ProtocolKey, type ProtocolTiming, STANDARD_TIMINGS } from "../../clinic/protocolKinds";
import { clinicWords } from "../../clinic/words";
import { derivedId } from "../../common/ids";
import { addDays, type Day, monthsBetween } from "../../common/time";
import { type Language, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { horseGroup } from "../../model/groups";
import type { Twins } from "../../model/merging";
import type { Reader } from "../../model/rules";
import { create, update, type Write } from "../../model/writes";
import { scheduleWords } from "../words";

type Protocol = Stored<"protocol">;
type Horse = Stored<"horse">;
type Clinic = Stored<"clinic">;

const HALF_YEAR = 180;

export const subjectOf = ({ kind, disease }: Pick<Protocol, "kind" | "disease">) => disease ?? kind;

/** Nothing while the first dose is still to come. */
export const latestDose = ({ doses, lastDone, unstarted }: Protocol): Day | undefined =>
  doses?.at(-1) ?? (unstarted ? undefined : lastDone);

/** The gaps of the first course that still lie ahead. */
export const courseLeft = ({ courseDays = [], doses = [] }: Protocol): number[] => courseDays.slice(doses.length);

// Due dates are cached, because lists ask for every protocol's at each change. A changed protocol is a new object, so
// the cache is never stale.
const dueDates = new WeakMap<Protocol, Day>();

export function dueDate(protocol: Protocol): Day {
  let due = dueDates.get(protocol);
  if (!due) {
    due = addDays(latestDose(protocol) ?? protocol.lastDone, courseLeft(protocol)[0] ?? protocol.intervalDays);
    dueDates.set(protocol, due);
  }
  return due;
}

/** Planning looks from tomorrow, so 350 days into 365 with 14 days' notice is due, and 349 is not. */
export const isDue = (protocol: Protocol, today: Day): boolean =>
  Date.parse(dueDate(protocol)) - Date.parse(today) <= (protocol.leadDays + 1) * 86_400_000;

/** A vaccination that names no disease is the routine one, for influenza and tetanus. No other vaccine stands for it. */
export const fulfils = (keys: readonly ProtocolKey[] = [], protocol: Protocol): boolean =>
  subjectOf(protocol) === "vaccination"
    ? keys.includes("influenza") || keys.includes("tetanus")
    : keys.some((key) => key === subjectOf(protocol));

export const timingOf = (clinic: Clinic, key: ProtocolKey): ProtocolTiming =>
  clinic.protocolDefaults?.[key] ?? STANDARD_TIMINGS[key];

/** Competing horses are boosted, and young and old mouths seen, at least twice a year. */
export function intervalFor(clinic: Clinic, key: ProtocolKey, horse: Horse | undefined, today: Day): number {
  const { intervalDays } = timingOf(clinic, key);
  const years = horse?.birthDate ? monthsBetween(horse.birthDate, today) / 12 : 10;
  const isCloser = key === "influenza" ? horse?.competition : key === "dental" && (years < 5 || years > 20);
  return isCloser ? Math.min(intervalDays, HALF_YEAR) : intervalDays;
}

const protocolId = (horseId: string, key: ProtocolKey) => derivedId("protocol", horseId, key);

/** A protocol whose first dose falls `courseDays[0]` after `from`. The rules fill in the clinic's interval. */
const unstartedProtocol = (
  horseId: string,
  key: ProtocolKey,
  from: Day,
  courseDays: number[],
  id?: string,
): Write<"protocol"> =>
  create("protocol", { id, horseId, ...kindOfKey(key), lastDone: from, courseDays, unstarted: true });

/** A foal's first year: worming every three months, the first vaccinations from six, and a dental check at one year. */
export function firstProtocols(horseId: string, birthDate: Day): Write<"protocol">[] {
  const courses: [ProtocolKey, number[]][] = [
    ["influenza", [HALF_YEAR, ...STANDARD_TIMINGS.influenza.courseDays]],
    ["tetanus", [HALF_YEAR, ...STANDARD_TIMINGS.tetanus.courseDays]],
    ["deworming", [75, 90, 90, 90]],
    ["dental", [365]],
  ];
  return courses.map(([key, gaps]) => unstartedProtocol(horseId, key, birthDate, gaps, protocolId(horseId, key)));
}

export const protocolsOf = (read: Reader, horseId: string) => read.list("protocol", horseGroup(horseId));

/** Starts the protocols that a service fulfils and the horse lacks, so that its next due date follows from the same save. */
export async function protocolsStartedBy(
  read: Reader,
  keys: readonly ProtocolKey[],
  horseId: string,
  today: Day,
): Promise<Write<"protocol">[]> {
  const existing = await protocolsOf(read, horseId);
  return keys
    .filter((key) => !existing.some((protocol) => fulfils([key], protocol)))
    .map((key) => unstartedProtocol(horseId, key, addDays(today, -1), [1], derivedId(protocolId(horseId, key), today)));
}

/** What changes in a protocol after a dose that someone else gave, such as the farrier. */
export const doneOn = (protocol: Protocol, day: Day) => ({
  lastDone: day,
  ...(protocol.unstarted && { unstarted: null }),
  ...(protocol.courseDays && { courseDays: courseLeft(protocol).slice(1) }),
});

export const markDone = (protocol: Protocol, day: Day): Write => update("protocol", protocol, doneOn(protocol, day));

/** A real dose says more than a plan. Of two real doses the later one counts, and of two plans the earlier. */
const knowsMore = (one: Protocol, other: Protocol) =>
  Boolean(one.unstarted) !== Boolean(other.unstarted)
    ? !one.unstarted
    : one.unstarted
      ? one.lastDone < other.lastDone
      : one.lastDone > other.lastDone;

/** A horse has one protocol of each kind and disease. Of two timings it keeps the one that books sooner. */
export const protocolTwins: Twins<"protocol"> = {
  keyOf: (protocol) => `${protocol.horseId}/${subjectOf(protocol)}`,
  join(kept, twin) {
    const { lastDone, courseDays = null, unstarted = null, importedOn = null } = knowsMore(twin, kept) ? twin : kept;
    return {
      ...{ lastDone, courseDays, unstarted, importedOn },
      intervalDays: Math.min(kept.intervalDays, twin.intervalDays),
      leadDays: Math.max(kept.leadDays, twin.leadDays),
    };
  },
};

export interface DueProtocol {
  protocol: Protocol;
  horse: Horse;
  due: Day;
}

/** What is due or nearly due, for horses still in the clinic's care. */
export async function dueProtocols(read: Reader, today: Day): Promise<DueProtocol[]> {
  const found: DueProtocol[] = [];
  for (const protocol of await read.list("protocol")) {
    const horse = isDue(protocol, today) ? await read.get("horse", protocol.horseId) : undefined;
    if (horse?.status === "active") found.push({ protocol, horse, due: dueDate(protocol) });
  }
  return found;
}

const PROTOCOL_NAMES = { ...scheduleWords.value, dental: clinicWords.value.dental };

/** What a protocol is about, in words: its disease, or else its kind. */
export const protocolName = (protocol: Parameters<typeof subjectOf>[0], language: Language): string =>
  say(PROTOCOL_NAMES[subjectOf(protocol)], language);
