import { View } from "react-native";
import { FilterMenu } from "@/components/commons/controls/FilterMenu";
import { Segmented } from "@/components/commons/controls/Segmented";
import { useTexts, useWords } from "@/hooks/useWords";
import type { Days } from "./useDays";

const TEXTS = {
  span: ["Días a la vista", "Days in view"],
  days_one: ["1 día", "1 day"],
  days_other: ["{{count}} días", "{{count}} days"],
  everyone: ["Todos", "All vets"],
} as const;

const SPANS = [1, 3, 7];

export const DayFilters = ({ days: { span, setSpan, vet, setVet, vets } }: { days: Days }) => {
  const t = useTexts(TEXTS);
  const words = useWords();
  return (
    <View className="flex-row items-center gap-2">
      <View className="min-w-[210px] max-w-[400px] flex-1">
        <Segmented
          label={t("span")}
          options={SPANS.map((count) => ({ value: count, label: t("days", { count }) }))}
          value={span}
          onChange={setSpan}
        />
      </View>
      {vets.length > 0 && (
        <FilterMenu
          label={words.field("assigneeId")}
          options={[{ value: "", label: t("everyone") }, ...vets]}
          value={vet}
          onChange={setVet}
        />
      )}
    </View>
  );
};
