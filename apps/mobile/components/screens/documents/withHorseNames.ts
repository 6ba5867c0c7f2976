import { byId, sortBy } from "@equine/domain/common/lists";
import type { Reader } from "@equine/domain/model/rules";

/** One group's documents, newest first, each with its horse's name. */
export async function withHorseNames(read: Reader, group: string) {
  const horses = byId(await read.list("horse"));
  const documents = sortBy(await read.list("document", group), ({ at }) => at, "desc");
  return documents.map((record) => ({ record, horseName: horses.get(record.horseId)?.name }));
}
