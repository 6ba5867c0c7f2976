import { expect, test } from "vitest";
import { practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import { update } from "../../model/writes";
import { correctDose } from "../giving/correcting";
import { giveMedicines } from "../giving/giving";
import { REPORTS } from "../reports/byKind";
import { receivePacks } from "./receiving";

async function receive({ practice, productId }, pack) {
  await practice.save(receivePacks(practice, { productId, qty: "1", ...pack }, practice.now));
  return (await practice.list("kitItem")).find(({ batch }) => batch === pack.batch);
}

test("six horses take the 2 doses of the first batch and 4 of the next to expire in that vehicle", async () => {
  const { practice, productId, give, home } = await practiceWithKit({ item: { qty: 2, expiry: "2027-06-30" } });
  for (const pack of [
    { batch: "LATER", expiry: "2029-01-31" },
    { batch: "NEXT", expiry: "2028-01-31" },
    { batch: "EXPIRED", expiry: "2027-01-31" },
    { batch: "ELSEWHERE", expiry: "2027-07-31", vehicle: "Furgoneta" },
  ])
    await practice.add("kitItem", { productId, qty: 20, ...pack });
  const horseIds = [];
  for (const name of "ABCDEF") horseIds.push((await practice.add("horse", { name, ...home })).id);
  expect(await outcomeOf(give({ qty: "7" }, horseIds))).toBe("not_enough_stock");
  await give({ qty: "1" }, horseIds);
  const left = Object.fromEntries((await practice.list("kitItem")).map(({ batch, qty }) => [batch, qty]));
  expect(left).toEqual({ L1: 0, NEXT: 16, LATER: 20, EXPIRED: 20, ELSEWHERE: 20 });
});

test("half of a 20.00 box is handed over at 10.00, whatever later boxes cost", async () => {
  const kit = await practiceWithKit({ product: { packCost: "20.00" } });
  const { practice, ofHorse } = kit;
  await practice.save([update("product", await practice.get("product", kit.productId), { packCost: "30.00" })]);
  const dearer = await receive(kit, { batch: "L2" });
  await kit.give({ qty: "50", handedOver: true });
  expect(await ofHorse("serviceLine")).toMatchObject([{ unitPrice: "10.00" }]);
  await practice.save(correctDose(practice, (await ofHorse("treatment"))[0], { kitItemId: dearer.id }));
  expect(await ofHorse("serviceLine")).toMatchObject([{ unitPrice: "15.00" }]);
});

test("a 50 ml vial of a product that usually comes in 100 has its own size and cost", async () => {
  const kit = await practiceWithKit();
  const small = await receive(kit, { batch: "S", qty: "2", packSize: "50", packCost: "18" });
  expect(small.qty).toBe(100);
  await kit.give({ kitItemId: small.id, qty: "25", handedOver: true });
  expect(await kit.ofHorse("serviceLine")).toMatchObject([{ unitPrice: "9.00" }]);
  expect(await kit.ofHorse("prescription")).toMatchObject([{ medicines: [{ packSize: 50 }] }]);
});

test("a narcotic's dose from before its receipt asks for the receipt's date, so the book is never below zero", async () => {
  const kit = await practiceWithKit({ product: { narcotic: true, packSize: 10 }, item: { qty: 0 } });
  const { practice, horseId } = kit;
  expect(await outcomeOf(receive(kit, { batch: "N1", date: "2027-04-25" }))).toBe("future_date");
  const give = ({ id: kitItemId }, receivedOn) =>
    practice.save(
      giveMedicines(practice, {
        horseIds: [horseId],
        at: "2027-04-22T10:00:00.000Z",
        uses: [{ kitItemId, qty: "4", receivedOn }],
      }),
    );
  const today = await receive(kit, { batch: "N1", date: "2027-04-24" });
  expect([await outcomeOf(give(today)), await outcomeOf(give(today, "2027-04-23"))]).toEqual(
    Array(2).fill("received_later"),
  );
  await give(today, "2027-04-22");
  const { rows } = await REPORTS.narcotics(practice, { from: "2027-04-01", to: "2027-04-30", language: "en" });
  expect(rows.map((row) => row.at(-1))).toEqual([0, 10, 6]);
  expect(await outcomeOf(give(await receive(kit, { batch: "N2", date: "2027-04-22" })))).toBe("accepted");
});
