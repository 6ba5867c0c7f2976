import type { Row } from "@equine/domain/model/declaration";
import type { Database } from "../database/tables";
import { termOf } from "../sharing/subscriptions";
import { clinicsEverOf } from "../data/grants";
import { membershipsOf } from "../team/memberships";
import { holding } from "./scrubbing";

/** The records of this entity whose `field` names the user, in every clinic that they were ever in. */
async function recordsAbout(
  db: Database,
  userId: string,
  entity: "route" | "prescriber" | "refusedAct",
  field: string,
) {
  const records: Row[] = [];
  for (const clinic_id of await clinicsEverOf(db, userId)) {
    const rows = await db
      .selectFrom("records")
      .select("data")
      .where((is) => is.and({ clinic_id, entity }))
      .where(holding("data", `"${field}":"${userId}"`))
      .execute();
    for (const { data } of rows) records.push(JSON.parse(data!) as Row);
  }
  return records;
}

/** What the server holds about a user, as opposed to the work that they recorded for a clinic. */
export const accountData = async (db: Database, id: string) => ({
  account: await db
    .selectFrom("users")
    .select(["id", "email", "display_name as displayName", "phone", "created_at as createdAt"])
    .where("id", "=", id)
    .executeTakeFirst(),
  devices: await db
    .selectFrom("sessions")
    .select(["label", "last_seen_at as lastSeenAt"])
    .where("user_id", "=", id)
    .execute(),
  subscription: await termOf(db, id),
  memberships: await membershipsOf(db, id),
  prescriberDetails: await recordsAbout(db, id, "prescriber", "userId"),
  refusedChanges: await recordsAbout(db, id, "refusedAct", "userId"),
  rides: await recordsAbout(db, id, "route", "riderId"),
});
