import type { Fault } from "@equine/domain/agreement/faults";
import { faultsInClinic } from "@equine/domain/agreement/rules";
import { Snapshot } from "@equine/domain/agreement/snapshot";
import { upgradeRecord } from "@equine/domain/engine/upgrade";
import type { Row } from "@equine/domain/model/declaration";
import type { EntityName } from "@equine/domain/model/entities";
import { isEntityName } from "@equine/domain/registry/entities";
import { atOneMoment } from "../backup/catalogue";
import { viewerOfGrant } from "../data/grants";
import type { Database } from "../database/tables";

/** These are most of a clinic's bytes, and no rule needs them. A route's summary has the same links as its track. */
const NOT_READ: EntityName[] = ["auditLog", "route"];

/** Records are upgraded in memory, so the database of an earlier release can be read without being changed. */
export async function readClinic(db: Database, clinicId: string) {
  const [rows, grants] = await atOneMoment(
    db,
    async (frozen) =>
      [
        await frozen
          .selectFrom("records")
          .select(["entity", "data"])
          .where("clinic_id", "=", clinicId)
          .where("entity", "not in", NOT_READ)
          .execute(),
        await frozen
          .selectFrom("grants")
          .selectAll()
          .where("clinic_id", "=", clinicId)
          .where("current", "=", 1)
          .execute(),
      ] as const,
  );
  const records = rows.flatMap(({ entity, data }) =>
    data && isEntityName(entity) ? { entity, data: upgradeRecord(entity, JSON.parse(data) as Row) } : [],
  );
  return { books: new Snapshot(records), grants: grants.map(viewerOfGrant) };
}

/** One clinic at a time, so that memory holds only the largest. */
export async function* checkEveryClinic(db: Database): AsyncGenerator<{ name: string; faults: Fault[] }> {
  for (const { id } of await db.selectFrom("clinics").select("id").orderBy("id").execute()) {
    const { books, grants } = await readClinic(db, id);
    // A sample clinic may have been deleted since the list was read.
    const clinic = books.find("clinic", id);
    if (clinic) yield { name: clinic.name, faults: await faultsInClinic(books, grants) };
  }
}
