// Reads cells as people and spreadsheets write them. Each reader returns the stored spelling, or refuses.
import Big from "big.js";
import * as field from "../common/fields";
import { parseOrRefuse, refuse } from "../common/refusal";
import { fold } from "../common/search";
import { addDays, type Day } from "../common/time";
import { readDecimal, readingsOf } from "../common/typedNumbers";
import { SPREADSHEET_DAY_ZERO } from "../paper/spreadsheet";
import type { TableCell } from "./layout";

const TIME_OF_DAY = /[ t,]+\d\d?:\d\d.*$/i;
const NUMERIC_DATE = /^(\d\d?)[\s./-]+(\d\d?)[\s./-]+(\d\d|\d{4})\b/;

/** Whether a column's dates only make sense with the month first, in which case 04/05 cannot be trusted either. */
export function isMonthFirst(cells: readonly TableCell[]): boolean {
  const pairs = cells.flatMap((cell) => {
    const match = NUMERIC_DATE.exec(String(cell));
    return match ? [[Number(match[1]), Number(match[2])] as const] : [];
  });
  return (
    pairs.some(([first, second]) => first <= 12 && second > 12 && second <= 31) && !pairs.some(([first]) => first > 12)
  );
}

export const isNumericDate = (cell: TableCell): boolean => NUMERIC_DATE.test(String(cell));

/** Undoes what a spreadsheet does to a date, and leaves the rest to the field's own reader. */
export function readDate(cell: TableCell, kind = field.day): Day {
  const text = String(cell).replace(TIME_OF_DAY, "");
  // A date whose cell lost its format is a count of days.
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, parseInt(text, 10));
  return parseOrRefuse(kind, text.replace(/^((?:19|20)\d\d)([01]\d)(?<!19)(\d\d)$/, "$1/$2/$3"));
}

/** A year alone is the 1st of January, as the stud books count. */
export const readBirthDate = (cell: TableCell): Day => readDate(/^\d{4}$/.test(String(cell)) ? `${cell}-01-01` : cell);

export const readExpiryCell = (cell: TableCell): Day => readDate(cell, field.expiry);

/** A long code, which a spreadsheet rounds when it takes it for a number. */
export function readLongCode(cell: TableCell): string {
  const text = String(cell).replace(/^(\d+)[.,]0+$/, "$1");
  const isRounded = typeof cell === "number" ? /0{9}$|e/.test(text) : /^\d([.,]\d+)?e\+?\d\d$/i.test(text);
  return isRounded
    ? refuse("ruined_number")
    : text.replace(/^\d{1,3}(,\d{3})+$/, (digits) => digits.replaceAll(",", ""));
}

export function readChipCell(cell: TableCell): string {
  const text = readLongCode(cell);
  return /^\d{13,14}$/.test(text) ? refuse("lost_zeros") : parseOrRefuse(field.chipNumber, text);
}

export function readNumber(cell: TableCell): string {
  // A sum in a spreadsheet may be stored as 45.300000000000004.
  if (typeof cell === "number") return new Big(cell).round(6).toFixed();
  const text = cell.replace(/^eur|(eur|euros|kgs?|kilos|uds?)\.?$/i, "").trim();
  if (readingsOf(text)) refuse("ambiguous_number");
  return new Big(readDecimal(text) ?? refuse("invalid_number")).toFixed();
}

/** "21", "21 %" and "0,21" are the same rate. */
export function readRate(cell: TableCell): string {
  if (/^exent|^exempt/.test(fold(String(cell)))) return "0";
  const rate = new Big(readNumber(cell));
  return (rate.gte(1) || String(cell).includes("%") ? rate.div(100) : rate).toFixed();
}

/** The whole cell must name the sex, since "no castrado" holds the word for the opposite. */
export function readSex(cell: TableCell): string {
  const text = fold(String(cell))
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
  if (/^((macho|caballo|potro) )?(castrad[oa]|capon|capado|gelding)$/.test(text)) return "gelding";
  if (/^(yegua|hembra|potra|potranca|mare|female|filly|h|y|f)$/.test(text)) return "mare";
  if (/^((macho|caballo|potro) )?(entero|semental|stallion|colt)$/.test(text)) return "stallion";
  return refuse("ambiguous_sex");
}

export function readYesOrNo(cell: TableCell): boolean {
  const text = fold(String(cell));
  if (/^(si|s|yes|y|x|1|true|verdadero)$/.test(text)) return true;
  return /^(no|n|0|false|falso)$/.test(text) ? false : refuse("invalid_value");
}

let countries: Map<string, string> | undefined;

function countriesByName(): Map<string, string> {
  const letters = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
  // Retired country codes are left out, because they have the same names as the codes that replaced them.
  const codes = letters
    .flatMap((a) => letters.map((b) => a + b))
    .filter((code) => new Intl.Locale(`und-${code}`).region === code);
  return new Map(
    ["es", "en"].flatMap((language) => {
      const names = new Intl.DisplayNames(language, { type: "region" });
      return codes.map((code) => [fold(names.of(code) ?? code), code] as const);
    }),
  );
}

export const readCountry = (cell: TableCell): string =>
  parseOrRefuse(field.listedCountry, (countries ??= countriesByName()).get(fold(String(cell))) ?? String(cell));
