import { formats } from "@equine/domain/language/formats";
import type { Language } from "@equine/domain/language/phrases";

/** A record's fields as a form shows them: numbers as the user writes them, and empty text for what is absent. */
export const fieldsAsInputText = <Name extends string>(
  record: Partial<Record<NoInfer<Name>, string | number>> | undefined,
  names: readonly Name[],
  language: Language,
) =>
  Object.fromEntries(
    names.map((name) => {
      const value = record?.[name] ?? "";
      return [name, typeof value === "number" ? formats(language).number(value) : value];
    }),
  ) as Record<Name, string>;
