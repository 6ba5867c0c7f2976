import { View } from "react-native";
import { Text } from "./Text";

/** A label and its value on one line. Nothing when there is no value. */
export const Fact = ({ label, value, strong }: { label: string; value: string | undefined; strong?: boolean }) =>
  value ? (
    <View className="flex-row items-baseline justify-between gap-4">
      <Text variant={strong ? "strong" : "caption"} className="max-w-[65%]">
        {label}
      </Text>
      <Text variant={strong ? "title" : "figure"} className="flex-1 text-right">
        {value}
      </Text>
    </View>
  ) : null;
