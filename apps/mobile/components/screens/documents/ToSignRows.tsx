import { unsignedDocuments } from "@equine/domain/documents/queries";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { useRecords } from "@/hooks/useRecords";
import { useTexts } from "@/hooks/useWords";
import { DocumentRow } from "./DocumentRow";

const TEXTS = {
  toSign: ["Documentos por firmar", "Documents to sign"],
} as const;

/** An owner's "to sign" list. Drafts never reach their device. */
export const ToSignRows = () => {
  const t = useTexts(TEXTS);
  const rows = useRecords(unsignedDocuments);
  if (!rows?.length) return null;
  return (
    <>
      <RowGroup title={t("toSign")}>
        {rows.map((row) => (
          <DocumentRow key={row.record.id} {...row} />
        ))}
      </RowGroup>
    </>
  );
};
