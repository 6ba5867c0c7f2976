import type { Problem } from "../common/refusal";
import { formats } from "../language/formats";
import type { Language, Phrase } from "../language/phrases";
import { fill } from "../language/wording";
import { vocabulary, wordFor } from "../registry/vocabulary";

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
