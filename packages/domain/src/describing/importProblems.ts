import type { Language } from "../language/phrases";
import { translator } from "../language/wording";
import type { ImportProblem } from "../transfer/requests";
import { explainWithField } from "./problems";

const TEXTS = { skipped: ["La fila no se importa.", "The row is not imported."] } as const;

/** A problem in words, with the heading and the cell that it is about. */
export function describeProblem(problem: ImportProblem, language: Language): string {
  const { heading, value, skipped } = problem;
  const cell = heading && `${heading} ${language === "es" ? `«${value}»` : `“${value}”`}:`;
  return [cell, explainWithField(problem, language), skipped && translator(TEXTS, language)("skipped")]
    .filter(Boolean)
    .join(" ");
}
