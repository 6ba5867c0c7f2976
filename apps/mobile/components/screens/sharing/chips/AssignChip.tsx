import { byId } from "@equine/domain/common/lists";
import { update } from "@equine/domain/model/writes";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { useClinic } from "@/context/clinic";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";

const TEXTS = {
  title: ["Caballos sin chip", "Horses with no chip"],
  done: ["Chip anotado a {{name}}", "Chip added to {{name}}"],
} as const;

interface AssignChipProps {
  chipNo: string;
  onAssigned(horseId: string): void;
  onClose(): void;
}

/** A foal has its record months before its chip. */
export const AssignChip = ({ chipNo, onAssigned, onClose }: AssignChipProps) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const { options } = useRecordOptions("horse");
  const unchipped = useRecords(async (read) => byId((await read.list("horse")).filter((horse) => !horse.chipNo)));
  async function assign(horseId: string) {
    const horse = unchipped!.get(horseId)!;
    await store.save([update("horse", horse, { chipNo })]);
    showDone(t("done", { name: horse.name }), () =>
      store.save([update("horse", { ...horse, chipNo }, { chipNo: null })]),
    );
    onAssigned(horseId);
  }
  return (
    <PickerSheet
      title={t("title")}
      options={unchipped && options?.filter(({ id }) => unchipped.has(id))}
      onPick={assign}
      onClose={onClose}
    />
  );
};
