import { inFours } from "../common/codes";
import { type Instant, wallClock } from "../common/time";
import { dotted, formats } from "../language/formats";
import { inLanguage, type Language, type Phrase, say } from "../language/phrases";
import type { Stored } from "../model/entities";
import { type Block, letterheadOf, type Paper, type SignatureBox } from "../paper/paper";
import { type ClinicDocument, ownerSigns, vetSigns } from "./signing";
import { type VerifyAddress, verifyUrlOf } from "./verifyCode";
import { documentsWords } from "./words";

const NOT_OFFICIAL: Phrase = [
  "No es un documento oficial ni sustituye al DIE, la TME o la guía.",
  "This is not an official document and does not replace the DIE, the TME or the movement certificate (guía).",
];
const NOT_THE_STUDBOOK: Phrase = [
  "No es un documento oficial ni sustituye a los impresos del libro genealógico.",
  "This is not an official document and does not replace the studbook's own forms.",
];

/** These texts are kept apart from a template's wording, so that a clinic cannot edit them out. */
const NOTICES: Partial<Record<ClinicDocument["template"], Phrase>> = {
  die: NOT_OFFICIAL,
  tme: NOT_OFFICIAL,
  health_cert: NOT_OFFICIAL,
  insemination_cert: NOT_THE_STUDBOOK,
  foaling_cert: NOT_THE_STUDBOOK,
  breeding_report: NOT_THE_STUDBOOK,
};

const PHRASES = {
  owner: ["Firma del propietario", "Owner's signature"],
  representative: ["Firma del representante del propietario", "Signature of the owner's representative"],
  vet: ["Firma del veterinario", "Vet's signature"],
  signed: ["Firmado en pantalla el", "Signed on screen on"],
  code: ["Código de verificación", "Verification code"],
  check: [
    "Para comprobar este documento, escanea el código o escríbelo en",
    "To check this document, scan the code or type it at",
  ],
  localOnly: [
    "Solo local: este servidor aún no tiene dirección pública.",
    "Local only: this server has no public address yet.",
  ],
  pending: [
    "Copia hecha en el dispositivo. Se podrá verificar cuando el documento llegue al servidor.",
    "Copy made on the device. It can be verified once the document reaches the server.",
  ],
  revoked: ["REVOCADO", "REVOKED"],
  revokedOn: ["Este documento ya no es válido. Se revocó el", "This document is no longer valid. It was revoked on"],
  unsigned: ["SIN FIRMAR", "UNSIGNED"],
} as const;

export function writtenMoment(at: Instant, timeZone: string, language: Language): string {
  const { day, time } = wallClock(at, timeZone);
  return `${formats(language).day(day)}, ${time}`;
}

export const titleOfDocument = ({ name, template, language }: ClinicDocument): string =>
  name ?? say(documentsWords.value[template], language);

/** Everything that the signer reads. */
export function readingOf({ template, language, wording = [] }: ClinicDocument): Block[] {
  const notice = NOTICES[template];
  return [...(notice ? [{ type: "notice" as const, text: say(notice, language) }] : []), ...wording];
}

export interface Printing {
  clinic: Stored<"clinic">;
  address: VerifyAddress;
  logo?: string | undefined;
  /** The picture at `signatureUri`, as a data URI. */
  signatureImage?: string | undefined;
  /** The server does not have the signed document yet. */
  pending?: boolean;
}

export function signatureBoxes(document: ClinicDocument, image?: string): SignatureBox[] {
  const words = inLanguage(PHRASES, document.language);
  const { signature, signerName, signerTaxId, signerCapacity = "owner", vetSignature, vetSignerName } = document;
  const owner = { label: words[signerCapacity], lines: [signerName, signerTaxId], signature };
  const vet = { label: words.vet, lines: [vetSignerName], signature: vetSignature };
  const boxes = [...(ownerSigns(document) ? [owner] : []), ...(vetSigns(document) ? [vet] : [])];
  return boxes.map((box, at) => (at === 0 ? { ...box, image } : box));
}

export function documentPaper(document: ClinicDocument, printing: Printing): Paper {
  const { clinic, address, logo, signatureImage, pending } = printing;
  const { language, verifyCode, signedAt, revokedAt } = document;
  const words = inLanguage(PHRASES, language);
  const when = (at: Instant) => writtenMoment(at, clinic.timeZone, language);
  const title = titleOfDocument(document);
  const sealOf = (code: string, at: Instant) => ({
    qr: verifyUrlOf(address, code),
    lines: [
      `${words.signed} ${when(at)}. ${words.code}: ${inFours(code)}`,
      `${words.check} ${address.url}/verify`,
      ...(address.localOnly ? [words.localOnly] : []),
      ...(pending ? [words.pending] : []),
    ],
  });
  const seal = verifyCode && signedAt ? sealOf(verifyCode, signedAt) : undefined;
  const blocks: Block[] = [
    ...(revokedAt ? [{ type: "notice" as const, text: `${words.revokedOn} ${when(revokedAt)}.` }] : []),
    ...readingOf(document),
    { type: "signatures", signatures: signatureBoxes(document, signatureImage), seal },
  ];
  return {
    language,
    letterhead: { ...letterheadOf(clinic, language), ...document.issuedBy, logo },
    title,
    reference: verifyCode && inFours(verifyCode),
    footnote: dotted(title, verifyCode && `${words.code} ${inFours(verifyCode)}`),
    watermark: revokedAt ? words.revoked : verifyCode ? undefined : words.unsigned,
    blocks,
  };
}
