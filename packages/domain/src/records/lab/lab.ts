import { derivedId } from "../../common/ids";
import { sortBy } from "../../common/lists";
import { type Problem, Refusal } from "../../common/refusal";
import { type Day, type Instant, monthsBetween } from "../../common/time";
import { isUnanswered, readDecimal } from "../../common/typedNumbers";
import { formats } from "../../language/formats";
import type { Language } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import type { Reader } from "../../model/rules";
import { createOrUpdate, isBlank, type Write } from "../../model/writes";
import { outOfRange } from "../alerts";
import { analyteKey, ANALYTES, type Panel } from "./analytes";

export type Measured = Stored<"labResult">["values"][number];
export type Range = Pick<Measured, "analyte" | "unit" | "low" | "high">;

/** A panel's analytes with the ranges in force: those copied into `result`, then the clinic's, then the built-in. */
export function rangesOf(panel: Panel, own: readonly Range[], result?: Stored<"labResult">): Range[] {
  const copied = (result?.values ?? []).map((value) => ({ ...value, analyte: analyteKey(value.analyte) }));
  const listed = ANALYTES[panel].map(([analyte, , unit, low, high]) => ({ analyte, unit, low, high }));
  const unlisted = copied.filter(({ analyte }) => !listed.some((range) => range.analyte === analyte));
  return [...listed, ...unlisted].map((builtIn) => {
    const { analyte, unit, low, high } = [...copied, ...own].find((r) => r.analyte === builtIn.analyte) ?? builtIn;
    return { analyte, unit, low, high };
  });
}

export async function setRange(
  read: Reader,
  clinicId: string,
  fields: { analyte: string; unit: string; low: string; high: string },
): Promise<Write[]> {
  const id = derivedId(clinicId, "labRange", fields.analyte);
  return [createOrUpdate("labRange", await read.get("labRange", id), { id, ...fields })];
}

/** Reads "14,2", "<5" or "> 3000". */
export function readLabValue(typed: string): Pick<Measured, "value" | "qualifier"> | undefined {
  const text = typed.trim();
  const qualifier = (["<", ">"] as const).find((sign) => text.startsWith(sign));
  const number = readDecimal(qualifier ? text.slice(1).trim() : text);
  return number === undefined ? undefined : { value: Number(number), ...(qualifier && { qualifier }) };
}

/** The values that were typed, each with a copy of its range. */
export function measuredValues(ranges: readonly Range[], typed: Record<string, string | undefined>): Measured[] {
  const filled = ranges.filter(({ analyte }) => !isBlank(typed[analyte]));
  const values: Measured[] = [];
  const problems: Problem[] = filled.length === 0 ? [{ code: "no_lab_values", field: "values" }] : [];
  for (const range of filled) {
    const text = typed[range.analyte] ?? "";
    const read = readLabValue(text);
    const code = isUnanswered(text) ? "unanswered_number" : "invalid_lab_value";
    if (read) values.push({ ...range, ...read });
    else problems.push({ code, field: `values.${range.analyte}` });
  }
  const [first, ...rest] = problems;
  if (first) throw new Refusal(first, ...rest);
  return values;
}

const ARROWS = { low: " ▼", high: " ▲" };

export const typedValue = ({ value, qualifier }: Pick<Measured, "value" | "qualifier">, language: Language): string =>
  `${qualifier ?? ""}${formats(language).number(value)}`;

/** "14,2 ▲" */
export function writtenValue(measured: Measured, language: Language): string {
  const side = outOfRange(measured);
  return typedValue(measured, language) + (side ? ARROWS[side] : "");
}

/** "6–12 10³/µL" */
export function writtenRange({ low, high, unit }: Range, language: Language): string {
  const [from, to] = [low, high].map((limit) => (limit === undefined ? "" : formats(language).number(limit)));
  const limits = from && to ? `${from}–${to}` : to ? `≤ ${to}` : from && `≥ ${from}`;
  return [limits, unit].filter(Boolean).join(" ");
}

/** One analyte over time, oldest first. Only values in the same unit belong on one axis. */
export function trendOf(results: readonly Stored<"labResult">[], like: Range): (Measured & { at: Instant })[] {
  const isAlike = ({ analyte, unit }: Range) => analyteKey(analyte) === analyteKey(like.analyte) && unit === like.unit;
  return sortBy(results, ({ at }) => at).flatMap(({ values, at }) => values.filter(isAlike).map((v) => ({ ...v, at })));
}

/** The ranges are an adult's, and several do not hold in the first year. */
export const isFoalOn = ({ birthDate }: Pick<Stored<"horse">, "birthDate">, day: Day): boolean =>
  birthDate !== undefined && monthsBetween(birthDate, day) < 12;
