// Adult horses. Ranges differ by analyser, so these are only what a clinic starts with.
import { fold } from "../../common/search";
import { formats } from "../../language/formats";
import { type Language, type Phrase, say } from "../../language/phrases";
import { type LabValue, outOfRange } from "../alerts";

export const PANELS = ["cbc", "biochem", "saa"] as const;
export type Panel = (typeof PANELS)[number];

type Analyte = readonly [key: string, name: Phrase, unit: string, low: number | undefined, high: number];

const THOUSANDS = "10³/µL";

export const ANALYTES: Record<Panel, readonly Analyte[]> = {
  cbc: [
    ["hct", ["Hematocrito", "Haematocrit"], "%", 32, 48],
    ["hgb", ["Hemoglobina", "Haemoglobin"], "g/dL", 10, 18],
    ["rbc", ["Eritrocitos", "Red cells"], "M/µL", 6, 12],
    ["mcv", ["VCM", "MCV"], "fL", 34, 58],
    ["mch", ["HCM", "MCH"], "pg", 13, 19],
    ["mchc", ["CHCM", "MCHC"], "g/dL", 31, 37],
    ["wbc", ["Leucocitos", "White cells"], THOUSANDS, 6, 12],
    ["neutrophils", ["Neutrófilos", "Neutrophils"], THOUSANDS, 3, 6],
    ["bands", ["Cayados", "Band neutrophils"], THOUSANDS, 0, 0.1],
    ["lymphocytes", ["Linfocitos", "Lymphocytes"], THOUSANDS, 1.5, 5],
    ["monocytes", ["Monocitos", "Monocytes"], THOUSANDS, 0, 0.6],
    ["eosinophils", ["Eosinófilos", "Eosinophils"], THOUSANDS, 0, 0.8],
    ["basophils", ["Basófilos", "Basophils"], THOUSANDS, 0, 0.3],
    ["platelets", ["Plaquetas", "Platelets"], THOUSANDS, 100, 600],
    ["fibrinogen", ["Fibrinógeno", "Fibrinogen"], "mg/dL", 100, 400],
  ],
  biochem: [
    ["protein", ["Proteínas totales", "Total protein"], "g/dL", 5.8, 7.9],
    ["albumin", ["Albúmina", "Albumin"], "g/dL", 2.3, 3.7],
    ["glucose", ["Glucosa", "Glucose"], "mg/dL", 60, 128],
    ["bun", ["BUN", "BUN"], "mg/dL", 11, 27],
    ["urea", ["Urea", "Urea"], "mg/dL", 24, 58],
    ["creatinine", ["Creatinina", "Creatinine"], "mg/dL", 1, 1.9],
    ["bilirubin", ["Bilirrubina total", "Total bilirubin"], "mg/dL", 0.3, 3.1],
    ["ast", ["AST (GOT)", "AST"], "U/L", 189, 385],
    ["ggt", ["GGT", "GGT"], "U/L", 5, 24],
    ["alp", ["Fosfatasa alcalina", "ALP"], "U/L", 109, 352],
    ["ck", ["CK", "CK"], "U/L", 58, 524],
    ["calcium", ["Calcio", "Calcium"], "mg/dL", 11, 13.9],
    ["phosphorus", ["Fósforo", "Phosphorus"], "mg/dL", 1.9, 6],
    ["sodium", ["Sodio", "Sodium"], "mmol/L", 132, 145],
    ["potassium", ["Potasio", "Potassium"], "mmol/L", 2.4, 4.6],
    ["chloride", ["Cloro", "Chloride"], "mmol/L", 99, 111],
    ["lactate", ["Lactato", "Lactate"], "mmol/L", undefined, 2],
    ["triglycerides", ["Triglicéridos", "Triglycerides"], "mg/dL", undefined, 50],
  ],
  saa: [["saa", ["Amiloide A sérico", "Serum amyloid A"], "mg/L", undefined, 20]],
};

const BY_SPELLING = new Map(
  Object.values(ANALYTES)
    .flat()
    .flatMap((analyte) => [analyte[0], ...analyte[1]].map((spelling) => [fold(spelling), analyte] as const)),
);

/** "wbc" for "WBC" or "Leucocitos", so that a trend joins them. An analyte that is not listed is its own key. */
export const analyteKey = (analyte: string): string => BY_SPELLING.get(fold(analyte))?.[0] ?? analyte;

export function analyteName(analyte: string, language: Language): string {
  const name = BY_SPELLING.get(fold(analyte))?.[1];
  return name ? say(name, language) : analyte;
}

const FEMININE_ACRONYMS = ["mch", "mchc", "ast", "ggt", "ck", "ldh"];

/** The Spanish adjective agrees with the first word of the analyte's name. */
function spanishEnding(analyte: string): string {
  const [noun = ""] = analyteName(analyte, "es").split(" ");
  return FEMININE_ACRONYMS.includes(analyte) ? "a" : (/(os|as|a)$/.exec(noun)?.[0] ?? "o");
}

/** "Leucocitos altos: 14,2", or nothing for a value within its range. */
export function alertInWords(measured: LabValue & { analyte: string }, language: Language): string | undefined {
  const { analyte, qualifier = "", value } = measured;
  const side = outOfRange(measured);
  if (!side) return undefined;
  const adjective = say([`${side === "high" ? "alt" : "baj"}${spanishEnding(analyte)}`, side], language);
  return `${analyteName(analyte, language)} ${adjective}: ${qualifier}${formats(language).number(value)}`;
}
