import type { BoardRow } from "@equine/domain/reproduction/board/board";
import { type Cycle, lengthOf } from "@equine/domain/reproduction/mares/cycles";
import { foalingWindow, nextHeat } from "@equine/domain/reproduction/mares/timings";
import { Card } from "@/components/commons/Card";
import { Fact } from "@/components/commons/Fact";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useTexts, useWords } from "@/hooks/useWords";
import { useBreedingWords } from "../useBreeding";
import { OvulationNotice } from "./OvulationNotice";

const TEXTS = {
  window: ["Ventana", "Window"],
  lengths: ["Gestaciones anteriores (días)", "Earlier gestations (days)"],
  nextHeat: ["Próximo celo", "Next heat"],
  nextOvulation: ["Próxima ovulación", "Next ovulation"],
  lateFirstCheck: [
    "La primera eco cae después del día 16: un gemelo sería mucho más difícil de reducir.",
    "The first check falls after day 16: a twin would be much harder to reduce.",
  ],
} as const;

export const MareStanding = ({ row, cycles }: { row: BoardRow; cycles: Cycle[] }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const breeding = useBreedingWords();
  const dayName = useDayName();
  const { timeZone } = useClinic().clinic;
  const { phase, summary, urgency } = row;
  const [due, coming] = [foalingWindow(summary.since), nextHeat(summary.since, summary.prostaglandinOn)];
  const lengths = cycles.flatMap((cycle) => (cycle.outcome === "foaled" ? (lengthOf(cycle, timeZone) ?? []) : []));
  return (
    <Card>
      <Text variant="heading">{breeding.state(row)}</Text>
      {phase === "pregnant" && (
        <>
          <Fact label={breeding.t("foalingDue")} value={format.day(due.expected)} />
          <Fact label={t("window")} value={`${format.dayAndMonth(due.from)} – ${format.dayAndMonth(due.to)}`} />
          <Fact label={t("lengths")} value={lengths.join(", ")} />
        </>
      )}
      {phase === "dioestrus" && (
        <>
          <Fact label={t("nextHeat")} value={dayName(coming.heat)} />
          <Fact label={t("nextOvulation")} value={dayName(coming.ovulation)} />
        </>
      )}
      {summary.inducedAt && urgency === "ovulating" && <OvulationNotice inducedAt={summary.inducedAt} />}
      {summary.twoOvulations && <Notice tone="watch" text={breeding.t("lookForTwins")} />}
      {urgency === "lateFirstCheck" && <Notice tone="watch" text={t("lateFirstCheck")} />}
    </Card>
  );
};
