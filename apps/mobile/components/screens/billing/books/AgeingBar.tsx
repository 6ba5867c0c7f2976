import type { Money } from "@equine/domain/common/money";
import { StackedBar } from "@/components/commons/figures/StackedBar";
import { COLOURS } from "@/constants/theme";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  band0: ["0–30 d", "0–30 d"],
  band1: ["31–60 d", "31–60 d"],
  band2: ["61–90 d", "61–90 d"],
  band3: ["+90 d", "90+ d"],
} as const;
const BANDS = [
  ["band0", "sky"],
  ["band1", "watch"],
  ["band2", "brand"],
  ["band3", "alarm-deep"],
] as const;

/** What is owed, by the age of its invoices. */
export const AgeingBar = ({ bands }: { bands: readonly Money[] }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const parts = BANDS.map(([name, colour], at) => {
    const owed = bands[at] ?? "0.00";
    return { value: Number(owed), colour: COLOURS[colour], label: t(name), figure: format.money(owed) };
  });
  return <StackedBar parts={parts.filter(({ value }) => value > 0)} />;
};
