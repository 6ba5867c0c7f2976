import { addDays } from "@equine/domain/common/time";
import { create, remove, update } from "@equine/domain/model/writes";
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

export async function sellHorse(turn) {
  const { dice, read, today } = turn;
  const horse = await turn.horse();
  const buyers = dice.oneIn(4) ? [] : dice.some(await read.list("client")).slice(0, 2);
  const owners = buyers.map(({ id }) => ({ clientId: id, percent: 100 / buyers.length }));
  const date = addDays(today, -dice.roll(3));
  const to = buyers.map(({ name }) => name).join(" and ") || "a stranger";
  await turn.save(`sells ${horse.name} to ${to} on ${date}`, () => [
    create("lifeEvent", { horseId: horse.id, kind: "horseSold", date, owners }),
  ]);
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
