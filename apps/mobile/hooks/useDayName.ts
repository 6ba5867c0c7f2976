import { type Day, daysBetween } from "@equine/domain/common/time";
import { useToday } from "./useToday";
import { useTexts, useWords } from "./useWords";

const TEXTS = { "-1": ["Ayer", "Yesterday"], "0": ["Hoy", "Today"], "1": ["Mañana", "Tomorrow"] } as const;

/** "Hoy", "22 abr", or with its year when it is not near. */
export function useDayName(): (day: Day) => string {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const today = useToday();
  return (day) => {
    const away = daysBetween(today, day);
    if (away === -1 || away === 0 || away === 1) return t(`${away}`);
    return format.daySeenFrom(today, day);
  };
}
