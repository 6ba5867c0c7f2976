import { randomUUID } from "node:crypto";
import { scribble } from "@equine/domain/sample/documents";

/** Another client's paper and file, about the horse that is shared. */
export async function plant({ vet, shared, stranger }) {
  const theirs = { horseId: shared.horseIds[0], clientId: stranger.clientId };
  await vet.create("document", {
    ...theirs,
    template: "consent",
    name: "MARK-other-document",
    signature: scribble(5),
    signedAt: "2020-01-15T10:00:00.000Z",
    signerName: "MARK-other-signer",
    signerTaxId: "X1234567L",
    signerCapacity: "representative",
  });
  await vet.create("document", { horseId: theirs.horseId, template: "consent", name: "MARK-other-draft" });
  await vet.create("documentFile", { ...theirs, name: "MARK-other-scan", fileUri: `/media/${randomUUID()}` });
}
