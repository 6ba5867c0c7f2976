// A record's fields in plain words, for the review list and the audit log, which show records of every entity.
import { z } from "zod";
import { wallClock } from "../common/time";
import { dotted, formats } from "../language/formats";
import type { Language } from "../language/phrases";
import type { EntityName } from "../model/entities";
import { unchecked } from "../model/reader";
import type { Reader } from "../model/rules";
import { declarationOf, isEntityName } from "../registry/entities";
import { type ListedValue, wordFor } from "../registry/vocabulary";
import { titleOf } from "./titles";

export interface Describing {
  read: Reader;
  language: Language;
  timeZone: string;
}

const NOTHING = "—";
export const ID_OR_FILE = /^(\/media\/)?[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HASH = /^[0-9a-f]{64}$/i;
export const RATES = ["vatRate", "discount", "rate"];
/** These fields hold free text. It is shown as typed, even when it happens to spell a listed value or an amount. */
export const FREE_TEXT = ["name", "note", "text", "type", "displayName"];
const USUAL_TARGETS: Record<string, string> = { horseId: "horse", horseIds: "horse", clientId: "client" };

export function describeText(field: string, text: string, { language, timeZone }: Omit<Describing, "read">): string {
  const format = formats(language);
  if (FREE_TEXT.includes(field)) return text;
  if (HASH.test(text)) return "";
  if (RATES.includes(field)) return format.percent(text);
  if (/^-?\d+\.\d\d$/.test(text)) return format.money(text);
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return format.dayAndYear(text);
  if (!/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text)) return wordFor("value", text, language) ?? text;
  const { day, time } = wallClock(text, timeZone);
  return `${format.dayAndYear(day)} ${time}`;
}

/** Empty for a value that would mean nothing to a person, such as the id of a record that has no name. */
export async function describeValue(
  entity: EntityName,
  field: string,
  value: unknown,
  context: Describing,
): Promise<string> {
  if (value === null || value === undefined) return NOTHING;
  if (typeof value === "number") return formats(context.language).number(value);
  if (typeof value === "boolean") return wordFor("value", String(value), context.language) ?? "";
  if (Array.isArray(value)) {
    const items = await Promise.all(value.map((item) => describeValue(entity, field, item, context)));
    const between = value.some((item) => typeof item === "object") ? "\n" : "; ";
    return items.length === 0 ? NOTHING : items.filter(Boolean).join(between);
  }
  if (typeof value !== "string") {
    return dotted(
      ...(await Promise.all(Object.entries(value).map(([part, inner]) => describeValue(entity, part, inner, context)))),
    );
  }
  if (!ID_OR_FILE.test(value)) return describeText(field, value, context);
  const target = declarationOf(entity).references?.[field] ?? USUAL_TARGETS[field];
  // Only the records that are read without a group are named. A field that points to an invoice shows nothing.
  const record = isEntityName(target) ? await unchecked(context.read).get(target, value, target) : undefined;
  return (record && titleOf(record)) ?? "";
}

export interface FieldComparison {
  field: string;
  label: string;
  /** One text for each version of the record that was given. */
  texts: string[];
}

/** The named fields, side by side across versions of one record. */
export async function compareFields(
  entity: EntityName,
  fields: readonly string[],
  versions: readonly Record<string, unknown>[],
  context: Describing,
): Promise<FieldComparison[]> {
  const rows = await Promise.all(
    fields.map(async (field) => ({
      field,
      label: wordFor("field", field, context.language) ?? "",
      texts: await Promise.all(versions.map((version) => describeValue(entity, field, version[field], context))),
    })),
  );
  return rows.filter(({ label, texts }) => label && texts.some((text) => text && text !== NOTHING));
}

/** The values that a field may take, if it is one of a list. */
export function listedValuesOf(entity: EntityName, field: string): ListedValue[] | undefined {
  let schema: unknown = declarationOf(entity).schema.shape[field];
  while (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault || schema instanceof z.ZodArray)
    schema = schema.unwrap();
  return schema instanceof z.ZodEnum ? (schema.options as ListedValue[]) : undefined;
}
