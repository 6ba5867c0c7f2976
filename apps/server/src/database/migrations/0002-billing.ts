import type { Kysely } from "kysely";

export const up = ({ schema }: Kysely<unknown>): Promise<void> =>
  schema
    .createTable("tax_senders")
    .addColumn("clinic_id", "text", (column) =>
      column.notNull().primaryKey().references("clinics.id").onDelete("cascade"),
    )
    .addColumn("certificate", "text", (column) => column.notNull())
    .addColumn("next_send_at", "text")
    .addColumn("failures", "integer", (column) => column.notNull())
    .addColumn("unanswered", "text", (column) => column.notNull())
    .execute();
