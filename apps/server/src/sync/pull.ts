import { unique } from "@equine/domain/common/lists";
import { audienceOf, mayReadEntity, maySee, visibleTo } from "@equine/domain/engine/access";
import type { Row } from "@equine/domain/model/declaration";
import { ENTITY_NAMES, groupsOf, isEntityName, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import type { EntityName } from "@equine/domain/model/entities";
import { isFreeRole, type Viewer } from "@equine/domain/model/roles";
import type { Change, Page } from "@equine/sync/protocol";
import { sql } from "kysely";
import { changeClinic } from "../data/clinicTransaction";
import { reachesOf, readPast } from "../data/filing";
import { viewersSince } from "../data/grants";
import { areWritesSuspended } from "../data/serverSubject";
import type { Database, Tables } from "../database/tables";
import type { Member } from "../http/guards";
import { nowOf, type Services } from "../services";
import { catchUpFor, isBehind, type MayHold } from "./catchUp";
import { type Cursor, isFromBeforeRestore, readCursor, writeCursor } from "./cursor";

export const MOST_ROWS_PER_PAGE = 5000;
/** In characters. A page stops at the record that passes it. */
const PAGE_SIZE = 3_000_000;
/** Larger records are read one at a time, so that a page of them cannot fill the memory. */
const LARGE_RECORD = 16_000;

type Candidate = Pick<Tables["records"], "entity" | "id" | "data" | "past">;

const DOWNLOAD_START = { place: "", version: 0, done: 0, serverSchema: SCHEMA_VERSION };

const areGuests = (viewers: readonly Viewer[]) => viewers.every(({ role }) => isFreeRole(role));

/** The rows that may matter to any of these viewers: those of the entities that they read, or else of `only`. */
function candidates(db: Database, clinicId: string, viewers: readonly Viewer[], only?: readonly EntityName[]) {
  const rows = db
    .selectFrom("records")
    .where("clinic_id", "=", clinicId)
    .$if(areGuests(viewers), (query) => query.where("reach", "in", unique(viewers.flatMap(reachesOf))));
  if (only) return rows.where("entity", "in", ["", ...only]);
  const readable = ENTITY_NAMES.filter((entity) => viewers.some((viewer) => mayReadEntity(viewer, entity)));
  // SQLite uses no index for an expression, so `|| ''` keeps it from searching by entity and then sorting the clinic.
  return readable.length < ENTITY_NAMES.length ? rows.where(sql`entity || ''`, "in", readable) : rows;
}

/**
 * A row as one `Change` in JSON. A record that the viewer cannot see is sent as a removal if the device may hold it,
 * and otherwise not at all. There is no `mayHold` in a first download, when the device holds nothing.
 */
function changeJson({ entity, id, data, past }: Candidate, viewer: Viewer, mayHold?: MayHold): string | undefined {
  if (!isEntityName(entity)) return undefined;
  const history = readPast(mayHold ? past : null);
  const left = history.groups.length > 0 ? history.groups : undefined;
  // A vet sees everything, so the stored text goes out as it is. This is most of a first download's speed.
  if (data && viewer.role === "vet")
    return `{"entity":"${entity}","id":"${id}","data":${data}${left ? `,"left":${JSON.stringify(left)}` : ""}}`;

  const record = data ? (JSON.parse(data) as Row) : undefined;
  const visible = record && visibleTo(viewer, entity, record);
  if (visible) return JSON.stringify({ entity, id, data: visible, left } satisfies Change);
  const audiences = record ? [...history.audiences, audienceOf(entity, record)] : history.audiences;
  if (!mayHold?.(entity, audiences)) return undefined;
  const groups = record ? [...history.groups, ...groupsOf(entity, record)] : history.groups;
  return JSON.stringify({ entity, id, data: null, left: groups, withdrawn: record && true } satisfies Change);
}

/** One page of changes, as the JSON text of a `Page`. */
export async function pull(
  services: Services,
  member: Member,
  { since, limit, schema }: { since?: string; limit: number; schema: number },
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

  const appSchema = Math.min(schema, SCHEMA_VERSION);
  const cursor: Cursor = {
    version: 0,
    serverSchema: SCHEMA_VERSION,
    ...known,
    epoch: clinic.epoch,
    grant: grantVersion,
    heldSince,
    // It can fall, since a browser tab that still runs the older app shares its cursor with the upgraded one.
    appSchema: Math.min(known?.appSchema ?? appSchema, appSchema),
  };
  if (known?.grant !== grantVersion) {
    // New rights mean a full download, since what they add or take away is older than the cursor.
    const { total } = await candidates(db, clinicId, viewers)
      .select(({ fn }) => fn.countAll<number>().as("total"))
      .executeTakeFirstOrThrow();
    [cursor.version, cursor.download] = [clinic.version, { ...DOWNLOAD_START, total }];
  } else if (cursor.download && cursor.download.serverSchema !== SCHEMA_VERSION) {
    // The server was upgraded halfway through, and records may have moved to before the point that was reached.
    cursor.download = { ...cursor.download, ...DOWNLOAD_START };
  } else if (!cursor.download && isBehind(cursor, appSchema)) {
    cursor.download = { ...DOWNLOAD_START, total: 0, catchUpTo: appSchema };
  }

  const { download } = cursor;
  const catchUpTo = download?.catchUpTo;
  const catchUp = catchUpTo === undefined ? undefined : catchUpFor(cursor, catchUpTo, viewer);
  const rows = candidates(db, clinicId, viewers, catchUp?.entities);
  // A guest or a catch-up needs few rows, which are quicker found and then sorted. `|| ''` rules out the index on `place`.
  const place = areGuests(viewers) || catchUp ? sql`place || ''` : sql`place`;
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

  const isFirstDownload = download && !catchUp && heldSince === undefined;
  const mayHold: MayHold = (entity, audiences) =>
    catchUp?.mayHold(entity, audiences) ||
    viewers.some((holder) => audiences.some((audience) => maySee(holder, entity, audience)));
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
    const json = whole && changeJson(whole, viewer, isFirstDownload ? undefined : mayHold);
    if (json) changes.push(json);
    size += json?.length ?? 0;
    taken += 1;
  }

  const last = found[taken - 1];
  let more = taken < found.length || taken === limit;
  if (catchUpTo !== undefined && !more)
    [cursor.serverSchema, cursor.appSchema] = [SCHEMA_VERSION, Math.min(catchUpTo, appSchema)];
  if (download && more && last)
    cursor.download = { ...download, place: last.place, version: last.version, done: download.done + taken };
  else if (download)
    [cursor.download, more] = [undefined, cursor.version < clinic.version || isBehind(cursor, appSchema)];
  // The cursor may skip ahead: writers commit in the order of their versions, so no lower one can appear later.
  else cursor.version = Math.max(last?.version ?? 0, more ? 0 : clinic.version);
  if (!more) cursor.heldSince = undefined;

  const page: Omit<Page, "changes"> = {
    cursor: writeCursor(cursor),
    more,
    restored: restored || undefined,
    progress: cursor.download && !catchUp ? Math.min(cursor.download.done / cursor.download.total, 1) : undefined,
    lapsed: (await areWritesSuspended(services, clinic)) || undefined,
    viewer,
    serverTime: services.time(),
    schema: SCHEMA_VERSION,
  };
  return `{"changes":[${changes.join(",")}],${JSON.stringify(page).slice(1)}`;
}
