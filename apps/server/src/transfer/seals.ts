// Devices hold a signature of each invoice, so that a restored server can trust the copies that they give back.
import { createPrivateKey, createPublicKey, type JsonWebKey, sign, verify } from "node:crypto";
import type { Row } from "@equine/domain/model/declaration";
import type { StagedChange } from "@equine/domain/model/staging";
import type { ClinicReader } from "../data/clinicReader";
import type { Database } from "../database/tables";

declare module "../database/tables" {
  interface Tables {
    /** One row: the installation's Ed25519 key, as a JWK. */
    seal_keys: { private_key: string };
  }
}

const sealKey = async (db: Database) =>
  JSON.parse((await db.selectFrom("seal_keys").selectAll().executeTakeFirstOrThrow()).private_key) as JsonWebKey;

export const publicSealKey = async (db: Database): Promise<string> => (await sealKey(db)).x!;

export const sealMatches = (json: string, seal: string, x: string): boolean =>
  verify(
    null,
    Buffer.from(json),
    createPublicKey({ key: { kty: "OKP", crv: "Ed25519", x }, format: "jwk" }),
    Buffer.from(seal, "base64"),
  );

/** A fresh seal for each invoice among these changes. */
export async function sealsFor(
  db: Database,
  stored: ClinicReader,
  changes: readonly StagedChange[],
): Promise<StagedChange[]> {
  const invoices = changes.flatMap(({ entity, next }) => (entity === "invoice" && next ? [next] : []));
  if (invoices.length === 0) return [];
  const key = createPrivateKey({ key: await sealKey(db), format: "jwk" });
  const entity = "invoiceSeal";
  await stored.prefetch(invoices.map(({ id }) => ({ entity, id })));
  return Promise.all(
    invoices.map(async (invoice) => {
      const { id, clinicId, authorId, date } = invoice;
      const seal = sign(null, Buffer.from(JSON.stringify(invoice)), key).toString("base64");
      const next: Row = { id, clinicId, authorId, date, seal };
      return { entity, id, previous: await stored.get(entity, id), next };
    }),
  );
}
