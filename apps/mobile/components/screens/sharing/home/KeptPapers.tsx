import { dayOf } from "@equine/domain/common/time";
import { papersWithoutHorse } from "@equine/domain/history/keptPapers";
import { dotted } from "@equine/domain/language/formats";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { DocumentFileRow } from "@/components/screens/documents/DocumentFileRow";
import { DocumentRow } from "@/components/screens/documents/DocumentRow";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = { title: ["Tus documentos de otros caballos", "Your papers about other horses"] } as const;

/** A seller's signed papers and a buyer's reports, which no horse on their home leads to. */
export const KeptPapers = ({ clientId }: { clientId: string }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { open } = useNavigate();
  const {
    documents = [],
    files = [],
    entries = [],
  } = useRecords((read) => papersWithoutHorse(read, clientId), [clientId]) ?? {};
  if (documents.length + files.length + entries.length === 0) return null;
  return (
    <RowGroup title={t("title")}>
      {entries.map(({ record, horseName }) => {
        const isReport = "kind" in record;
        return (
          <ListRow
            key={record.id}
            icon={isReport ? "clipboard-search-outline" : "radiology-box-outline"}
            iconTint={isReport ? "ice" : "lilac"}
            title={isReport ? words.value(record.kind) : dotted(words.value(record.modality), record.region)}
            detail={dotted(horseName, dayName(dayOf(record.at, timeZone)))}
            onPress={() => open(isReport ? "Examination" : "Study", { horseId: record.horseId, entryId: record.id })}
          />
        );
      })}
      {documents.map((row) => (
        <DocumentRow key={row.record.id} {...row} />
      ))}
      {files.map((record) => (
        <DocumentFileRow key={record.id} record={record} />
      ))}
    </RowGroup>
  );
};
