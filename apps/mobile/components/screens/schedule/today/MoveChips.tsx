import type { Stop } from "@equine/domain/schedule/stops";
import { Button } from "@/components/commons/controls/Button";
import { useTexts } from "@/hooks/useWords";
import { useReschedule } from "./useReschedule";

const TEXTS = { day: ["+1 día", "+1 day"] } as const;

export const MoveChips = ({ stop, grow, plain }: { stop: Stop; grow?: boolean; plain?: boolean }) => {
  const t = useTexts(TEXTS);
  const { anHourLater, aDayLater } = useReschedule();
  const kind = plain ? "plain" : "field";
  return (
    <>
      <Button kind={kind} grow={grow} label="+1 h" onPress={() => anHourLater(stop)} />
      <Button kind={kind} grow={grow} label={t("day")} onPress={() => aDayLater(stop)} />
    </>
  );
};
