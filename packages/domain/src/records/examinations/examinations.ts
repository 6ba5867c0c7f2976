import { formats } from "../../language/formats";
import type { Language } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { clinicalWords } from "../naming";

type Examination = Stored<"examination">;

/** An adult at rest. */
export const RESTING = { temperature: [37.2, 38.3], pulse: [28, 44], breaths: [8, 16] } as const;

/** What was recorded, as pairs of label and value. What was not examined is left out. */
export function examinationFacts(exam: Examination, language: Language): [string, string][] {
  const words = clinicalWords(language);
  const { number } = formats(language);
  const numbers = (["temperature", "pulse", "breaths", "bodyCondition"] as const).map((field) => {
    const value = exam[field];
    return [words.field(field), value !== undefined && number(value)];
  });
  const facts = [
    [words.field("intendedUse"), exam.intendedUse],
    ...numbers,
    ...(["mucosa", "gutSounds"] as const).map((field) => [words.field(field), exam[field] && words.value(exam[field])]),
    ...Object.entries(exam.systems).map((pair) => pair.map(words.value)),
    [words.field("limbs"), exam.limbs.map(words.value).join(", ")],
    [words.field("lamenessGrade"), exam.lamenessGrade !== undefined && `${exam.lamenessGrade}/5`],
    ...Object.entries({ ...exam.flexions, ...exam.nerveBlocks }).map((pair) => pair.map(words.value)),
    [words.field("opinion"), exam.opinion && words.value(exam.opinion)],
  ];
  return facts.filter((fact): fact is [string, string] => Boolean(fact[1]));
}
