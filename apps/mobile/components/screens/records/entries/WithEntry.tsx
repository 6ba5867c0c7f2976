import type { Stored } from "@equine/domain/model/entities";
import { type EntryEntity, partsOf } from "@equine/domain/records/entries";
import { findEntry } from "@equine/domain/records/queries";
import type { ReactNode } from "react";
import { Missing } from "@/components/commons/Missing";
import { useRecords } from "@/hooks/useRecords";

/** The parameters of every route about one entry. A form that creates it has no `entryId`. */
export interface EntryParams {
  horseId: string;
  entryId?: string;
}

export interface Loaded<E extends EntryEntity> {
  entity: E;
  horse: Stored<"horse">;
  record: Stored<E> | undefined;
  attachments: Stored<"attachment">[];
}

/** Holds a screen back until its horse, its entry and the entry's files have been read. */
export const WithEntry = <E extends EntryEntity>({
  entity,
  horseId,
  entryId,
  children,
}: EntryParams & { entity: E; children(loaded: Loaded<E>): ReactNode }) => {
  const found = useRecords(
    async (read) => ({
      horse: await read.get("horse", horseId),
      record: entryId ? await findEntry(read, entity, horseId, entryId) : undefined,
      attachments: entryId ? await partsOf(read, "attachment", { id: entryId, horseId }) : [],
    }),
    [entity, horseId, entryId],
  );
  if (!found?.horse || (entryId && !found.record)) return <Missing loaded={found} />;
  return children({ ...found, horse: found.horse, entity });
};
