import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("deletions")
    .addColumn("clinic_id", "text", (column) => column.notNull().references("clinics.id").onDelete("cascade"))
    .addColumn("record_key", "text", (column) => column.notNull())
    .addColumn("records", "text", (column) => column.notNull())
    .addColumn("deleted_at", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("deletions_key", ["clinic_id", "record_key"])
    .execute();
  await schema.createIndex("deletions_by_age").on("deletions").columns(["clinic_id", "deleted_at"]).execute();
}
