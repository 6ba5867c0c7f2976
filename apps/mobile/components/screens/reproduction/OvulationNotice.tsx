import type { Instant } from "@equine/domain/common/time";
import { Notice } from "@/components/commons/Notice";
import { useTexts } from "@/hooks/useWords";
import { useBreedingWords } from "./useBreeding";

const TEXTS = { expected: ["Ovulación esperada: {{from}} – {{to}}", "Ovulation expected: {{from}} – {{to}}"] } as const;

export const OvulationNotice = ({ window }: { window: { from: Instant; to: Instant } }) => {
  const t = useTexts(TEXTS);
  const { when } = useBreedingWords();
  return <Notice text={t("expected", { from: when(window.from), to: when(window.to) })} />;
};
