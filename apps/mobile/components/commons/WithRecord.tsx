import type { Reader } from "@equine/domain/model/rules";
import type { ReactNode } from "react";
import { useRecords } from "@/hooks/useRecords";
import { Missing } from "./Missing";

interface WithRecordProps<Found> {
  /** Absent for a form that creates the record. */
  id: string | undefined;
  query(read: Reader, id: string): Promise<Found | undefined>;
  /** What the query depends on besides the id, so that it runs again when that changes. */
  keys?: readonly string[];
  children(record: Found | undefined): ReactNode;
}

/** Holds a form back until the record that it edits has been read. */
export const WithRecord = <Found,>({ id, query, keys = [], children }: WithRecordProps<Found>) => {
  // eslint-disable-next-line queries/listed-inputs -- the rule checks `query` against `keys` where it is written
  const found = useRecords(async (read) => ({ record: id ? await query(read, id) : undefined }), [id, ...keys]);
  return id && !found?.record ? <Missing loaded={found} /> : children(found?.record);
};
