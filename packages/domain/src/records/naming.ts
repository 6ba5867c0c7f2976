import type { Language } from "../language/phrases";
import { wordFor } from "../language/wording";

/** The vocabulary in one language, for papers and summaries. */
export function named(language: Language) {
  const part = (name: Parameters<typeof wordFor>[0]) => (key: string) => wordFor(name, key, language) ?? key;
  return { entity: part("entity"), field: part("field"), value: part("value") };
}
