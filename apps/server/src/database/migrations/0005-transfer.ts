import { generateKeyPairSync } from "node:crypto";
import type { Kysely } from "kysely";

export async function up(db: Kysely<{ seal_keys: { private_key: string } }>): Promise<void> {
  await db.schema
    .createTable("seal_keys")
    .addColumn("private_key", "text", (column) => column.notNull().primaryKey())
    .execute();
  // Made before any data, so that even the first backup holds it.
  const { privateKey } = generateKeyPairSync("ed25519");
  await db
    .insertInto("seal_keys")
    .values({ private_key: JSON.stringify(privateKey.export({ format: "jwk" })) })
    .execute();
}
