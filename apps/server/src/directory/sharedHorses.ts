import { toggled, unique } from "@equine/domain/common/lists";
import { dayOf } from "@equine/domain/common/time";
import { handoverBetween, seesHorseAfter } from "@equine/domain/directory/ownerAccess";
import { ownerHistoryOf } from "@equine/domain/directory/ownerHistory";
import type { StagedChange } from "@equine/domain/engine/staging";
import { MERGEABLE } from "@equine/domain/model/merging";
import type { Rights } from "@equine/domain/model/roles";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { setRights } from "../team/memberships";

/** Changes members' rights, and those that unused invitations would give. `revise` returns nothing to leave them. */
export async function reviseRights(
  transaction: ClinicTransaction,
  revise: (rights: Rights & { id?: string }) => Rights | undefined,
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

/** The horses whose owners this transaction may have changed. A merge renames them, and moves access by itself. */
function horsesTouchedBy(changes: readonly StagedChange[]): string[] {
  const isMerge = changes.some(
    ({ entity, previous, next }) =>
      entity === "recordMerge" && !previous && MERGEABLE.some((kind) => kind === next?.entity),
  );
  if (isMerge) return [];
  const ids = changes.flatMap(({ entity, id, previous, next }) => {
    if (entity === "horse") return previous?.clientId && previous.clientId !== next?.clientId ? id : [];
    const isOwnership = entity === "lifeEvent" || (entity === "ownershipShare" && previous);
    return isOwnership ? (((next ?? previous)?.horseId as string | undefined) ?? []) : [];
  });
  return unique(ids);
}

/** Gives each horse that changed hands in this transaction to its owners, and takes it from those with no part in it. */
export async function followOwners(transaction: ClinicTransaction): Promise<void> {
  const { read, stored, now } = transaction;
  for (const horseId of horsesTouchedBy(read.changes)) {
    const [before, after] = [await ownerHistoryOf(stored, horseId), await ownerHistoryOf(read, horseId)];
    const handover = after && handoverBetween(before, after, dayOf(now, (await transaction.clinic()).timeZone));
    if (!handover) continue;
    const membershipIds: string[] = [];
    await reviseRights(transaction, (rights) => {
      const sees = seesHorseAfter(handover, rights);
      if (sees === rights.horseIds.includes(horseId)) return undefined;
      if (!sees && rights.id) membershipIds.push(rights.id);
      return { ...rights, horseIds: toggled(rights.horseIds, horseId) };
    });
    const { recorded, formerOwnerIds: ownerIds } = handover;
    if (!recorded) continue;
    // Staged with no audit entry of its own, since each membership's change has one.
    const next = { ...recorded, endedAccess: { ownerIds, membershipIds } };
    read.stage({ entity: "lifeEvent", id: recorded.id, previous: recorded, next });
  }
}
