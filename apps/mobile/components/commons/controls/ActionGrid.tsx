import { View } from "react-native";
import type { Colour } from "@/constants/theme";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { Text } from "../Text";
import { Tappable } from "./Tappable";

interface Action {
  label: string;
  icon: IconName;
  tint?: Colour;
  onPress(): unknown;
}

/** The tiles of a "+" sheet, three to a row. */
export const ActionGrid = ({ actions }: { actions: readonly Action[] }) => (
  <View className="-m-1 flex-row flex-wrap">
    {actions.map(({ label, icon, tint, onPress }) => (
      <View key={label} className="w-1/3 p-1">
        <Tappable onPress={onPress} className="grow items-center gap-1 rounded-2xl bg-white px-1 py-2.5">
          <IconTile icon={icon} tint={tint} />
          <Text variant="tiny" maxFontSizeMultiplier={1.15} className="text-center">
            {label}
          </Text>
        </Tappable>
      </View>
    ))}
  </View>
);
