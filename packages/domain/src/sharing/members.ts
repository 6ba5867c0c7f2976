import type { Reader } from "../model/rules";

/** Copied into records, because owners, grooms and riders cannot read other people's memberships. */
export const memberName = async (read: Reader, userId: string): Promise<string | undefined> =>
  (await read.list("membership")).find((member) => member.userId === userId)?.displayName;
