import { newId } from "@equine/domain/common/ids";
import { filterKeys } from "@equine/domain/common/lists";
import { dayOf, type Instant } from "@equine/domain/common/time";
import type { Reader } from "@equine/domain/model/rules";
import { changedFields, create, type Patch, update, type Write } from "@equine/domain/model/writes";
import { attachmentWrites, type EntryEntity, type FileRef, momentOn } from "@equine/domain/records/entries";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { rightNow, useToday } from "@/hooks/useToday";
import type { Loaded } from "./WithEntry";

interface Options<E extends EntryEntity, Values> {
  initial: Values;
  /** Tells apart the drafts of new entries of one entity. */
  variant?: string;
  /** The entry's own fields. A form that makes several entries at once returns each. */
  fieldsOf(values: Values): Patch<E>[];
  /** What else the save writes. */
  alongWith?(
    entry: { id: string; horseId: string; at: Instant },
    values: Values,
    read: Reader,
  ): Promise<Write[]> | Write[];
}

/** A clinical entry's form. It adds the `date` and `files` fields that all of them have. */
export function useEntryForm<E extends EntryEntity, Values extends FieldValues>(
  { entity, horse, record, attachments }: Loaded<E>,
  { initial, variant = "", fieldsOf, alongWith }: Options<E, Values>,
) {
  const { timeZone } = useClinic().clinic;
  const today = useToday();
  // An edit is compared with what the user saw, so that it undoes nothing that a colleague has done since.
  const [shown] = useState({ attachments, values: initial });
  const files: FileRef[] = attachments.map(({ fileUri, name, fileType }) => ({ fileUri, name, fileType }));
  return useRecordForm({
    draft: `${entity}/${record?.id ?? horse.id + variant}`,
    initial: { ...initial, date: record ? dayOf(record.at, timeZone) : today, files },
    act: (values) => async (read) => {
      const at = momentOn(values.date, record?.at ?? rightNow(), today, timeZone);
      const writes: Write[] = [];
      for (const fields of fieldsOf(values) as Record<string, unknown>[]) {
        const entry = { id: record?.id ?? newId(), horseId: horse.id, at };
        const edited = record && changedFields(fieldsOf(shown.values)[0] ?? {}, fields);
        writes.push(
          edited
            ? update<EntryEntity>(entity, record, { ...filterKeys(fields, (field) => field in edited), at })
            : create<EntryEntity>(entity, { ...fields, ...entry }),
          ...attachmentWrites(entry, shown.attachments, values.files),
          ...((await alongWith?.(entry, values, read)) ?? []),
        );
      }
      return writes;
    },
    onSaved: useNavigate().back,
  });
}
