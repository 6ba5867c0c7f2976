import { correctDose, undoDose } from "@equine/domain/kit/giving/correcting";
import { lineIdOf } from "@equine/domain/kit/giving/dose";
import { giveMedicines } from "@equine/domain/kit/giving/giving";
import { isVoidable, voidPrescription } from "@equine/domain/kit/prescriptions/prescriptions";
import { receivePacks } from "@equine/domain/kit/stock/receiving";
import { correctCount } from "@equine/domain/kit/stock/stock";
import { restore, update } from "@equine/domain/model/writes";
import { namesOf } from "../stops";

export { invoice } from "./billing";

export async function giveDose(turn) {
  const { dice, read } = turn;
  const [horses, item] = [dice.some(await read.list("horse")), dice.pick(await read.list("kitItem"))];
  const use = {
    kitItemId: item.id,
    qty: dice.pick(["0.6", "2", "12"]),
    handedOver: dice.oneIn(6),
    exclusionSigned: true,
    series: turn.series,
  };
  const what = `${use.handedOver ? "hands over" : "gives"} ${use.qty} of ${item.drug} to ${namesOf(horses)}`;
  await turn.record(what, () =>
    giveMedicines(read, { horseIds: horses.map(({ id }) => id), at: turn.now, uses: [use] }),
  );
}

export async function startCourse(turn) {
  const { dice, read } = turn;
  const [horse, item] = [await turn.horse(), dice.pick(await read.list("kitItem"))];
  const [qty, everyHours, days] = [dice.pick(["0.5", "2"]), dice.pick(["12", "24"]), dice.pick(["2", "3"])];
  const use = { kitItemId: item.id, qty, everyHours, days, exclusionSigned: true, series: turn.series };
  await turn.record(`starts ${horse.name} on ${qty} of ${item.drug} every ${everyHours} hours for ${days} days`, () =>
    giveMedicines(read, { horseIds: [horse.id], at: turn.now, uses: [use] }),
  );
}

const doseOf = ({ qty, drug }, horse) => `${horse.name}'s ${qty} of ${drug}`;

export async function correctTheDose(turn) {
  const [treatment, horse] = await turn.ofAnyHorse("treatment");
  const [other, item] = [await turn.horse(), turn.dice.pick(await turn.read.list("kitItem"))];
  const qty = turn.dice.pick(["1.2", "5", "20"]);
  const [to, correction] = turn.dice.pick([
    treatment.everyHours ? ["four days", { courseDays: "4" }] : [qty, { qty }],
    [other.name, { horseId: other.id, exclusionSigned: true }],
    [`${item.drug} ${item.batch}`, { kitItemId: item.id, exclusionSigned: true }],
  ]);
  await turn.save(`corrects ${doseOf(treatment, horse)} to ${to}`, (read) => correctDose(read, treatment, correction));
}

export async function correctTheDosesLine(turn) {
  const [treatment, horse] = await turn.ofAnyHorse("treatment");
  const [line] = await turn.ofAnyHorse("serviceLine", ({ id }) => id === lineIdOf(treatment.id));
  await turn.save(`sets the line of ${doseOf(treatment, horse)} to 3`, () => [update("serviceLine", line, { qty: 3 })]);
}

export async function undoTheDose(turn) {
  const [treatment, horse] = await turn.ofAnyHorse("treatment");
  await turn.save(`undoes ${doseOf(treatment, horse)}`, () => undoDose(treatment));
  await turn.perhapsUndo(() => [restore("treatment", treatment)]);
}

/** With a number from a platform, a prescription needs none of the details that this clinic lacks. */
export async function issuePrescription(turn) {
  const [draft, horse] = await turn.ofAnyHorse("prescription", ({ status }) => status === "draft");
  await turn.save(`issues ${horse.name}'s prescription of ${draft.medicines[0].drug}`, () => [
    update("prescription", draft, { status: "issued", externalRef: "R-1" }),
  ]);
}

export async function voidThePrescription(turn) {
  const [issued, horse] = await turn.ofAnyHorse("prescription", isVoidable);
  await turn.save(`voids ${horse.name}'s prescription of ${issued.medicines[0].drug}`, () => [
    voidPrescription(issued, turn.today),
  ]);
}

export async function count(turn) {
  const item = turn.dice.pick(await turn.read.list("kitItem"));
  const counted = turn.dice.pick([item.qty, 4, 25]);
  await turn.save(`counts ${counted} of ${item.drug} ${item.batch}`, () => correctCount(item, counted));
}

export async function receive(turn) {
  const [product, batch] = [turn.dice.pick(await turn.read.list("product")), turn.dice.pick(["L1", "L2"])];
  await turn.save(`receives a pack of ${product.name} ${batch}`, (read) =>
    receivePacks(read, { productId: product.id, batch, qty: "1" }),
  );
}
