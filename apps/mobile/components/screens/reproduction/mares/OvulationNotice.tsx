import type { Instant } from "@equine/domain/common/time";
import { ovulationWindow } from "@equine/domain/reproduction/mares/timings";
import { Notice } from "@/components/commons/Notice";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";

const TEXTS = { expected: ["Ovulación esperada: {{from}} – {{to}}", "Ovulation expected: {{from}} – {{to}}"] } as const;

export const OvulationNotice = ({ inducedAt }: { inducedAt: Instant }) => {
  const t = useTexts(TEXTS);
  const { when } = useBreedingWords();
  const { from, to } = ovulationWindow(inducedAt);
  return <Notice text={t("expected", { from: when(from), to: when(to) })} />;
};
