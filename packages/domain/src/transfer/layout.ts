// Finds a sheet's header and what its columns hold.
import { sortBy } from "../common/lists";
import { fold } from "../common/search";
import { type ColumnName, COLUMNS_OF, fitOf, KIND_LABELS, matchColumns, SHEET_KINDS, type SheetKind } from "./columns";
import type { SheetChoice } from "./requests";

/** A number only where the file stored one, so that its spelling cannot be ambiguous. */
export type TableCell = string | number;

export interface TableRow {
  line: number;
  cells: TableCell[];
}

/** One sheet of a file, without its empty rows. */
export interface Table {
  name: string;
  rows: TableRow[];
}

export interface Layout {
  kind: SheetKind;
  headerLine: number;
  headings: string[];
  columns: (ColumnName | null)[];
  /** The rows above the header, such as a title. */
  preamble: TableRow[];
  body: TableRow[];
}

const ROWS_BEFORE_HEADER = 30;

const headingsOf = ({ cells }: TableRow) => cells.map(String);

/** Settles a tie: by the sheet's name, and for a bare list of names in favour of horses. */
function leaning(kind: SheetKind, sheetName: string, fit: number): number {
  if (KIND_LABELS[kind].some((label) => fold(sheetName).includes(fold(label).slice(0, 5)))) return 0.5;
  return kind === "horse" && fit === 1 ? 0.25 : 0;
}

/** The row and kind that fit best, the earliest row first. */
export function bestHeader({ name, rows }: Table, kinds: readonly SheetKind[] = SHEET_KINDS) {
  const candidates = rows.slice(0, ROWS_BEFORE_HEADER).flatMap((row, at) =>
    kinds.map((kind) => {
      const fit = fitOf(kind, headingsOf(row));
      return { at, kind, score: fit && fit + leaning(kind, name, fit) };
    }),
  );
  return sortBy(candidates, ({ score }) => score, "desc").find(({ score }) => score > 0);
}

export function layoutOf(table: Table, choice?: SheetChoice | null): Layout {
  const { rows } = table;
  const best = bestHeader(table);
  const filled = rows.slice(0, ROWS_BEFORE_HEADER).map(({ cells }) => cells.filter((cell) => cell !== "").length);
  const fullest = filled.indexOf(Math.max(...filled));
  // A title such as "Caballos" reads as a heading, but not above a wider row that could be the header.
  const at = best && (filled[best.at]! > 1 || filled[fullest] === 1) ? best.at : fullest;
  const kind = choice?.kind ?? best?.kind ?? "horse";
  const headings = headingsOf(rows[at]!);
  const allowed: readonly ColumnName[] = COLUMNS_OF[kind];
  const chosen = choice?.columns?.map((column) => (column && allowed.includes(column) ? column : null));
  const header = fold(headings.join());
  return {
    kind,
    headerLine: rows[at]!.line,
    headings,
    columns: chosen ? headings.map((_, place) => chosen[place] ?? null) : matchColumns(kind, headings),
    preamble: rows.slice(0, at),
    // A printed list repeats its header on each page.
    body: rows.slice(at + 1).filter(({ cells }) => cells[0] !== headings[0] || fold(cells.join()) !== header),
  };
}
