import { refuse } from "../common/refusal";

const SIGNATURES = [
  ["image/jpeg", /^\xff\xd8\xff/],
  ["image/png", /^\x89PNG/],
  ["image/webp", /^RIFF[^]{4}WEBP/],
  ["application/pdf", /^%PDF-/],
] as const;

/** A file's type by its first bytes, so that one with a misleading name is refused while the user is still there. */
export function typeOfFile(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([, signature]) => signature.test(start))?.[0] ?? refuse("unsupported_file");
}

export const isPicture = (type: string): boolean => type.startsWith("image/");
