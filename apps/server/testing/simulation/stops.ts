import { horseGroup } from "@equine/domain/model/groups";
import { stopsOf } from "@equine/domain/schedule/stops";

export const namesOf = (horses) => horses.map(({ name }) => name).join(" and ");

/** A stop in one of these states, and what to call it. */
export async function stopThatIs({ read, dice }, ...statuses) {
  const horses = await read.list("horse");
  const histories = await Promise.all(horses.map(({ id }) => read.list("appointment", horseGroup(id))));
  const stops = stopsOf(histories.flat()).filter(({ status }) => statuses.includes(status));
  const { stop } = dice.pick(stops.map((each) => ({ id: each.visitId, stop: each })));
  const seen = horses.filter(({ id }) => stop.appointments.some(({ horseId }) => horseId === id));
  return { stop, name: `the stop of ${stop.start.slice(0, 10)} for ${namesOf(seen)}` };
}
