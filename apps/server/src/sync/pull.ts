import { unique } from "@equine/domain/common/lists";
import { audienceOf, mayReadEntity, maySee, visibleTo } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import { isFreeRole, type Viewer } from "@equine/domain/model/roles";
import { ENTITY_NAMES, groupsOf, isEntityName, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { Change, Page } from "@equine/sync/protocol";
import { sql } from "kysely";
import { changeClinic } from "../data/clinicTransaction";
import { reachesOf, readPast } from "../data/filing";
import { viewersSince } from "../data/grants";
import { areWritesSuspended } from "../data/serverSubject";
import type { Database, Tables } from "../database/tables";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";
import { type Cursor, isFromBeforeRestore, readCursor, writeCursor } from "./cursor";

export const MOST_ROWS_PER_PAGE = 5000;
/** In characters. A page stops at the record that passes it. */
const PAGE_SIZE = 3_000_000;
/** Larger records are read one at a time, so that a page of them cannot fill the memory. */
const LARGE_RECORD = 16_000;

type Candidate = Pick<Tables["records"], "entity" | "id" | "data" | "past">;

const areGuests = (viewers: readonly Viewer[]) => viewers.every(({ role }) => isFreeRole(role));

/** The rows that may matter to any of these viewers. */
function candidates(db: Database, clinicId: string, viewers: readonly Viewer[]) {
  const readable = ENTITY_NAMES.filter((entity) => viewers.some((viewer) => mayReadEntity(viewer, entity)));
  return (
    db
      .selectFrom("records")
      .where("clinic_id", "=", clinicId)
      // SQLite uses no index for an expression, so `|| ''` keeps it from searching by entity and then sorting the clinic.
      .$if(readable.length < ENTITY_NAMES.length, (query) => query.where(sql`entity || ''`, "in", readable))
      .$if(areGuests(viewers), (query) => query.where("reach", "in", unique(viewers.flatMap(reachesOf))))
  );
}

/**
 * A row as one `Change` in JSON. `holders` are the sets of rights under which the device has pulled. A record that the
 * viewer cannot see is sent as a removal if one of them could see it, and otherwise not at all.
 */
function changeJson(
  { entity, id, data, past }: Candidate,
  viewer: Viewer,
  holders: readonly Viewer[],
): string | undefined {
  if (!isEntityName(entity)) return undefined;
  const history = readPast(holders.length > 0 ? past : null);
  const left = history.groups.length > 0 ? history.groups : undefined;
  // A vet sees everything, so the stored text goes out as it is. This is most of a first download's speed.
  if (data && viewer.role === "vet")
    return `{"entity":"${entity}","id":"${id}","data":${data}${left ? `,"left":${JSON.stringify(left)}` : ""}}`;

  const record = data ? (JSON.parse(data) as Row) : undefined;
  const visible = record && visibleTo(viewer, entity, record);
  if (visible) return JSON.stringify({ entity, id, data: visible, left } satisfies Change);
  const audiences = record ? [...history.audiences, audienceOf(entity, record)] : history.audiences;
  if (!holders.some((holder) => audiences.some((audience) => maySee(holder, entity, audience)))) return undefined;
  const groups = record ? [...history.groups, ...groupsOf(entity, record)] : history.groups;
  return JSON.stringify({ entity, id, data: null, left: groups, withdrawn: record && true } satisfies Change);
}

/** One page of changes, as the JSON text of a `Page`. */
export async function pull(
  services: Services,
  member: Member,
  since: string | undefined,
  limit: number,
): Promise<string> {
  const { db } = services;
  const { clinicId, viewer, grantVersion } = member;
  const clinic = member.counter;
  // Some stored values depend on today's date. An empty transaction runs the subjects' steps, which refresh them.
  if (clinic.refresh_at <= nowOf(services)) await changeClinic(services, member, () => Promise.resolve());

  const given = since ? readCursor(since) : undefined;
  const restored = given && isFromBeforeRestore(given, clinic);
  const known = restored ? undefined : given;
  const heldSince = known && known.grant !== grantVersion ? (known.heldSince ?? known.grant) : known?.heldSince;
  const viewers =
    heldSince === undefined ? [viewer] : [viewer, ...(await viewersSince(db, clinicId, viewer.userId, heldSince))];
  const rows = candidates(db, clinicId, viewers);

  // New rights mean a full download, since what they add or take away is older than the cursor.
  let cursor: Cursor = { ...known, epoch: clinic.epoch, version: known?.version ?? 0, grant: grantVersion, heldSince };
  if (known?.grant !== grantVersion) {
    const { total } = await rows.select(({ fn }) => fn.countAll<number>().as("total")).executeTakeFirstOrThrow();
    cursor = { ...cursor, version: clinic.version, download: { place: "", version: 0, done: 0, total } };
  }

  const { download } = cursor;
  // A guest has few rows, so it is quicker to find them by reach and sort them. `|| ''` rules out the index on `place`.
  const place = areGuests(viewers) ? sql`place || ''` : sql`place`;
  const ordered = download
    ? rows
        .where(sql<boolean>`(${place}, version) > (${download.place}, ${download.version})`)
        .orderBy(place)
        .orderBy("version")
    : rows.where("version", ">", cursor.version).orderBy("version");
  const found = await ordered
    .select(["entity", "id", "version", "place", "past", "size"])
    .select(sql<string | null>`case when size <= ${LARGE_RECORD} then data end`.as("data"))
    .limit(limit)
    .execute();

  const holders = download && heldSince === undefined ? [] : viewers;
  const changes: string[] = [];
  let [taken, size] = [0, 0];
  for (const row of found) {
    if (size > PAGE_SIZE) break;
    const whole =
      row.size <= LARGE_RECORD
        ? row
        : await db
            .selectFrom("records")
            .selectAll()
            .where((is) => is.and({ clinic_id: clinicId, entity: row.entity, id: row.id }))
            .executeTakeFirst();
    const json = whole && changeJson(whole, viewer, holders);
    if (json) changes.push(json);
    size += json?.length ?? 0;
    taken += 1;
  }

  const last = found[taken - 1];
  let more = taken < found.length || taken === limit;
  if (download && more && last)
    cursor.download = { ...download, place: last.place, version: last.version, done: download.done + taken };
  else if (download) [cursor.download, more] = [undefined, cursor.version < clinic.version];
  // The cursor may skip ahead: writers commit in the order of their versions, so no lower one can appear later.
  else cursor.version = Math.max(last?.version ?? 0, more ? 0 : clinic.version);
  if (!more) cursor.heldSince = undefined;

  const page: Omit<Page, "changes"> = {
    cursor: writeCursor(cursor),
    more,
    restored: restored || undefined,
    progress: cursor.download && Math.min(cursor.download.done / cursor.download.total, 1),
    lapsed: (await areWritesSuspended(services, clinic)) || undefined,
    viewer,
    serverTime: services.time(),
    schema: SCHEMA_VERSION,
  };
  return `{"changes":[${changes.join(",")}],${JSON.stringify(page).slice(1)}`;
}
