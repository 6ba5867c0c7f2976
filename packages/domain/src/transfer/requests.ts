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

export interface ImportProblem extends Place, Problem {
  /** The column's heading and the cell, as the file has them. */
  heading?: string;
  value?: string;
  /** The whole row is left out, and not just this value. */
  skipped?: true;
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
  counts: { created: Partial<Record<EntityName, number>>; updated: number; problems: number };
}

export const accountErasure = z.object({ password: z.string().min(1).max(1000) });
