import { moveEvent } from "@equine/domain/reproduction/entries/recording";
import { patientOf, type ReproEvent } from "@equine/domain/reproduction/mares/cycles";
import { useState } from "react";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { MenuAction } from "@/components/commons/menu/ScreenMenu";
import { useClinic } from "@/context/clinic";
import { useRecordOptions } from "@/hooks/useRecordOptions";
import { useTexts } from "@/hooks/useWords";
import { showDone } from "@/services/toasts";
import { useHorseOptions } from "./StallionFields";

const TEXTS = {
  mare: ["Mover a otra yegua", "Move to another mare"],
  stallion: ["Mover a otro semental", "Move to another stallion"],
  moved: ["Movido a la ficha de {{name}}", "Moved to {{name}}'s record"],
} as const;

/** The menu's action for a breeding record that was entered on the wrong horse. */
export const MoveEvent = ({ event, onDone }: { event: ReproEvent; onDone(): void }) => {
  const t = useTexts(TEXTS);
  const { store } = useClinic();
  const sex = event.kind === "stallionCollection" ? "stallion" : "mare";
  const fitting = new Set(useHorseOptions(sex)?.map(({ id }) => id));
  // These options also show the owner, which tells apart two mares of one name.
  const horses = useRecordOptions("horse").options?.filter(({ id }) => fitting.has(id) && id !== patientOf(event));
  const [isChoosing, setChoosing] = useState(false);
  const moveTo = async (horseId: string) => {
    await store.save((read) => moveEvent(read, event.id, patientOf(event), horseId));
    showDone(t("moved", { name: horses?.find(({ id }) => id === horseId)?.title }), () =>
      store.save((read) => moveEvent(read, event.id, horseId, patientOf(event))),
    );
    onDone();
  };
  return (
    <>
      <MenuAction icon="swap-horizontal" label={t(sex)} onPress={() => setChoosing(true)} />
      {isChoosing && <PickerSheet title={t(sex)} options={horses} onPick={moveTo} onClose={() => setChoosing(false)} />}
    </>
  );
};
