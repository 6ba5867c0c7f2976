import { faultsInStorage } from "../../apps/server/testing/books";
import { MemoryStorage } from "../../packages/sync/testing/memoryStorage";

/** Runs in the page. For each clinic's store, its state and the records that it has downloaded. */
async function readStores() {
  const result = (request) =>
    new Promise((resolve, reject) =>
      Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
    );
  const stores = [];
  for (const { name } of await indexedDB.databases()) {
    if (!/^equine-[0-9a-f]{8}-/.test(name)) continue;
    const db = await result(indexedDB.open(name));
    const entries = db.transaction("entries").objectStore("entries");
    const records = IDBKeyRange.bound("g/", "g0");
    const [meta, keys, segments] = await Promise.all(
      [entries.get("meta"), entries.getAllKeys(records), entries.getAll(records)].map(result),
    );
    stores.push([["meta", meta], ...keys.map((key, at) => [key, segments[at]])]);
    db.close();
  }
  return stores;
}

/** What is wrong with the books as one browser profile holds them. */
export async function faultsInBrowser(context, serverUrl) {
  let page = context.pages().find((each) => each.url().startsWith(serverUrl));
  if (!page) await (page = await context.newPage()).goto("/manifest.json");
  const faults = [];
  for (const entries of await page.evaluate(readStores))
    faults.push(...(await faultsInStorage(Object.assign(new MemoryStorage(), { data: new Map(entries) }))));
  return faults;
}
