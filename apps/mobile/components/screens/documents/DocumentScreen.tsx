import { findDocument } from "@equine/domain/documents/queries";
import { isFinalised, wordingHashOf } from "@equine/domain/documents/signing";
import { Missing } from "@/components/commons/Missing";
import { useRecords } from "@/hooks/useRecords";
import { SignedDocument } from "./SignedDocument";
import { UnsignedDocument } from "./UnsignedDocument";

export const DocumentScreen = ({ horseId, documentId }: { horseId: string; documentId: string }) => {
  const found = useRecords(
    async (read) => {
      const document = await findDocument(read, horseId, documentId);
      const owner = await read.get("client", document?.clientId ?? "");
      return { document, owner, horseName: (await read.get("horse", horseId))?.name };
    },
    [horseId, documentId],
  );
  if (!found?.document) return <Missing loaded={found} />;
  const { document, owner, horseName } = found;
  if (isFinalised(document)) return <SignedDocument key={document.status} document={document} horseName={horseName} />;
  // A new wording starts a new form, so that no signature outlives the text that it was drawn under.
  return <UnsignedDocument key={wordingHashOf(document)} {...{ document, owner, horseName }} />;
};
