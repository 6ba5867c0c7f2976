import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useClinic } from "@/context/clinic";
import { useIsWide } from "@/hooks/useIsWide";
import type { SectionName } from "@/types/navigation";
import { BottomBar } from "./BottomBar";
import { LiveWhileShown } from "./LiveWhileShown";
import { NothingOpen } from "./NothingOpen";
import { sectionsFor } from "./sections";

const Tabs = createBottomTabNavigator<Record<SectionName, undefined>>();

/** On the web a tab behind the open one would still take the Tab key. */
const OnlyWhenFocused = ({ children }: { children: ReactNode }) => (
  <View className={useIsFocused() ? "flex-1" : "flex-1 web:hidden"}>
    <LiveWhileShown>{children}</LiveWhileShown>
  </View>
);

/** On a wide screen the section itself is in the left pane, and these only fill the right one until something is opened. */
export const SectionTabs = () => {
  const isWide = useIsWide();
  const { viewer } = useClinic();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OnlyWhenFocused>{children}</OnlyWhenFocused>}
      tabBar={({ state }) => !isWide && <BottomBar active={state.routeNames[state.index] as SectionName} />}
    >
      {sectionsFor(viewer).map(([name, { Screen }]) => (
        <Tabs.Screen key={name} name={name}>
          {() => (isWide ? <NothingOpen /> : <Screen />)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};
