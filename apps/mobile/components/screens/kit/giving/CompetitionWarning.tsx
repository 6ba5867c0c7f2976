import { isProhibited, type Medicine } from "@equine/domain/kit/products/medicine";
import type { Stored } from "@equine/domain/model/entities";
import { Notice } from "@/components/commons/Notice";
import { useTexts } from "@/hooks/useWords";

const TEXTS = {
  fei_banned: [
    "Competición ({{horses}}): {{drug}} es una sustancia prohibida en todo momento.",
    "Competition ({{horses}}): {{drug}} is banned at all times.",
  ],
  fei_controlled: [
    "Competición ({{horses}}): {{drug}} es medicación controlada y puede dar positivo.",
    "Competition ({{horses}}): {{drug}} is controlled medication and can test positive.",
  ],
  fei_unchecked: [
    "Competición ({{horses}}): {{drug}} no se ha comprobado en la lista de la federación.",
    "Competition ({{horses}}): {{drug}} has not been checked against the federation's list.",
  ],
} as const;

interface CompetitionWarningProps {
  medicine: Medicine;
  horses: readonly Stored<"horse">[];
}

export const CompetitionWarning = ({ medicine, horses }: CompetitionWarningProps) => {
  const t = useTexts(TEXTS);
  const names = horses.flatMap(({ competition, name }) => (competition ? name : [])).join(", ");
  if (!names || medicine.competitionClass === "fei_unlisted") return null;
  const text = t(medicine.competitionClass, { horses: names, drug: medicine.name });
  return <Notice tone={isProhibited(medicine) ? "alarm" : "watch"} text={text} />;
};
