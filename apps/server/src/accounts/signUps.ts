import { readCode } from "@equine/domain/common/codes";
import { refuse } from "@equine/domain/common/refusal";
import { nowOf, type Services } from "../services";
import { fingerprint } from "./secrets";

/** On a closed server only the first account, and those that hold a live invitation, may be made. */
export async function requireWelcome(services: Services, invitationCode = ""): Promise<void> {
  const { db, settings } = services;
  if (settings.SIGN_UPS === "open" || !(await db.selectFrom("users").select("id").limit(1).executeTakeFirst())) return;
  const invitation = await db
    .selectFrom("invitations")
    .select("id")
    .where("code_hash", "=", fingerprint(readCode(invitationCode)))
    .where("expires_at", ">", nowOf(services))
    .executeTakeFirst();
  if (!invitation) refuse("sign_ups_closed");
}
