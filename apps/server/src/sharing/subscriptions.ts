// The simulated subscription. It is kept here and not on a device, so that it binds every device and script alike.
import type { Instant } from "@equine/domain/common/time";
import { type Plan, purchased, type Term, trialFrom } from "@equine/domain/sharing/subscription/billing";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import type { Database, Tables } from "../database/tables";
import { nowOf, type Services } from "../services";
import { viewerOfGrant } from "../data/grants";

declare module "../database/tables" {
  interface Tables {
    subscriptions: { user_id: string; plan: Term["plan"]; ends_at: string };
  }
}

export const termOf = (db: Database, userId: string): Promise<Term | undefined> =>
  db.selectFrom("subscriptions").select(["plan", "ends_at as endsAt"]).where("user_id", "=", userId).executeTakeFirst();

const inserting = (db: Database, userId: string, { plan, endsAt }: Term) =>
  db.insertInto("subscriptions").values({ user_id: userId, plan, ends_at: endsAt });

export async function startTrial(db: Database, userId: string, now: Instant): Promise<void> {
  await inserting(db, userId, trialFrom(now))
    .onConflict((clash) => clash.column("user_id").doNothing())
    .execute();
}

export async function purchase(db: Database, userId: string, plan: Plan, now: Instant): Promise<void> {
  const term = purchased(await termOf(db, userId), plan, now);
  await inserting(db, userId, term)
    .onConflict((clash) => clash.column("user_id").doUpdateSet({ plan, ends_at: term.endsAt }))
    .execute();
}

/** A clinic lives on its founder's subscription. Any of its other vets can keep it going with their own. */
export async function hasLapsed(services: Services, { id, created_by }: Tables["clinics"]): Promise<boolean> {
  const { db } = services;
  const now = nowOf(services);
  const term = await termOf(db, created_by);
  if (!term || term.endsAt > now) return false;
  if ((await new UnrestrictedReader(db, id, "Only asks whether the clinic is a sample").get("clinic", id))?.sample)
    return false;
  const subscribers = await db
    .selectFrom("grants")
    .innerJoin("subscriptions", "subscriptions.user_id", "grants.user_id")
    .selectAll("grants")
    .where((is) => is.and({ clinic_id: id, current: 1 }))
    .where("ends_at", ">", now)
    .execute();
  return !subscribers.some((grant) => viewerOfGrant(grant).role === "vet");
}
