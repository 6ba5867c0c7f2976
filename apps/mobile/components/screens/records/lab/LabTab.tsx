import { labResultsByUrgency } from "@equine/domain/records/queries";
import { EmptyState } from "@/components/commons/EmptyState";
import { AddRow } from "@/components/commons/lists/AddRow";
import { LongList } from "@/components/commons/lists/LongList";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";

const TEXTS = {
  add: ["Nueva analítica", "New lab result"],
  empty: [
    "Los hemogramas, las bioquímicas y la SAA aparecerán aquí.",
    "Blood counts, biochemistry and SAA will appear here.",
  ],
} as const;

export const LabTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayAdd = useMayOpen()("LabForm");
  const results = useRecords((read) => labResultsByUrgency(read, horse.id), [horse.id]);
  return (
    <LongList
      header={
        <>
          {header}
          {mayAdd && (
            <AddRow icon="test-tube" label={t("add")} onPress={() => open("LabForm", { horseId: horse.id })} />
          )}
        </>
      }
      items={results}
      keyOf={({ id }) => id}
      renderItem={(record) => <TimelineRow item={{ entity: "labResult", record, at: record.at }} />}
      empty={<EmptyState hint={t("empty")} />}
    />
  );
};
