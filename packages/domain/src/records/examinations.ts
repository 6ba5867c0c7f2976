import { starterItemId } from "../clinic/starterCatalog";
import { refuse } from "../common/refusal";
import type { Instant } from "../common/time";
import { formats } from "../language/formats";
import type { Language } from "../language/phrases";
import { named } from "./naming";
import type { Stored } from "../model/entities";
import type { Reader } from "../model/rules";
import { create, type Write } from "../model/writes";

type Examination = Stored<"examination">;

/** An adult at rest. */
export const RESTING = { temperature: [37.2, 38.3], pulse: [28, 44], breaths: [8, 16] } as const;

const GENERAL_VAT = "0.21";

export const prePurchaseItem = (read: Reader, clinicId: string) =>
  read.get("catalogItem", starterItemId(clinicId, "prePurchase"));

/** The buyer pays for a pre-purchase examination, not the horse's owner. */
export async function billBuyer(
  read: Reader,
  horse: Stored<"horse">,
  { clientId, unitPrice, at }: { clientId: string; unitPrice: string; at: Instant },
  language: Language,
): Promise<Write> {
  if (clientId === horse.clientId) refuse("buyer_is_owner", "clientId");
  const item = await prePurchaseItem(read, horse.clinicId);
  return create("serviceLine", {
    horseId: horse.id,
    catalogItemId: item?.id,
    name: item?.name ?? named(language).value("prePurchaseExam"),
    vatRate: item?.vatRate ?? GENERAL_VAT,
    unitPrice: unitPrice.trim() || refuse("required", "unitPrice"),
    payers: [{ clientId, percent: 100 }],
    at,
  });
}

/** What was recorded, as pairs of label and value. What was not examined is left out. */
export function examinationFacts(exam: Examination, language: Language): [string, string][] {
  const words = named(language);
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
