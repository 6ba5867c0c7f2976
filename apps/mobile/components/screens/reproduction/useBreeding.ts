import { type Instant, wallClock } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { boardClock, breedingBoard, rowOf } from "@equine/domain/reproduction/board/board";
import { breedingWords } from "@equine/domain/reproduction/describe";
import { statusId } from "@equine/domain/reproduction/ids";
import type { Term } from "@equine/domain/reproduction/terms";
import { useMemo } from "react";
import { useClinic } from "@/context/clinic";
import { useDayName } from "@/hooks/useDayName";
import { useRecords } from "@/hooks/useRecords";
import { rightNow, useQuarterHour, useToday } from "@/hooks/useToday";
import { useLanguage } from "@/hooks/useWords";

export function useBreedingWords() {
  const language = useLanguage();
  const { timeZone } = useClinic().clinic;
  const dayName = useDayName();
  const words = useMemo(() => breedingWords(language), [language]);
  return {
    ...words,
    options: <T extends Term>(terms: readonly T[]) => terms.map((value) => ({ value, label: words.t(value as Term) })),
    when(at: Instant) {
      const { day, time } = wallClock(at, timeZone);
      return `${dayName(day)} ${time}`;
    },
  };
}

export function useBoard() {
  const { timeZone } = useClinic().clinic;
  return useRecords((read) => breedingBoard(read, rightNow(), timeZone), [useToday()], [useQuarterHour()]);
}

export function useMareRow(mare: Stored<"horse">) {
  const { timeZone } = useClinic().clinic;
  const status = useRecords((read) => read.get("mareStatus", statusId(mare.id)), [mare.id]);
  return status && rowOf(mare, status.summary, boardClock(rightNow(), timeZone));
}
