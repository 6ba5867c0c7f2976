import { countUnsignedDocuments, unsignedDocuments } from "@equine/domain/documents/queries";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { DocumentRow } from "./DocumentRow";

const TEXTS = {
  toSign: ["Documentos por firmar", "Documents to sign"],
  unsigned_one: ["1 documento sin firmar", "1 unsigned document"],
  unsigned_other: ["{{count}} documentos sin firmar", "{{count}} unsigned documents"],
} as const;

/** An owner's "to sign" list. Drafts never reach their device. */
export const ToSignRows = () => {
  const t = useTexts(TEXTS);
  const rows = useRecords(unsignedDocuments);
  if (!rows?.length) return null;
  return (
    <>
      <Heading title={t("toSign")} />
      {rows.map((row) => (
        <DocumentRow key={row.record.id} {...row} />
      ))}
    </>
  );
};

export const UnsignedCount = () => {
  const t = useTexts(TEXTS);
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const count = useRecords(countUnsignedDocuments);
  if (!count || !mayOpen("Documents")) return null;
  return (
    <ListRow icon="file-sign" iconTint="powder" title={t("unsigned", { count })} onPress={() => open("Documents")} />
  );
};
