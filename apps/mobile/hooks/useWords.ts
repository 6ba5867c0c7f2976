import type { Problem } from "@equine/domain/common/refusal";
import { type Day, dayOf, toInstant } from "@equine/domain/common/time";
import { explain, explainWithField } from "@equine/domain/describing/problems";
import { formats } from "@equine/domain/language/formats";
import type { Language } from "@equine/domain/language/phrases";
import { type Texts, type Translate, translator } from "@equine/domain/language/wording";
import type { EntityName } from "@equine/domain/model/entities";
import { type FieldName, type ListedValue, wordFor } from "@equine/domain/registry/vocabulary";
import { useMemo } from "react";
import { usePreferences } from "@/context/preferences";

export const useLanguage = (): Language => usePreferences((preferences) => preferences.language);

/** A component's own texts, each a pair of Spanish and English. */
export function useTexts<T extends Texts>(texts: T): Translate<T> {
  const language = useLanguage();
  return useMemo(() => translator(texts, language), [texts, language]);
}

/** A screen is read today, so its dates leave out a year that is obvious. A paper is kept, so its dates never do. */
function screenFormats(language: Language) {
  const format = formats(language);
  return {
    ...format,
    day: (day: Day) => format.daySeenFrom(dayOf(toInstant(Date.now()), "UTC"), day),
    /** As it is typed. */
    dayInFigures: format.day,
  };
}

export const wordsIn = (language: Language) => ({
  language,
  format: screenFormats(language),
  entity: (name: EntityName) => wordFor("entity", name, language) ?? name,
  field: (name: FieldName) => wordFor("field", name, language) ?? name,
  value: (name: ListedValue) => wordFor("value", name, language) ?? name,
  problem: (problem: Problem) => explain(problem, language),
  problemWithField: (problem: Problem) => explainWithField(problem, language),
});

export type Words = ReturnType<typeof wordsIn>;

/** The shared vocabulary, and numbers and dates as the user writes them. */
export function useWords(): Words {
  const language = useLanguage();
  return useMemo(() => wordsIn(language), [language]);
}
