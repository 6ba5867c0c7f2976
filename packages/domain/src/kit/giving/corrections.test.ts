import { expect, test } from "vitest";
import { practiceWithKit } from "../../../testing/kit";
import { outcomeOf } from "../../../testing/practice";
import { remove, update } from "../../model/writes";
import { prescribedGroup } from "../groups";
import { amendMedicine } from "../prescriptions/prescribing";
import { unreportedAntibiotics } from "../reports/unreported";
import { receivePacks } from "../stock/receiving";
import { correctCount } from "../stock/stock";

const change = async ({ practice }, entity, id, patch) =>
  practice.save([update(entity, await practice.get(entity, id), patch)]);

test("a withdrawal period typed on one horse's draft completes the rest of the yard's", async () => {
  const kit = await practiceWithKit({ product: { withdrawalDays: null } });
  const { practice, ofHorse, horseId } = kit;
  const second = await practice.add("horse", { name: "Duquesa", ...kit.home });
  await kit.give({}, [second.id, horseId]);
  const drafts = () => practice.list("prescription", prescribedGroup("2027-04"));
  await practice.save(amendMedicine(practice, (await drafts())[0], 0, { withdrawalDays: "7" }));
  expect((await drafts()).map(({ medicines }) => medicines[0].withdrawalDays)).toEqual([7, 7]);
  expect(await ofHorse("treatment")).toMatchObject([{ withdrawalDays: 7 }]);
});

test("a product found to be an antibiotic brings its doses into the report, where they then stay", async () => {
  const kit = await practiceWithKit();
  await kit.give({});
  await change(kit, "product", kit.productId, { antibioticClass: "ema_d" });
  const [draft] = await unreportedAntibiotics(kit.practice);
  expect(await outcomeOf(kit.practice.save([remove("prescription", draft)]))).toBe("in_use");
});

test("a corrected batch number reaches other vehicles and doses, and the old number is free for its real packs", async () => {
  const kit = await practiceWithKit();
  const { practice, productId, ofHorse } = kit;
  const receive = (batch) =>
    practice.save(receivePacks(practice, { productId, batch, expiry: "2029-01-31", qty: "1" }));
  const stock = async () =>
    (await practice.list("kitItem")).map(({ batch, vehicle = "", qty }) => `${batch} ${vehicle} ${qty}`).sort();
  await receive("T1");
  const typo = (await practice.list("kitItem")).find(({ batch }) => batch === "T1");
  await kit.move("transfer_out", 40, { kitItemId: typo.id, vehicle: "Furgoneta" });
  await kit.give({ kitItemId: (await practice.list("kitItem")).find(({ vehicle }) => vehicle).id });
  await change(kit, "kitItem", typo.id, { batch: "T7" });
  await receive("T1");
  await receive("T7");
  expect(await stock()).toEqual(["L1  100", "T1  100", "T7  160", "T7 Furgoneta 30"]);
  expect(await ofHorse("treatment")).toMatchObject([{ batch: "T7" }]);
  expect(await ofHorse("prescription")).toMatchObject([{ medicines: [{ batch: "T7" }] }]);
});

test("two phones that find the same difference in a count apply it once", async () => {
  const { practice, kitItemId, stock } = await practiceWithKit();
  const seen = await practice.get("kitItem", kitItemId);
  await practice.save(correctCount(seen, 120));
  await practice.save(correctCount(seen, 120));
  expect(await stock()).toBe(120);
  const workedOut = practice.add("kitMovement", { kitItemId, reason: "count_up", qty: 20, timesCounted: 0 });
  expect(await outcomeOf(workedOut)).toBe("counted_meanwhile");
  await practice.save(correctCount(await practice.get("kitItem", kitItemId), 110));
  expect(await stock()).toBe(110);
});
