import { say } from "@equine/domain/language/phrases";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { Text } from "@/components/commons/Text";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage } from "@/hooks/useWords";
import type { SectionName } from "@/types/navigation";
import { sectionsFor } from "./sections";

const MOST_TABS = 4;

export const BottomBar = ({ active }: { active: SectionName }) => {
  const language = useLanguage();
  const { openSection } = useNavigate();
  const sections = sectionsFor(useClinic().viewer);
  const shown = sections.length > MOST_TABS ? sections.filter(([, { railOnly }]) => !railOnly) : sections;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-rule bg-white"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {shown.map(([name, { icon, label }]) => (
        <Tappable
          key={name}
          role="tab"
          aria-selected={name === active}
          onPress={() => openSection(name)}
          className="flex-1 items-center justify-center gap-0.5 py-1.5"
        >
          <View className={`rounded-full px-4 py-0.5 ${name === active ? "bg-blush" : ""}`}>
            <Icon name={icon} size={26} colour={name === active ? "brand" : "muted"} />
          </View>
          <Text variant="tiny" colour={name === active ? "brand" : "muted"} numberOfLines={1}>
            {say(label, language)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
};
