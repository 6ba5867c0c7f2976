import type { Kysely } from "kysely";

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable("jobs")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("clinic_id", "text", (column) => column.notNull().references("clinics.id").onDelete("cascade"))
    .addColumn("user_id", "text", (column) => column.notNull())
    .addColumn("status", "text", (column) => column.notNull())
    .addColumn("parts", "integer", (column) => column.notNull())
    .addColumn("touched_at", "text", (column) => column.notNull())
    .execute();
  await schema.createIndex("jobs_by_age").on("jobs").column("touched_at").execute();
  await schema.createIndex("jobs_by_clinic").on("jobs").column("clinic_id").execute();
  await schema
    .createTable("import_marks")
    .addColumn("clinic_id", "text", (column) => column.notNull().references("clinics.id").onDelete("cascade"))
    .addColumn("mark", "text", (column) => column.notNull())
    .addColumn("record_id", "text", (column) => column.notNull())
    .addPrimaryKeyConstraint("import_marks_key", ["clinic_id", "mark", "record_id"])
    .execute();
}
