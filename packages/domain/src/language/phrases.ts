export const LANGUAGES = ["es", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in Spanish and English. Written as a pair, so that neither can be forgotten. */
export type Phrase = readonly [es: string, en: string];

export interface Phrases {
  readonly [key: string]: Phrase | Phrases;
}

/** What a subject calls its records, their fields, their listed values and its refusals. */
export type Words = Record<"entity" | "field" | "value" | "refusal", Record<string, Phrase>>;

export type InOneLanguage<T> = { [Key in keyof T]: T[Key] extends Phrase ? string : InOneLanguage<T[Key]> };

export const say = (phrase: Phrase, language: Language): string => phrase[language === "es" ? 0 : 1];

const isPhrase = (node: Phrase | Phrases): node is Phrase => Array.isArray(node);

export function inLanguage<T extends Phrases>(phrases: T, language: Language): InOneLanguage<T> {
  const entries = Object.entries(phrases).map(([key, node]) => [
    key,
    isPhrase(node) ? say(node, language) : inLanguage(node, language),
  ]);
  return Object.fromEntries(entries) as InOneLanguage<T>;
}

/** Finds the name of an entity, field or listed value that is only known at run time, in these subjects' words. */
export const lookUpIn =
  (...subjects: readonly Words[]) =>
  (part: "entity" | "field" | "value", key: string, language: Language): string | undefined => {
    const phrase = subjects.find((words) => Object.hasOwn(words[part], key))?.[part][key];
    return phrase && say(phrase, language);
  };
