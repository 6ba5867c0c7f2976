import { daysBetween } from "@equine/domain/common/time";
import type { Stored } from "@equine/domain/model/entities";
import { dueDate, isDue } from "@equine/domain/schedule/protocols/protocols";
import { View } from "react-native";
import { Pill } from "@/components/commons/Pill";
import { useToday } from "@/hooks/useToday";
import { useTexts, useWords } from "@/hooks/useWords";

const TEXTS = {
  overdue_one: ["Venció ayer", "Was due yesterday"],
  overdue_other: ["Venció hace {{count}} días", "{{count}} days overdue"],
  due: ["Le toca el {{day}}", "Due on {{day}}"],
} as const;

export const DuePill = ({ protocol }: { protocol: Stored<"protocol"> }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  const today = useToday();
  const due = dueDate(protocol);
  return (
    <View className="items-start pt-1">
      {due < today ? (
        <Pill tone="alarm" icon="alert-outline" label={t("overdue", { count: daysBetween(due, today) })} />
      ) : (
        <Pill
          tone={isDue(protocol, today) ? "watch" : "good"}
          icon="calendar-check"
          label={t("due", { day: format.day(due) })}
        />
      )}
    </View>
  );
};

export const PROTOCOL_ICONS = {
  vaccination: "needle",
  deworming: "bug-outline",
  shoeing: "horseshoe",
  dental: "tooth-outline",
} as const;
