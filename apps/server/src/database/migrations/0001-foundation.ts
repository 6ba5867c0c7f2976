import type { ColumnDefinitionBuilder, Kysely } from "kysely";

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.notNull().unique();
const ofUser = (column: ColumnDefinitionBuilder) => column.notNull().references("users.id").onDelete("cascade");

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const clinicTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn("clinic_id", "text", (column) => column.notNull().references("clinics.id").onDelete("cascade"));
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex(`${table}_by_${columns.join("_")}`)
      .on(table)
      .columns(columns);

  const statements = [
    schema
      .createTable("users")
      .addColumn("id", "text", primary)
      .addColumn("email", "text", unique)
      .addColumn("display_name", "text", required)
      .addColumn("phone", "text")
      .addColumn("password_hash", "text", required)
      .addColumn("created_at", "text", required),
    schema
      .createTable("sessions")
      .addColumn("id", "text", primary)
      .addColumn("token_hash", "text", unique)
      .addColumn("user_id", "text", ofUser)
      .addColumn("label", "text", required)
      .addColumn("last_seen_at", "text", required),
    index("sessions", "user_id"),
    schema
      .createTable("password_resets")
      .addColumn("code_hash", "text", primary)
      .addColumn("user_id", "text", ofUser)
      .addColumn("expires_at", "text", required),
    schema
      .createTable("attempts")
      .addColumn("key", "text", primary)
      .addColumn("count", "integer", required)
      .addColumn("expires_at", "text", required),
    index("attempts", "expires_at"),
    schema
      .createTable("clinics")
      .addColumn("id", "text", primary)
      .addColumn("version", "integer", required)
      .addColumn("epoch", "text", required)
      .addColumn("filed_under", "integer", required)
      .addColumn("refresh_at", "text", required)
      .addColumn("created_by", "text", required),
    index("clinics", "created_by"),
    clinicTable("grants")
      .addColumn("user_id", "text", ofUser)
      .addColumn("version", "integer", required)
      .addColumn("membership_id", "text", required)
      .addColumn("rights", "text", required)
      .addColumn("current", "integer", required)
      .addPrimaryKeyConstraint("grants_key", ["clinic_id", "user_id", "version"]),
    index("grants", "user_id", "current"),
    clinicTable("invitations")
      .addColumn("id", "text", primary)
      .addColumn("code_hash", "text", unique)
      .addColumn("rights", "text", required)
      .addColumn("created_by", "text", ofUser)
      .addColumn("expires_at", "text", required),
    index("invitations", "clinic_id"),
    clinicTable("records")
      .addColumn("entity", "text", required)
      .addColumn("id", "text", required)
      .addColumn("version", "integer", required)
      .addColumn("size", "integer", required)
      .addColumn("place", "text", required)
      .addColumn("reach", "text", required)
      .addColumn("stamps", "text")
      .addColumn("past", "text")
      .addColumn("data", "text")
      .addPrimaryKeyConstraint("records_key", ["clinic_id", "entity", "id"]),
    index("records", "clinic_id", "version"),
    index("records", "clinic_id", "place", "version"),
    clinicTable("record_groups")
      .addColumn("name", "text", required)
      .addColumn("entity", "text", required)
      .addColumn("id", "text", required)
      .addPrimaryKeyConstraint("record_groups_key", ["clinic_id", "name", "entity", "id"]),
    clinicTable("ops")
      .addColumn("user_id", "text", required)
      .addColumn("id", "text", required)
      .addColumn("verdict", "text", required)
      .addPrimaryKeyConstraint("ops_key", ["clinic_id", "user_id", "id"]),
    clinicTable("media")
      .addColumn("id", "text", required)
      .addColumn("type", "text", required)
      .addColumn("size", "integer", required)
      .addColumn("uploaded_by", "text", required)
      .addColumn("created_at", "text", required)
      .addPrimaryKeyConstraint("media_key", ["clinic_id", "id"]),
  ];
  for (const statement of statements) await statement.execute();
}
