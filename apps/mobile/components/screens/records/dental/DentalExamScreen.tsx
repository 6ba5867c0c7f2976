import { useTexts } from "@/hooks/useWords";
import { EntryScreen } from "../entries/EntryScreen";
import { PaperButton } from "../entries/PaperButton";
import type { EntryParams } from "../entries/WithEntry";
import { SessionChart } from "./SessionChart";
import { useDentalSessions } from "./useDentalSessions";

const TEXTS = { report: ["Informe para el propietario", "Report for the owner"] } as const;

export const DentalExamScreen = (params: Required<EntryParams>) => {
  const t = useTexts(TEXTS);
  const sessions = useDentalSessions(params.horseId);
  return (
    <EntryScreen
      entity="dentalExam"
      {...params}
      footer={() => <PaperButton paper="dental" label={t("report")} {...params} />}
    >
      {({ id }) =>
        sessions && <SessionChart sessions={sessions} session={sessions.find((session) => session.id === id)} />
      }
    </EntryScreen>
  );
};
