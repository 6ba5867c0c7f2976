import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sectionWithTab } from "@/constants/subsections";
import { ClinicContext } from "@/context/clinic";
import { useIsWide } from "@/hooks/useIsWide";
import { HAS_DRAWER, isPage } from "./pages";
import { Rail } from "./Rail";
import { OpenScreens } from "./Scene";

interface ShellProps {
  state: NavigationState;
  children: ReactNode;
}

/** Puts the rail beside the stack on a wide screen, and tells each screen whether it may open in the drawer. */
export const Shell = ({ state: { routes }, children }: ShellProps) => {
  const open = useContext(ClinicContext);
  const hasRail = useIsWide() && open?.clinic !== undefined;
  const { left, right } = useSafeAreaInsets();
  const screens = routes.map(({ key, name }) => ({ key, needsPage: !hasRail || !HAS_DRAWER || isPage(name) }));
  const page = routes.findLast(({ name }) => isPage(name));
  const active = (page && sectionWithTab(page.name)) ?? (routes[0] && getFocusedRouteNameFromRoute(routes[0]));
  return (
    <View className="flex-1 flex-row bg-ground" style={{ paddingLeft: left, paddingRight: right }}>
      {hasRail && <Rail key={open.store.clinicId} active={active} />}
      <View className="flex-1">
        <OpenScreens value={screens}>{children}</OpenScreens>
      </View>
    </View>
  );
};
