import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  // An owner's first download takes their few records out of the clinic's many.
  await schema.createIndex("records_by_clinic_id_reach").on("records").columns(["clinic_id", "reach"]).execute();
  await schema.createIndex("password_resets_by_user_id").on("password_resets").column("user_id").execute();
}
