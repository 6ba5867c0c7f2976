import type { FieldComparison } from "@equine/domain/describing/description";
import { View } from "react-native";
import { Pill } from "@/components/commons/Pill";
import { Text } from "@/components/commons/Text";

interface Props {
  /** A row's `standing` is the version that gets the `mark`. */
  rows: readonly (FieldComparison & { standing?: number })[];
  headings: readonly string[];
  mark?: string;
}

/** Versions of a record's fields, side by side under their `headings`. */
export const Comparison = ({ rows, headings, mark }: Props) =>
  rows.map(({ field, label, texts, standing }) => (
    <View key={field} className="gap-1 border-t border-rule pt-2">
      <Text variant="tiny" colour="muted">
        {label}
      </Text>
      <View className="flex-row gap-2">
        {texts.map((text, at) => (
          <View key={at} className={texts.length > 1 ? "flex-1 rounded-xl bg-ground p-2.5" : "flex-1"}>
            {texts.length > 1 && <Text variant="caption">{headings[at]}</Text>}
            <Text selectable>{text}</Text>
            {mark && standing === at && (
              <View className="items-start pt-1">
                <Pill tone="good" label={mark} />
              </View>
            )}
          </View>
        ))}
      </View>
    </View>
  ));
