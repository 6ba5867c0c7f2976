import { createInstance } from "i18next";
import { inLanguage, type Language, LANGUAGES, type Phrase, say } from "./phrases";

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
