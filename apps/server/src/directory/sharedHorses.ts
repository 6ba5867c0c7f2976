import { changesOwners, losesAccess } from "@equine/domain/directory/life";
import type { Stored } from "@equine/domain/model/entities";
import type { Rights } from "@equine/domain/model/roles";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { setRights } from "../team/memberships";

/** Changes members' rights, and those that unused invitations would give. `revise` returns nothing to leave them. */
export async function reviseRights(
  transaction: ClinicTransaction,
  revise: (rights: Rights) => Rights | undefined,
): Promise<void> {
  const { db, read, clinicId } = transaction;
  for (const membership of await read.list("membership")) {
    const revised = revise(membership);
    if (revised) await setRights(transaction, membership, revised);
  }
  for (const { id, rights } of await db
    .selectFrom("invitations")
    .selectAll()
    .where("clinic_id", "=", clinicId)
    .execute()) {
    const revised = revise(JSON.parse(rights) as Rights);
    if (revised)
      await db
        .updateTable("invitations")
        .set({ rights: JSON.stringify(revised) })
        .where("id", "=", id)
        .execute();
  }
}

/** Takes each horse that changed hands in this transaction away from those who no longer have a part in it. */
export async function endSellersAccess(transaction: ClinicTransaction): Promise<void> {
  for (const { entity, previous, next } of transaction.read.changes) {
    if (entity !== "lifeEvent" || previous || !next) continue;
    const event = next as Stored<"lifeEvent">;
    if (!changesOwners(event)) continue;
    await reviseRights(transaction, (rights) =>
      rights.horseIds.includes(event.horseId) && losesAccess(event, rights)
        ? { ...rights, horseIds: rights.horseIds.filter((id) => id !== event.horseId) }
        : undefined,
    );
  }
}
