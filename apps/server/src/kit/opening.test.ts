import { randomUUID } from "node:crypto";
import { stockByProduct } from "@equine/domain/kit/stock/stock";
import { ClinicStore } from "@equine/sync/clinicStore";
import { expect, test } from "vitest";
import { MemoryStorage } from "../../../../packages/sync/testing/memoryStorage";

const viewer = { userId: randomUUID(), role: "vet", permissions: [], horseIds: [] };

/** Bytes stand in for time, which is too noisy to assert on. */
async function bytesReadToOpen(movements) {
  const options = { clinicId: randomUUID(), viewer, storage: new MemoryStorage() };
  const pulled = (entity, data) => ({ entity, id: data.id, data });
  const changes = Array.from({ length: movements / 20 }, (_, at) => [
    pulled("kitItem", { id: `b${at}`, drug: `Producto ${at % 25}`, qty: at < 25 ? 81 : 0 }),
    ...Array.from({ length: 20 }, (_, use) =>
      pulled("kitMovement", { id: `m${at}-${use}`, kitItemId: `b${at}`, qty: 1 }),
    ),
  ]).flat();
  const { state } = await ClinicStore.open(options);
  await state.commit([state.replica.append(changes, 1)]);

  const store = await ClinicStore.open(options);
  let bytes = 0;
  const entries = options.storage.entries.bind(options.storage);
  options.storage.entries = async (prefix) => {
    const found = await entries(prefix);
    bytes += JSON.stringify(found).length;
    return found;
  };
  expect(await stockByProduct(store, "2027-04-24")).toHaveLength(25);
  return bytes;
}

test("a device reads as much to open the kit after 50,000 movements as after 500", async () => {
  const few = await bytesReadToOpen(500);
  expect(few).toBeGreaterThan(1000);
  expect(await bytesReadToOpen(50_000)).toBe(few);
});
