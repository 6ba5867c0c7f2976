import Big from "big.js";
import { groupBy, sortBy } from "../common/lists";
import { addDays, dayOf } from "../common/time";
import type { Stored } from "../model/entities";
import { protocolName, subjectOf } from "../schedule/protocols/protocols";
import { isOpen, visitIdOf } from "../schedule/stops";
import { type Finding, finding, nameOf } from "./faults";
import type { Snapshot } from "./snapshot";

const repeated = <T>(records: readonly T[], keyOf: (record: T) => string) =>
  [...groupBy(records, keyOf).values()].filter((same): same is [T, ...T[]] => same.length > 1);

/** The first day on which some shares are held and do not make a whole. With none held, the main owner has it all. */
function firstBrokenDay(shares: readonly Stored<"ownershipShare">[]) {
  const steps = shares.flatMap(({ from, to, percent }) => [
    { day: from, percent },
    ...(to ? [{ day: addDays(to, 1), percent: -percent }] : []),
  ]);
  const inOrder = sortBy(steps, ({ day }) => day);
  let total = new Big(0);
  for (const [day, changes] of groupBy(inOrder, (step) => step.day)) {
    total = changes.reduce((sum, { percent }) => sum.plus(percent), total);
    if (!total.eq(0) && !total.eq(100)) return { day, total: total.toNumber() };
  }
  return undefined;
}

export function* horsesHaveOneOfEach(books: Snapshot): Iterable<Finding> {
  const horse = ({ horseId }: { horseId: string }) => nameOf(books, "horse", horseId);
  for (const protocol of repeated(books.all("protocol"), (one) => one.horseId + subjectOf(one))) {
    const subject = protocolName(protocol[0], "en").toLowerCase();
    yield finding(`${horse(protocol[0])} has ${protocol.length} protocols for ${subject}.`, { protocol });
  }
  for (const feedingBoard of repeated(books.all("feedingBoard"), ({ horseId }) => horseId))
    yield finding(`${horse(feedingBoard[0])} has ${feedingBoard.length} feeding boards.`, { feedingBoard });
  for (const [horseId, ownershipShare] of groupBy(books.all("ownershipShare"), (share) => share.horseId)) {
    const broken = firstBrokenDay(ownershipShare);
    if (broken)
      yield finding(`The shares of ${horse({ horseId })} total ${broken.total} % on ${broken.day}.`, {
        ownershipShare,
      });
  }
}

const GONE: Partial<Record<Stored<"horse">["status"], string>> = { dead: "is dead", sold: "has left" };

export function* theAgendaStands(books: Snapshot): Iterable<Finding> {
  const [{ timeZone } = { timeZone: "UTC" }] = books.all("clinic");
  for (const appointment of books.all("appointment")) {
    const { status, start, horseId } = appointment;
    const [horse, visit] = [books.find("horse", horseId), books.find("visit", visitIdOf(appointment))];
    const day = dayOf(start, timeZone);
    if (horse && status === "scheduled" && GONE[horse.status])
      yield finding(`${horse.name} ${GONE[horse.status]}, but is booked for ${day}.`, { horse, appointment });
    // A horse that was taken off the stop keeps its cancelled appointment, wherever that was.
    if (!visit?.finishedAt || status === "cancelled") continue;
    const finished = `The visit of ${dayOf(visit.start, timeZone)} is finished, but ${nameOf(books, "horse", horseId)}`;
    if (isOpen(appointment)) yield finding(`${finished} is still waiting in it.`, { visit, appointment });
    else if (day !== dayOf(visit.start, timeZone))
      yield finding(`${finished} shows as seen on ${day}.`, { visit, appointment });
  }
  const byVisit = groupBy(books.all("appointment"), visitIdOf);
  for (const visit of books.all("visit")) {
    const appointment = byVisit.get(visit.id);
    if (visit.finishedAt && appointment?.every(({ status }) => status === "cancelled"))
      yield finding(`The visit of ${dayOf(visit.start, timeZone)} is finished, but shows as cancelled.`, {
        visit,
        appointment,
      });
  }
}
