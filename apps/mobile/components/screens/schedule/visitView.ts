import { byId, sortBy } from "@equine/domain/common/lists";
import type { Reader } from "@equine/domain/model/rules";
import { findStop } from "@equine/domain/schedule/stops";
import { linesOfStop } from "@equine/domain/schedule/visits";
import type { Words } from "@/hooks/useWords";
import { summarise } from "./stopSummary";

export async function readVisit(read: Reader, visitId: string, month: string, words: Words) {
  const stop = await findStop(read, visitId, month);
  if (!stop) return undefined;
  return {
    stop: await summarise(read, stop, words),
    lines: sortBy(await linesOfStop(read, stop), ({ at, name }) => at + name),
    items: byId(await read.list("catalogItem")),
    clients: byId(await read.list("client")),
  };
}

export type VisitView = NonNullable<Awaited<ReturnType<typeof readVisit>>>;
