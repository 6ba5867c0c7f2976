import CRC32 from "crc-32";

/** The same for the same records in any order. It finds accidents, not forgeries. */
export function checksumOf(records: Iterable<object>): number {
  let sum = 0;
  for (const record of records) sum = (sum + CRC32.str(JSON.stringify(record))) | 0;
  return sum;
}
