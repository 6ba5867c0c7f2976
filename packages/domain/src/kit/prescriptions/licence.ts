import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";

/** Article 39.3: two digits for the province and five for the vet. "41/987" is read as 4100987. */
export function readLicence(typed: string): string | undefined {
  const [, province, own] = /^(\d\d)(?:[\s/-]+|(?=\d{5}$))(\d{1,5})$/.exec(typed.trim()) ?? [];
  return own && province + own.padStart(5, "0");
}

/** A licence is personal. The number in the clinic's details is that of the vet who created the clinic. */
export async function licenceOf(read: Reader, clinic: Stored<"clinic">, vetId: string): Promise<string | undefined> {
  const own = (await read.list("prescriber")).find(({ userId }) => userId === vetId)?.licenceNo;
  const typed = own ?? (clinic.authorId === vetId ? clinic.licenceNo : undefined);
  return typed && (readLicence(typed) ?? typed);
}
