import type { Storage } from "@equine/sync/storage";
import { openStorage } from "./deviceStorage";
import type * as phone from "./tokenVault";

// A browser has no secure store. What guards the token is the security policy, which lets no other host's script run.
let opened: Storage | undefined;
const vault = async () => (opened ??= await openStorage("equine-tokens"));

export const tokenVault: typeof phone.tokenVault = {
  read: async (userId) => ((await (await vault()).read(userId)) as string | undefined) ?? null,
  keep: async (userId, token) => void (await (await vault()).write({ put: [[userId, token]] })),
  forget: async (userId) => void (await (await vault()).write({ remove: [userId] })),
};
