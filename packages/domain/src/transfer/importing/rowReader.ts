import type { z } from "zod";
import { catalogItem } from "../../clinic/entities";
import { parseOrRefuse, type Problem, Refusal, refuse } from "../../common/refusal";
import type { Day } from "../../common/time";
import { client, horse, yard } from "../../directory/entities";
import { kitItem } from "../../kit/entities";
import { isNumericDate, readDate } from "../cells";
import type { ColumnName } from "../columns";
import { openingDebt } from "../entities";
import type { Layout, TableCell, TableRow } from "../layout";
import type { ImportProblem, Place } from "../requests";

const IMPORTED = { client, horse, yard, catalogItem, kitItem, openingDebt };

const NO_VALUE =
  /^(-+|—|\?+|n\/[ad]|#n\/[ad]|null|s\/[dn]|sin (chip|datos)|no (tiene|consta)|desconocid[oa]|unknown)$/i;

export interface SheetReading extends Layout {
  sheet: string | undefined;
  monthFirst: ReadonlySet<ColumnName>;
  today: Day;
  timeZone: string;
  problems: ImportProblem[];
  /** Lines about rows that need nothing from the user. */
  remarks: ImportProblem[];
}

/** One row's cells by column. A cell that cannot be read is reported and counts as empty. */
export class RowReader {
  readonly place: Place;
  /** Whether any cell has been reported. */
  isFaulty = false;

  constructor(
    private readonly reading: SheetReading,
    private readonly row: TableRow,
  ) {
    this.place = { line: row.line, sheet: reading.sheet };
  }

  get today(): Day {
    return this.reading.today;
  }

  get timeZone(): string {
    return this.reading.timeZone;
  }

  cell(column: ColumnName): TableCell | undefined {
    const cell = this.row.cells[this.reading.columns.indexOf(column)] ?? "";
    return cell === "" || NO_VALUE.test(String(cell)) ? undefined : cell;
  }

  text(column: ColumnName): string | undefined {
    return this.cell(column)?.toString().replace(/\s+/g, " ");
  }

  read<T>(column: ColumnName, reader: (cell: TableCell) => T): T | undefined {
    const cell = this.cell(column);
    try {
      return cell === undefined ? undefined : reader(typeof cell === "string" ? cell.replace(/\s+/g, " ") : cell);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.report(error.problems[0], column);
      return undefined;
    }
  }

  /** The cell as that field of the entity would store it. */
  field<T = string>(
    column: ColumnName,
    entity: keyof typeof IMPORTED,
    name: string,
    reader: (cell: TableCell) => unknown = String,
  ) {
    const schema = IMPORTED[entity].schema.shape[name] as z.ZodType<T>;
    return this.read(column, (cell) => parseOrRefuse(schema, reader(cell)));
  }

  date(column: ColumnName, reader = readDate): Day | undefined {
    return this.read(column, (cell) => {
      if (this.reading.monthFirst.has(column) && isNumericDate(cell)) refuse("month_first_dates");
      const day = reader(cell);
      return column !== "expiry" && day > this.reading.today ? refuse("future_date") : day;
    });
  }

  report({ code, params }: Problem, column?: ColumnName, skipped?: true): void {
    const heading = column && this.reading.headings[this.reading.columns.indexOf(column)];
    const value = column && this.text(column)?.slice(0, 80);
    this.isFaulty = true;
    this.reading.problems.push({ ...this.place, code, params, heading, value, skipped });
  }

  /** A problem with the row as a whole. */
  tell(line: Omit<ImportProblem, keyof Place>): void {
    this.reading.problems.push({ ...this.place, ...line });
  }

  remark(line: Omit<ImportProblem, keyof Place>): void {
    this.reading.remarks.push({ ...this.place, ...line });
  }
}
