import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { useWords } from "@/hooks/useWords";
import { Closing } from "../entries/Closing";
import { EntryScreen } from "../entries/EntryScreen";
import type { EntryParams } from "../entries/WithEntry";
import { BodyDiagram } from "./BodyDiagram";

export const MarkScreen = (params: Required<EntryParams>) => {
  const words = useWords();
  return (
    <EntryScreen
      entity="bodyMark"
      {...params}
      footer={(mark, mayWrite) => (mayWrite || mark.closedAt) && <Closing entity="bodyMark" record={mark} />}
    >
      {(mark) => (
        <Card>
          <BodyDiagram view={mark.view} marks={[mark]} />
          <Fact label={words.field("severity")} value={`${mark.severity}/3`} />
        </Card>
      )}
    </EntryScreen>
  );
};
