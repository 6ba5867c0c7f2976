import fc from "fast-check";
import { expect, test } from "vitest";
import { practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import { remove, update } from "../../model/writes";
import { batchGroup } from "../groups";
import { productOfCode, receivePacks } from "./receiving";
import { correctCount, signedQty, stockByProduct, sumQty, undoMovement } from "./stock";

test("receiving 10, 20 and 5 and undoing the 5 leaves 30, by one reversing movement", async () => {
  const { practice, move, stock, movements } = await practiceWithKit({ item: { qty: 0 } });
  const [, , five] = [await move("in", 10), await move("in", 20), await move("in", 5)];
  await practice.save([undoMovement(five)]);
  await practice.save([undoMovement(five)]);
  expect(await stock()).toBe(30);
  expect((await movements()).map(signedQty)).toEqual([10, 20, 5, -5]);
  expect(await outcomeOf(move("undo_in", 5, { reversesId: five.id }))).toBe("invalid_value");
});

test("using 0.09 of a pack and undoing it leaves one batch with exactly 1", async () => {
  const { practice, move, stock } = await practiceWithKit({ item: { qty: 1 } });
  const used = await move("use", 0.09);
  expect(await stock()).toBe(0.91);
  await practice.save([undoMovement(used)]);
  expect((await practice.list("kitItem")).map(({ qty }) => qty)).toEqual([1]);
});

test("a use of 3 from 2 is blocked until the count is corrected, and the ledger cannot be edited", async () => {
  const { practice, kitItemId, move, stock } = await practiceWithKit({ item: { qty: 2 } });
  expect(await outcomeOf(move("use", 3))).toBe("not_enough_stock");
  const item = await practice.get("kitItem", kitItemId);
  expect(await outcomeOf(practice.save([update("kitItem", item, { qty: 9 })]))).toBe("unchangeable");
  await practice.save(correctCount(item, 3));
  const used = await move("use", 3);
  expect(await stock()).toBe(0);
  expect(await outcomeOf(practice.save([update("kitMovement", used, { qty: 1 })]))).toBe("unchangeable");
  expect(await outcomeOf(practice.save([remove("kitMovement", used)]))).toBe("unchangeable");
});

test("expiry is judged on the clinic's day of use, and an expired batch can still be wasted", async () => {
  const { move } = await practiceWithKit({ item: { expiry: "2027-04-20" } });
  expect(await outcomeOf(move("use", 1, { at: "2027-04-20T21:59:00Z" }))).toBe("accepted");
  expect(await outcomeOf(move("use", 1, { at: "2027-04-20T22:00:00Z" }))).toBe("batch_expired");
  expect(await outcomeOf(move("handed_over", 1))).toBe("batch_expired");
  expect(await outcomeOf(move("waste", 1))).toBe("accepted");
});

test("an antibiotic needs a batch and a horse", async () => {
  const product = { antibioticClass: "ema_d" };
  const { move, horseId } = await practiceWithKit({ product });
  expect(await outcomeOf(move("use", 1))).toBe("antibiotic_needs_horse");
  expect(await outcomeOf(move("use", 1, { horseId }))).toBe("accepted");
  const bare = await practiceWithKit({ product, item: { batch: null } });
  expect(await outcomeOf(bare.move("use", 1, { horseId: bare.horseId }))).toBe("antibiotic_needs_batch");
});

test("packs join their batch, the code is remembered, and the first to expire is proposed", async () => {
  const { practice, productId } = await practiceWithKit({ product: { minStock: 500 } });
  const receive = (more) =>
    practice.save(receivePacks(practice, { productId, gtin: "1", qty: "1", supplier: "", ...more }));
  await receive({ batch: "SOON", expiry: "2027-05-01" });
  await receive({ batch: "SOON", expiry: "1/5/27", qty: "2" });
  await receive({ batch: "OLD", expiry: "2027-01-01" });
  expect((await productOfCode(practice, "1")).id).toBe(productId);
  expect(await stockByProduct(practice, "2027-04-24")).toMatchObject([
    { usable: 400, low: true, expiring: true, proposed: { batch: "SOON", qty: 300 } },
  ]);
  expect(await outcomeOf(receive({ expiry: "31/02/2028" }))).toBe("invalid_date");
});

test("stock always equals its movements and is never negative", () => {
  const reasons = ["in", "use", "handed_over", "waste", "count_up", "count_down", "transfer_out", "undo"];
  const step = fc.record({
    reason: fc.constantFrom(...reasons),
    qty: fc.integer({ min: 1, max: 30_000 }).map((parts) => parts / 10_000),
    pick: fc.nat(),
    vehicle: fc.constantFrom("Furgoneta", "Coche", undefined),
  });
  const nth = (items, pick) => items[pick % items.length];
  return fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: "max" }), async (steps) => {
      const { practice, move, movements } = await practiceWithKit({ item: { qty: 3 } });
      for (const { reason, qty, pick, vehicle } of steps) {
        const kitItemId = nth(await practice.list("kitItem"), pick).id;
        const undone = nth(await movements(), pick);
        await outcomeOf(
          reason === "undo" ? practice.save([undoMovement(undone)]) : move(reason, qty, { kitItemId, vehicle }),
        );
        const transfers = [];
        for (const item of await practice.list("kitItem")) {
          const ledger = await practice.list("kitMovement", batchGroup(item.id));
          expect(item.qty).toBe(sumQty(ledger.map(signedQty)));
          expect(item.qty).toBeGreaterThanOrEqual(0);
          transfers.push(...ledger.filter((movement) => movement.reason.startsWith("transfer")));
        }
        expect(sumQty(transfers.map(signedQty))).toBe(0);
      }
    }),
    { numRuns: 40 },
  );
});
