import { sortBy, unique } from "../common/lists";
import { dayOf, type Instant, instantAt } from "../common/time";
import type { EntityName, Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";

const recordedAt = ({ at }: { at: Instant }) => at;

/** The entities that a timeline shows, each with the moment at which it is placed. */
const SOURCES = {
  timelineEntry: recordedAt,
  serviceLine: recordedAt,
  labResult: recordedAt,
  bodyMark: recordedAt,
  dentalExam: recordedAt,
  imagingStudy: recordedAt,
  examination: recordedAt,
  lifeEvent: ({ date, at }: Stored<"lifeEvent">, timeZone: string) =>
    dayOf(at, timeZone) === date ? at : instantAt(date, "12:00", timeZone),
  // A treatment is placed at midnight UTC, which is early on the same day throughout Spain. Using the clinic's time
  // zone would be too slow for hundreds of treatments.
  treatment: ({ startDate }: Stored<"treatment">) => `${startDate}T00:00:00.000Z`,
};

export type TimelineEntity = keyof typeof SOURCES;
export type TimelineItem<E extends TimelineEntity = TimelineEntity> = {
  [Entity in E]: { entity: Entity; record: Stored<Entity>; at: Instant };
}[E];

/**
 * A horse's history, newest first. `others` are other subjects' entities, which must be in the horse's group and have
 * an `at`. The caller is responsible for drawing those.
 */
export async function timelineOf(
  read: Reader,
  horseId: string,
  timeZone: string,
  others: readonly EntityName[] = [],
): Promise<TimelineItem[]> {
  const lists = await Promise.all(
    (unique([...Object.keys(SOURCES), ...others]) as TimelineEntity[]).map(async (entity) => {
      const momentOf = (SOURCES[entity] ?? recordedAt) as (record: Stored<TimelineEntity>, timeZone: string) => Instant;
      const records = await read.list(entity, horseGroup(horseId));
      return records.map((record) => ({ entity, record, at: momentOf(record, timeZone) }) as TimelineItem);
    }),
  );
  return sortBy(lists.flat(), ({ at }) => at, "desc");
}
