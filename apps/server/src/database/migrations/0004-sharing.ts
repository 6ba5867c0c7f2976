import type { Kysely } from "kysely";

export const up = ({ schema }: Kysely<unknown>): Promise<void> =>
  schema
    .createTable("subscriptions")
    .addColumn("user_id", "text", (column) => column.notNull().primaryKey().references("users.id").onDelete("cascade"))
    .addColumn("plan", "text", (column) => column.notNull())
    .addColumn("ends_at", "text", (column) => column.notNull())
    .execute();
