import { z } from "zod";
import type { Problem } from "../common/refusal";
import type { EntityName } from "../model/entities";
import { COLUMN_NAMES, type ColumnName, SHEET_KINDS, type SheetKind } from "./columns";

export const IMPORT_LIMITS = { megabytes: 25, rows: 60_000, columns: 200, sheets: 50, unpackedMegabytes: 150 };

/** The user's corrections to one sheet. Without `columns` they are matched again for the chosen kind. */
export const sheetChoice = z.object({
  kind: z.enum(SHEET_KINDS),
  columns: z.array(z.enum(COLUMN_NAMES).nullable()).max(IMPORT_LIMITS.columns).optional(),
});
export type SheetChoice = z.output<typeof sheetChoice>;

export const sheetChoices = z.array(sheetChoice.nullable()).max(IMPORT_LIMITS.sheets);

/** Where in the file something is. `line` is the row number that a spreadsheet shows. */
export interface Place {
  line: number;
  /** Only when the file has several. */
  sheet?: string | undefined;
}

/** The row is that record, which stays as it is or takes the file's values; or it is another; or it is left out. */
export const ANSWERS = ["same", "update", "apart", "leave"] as const;
export type Answer = (typeof ANSWERS)[number];

/** By the id of each question. */
export const answers = z.record(z.string().max(8), z.enum(ANSWERS));
export type Answers = z.output<typeof answers>;

export interface Question {
  id: string;
  options: Answer[];
  /** The answer that this report follows. Null while the row waits for one. */
  chosen: Answer | null;
}

export interface Difference {
  field: string;
  held: string;
  given: string;
}

export interface ImportProblem extends Place, Problem {
  /** The column's heading and the cell, as the file has them. */
  heading?: string;
  value?: string;
  /** The whole row is left out, and not just this value. */
  skipped?: true;
  /** The record that the row was compared with. `other` is the earlier row of the file that named it. */
  about?: { entity: EntityName; other?: Place | undefined; differences: Difference[] };
  question?: Question | undefined;
}

export interface SheetReport {
  name: string;
  kind: SheetKind;
  columns: { heading: string; example: string; column: ColumnName | null }[];
}

export interface ImportReport {
  sheets: SheetReport[];
  rows: (Place & { entity: EntityName; op: "create" | "update"; data: Record<string, unknown> })[];
  problems: (ImportProblem & { message: string })[];
  /** Lines about rows that need nothing from the user, such as those imported before. */
  remarks: (ImportProblem & { message: string })[];
  counts: { created: Partial<Record<EntityName, number>>; updated: number; problems: number; remarks: number };
}

/** An import or an export that the server carries on with by itself. */
export interface Job {
  id: string;
  state: "running" | "done" | "failed";
  percent: number;
  report?: ImportReport;
  problem?: Problem;
}

export const accountErasure = z.object({ password: z.string().min(1).max(1000) });
