import type { Account } from "@equine/domain/team/requests";
import { KEPT_BY_LAW } from "@equine/domain/transfer/retention";
import { disconnectDevices } from "../accounts/sessions";
import { asServer } from "../data/asServer";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { clinicsEverOf } from "../data/grants";
import type { Services } from "../services";
import { removeMember } from "../team/memberships";
import { forgetUser, recordErasure } from "./scrubbing";

/** True when the clinic should go too: nobody is left in it, and it holds nothing that must be kept. */
async function leaveClinic(transaction: ClinicTransaction): Promise<boolean> {
  const { db, read, user, clinicId } = transaction;
  const members = await read.list("membership");
  const own = members.find(({ userId }) => userId === user.id);
  if (own && (await transaction.clinic()).sample && (await transaction.clinic()).authorId === user.id) return true;
  if (own && members.length > 1) await removeMember(transaction, own);
  else if (own) {
    const kept = await db
      .selectFrom("records")
      .select("id")
      .where("clinic_id", "=", clinicId)
      .where("entity", "in", KEPT_BY_LAW)
      .where("data", "is not", null)
      .limit(1)
      .execute();
    if (kept.length === 0) return true;
    read.stage({ entity: "membership", id: own.id, previous: own, next: undefined });
  }

  await forgetUser(transaction, user.id);
  await recordErasure(transaction, { id: user.id });
  return false;
}

/** Deletes an account and takes its name out of every clinic that it was ever in, all at once or not at all. */
export async function eraseAccount(services: Services, user: Account): Promise<void> {
  const emptied = await services.db.transaction().execute(async (db) => {
    const gone: string[] = [];
    for (const clinicId of await clinicsEverOf(db, user.id)) {
      if (!(await asServer(services, db, { clinicId, user }, leaveClinic))) continue;
      await db.deleteFrom("clinics").where("id", "=", clinicId).execute();
      gone.push(clinicId);
    }
    await disconnectDevices(db, user.id);
    await db.deleteFrom("users").where("id", "=", user.id).execute();
    return gone;
  });
  for (const clinicId of emptied) await services.files.removeFolder(clinicId);
}
