import { reportDueOn, unreportedAntibiotics } from "@equine/domain/kit/reports/unreported";
import { ListRow } from "@/components/commons/lists/ListRow";
import { useMayOpen, useNavigate } from "@/hooks/useNavigate";
import { useRecords } from "@/hooks/useRecords";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  unreported_one: ["1 receta de antibióticos por comunicar", "1 antibiotic prescription to report"],
  unreported_other: ["{{count}} recetas de antibióticos por comunicar", "{{count}} antibiotic prescriptions to report"],
  due: ["Plazo: {{day}}", "Due {{day}}"],
  overdue: ["El plazo venció el {{day}}", "It was due on {{day}}"],
} as const;

export const KitAttention = () => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const { open } = useNavigate();
  const mayOpen = useMayOpen();
  const today = useToday();
  const unreported = useRecords(unreportedAntibiotics) ?? [];
  const [oldest] = unreported;
  if (!oldest || !mayOpen("KitReport")) return null;
  const due = reportDueOn(oldest);
  return (
    <ListRow
      icon="bacteria-outline"
      iconTint={due < today ? "alarm-wash" : "lilac"}
      title={t("unreported", { count: unreported.length })}
      detail={t(due < today ? "overdue" : "due", { day: format.day(due) })}
      onPress={() => open("KitReport", { kind: "antibiotics", from: oldest.date })}
    />
  );
};
