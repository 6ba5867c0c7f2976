import { chunks } from "@equine/domain/common/lists";
import type { Row } from "@equine/domain/model/declaration";
import { ENTITY_NAMES, SCHEMA_VERSION } from "@equine/domain/registry/entities";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database } from "../database/tables";
import { lockClinic } from "./clinicTransaction";
import { indexNamesOf } from "./filing";

async function refileClinic(db: Database, clinic_id: string): Promise<void> {
  await lockClinic(db, clinic_id);
  await db.deleteFrom("record_groups").where("clinic_id", "=", clinic_id).execute();
  for (const entity of ENTITY_NAMES) {
    const live = db
      .selectFrom("records")
      .select(["id", "data"])
      .where((is) => is.and({ clinic_id, entity }))
      .where("data", "is not", null);
    for (let after: string | undefined = ""; after !== undefined;) {
      const rows: { id: string; data: string | null }[] = await live
        .where("id", ">", after)
        .orderBy("id")
        .limit(ROWS_PER_STATEMENT)
        .execute();
      const filed = rows.flatMap(({ id, data }) =>
        indexNamesOf(entity, JSON.parse(data!) as Row).map((name) => ({ clinic_id, name, entity, id })),
      );
      for (const batch of chunks(filed, ROWS_PER_STATEMENT))
        await db.insertInto("record_groups").values(batch).execute();
      after = rows.at(-1)?.id;
    }
  }
  await db.updateTable("clinics").set({ filed_under: SCHEMA_VERSION }).where("id", "=", clinic_id).execute();
}

/** Rebuilds the group index of each clinic that an earlier release filed. */
export async function refileOutdatedClinics(db: Database): Promise<void> {
  const outdated = await db.selectFrom("clinics").select("id").where("filed_under", "<", SCHEMA_VERSION).execute();
  for (const { id } of outdated) await db.transaction().execute((transaction) => refileClinic(transaction, id));
}
