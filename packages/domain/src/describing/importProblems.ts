import { formats } from "../language/formats";
import type { Language } from "../language/phrases";
import { translator } from "../language/wording";
import { wordFor } from "../registry/vocabulary";
import type { Difference, ImportProblem } from "../transfer/requests";
import { explainWithField } from "./problems";

const TEXTS = {
  skipped: ["La fila no se importa.", "The row is not imported."],
  quoted: ["«{{text}}»", "“{{text}}”"],
  other: ["Aparece en la fila {{line}}.", "It appears in row {{line}}."],
  otherSheet: ["Aparece en {{sheet}}, fila {{line}}.", "It appears in {{sheet}}, row {{line}}."],
  difference: ["{{label}}: «{{given}}» aquí, «{{held}}» allí.", "{{label}}: “{{given}}” here, “{{held}}” there."],
} as const;

function describeDifference({ field, held, given }: Difference, language: Language): string {
  const inWords = (value: string) => {
    if (/^\d{4}-\d\d-\d\d$/.test(value)) return formats(language).dayAndYear(value);
    return (/^(sex|category|antibiotic|fedProhibited)$/.test(field) && wordFor("value", value, language)) || value;
  };
  const label = wordFor("field", field, language);
  return translator(TEXTS, language)("difference", { label, held: inWords(held), given: inWords(given) });
}

/** A problem in words, with the heading and the cell that it is about, or with what differs from another record. */
export function describeProblem(problem: ImportProblem, language: Language): string {
  const t = translator(TEXTS, language);
  const { heading, value, skipped, about } = problem;
  const other = about?.other;
  return [
    heading && `${heading} ${t("quoted", { text: value })}:`,
    about && `${wordFor("entity", about.entity, language)}:`,
    explainWithField(problem, language),
    other && t(other.sheet === problem.sheet ? "other" : "otherSheet", { ...other }),
    ...(about?.differences ?? []).map((difference) => describeDifference(difference, language)),
    skipped && t("skipped"),
  ]
    .filter(Boolean)
    .join(" ");
}
