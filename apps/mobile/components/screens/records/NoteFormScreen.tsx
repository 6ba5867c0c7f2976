import { refuse } from "@equine/domain/common/refusal";
import { isBlank } from "@equine/domain/model/writes";
import { DayField } from "@/components/commons/forms/DayField";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { useClinic } from "@/context/clinic";
import { useTexts, useWords } from "@/hooks/useWords";
import { FilesField } from "./entries/FilesField";
import { useEntryForm } from "./entries/useEntryForm";
import { type EntryParams, type Loaded, WithEntry } from "./entries/WithEntry";

const TEXTS = {
  hint: ["No la verán el propietario ni el personal.", "Neither the owner nor the staff will see it."],
} as const;

const NoteForm = (loaded: Loaded<"timelineEntry">) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { viewer } = useClinic();
  const { horse, record } = loaded;
  const form = useEntryForm(loaded, {
    initial: { text: record?.text ?? "", vetOnly: record?.vetOnly ?? false },
    fieldsOf: ({ text, vetOnly }) => [{ text, vetOnly: vetOnly || null }],
    alongWith: (_, { text }) => (isBlank(text) ? refuse("required", "text") : []),
  });
  return (
    <FormScreen form={form} title={words.entity("timelineEntry")} subtitle={horse.name}>
      <TextField form={form} name="text" kind="long" />
      {viewer.role === "vet" && <TickField form={form} name="vetOnly" hint={t("hint")} />}
      <FilesField form={form} name="files" />
      <DayField form={form} name="date" shortcuts={[-1, 0]} />
    </FormScreen>
  );
};

export const NoteFormScreen = (params: EntryParams) => (
  <WithEntry entity="timelineEntry" {...params}>
    {(loaded) => <NoteForm {...loaded} />}
  </WithEntry>
);
