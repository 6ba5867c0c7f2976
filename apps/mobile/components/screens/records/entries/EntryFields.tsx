import type { FileRef } from "@equine/domain/records/entries";
import { DayField } from "@/components/commons/forms/DayField";
import { TextField } from "@/components/commons/forms/TextField";
import type { Form } from "@/hooks/useForm";
import { FilesField } from "./FilesField";

/** The end of every entry's form. */
export const EntryFields = <Values extends { note: string; date: string; files: FileRef[] }>({
  form,
}: {
  form: Form<Values>;
}) => (
  <>
    <TextField form={form} name="note" kind="long" />
    <FilesField form={form} name="files" />
    <DayField form={form} name="date" shortcuts={[-1, 0]} />
  </>
);
