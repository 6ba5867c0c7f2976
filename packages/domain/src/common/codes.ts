import { tidied } from "./typedText";

/** No 0, 1, I, L, O or U, which are misread on paper and on the phone. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ";
const UNBIASED_BELOW = 256 - (256 % ALPHABET.length);

/** A code for people to type, at 4.9 bits a character. `randomBytes` must be cryptographically random. */
export function randomCode(length: number, randomBytes: (count: number) => Uint8Array): string {
  let code = "";
  while (code.length < length) {
    for (const byte of randomBytes(length)) if (byte < UNBIASED_BELOW) code += ALPHABET[byte % ALPHABET.length];
  }
  return code.slice(0, length);
}

/** The code in what was typed or pasted: any letter case, with dashes or spaces, or at the end of a link. */
export const readCode = (typed: string): string =>
  (tidied(typed).split("/").at(-1) ?? "").replace(/[\s-]/g, "").toUpperCase();

export const inFours = (code: string): string => code.replace(/(.{4})(?=.)/g, "$1-");
