import { isFinalised } from "../documents/signing";
import type { Language } from "../language/phrases";
import type { EntityName, Stored } from "../model/entities";

export const ERASED: Record<Language, string> = { es: "Cliente suprimido", en: "Erased client" };

/** What an erasure leaves as it is. Every other entity, a new one included, loses the person's details. */
export const KEPT_BY_LAW: readonly EntityName[] = [
  "invoice",
  "invoiceCopy",
  "taxRecord",
  "payment",
  "mandate",
  "sepaBatch",
  "prescription",
  "document",
  "documentCode",
  "documentFile",
];

export const mustBeKept = (entity: EntityName, record: Record<string, unknown>): boolean =>
  entity === "document" ? isFinalised(record as Stored<"document">) : KEPT_BY_LAW.includes(entity);

/** A shorter text, such as "Ana", could be part of an unrelated word. */
const SHORTEST_SOUGHT = 8;

/** The same data with a dash in place of each of these texts, at any depth. */
export function withoutValues<T>(data: T, values: readonly string[]): T {
  const sought = values.filter((value) => value.length >= SHORTEST_SOUGHT);
  const clean = (text: string) =>
    values.includes(text) ? "—" : sought.reduce((rest, value) => rest.replaceAll(value, "—"), text);
  return JSON.parse(JSON.stringify(data), (_, value: unknown) =>
    typeof value === "string" ? clean(value) : value,
  ) as T;
}
