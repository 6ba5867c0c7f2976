import { isFeeLine } from "../billing/charges/feeLines";
import { groupBy, sortBy, unique } from "../common/lists";
import { dayOf, type Instant, instantAt } from "../common/time";
import { isUnissued } from "../kit/choices";
import type { EntityName, Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";
import { lineIdsOf } from "../reproduction/entries/charging";
import { visitIdOf } from "../schedule/stops";
import { workAsActs, type WorkItem, type WorkParts } from "./work";

const recordedAt = ({ at }: { at: Instant }) => at;

/** The entries that a timeline shows besides services and doses, each with the moment at which it is placed. */
const SOURCES = {
  timelineEntry: recordedAt,
  labResult: recordedAt,
  bodyMark: recordedAt,
  dentalExam: recordedAt,
  imagingStudy: recordedAt,
  examination: recordedAt,
  lifeEvent: ({ date, at }: Stored<"lifeEvent">, timeZone: string) =>
    dayOf(at, timeZone) === date ? at : instantAt(date, "12:00", timeZone),
};

type EntryEntity = keyof typeof SOURCES;
export type TimelineEntity = EntryEntity | "serviceLine" | "treatment";
export type TimelineItem<E extends TimelineEntity = TimelineEntity> = WorkParts & {
  /** The horse's appointment at the visit in which it was done. */
  visit?: Stored<"appointment"> | undefined;
} & { [Entity in E]: { entity: Entity; record: Stored<Entity>; at: Instant } }[E];

/** A draft prescription is a part of its doses, which have their own rows. An issued one is a paper in its own right. */
function isPartOfDose({ entity, record }: { entity: EntityName; record: unknown }): boolean {
  const prescription = entity === "prescription" && (record as Stored<"prescription">);
  return prescription && isUnissued(prescription) && prescription.treatmentId !== undefined;
}

/** Newest first, with each visit's items kept together at the place of its latest. */
function inOrder(items: readonly TimelineItem[]): TimelineItem[] {
  const newestFirst = sortBy(items, ({ at }) => at, "desc");
  return [...groupBy(newestFirst, (item) => item.visit ?? item).values()].flat();
}

/**
 * A horse's clinical history, with one item for each act and none for fees. `others` are other subjects' entities,
 * which must be in the horse's group and have an `at`. The caller is responsible for drawing those.
 */
export async function timelineOf(
  read: Reader,
  horseId: string,
  timeZone: string,
  others: readonly EntityName[] = [],
): Promise<TimelineItem[]> {
  const group = horseGroup(horseId);
  const [lines, treatments, events, appointments, ...entries] = await Promise.all([
    read.list("serviceLine", group),
    read.list("treatment", group),
    read.list("reproEvent", group),
    read.list("appointment", group),
    ...(unique([...Object.keys(SOURCES), ...others]) as EntryEntity[]).map(async (entity) => {
      const momentOf = (SOURCES[entity] ?? recordedAt) as (record: Stored<EntryEntity>, timeZone: string) => Instant;
      const records = await read.list(entity, group);
      return records.map((record) => ({ entity, record, at: momentOf(record, timeZone) }) as TimelineItem);
    }),
  ]);
  const work = workAsActs(
    lines.filter((line) => !isFeeLine(line)),
    treatments,
  );
  // A breeding record's charges and doses are shown in its own row.
  const eventOfLine = new Map(events.flatMap((event) => lineIdsOf(event).map((id) => [id, event.id])));
  const eventLines = groupBy(lines, ({ id }) => eventOfLine.get(id));
  const eventDoses = groupBy(treatments, ({ eventId }) => eventId);
  const eventIds = new Set<string | undefined>(events.map(({ id }) => id));
  const isOwnAct = ({ entity, record, doses }: WorkItem) =>
    entity === "treatment" ? !eventIds.has(record.eventId) : !eventOfLine.has(record.id) || Boolean(doses?.length);
  const withDoses = (item: TimelineItem) =>
    eventIds.has(item.record.id) ? { ...item, doses: eventDoses.get(item.record.id) } : item;
  const visits = new Map(appointments.map((appointment) => [visitIdOf(appointment), appointment]));
  const underItsVisit = (item: TimelineItem) => {
    const { visitId = "" } = "visitId" in item.record ? item.record : (eventLines.get(item.record.id)?.[0] ?? {});
    return { ...item, visit: visits.get(visitId) };
  };
  return inOrder(
    [
      ...work.filter(isOwnAct),
      ...entries
        .flat()
        .filter((item) => !isPartOfDose(item))
        .map(withDoses),
    ].map(underItsVisit),
  );
}
