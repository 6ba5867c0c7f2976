import { unsignedDocuments } from "@equine/domain/documents/queries";
import { Heading } from "@/components/commons/Heading";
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
      <Heading title={t("toSign")} />
      {rows.map((row) => (
        <DocumentRow key={row.record.id} {...row} />
      ))}
    </>
  );
};
