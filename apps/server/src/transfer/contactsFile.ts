// A phone's contacts as a sheet of clients. A contact's row is the line of the file on which it begins.
import { sortBy } from "@equine/domain/common/lists";
import { Refusal } from "@equine/domain/common/refusal";
import ICAL from "ical.js";
import iconv from "iconv-lite";
import quotedPrintable from "quoted-printable";

const HEADINGS = ["Cliente", "Teléfono", "Correo", "Dirección", "Código postal", "Población", "Provincia", "País"];

/** Android writes vCard 2.1, whose bare parameters and quoted-printable values the parser does not take. */
function modernised(card: string): string {
  return card
    .replace(
      /^([^:\n]*);(?:ENCODING=)?QUOTED-PRINTABLE([^:\n]*):((?:.*=\n)*.*)/gim,
      (_, name: string, rest: string, value: string) => {
        const charset = /CHARSET=([\w-]+)/i.exec(name + rest)?.[1] ?? "utf8";
        const text = iconv.decode(Buffer.from(quotedPrintable.decode(value), "latin1"), charset);
        return `${name}${rest}:${text.replace(/\r?\n/g, "\\n")}`;
      },
    )
    .replace(
      /^(?:\w+\.)?([\w-]+(?:;[^:\n]*)?):/gm,
      (_, head: string) => `${head.replace(/;(?=[^=;]*(;|$))/g, ";TYPE=")}:`,
    )
    .replace(/^VERSION:2\.1/im, "VERSION:3.0");
}

const partsOf = (value: unknown): string[] =>
  (Array.isArray(value) ? (value as unknown[]) : [value ?? ""]).map((part) => [part].flat().join(" "));

function cellsOf(text: string): string[] {
  const card = ICAL.Component.fromString(modernised(text));
  const parts = (name: string) => partsOf(card.getFirstPropertyValue(name));
  const all = (name: string) =>
    sortBy(card.getAllProperties(name), (property) => Number(!/cell/i.test(String(property.getParameter("type")))))
      .map((property) => partsOf(property.getFirstValue()).join("").replace(/^tel:/i, ""))
      .join(" / ");
  const [surname, given, middle] = parts("n");
  const name = parts("fn").join(", ") || [given, middle, surname].join(" ").trim() || parts("org").join(" ");
  const [, flat, street, town = "", province = "", postcode = "", country = ""] = parts("adr");
  return [name, all("tel"), all("email"), [street, flat].filter(Boolean).join(", "), postcode, town, province, country];
}

export function* contactRows(file: string): Iterable<readonly [line: number, cells: string[]]> {
  yield [0, HEADINGS];
  let line = 1;
  for (const text of file.replace(/\r\n?/g, "\n").split(/^(?=BEGIN:VCARD)/im)) {
    try {
      if (text.trim()) yield [line, cellsOf(text)];
    } catch (cause) {
      throw Object.assign(new Refusal({ code: "unreadable_contact", params: { line } }), { cause });
    }
    line += text.split("\n").length - 1;
  }
}
