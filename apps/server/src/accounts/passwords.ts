import { refuse } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import type { Language } from "@equine/domain/language/phrases";
import { fill } from "@equine/domain/language/wording";
import type { Account } from "@equine/domain/team/requests";
import { nowOf, type Services } from "../services";
import { fingerprint, hashPassword, newToken, passwordMatches } from "./secrets";
import { countAttempt, limitFailures } from "./throttle";

const RESET_MINUTES = 60;

const MAIL = {
  subject: ["Elige una contraseña nueva", "Choose a new password"],
  text: [
    "Para elegir una contraseña nueva en Equine Veterinary Clinic, abre este enlace antes de una hora:\n\n{{link}}\n\nSi no lo has pedido tú, no hagas nada: tu contraseña sigue igual.",
    "To choose a new password for Equine Veterinary Clinic, open this link within an hour:\n\n{{link}}\n\nIf you did not ask for it, do nothing: your password stays as it is.",
  ],
} as const;

const userWith = ({ db }: Services, email: string) =>
  db.selectFrom("users").select(["id", "password_hash"]).where("email", "=", email).executeTakeFirst();

/** The user's id if the password is theirs. An unknown email takes as long as a wrong password. */
export async function authenticate(services: Services, email: string, password: string): Promise<string | undefined> {
  const user = await userWith(services, email);
  if (user) return (await passwordMatches(password, user.password_hash)) ? user.id : undefined;
  await hashPassword(password, services.passwordCost);
  return undefined;
}

/** For acts that a borrowed or stolen phone must not be enough for. `field` is the one to blame. */
export const confirmPassword = (services: Services, user: Account, password: string, field: string): Promise<void> =>
  limitFailures(services, { [`password of ${user.id}`]: 10 }, async () => {
    if (!(await authenticate(services, user.email, password))) refuse("wrong_password", field);
  });

/** Also signs out every other device and voids any recovery link: whoever knew the old password is shut out. */
export async function setPassword(
  services: Services,
  userId: string,
  password: string,
  keepSessionId = "",
): Promise<void> {
  const password_hash = await hashPassword(password, services.passwordCost);
  await services.db.transaction().execute(async (db) => {
    await db.updateTable("users").set({ password_hash }).where("id", "=", userId).execute();
    await db.deleteFrom("sessions").where("user_id", "=", userId).where("id", "!=", keepSessionId).execute();
    await db.deleteFrom("password_resets").where("user_id", "=", userId).execute();
  });
}

/** A single-use link, or nothing if there is no such account. */
export async function recoveryLink(services: Services, email: string): Promise<string | undefined> {
  const user = await userWith(services, email);
  if (!user) return undefined;
  const code = newToken();
  const expires_at = nowOf(services, RESET_MINUTES * MINUTE_MS);
  await services.db
    .insertInto("password_resets")
    .values({ code_hash: fingerprint(code), user_id: user.id, expires_at })
    .execute();
  return `${services.publicUrl()}/app/new-password/${code}`;
}

export async function mailRecoveryLink(services: Services, email: string, language: Language): Promise<void> {
  const link = (await countAttempt(services, { [`recovery of ${email}`]: 3 })) && (await recoveryLink(services, email));
  if (link)
    await services.mailer?.send({
      to: email,
      subject: fill(MAIL.subject, language),
      text: fill(MAIL.text, language, { link }),
    });
}

/** Uses up a recovery code, given alone or as its link, and returns whose it was. */
export async function redeemRecovery(services: Services, codeOrLink: string): Promise<string> {
  const reset = await services.db
    .deleteFrom("password_resets")
    .where("code_hash", "=", fingerprint(codeOrLink.split("/").at(-1) ?? ""))
    .where("expires_at", ">", nowOf(services))
    .returning("user_id")
    .executeTakeFirst();
  return reset?.user_id ?? refuse("invalid_code", "code");
}
