// Brings a clinic that an earlier release stored up to today's declarations. Records keep their versions, so devices do
// not download them again: each device runs the same upgrade on its own copy.
import { MEDIA_PATH } from "@equine/domain/common/fields";
import { addTo } from "@equine/domain/common/lists";
import { isReferenceKey } from "@equine/domain/engine/dependents";
import { upgradeFieldNames, upgradeRecord } from "@equine/domain/engine/upgrade";
import type { Row } from "@equine/domain/model/declaration";
import { ENTITY_NAMES, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { type EntityName, keyOf } from "@equine/domain/model/entities";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Stamps } from "@equine/sync/merge";
import { dequal } from "dequal";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database, Tables } from "../database/tables";
import { asServer, unattended } from "./asServer";
import { lockClinic } from "./clinicTransaction";
import { columnsOf, indexNamesOf, pastAfterRefiling, readPast } from "./filing";
import { recordsBeside, type ServerSubject } from "./serverSubject";
import { type Rewrite, storeChanges, storeRows } from "./storeChanges";
import { UnrestrictedReader } from "./unrestrictedReader";

type RecordRow = Tables["records"];

/** The groups of each record as they are stored, which is the only trace of the earlier release's `groups`. */
async function storedGroups(db: Database, clinicId: string): Promise<Map<string, string[]>> {
  const byRecord = new Map<string, string[]>();
  const rows = db.selectFrom("record_groups").select(["entity", "id", "name"]).where("clinic_id", "=", clinicId);
  for (const { entity, id, name } of await rows.execute()) addTo(byRecord, keyOf(entity, id), name);
  return byRecord;
}

async function* livePages(db: Database, clinic_id: string, entity: EntityName): AsyncGenerator<RecordRow[]> {
  const live = db
    .selectFrom("records")
    .selectAll()
    .where((is) => is.and({ clinic_id, entity }))
    .where("data", "is not", null)
    .orderBy("id")
    .limit(ROWS_PER_STATEMENT);
  for (let rows = await live.execute(); rows.length > 0; rows = await live.where("id", ">", rows.at(-1)!.id).execute())
    yield rows;
}

function refiled(entity: EntityName, row: RecordRow, before: string[]): Rewrite & { upgrade?: StagedChange } {
  const previous = JSON.parse(row.data!) as Row;
  const next = upgradeRecord(entity, previous);
  const groups = before.filter((name) => !name.startsWith(MEDIA_PATH) && !isReferenceKey(name));
  const past = pastAfterRefiling(entity, next, readPast(row.past), { groups, reach: row.reach });
  const stamps = row.stamps && JSON.stringify(upgradeFieldNames(entity, JSON.parse(row.stamps) as Stamps));
  return {
    row: { ...row, ...columnsOf(entity, next, past), stamps },
    before,
    after: indexNamesOf(entity, next),
    upgrade: dequal(previous, next) ? undefined : { entity, id: row.id, previous, next },
  };
}

/** Call it inside a transaction. */
export async function refileClinic(db: Database, subjects: readonly ServerSubject[], clinicId: string): Promise<void> {
  const counter = await lockClinic(db, clinicId);
  // Another server that started at the same time may have done it while this one waited for the lock.
  if (counter.filed_under >= SCHEMA_VERSION) return;
  let { version } = counter;
  const groups = await storedGroups(db, clinicId);
  for (const entity of ENTITY_NAMES) {
    for await (const rows of livePages(db, clinicId, entity)) {
      const rewrites = rows
        .map((row) => refiled(entity, row, groups.get(keyOf(entity, row.id)) ?? []))
        .filter(({ row, before, after }, at) => !dequal(row, rows[at]) || !dequal(new Set(before), new Set(after)));
      const stored = new UnrestrictedReader(db, clinicId, "An upgrade has no caller");
      const upgrades = rewrites.flatMap(({ upgrade }) => upgrade ?? []);
      const beside = await recordsBeside(subjects, upgrades, db, stored);
      // What is stored beside a record only matches its exact form, so devices are sent both again.
      if (beside.length > 0) for (const { row, upgrade } of rewrites) if (upgrade) row.version = ++version;
      await storeRows(db, rewrites);
      version = await storeChanges(db, stored, version, beside, new Map());
      // Those records are now in today's groups, and their own entity's turn may be still to come.
      for (const one of beside) groups.set(keyOf(one.entity, one.id), indexNamesOf(one.entity, one.next));
    }
  }
  await db.updateTable("clinics").set({ version, filed_under: SCHEMA_VERSION }).where("id", "=", clinicId).execute();
  await asServer({ subjects, time: Date.now }, db, unattended(counter), async (transaction) => {
    for (const subject of subjects) await subject.afterUpgrade?.(transaction);
  });
}

export async function outdatedClinics(db: Database): Promise<string[]> {
  const rows = await db.selectFrom("clinics").select("id").where("filed_under", "<", SCHEMA_VERSION).execute();
  return rows.map(({ id }) => id);
}

/** Each clinic has its own transaction, so a server that is stopped halfway goes on from there when it next starts. */
export async function refileOutdatedClinics(db: Database, subjects: readonly ServerSubject[]): Promise<void> {
  for (const id of await outdatedClinics(db))
    await db.transaction().execute((transaction) => refileClinic(transaction, subjects, id));
}
