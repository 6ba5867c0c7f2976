import { addDays } from "@equine/domain/common/time";
import { remove, restore } from "@equine/domain/model/writes";
import { cancelStop, reinstateStop, saveStop } from "@equine/domain/schedule/booking";
import { bookDueProtocols } from "@equine/domain/schedule/protocols/autoBooking";
import { applyProtocol } from "@equine/domain/schedule/protocols/protocolEntry";
import { daysLater, moveStops } from "@equine/domain/schedule/rescheduling";
import { TIME_ZONE } from "../clinic";
import { namesOf, stopThatIs } from "../stops";

export async function book(turn) {
  const horses = turn.dice.some(await turn.read.list("horse"));
  const booking = {
    horseIds: horses.map(({ id }) => id),
    day: addDays(turn.today, turn.dice.roll(2)),
    time: "17:00",
    plannedItemIds: [turn.itemId("fluTetanus")],
  };
  await turn.save(`books a vaccination for ${namesOf(horses)} on ${booking.day}`, (read) =>
    saveStop(read, undefined, booking, booking, TIME_ZONE),
  );
}

export async function moveStop(turn) {
  const { stop, name } = await stopThatIs(turn, "scheduled");
  const start = daysLater(stop.start, turn.dice.pick([1, 30]), TIME_ZONE);
  await turn.save(`moves ${name} to ${start.slice(0, 10)}`, (read) => moveStops(read, [{ stop, start }]));
}

export async function cancelOrReinstate(turn) {
  const { stop, name } = await stopThatIs(turn, "scheduled", "cancelled");
  if (stop.status === "scheduled") await turn.save(`cancels ${name}`, () => cancelStop(stop));
  else await turn.save(`reinstates ${name}`, (read) => reinstateStop(read, stop));
}

export async function giveProtocol(turn) {
  const horses = turn.dice.some(await turn.read.list("horse"));
  const [protocolKey, day] = [
    turn.dice.pick(["influenza", "deworming"]),
    addDays(turn.today, -turn.dice.pick([5, 360])),
  ];
  const input = { horseIds: horses.map(({ id }) => id), protocolKey, stage: "upToDate", day };
  await turn.save(`gives ${namesOf(horses)} a protocol for ${protocolKey}, last done on ${day}`, async (read) =>
    applyProtocol(read, await turn.clinic(), input, turn.today),
  );
}

export async function deleteProtocol(turn) {
  const [protocol, horse] = await turn.ofAnyHorse("protocol");
  await turn.save(`deletes ${horse.name}'s protocol for ${protocol.disease ?? protocol.kind}`, () => [
    remove("protocol", protocol),
  ]);
  await turn.perhapsUndo(() => [restore("protocol", protocol)]);
}

export async function bookWhatIsDue(turn) {
  await turn.save("books what is due", async (read) => bookDueProtocols(read, await turn.clinic(), turn.today));
}
