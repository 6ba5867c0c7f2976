import { horseGroup } from "@equine/domain/model/groups";
import { moveEvent, recordEvent, reinstateEvent, withdrawEvent } from "@equine/domain/reproduction/entries/recording";
import { TIME_ZONE } from "../clinic";

const scanWith = (dice) => ({ left: { follicles: [dice.pick([25, 38])] }, actions: dice.pick([[], ["lavage"]]) });
const describe = ({ actions }) => (actions.length > 0 ? "with a lavage" : "with no lavage");
const CHARGED = { charge: { tier: 1 }, confirmed: true };

export async function scanMare(turn) {
  const horse = await turn.horse();
  const fields = { kind: "cycle", at: turn.now, enteredAt: turn.now, scan: scanWith(turn.dice) };
  await turn.record(`scans ${horse.name}, ${describe(fields.scan)}`, (read) =>
    recordEvent(read, { horse, fields, ...CHARGED }, TIME_ZONE),
  );
}

export async function inseminate(turn) {
  const horse = await turn.horse();
  const fields = { kind: "insemination", method: "ai_fresh", stallionName: "Rayo", at: turn.now, enteredAt: turn.now };
  await turn.record(`inseminates ${horse.name}`, (read) => recordEvent(read, { horse, fields, ...CHARGED }, TIME_ZONE));
}

export async function correctScan(turn) {
  const [existing, horse] = await turn.ofAnyHorse("reproEvent", ({ kind }) => kind === "cycle");
  const fields = { kind: "cycle", at: existing.at, scan: scanWith(turn.dice) };
  await turn.save(`corrects a scan of ${horse.name}, to one ${describe(fields.scan)}`, (read) =>
    recordEvent(read, { horse, existing, fields, ...CHARGED }, TIME_ZONE),
  );
}

/** Records a flush of two embryos, or corrects the last one to a single embryo. */
export async function flush(turn) {
  const horse = await turn.horse();
  const [embryo] = (await turn.read.list("embryo", horseGroup(horse.id))).filter(({ flushId }) => flushId);
  const existing = embryo && (await turn.read.get("reproEvent", embryo.flushId, horseGroup(horse.id)));
  const save = (entry) => (read) => recordEvent(read, { horse, ...entry, ...CHARGED }, TIME_ZONE);
  if (existing?.embryosFound === 2) {
    const fields = { kind: "flush", at: existing.at, embryosFound: 1 };
    const correction = save({ existing, fields, mistakenEmbryoIds: [embryo.id] });
    return turn.save(`corrects ${horse.name}'s flush to one embryo`, correction);
  }
  const fields = { kind: "flush", at: turn.now, enteredAt: turn.now, embryosFound: 2 };
  const embryos = [1, 2].map((embryoGrade) => ({ embryoAgeDays: 8, embryoGrade }));
  return turn.record(`flushes two embryos from ${horse.name}`, save({ fields, embryos }));
}

export async function moveToAnotherMare(turn) {
  const [event, horse] = await turn.ofAnyHorse("reproEvent");
  const other = await turn.horse(({ id }) => id !== horse.id);
  await turn.save(`moves a ${event.kind} of ${horse.name} to ${other.name}`, (read) =>
    moveEvent(read, event.id, horse.id, other.id),
  );
  await turn.perhapsUndo((read) => moveEvent(read, event.id, other.id, horse.id));
}

export async function undoEvent(turn) {
  const [event, horse] = await turn.ofAnyHorse("reproEvent");
  await turn.save(`undoes a ${event.kind} of ${horse.name}`, (read) => withdrawEvent(read, event, horse));
  await turn.perhapsUndo((read) => reinstateEvent(read, event, horse));
}
