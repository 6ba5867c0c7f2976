import { newId } from "@equine/domain/common/ids";
import { chunks } from "@equine/domain/common/lists";
import { Refusal, refuse } from "@equine/domain/common/refusal";
import { MINUTE_MS } from "@equine/domain/common/time";
import type { Account } from "@equine/domain/team/requests";
import Bowser from "bowser";
import { ROWS_PER_STATEMENT } from "../database/connect";
import type { Database } from "../database/tables";
import { nowOf, type Services } from "../services";
import { fingerprint, newToken } from "./secrets";

const SEEN_PRECISION_MS = 10 * MINUTE_MS;

export interface Session {
  sessionId: string;
  user: Account;
  /** Its user has disconnected it. It may only hand in its unsent work, which is kept for review. */
  disconnected?: true;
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

/**
 * The session of a device that was disconnected, for a route that lets it hand in work. Any other call is refused with
 * the reason after `signed_out`, which tells the app to erase its copy.
 */
export async function disconnectedSession({ db }: Services, token: string, mayHandIn: boolean): Promise<Session> {
  const sessionId = fingerprint(token);
  const found = await db
    .selectFrom("disconnections")
    .leftJoin("users", "users.id", "disconnections.user_id")
    .select(["users.id", "display_name", "email"])
    .where("token_hash", "=", sessionId)
    .executeTakeFirst();
  const { id, display_name: displayName, email } = found ?? refuse("signed_out");
  if (!id || !displayName || !email) throw new Refusal({ code: "signed_out" }, { code: "account_deleted" });
  if (!mayHandIn) throw new Refusal({ code: "signed_out" }, { code: "device_disconnected" });
  return { sessionId, user: { id, displayName, email }, disconnected: true };
}

export async function closeSession({ db }: Services, { sessionId, disconnected }: Session): Promise<void> {
  if (disconnected) await db.deleteFrom("disconnections").where("token_hash", "=", sessionId).execute();
  else await db.deleteFrom("sessions").where("id", "=", sessionId).execute();
}

/** Ends one of the user's sessions, or all of them, and has each device erase its copy when it next calls. */
export async function disconnectDevices(db: Database, userId: string, sessionId?: string): Promise<void> {
  const ended = await db
    .deleteFrom("sessions")
    .where("user_id", "=", userId)
    .$if(sessionId !== undefined, (query) => query.where("id", "=", sessionId!))
    .returning(["token_hash", "user_id"])
    .execute();
  for (const batch of chunks(ended, ROWS_PER_STATEMENT)) await db.insertInto("disconnections").values(batch).execute();
}
