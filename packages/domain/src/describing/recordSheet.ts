import { wallClock } from "../common/time";
import { dotted, formats } from "../language/formats";
import type { Language } from "../language/phrases";
import type { Row } from "../model/declaration";
import type { EntityName } from "../model/entities";
import type { Cell, Sheet } from "../paper/spreadsheet";
import { declarationOf } from "../registry/entities";
import { wordFor } from "../registry/vocabulary";
import { describeText, FREE_TEXT, ID_OR_FILE, listedValuesOf, RATES } from "./description";

export interface SheetContext {
  language: Language;
  timeZone: string;
  /** What to write in place of an id. */
  names: ReadonlyMap<string, string>;
}

const AMOUNT = /^-?\d{1,12}\.\d\d$/;
/** Only these become numbers that can be summed. A batch such as "0012.10" must stay as it is. */
const AMOUNT_FIELD = /^(amount|base|due|gross|net|paid|reducedBy|tax|total|unitPrice|withheld)$/;
/** A track has thousands of points, which mean nothing in a cell. */
const NOT_IN_SHEETS = ["id", "points"];

/** A list has a line for each item, and each part of an item has its label. */
function inWords(field: string, value: unknown, context: SheetContext): string {
  const { language, names } = context;
  if (value === null || value === undefined) return "";
  if (typeof value === "number") return formats(language).number(value);
  if (typeof value === "boolean") return wordFor("value", String(value), language) ?? "";
  if (Array.isArray(value))
    return value
      .map((item) => inWords(field, item, context))
      .filter(Boolean)
      .join("\n");
  if (typeof value === "string") {
    if (field.endsWith("Json") || field === "json") return "";
    return ID_OR_FILE.test(value) ? (names.get(value) ?? "") : describeText(field, value, context);
  }
  const parts = Object.entries(value).map(([part, inner]) => {
    const [label, text] = [wordFor("field", part, language), inWords(part, inner, context)];
    return text && (label ? `${label}: ${text}` : text);
  });
  return dotted(...parts);
}

function cellOf(field: string, value: unknown, isListed: boolean, context: SheetContext): Cell {
  if (typeof value === "number") return value;
  if (typeof value !== "string" || isListed || RATES.includes(field) || field.endsWith("Json"))
    return inWords(field, value, context);
  if (FREE_TEXT.includes(field)) return value;
  if (AMOUNT_FIELD.test(field) && AMOUNT.test(value)) return Number(value);
  if (/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(value)) return wallClock(value, context.timeZone);
  if (field !== "batch" && /^\d{4}-\d\d-\d\d$/.test(value)) return { day: value };
  if (field === "entity") return wordFor("entity", value, context.language) ?? value;
  // A file is found in the archive under its id.
  return ID_OR_FILE.test(value) && !value.startsWith("/") ? context.names.get(value) : value;
}

/** Records as people read them: a column for each field that some record has, and the record's id last. */
export function recordSheet(entity: EntityName, records: readonly Row[], context: SheetContext): Sheet {
  const { language } = context;
  const { schema, derived } = declarationOf(entity);
  const columns = Object.keys({ ...schema.shape, ...derived, authorId: true }).flatMap((field) => {
    const heading = wordFor("field", field, language);
    if (!heading || NOT_IN_SHEETS.includes(field)) return [];
    const isListed =
      Boolean(listedValuesOf(entity, field)) || field === "statusRing" || field === "foodChainBeforeDose";
    const cells = records.map((record) => {
      const value = record[field];
      const word = isListed && typeof value === "string" && wordFor("value", value, language);
      return word || cellOf(field, value, isListed, context);
    });
    return cells.some((cell) => cell !== undefined && cell !== "") ? { heading, cells } : [];
  });
  return {
    name: wordFor("entity", entity, language) ?? entity,
    rows: [
      [...columns.map(({ heading }) => heading), "Id"],
      ...records.map(({ id }, at) => [...columns.map(({ cells }) => cells[at]), id]),
    ],
  };
}
