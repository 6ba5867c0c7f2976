import { countUnsignedDocuments } from "@equine/domain/documents/queries";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  unsigned_one: ["1 documento sin firmar", "1 unsigned document"],
  unsigned_other: ["{{count}} documentos sin firmar", "{{count}} unsigned documents"],
} as const;

export const DocumentsAttention = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const count = useRecords(countUnsignedDocuments);
  if (!count || !mayOpen("Documents")) return null;
  return (
    <ListRow icon="file-sign" iconTint="powder" title={t("unsigned", { count })} onPress={() => open("Documents")} />
  );
};
