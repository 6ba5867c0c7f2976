import type { Reader } from "@equine/domain/model/rules";
import type { ReactNode } from "react";
import { useLastFound } from "@/hooks/useLastFound";
import { useRecords } from "@/hooks/useRecords";
import { Missing } from "./Missing";

interface WithRecordProps<Found> {
  /** Absent for a form that creates the record. */
  id: string | undefined;
  query(read: Reader, id: string): Promise<Found | undefined>;
  /** What the query depends on besides the id, so that it runs again when that changes. */
  keys?: readonly string[];
  /** For a screen that must not go on showing a record which is gone, such as a paper that is no longer shared. */
  closesIfGone?: boolean;
  children(record: Found | undefined): ReactNode;
}

/**
 * Holds a form back until the record that it edits has been read. The form then stays even if a colleague merges or
 * deletes the record, so that what has been typed can still be saved.
 */
export const WithRecord = <Found,>({ id, query, keys = [], closesIfGone, children }: WithRecordProps<Found>) => {
  // eslint-disable-next-line queries/listed-inputs -- the rule checks `query` against `keys` where it is written
  const found = useRecords(async (read) => ({ record: id ? await query(read, id) : undefined }), [id, ...keys]);
  const last = useLastFound(found?.record, [id, ...keys]);
  const record = closesIfGone ? found?.record : last;
  return id && !record ? <Missing loaded={found} /> : children(record);
};
