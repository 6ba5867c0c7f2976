import type { EntityName, Stored } from "@equine/domain/model/entities";
import type { ReactNode } from "react";
import { useRecords } from "@/hooks/useRecords";
import { Missing } from "./Missing";

interface WithRecordProps<E extends EntityName> {
  entity: E;
  /** Absent for a form that creates the record. */
  id: string | undefined;
  group?: string;
  children(record: Stored<E> | undefined): ReactNode;
}

/** Holds a form back until the record that it edits has been read. */
export const WithRecord = <E extends EntityName>({ entity, id, group, children }: WithRecordProps<E>) => {
  const found = useRecords(
    async (read) => ({ record: id ? await read.get(entity, id, group) : undefined }),
    [entity, id, group],
  );
  return id && !found?.record ? <Missing loaded={found} /> : children(found?.record);
};
