import { sortBy } from "../common/lists";
import type { Instant } from "../common/time";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { openVisitOf } from "../schedule/stops";
import { hasOpenAlert } from "./alerts";
import type { EntryEntity } from "./entries";

export const findEntry = <E extends EntryEntity>(read: Reader, entity: E, horseId: string, id: string) =>
  read.get(entity, id, horseGroup(horseId));

/** Newest first. */
export const bodyMarksOfHorse = async (read: Reader, horseId: string) =>
  sortBy(await read.list("bodyMark", horseGroup(horseId)), ({ at }) => at, "desc");

export const labResultsOfHorse = (read: Reader, horseId: string) => read.list("labResult", horseGroup(horseId));

/** Results with an open alert come first, however old, and then the newest. */
export const labResultsByUrgency = async (read: Reader, horseId: string) =>
  sortBy(await labResultsOfHorse(read, horseId), (result) => `${Number(hasOpenAlert(result))}${result.at}`, "desc");

/**
 * What a reading of vital signs starts from. It belongs to the visit given, or else to the one under way. `signs` is the
 * reading being corrected, and a new reading gets the visit's last one as `previous`.
 */
export async function vitalSignsContext(
  read: Reader,
  { horseId, visitId, signsId }: { horseId: string; visitId?: string; signsId?: string },
  now: Instant,
) {
  const all = sortBy(await read.list("vitalSigns", horseGroup(horseId)), ({ at }) => at);
  const during = visitId ?? (await openVisitOf(read, horseId, now));
  return {
    visitId: during,
    signs: all.find(({ id }) => id === signsId),
    previous: during && !signsId ? all.findLast((signs) => signs.visitId === during) : undefined,
  };
}
