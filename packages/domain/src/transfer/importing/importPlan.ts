import { sortBy } from "../../common/lists";
import type { Day } from "../../common/time";
import type { Reader } from "../../model/rules";
import { isMonthFirst } from "../cells";
import { COLUMNS_OF, PROTOCOL_COLUMNS, type SheetKind } from "../columns";
import { type Layout, layoutOf, type Table } from "../layout";
import type { Answers, ImportProblem, SheetChoice, SheetReport } from "../requests";
import { importClient } from "./clients";
import { CoOwners } from "./coOwners";
import { importHorse, type Importing } from "./horses";
import { openMatchers, type Pause } from "./matchers";
import { ImportMemory, type Mark, type Past } from "./memory";
import { OldNotes } from "./notes";
import type { PlannedWrite } from "./register";
import { RowReader, type SheetReading } from "./rowReader";
import { importMedicine, importService } from "./stock";

export interface ImportPlan {
  sheets: SheetReport[];
  writes: PlannedWrite[];
  problems: ImportProblem[];
  remarks: ImportProblem[];
  marks: Mark[];
}

interface PlanOptions {
  clinicId: string;
  today: Day;
  timeZone: string;
  past: Past;
  choices?: readonly (SheetChoice | null)[];
  answers?: Answers;
  pause: Pause;
  /** From 0 to 1, by the rows read. */
  onProgress?(done: number): void;
}

const DATE_COLUMNS = ["birthDate", "expiry", "date", ...PROTOCOL_COLUMNS] as const;
const SUM_ROW = /^(sub)?total(es)?\b:?\s*\d*$/i;
/** Clients are read first, so that horses find their owners, and notes last, so that they find their horses. */
const READING_ORDER: readonly SheetKind[] = ["client", "horse", "catalogItem", "kitItem", "timelineEntry"];

const IMPORTERS: Record<SheetKind, (row: RowReader, importing: Importing) => unknown> = {
  client: (row, { matchers }) => importClient(row, matchers, true),
  horse: importHorse,
  catalogItem: (row, { matchers }) => importService(row, matchers),
  kitItem: (row, { matchers }) => importMedicine(row, matchers),
  timelineEntry: (row, { notes }) => notes.importRow(row),
};

function isNamed(row: RowReader, kind: SheetKind): boolean {
  if (row.cell(COLUMNS_OF[kind][0])) return true;
  if (kind === "timelineEntry") return Boolean(row.cell("chipNo") ?? row.cell("ueln"));
  return kind === "horse" && Boolean(row.cell("client"));
}

async function readSheet(reading: SheetReading, importing: Importing, beforeRow: Pause): Promise<void> {
  const { kind, columns, headings, preamble, body } = reading;
  if (!columns.includes(COLUMNS_OF[kind][0]))
    return void reading.problems.push({ line: reading.headerLine, sheet: reading.sheet, code: "no_name_column" });
  for (const title of preamble) new RowReader(reading, title).remark({ code: "row_above_headings", skipped: true });
  for (const tableRow of body) {
    await beforeRow();
    const row = new RowReader(reading, tableRow);
    if (SUM_ROW.test(String(tableRow.cells.find((cell) => cell !== ""))))
      row.remark({ code: "row_of_totals", skipped: true });
    else if (tableRow.cells.slice(headings.length).some((cell) => cell !== ""))
      row.report({ code: "too_many_cells" }, undefined, true);
    else if (isNamed(row, kind)) await IMPORTERS[kind](row, importing);
    else row.report({ code: "row_without_name" }, undefined, true);
  }
}

function monthFirstColumns({ body, columns }: Layout) {
  const cellsAt = (place: number) => (place < 0 ? [] : body.map(({ cells }) => cells[place] ?? ""));
  return new Set(DATE_COLUMNS.filter((column) => isMonthFirst(cellsAt(columns.indexOf(column)))));
}

const reportOf = (name: string, { kind, headings, body, columns }: Layout): SheetReport => ({
  name,
  kind,
  columns: headings.map((heading, place) => ({
    heading: heading.slice(0, 80),
    example: String(body.find(({ cells }) => cells[place])?.cells[place] ?? "").slice(0, 80),
    column: columns[place] ?? null,
  })),
});

/** Works out what a file adds to a clinic. It writes nothing, and takes time in proportion to the rows. */
export async function planImport(read: Reader, tables: readonly Table[], options: PlanOptions): Promise<ImportPlan> {
  const { clinicId, today, timeZone, past, choices = [], answers = {}, pause } = options;
  const layouts = tables.map((table, at) => ({
    ...layoutOf(table, choices[at]),
    sheet: tables.length > 1 ? table.name : undefined,
  }));
  const rowCount = layouts.reduce((sum, { body }) => sum + body.length, 0);
  const horses = new Set((await read.list("horse")).map(({ id }) => id));
  const shared = new Set((await read.list("ownershipShare")).map(({ horseId }) => horseId));
  const claimed = new Set<string>();

  async function readAll() {
    const [memory, presumed] = [await ImportMemory.open(read, past), new Set<string>()];
    const matchers = await openMatchers(read, { clinicId, memory, answers, claimed, presumed, pause });
    const notes = new OldNotes(read, matchers, (id) => !horses.has(id));
    const importing = { matchers, notes, coOwners: new CoOwners(matchers, shared) };
    const lines: Pick<ImportPlan, "problems" | "remarks"> = { problems: [], remarks: [] };
    let rowsRead = 0;
    const beforeRow = () => (options.onProgress?.(rowsRead++ / rowCount), pause());
    for (const layout of sortBy(layouts, ({ kind }) => READING_ORDER.indexOf(kind)))
      await readSheet(
        { ...layout, ...lines, monthFirst: monthFirstColumns(layout), today, timeZone },
        importing,
        beforeRow,
      );
    importing.coOwners.planShares();
    const writes = Object.values(matchers).flatMap(({ register }) => register.planned);
    return { ...lines, writes, marks: memory.learnt, presumed };
  }

  const { presumed, ...first } = await readAll();
  // A row was taken for a correction of a record that a later row names unchanged, so it is a namesake after all.
  const plan = [...presumed].some((id) => claimed.has(id)) ? await readAll() : first;
  return { ...plan, sheets: layouts.map((layout, at) => reportOf(tables[at]!.name, layout)) };
}
