import { treatmentsOfHorse } from "../kit/queries";
import type { Stored } from "../model/entities";
import { horseGroup } from "../model/groups";
import type { Reader } from "../model/rules";

export async function treatmentsOfVisit(read: Reader, visitId: string, horses: readonly { id: string }[]) {
  const treatments = await Promise.all(horses.map(({ id }) => treatmentsOfHorse(read, id)));
  return treatments.flat().filter((treatment) => treatment.visitId === visitId);
}

/** A horse's readings in a visit, and the notes and documents dated between the visit's start and its end. */
export async function findingsOfVisit(
  read: Reader,
  horseId: string,
  { visitId, visit }: { visitId: string; visit?: Stored<"visit"> },
) {
  const group = horseGroup(horseId);
  const isDuring = ({ at }: { at: string }) => visit && visit.startedAt <= at && at <= (visit.finishedAt ?? at);
  return {
    readings: (await read.list("vitalSigns", group)).filter((signs) => signs.visitId === visitId),
    notes: (await read.list("timelineEntry", group)).filter(isDuring),
    documents: (await read.list("document", group)).filter(isDuring),
  };
}
