import { say } from "@equine/domain/language/phrases";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Tappable } from "@/components/commons/controls/Tappable";
import { Icon } from "@/components/commons/Icon";
import { ClinicSwitch } from "@/components/commons/status/ClinicSwitch";
import { SyncBadge } from "@/components/commons/status/SyncBadge";
import { Text } from "@/components/commons/Text";
import { QuickActions } from "@/components/screens/schedule/today/QuickActions";
import { useClinic } from "@/context/clinic";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage } from "@/hooks/useWords";
import type { SectionName } from "@/types/navigation";
import { sectionsFor } from "./sections";

export const Rail = ({ active }: { active: SectionName }) => {
  const language = useLanguage();
  const { openSection } = useNavigate();
  const { viewer } = useClinic();
  return (
    <View className="w-52 bg-white">
      <SafeAreaView edges={["top", "bottom"]} style={{ flex: 1 }}>
        <ScrollView contentContainerClassName="grow gap-3 p-4">
          <ClinicSwitch inRail />
          <QuickActions />
          <View role="tablist" className="grow gap-1.5">
            {sectionsFor(viewer).map(([name, { icon, label }]) => (
              <Tappable
                key={name}
                role="tab"
                aria-selected={name === active}
                onPress={() => openSection(name)}
                className={`flex-row items-center gap-3 rounded-2xl px-3 ${name === active ? "bg-blush" : ""}`}
              >
                <Icon name={icon} colour={name === active ? "brand-deep" : "muted"} />
                <Text variant="strong" colour={name === active ? "brand-deep" : "muted"}>
                  {say(label, language)}
                </Text>
              </Tappable>
            ))}
          </View>
          <SyncBadge showWhenSent />
        </ScrollView>
      </SafeAreaView>
    </View>
  );
};
