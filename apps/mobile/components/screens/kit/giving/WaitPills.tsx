import { type Wait, waitsOf } from "@equine/domain/kit/giving/treatments";
import { treatmentsOfHorse } from "@equine/domain/kit/queries";
import { dotted } from "@equine/domain/language/formats";
import type { Stored } from "@equine/domain/model/entities";
import { View } from "react-native";
import { Pill } from "@/components/commons/Pill";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  food: ["Tiempo de espera", "Withdrawal period"],
  competition: ["Espera para competir", "Competition clearance"],
  until: ["hasta el {{day}}", "until {{day}}"],
  unknown: ["sin dato", "no figure"],
  partly: ["y un tratamiento sin dato", "and one treatment with no figure"],
} as const;

const ICONS = { food: "silverware-fork-knife", competition: "trophy-outline" } as const;

/** It gives a date or says that there is none. It never says that a horse may compete. */
export const WaitPills = (waits: { food?: Wait | undefined; competition?: Wait | undefined }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const today = useToday();
  return (["food", "competition"] as const).map((kind) => {
    const wait = waits[kind];
    if (!wait) return null;
    const { until, unknown } = wait;
    const when = until ? dotted(t("until", { day: format.day(until) }), unknown && t("partly")) : t("unknown");
    const tone = until && until < today ? "info" : kind === "food" ? "watch" : "alarm";
    return <Pill key={kind} icon={ICONS[kind]} tone={tone} label={`${t(kind)}: ${when}`} />;
  });
};

export const HorseWaitPills = ({ horse }: { horse: Stored<"horse"> }) => {
  const today = useToday();
  const treatments = useRecords((read) => treatmentsOfHorse(read, horse.id), [horse.id]);
  return <WaitPills {...waitsOf(horse, treatments ?? [], today)} />;
};

interface TreatmentWaitPillsProps {
  horse: Stored<"horse">;
  treatment: Stored<"treatment">;
  /** Leaves out the waits that are over, for a list. */
  stillRunning?: boolean;
}

export const TreatmentWaitPills = ({ horse, treatment, stillRunning }: TreatmentWaitPillsProps) => {
  const today = useToday();
  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      <WaitPills {...waitsOf(horse, [treatment], stillRunning ? today : treatment.startDate)} />
    </View>
  );
};
