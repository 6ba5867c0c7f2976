import { dotted } from "../../language/formats";
import { type Language, say } from "../../language/phrases";
import type { Stored } from "../../model/entities";
import { clinicalWords } from "../naming";
import { chartOf } from "./dental";
import { kindOfTooth } from "./teeth";

const KINDS = {
  incisor: ["incisivo", "incisor"],
  canine: ["colmillo", "canine"],
  wolf: ["diente de lobo", "wolf tooth"],
  premolar: ["premolar", "premolar"],
  molar: ["molar", "molar"],
} as const;

export const toothName = (tooth: number, language: Language): string =>
  dotted(String(tooth), say(KINDS[kindOfTooth(tooth)], language));

/** Each tooth's name, and what was found on it. */
export const toothRows = (findings: readonly Stored<"dentalFinding">[], language: Language): string[][] =>
  Object.entries(chartOf(findings)).map(([tooth, state]) => [
    toothName(Number(tooth), language),
    dotted(state?.findings.map(clinicalWords(language).value).join(", "), state?.note),
  ]);
