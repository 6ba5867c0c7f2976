import { type Kysely, sql } from "kysely";

/** A verification code comes with no clinic, and every other index on records starts with one. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex("records_by_document_code")
    .on("records")
    .column("id")
    .where(sql.ref("entity"), "=", "documentCode")
    .execute();
}
