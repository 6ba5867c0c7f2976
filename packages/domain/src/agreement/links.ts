import { byId } from "../common/lists";
import { valuesAt } from "../engine/dependents";
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { ENTRY_ENTITIES, PART_ENTITIES } from "../records/entries";
import { declarationOf, ENTITY_NAMES, isEntityName } from "../registry/entities";
import { type Finding, finding, kindOf, nameOf, theRecord } from "./faults";
import type { Snapshot } from "./snapshot";

/**
 * The links that no declaration lists, because rules write them or their target may arrive later in the same act.
 * A member's rights may name a deleted horse, so that restoring the horse shares it again.
 */
const OTHER_LINKS: { [E in EntityName]?: Record<string, EntityName> } = {
  serviceLine: { "payers.clientId": "client", invoiceId: "invoice", quoteId: "quote" },
  charge: { serviceLineId: "serviceLine", horseId: "horse" },
  treatment: { prescriptionId: "prescription", kitItemId: "kitItem", productId: "product" },
  prescription: { treatmentId: "treatment", "medicines.treatmentId": "treatment" },
  mareStatus: { horseId: "horse" },
  embryo: { flushId: "reproEvent", transferId: "reproEvent", recipientId: "horse" },
};

/** These keep the ids as they were, which is their purpose. */
const HISTORICAL: readonly EntityName[] = ["auditLog", "recordMerge", "refusedAct"];

function* textsIn(value: unknown): Iterable<string> {
  if (typeof value === "string") yield value;
  else if (typeof value === "object" && value) for (const inner of Object.values(value)) yield* textsIn(inner);
}

function* brokenLinks(books: Snapshot): Iterable<Finding> {
  const merged = new Map(books.all("recordMerge").map(({ mergedId, name }) => [mergedId, name]));
  for (const entity of ENTITY_NAMES.filter((name) => !HISTORICAL.includes(name))) {
    const { references, mentions } = declarationOf(entity);
    const links = Object.entries({ ...references, ...mentions, ...OTHER_LINKS[entity] });
    for (const record of books.all(entity) as Row[]) {
      const fault = (what: string) => finding(`${theRecord(entity, record)} points at ${what}.`, { [entity]: record });
      // A merged id is looked for in every field, since a merge promises to replace it wherever it lies.
      for (const id of merged.size > 0 ? new Set(textsIn(record)) : [])
        if (merged.has(id)) yield fault(`${merged.get(id)}, which was merged into another record`);
      for (const [path, target] of links) {
        if (!isEntityName(target)) continue;
        if ((valuesAt(record, path) as string[]).some((id) => !merged.has(id) && !books.find(target, id)))
          yield fault(`a deleted ${kindOf(target)}, in ${path}`);
      }
    }
  }
}

interface Part {
  entity: EntityName;
  part: Row;
  /** Absent when it was deleted. */
  entry: Row | undefined;
}

/** Every file, earlier text and dental finding that belongs to an entry, with that entry. */
export function partsWithEntries(books: Snapshot): Part[] {
  const entries = byId(ENTRY_ENTITIES.flatMap((entity) => books.all(entity) as Row[]));
  return PART_ENTITIES.flatMap((entity) =>
    books.all(entity).flatMap((part) => (part.entryId ? { entity, part, entry: entries.get(part.entryId) } : [])),
  );
}

function* strayParts(books: Snapshot): Iterable<Finding> {
  const horse = ({ horseId }: Row) => nameOf(books, "horse", horseId as string);
  const files = books.all("documentFile").flatMap((part): Part | [] => {
    const entry = books.find("document", part.documentId);
    return entry ? { entity: "documentFile", part, entry } : [];
  });
  for (const { entity, part, entry } of [...partsWithEntries(books), ...files]) {
    const subject = theRecord(entity, part);
    if (!entry) yield finding(`${subject} belongs to a deleted entry.`, { [entity]: part });
    else if (entry.horseId !== part.horseId)
      yield finding(`${subject} is with ${horse(part)}, but its entry is with ${horse(entry)}.`, { [entity]: part });
  }
}

export function* linksHold(books: Snapshot): Iterable<Finding> {
  yield* brokenLinks(books);
  yield* strayParts(books);
}
