// The one shape of the kit's reports. The screen, the PDF and the spreadsheet all draw it.
import { z } from "zod";
import * as field from "../../common/fields";
import { headed, type Stationery } from "../../billing/paperParts";
import { chunks } from "../../common/lists";
import { refuse } from "../../common/refusal";
import { type Day, monthsBetween, monthsSpanning } from "../../common/time";
import type { Block, Paper } from "../../documents/paper";
import { formats } from "../../language/formats";
import { type Language, LANGUAGES, type Phrase, say } from "../../language/phrases";
import type { EntityName, Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";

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

/** Each record once, though it may be filed under several months. */
export async function listMonths<E extends EntityName>(
  read: Reader,
  entity: E,
  groupOf: (month: string) => string,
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
const FACTS_PER_LINE = 4;

export function reportPaper(report: Report, stationery: Stationery, language: Language): Paper {
  const { title, subject, note, columns } = report;
  const rows = report.rows.map((row) => row.map((cell) => cellText(cell, language)));
  const asTable: Block = {
    type: "table",
    columns: columns.map((name, at) => ({ title: name, grow: at === 0 })),
    sections: [{ rows }],
  };
  // More columns than a page can hold become one labelled entry for each row.
  const asEntry = ([name = "", ...cells]: string[]): Block[] => [
    { type: "heading", text: name },
    ...chunks(
      cells.map((cell, at) => ({ label: columns[at + 1] ?? "", lines: [cell] })),
      FACTS_PER_LINE,
    ).map((facts): Block => ({ type: "facts", facts })),
  ];
  return {
    ...headed(stationery, language),
    title,
    reference: subject,
    blocks: [
      { type: "paragraph", text: note },
      ...(columns.length > MOST_TABLE_COLUMNS ? rows.flatMap(asEntry) : [asTable]),
    ],
  };
}
