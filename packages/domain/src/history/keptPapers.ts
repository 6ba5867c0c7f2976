import { sortBy, unique } from "../common/lists";
import { keptPapersGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { horseOrExamined } from "../records/examinations/buyersRecords";

/**
 * A client's own papers about horses that are not shared with them, newest first: those that they have sold, and those
 * that they had examined. The papers of their other horses are in each one's history.
 */
export async function papersWithoutHorse(read: Reader, clientId: string) {
  const group = keptPapersGroup(clientId);
  const shared = new Set((await read.list("horse")).map(({ id }) => id));
  const unshared = <T extends { horseId: string; at: string }>(records: readonly T[]) =>
    sortBy(
      records.filter(({ horseId }) => !shared.has(horseId)),
      ({ at }) => at,
      "desc",
    );
  const entries = unshared([...(await read.list("examination", group)), ...(await read.list("imagingStudy", group))]);
  const horseNames = new Map<string, string | undefined>();
  for (const id of unique(entries.map(({ horseId }) => horseId)))
    horseNames.set(id, (await horseOrExamined(read, id))?.name);
  return {
    documents: unshared(await read.list("document", group)).map((record) => {
      // A document's first fact is its horse, as it was named when the document was signed.
      const [first] = record.wording ?? [];
      return { record, horseName: first?.type === "facts" ? first.facts[0]?.lines[0] : undefined };
    }),
    files: unshared(await read.list("documentFile", group)),
    entries: entries.map((record) => ({ record, horseName: horseNames.get(record.horseId) })),
  };
}
