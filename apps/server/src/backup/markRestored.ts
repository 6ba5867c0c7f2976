import { newId } from "@equine/domain/common/ids";
import { create, update } from "@equine/domain/model/writes";
import { asServer, unattended } from "../data/asServer";
import type { Database } from "../database/tables";
import { nowOf, type Services } from "../services";
import { publicSealKey } from "../transfer/seals";

/** Does the work of `markRestored` inside a transaction that the caller holds. */
export async function markClinicsRestored(
  services: Pick<Services, "subjects" | "time">,
  db: Database,
): Promise<number> {
  const clinics = await db.selectFrom("clinics").select(["id", "created_by"]).orderBy("id").execute();
  const at = nowOf(services);
  const sealKey = await publicSealKey(db);
  for (const { id, created_by } of clinics) {
    await asServer(services, db, unattended({ id, created_by }), async (transaction) => {
      await db.updateTable("clinics").set({ epoch: newId() }).where("id", "=", id).execute();
      await transaction.writeTrusted([
        update("clinic", await transaction.clinic(), { invoicingHeld: true }),
        create("restoration", { at, sealKey }),
      ]);
    });
  }
  return clinics.length;
}

/**
 * Call it after putting back an older copy of the database. Devices then resend what the copy lacks and download
 * afresh, and no clinic issues an invoice until its vet has confirmed the last number.
 */
export const markRestored = (services: Services): Promise<number> =>
  services.db.transaction().execute((db) => markClinicsRestored(services, db));
