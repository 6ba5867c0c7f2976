// A printed history is handed to owners, insurers and other vets, so it leaves out what is not theirs to read.
import { sortBy } from "../common/lists";
import type { Instant } from "../common/time";
import type { Language } from "../language/phrases";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { toothRows } from "../records/dental/toothWords";
import { partsOf } from "../records/entries";
import { describeVitalSigns } from "../records/examinations/vitalSigns";
import { analyteName } from "../records/lab/analytes";
import { writtenRange, writtenValue } from "../records/lab/lab";
import { clinicalWords } from "../records/naming";
import { breedingWords } from "../reproduction/describe";
import { dosesOfEvent } from "../reproduction/entries/parts";
import { doseInWords, entrySummaryOf } from "./summaries";
import { type TimelineItem, timelineOf } from "./timeline";

interface HistoryEntry {
  at: Instant;
  lines: (string | undefined)[];
}

const isPrivate = ({ entity, record }: TimelineItem) =>
  (entity === "timelineEntry" && record.vetOnly) || ("clientId" in record && record.clientId);

async function detailsOf(read: Reader, { entity, record }: TimelineItem, language: Language): Promise<string[]> {
  if (entity === "dentalExam")
    return toothRows(await partsOf(read, "dentalFinding", record), language).map((row) => row.join(": "));
  if (entity !== "labResult") return [];
  return record.values.map(
    (value) =>
      `${analyteName(value.analyte, language)} ${writtenValue(value, language)} (${writtenRange(value, language)})`,
  );
}

/** What happened to a horse, in words, oldest first. */
export async function historyEntries(read: Reader, horseId: string, timeZone: string, language: Language) {
  const entries: HistoryEntry[] = [];
  for (const item of await timelineOf(read, horseId, timeZone)) {
    if (isPrivate(item)) continue;
    const { title, facts, doses = [], text } = entrySummaryOf(item, language);
    entries.push({ at: item.at, lines: [title, facts, ...doses, ...(await detailsOf(read, item, language)), text] });
  }
  for (const signs of await read.list("vitalSigns", horseGroup(horseId)))
    entries.push({
      at: signs.at,
      lines: [clinicalWords(language).entity("vitalSigns"), describeVitalSigns(signs, language)],
    });
  const breeding = breedingWords(language);
  for (const event of await read.list("reproEvent", horseGroup(horseId))) {
    // A stallion's group also holds what happened to the mares that he covered.
    if (event.enteredInError || (event.mareId ?? event.stallionId) !== horseId) continue;
    const doses = (await dosesOfEvent(read, event)).map((dose) => doseInWords(dose, language));
    entries.push({ at: event.at, lines: [breeding.kind(event), breeding.findings(event), ...doses, event.result] });
  }
  return sortBy(entries, ({ at }) => at);
}
