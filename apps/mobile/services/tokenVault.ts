import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const keyOf = (userId: string) => `token.${userId}`;

export const tokenVault = {
  read: (userId: string) => getItemAsync(keyOf(userId)),
  keep: (userId: string, token: string) =>
    setItemAsync(keyOf(userId), token, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  forget: (userId: string) => deleteItemAsync(keyOf(userId)),
};
