import { tidyRights } from "@equine/domain/model/roles";
import type { Database, Tables } from "../database/tables";
import { nowOf, type Services } from "../services";
import { type Actor, ClinicTransaction, lockClinic } from "./clinicTransaction";

/** The author of a change that no user asked for. Records need a user's id, so it borrows that of the clinic's founder. */
export const unattended = ({ id, created_by }: Pick<Tables["clinics"], "id" | "created_by">): Actor => ({
  clinicId: id,
  user: { id: created_by, displayName: "—", email: "" },
});

/** Changes a clinic with a vet's rights, inside a database transaction that the caller holds and may share between clinics. */
export async function asServer<T>(
  services: Pick<Services, "subjects" | "time">,
  db: Database,
  { clinicId, user }: Actor,
  work: (transaction: ClinicTransaction) => Promise<T>,
): Promise<T> {
  const viewer = { userId: user.id, ...tidyRights({ role: "vet", permissions: [], horseIds: [] }) };
  const counter = await lockClinic(db, clinicId);
  const transaction = new ClinicTransaction(db, services.subjects, counter, user, viewer, nowOf(services));
  const result = await work(transaction);
  await transaction.finish();
  return result;
}
