import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

/** With r = 8 and p = 3, one of OWASP's equivalent scrypt settings; it needs 32 MB a hash where the usual one needs 128. */
export const PASSWORD_COST = 2 ** 15;
const BLOCK_SIZE = 8;
const PARALLELISM = 3;

function derive(password: string, salt: Buffer, N: number, r: number, p: number): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    // Phones and laptops may send "ñ" as one code point or as two.
    scrypt(password.normalize("NFKC"), salt, 32, { N, r, p, maxmem: 256 * N * r + 2 ** 20 }, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomBytes(16);
  const key = await derive(password, salt, cost, BLOCK_SIZE, PARALLELISM);
  return ["scrypt", cost, BLOCK_SIZE, PARALLELISM, salt.toString("base64"), key.toString("base64")].join("$");
}

export async function passwordMatches(password: string, hash: string): Promise<boolean> {
  const [, N, r, p, salt = "", key = ""] = hash.split("$");
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, "base64"), Number(N), Number(r), Number(p)),
    Buffer.from(key, "base64"),
  );
}

export const newToken = (): string => randomBytes(32).toString("base64url");

/** Tokens and codes are random, so a fast hash is enough to make a stolen database useless. */
export const fingerprint = (secret: string): string => createHash("sha256").update(secret).digest("hex");
