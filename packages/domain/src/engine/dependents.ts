// Finds the records that point to a horse, a client or a yard, which decides whether it may be deleted.
import { OPEN_QUOTES } from "../billing/fields";
import { groupBy, remembered, unique } from "../common/lists";
import { addDays, type Day, monthsSpanning } from "../common/time";
import { papersGroup, UNSIGNED } from "../documents/groups";
import { prescribedGroup } from "../kit/groups";
import { REFERABLE, type Referable, type Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import { accountGroup, agendaGroup, horseGroup, treatingGroup } from "../model/groups";
import { type GroupOf, type Reader, type ServerReader, unchecked } from "../model/reader";
import { declarationOf, ENTITY_NAMES, groupsOf } from "../registry/entities";
import { EMBRYO_BANK, OPEN_ORDERS, seasonGroup } from "../reproduction/groups";

export interface Dependent {
  entity: EntityName;
  record: Row;
}

/** The server's own view of a clinic, with the index that it keeps beside the records. */
export interface IndexedReader extends ServerReader {
  /** The records, of any entity, whose `referenceKeysOf` includes this key. */
  indexedUnder(key: string): Promise<Dependent[]>;
}

const REFERENCE_KEY = "ref:";

export const isReferenceKey = (name: string): boolean => name.startsWith(REFERENCE_KEY);

/** Most of what points to a horse or a client is in that record's own group. */
export const ownGroupOf = (target: Referable, id: string) =>
  target === "horse" ? horseGroup(id) : target === "client" ? accountGroup(id) : undefined;

const paths = new Map<EntityName, Map<unknown, [string, unknown][]>>();

function pathsTo(target: Referable, entity: EntityName): string[] {
  const byTarget = remembered(paths, entity, () => {
    const { references, mentions } = declarationOf(entity);
    return groupBy(Object.entries({ ...references, ...mentions }), ([, named]) => named);
  });
  return byTarget.get(target)?.map(([path]) => path) ?? [];
}

export const valuesAt = (record: Row, path: string): unknown[] =>
  path.split(".").reduce<unknown[]>((parts, field) => parts.flatMap((part) => (part as Row)[field] ?? []), [record]);

export const idsIn = (target: Referable, { entity, record }: Dependent) =>
  pathsTo(target, entity).flatMap((path) => valuesAt(record, path) as string[]);

/** What the server indexes for a record. A reference that a group already covers is left out, to keep writes quick. */
export function referenceKeysOf(entity: EntityName, record: Row): string[] {
  const groups: (string | undefined)[] = groupsOf(entity, record);
  const ids = REFERABLE.flatMap((target) =>
    idsIn(target, { entity, record }).filter((id) => !groups.includes(ownGroupOf(target, id))),
  );
  return unique(ids).map((id) => REFERENCE_KEY + id);
}

/** A record that points to itself, such as a horse entered as its own dam, does not keep itself in use. */
async function pointingTo(
  read: Reader,
  target: Referable,
  id: string,
  groupsFor: (entity: EntityName) => readonly (string | undefined)[],
  indexed: readonly Dependent[] = [],
): Promise<Row[]> {
  const candidates = [...indexed];
  for (const entity of ENTITY_NAMES.filter((each) => pathsTo(target, each).length > 0)) {
    for (const group of groupsFor(entity).filter((each) => each !== undefined))
      for (const record of await unchecked(read).list(entity, group)) candidates.push({ entity, record });
  }
  const pointing = candidates.filter((each) => each.record.id !== id && idsIn(target, each).includes(id));
  return unique(pointing.map(({ record }) => record));
}

export const indexedAsPointingTo = (read: IndexedReader, id: string) => read.indexedUnder(REFERENCE_KEY + id);

/** Exact. It reads the record's own group and the index, and so never more as the clinic grows. */
export const dependentsOnServer = async (read: IndexedReader, target: Referable, id: string): Promise<Row[]> =>
  pointingTo(read, target, id, () => [ownGroupOf(target, id)], await indexedAsPointingTo(read, id));

/** Where a device also looks: the open work, and the year before and after today. */
function currentGroups(today: Day): { [E in EntityName]?: GroupOf<E>[] } {
  const months = monthsSpanning(addDays(today, -365), addDays(today, 365));
  return {
    visit: months.map(agendaGroup),
    treatment: months.map(treatingGroup),
    prescription: months.map(prescribedGroup),
    document: [UNSIGNED, ...months.map(papersGroup)],
    quote: [OPEN_QUOTES],
    reproEvent: unique(months.map(seasonGroup)),
    embryo: [EMBRYO_BANK],
    semenOrder: [OPEN_ORDERS],
  };
}

/** A device has no index, and may not hold every record. What it misses here, the server finds at sync. */
export function dependentsOnDevice(read: Reader, target: Referable, id: string, today: Day): Promise<Row[]> {
  const current = currentGroups(today);
  return pointingTo(read, target, id, (entity) =>
    declarationOf(entity).groups ? [ownGroupOf(target, id), ...(current[entity] ?? [])] : [entity],
  );
}
