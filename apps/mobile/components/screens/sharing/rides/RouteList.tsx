import { byId } from "@equine/domain/common/lists";
import type { Stored } from "@equine/domain/model/entities";
import { routesOfHorses } from "@equine/domain/sharing/queries";
import { type ReactNode, useState } from "react";
import { EmptyState } from "@/components/commons/EmptyState";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { PickerSheet } from "@/components/commons/lists/PickerSheet";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import { RecordingRow } from "./RecordingRow";
import { RouteRow } from "./RouteRow";

const TEXTS = {
  add: ["Nueva ruta", "New ride"],
  empty: ["Aún no hay rutas", "No rides yet"],
  emptyHint: [
    "Graba una con el móvil en el bolsillo y verás el recorrido y el tiempo al paso, al trote y al galope.",
    "Record one with your phone in your pocket to see the track and the time at walk, trot and canter.",
  ],
} as const;

/** The routes of a few horses, newest first, below the buttons that add one. */
export const RouteList = ({ horses, header }: { horses: readonly Stored<"horse">[]; header?: ReactNode }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const [isChoosing, setChoosing] = useState(false);
  const ids = horses.map(({ id }) => id);
  const routes = useRecords((read) => routesOfHorses(read, ids), ids);
  const only = ids.length === 1 ? ids[0] : undefined;
  const known = byId(horses);
  const record = (horseId: string) => open("RouteRecorder", { horseId });
  return (
    <>
      <LongList
        header={
          <>
            {header}
            <RecordingRow />
            <AddRow icon="play" label={t("add")} onPress={() => (only ? record(only) : setChoosing(true))} />
          </>
        }
        items={routes}
        keyOf={({ id }) => id}
        renderItem={(route) => <RouteRow route={route} horseName={only ? undefined : known.get(route.horseId)?.name} />}
        empty={<EmptyState picture="horses" title={t("empty")} hint={t("emptyHint")} />}
      />
      {isChoosing && (
        <PickerSheet
          title={words.entity("horse")}
          options={horses.map(({ id, name }) => ({ id, title: name }))}
          onPick={record}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};
