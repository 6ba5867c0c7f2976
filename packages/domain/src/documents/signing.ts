// The acts that take a document from draft to signed, and from signed to revoked.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Stored } from "../model/entities";
import { senderFields } from "../model/validation";
import { create, remove, update, type Write } from "../model/writes";
import { isRealSignature, type Signature } from "../paper/signature";
import * as entities from "./entities";

export type ClinicDocument = Stored<"document">;

export interface Signing {
  signerName: string;
  signerTaxId: string;
  signerCapacity: "owner" | "representative";
  signature: Signature;
  vetSignature: Signature;
}

export const isFinalised = ({ status }: Pick<ClinicDocument, "status">): boolean =>
  status === "signed" || status === "revoked";
export const ownerSigns = ({ signers }: ClinicDocument): boolean => signers !== "vet";
export const vetSigns = ({ signers }: ClinicDocument): boolean => signers !== "owner";

export const wordingHashOf = ({ name, wording }: ClinicDocument): string =>
  bytesToHex(sha256(utf8ToBytes(JSON.stringify([name, wording]))));

/** Whether the vet has signed, on the screen or before sending it, or has no need to. */
export const hasVetSignature = (document: ClinicDocument, { vetSignature }: Signing): boolean =>
  !vetSigns(document) || isRealSignature(document.vetSignature ?? vetSignature);

export const mayFinalise = (document: ClinicDocument, signing: Signing): boolean =>
  hasVetSignature(document, signing) && (!ownerSigns(document) || isRealSignature(signing.signature));

const vetPart = (document: ClinicDocument, { vetSignature }: Signing) =>
  vetSigns(document) && !document.vetSignature ? { vetSignature } : {};

/**
 * The rules add the time and the code, on the device, so the paper can be handed over at once. A draft is replaced by
 * a new record, `signedId`, that holds the text as it was read: the signature then stands even if a colleague edited,
 * deleted or signed the draft while this device had no signal.
 */
export function finalise(document: ClinicDocument, signing: Signing, signedId: string): Write[] {
  const { signerName, signerTaxId, signerCapacity, signature } = signing;
  const signed = {
    ...(ownerSigns(document) && { signerName, signerTaxId, signerCapacity, signature }),
    ...vetPart(document, signing),
    status: "signed" as const,
    wordingHash: wordingHashOf(document),
  };
  if (document.status !== "draft") return [update("document", document, signed)];
  const copy = { ...senderFields(entities.document, document), ...signed, id: signedId, at: null };
  return [create("document", copy), remove("document", document)];
}

export const sendToOwner = (document: ClinicDocument, signing: Signing): Write =>
  update("document", document, { status: "to_sign", ...vetPart(document, signing) });

export const withdrawFromOwner = (document: ClinicDocument): Write => update("document", document, { status: "draft" });

export const revoke = (document: ClinicDocument, revocationReason: string): Write =>
  update("document", document, { status: "revoked", revocationReason });
