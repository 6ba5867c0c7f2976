import { sortBy } from "@equine/domain/common/lists";
import { horseGroup } from "@equine/domain/model/groups";
import { hasOpenAlert } from "@equine/domain/records/alerts";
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

/** Open alerts first, however old, and then the newest. */
export const LabTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayAdd = useMayOpen()("LabForm");
  const results = useRecords(
    async (read) =>
      sortBy(
        await read.list("labResult", horseGroup(horse.id)),
        (result) => `${Number(hasOpenAlert(result))}${result.at}`,
        "desc",
      ),
    [horse.id],
  );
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
