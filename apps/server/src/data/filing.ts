// What the database keeps beside a record so that it can be found: its groups, its download order and its reach.
import { unique } from "@equine/domain/common/lists";
import { audienceOf } from "@equine/domain/engine/access";
import { referenceKeysOf } from "@equine/domain/engine/dependents";
import type { Audience, Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import type { Viewer } from "@equine/domain/model/roles";
import { declarationOf, groupsOf, mainGroupOf, mediaOf } from "@equine/domain/registry/entities";
import { dequal } from "dequal";

/** The groups that a record has left and those who used to see it, so that devices which still hold it can be told. */
export interface Past {
  groups: string[];
  audiences: Audience[];
}

export const readPast = (json: string | null | undefined): Past =>
  json ? (JSON.parse(json) as Past) : { groups: [], audiences: [] };

export function pastAfter(entity: EntityName, past: Past, previous: Row | undefined, next: Row | undefined): Past {
  const current = next ? groupsOf(entity, next) : [];
  const groups = unique([...past.groups, ...(previous ? groupsOf(entity, previous) : [])]).filter(
    (group) => !current.includes(group),
  );
  const was = previous && audienceOf(entity, previous);
  const isNew = was && ![next && audienceOf(entity, next), ...past.audiences].some((audience) => dequal(audience, was));
  return { groups, audiences: isNew ? [...past.audiences, was] : past.audiences };
}

/** Besides its groups, the server indexes a record by each file that it shows and each record that it points to. */
export const indexNamesOf = (entity: EntityName, record: Row | undefined): string[] =>
  record ? unique([...groupsOf(entity, record), ...mediaOf(entity, record), ...referenceKeysOf(entity, record)]) : [];

/**
 * A full download is sorted by this key: the clinic, the entities that are one group, urgent records, the rest, and
 * last the deleted ones. Within each, records that share their first group come together.
 */
export function downloadOrderOf(entity: EntityName, record: Row | undefined): string {
  if (!record) return "9";
  if (entity === "clinic") return "0";
  const { groups, urgent } = declarationOf(entity);
  return `${!groups ? 1 : urgent?.(record) ? 2 : 3}${mainGroupOf(entity, record)}`;
}

const ANYONE = "*";

const reachOfAudience = ({ everyone, userId, clientId, horseId }: Audience) =>
  everyone || userId ? ANYONE : (clientId ?? horseId);

/**
 * The id of the client or horse through which guests see the record, or once saw it and must be told that it has gone.
 * It is `ANYONE` if no single id covers them, and empty if no guest has ever seen it.
 */
export function reachOf(entity: EntityName, record: Row | undefined, past: Past): string {
  const audiences = record ? [audienceOf(entity, record), ...past.audiences] : past.audiences;
  const reaches = unique(audiences.flatMap((audience) => reachOfAudience(audience) ?? []));
  return reaches.length > 1 ? ANYONE : (reaches[0] ?? "");
}

/** The values of `reach` among which a guest's records are found. */
export const reachesOf = ({ clientId, horseIds }: Viewer): string[] => [
  ANYONE,
  ...(clientId ? [clientId] : []),
  ...horseIds,
];

/** The columns of a record's row that follow from the record and its past. */
export function columnsOf(entity: EntityName, record: Row | undefined, past: Past) {
  const data = record ? JSON.stringify(record) : null;
  return {
    data,
    size: data?.length ?? 0,
    past: past.groups.length + past.audiences.length > 0 ? JSON.stringify(past) : null,
    place: downloadOrderOf(entity, record),
    reach: reachOf(entity, record, past),
  };
}

/** A reach does not say whether its id is a client's or a horse's. No client has a horse's id, so both can be given. */
const audiencesOfReach = (reach: string): Audience[] =>
  reach === ANYONE ? [{ everyone: true }] : reach ? [{ clientId: reach }, { horseId: reach }] : [];

/**
 * A record's past once today's declarations replace an earlier release's. That release's functions are gone, so the
 * groups and the reach that it stored stand in for them.
 */
export function pastAfterRefiling(
  entity: EntityName,
  record: Row,
  past: Past,
  earlier: { groups: string[]; reach: string },
): Past {
  const lost = reachOf(entity, record, past) === earlier.reach ? [] : audiencesOfReach(earlier.reach);
  const grown = { groups: [...past.groups, ...earlier.groups], audiences: [...past.audiences, ...lost] };
  return pastAfter(entity, grown, undefined, record);
}
