import { mayWriteEntity } from "@equine/domain/engine/access";
import { entrySummaryOf } from "@equine/domain/history/summaries";
import type { TimelineItem } from "@equine/domain/history/timeline";
import type { Stored } from "@equine/domain/model/entities";
import type { EntryEntity } from "@equine/domain/records/entries";
import { filesOfEntry } from "@equine/domain/records/imaging";
import type { ReactNode } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Screen } from "@/components/commons/layout/Screen";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDelete } from "@/hooks/useDelete";
import { useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import { Attachments } from "./Attachments";
import { EntryTools } from "./EntryTools";
import { useSignature } from "./useSignature";
import { type EntryParams, type Loaded, WithEntry } from "./WithEntry";

const TEXTS = {
  edit: ["Editar", "Edit"],
  remove: ["Borrar", "Delete"],
  removedWithCharge: [
    "Borrado, con sus archivos y el cargo al comprador.",
    "Deleted, with its files and the buyer's charge.",
  ],
  removed: ["Borrado, con sus archivos.", "Deleted, with its files."],
} as const;

export const ENTRY_FORMS = {
  timelineEntry: "NoteForm",
  labResult: "LabForm",
  bodyMark: "MarkForm",
  dentalExam: "DentalForm",
  imagingStudy: "StudyForm",
  examination: "ExaminationForm",
} as const satisfies Partial<Record<EntryEntity, string>>;

type Shown = keyof typeof ENTRY_FORMS;

interface Parts<E extends Shown> {
  children?(record: Stored<E>, horse: Stored<"horse">): ReactNode;
  footer?(record: Stored<E>, mayWrite: boolean): ReactNode;
}

const Entry = <E extends Shown>({
  entity,
  horse,
  record,
  attachments,
  children,
  footer,
}: Loaded<E> & Parts<E> & { record: Stored<E> }) => {
  const t = useTexts(TEXTS);
  const { language } = useWords();
  const { viewer } = useClinic();
  const { open, back } = useNavigate();
  const deleteRecord = useDelete();
  const signature = useSignature();
  const item = { entity, record, at: record.at } as TimelineItem;
  const { title, text } = entrySummaryOf(item, language);
  const mayWrite = mayWriteEntity(viewer, entity);
  const edit = () => open(ENTRY_FORMS[entity as Shown], { horseId: horse.id, entryId: record.id });
  return (
    <Screen
      title={title}
      subtitle={horse.name}
      actions={mayWrite && <Button iconOnly kind="plain" icon="pencil-outline" label={t("edit")} onPress={edit} />}
      footer={footer?.(record, mayWrite)}
    >
      <Text variant="caption">{signature(record.at, record.authorId)}</Text>
      {children?.(record, horse)}
      {text && (
        <Card>
          <Text selectable>{text}</Text>
        </Card>
      )}
      <Attachments files={filesOfEntry(record, attachments)} />
      <EntryTools entity={entity} record={record} onDone={back} />
      {mayWrite && entity !== "timelineEntry" && (
        <MenuAction
          danger
          icon="delete-outline"
          label={t("remove")}
          onPress={() =>
            deleteRecord(
              entity,
              record,
              t(entity === "examination" && "clientId" in record ? "removedWithCharge" : "removed"),
            )
          }
        />
      )}
    </Screen>
  );
};

/** One entry, to read: what is particular to its kind, then its text, its files and its earlier versions. */
export const EntryScreen = <E extends Shown>({
  children,
  footer,
  ...which
}: Required<EntryParams> & Parts<E> & { entity: E }) => (
  <WithEntry closesIfGone {...which}>
    {(loaded) =>
      loaded.record && (
        <Entry {...loaded} record={loaded.record} footer={footer}>
          {children}
        </Entry>
      )
    }
  </WithEntry>
);
