import { recordEvent, reinstateEvent, withdrawEvent } from "@equine/domain/reproduction/entries/recording";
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

export async function undoEvent(turn) {
  const [event, horse] = await turn.ofAnyHorse("reproEvent");
  await turn.save(`undoes a ${event.kind} of ${horse.name}`, (read) => withdrawEvent(read, event, horse));
  await turn.perhapsUndo((read) => reinstateEvent(read, event, horse));
}
