import type { Language } from "../language/phrases";
import type { EntityName } from "../model/entities";

export const ERASED: Record<Language, string> = { es: "Cliente suprimido", en: "Erased client" };

/** What an erasure leaves as it is. Every other entity, a new one included, loses the person's details. */
export const KEPT_BY_LAW: readonly EntityName[] = ["invoice", "invoiceCopy", "payment"];

/** The same data with a dash in place of each of these texts, at any depth. */
export const withoutValues = <T>(data: T, values: readonly string[]): T =>
  JSON.parse(JSON.stringify(data), (_, value: unknown) => (values.includes(value as string) ? "—" : value)) as T;
