// A signed document's PDF is drawn once, stored, and its SHA-256 written to the record and the audit log.
import { createHash } from "node:crypto";
import { settingsOf } from "@equine/domain/billing/taxes";
import { refuse } from "@equine/domain/common/refusal";
import { documentPaper } from "@equine/domain/documents/documentPaper";
import { type ClinicDocument, isFinalised } from "@equine/domain/documents/signing";
import { newVerifyCode, type VerifyAddress, verifyUrlOf } from "@equine/domain/documents/verifyCode";
import { type Patch, update } from "@equine/domain/model/writes";
import type { Paper } from "@equine/domain/paper/paper";
import { changeClinic } from "../data/clinicTransaction";
import { UnrestrictedReader } from "../data/unrestrictedReader";
import { renderPdf } from "../paper/pdf";
import type { Services } from "../services";
import { documentWithCode } from "./codes";
import { signaturePicture } from "./signaturePicture";

const sha256Of = (bytes: Buffer) => createHash("sha256").update(bytes).digest("hex");
/** Named by its content, so two servers that seal one document at once cannot overwrite each other. */
const pdfKey = (clinicId: string, sha256: string) => `${clinicId}/document-${sha256}.pdf`;

export const verifyAddressOf = (services: Services): VerifyAddress => ({
  url: services.publicUrl(),
  localOnly: !services.settings.PUBLIC_URL,
});

/** The document as it would be printed today: the same wording and code, with today's address and standing. */
export async function paperOf(services: Services, document: ClinicDocument): Promise<Paper> {
  const { clinicId, finalisedBy = "", signatureUri } = document;
  const read = new UnrestrictedReader(services.db, clinicId, "A signed document's PDF is the same for everyone");
  const clinic = (await read.get("clinic", clinicId)) ?? refuse("not_found");
  return documentPaper(document, {
    clinic,
    address: verifyAddressOf(services),
    logo: (await settingsOf(read)).logo,
    signatureImage: signatureUri && (await signaturePicture(services, clinicId, finalisedBy, signatureUri)),
  });
}

/** Changes a document that is still unsealed, in the server's own name, and returns it as it then stands. */
function amend(services: Services, { id, clinicId, authorId }: ClinicDocument, patch: Patch<"document">) {
  const user = { id: authorId, displayName: "Servidor", email: "" };
  const as = { userId: authorId, role: "vet", permissions: [], horseIds: [] } as const;
  return changeClinic(services, { clinicId, user, as }, async (transaction) => {
    const current = async () => (await transaction.read.findAnywhere("document", id)) ?? refuse("not_found");
    if (!(await current()).pdfSha256) await transaction.writeTrusted([update("document", await current(), patch)]);
    return current();
  });
}

async function seal(services: Services, given: ClinicDocument): Promise<ClinicDocument> {
  let document = given;
  const holder = await documentWithCode(services.db, document.verifyCode ?? "");
  if (holder?.id !== document.id || holder.clinicId !== document.clinicId) {
    document = await amend(services, document, { verifyCode: newVerifyCode() });
  }
  // The stored PDF is the document as signed, even if its revocation arrived in the same batch.
  const pdf = await renderPdf(await paperOf(services, { ...document, revokedAt: undefined }));
  const pdfSha256 = sha256Of(pdf);
  await services.files.put(pdfKey(document.clinicId, pdfSha256), pdf);
  return amend(services, document, {
    pdfSha256,
    pdfUri: `/documents/${document.id}/pdf?copy=original`,
    pdfVerifyUrl: verifyUrlOf(verifyAddressOf(services), document.verifyCode ?? ""),
  });
}

export const awaitsSeal = (document: ClinicDocument): boolean => isFinalised(document) && !document.pdfSha256;

const underWay = new Map<string, Promise<ClinicDocument>>();

/** The document with its stored PDF, which is made now if a crash left it without one. */
export function sealed(services: Services, document: ClinicDocument): Promise<ClinicDocument> {
  if (!awaitsSeal(document)) return Promise.resolve(document);
  const key = `${document.clinicId}/${document.id}`;
  const sealing = underWay.get(key) ?? seal(services, document).finally(() => underWay.delete(key));
  underWay.set(key, sealing);
  return sealing;
}

/** The stored PDF. One that no longer matches its hash is a fault, and is never served. */
export async function storedPdf({ files }: Services, { clinicId, pdfSha256 }: ClinicDocument): Promise<Buffer> {
  const pdf = await files.get(pdfKey(clinicId, pdfSha256 ?? refuse("document_not_signed")));
  if (pdf && sha256Of(pdf) === pdfSha256) return pdf;
  throw Object.assign(new Error("A stored PDF is missing or altered"), { code: "STORED_PDF_DAMAGED" });
}
