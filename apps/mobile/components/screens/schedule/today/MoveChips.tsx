import type { Stop } from "@equine/domain/schedule/stops";
import { Chip } from "@/components/commons/controls/Chip";
import { useTexts } from "@/hooks/useWords";
import { useReschedule } from "./useReschedule";

const TEXTS = { day: ["+1 día", "+1 day"] } as const;

export const MoveChips = ({ stop, grow }: { stop: Stop; grow?: boolean }) => {
  const t = useTexts(TEXTS);
  const { anHourLater, aDayLater } = useReschedule();
  return (
    <>
      <Chip grow={grow} label="+1 h" onPress={() => anHourLater(stop)} />
      <Chip grow={grow} label={t("day")} onPress={() => aDayLater(stop)} />
    </>
  );
};
