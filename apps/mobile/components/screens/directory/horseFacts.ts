import { type Day, daysBetween, monthsBetween } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import type { Language } from "@equine/domain/language/phrases";
import { translator } from "@equine/domain/language/wording";
import type { Stored } from "@equine/domain/model/entities";
import type { Words } from "@/hooks/useWords";

const TEXTS = {
  years_one: ["1 año", "1 year"],
  years_other: ["{{count}} años", "{{count}} years"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
  months_one: ["1 mes", "1 month"],
  months_other: ["{{count}} meses", "{{count}} months"],
} as const;

export const SEX_ICONS = { mare: "gender-female", stallion: "gender-male", gelding: "gender-male" } as const;

function ageOn(today: Day, birthDate: Day, language: Language): string {
  const t = translator(TEXTS, language);
  const months = monthsBetween(birthDate, today);
  if (months < 1) return t("days", { count: Math.max(0, daysBetween(birthDate, today)) });
  return months < 12 ? t("months", { count: months }) : t("years", { count: Math.floor(months / 12) });
}

/** A dead horse has none. */
export const ageOf = ({ birthDate, status }: Stored<"horse">, today: Day, language: Language) =>
  birthDate && status !== "dead" ? ageOn(today, birthDate, language) : undefined;

/** "PRE · 9 años · 520 kg" */
export function horseFacts(horse: Stored<"horse">, today: Day, { language, format, value }: Words): string {
  const { breed, weightKg, status } = horse;
  return dotted(
    status !== "active" && value(status),
    breed,
    ageOf(horse, today, language),
    weightKg !== undefined && `${format.number(weightKg)}\u00a0kg`,
  );
}
