// Devices hold a signature of each invoice and tax record, so that a restored server can trust the copies that they give back.
import { createPrivateKey, createPublicKey, type JsonWebKey, sign, verify } from "node:crypto";
import type { StagedChange } from "@equine/domain/engine/staging";
import type { Row } from "@equine/domain/model/declaration";
import type { UnrestrictedReader } from "../data/unrestrictedReader";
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

/** What is signed ahead of each entity's JSON, so that one cannot pass for the other. */
const PREFIXES = { invoice: "", taxRecord: "taxRecord" };
export type Sealed = keyof typeof PREFIXES;

export const sealMatches = (entity: Sealed, json: string, seal: string, x: string): boolean =>
  verify(
    null,
    Buffer.from(PREFIXES[entity] + json),
    createPublicKey({ key: { kty: "OKP", crv: "Ed25519", x }, format: "jwk" }),
    Buffer.from(seal, "base64"),
  );

/** A fresh seal for each invoice and tax record among these changes. */
export async function sealsFor(
  changes: readonly StagedChange[],
  db: Database,
  stored: UnrestrictedReader,
): Promise<StagedChange[]> {
  const sealed = changes.filter(({ entity, next }) => entity in PREFIXES && next);
  if (sealed.length === 0) return [];
  const key = createPrivateKey({ key: await sealKey(db), format: "jwk" });
  const entity = "invoiceSeal";
  await stored.prefetch(sealed.map(({ id }) => ({ entity, id })));
  return Promise.all(
    sealed.map(async (change) => {
      const { id, clinicId, authorId, date } = change.next!;
      const signed = Buffer.from(PREFIXES[change.entity as Sealed] + JSON.stringify(change.next));
      const seal = sign(null, signed, key).toString("base64");
      const next: Row = { id, clinicId, authorId, date, seal };
      return { entity, id, previous: await stored.findAnywhere(entity, id), next };
    }),
  );
}
