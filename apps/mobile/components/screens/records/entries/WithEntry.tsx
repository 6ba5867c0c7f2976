import type { Stored } from "@equine/domain/model/entities";
import { type EntryEntity, partsOf } from "@equine/domain/records/entries";
import { horseOrExamined } from "@equine/domain/records/examinations/buyersRecords";
import { findEntry } from "@equine/domain/records/queries";
import type { ReactNode } from "react";
import { Missing } from "@/components/commons/Missing";
import { useLastFound } from "@/hooks/useLastFound";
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

/** Holds a screen back until its horse, its entry and the entry's files have been read. A form then stays, as in `WithRecord`. */
export const WithEntry = <E extends EntryEntity>({
  entity,
  horseId,
  entryId,
  closesIfGone,
  children,
}: EntryParams & { entity: E; closesIfGone?: boolean; children(loaded: Loaded<E>): ReactNode }) => {
  const found = useRecords(
    async (read) => ({
      horse: await horseOrExamined(read, horseId),
      record: entryId ? await findEntry(read, entity, horseId, entryId) : undefined,
      attachments: entryId ? await partsOf(read, "attachment", { id: entryId, horseId }) : [],
    }),
    [entity, horseId, entryId],
  );
  const whole = found?.horse && (!entryId || found.record) ? found : undefined;
  const last = useLastFound(whole, [entity, horseId, entryId]);
  const shown = closesIfGone ? whole : last;
  return shown?.horse ? children({ ...shown, horse: shown.horse, entity }) : <Missing loaded={found} />;
};
