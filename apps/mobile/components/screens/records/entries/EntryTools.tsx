import { mayWriteEntity } from "@equine/domain/engine/access";
import type { Stored } from "@equine/domain/model/entities";
import { type EntryEntity, moveEntry, partsOf } from "@equine/domain/records/entries";
import { useState } from "react";
import { ListRow } from "@/components/commons/lists/ListRow";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useSignature } from "./useSignature";

const TEXTS = {
  earlier: ["Versiones anteriores", "Earlier versions"],
  replaced: ["Sustituida el {{when}}", "Replaced on {{when}}"],
  move: ["Mover a otro caballo", "Move to another horse"],
  moved: ["Movido a la ficha de {{name}}", "Moved to {{name}}'s record"],
} as const;

interface EntryToolsProps<E extends EntryEntity> {
  entity: E;
  record: Stored<E>;
  /** Called once the entry has left this horse. */
  onDone(): void;
}

/** An entry's earlier texts, and the way to move one that was made on the wrong horse. */
export const EntryTools = <E extends EntryEntity>({ entity, record, onDone }: EntryToolsProps<E>) => {
  const t = useTexts(TEXTS);
  const { store, viewer } = useClinic();
  const signature = useSignature();
  const horses = useRecordOptions("horse").options?.filter(({ id }) => id !== record.horseId);
  const revisions = useRecords((read) => partsOf(read, "textRevision", record), [record.id], [record]) ?? [];
  const [isMoving, setMoving] = useState(false);
  const move = (from: string, to: string) =>
    store.save((read) => moveEntry(read, entity, { ...record, horseId: from }, to));
  const moveTo = async (horseId: string) => {
    await move(record.horseId, horseId);
    showDone(t("moved", { name: horses?.find(({ id }) => id === horseId)?.title }), () =>
      move(horseId, record.horseId),
    );
    onDone();
  };
  return (
    <>
      <RowGroup title={t("earlier")}>
        {[...revisions].reverse().map(({ id, at, authorId, text }) => (
          <ListRow key={id} title={t("replaced", { when: signature(at, authorId) })} titleColour="muted">
            <Text>{text}</Text>
          </ListRow>
        ))}
      </RowGroup>
      {mayWriteEntity(viewer, entity) && (
        <MenuAction icon="swap-horizontal" label={t("move")} onPress={() => setMoving(true)} />
      )}
      {isMoving && <PickerSheet title={t("move")} options={horses} onPick={moveTo} onClose={() => setMoving(false)} />}
    </>
  );
};
