import { say } from "@equine/domain/language/phrases";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Logo from "@/assets/logo.svg";
import { RailButton } from "@/components/commons/layout/RailButton";
import { ClinicSwitch } from "@/components/commons/status/ClinicSwitch";
import { SyncBadge } from "@/components/commons/status/SyncBadge";
import { Text } from "@/components/commons/Text";
import { QuickActions } from "@/components/screens/schedule/today/QuickActions";
import { COLOURS } from "@/constants/theme";
import { useClinic } from "@/context/clinic";
import { useLayout } from "@/hooks/useLayout";
import { useNavigate } from "@/hooks/useNavigate";
import { useLanguage } from "@/hooks/useWords";
import { RAIL_WIDTHS } from "@/utils/layout";
import { RailSearch } from "./RailSearch";
import { sectionsFor } from "./sections";

/** `active` is absent until the user has left the first section. */
export const Rail = ({ active }: { active: string | undefined }) => {
  const language = useLanguage();
  const layout = useLayout();
  const { openSection } = useNavigate();
  const { viewer, clinic } = useClinic();
  const sections = sectionsFor(viewer);
  const [selected] = sections.find(([name]) => name === active) ?? sections[0] ?? [];
  const isDesk = layout === "desk";
  return (
    <View className="border-r border-rule bg-white" style={{ width: RAIL_WIDTHS[layout] }}>
      <SafeAreaView edges={["top", "bottom"]} style={{ flex: 1 }}>
        <ScrollView contentContainerClassName="grow gap-1 px-2.5 py-3">
          <View className={`min-h-target flex-row items-center gap-2 pb-1 ${isDesk ? "px-1" : "justify-center"}`}>
            <View>
              <Logo aria-hidden width={40} height={40} color={COLOURS.brand} />
            </View>
            {isDesk && (
              <Text variant="figure" colour="brand" numberOfLines={2}>
                {clinic.name}
              </Text>
            )}
          </View>
          <ClinicSwitch inRail />
          <QuickActions iconOnly={!isDesk} />
          <RailSearch />
          <View role="tablist" className="grow gap-1">
            {sections.map(([name, { icon, label, railOnly }]) => (
              <View key={name} className={railOnly ? "mt-auto" : ""}>
                <RailButton
                  label={say(label, language)}
                  icon={icon}
                  selected={name === selected}
                  onPress={() => openSection(name)}
                />
              </View>
            ))}
          </View>
          <View className={isDesk ? "items-start px-2" : "items-center"}>
            <SyncBadge showWhenSent compact={!isDesk} />
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
};
