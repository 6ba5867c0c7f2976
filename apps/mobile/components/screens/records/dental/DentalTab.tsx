import { dayOf } from "@equine/domain/common/time";
import { Heading } from "@/components/commons/Heading";
import { AddRow } from "@/components/commons/lists/AddRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { TabScroll } from "@/components/screens/history/TabScroll";
import { TimelineRow } from "@/components/screens/history/TimelineRow";
import { useClinic } from "@/context/clinic";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useTexts, useWords } from "@/hooks/useWords";
import type { HorseTabProps } from "@/types/feature";
import { SessionChart } from "./SessionChart";
import { useDentalSessions } from "./useDentalSessions";

const TEXTS = {
  add: ["Nueva exploración dental", "New dental examination"],
  latest: ["La boca el {{day}}", "The mouth on {{day}}"],
  none: ["Aún no se ha explorado la boca", "The mouth has not been examined yet"],
} as const;

export const DentalTab = ({ horse, header }: HorseTabProps) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const mayAdd = useMayOpen()("DentalForm");
  const sessions = useDentalSessions(horse.id);
  const latest = sessions?.[0];
  return (
    <TabScroll header={header}>
      {mayAdd && (
        <AddRow icon="tooth-outline" label={t("add")} onPress={() => open("DentalForm", { horseId: horse.id })} />
      )}
      {sessions && (
        <>
          <Heading title={latest ? t("latest", { day: format.day(dayOf(latest.at, timeZone)) }) : t("none")} />
          <SessionChart sessions={sessions} session={latest} />
          <RowGroup>
            {sessions.map(
              ({ exam }) =>
                exam && <TimelineRow key={exam.id} item={{ entity: "dentalExam", record: exam, at: exam.at }} />,
            )}
          </RowGroup>
        </>
      )}
    </TabScroll>
  );
};
