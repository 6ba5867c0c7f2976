import { boardsByHorse, changeRow } from "@equine/domain/sharing/feeding/board";

export async function addFeedRow(turn) {
  const horse = await turn.horse();
  const to = { meal: turn.dice.pick(["morning", "night"]), feed: turn.text, amount: "1 kg" };
  await turn.save(`adds "${to.feed}" to ${horse.name}'s feeding`, (read) => changeRow(read, horse.id, { to }));
}

export async function changeFeedRow(turn) {
  const horse = await turn.horse();
  const from = turn.dice.pick((await boardsByHorse(turn.read)).get(horse.id)?.rows ?? []);
  const to = turn.dice.oneIn(3) ? undefined : { ...from, amount: turn.text };
  await turn.save(`sets "${from.feed}" in ${horse.name}'s feeding to ${to?.amount ?? "nothing"}`, (read) =>
    changeRow(read, horse.id, { from, to }),
  );
}
