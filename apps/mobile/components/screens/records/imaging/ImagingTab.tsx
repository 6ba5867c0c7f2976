import { toggled } from "@equine/domain/common/lists";
import { studiesOf } from "@equine/domain/records/imaging";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/commons/controls/Button";
import { EmptyState } from "@/components/commons/EmptyState";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { Notice } from "@/components/commons/Notice";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { Attachments } from "../entries/Attachments";
import { FileTile, FileTiles } from "../entries/FileTile";

const TEXTS = {
  add: ["Nuevo estudio", "New study"],
  compare: ["Comparar dos imágenes", "Compare two images"],
  choose: ["Toca dos imágenes, de cualquier estudio.", "Tap two images, from any study."],
  cancel: ["Cancelar", "Cancel"],
  empty: ["Las radiografías y las ecografías aparecerán aquí.", "X-rays and ultrasound scans will appear here."],
} as const;

export const ImagingTab = ({ horse: { id: horseId }, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayAdd = useMayOpen()("StudyForm");
  const studies = useRecords((read) => studiesOf(read, horseId), [horseId]);
  const [chosen, setChosen] = useState<string[]>();
  const choose = (uri: string) => {
    const uris = toggled(chosen ?? [], uri);
    const [first, second] = uris;
    setChosen(second ? undefined : uris);
    if (first && second) open("Compare", { horseId, first, second });
  };
  const comparing = chosen ? (
    <Notice text={t("choose")}>
      <Button kind="plain" label={t("cancel")} onPress={() => setChosen(undefined)} />
    </Notice>
  ) : (
    <Button kind="outline" icon="compare" label={t("compare")} onPress={() => setChosen([])} />
  );
  return (
    <LongList
      cards
      header={
        <>
          {header}
          {mayAdd && (
            <AddRow icon="radiology-box-outline" label={t("add")} onPress={() => open("StudyForm", { horseId })} />
          )}
          {(studies?.flatMap(({ images }) => images).length ?? 0) > 1 && comparing}
        </>
      }
      items={studies}
      keyOf={({ study }) => study.id}
      renderItem={({ study, images }) => (
        <View className="rounded-2xl bg-white">
          <TimelineRow item={{ entity: "imagingStudy", record: study, at: study.at }} />
          <View className="px-3 pb-3">
            {chosen ? (
              <FileTiles>
                {images.map((file) => (
                  <FileTile
                    key={file.fileUri}
                    file={file}
                    label={file.name}
                    checked={chosen.includes(file.fileUri)}
                    onPress={() => choose(file.fileUri)}
                  />
                ))}
              </FileTiles>
            ) : (
              <Attachments files={images} />
            )}
          </View>
        </View>
      )}
      empty={<EmptyState hint={t("empty")} />}
    />
  );
};
