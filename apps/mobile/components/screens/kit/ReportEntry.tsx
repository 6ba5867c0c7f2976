import { type Cell, cellText } from "@equine/domain/kit/reports/report";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Text } from "@/components/commons/Text";
import { useLanguage } from "@/hooks/useWords";

/** One row of a report as a card, since its columns would not fit across a phone. */
export const ReportEntry = ({ columns, cells }: { columns: readonly string[]; cells: readonly Cell[] }) => {
  const language = useLanguage();
  const [name, ...rest] = cells.map((cell) => cellText(cell, language));
  return (
    <Card>
      <Text variant="heading">{name}</Text>
      <View className="flex-row flex-wrap gap-y-1.5">
        {rest.map((text, at) => (
          <View key={at} className="w-1/2 max-w-[200px] pr-2">
            <Text variant="tiny" colour="muted">
              {columns[at + 1]}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
};
