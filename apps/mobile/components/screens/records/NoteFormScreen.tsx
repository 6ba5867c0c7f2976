import { refuse } from "@equine/domain/common/refusal";
import type { Stored } from "@equine/domain/model/entities";
import { horseGroup } from "@equine/domain/model/groups";
import { create, isBlank, update } from "@equine/domain/model/writes";
import { FormScreen } from "@/components/commons/forms/FormScreen";
import { TextField } from "@/components/commons/forms/TextField";
import { TickField } from "@/components/commons/forms/TickField";
import { WithRecord } from "@/components/commons/WithRecord";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecordForm } from "@/hooks/useRecordForm";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  hint: ["No la verán el propietario ni el personal.", "Neither the owner nor the staff will see it."],
} as const;

const NoteForm = ({ horseId, note }: { horseId: string; note?: Stored<"timelineEntry"> }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { viewer } = useClinic();
  const horse = useRecords((read) => read.get("horse", horseId), [horseId]);
  const form = useRecordForm({
    draft: `note/${note?.id ?? horseId}`,
    initial: { text: note?.text ?? "", vetOnly: note?.vetOnly ?? false },
    act(values, changed) {
      if (isBlank(values.text)) refuse("required", "text");
      return [note ? update("timelineEntry", note, changed) : create("timelineEntry", { horseId, ...changed })];
    },
    onSaved: useNavigate().back,
  });
  return (
    <FormScreen form={form} title={words.entity("timelineEntry")} subtitle={horse?.name}>
      <TextField form={form} name="text" kind="long" />
      {viewer.role === "vet" && <TickField form={form} name="vetOnly" hint={t("hint")} />}
    </FormScreen>
  );
};

export const NoteFormScreen = ({ horseId, noteId }: { horseId: string; noteId?: string }) => (
  <WithRecord entity="timelineEntry" id={noteId} group={horseGroup(horseId)}>
    {(note) => <NoteForm horseId={horseId} note={note} />}
  </WithRecord>
);
