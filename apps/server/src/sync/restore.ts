import { newId } from "@equine/domain/common/ids";
import { update } from "@equine/domain/model/writes";
import { tidyRights } from "@equine/domain/team/roles";
import { changeClinic } from "../data/clinicTransaction";
import type { Services } from "../services";

/**
 * Call it after putting back an older copy of the database. Devices then resend what the copy lacks and download
 * afresh, and no clinic issues an invoice until its vet has confirmed the last number.
 */
export async function markRestored(services: Services): Promise<number> {
  const clinics = await services.db.selectFrom("clinics").select(["id", "created_by"]).execute();
  for (const { id, created_by } of clinics) {
    const user = { id: created_by, displayName: "", email: "" };
    const as = { userId: created_by, ...tidyRights({ role: "vet", permissions: [], horseIds: [] }) };
    await changeClinic(services, { clinicId: id, user, as }, async (transaction) => {
      await transaction.db.updateTable("clinics").set({ epoch: newId() }).where("id", "=", id).execute();
      await transaction.writeTrusted([update("clinic", await transaction.clinic(), { invoicingHeld: true })]);
    });
  }
  return clinics.length;
}
