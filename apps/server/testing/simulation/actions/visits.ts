import { isFeeLine } from "@equine/domain/billing/charges/feeLines";
import { keepBothServices, unsettledTwins } from "@equine/domain/billing/charges/twins";
import { addDays } from "@equine/domain/common/time";
import { remove, restore, update } from "@equine/domain/model/writes";
import { moveEntry } from "@equine/domain/records/entries";
import { correctService } from "@equine/domain/visits/correcting";
import { startVisit, visitHorses } from "@equine/domain/visits/starting";
import { completeVisit } from "@equine/domain/visits/visits";
import { newEntry, plannedWork, recordEntry } from "@equine/domain/visits/visitWork";
import { TIME_ZONE } from "../clinic";
import { namesOf, stopThatIs } from "../stops";
import { fileOf } from "./records";

export { book, cancelOrReinstate, moveStop } from "./schedule";

async function vaccineFor({ read, dice, series }) {
  const item = dice.pick((await read.list("kitItem")).filter(({ drug }) => drug === "Vacuna"));
  return [{ kitItemId: item.id, qty: "1", series }];
}

export async function recordService(turn) {
  const { dice } = turn;
  const [horses, key] = [dice.some(await turn.read.list("horse")), dice.pick(["consultation", "fluTetanus"])];
  const horseIds = horses.map(({ id }) => id);
  const entry = newEntry(turn.itemId(key), horseIds, key === "fluTetanus" ? await vaccineFor(turn) : []);
  const files = dice.oneIn(4) ? [await fileOf(turn)] : [];
  await turn.record(`records ${key} for ${namesOf(horses)}${files[0] ? ", with a file" : ""}`, (read) =>
    recordEntry(read, { ...entry, files }, { at: turn.now }),
  );
}

export async function beginVisit(turn) {
  const { now, dice, read } = turn;
  if (dice.oneIn(2)) {
    const { stop, name } = await stopThatIs(turn, "scheduled");
    return turn.save(`begins ${name}`, () => startVisit(read, stop, now, TIME_ZONE));
  }
  const horses = dice.some(await read.list("horse"));
  const { writes } = await visitHorses(read, horses, { now, timeZone: TIME_ZONE, userId: read.viewer.userId });
  return turn.save(`begins a visit to ${namesOf(horses)}`, () => writes);
}

export async function finishVisit(turn) {
  const { stop, name } = await stopThatIs(turn, "in_progress");
  const medicines = await vaccineFor(turn);
  const sheet = {
    services: plannedWork(stop).map((entry) => ({ ...entry, medicines })),
    fees: [{ itemId: turn.itemId("callOut"), tier: 1, qty: "1", unitPrice: "" }],
    sharing: turn.dice.pick(["byOwner", "byHorse"]),
  };
  await turn.record(`finishes ${name}, sharing the call-out ${sheet.sharing}`, (read) =>
    completeVisit(read, stop, sheet, { visitId: stop.visitId, at: turn.now }),
  );
}

export async function doubleOrMoveService(turn) {
  const [line, horse] = await turn.ofAnyHorse("serviceLine", ({ catalogItemId }) => catalogItemId);
  const other = await turn.horse();
  const whose = `${horse.name}'s ${line.name}`;
  if (other.id === horse.id) await turn.save(`doubles ${whose}`, () => [update("serviceLine", line, { qty: 2 })]);
  else await turn.save(`moves ${whose} to ${other.name}`, (read) => moveEntry(read, "serviceLine", line, other.id));
}

export async function redateService(turn) {
  const [line, horse] = await turn.ofAnyHorse("serviceLine", (each) => each.catalogItemId && !isFeeLine(each));
  const date = addDays(turn.today, turn.dice.pick([0, -1, -40]));
  await turn.save(`redates ${horse.name}'s ${line.name} to ${date}`, (read) =>
    correctService(read, line, { date }, turn.now),
  );
}

export async function deleteService(turn) {
  const [line, horse] = await turn.ofAnyHorse("serviceLine");
  await turn.save(`deletes ${horse.name}'s ${line.name}`, () => [remove("serviceLine", line)]);
  await turn.perhapsUndo(() => [restore("serviceLine", line)]);
}

export async function keepTwin(turn) {
  const { twin, horse } = turn.dice.pick(await unsettledTwins(turn.read));
  await turn.save(`says that ${horse.name} had ${twin.name} twice`, () => keepBothServices(twin));
}
