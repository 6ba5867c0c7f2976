import type { Instant } from "@equine/domain/common/time";
import { tidyRights } from "@equine/domain/team/roles";
import type { Database } from "../database/tables";
import { type Actor, ClinicTransaction, lockClinic } from "./clinicTransaction";

/** Changes a clinic with a vet's rights, inside a database transaction that the caller holds and may share between clinics. */
export async function asServer<T>(
  db: Database,
  { clinicId, user }: Actor,
  now: Instant,
  work: (transaction: ClinicTransaction) => Promise<T>,
): Promise<T> {
  const viewer = { userId: user.id, ...tidyRights({ role: "vet", permissions: [], horseIds: [] }) };
  const transaction = new ClinicTransaction(db, await lockClinic(db, clinicId), user, viewer, now);
  const result = await work(transaction);
  await transaction.finish();
  return result;
}
