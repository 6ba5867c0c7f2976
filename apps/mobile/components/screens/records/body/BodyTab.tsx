import { sortBy } from "@equine/domain/common/lists";
import { bodyMarksOfHorse } from "@equine/domain/records/queries";
import { type BodyView, VIEWS } from "@equine/domain/records/zones";
import { useState } from "react";
import { Card } from "@/components/commons/Card";
import { Segmented } from "@/components/commons/controls/Segmented";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Text } from "@/components/commons/Text";
import { TabScroll } from "@/components/screens/history/TabScroll";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { BodyDiagram } from "./BodyDiagram";

const TEXTS = {
  how: ["Toca el dibujo donde esté la lesión.", "Tap the drawing where the finding is."],
  open: ["Abiertas", "Open"],
  resolved: ["Resueltas", "Resolved"],
} as const;

export const BodyTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { open } = useNavigate();
  const mayAdd = useMayOpen()("MarkForm");
  const [chosen, setChosen] = useState<BodyView>();
  const marks = useRecords((read) => bodyMarksOfHorse(read, horse.id), [horse.id]) ?? [];
  const lists = {
    open: sortBy(
      marks.filter(({ closedAt }) => !closedAt),
      ({ severity }) => severity,
      "desc",
    ),
    resolved: marks.filter(({ closedAt }) => closedAt),
  };
  const view = chosen ?? lists.open[0]?.view ?? "left";
  const openIn = (shown: BodyView) => lists.open.filter((mark) => mark.view === shown);
  const options = VIEWS.map((value) => {
    const count = openIn(value).length;
    return { value, label: words.value(value) + (count > 0 ? ` (${count})` : "") };
  });
  return (
    <TabScroll header={header}>
      <Segmented label={words.field("view")} options={options} value={view} onChange={setChosen} />
      <Card>
        <BodyDiagram
          view={view}
          marks={openIn(view)}
          onZone={mayAdd && ((zone) => open("MarkForm", { horseId: horse.id, view, zone }))}
        />
        {mayAdd && (
          <Text variant="caption" className="text-center">
            {t("how")}
          </Text>
        )}
      </Card>
      {(["open", "resolved"] as const).map((name) => (
        <RowGroup key={name} title={t(name)}>
          {lists[name].map((record) => (
            <TimelineRow key={record.id} item={{ entity: "bodyMark", record, at: record.at }} />
          ))}
        </RowGroup>
      ))}
    </TabScroll>
  );
};
