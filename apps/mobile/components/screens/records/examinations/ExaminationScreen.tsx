import { examinationFacts } from "@equine/domain/records/examinations/examinations";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { Notice } from "@/components/commons/Notice";
import { useRecords } from "@/hooks/useRecords";
import { useLanguage, useTexts } from "@/hooks/useWords";
import { EntryScreen } from "../entries/EntryScreen";
import { PaperButton } from "../entries/PaperButton";
import type { EntryParams } from "../entries/WithEntry";

const TEXTS = {
  report: ["Compartir el informe", "Share the report"],
  confidential: ["Solo para {{name}}. El vendedor no lo ve.", "For {{name}} alone. The seller does not see it."],
} as const;

export const ExaminationScreen = (params: Required<EntryParams>) => {
  const t = useTexts(TEXTS);
  const language = useLanguage();
  const clients = useRecords((read) => read.list("client"));
  return (
    <EntryScreen
      entity="examination"
      {...params}
      footer={({ clientId }) => <PaperButton paper="examination" label={t("report")} clientId={clientId} {...params} />}
    >
      {(exam) => {
        const buyer = clients?.find(({ id }) => id === exam.clientId);
        const facts = examinationFacts(exam, language).map(([label, value]) => (
          <Fact key={label} label={label} value={value} />
        ));
        return (
          <>
            {buyer && <Notice text={t("confidential", { name: buyer.name })} />}
            {facts.length > 0 && <Card>{facts}</Card>}
          </>
        );
      }}
    </EntryScreen>
  );
};
