import { groupBy, unique } from "@equine/domain/common/lists";
import { ignoring } from "@equine/sync/reporting";
import { endOfPrefix, type Value } from "@equine/sync/storage";
import { dequal } from "dequal";
import { type DBSchema, openDB } from "idb";
import type * as phone from "./deviceStorage";

interface Schema extends DBSchema {
  entries: { key: string; value: Value };
}

const LONG_RUN = 20;

const under = (prefix: string) => IDBKeyRange.bound(prefix, endOfPrefix(prefix));

/** One IndexedDB database per store. */
export const openStorage: typeof phone.openStorage = async (name) => {
  const db = await openDB<Schema>(name, 1, { upgrade: (fresh) => void fresh.createObjectStore("entries") });
  let persisting: Promise<boolean> | undefined;

  return {
    read: (key) => db.get("entries", key),
    keys: (prefix) => db.getAllKeys("entries", under(prefix)),
    async entries(prefix) {
      const { store } = db.transaction("entries");
      const [keys, values] = await Promise.all([store.getAllKeys(under(prefix)), store.getAll(under(prefix))]);
      return keys.map((key, at) => [key, values[at]!]);
    },
    async write({ put = [], remove = [], guard, repeatable }) {
      // Unless asked, a browser that is short of space may evict the store, unsent work and all.
      persisting ??= navigator.storage?.persist?.();
      const transaction = db.transaction("entries", "readwrite", { durability: repeatable ? "relaxed" : "strict" });
      const { store, done } = transaction;
      const quietly = (request: Promise<unknown>) =>
        void request.catch(ignoring("Failures reach the caller through `done`, once."));
      quietly(done);
      if (guard && (await store.get(guard[0])) !== guard[1]) return false;
      const removals: (string | IDBKeyRange)[] = [];
      for (const keys of groupBy(remove, (key) => key[0]).values()) {
        // A sent queue is a run of neighbouring keys, and one request removes it far sooner than a thousand.
        const run = unique(keys).sort();
        const range = IDBKeyRange.bound(run[0], run.at(-1));
        const isRun = run.length > LONG_RUN && dequal(await store.getAllKeys(range, run.length + 1), run);
        removals.push(...(isRun ? [range] : run));
      }
      try {
        for (const removal of removals) quietly(store.delete(removal));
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
