// The one model of everything that is printed. The server draws it as a PDF, and a device with no signal as HTML.
import { dotted } from "../language/formats";
import { inLanguage, type Language } from "../language/phrases";
import type { Stored } from "../model/entities";
import type { Signature } from "./signature";

export interface Column {
  title: string;
  /** Takes the width that the other columns leave. */
  grow?: boolean;
  numeric?: boolean;
}

/** A place to sign: with `signature` or `image` it is signed, and with neither it is left for a pen. */
export interface SignatureBox {
  label: string;
  /** Under the line. Absent ones are left out. */
  lines: (string | undefined)[];
  signature?: Signature | undefined;
  /** A PNG or JPEG, as a data URI. */
  image?: string | undefined;
}

export type Block =
  | { type: "heading"; text: string }
  | { type: "paragraph"; text: string }
  /** A warning on a tinted band. */
  | { type: "notice"; text: string }
  /** A QR code of `text`, 32 mm wide within its blank border, with `title` above it and `lines` beside it. */
  | { type: "qr"; text: string; title?: string; lines?: string[] }
  /** With `seal`, its QR code stands beside them and its lines below, so that no page break parts them. */
  | { type: "signatures"; signatures: SignatureBox[]; seal?: { qr: string; lines: string[] } | undefined }
  | { type: "pageBreak" }
  /** Labelled facts side by side. Absent lines are left out. */
  | { type: "facts"; facts: { label: string; lines: (string | undefined)[] }[] }
  | { type: "table"; columns: Column[]; sections: { heading?: string | undefined; rows: string[][] }[] }
  | { type: "totals"; rows: { label: string; value: string; strong?: boolean }[] };

export interface Letterhead {
  name: string;
  lines: string[];
  /** A PNG or JPEG, as a data URI. */
  logo?: string | undefined;
  /** Printed on every page of a sample clinic's papers. */
  sampleNotice?: string | undefined;
}

export interface Paper {
  language: Language;
  letterhead: Letterhead;
  title: string;
  /** A number or code, under the title. */
  reference?: string;
  footnote?: string;
  /** Written faintly across every page. */
  watermark?: string | undefined;
  blocks: Block[];
}

/** Only pictures that the paper itself carries are drawn, so a paper never makes anything fetch an address. */
export const embeddedImage = (uri: string | undefined): string | undefined =>
  uri && /^data:image\/(png|jpeg);base64,[\w+/=]+$/.test(uri) ? uri : undefined;

export const PAPER_COLOURS = { accent: "#C23C64", ink: "#292929", muted: "#4D5C61", wash: "#F4F7F7", rule: "#D9E0E0" };

const PHRASES = {
  taxId: ["NIF", "Tax id"],
  licence: ["Colegiado n.º", "Licence no."],
  sample: ["EJEMPLO · datos inventados · sin validez", "SAMPLE · invented data · not valid"],
} as const;

export function letterheadOf(clinic: Stored<"clinic">, language: Language): Letterhead {
  const words = inLanguage(PHRASES, language);
  const lines = [
    dotted(
      clinic.taxId && `${words.taxId} ${clinic.taxId}`,
      clinic.licenceNo && `${words.licence} ${clinic.licenceNo}`,
    ),
    clinic.address ?? "",
    dotted(clinic.phone, clinic.email),
  ];
  return { name: clinic.name, lines: lines.filter(Boolean), sampleNotice: clinic.sample ? words.sample : undefined };
}

/** A name for the saved file that is safe in a header and on any file system. */
export const safeFileName = (name: string, extension: string): string =>
  `${name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .replace(/[^\w.-]+/g, "-")}.${extension}`;

export const fileNameOf = ({ title, reference = "" }: Paper): string => safeFileName(`${title} ${reference}`, "pdf");
