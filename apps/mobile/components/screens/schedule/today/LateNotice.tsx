import { dayOf } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { momentOfWork } from "@equine/domain/visits/visits";
import { Notice } from "@/components/commons/Notice";
import { useClinic } from "@/context/clinic";
import { rightNow, useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  late: ["Se anotará con la fecha de la visita: {{day}}.", "It will be recorded on the visit's date: {{day}}."],
} as const;

/** Says so when work that is entered now will carry an earlier day's date. */
export const LateNotice = ({ visit }: { visit: Stored<"visit"> | undefined }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { timeZone } = useClinic().clinic;
  const day = dayOf(momentOfWork(visit, rightNow(), timeZone), timeZone);
  return day < useToday() && <Notice text={t("late", { day: format.day(day) })} />;
};
