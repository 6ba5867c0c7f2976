import { sortBy } from "../common/lists";
import { addMonths, type Day } from "../common/time";
import { auditGroup } from "../model/groups";
import type { Reader } from "../model/rules";

/**
 * The audit entries of the month that starts on `first` and of the month before, newest first. Entries are grouped by
 * UTC month, so what was done in the first hour of the clinic's month is in the group of the month before.
 */
export async function auditEntriesCovering(read: Reader, first: Day) {
  const months = await Promise.all([addMonths(first, -1), first].map((day) => read.list("auditLog", auditGroup(day))));
  return sortBy(months.flat(), ({ at }) => at, "desc");
}
