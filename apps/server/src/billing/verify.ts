import { ledgerOf } from "@equine/domain/billing/agency/records";
import { type ChainReport, verifyChains } from "@equine/domain/billing/verification";
import { refuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import { ClinicReader } from "../data/clinicReader";
import type { Database } from "../database/tables";

async function everyRecord<E extends "invoice" | "taxRecord">(db: Database, clinicId: string, entity: E) {
  const rows = await db
    .selectFrom("records")
    .select("data")
    .where("clinic_id", "=", clinicId)
    .where("entity", "=", entity)
    .execute();
  return rows.flatMap(({ data }) => (data ? (JSON.parse(data) as Stored<E>) : []));
}

/** Reads under the clinic's lock, so that an invoice issued meanwhile is not taken for a break. */
export async function verifyClinic(database: Database, clinicId: string): Promise<ChainReport & { name: string }> {
  const held = await database.transaction().execute(async (db) => {
    await db.updateTable("clinics").set({ id: clinicId }).where("id", "=", clinicId).execute();
    const read = new ClinicReader(db, clinicId);
    const clinic = (await read.get("clinic", clinicId)) ?? refuse("not_found");
    const [invoices, records] = [
      await everyRecord(db, clinicId, "invoice"),
      await everyRecord(db, clinicId, "taxRecord"),
    ];
    return [clinic, await ledgerOf(read), invoices, records] as const;
  });
  return { name: held[0].name, ...verifyChains(...held) };
}
