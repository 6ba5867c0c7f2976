import { unique } from "@equine/domain/common/lists";
import type { EntityName } from "@equine/domain/model/entities";
import { patched } from "@equine/domain/model/writes";
import type { Account } from "@equine/domain/team/requests";
import { KEPT_BY_LAW } from "@equine/domain/transfer/retention";
import { asServer } from "../data/asServer";
import type { ClinicTransaction } from "../data/clinicTransaction";
import type { Services } from "../services";
import { clinicsEverOf } from "../data/grants";
import { removeMember } from "../team/memberships";
import { mentioning, recordErasure, rewrite, scrubAudit } from "./scrubbing";

/**
 * For each entity, the field that names a user, and the patch that removes their details when the account is erased. A
 * ride's figures stay in the horse's record.
 */
const TRACES: Partial<Record<EntityName, [field: string, patch: Record<string, unknown>]>> = {
  auditLog: ["userId", { userName: "—" }],
  refusedAct: ["userId", { userName: "—" }],
  prescriber: ["userId", { displayName: null, taxId: null, licenceNo: null, phone: null, email: null }],
  route: ["riderId", { points: [] }],
  routeSummary: ["riderId", { riderName: null }],
  feedingBoard: ["updatedBy", { updatedByName: null }],
};

async function forgetTraces(transaction: ClinicTransaction): Promise<void> {
  const { id } = transaction.user;
  for (const field of unique(Object.values(TRACES).map(([name]) => name))) {
    for (const { entity, record } of await mentioning(transaction, `"${field}":"${id}"`)) {
      const [name, patch] = TRACES[entity] ?? [];
      if (patch && name === field && record[name] === id) rewrite(transaction, entity, record, patched(record, patch));
    }
  }
}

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

  const held = await db
    .selectFrom("grants")
    .select("membership_id")
    .where("clinic_id", "=", clinicId)
    .where("user_id", "=", user.id)
    .execute();
  for (const id of unique(held.map(({ membership_id }) => membership_id))) await scrubAudit(transaction, id);
  await forgetTraces(transaction);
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
    await db.deleteFrom("users").where("id", "=", user.id).execute();
    return gone;
  });
  for (const clinicId of emptied) await services.files.removeFolder(clinicId);
}
