// What every clinical entry has in common: its files, its earlier texts, and being moved to another horse.
import { derivedId } from "../common/ids";
import { sortBy } from "../common/lists";
import { refuse } from "../common/refusal";
import { type Day, dayOf, type Instant, instantAt, readDay } from "../common/time";
import { consequence, type Transition } from "../model/consequences";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader, ServerReader } from "../model/reader";
import { create, remove, restore, update, type Write } from "../model/writes";
import { examinationChargedBy } from "./examinations/prePurchase";

export const ENTRY_ENTITIES = [
  "timelineEntry",
  "labResult",
  "bodyMark",
  "dentalExam",
  "imagingStudy",
  "examination",
  "serviceLine",
] as const;
export type EntryEntity = (typeof ENTRY_ENTITIES)[number];

interface Entry {
  id: string;
  horseId: string;
  text?: string | undefined;
  note?: string | undefined;
  vetOnly?: boolean | undefined;
  clientId?: string | undefined;
}

export type FileRef = Pick<Stored<"attachment">, "fileUri" | "name" | "fileType">;

export async function partsOf<E extends PartEntity>(
  read: Reader,
  entity: E,
  { id, horseId }: Pick<Entry, "id" | "horseId">,
): Promise<Stored<E>[]> {
  const parts = await read.list(entity, horseGroup(horseId));
  return sortBy(
    parts.filter(({ entryId }) => entryId === id),
    (part) => part.at + ("name" in part ? part.name : ""),
  );
}

/** Adds the files that are new, and removes those that the user took out of `shown`. A colleague's new file stays. */
export function attachmentWrites(
  { id: entryId, horseId }: Pick<Entry, "id" | "horseId">,
  shown: readonly Stored<"attachment">[],
  files: readonly FileRef[],
): Write[] {
  const lacks = (list: readonly FileRef[]) => (file: FileRef) => !list.some(({ fileUri }) => fileUri === file.fileUri);
  return [
    ...shown.filter(lacks(files)).map((old) => remove("attachment", old)),
    ...files
      .filter(lacks(shown))
      .map(({ fileUri, name, fileType }) => create("attachment", { horseId, entryId, fileUri, name, fileType })),
  ];
}

/** The writes that bring back the files which these writes took off their entries. */
export const restoringFiles = (writes: readonly Write[]): Write[] =>
  writes.flatMap(({ entity, op, seen }) =>
    entity === "attachment" && op === "delete" && seen ? [restore(entity, seen as Stored<"attachment">)] : [],
  );

async function firstEntry(find: (entity: EntryEntity) => Promise<Entry | undefined>): Promise<Entry | undefined> {
  for (const entity of ENTRY_ENTITIES) {
    const entry = await find(entity);
    if (entry) return entry;
  }
  return undefined;
}

export const findEntryAnywhere = (read: ServerReader, id: string) =>
  firstEntry((entity) => read.findAnywhere(entity, id));

/**
 * A new file is with its entry and for the same eyes, whatever its sender knew about that entry. This comes after the check
 * of the sender's rights, so a photo is not lost because a vet made its note private meanwhile.
 */
export const keepFileWithEntry = consequence({
  writes: ["attachment"],
  async run({ previous, next }: Transition<"attachment">, { read, server }) {
    if (previous || !next) return [];
    const entry = await (server
      ? findEntryAnywhere(server, next.entryId)
      : firstEntry((entity) => read.get(entity, next.entryId, horseGroup(next.horseId))));
    const { horseId, vetOnly, clientId } = entry ?? refuse("missing_reference", "entryId");
    return [update("attachment", next, { horseId, vetOnly, clientId })];
  },
});

type EntryChange = { previous?: Entry; next?: Entry };

export const textOfEntry = ({ text, note }: Pick<Entry, "text" | "note">) => text ?? note;
/** Identifies a text without holding it. */
export const idOfText = (entryId: string, text: string) => derivedId("text", entryId, text);

/** An edit to an entry's text keeps the text that it replaces, unless that names someone who has been erased. */
export const keepEarlierText = consequence({
  writes: ["textRevision"],
  async run({ previous, next }: EntryChange, { read, now }) {
    const [before, after] = [previous && textOfEntry(previous), next && textOfEntry(next)];
    if (!next || !before || before === after) return [];
    const { id: entryId, horseId, vetOnly } = next;
    const named = (await read.list("erasure")).flatMap(({ namedIn = [] }) => namedIn);
    if (named.some(({ textId }) => textId === idOfText(entryId, before))) return [];
    const id = derivedId("revision", entryId, before, after ?? "");
    return [create("textRevision", { id, horseId, entryId, text: before, at: now, vetOnly })];
  },
});

export const PART_ENTITIES = ["attachment", "textRevision", "dentalFinding"] as const;
type PartEntity = (typeof PART_ENTITIES)[number];

/** An entry's files, earlier texts and dental findings are moved, hidden and deleted with it. */
export const moveEntryParts = consequence({
  writes: PART_ENTITIES,
  async run({ previous, next }: EntryChange, { read }) {
    if (!previous) return [];
    if (next?.horseId === previous.horseId && next.vetOnly === previous.vetOnly && next.clientId === previous.clientId)
      return [];
    const writes: Write<PartEntity>[] = [];
    for (const entity of PART_ENTITIES) {
      const audience = next && {
        horseId: next.horseId,
        vetOnly: next.vetOnly,
        ...(entity === "attachment" && { clientId: next.clientId }),
      };
      for (const part of await partsOf(read, entity, previous))
        writes.push(audience ? update(entity, part, audience) : remove(entity, part));
    }
    return writes;
  },
});

/** For an entry made on the wrong horse. A service goes to the other horse's owners, unless it is invoiced or a buyer's. */
export async function moveEntry<E extends EntryEntity>(
  read: Reader,
  entity: E,
  record: Stored<E>,
  horseId: string,
): Promise<Write[]> {
  const examination = entity === "serviceLine" && (await examinationChargedBy(read, record as Stored<"serviceLine">));
  return [
    examination ? update("examination", examination, { horseId }) : update<EntryEntity>(entity, record, { horseId }),
  ];
}

/** The moment of an entry dated by its day: `usual` if that falls on the day, and otherwise its noon. */
export function momentOn(typed: string, usual: Instant, today: Day, timeZone: string): Instant {
  const day = readDay(typed) ?? refuse("invalid_date", "date");
  if (day > today) refuse("future_date", "date");
  return day === dayOf(usual, timeZone) ? usual : instantAt(day, "12:00", timeZone);
}
