import { byId, sortBy } from "@equine/domain/common/lists";
import type { Reader } from "@equine/domain/model/rules";
import { findStop } from "@equine/domain/schedule/stops";
import { treatmentsOfVisit } from "@equine/domain/visits/queries";
import { linesOfStop } from "@equine/domain/visits/visitWork";
import { summarise } from "@/components/screens/schedule/today/stopSummary";
import type { Words } from "@/hooks/useWords";

export async function readVisit(read: Reader, visitId: string, month: string, words: Words) {
  const found = await findStop(read, visitId, month);
  if (!found) return undefined;
  const stop = await summarise(read, found, words);
  return {
    stop,
    lines: sortBy(await linesOfStop(read, stop), ({ at, name }) => at + name),
    treatments: await treatmentsOfVisit(read, visitId, stop.horses),
    items: byId(await read.list("catalogItem")),
    clients: byId(await read.list("client")),
  };
}

export type VisitView = NonNullable<Awaited<ReturnType<typeof readVisit>>>;
