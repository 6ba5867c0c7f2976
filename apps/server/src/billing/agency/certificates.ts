import {
  createCipheriv,
  createDecipheriv,
  createPrivateKey,
  hkdfSync,
  randomBytes,
  X509Certificate,
} from "node:crypto";
import { refuse } from "@equine/domain/common/refusal";
import { type Day, toInstant } from "@equine/domain/common/time";

/** As PEM. */
export interface Identity {
  key: string;
  cert: string;
}

/** Spanish authorities' files often use ciphers that OpenSSL 3 no longer opens, which node-forge does. */
export async function openCertificate(
  base64: string,
  password: string,
): Promise<Identity & { holder: string; until: Day }> {
  const { asn1, pkcs12, pki, util } = (await import("node-forge")).default;
  try {
    const file = pkcs12.pkcs12FromAsn1(asn1.fromDer(util.decode64(base64)), password);
    const bags = file.safeContents.flatMap(({ safeBags }) => safeBags);
    const key = pki.privateKeyToPem(bags.find((bag) => bag.key)!.key!);
    const chain = bags.flatMap(({ cert }) => (cert ? new X509Certificate(pki.certificateToPem(cert)) : []));
    const own = chain.find((certificate) => certificate.checkPrivateKey(createPrivateKey(key)))!;
    return {
      key,
      cert: [own, ...chain.filter((other) => other !== own)].join("\n"),
      holder: /^CN=(.*)$/m.exec(own.subject)?.[1] ?? own.subject,
      until: toInstant(Date.parse(own.validTo)).slice(0, 10),
    };
  } catch {
    return refuse("unreadable_certificate", "certificate");
  }
}

/** Each clinic has its own key, so a sealed certificate is no use in another clinic's row. */
const keyFor = (secret: string, clinicId: string) =>
  Buffer.from(hkdfSync("sha256", secret, clinicId, "certificate", 32));

export function seal({ key, cert }: Identity, secret: string, clinicId: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv("aes-256-gcm", keyFor(secret, clinicId), nonce);
  const body = Buffer.concat([cipher.update(JSON.stringify({ key, cert })), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), body]).toString("base64");
}

/** Decrypts a clinic's certificate. Returns nothing if the server's secret has changed since it was stored. */
export function unseal(sealed: string, secret: string, clinicId: string): Identity | undefined {
  const bytes = Buffer.from(sealed, "base64");
  try {
    const decipher = createDecipheriv("aes-256-gcm", keyFor(secret, clinicId), bytes.subarray(0, 12));
    decipher.setAuthTag(bytes.subarray(12, 28));
    return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString()) as Identity;
  } catch {
    return undefined;
  }
}
