import { Notice } from "@/components/commons/Notice";
import { useBreedingWords } from "../useBreeding";
import { EntryFrame } from "./EntryFrame";
import { NextScanField } from "./NextScanField";
import { type EntryProps, useEntryForm } from "./useEntryForm";

export const LossForm = (entry: EntryProps) => {
  const breeding = useBreedingWords();
  const { form } = useEntryForm(entry, {
    initial: { nextScanHours: entry.existing?.nextScanHours ?? 0 },
    read: ({ nextScanHours }) => ({ nextScanHours: nextScanHours || undefined }),
  });
  return (
    <EntryFrame entry={entry} form={form}>
      <Notice tone="watch" text={breeding.t("cancelsTheRest")} />
      <NextScanField
        value={form.values.nextScanHours}
        offered={[48, 168]}
        onChange={(hours) => form.set("nextScanHours", hours)}
      />
    </EntryFrame>
  );
};
