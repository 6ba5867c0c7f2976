import { newId } from "@equine/domain/common/ids";
import { sortBy } from "@equine/domain/common/lists";
import { refuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import { retiredIds, withIdsReplaced } from "@equine/domain/model/merging";
import { mayGrant, type Rights, tidyRights } from "@equine/domain/model/roles";
import { create, remove, update } from "@equine/domain/model/writes";
import type { Account, MembershipSummary } from "@equine/domain/team/requests";
import type { ClinicTransaction } from "../data/clinicTransaction";
import { viewerOfGrant } from "../data/grants";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database } from "../database/tables";

type Membership = Stored<"membership">;

export async function membershipsOf(db: Database, userId: string): Promise<MembershipSummary[]> {
  const grants = await db
    .selectFrom("grants")
    .selectAll()
    .where("user_id", "=", userId)
    .where("current", "=", 1)
    .execute();
  const found = await Promise.all(
    grants.map(async (grant) => {
      const clinic = await new UnrestrictedReader(
        db,
        grant.clinic_id,
        "Lists the names of the caller's own clinics",
      ).get("clinic", grant.clinic_id);
      const rights = tidyRights(viewerOfGrant(grant));
      return clinic
        ? [{ id: grant.membership_id, clinicId: clinic.id, clinicName: clinic.name, sample: clinic.sample, ...rights }]
        : [];
    }),
  );
  return sortBy(found.flat(), ({ sample, clinicName }) => `${Number(sample)}${clinicName}`);
}

/** The grant is what requests are checked against. The membership record beside it is what devices show. */
async function replaceGrant(
  transaction: ClinicTransaction,
  user_id: string,
  next?: { membershipId: string; rights: Rights },
): Promise<void> {
  const { db, clinicId: clinic_id } = transaction;
  await db
    .updateTable("grants")
    .set({ current: 0 })
    .where((is) => is.and({ clinic_id, user_id }))
    .execute();
  if (!next) return;
  const grant = {
    version: transaction.nextVersion(),
    membership_id: next.membershipId,
    rights: JSON.stringify(next.rights),
    current: 1,
  };
  await db
    .insertInto("grants")
    .values({ clinic_id, user_id, ...grant })
    .execute();
}

/** Tidies rights that the acting user wants to hand out, and refuses them if they are not theirs to give. */
export async function grantable({ viewer, read, stored }: ClinicTransaction, wanted: Rights) {
  // The screen that sent this may not have heard of a merge yet.
  const rights = tidyRights(withIdsReplaced(wanted, await retiredIds(read)));
  if (!mayGrant(viewer, rights)) refuse("grant_exceeds_own");
  await stored.prefetch(rights.horseIds.map((id) => ({ entity: "horse", id })));
  // A horse that was deleted after it was shared must not block every later change to the member.
  for (const id of rights.horseIds) if (!(await stored.find("horse", id))) refuse("missing_reference", "horseIds");
  if (rights.clientId && !(await read.get("client", rights.clientId))) refuse("missing_reference", "clientId");
  return rights;
}

export async function addMember(
  transaction: ClinicTransaction,
  { id: userId, displayName, email }: Account,
  wanted: Rights,
): Promise<void> {
  const [membershipId, rights] = [newId(), tidyRights(wanted)];
  await replaceGrant(transaction, userId, { membershipId, rights });
  await transaction.writeTrusted([create("membership", { id: membershipId, userId, displayName, email, ...rights })]);
}

async function requireAnotherVet({ read }: ClinicTransaction, leaving: Membership): Promise<void> {
  const others = (await read.list("membership")).filter(({ id, invented }) => id !== leaving.id && !invented);
  if (leaving.role === "vet" && !others.some(({ role }) => role === "vet")) refuse("last_vet");
}

export async function setRights(transaction: ClinicTransaction, membership: Membership, wanted: Rights): Promise<void> {
  const rights = tidyRights(wanted);
  if (rights.role !== "vet") await requireAnotherVet(transaction, membership);
  if (!membership.invented) await replaceGrant(transaction, membership.userId, { membershipId: membership.id, rights });
  await transaction.writeTrusted([update("membership", membership, rights)]);
}

export async function removeMember(transaction: ClinicTransaction, membership: Membership): Promise<void> {
  await requireAnotherVet(transaction, membership);
  await replaceGrant(transaction, membership.userId);
  await transaction.writeTrusted([remove("membership", membership)]);
}
