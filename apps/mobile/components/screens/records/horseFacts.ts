import { type Day, monthsBetween } from "@equine/domain/common/time";
import { dotted } from "@equine/domain/language/formats";
import { translator } from "@equine/domain/language/wording";
import type { Stored } from "@equine/domain/model/entities";
import type { Words } from "@/hooks/useWords";

const TEXTS = {
  years_one: ["1 año", "1 year"],
  years_other: ["{{count}} años", "{{count}} years"],
  months_one: ["1 mes", "1 month"],
  months_other: ["{{count}} meses", "{{count}} months"],
} as const;

export const SEX_ICONS = { mare: "gender-female", stallion: "gender-male", gelding: "gender-male" } as const;

/** "PRE · 9 años · 520 kg" */
export function horseFacts(
  { breed, birthDate, weightKg, status }: Stored<"horse">,
  today: Day,
  { language, format, value }: Words,
): string {
  const t = translator(TEXTS, language);
  const months = birthDate ? monthsBetween(birthDate, today) : undefined;
  const age =
    months !== undefined &&
    status !== "dead" &&
    (months < 12 ? t("months", { count: months }) : t("years", { count: Math.floor(months / 12) }));
  return dotted(
    status !== "active" && value(status),
    breed,
    age,
    weightKg !== undefined && `${format.number(weightKg)} kg`,
  );
}
