import { createInstance } from "i18next";
import type { Problem } from "../common/refusal";
import { formats } from "./formats";
import { inLanguage, type Language, LANGUAGES, type Phrase, say } from "./phrases";
import { vocabulary } from "./vocabulary";

const i18n = createInstance();
// Nothing is escaped here: React, the PDF and the HTML renderer each treat the result as plain text.
void i18n.init({
  initAsync: false,
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

/** A phrase with its {{placeholders}} filled. */
export const fill = (phrase: Phrase, language: Language, params: Record<string, unknown> = {}): string =>
  i18n.services.interpolator.interpolate(say(phrase, language), params, language, {});

export type Texts = Record<string, Phrase>;
type WithoutPlural<Key> = Key extends `${infer Stem}_${"one" | "other"}` ? Stem : Key;
export type Translate<T extends Texts> = (key: WithoutPlural<keyof T>, params?: Record<string, unknown>) => string;

const namespaces = new WeakMap<Texts, string>();
let namespaceCount = 0;

/** Translates from a table of phrases. Keys that end in `_one` and `_other` are chosen by the `count` parameter. */
export function translator<T extends Texts>(texts: T, language: Language): Translate<T> {
  let namespace = namespaces.get(texts);
  if (!namespace) {
    namespaces.set(texts, (namespace = `texts${namespaceCount++}`));
    for (const each of LANGUAGES) i18n.addResourceBundle(each, namespace, inLanguage(texts, each));
  }
  const t = i18n.getFixedT(language, namespace);
  return (key, params) => t(key as string, { count: params?.count as number | undefined, replace: params });
}

/** The name of an entity, field or listed value that is only known at run time. */
export function wordFor(part: "entity" | "field" | "value", key: string, language: Language): string | undefined {
  const words: Record<string, Phrase | undefined> = vocabulary[part];
  const phrase = Object.hasOwn(words, key) ? words[key] : undefined;
  return phrase && say(phrase, language);
}

/** A problem in words. Parameters named `amount` and `day` are written as money and as a date. */
export function explain({ code, params = {} }: Problem, language: Language): string {
  const format = formats(language);
  const { amount, day } = params;
  // A newer server may send a code that this version does not know.
  const phrase = (vocabulary.refusal[code] as Phrase | undefined) ?? vocabulary.refusal.unexpected;
  return fill(phrase, language, {
    ...params,
    amount: amount && format.money(String(amount)),
    day: day && format.day(String(day)),
  });
}

/** The same with the field named, for places where the message is not shown beside its field. */
export function explainWithField(problem: Problem, language: Language): string {
  const name = problem.field?.split(".")[0];
  const label = name && (wordFor("field", name, language) ?? name);
  return label ? `${label}: ${explain(problem, language)}` : explain(problem, language);
}
