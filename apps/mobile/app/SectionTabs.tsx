import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { useClinic } from "@/context/clinic";
import { PlacementContext } from "@/context/placement";
import { useIsWide } from "@/hooks/useIsWide";
import type { SectionName } from "@/types/navigation";
import { BottomBar } from "./BottomBar";
import { LiveWhileShown } from "./LiveWhileShown";
import { ScreenBoundary } from "./ScreenBoundary";
import { sectionsFor } from "./sections";

const Tabs = createBottomTabNavigator<Record<SectionName, undefined>>();

const OpenSection = createContext<string | undefined>(undefined);

/** A section stays live under a drawer. On the web, one behind the open section would still take the Tab key. */
const SectionScene = ({ name, children }: { name: string; children: ReactNode }) => {
  const isOpen = use(OpenSection) === name;
  const isCovered = use(PlacementContext) === "covered";
  return (
    <View className={isOpen ? "flex-1" : "flex-1 web:hidden"}>
      <ScreenBoundary>
        <LiveWhileShown isShown={isOpen && !isCovered}>{children}</LiveWhileShown>
      </ScreenBoundary>
    </View>
  );
};

export const SectionTabs = () => {
  const isWide = useIsWide();
  const { viewer } = useClinic();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => <OpenSection value={state.routeNames[state.index]}>{children}</OpenSection>}
      screenLayout={({ route, children }) => <SectionScene name={route.name}>{children}</SectionScene>}
      tabBar={({ state }) => !isWide && <BottomBar active={state.routeNames[state.index] as SectionName} />}
    >
      {sectionsFor(viewer).map(([name, { Screen }]) => (
        <Tabs.Screen key={name} name={name}>
          {() => <Screen />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
