import { newId } from "@equine/domain/common/ids";
import type { Instant } from "@equine/domain/common/time";
import { create, update } from "@equine/domain/model/writes";
import { asServer } from "../data/asServer";
import type { Database } from "../database/tables";
import { nowOf, type Services } from "../services";
import { publicSealKey } from "../transfer/seals";

/** The same, inside a transaction that the caller holds. */
export async function markClinicsRestored(db: Database, at: Instant): Promise<number> {
  const clinics = await db.selectFrom("clinics").select(["id", "created_by"]).orderBy("id").execute();
  const sealKey = await publicSealKey(db);
  for (const { id, created_by } of clinics) {
    await asServer(
      db,
      { clinicId: id, user: { id: created_by, displayName: "—", email: "" } },
      at,
      async (transaction) => {
        await db.updateTable("clinics").set({ epoch: newId() }).where("id", "=", id).execute();
        await transaction.writeTrusted([
          update("clinic", await transaction.clinic(), { invoicingHeld: true }),
          create("restoration", { at, sealKey }),
        ]);
      },
    );
  }
  return clinics.length;
}

/**
 * Call it after putting back an older copy of the database. Devices then resend what the copy lacks and download
 * afresh, and no clinic issues an invoice until its vet has confirmed the last number.
 */
export const markRestored = (services: Services): Promise<number> =>
  services.db.transaction().execute((db) => markClinicsRestored(db, nowOf(services)));
