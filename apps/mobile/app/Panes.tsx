import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ClinicContext } from "@/context/clinic";
import { useIsWide } from "@/hooks/useIsWide";
import { InListPane } from "@/hooks/useNavigate";
import { Rail } from "./Rail";
import { ScreenBoundary } from "./ScreenBoundary";
import { sectionsFor } from "./sections";

interface PanesProps {
  state: NavigationState;
  children: ReactNode;
}

/** On a wide screen, puts the rail and the open section beside the stack. The stack keeps its place when a tablet turns. */
export const Panes = ({ state, children }: PanesProps) => {
  const open = useContext(ClinicContext);
  const isWide = useIsWide();
  const { left, right } = useSafeAreaInsets();
  const sections = open?.clinic && isWide ? sectionsFor(open.viewer) : [];
  const focused = state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0]);
  const [name, section] = sections.find(([candidate]) => candidate === focused) ?? sections[0] ?? [];
  return (
    <View className="flex-1 flex-row bg-ground" style={{ paddingLeft: left, paddingRight: right }}>
      {name && section && (
        <InListPane value>
          <Rail active={name} />
          <View className="w-[36%] min-w-[340px] max-w-[440px] border-r border-rule">
            <ScreenBoundary key={name + open?.store.clinicId}>
              <section.Screen />
            </ScreenBoundary>
          </View>
        </InListPane>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
};
