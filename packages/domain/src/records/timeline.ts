import { sortBy } from "../common/lists";
import { type Instant, instantAt } from "../common/time";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";

const recordedAt = ({ at }: { at: Instant }) => at;

/** The entities that a timeline shows, each with the moment at which it is placed. */
const SOURCES = {
  timelineEntry: recordedAt,
  serviceLine: recordedAt,
  labResult: recordedAt,
  bodyMark: recordedAt,
  treatment: ({ startDate }: Stored<"treatment">, timeZone: string) => instantAt(startDate, "00:00", timeZone),
};

export type TimelineEntity = keyof typeof SOURCES;
export type TimelineItem<E extends TimelineEntity = TimelineEntity> = {
  [Entity in E]: { entity: Entity; record: Stored<Entity>; at: Instant };
}[E];

/** A horse's history, newest first. */
export async function timelineOf(read: Reader, horseId: string, timeZone: string): Promise<TimelineItem[]> {
  const lists = await Promise.all(
    (Object.keys(SOURCES) as TimelineEntity[]).map(async (entity) => {
      const momentOf = SOURCES[entity] as (record: Stored<TimelineEntity>, timeZone: string) => Instant;
      const records = await read.list(entity, horseGroup(horseId));
      return records.map((record) => ({ entity, record, at: momentOf(record, timeZone) }) as TimelineItem);
    }),
  );
  return sortBy(lists.flat(), ({ at }) => at, "desc");
}
