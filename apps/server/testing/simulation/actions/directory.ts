import { answerOffer, offeredWork } from "@equine/domain/billing/charges/soldWork";
import { addDays } from "@equine/domain/common/time";
import { create, remove, restore, update } from "@equine/domain/model/writes";
import { TIME_ZONE } from "../clinic";
import { NothingToDo } from "../dice";

export async function addHorse(turn) {
  const client = turn.dice.pick([...(await turn.read.list("client")), undefined]);
  const name = turn.text.replace("text", "Potro");
  await turn.save(`adds ${name}, of ${client?.name ?? "an unknown owner"}`, () => [
    create("horse", { name, clientId: client?.id, sex: "mare" }),
  ]);
}

export async function editHorse(turn) {
  const [horse, field] = [await turn.horse(), turn.dice.pick(["breed", "warnings"])];
  await turn.save(`sets ${horse.name}'s ${field} to "${turn.text}"`, () => [
    update("horse", horse, { [field]: turn.text }),
  ]);
}

export async function deleteHorse(turn) {
  const horse = await turn.horse();
  await turn.save(`deletes ${horse.name}`, () => [remove("horse", horse)]);
}

/** Some buyers, or none, and one of the last few days. */
async function anySale({ dice, read, today }) {
  const buyers = dice.oneIn(4) ? [] : dice.some(await read.list("client")).slice(0, 2);
  const owners = buyers.map(({ id }) => ({ clientId: id, percent: 100 / buyers.length }));
  const date = addDays(today, -dice.roll(3));
  return [{ date, owners }, `to ${buyers.map(({ name }) => name).join(" and ") || "a stranger"} on ${date}`];
}

export async function sellHorse(turn) {
  const [horse, [sale, terms]] = [await turn.horse(), await anySale(turn)];
  await turn.save(`sells ${horse.name} ${terms}`, () => [
    create("lifeEvent", { horseId: horse.id, kind: "horseSold", ...sale }),
  ]);
}

export async function correctSale(turn) {
  const [event, horse] = await turn.ofAnyHorse("lifeEvent", ({ kind }) => kind === "horseSold");
  const [sale, terms] = await anySale(turn);
  await turn.save(`corrects ${horse.name}'s sale: ${terms}`, () => [update("lifeEvent", event, sale)]);
}

export async function undoLifeEvent(turn) {
  const [event, horse] = await turn.ofAnyHorse("lifeEvent");
  await turn.save(`deletes ${horse.name}'s ${event.kind} of ${event.date}`, () => [remove("lifeEvent", event)]);
  await turn.perhapsUndo(() => [restore("lifeEvent", event)]);
}

export async function sayWhoPays(turn) {
  const { horse, work } = turn.dice.pick(await offeredWork(turn.read, TIME_ZONE));
  const passesOn = !turn.dice.oneIn(3);
  await turn.save(
    `${passesOn ? "charges" : "does not charge"} ${horse.name}'s work to its new owners`,
    () => answerOffer(work, passesOn).writes,
  );
}

/** Erasing needs signal too. The owner who looks on stays, so that her phone can be checked at the end. */
export async function eraseClient({ story, dice, read }) {
  const [vet, , , owner] = story.callers;
  const { clientId } = await vet.find("membership", owner.membershipId);
  const client = dice.pick((await read.list("client")).filter(({ id }) => id !== clientId));
  const reply = await vet.call("POST", `/clients/${client.id}/erasure`, {});
  if (reply.status >= 500) throw new Error(`Erasing ${client.name} crashed.`);
  if (reply.status !== 200) throw new NothingToDo();
  story.tell(`${client.name} is erased on the server`);
}

export async function moveOrLoseHorse(turn) {
  const [horse, yard] = [await turn.horse(), turn.dice.pick(await turn.read.list("yard"))];
  const event = turn.dice.oneIn(2) ? { kind: "horseDied" } : { kind: "horseMoved", yardId: yard.id };
  await turn.save(event.yardId ? `moves ${horse.name} to ${yard.name}` : `records ${horse.name}'s death`, () => [
    create("lifeEvent", { horseId: horse.id, date: turn.today, ...event }),
  ]);
}

/** Merging needs signal, and is the vet's to do. */
export async function merge({ story, dice, read }) {
  const entity = dice.pick(["horse", "horse", "client"]);
  const records = await read.list(entity);
  const kept = dice.pick(records);
  const merged = dice.pick(records.filter((record) => record !== kept));
  const reply = await story.callers[0].call("POST", "/merges", { entity, keptId: kept.id, mergedId: merged.id });
  if (reply.status >= 500) throw new Error(`Merging ${merged.name} into ${kept.name} crashed.`);
  if (reply.status !== 200) throw new NothingToDo();
  story.tell(`${merged.name} is merged into ${kept.name} on the server`);
}
