// The xlsx libraries need a Blob made of bytes and a worker. React Native has neither, so the few parts are written here.
import escapeHtml from "escape-html";
import { strToU8, zipSync } from "fflate";
import { chunks } from "../common/lists";
import { type Day, DAY_MS, type Time } from "../common/time";

export const XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** A string is always a text cell, so "=1+1" never runs and a chip keeps its zeros. Pass amounts as numbers. */
export type Cell = string | number | boolean | null | undefined | DateCell;

/** A day, or a day and its time on the wall, which a spreadsheet can sort and filter as such. */
export interface DateCell {
  day: Day;
  time?: Time;
}

export interface Sheet {
  name: string;
  /** The first row is the header. */
  rows: readonly (readonly Cell[])[];
}

const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const ROWS_PER_PIECE = 200;
const LONGEST_CELL = 32_767;
const STYLE = { text: 1, header: 2, day: 3, dayAndTime: 4 };
/** A spreadsheet counts days from here. */
export const SPREADSHEET_DAY_ZERO = "1899-12-30";

const STYLES = `<styleSheet ${MAIN}><numFmts count="2"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="dd/mm/yyyy\\ hh:mm"/></numFmts><fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts><fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills><borders count="1"><border/></borders><cellStyleXfs count="1"><xf/></cellStyleXfs><cellXfs count="5"><xf numFmtId="0"/><xf numFmtId="49" applyNumberFormat="1"/><xf numFmtId="49" fontId="1" applyNumberFormat="1" applyFont="1"/><xf numFmtId="164" applyNumberFormat="1"/><xf numFmtId="165" applyNumberFormat="1"/></cellXfs></styleSheet>`;

// eslint-disable-next-line no-control-regex -- XML cannot hold these characters
const xmlText = (text: string) => escapeHtml(text.replace(/[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g, ""));

const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : "") + String.fromCharCode(65 + (index % 26));

function cellXml(cell: Cell, column: number, row: number): string {
  if (cell === null || cell === undefined || cell === "") return "";
  const place = `r="${columnName(column)}${row + 1}"`;
  if (typeof cell === "object") {
    const days = (Date.parse(`${cell.day}T${cell.time ?? "00:00"}Z`) - Date.parse(SPREADSHEET_DAY_ZERO)) / DAY_MS;
    return `<c ${place} s="${cell.time ? STYLE.dayAndTime : STYLE.day}"><v>${days}</v></c>`;
  }
  if (typeof cell === "boolean") return `<c ${place} t="b"><v>${Number(cell)}</v></c>`;
  if (typeof cell === "number" && Number.isFinite(cell)) return `<c ${place}><v>${cell}</v></c>`;
  // Spreadsheets read "_x0041_" as an escaped letter.
  const text = xmlText(String(cell).slice(0, LONGEST_CELL)).replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_");
  return `<c ${place} s="${row === 0 ? STYLE.header : STYLE.text}" t="inlineStr"><is><t xml:space="preserve">${text}</t></is></c>`;
}

const widthOf = (cell: Cell) => (cell && typeof cell === "object" ? "31/12/2000 23:59" : String(cell ?? "")).length;

function* sheetXml({ rows }: Sheet): Iterable<string> {
  const widths: number[] = [];
  for (const row of rows.slice(0, 200))
    row.forEach((cell, at) => (widths[at] = Math.max(widths[at] ?? 14, Math.min(widthOf(cell) + 2, 50))));
  // Columns are text too, so that a chip typed into a template is not turned into a number.
  const columns = widths.map(
    (width, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"${isText(rows, at) ? ` style="${STYLE.text}"` : ""}/>`,
  );
  yield `${PROLOGUE}<worksheet ${MAIN}>${columns.length > 0 ? `<cols>${columns.join("")}</cols>` : ""}<sheetData>`;
  const rowXml = (row: readonly Cell[], at: number) =>
    `<row r="${at + 1}">${row.map((cell, column) => cellXml(cell, column, at)).join("")}</row>`;
  for (const [piece, some] of chunks(rows, ROWS_PER_PIECE).entries())
    yield some.map((row, at) => rowXml(row, piece * ROWS_PER_PIECE + at)).join("");
  yield "</sheetData></worksheet>";
}

const isText = (rows: Sheet["rows"], column: number) => !rows.some((row) => typeof row[column] === "number");

const relations = (targets: [type: string, target: string][]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`)
    .join("")}</Relationships>`;

const contentType = (part: string, type: string) =>
  `<Override PartName="/xl/${part}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** The files that are zipped into an xlsx, each made a piece at a time. */
export function workbookParts(sheets: readonly Sheet[]): (readonly [path: string, pieces: Iterable<string>])[] {
  const paths = sheets.map((_, at) => `worksheets/sheet${at + 1}.xml`);
  const listed = sheets.map(
    ({ name }, at) =>
      `<sheet name="${xmlText(name.replace(/[\\/?*[\]:']/g, " ").slice(0, 31))}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  const types = [
    contentType("workbook.xml", "sheet.main"),
    contentType("styles.xml", "styles"),
    ...paths.map((path) => contentType(path, "worksheet")),
  ];
  const parts: [string, string][] = [
    [
      "[Content_Types].xml",
      `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${types.join("")}</Types>`,
    ],
    ["_rels/.rels", relations([["officeDocument", "xl/workbook.xml"]])],
    ["xl/workbook.xml", `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed.join("")}</sheets></workbook>`],
    [
      "xl/_rels/workbook.xml.rels",
      relations([...paths.map((path): [string, string] => ["worksheet", path]), ["styles", "styles.xml"]]),
    ],
    ["xl/styles.xml", STYLES],
  ];
  return [
    ...parts.map(([path, xml]) => [path, [PROLOGUE + xml]] as const),
    ...sheets.map((sheet, at) => [`xl/${paths[at]}`, sheetXml(sheet)] as const),
  ];
}

/** An xlsx file of these sheets. */
export function workbookOf(sheets: readonly Sheet[]): Promise<Uint8Array> {
  const files = workbookParts(sheets).map(([path, pieces]) => [path, strToU8([...pieces].join(""))] as const);
  return Promise.resolve(zipSync(Object.fromEntries(files), { level: 3 }));
}
