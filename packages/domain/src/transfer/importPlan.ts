import type { Day } from "../common/time";
import type { Reader } from "../model/rules";
import { isMonthFirst } from "./cells";
import { COLUMNS_OF, PROTOCOL_COLUMNS } from "./columns";
import { IMPORTERS, openRegisters, type Pause, type Registers } from "./importers";
import { layoutOf, type Table } from "./layout";
import type { PlannedWrite } from "./register";
import type { ImportProblem, SheetChoice, SheetReport } from "./requests";
import { RowReader, type SheetReading } from "./rowReader";

export interface ImportPlan {
  sheets: SheetReport[];
  writes: PlannedWrite[];
  problems: ImportProblem[];
}

interface PlanOptions {
  clinicId: string;
  today: Day;
  choices?: readonly (SheetChoice | null)[];
  pause: Pause;
}

const DATE_COLUMNS = ["birthDate", "expiry", ...PROTOCOL_COLUMNS] as const;
const SUM_ROW = /^(sub)?total(es)?\b:?\s*\d*$/i;

async function readSheet(reading: SheetReading, registers: Registers, pause: Pause): Promise<void> {
  const { kind, columns, headings, body } = reading;
  const [nameColumn] = COLUMNS_OF[kind];
  if (!columns.includes(nameColumn))
    return void reading.problems.push({ line: reading.headerLine, sheet: reading.sheet, code: "no_name_column" });
  for (const tableRow of body) {
    await pause();
    const row = new RowReader(reading, tableRow);
    const name = row.text(nameColumn);
    if (SUM_ROW.test(String(tableRow.cells.find((cell) => cell !== "")))) continue;
    if (tableRow.cells.slice(headings.length).some((cell) => cell !== ""))
      row.report({ code: "too_many_cells" }, undefined, true);
    else if (name || (kind === "horse" && row.cell("client") && !row.cell("chipNo"))) IMPORTERS[kind](row, registers);
    else row.report({ code: "row_without_name" }, undefined, true);
  }
}

/** Works out what a file adds to a clinic. It writes nothing, and takes time in proportion to the rows. */
export async function planImport(
  read: Reader,
  tables: readonly Table[],
  { clinicId, today, choices = [], pause }: PlanOptions,
): Promise<ImportPlan> {
  const registers = await openRegisters(read, clinicId, pause);
  const problems: ImportProblem[] = [];
  const sheets: SheetReport[] = [];
  for (const [at, table] of tables.entries()) {
    const layout = layoutOf(table, choices[at]);
    const cellsAt = (place: number) => layout.body.map(({ cells }) => cells[place] ?? "");
    const monthFirst = new Set(DATE_COLUMNS.filter((column) => isMonthFirst(cellsAt(layout.columns.indexOf(column)))));
    const sheet = tables.length > 1 ? table.name : undefined;
    await readSheet({ ...layout, sheet, monthFirst, today, problems }, registers, pause);
    const columns = layout.headings.map((heading, place) => ({
      heading: heading.slice(0, 80),
      example: String(layout.body.find(({ cells }) => cells[place])?.cells[place] ?? "").slice(0, 80),
      column: layout.columns[place] ?? null,
    }));
    sheets.push({ name: table.name, kind: layout.kind, columns });
  }
  return { sheets, writes: Object.values(registers).flatMap(({ planned }) => planned), problems };
}
