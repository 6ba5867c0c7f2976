import { newId } from "@equine/domain/common/ids";
import { MINUTE_MS } from "@equine/domain/common/time";
import type { Account } from "@equine/domain/team/requests";
import Bowser from "bowser";
import { nowOf, type Services } from "../services";
import { fingerprint, newToken } from "./secrets";

const SEEN_PRECISION_MS = 10 * MINUTE_MS;

export interface Session {
  sessionId: string;
  user: Account;
}

/** "Chrome · Android", for the list of devices. The phone app names itself instead. */
export function deviceLabel(headers: Record<string, string | string[] | undefined>): string {
  const named = headers["x-device-name"];
  if (typeof named === "string") return named.slice(0, 80);
  const { browser, os } = Bowser.parse(String(headers["user-agent"] || "unknown").slice(0, 400));
  return [browser.name, os.name].filter(Boolean).join(" · ").slice(0, 80);
}

/** Sessions do not expire: a vet who has been out of signal for weeks must not be locked out in a stable. */
export async function openSession(services: Services, userId: string, label: string): Promise<{ token: string }> {
  const token = newToken();
  await services.db
    .insertInto("sessions")
    .values({ id: newId(), token_hash: fingerprint(token), user_id: userId, label, last_seen_at: nowOf(services) })
    .execute();
  return { token };
}

export async function findSession(services: Services, token: string): Promise<Session | undefined> {
  const { db } = services;
  const found = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select(["sessions.id", "user_id", "last_seen_at", "display_name", "email"])
    .where("token_hash", "=", fingerprint(token))
    .executeTakeFirst();
  if (!found) return undefined;
  if (found.last_seen_at < nowOf(services, -SEEN_PRECISION_MS)) {
    await db
      .updateTable("sessions")
      .set({ last_seen_at: nowOf(services) })
      .where("id", "=", found.id)
      .execute();
  }
  return { sessionId: found.id, user: { id: found.user_id, displayName: found.display_name, email: found.email } };
}

export async function closeSession({ db }: Services, userId: string, sessionId: string): Promise<void> {
  await db.deleteFrom("sessions").where("user_id", "=", userId).where("id", "=", sessionId).execute();
}
