import { endOfPrefix, type Value } from "@equine/sync/storage";
import { type DBSchema, openDB } from "idb";
import type * as phone from "./deviceStorage";

interface Schema extends DBSchema {
  entries: { key: string; value: Value };
}

const under = (prefix: string) => IDBKeyRange.bound(prefix, endOfPrefix(prefix));

/** One IndexedDB database per store. */
export const openStorage: typeof phone.openStorage = async (name) => {
  const db = await openDB<Schema>(name, 1, { upgrade: (fresh) => void fresh.createObjectStore("entries") });
  // Unless asked, a browser that is short of space may evict the store, unsent work and all.
  void navigator.storage?.persist?.();

  return {
    read: (key) => db.get("entries", key),
    keys: (prefix) => db.getAllKeys("entries", under(prefix)),
    async entries(prefix) {
      const { store } = db.transaction("entries");
      const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
      return keys.map((key, at) => [key, values[at]!]);
    },
    async write({ put = [], remove = [], guard }) {
      const transaction = db.transaction("entries", "readwrite", { durability: "strict" });
      const { store, done } = transaction;
      // Failures reach the caller through `done`, once.
      const quietly = (request: Promise<unknown>) => void request.catch(() => undefined);
      quietly(done);
      if (guard && (await store.get(guard[0])) !== guard[1]) return false;
      try {
        for (const key of remove) quietly(store.delete(key));
        for (const [key, value] of put) quietly(store.put(value, key));
      } catch (error) {
        // A request that throws does not abort its transaction, which would store half of the batch.
        transaction.abort();
        throw error;
      }
      await done;
      return true;
    },
  };
};
