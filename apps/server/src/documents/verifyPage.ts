// The public pages behind a QR code. They have no script, and no link but the one to the PDF.
import { inFours } from "@equine/domain/common/codes";
import { titleOfDocument, writtenMoment } from "@equine/domain/documents/documentPaper";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import { inLanguage, type Language } from "@equine/domain/language/phrases";
import type { Stored } from "@equine/domain/model/entities";
import { letterheadOf, PAPER_COLOURS } from "@equine/domain/paper/paper";
import { htmlTag as tag } from "@equine/domain/paper/paperHtml";

const { accent, ink, muted, wash } = PAPER_COLOURS;

const STYLE = `body { font: 17px/1.4 system-ui, sans-serif; color: ${ink}; background: ${wash}; margin: 0; overflow-wrap: anywhere }
main { max-width: 760px; margin: auto; padding: 16px; display: grid; gap: 12px } h1, p, dl, dd { margin: 0 }
h1, dl, .sample { padding: 18px; border-radius: 16px; background: #fff } h1 { font-size: 26px }
.valid { background: #D1FAE5; color: #00613C } .revoked { background: #FDE8E8; color: #A31D1D } .sample { background: #FEF9C3 }
dt, .hint { color: ${muted}; font-size: 15px } dd { font-weight: 600; margin-bottom: 10px } dd:last-child { font: 14px monospace; margin: 0 }
a, button, input { display: block; box-sizing: border-box; width: 100%; min-height: 56px; padding: 16px; border-radius: 16px; font: inherit }
a, button { background: ${accent}; color: #fff; border: 0; font-weight: 600; text-align: center; text-decoration: none }
input { border: 1px solid #767676; margin: 6px 0 12px; text-transform: uppercase }
iframe { display: none; width: 100%; height: 1000px; border: 0 } @media (min-width: 900px) { iframe { display: block } }`;

const PHRASES = {
  heading: ["Verificar un documento", "Verify a document"],
  valid: ["Documento válido", "Valid document"],
  revoked: ["Documento revocado", "Revoked document"],
  document: ["Documento", "Document"],
  issuer: ["Emitido por", "Issued by"],
  signedAt: ["Firmado el", "Signed on"],
  receivedAt: ["Registrado en el servidor el", "Recorded by the server on"],
  revokedAt: ["Revocado el", "Revoked on"],
  code: ["Código de verificación", "Verification code"],
  hash: ["SHA-256 del PDF original", "SHA-256 of the original PDF"],
  open: ["Ver el PDF", "View the PDF"],
  compare: [
    "Compara el PDF con tu papel: el texto y las firmas deben coincidir.",
    "Compare the PDF with your paper: the text and the signatures must match.",
  ],
  noLonger: [
    "Quien lo emitió lo ha anulado. Pídele el que lo sustituye.",
    "Its issuer has withdrawn it. Ask them for its replacement.",
  ],
  check: ["Verificar", "Verify"],
  unknown: ["Código desconocido", "Unknown code"],
  unknownHint: [
    "Revisa el código. Un documento firmado sin cobertura aparece aquí cuando el dispositivo la recupera.",
    "Check the code. A document signed with no signal appears here once the device has signal again.",
  ],
  tooMany: ["Demasiados intentos", "Too many attempts"],
  tooManyHint: ["Vuelve a probar dentro de 15 minutos.", "Try again in 15 minutes."],
} as const;

const page = (language: Language, body: string) =>
  `<!doctype html><html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex, nofollow, noarchive">${tag("title", inLanguage(PHRASES, language).heading)}<style>${STYLE}</style></head><body><main>${body}</main></body></html>`;

export function verdictPage(document: ClinicDocument, clinic: Stored<"clinic">): string {
  const { language, verifyCode = "", status } = document;
  const words = inLanguage(PHRASES, language);
  const letterhead = { ...letterheadOf(clinic, language), ...document.issuedBy };
  const when = (at: string | undefined) => at && writtenMoment(at, clinic.timeZone, language);
  const facts = [
    [words.document, titleOfDocument(document)],
    [words.issuer, [letterhead.name, ...letterhead.lines.slice(0, 1)].join(" · ")],
    [words.signedAt, when(document.signedAt)],
    [words.receivedAt, when(document.receivedAt)],
    [words.revokedAt, when(document.revokedAt)],
    [words.code, inFours(verifyCode)],
    [words.hash, document.pdfSha256],
  ].map(([label, value]) => (value ? tag("dt", label) + tag("dd", value) : ""));
  const isValid = status === "signed";
  // Relative, so that it works behind a proxy that adds a prefix. A code holds only letters and digits.
  const pdf = `${verifyCode}/pdf`;
  return page(
    language,
    `${isValid ? tag("h1", `✓ ${words.valid}`, "valid") : tag("h1", `✕ ${words.revoked}`, "revoked")}${tag("p", letterhead.sampleNotice, "sample")}
<dl>${facts.join("")}</dl>${tag("p", isValid ? words.compare : words.noLonger, "hint")}
<a href="${pdf}" rel="nofollow">${words.open}</a><iframe src="${pdf}" title="PDF" loading="lazy"></iframe>`,
  );
}

export function codeFormPage(language: Language): string {
  const words = inLanguage(PHRASES, language);
  return page(
    language,
    `${tag("h1", words.heading)}<form><label>${words.code}<input name="code" required maxlength="40" autocomplete="off" autocapitalize="characters" spellcheck="false"></label><button>${words.check}</button></form>`,
  );
}

export function refusalPage(language: Language, reason: "unknown" | "tooMany"): string {
  const words = inLanguage(PHRASES, language);
  return page(language, tag("h1", words[reason]) + tag("p", words[`${reason}Hint`], "hint"));
}
