import type { Problem } from "../common/refusal";
import { BLANKS } from "../documents/blanks";
import { formats } from "../language/formats";
import { type Language, type Phrase, say } from "../language/phrases";
import { fill } from "../language/wording";
import { vocabulary, wordFor } from "../registry/vocabulary";

/** A problem in words. Parameters named `amount`, `day` and `taxRate` are written as money, a date and a percentage. */
export function explain({ code, params = {} }: Problem, language: Language): string {
  const format = formats(language);
  const { amount, day, taxRate } = params;
  // A newer server may send a code that this version does not know.
  const phrase = (vocabulary.refusal[code] as Phrase | undefined) ?? vocabulary.refusal.unexpected;
  return fill(phrase, language, {
    ...params,
    taxRate: taxRate && format.percent(String(taxRate)),
    amount: amount && format.money(String(amount)),
    day: day && format.dayAndYear(String(day)),
  });
}

/** What people call a record's field or a document's blank. */
export const fieldLabel = (name: string, language: Language): string | undefined =>
  wordFor("field", name, language) ??
  (Object.hasOwn(BLANKS, name) ? say(BLANKS[name as keyof typeof BLANKS].label, language) : undefined);

/**
 * The same with the field named, for places where the message is not shown beside its field. A field that has no name
 * for people is left out, since its name in the code would tell them nothing.
 */
export function explainWithField(problem: Problem, language: Language): string {
  const name = problem.field?.split(".")[0];
  const label = name && fieldLabel(name, language);
  return label ? `${label}: ${explain(problem, language)}` : explain(problem, language);
}
