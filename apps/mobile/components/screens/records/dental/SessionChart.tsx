import { dotted } from "@equine/domain/language/formats";
import { chartOf, type DentalSession, teethGoneBefore } from "@equine/domain/records/dental/dental";
import { toothName } from "@equine/domain/records/dental/toothWords";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { useWords } from "@/hooks/useWords";
import { DentalChart } from "./DentalChart";

/** The mouth as one examination found it, drawn and in words. */
export const SessionChart = ({
  sessions,
  session,
}: {
  sessions: readonly DentalSession[];
  session: DentalSession | undefined;
}) => {
  const words = useWords();
  const chart = chartOf(session?.findings ?? []);
  return (
    <Card>
      <DentalChart chart={chart} gone={teethGoneBefore(sessions, session?.at)} />
      {Object.entries(chart).map(([tooth, state]) => (
        <Fact
          key={tooth}
          label={toothName(Number(tooth), words.language)}
          value={dotted(state?.findings.map(words.value).join(", "), state?.note)}
        />
      ))}
      <Fact label={words.field("mouthFindings")} value={session?.exam?.mouthFindings.map(words.value).join(", ")} />
    </Card>
  );
};
