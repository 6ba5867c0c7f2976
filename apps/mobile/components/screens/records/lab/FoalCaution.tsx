import type { Day } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { isFoalOn } from "@equine/domain/records/lab/lab";
import { Notice } from "@/components/commons/Notice";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  caution: [
    "Potro de menos de un año: los rangos son de adulto, interprétalos con cautela.",
    "A foal under a year old: these are adult ranges, so interpret them with care.",
  ],
} as const;

export const FoalCaution = ({ horse, day }: { horse: Stored<"horse">; day: Day }) => {
  const t = useTexts(TEXTS);
  return isFoalOn(horse, day) && <Notice tone="watch" text={t("caution")} />;
};
