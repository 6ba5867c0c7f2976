import { randomBytes } from "node:crypto";
import { inFours, randomCode, readCode } from "@equine/domain/common/codes";
import { newId } from "@equine/domain/common/ids";
import { refuse } from "@equine/domain/common/refusal";
import { DAY_MS } from "@equine/domain/common/time";
import { isFreeRole, mayGrant, type Rights } from "@equine/domain/model/roles";
import type { Account, NewInvitation } from "@equine/domain/team/requests";
import { fingerprint } from "../accounts/secrets";
import { type Actor, changeClinic } from "../data/clinicTransaction";
import { currentGrant } from "../data/grants";
import { nowOf, type Services } from "../services";
import { addMember, grantable, setRights } from "./memberships";

const VALID_DAYS = 7;
const CODE_LENGTH = 12;

export function invite(services: Services, actor: Actor, wanted: Rights): Promise<NewInvitation> {
  return changeClinic(services, actor, async (transaction) => {
    const rights = JSON.stringify(await grantable(transaction, wanted));
    const code = randomCode(CODE_LENGTH, randomBytes);
    const expiresAt = nowOf(services, VALID_DAYS * DAY_MS);
    await transaction.db
      .insertInto("invitations")
      .values({
        id: newId(),
        clinic_id: actor.clinicId,
        code_hash: fingerprint(code),
        rights,
        created_by: actor.user.id,
        expires_at: expiresAt,
      })
      .execute();
    return { code: inFours(code), link: `${services.publicUrl()}/app/join/${inFours(code)}`, expiresAt };
  });
}

/** Uses up an invitation and returns its clinic's id. A free user who is invited again gains the new horses. */
export async function acceptInvitation(services: Services, user: Account, typed: string): Promise<string> {
  const invalid = () => refuse("invalid_code", "code");
  const invitation =
    (await services.db
      .selectFrom("invitations")
      .selectAll()
      .where("code_hash", "=", fingerprint(readCode(typed)))
      .where("expires_at", ">", nowOf(services))
      .executeTakeFirst()) ?? invalid();
  const clinicId = invitation.clinic_id;
  const rights = JSON.parse(invitation.rights) as Rights;

  await changeClinic(services, { clinicId, user, as: { userId: user.id, ...rights } }, async (transaction) => {
    const { db, read } = transaction;
    const unused = await db
      .deleteFrom("invitations")
      .where("id", "=", invitation.id)
      .returning("id")
      .executeTakeFirst();
    // An invitation is valid only while its sender still has the rights to grant what it offers.
    const sender = await currentGrant(db, clinicId, invitation.created_by);
    if (!unused || !sender || !mayGrant(sender.viewer, rights)) invalid();

    const membership = (await read.list("membership")).find(({ userId }) => userId === user.id);
    if (!membership) return addMember(transaction, user, rights);
    if (!isFreeRole(rights.role) || membership.role !== rights.role || membership.clientId !== rights.clientId)
      refuse("already_a_member", "code");
    await setRights(transaction, membership, { ...rights, horseIds: [...membership.horseIds, ...rights.horseIds] });
  });
  return clinicId;
}
