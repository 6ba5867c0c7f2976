import { View } from "react-native";
import { useIsWide } from "@/hooks/useIsWide";
import { addMonths, type Day } from "@equine/domain/common/time";
import { useTexts, useWords } from "@/hooks/useWords";
import { Button } from "../controls/Button";
import { Text } from "../Text";

const TEXTS = { earlier: ["Mes anterior", "Previous month"], later: ["Mes siguiente", "Next month"] } as const;

/** `value` is the first day of a month. */
export const MonthStepper = ({ value, onChange }: { value: Day; onChange(first: Day): void }) => {
  const t = useTexts(TEXTS);
  const { format } = useWords();
  return (
    <View className={`max-w-full flex-row items-center ${useIsWide() ? "w-80 self-center" : ""}`}>
      <Button
        iconOnly
        kind="plain"
        repeats
        icon="chevron-left"
        label={t("earlier")}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text variant="heading" className="flex-1 text-center">
        {format.month(value)}
      </Text>
      <Button
        iconOnly
        kind="plain"
        repeats
        icon="chevron-right"
        label={t("later")}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </View>
  );
};
