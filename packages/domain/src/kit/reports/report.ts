// The one shape of the kit's reports. The screen, the PDF and the spreadsheet all draw it.
import { z } from "zod";
import { headed, type Stationery } from "../../billing/papers/paperParts";
import * as field from "../../common/fields";
import { chunks } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { type Day, monthsBetween, monthsSpanning } from "../../common/time";
import { formats } from "../../language/formats";
import { type Language, LANGUAGES, type Phrase, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import type { EntityIn } from "../../model/reader";
import type { Reader } from "../../model/rules";
import type { Block, Paper } from "../../paper/paper";

export const REPORT_KINDS = ["antibiotics", "register", "narcotics", "recall"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const reportQuery = z.object({
  from: field.day.optional(),
  to: field.day.optional(),
  yardId: field.id.optional(),
  kitItemId: field.id.optional(),
  language: z.enum(LANGUAGES).default("es"),
});
export type ReportQuery = z.output<typeof reportQuery>;

export type Cell = string | number | undefined;

export interface Report {
  title: string;
  subject: string;
  note: string;
  columns: string[];
  /** The first cell names the row. */
  rows: Cell[][];
  /** The prescription behind each row, where there is one. */
  prescriptions?: Stored<"prescription">[];
}

export type Columns<Source> = readonly (readonly [title: Phrase, cell: (source: Source) => Cell])[];

export const tabulate = <Source>(columns: Columns<Source>, sources: readonly Source[], language: Language) => ({
  columns: columns.map(([title]) => say(title, language)),
  rows: sources.map((source) => columns.map(([, cell]) => cell(source))),
});

const LONGEST_PERIOD_MONTHS = 60;

export interface Period {
  from: Day;
  to: Day;
  inWords: string;
}

export function periodOf(query: ReportQuery): Period {
  const [from, to] = [query.from ?? refuse("required", "from"), query.to ?? refuse("required", "to")];
  if (to < from) refuse("ends_before_start", "to");
  if (monthsBetween(from, to) > LONGEST_PERIOD_MONTHS) refuse("report_too_long", "to");
  return { from, to, inWords: [from, to].map(formats(query.language).day).join(" – ") };
}

/** Lists the records of several months. A record that is in more than one month's group is returned once. */
export async function listMonths<E extends EntityIn<G>, G extends string>(
  read: Reader,
  entity: E,
  groupOf: (month: string) => G,
  { from, to }: Period,
): Promise<Stored<E>[]> {
  const found = new Map<string, Stored<E>>();
  for (const month of monthsSpanning(from, to))
    for (const record of await read.list(entity, groupOf(month))) found.set(record.id, record);
  return [...found.values()];
}

export const cellText = (cell: Cell, language: Language): string =>
  typeof cell === "number" ? formats(language).number(cell) : (cell ?? "—");

const MOST_TABLE_COLUMNS = 7;
const STACKS = 3;

function plainTable({ columns, rows }: Report, language: Language): Block {
  const isNumeric = (at: number) => rows.some((row) => typeof row[at] === "number");
  return {
    type: "table",
    columns: columns.map((title, at) => ({ title, grow: at === 0, numeric: isNumeric(at) })),
    sections: [{ rows: rows.map((row) => row.map((cell) => cellText(cell, language))) }],
  };
}

/** More columns than a page can hold are stacked in three, each under the title of its first. */
function stackedTable({ columns, rows }: Report, language: Language): Block {
  const height = Math.ceil(columns.length / STACKS);
  const labelled = (cell: Cell, at: number) =>
    `${at % height === 0 ? "" : `${columns[at]}: `}${cellText(cell, language)}`;
  return {
    type: "table",
    columns: chunks(columns, height).map(([title = ""]) => ({ title, grow: true })),
    sections: [{ rows: rows.map((row) => chunks(row.map(labelled), height).map((lines) => lines.join("\n"))) }],
  };
}

export function reportPaper(report: Report, stationery: Stationery, language: Language): Paper {
  const table = report.columns.length > MOST_TABLE_COLUMNS ? stackedTable : plainTable;
  return {
    ...headed(stationery, language),
    title: report.title,
    reference: report.subject,
    blocks: [{ type: "paragraph", text: report.note }, table(report, language)],
  };
}
