import type { Rights, Viewer } from "@equine/domain/model/roles";
import type { Database, Tables } from "../database/tables";

export const viewerOfGrant = ({ user_id, rights }: Tables["grants"]): Viewer => ({
  userId: user_id,
  ...(JSON.parse(rights) as Rights),
});

const grantsOf = (db: Database, clinicId: string, userId: string) =>
  db.selectFrom("grants").selectAll().where("clinic_id", "=", clinicId).where("user_id", "=", userId);

export async function currentGrant(db: Database, clinicId: string, userId: string) {
  const grant = await grantsOf(db, clinicId, userId).where("current", "=", 1).executeTakeFirst();
  return grant && { viewer: viewerOfGrant(grant), version: grant.version, membershipId: grant.membership_id };
}

/** Every set of rights that the user was given at or after that version of the clinic's counter. */
export const viewersSince = async (
  db: Database,
  clinicId: string,
  userId: string,
  version: number,
): Promise<Viewer[]> =>
  (await grantsOf(db, clinicId, userId).where("version", ">=", version).execute()).map(viewerOfGrant);

/** The user's clinics, past and present, in a fixed order so that two callers who lock them all cannot deadlock. */
export async function clinicsEverOf(db: Database, userId: string): Promise<string[]> {
  const grants = db.selectFrom("grants").select("clinic_id").distinct().where("user_id", "=", userId);
  return (await grants.orderBy("clinic_id").execute()).map(({ clinic_id }) => clinic_id);
}
