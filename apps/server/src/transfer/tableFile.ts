// Turns an uploaded CSV, workbook or contacts file into tables.
import { isUtf8 } from "node:buffer";
import { createRequire } from "node:module";
import { text as textOf } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { sortBy } from "@equine/domain/common/lists";
import { Refusal, refuse } from "@equine/domain/common/refusal";
import { bestHeader, type Table, type TableCell, type TableRow } from "@equine/domain/transfer/layout";
import { IMPORT_LIMITS } from "@equine/domain/transfer/requests";
import { detect } from "chardet";
import { parse } from "csv-parse";
import iconv from "iconv-lite";
import { Piscina } from "piscina";
import type readXlsxFile from "read-excel-file/universal";
import { contactRows } from "./contactsFile";
import { otherWorkbookSheets } from "./otherWorkbooks";
import { giveWay } from "./pacing";
import { type OpenZip, openZip } from "./zipFiles";

const DELIMITERS = [";", "\t", ",", "|"];
/** The first bytes of an xlsx or ods file, and of an xls file. */
const [ZIP, XLS] = ["504b0304", "d0cf11e0"];
const HEAD_LENGTH = 64_000;
const SLICE_BYTES = 16_384;
/** A spreadsheet's own limit, which the empty rows of a file count against. */
const MOST_LINES = 1_048_576;
const MOST_CELLS = 12_000_000;
const MOST_PARTS = 2000;
/** One more than the longest note, so that a longer cell is reported and never cut in silence. */
const LONGEST_CELL = 20_001;

const tooLarge = () =>
  refuse("table_too_large", undefined, { rows: IMPORT_LIMITS.rows, columns: IMPORT_LIMITS.columns });

function cellOf(value: unknown): TableCell {
  if (typeof value === "number") return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  const text = (value as string | boolean | null)?.toString().slice(0, LONGEST_CELL).normalize().trim() ?? "";
  // The two ways in which people stop a spreadsheet from reading digits as a number.
  return text.replace(/^="(.*)"$/, "$1").replace(/^'(?=[\d+])/, "");
}

function addRow(rows: TableRow[], line: number, values: readonly unknown[]): void {
  const width = values.findLastIndex((value) => value !== "" && value !== null) + 1;
  if (width > IMPORT_LIMITS.columns || line > MOST_LINES) tooLarge();
  const cells = values.slice(0, IMPORT_LIMITS.columns).map(cellOf);
  // A row of dashes or stars only divides the sheet.
  if (cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell))) && rows.push({ line, cells }) > IMPORT_LIMITS.rows)
    tooLarge();
}

async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    await giveWay();
    yield bytes.subarray(at, at + SLICE_BYTES);
  }
}

async function csvRows(text: string, delimiter: string, isSample = false): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 0;
  const parser = parse({
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record: (values: string[]) => void addRow(rows, ++line, values),
  });
  try {
    await pipeline(slicesOf(Buffer.from(text)), parser.resume());
  } catch (error) {
    if (isSample) return rows;
    throw error instanceof Refusal ? error : new Refusal({ code: "unclosed_quote", params: { line: line + 1 } });
  }
  return rows;
}

async function tableOf(
  name: string,
  lines: Iterable<readonly [line: number, values: readonly unknown[]]>,
): Promise<Table> {
  const rows: TableRow[] = [];
  for (const [line, values] of lines) {
    await giveWay();
    addRow(rows, line, values);
  }
  return { name, rows };
}

async function textTable(bytes: Buffer, name: string): Promise<Table> {
  // Text that is not Unicode is read as Windows-1252, which Excel writes in Spain. Guessing among 8-bit encodings goes
  // wrong on short files.
  const wide = bytes.includes(0) ? detect(bytes.subarray(0, HEAD_LENGTH)) : undefined;
  const text = iconv.decode(bytes, wide?.startsWith("UTF") ? wide : isUtf8(bytes) ? "utf8" : "windows-1252");
  if (text.includes("\0") || text.startsWith("%PDF") || /^\s*<[!?a-z]/i.test(text)) refuse("unreadable_table");
  if (!/[^\s;,|"]/.test(text)) refuse("empty_table");
  if (/^\s*BEGIN:VCARD/i.test(text)) return tableOf(name, contactRows(text));
  // The separator is the one under which a header appears, or failing that the most cells.
  const fits = [];
  for (const delimiter of DELIMITERS) {
    const rows = await csvRows(text.slice(0, HEAD_LENGTH), delimiter, true);
    const width = (rows[0]?.cells.length ?? 0) / (IMPORT_LIMITS.columns + 1);
    fits.push({ delimiter, fit: (bestHeader({ name, rows })?.score ?? 0) + width });
  }
  return { name, rows: await csvRows(text, sortBy(fits, ({ fit }) => fit, "desc")[0]!.delimiter) };
}

/** The library's own function, run in a worker thread, since it cannot pause. */
const workbookReader = new Piscina<ArrayBuffer, Awaited<ReturnType<typeof readXlsxFile>>>({
  filename: createRequire(import.meta.url).resolve("read-excel-file/universal"),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  execArgv: [],
});

/** The reader fills a sheet's whole rectangle, so one far-off cell in a tiny file would take all the memory. */
async function cellsSpanned(xml: string): Promise<number> {
  let [rows, columns] = [0, 0];
  for (const [, letters = "", digits, rest] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,500})/g)) {
    await giveWay();
    rows = Math.max(rows, Number(digits));
    if (!rest!.endsWith("/"))
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
  }
  return rows > MOST_LINES ? Infinity : rows * (columns + 1);
}

async function requireModestWorkbook(zip: OpenZip): Promise<void> {
  const unpacked = zip.entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (zip.entries.length > MOST_PARTS || unpacked > IMPORT_LIMITS.unpackedMegabytes * 1024 * 1024) tooLarge();
  let cells = 0;
  // Reading also fails for a part that is larger than it claims.
  for (const entry of zip.entries.filter(({ fileName }) => /\.(xml|rels)$/i.test(fileName)))
    if ((cells += await cellsSpanned(await textOf(await zip.read(entry)))) > MOST_CELLS) tooLarge();
}

async function workbookTables(bytes: Buffer): Promise<Table[]> {
  try {
    const zip = bytes.toString("hex", 0, 4) === ZIP ? await openZip(bytes) : undefined;
    if (zip) await requireModestWorkbook(zip);
    const isXlsx = zip && !zip.entries.some(({ fileName }) => fileName === "content.xml");
    const sheets = isXlsx ? await workbookReader.run(new Uint8Array(bytes).buffer) : await otherWorkbookSheets(bytes);
    const tables: Table[] = [];
    for (const { sheet, data } of sheets ?? tooLarge())
      tables.push(
        await tableOf(
          sheet,
          data.map((values, at) => [at + 1, values] as const),
        ),
      );
    return tables;
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal({ code: "unreadable_table" });
  }
}

export async function tablesIn({ bytes, name }: { bytes: Buffer; name: string }): Promise<Table[]> {
  const isWorkbook = [ZIP, XLS].includes(bytes.toString("hex", 0, 4));
  const tables = (isWorkbook ? await workbookTables(bytes) : [await textTable(bytes, name)]).filter(
    ({ rows }) => rows.length > 0,
  );
  if (
    tables.length > IMPORT_LIMITS.sheets ||
    tables.reduce((sum, { rows }) => sum + rows.length, 0) > IMPORT_LIMITS.rows
  )
    tooLarge();
  return tables.length > 0 ? tables : refuse("empty_table");
}
