import { say } from "@equine/domain/language/phrases";
import { View } from "react-native";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Text } from "@/components/commons/Text";
import { useLanguage } from "@/hooks/useWords";
import type { HorseTabName } from "@/types/feature";
import type { HorseTab } from "./horseTabs";

const PER_ROW = 5;

interface HorseTabGridProps {
  tabs: readonly HorseTab[];
  selected: HorseTabName | undefined;
  onSelect(name: HorseTabName): void;
}

/** Every section at once, so that none hides behind a swipe. */
export const HorseTabGrid = ({ tabs, selected, onSelect }: HorseTabGridProps) => {
  const language = useLanguage();
  return (
    <View role="tablist" className="-m-0.5 flex-row flex-wrap">
      {tabs.map(({ name, label, icon }) => {
        const colour = name === selected ? "white" : "muted";
        return (
          <View key={name} className="p-0.5" style={{ width: `${100 / Math.min(PER_ROW, tabs.length)}%` }}>
            <Tappable
              role="tab"
              aria-label={say(label, language)}
              aria-selected={name === selected}
              onPress={() => onSelect(name)}
              className={`items-center justify-center rounded-xl ${name === selected ? "bg-brand" : "bg-white"}`}
            >
              <Icon name={icon} colour={colour} size={22} />
              <Text variant="tiny" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {say(label, language)}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
};
