import { StackActions } from "@react-navigation/native";
import { createContext, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { Drawer } from "@/components/commons/layout/Drawer";
import { PlacementContext } from "@/context/placement";
import { navigationRef, useNavigate } from "@/hooks/useNavigate";
import { placementOf } from "@/utils/layout";
import { LiveWhileShown } from "./LiveWhileShown";
import { HAS_DRAWER } from "./pages";
import { ScreenBoundary } from "./ScreenBoundary";

const STYLES = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: "none" } });

/** The open screens, from the bottom of the stack to its top. */
export const OpenScreens = createContext<readonly { key: string; needsPage: boolean }[]>([]);

/** Draws one screen of the stack as the page, in the drawer, or not at all. */
export const Scene = ({ routeKey, children }: { routeKey: string; children: ReactNode }) => {
  const { back } = useNavigate();
  const screens = use(OpenScreens);
  const needsPage = screens.map((screen) => screen.needsPage);
  const index = screens.findIndex(({ key }) => key === routeKey);
  const placement = placementOf(index, needsPage);
  const backToPage = () => navigationRef.dispatch(StackActions.pop(index - Math.max(0, needsPage.lastIndexOf(true))));
  return (
    <View style={HAS_DRAWER && placement === "covered" ? STYLES.hidden : STYLES.shown}>
      <Drawer placement={placement} onBack={back} onClose={backToPage}>
        <PlacementContext value={placement}>
          <ScreenBoundary>
            <LiveWhileShown isShown={placement !== "covered"}>{children}</LiveWhileShown>
          </ScreenBoundary>
        </PlacementContext>
      </Drawer>
    </View>
  );
};
