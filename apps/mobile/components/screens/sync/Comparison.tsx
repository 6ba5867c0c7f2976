import type { FieldComparison } from "@equine/domain/describing/description";
import { View } from "react-native";
import { Text } from "@/components/commons/Text";

/** Versions of a record's fields, side by side under their `headings`. */
export const Comparison = ({ rows, headings }: { rows: readonly FieldComparison[]; headings: readonly string[] }) =>
  rows.map(({ field, label, texts }) => (
    <View key={field} className="gap-1 border-t border-rule pt-2">
      <Text variant="tiny" colour="muted">
        {label}
      </Text>
      <View className="flex-row gap-2">
        {texts.map((text, at) => (
          <View key={at} className={texts.length > 1 ? "flex-1 rounded-xl bg-ground p-2.5" : "flex-1"}>
            {texts.length > 1 && <Text variant="caption">{headings[at]}</Text>}
            <Text selectable>{text}</Text>
          </View>
        ))}
      </View>
    </View>
  ));
