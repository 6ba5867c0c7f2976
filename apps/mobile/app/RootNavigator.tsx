import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { type ReactNode, useContext, useEffect, useState } from "react";
import { SheetHost } from "@/components/commons/layout/Sheet";
import { Slot } from "@/components/commons/Slot";
import { COLOURS } from "@/constants/theme";
import { ClinicContext, useActiveClinic } from "@/context/clinic";
import { useSession } from "@/context/session";
import { navigationRef, OfferedScreens } from "@/hooks/useNavigate";
import type { Route } from "@/utils/route";
import { linking } from "./linking";
import { HAS_DRAWER } from "./pages";
import { STAGES } from "./routes";
import { Scene } from "./Scene";
import { SectionTabs } from "./SectionTabs";
import { Shell } from "./Shell";
import { useWarmUp } from "./useWarmUp";

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLOURS.brand, background: COLOURS.ground },
};

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // On iOS, a stroke of a signature or a slider would otherwise swipe the screen away.
  fullScreenGestureEnabled: false,
  ...(HAS_DRAWER && { presentation: "containedTransparentModal", animation: "fade", animationDuration: 200 }),
};

/** A screen belongs to the clinic and the stage in which it was opened, and shows nothing once they have passed. */
const WhileStageLasts = ({ stageKey, children }: { stageKey: string; children: ReactNode }) => {
  const [openedIn] = useState(stageKey);
  const open = useContext(ClinicContext);
  return openedIn === stageKey && (open?.clinic || !stageKey.startsWith("clinic")) && children;
};

export const RootNavigator = () => {
  const isSignedIn = useSession(({ phase }) => phase === "signedIn");
  const isWarm = useWarmUp();
  const active = useActiveClinic();
  const open = isSignedIn ? active : undefined;
  const stage = !isSignedIn ? "signedOut" : !open ? "noClinic" : open.clinic ? "clinic" : "waiting";
  const stageKey = `${stage}/${open?.store.clinicId}`;
  const routes = (Object.entries(STAGES[stage]) as [string, Route<object>][]).filter(
    ([, { allows }]) => !allows || (open && allows(open.viewer)),
  );

  // An invitation that was opened while signed out comes up again once the user is in.
  const invitationCode = useSession((session) => session.invitationCode);
  useEffect(() => {
    if (!invitationCode || (stage !== "noClinic" && stage !== "clinic")) return;
    const timer = setTimeout(() => navigationRef.navigate("Join", { code: invitationCode }));
    return () => clearTimeout(timer);
  }, [invitationCode, stage]);

  return (
    <ClinicContext value={open}>
      <NavigationContainer ref={navigationRef} linking={linking} theme={THEME} documentTitle={{ enabled: false }}>
        <OfferedScreens value={routes.map(([name]) => name)}>
          <SheetHost>
            <Stack.Navigator
              screenOptions={SCREEN_OPTIONS}
              layout={({ state, children }) => <Shell state={state}>{children}</Shell>}
              screenLayout={({ route, children }) => (
                <WhileStageLasts stageKey={stageKey}>
                  <Scene routeKey={route.key}>{children}</Scene>
                </WhileStageLasts>
              )}
            >
              <Stack.Group navigationKey={stageKey}>
                {stage === "clinic" && <Stack.Screen name="Sections" component={SectionTabs} />}
                {routes.map(([name, { Screen }]) => (
                  <Stack.Screen key={name} name={name}>
                    {({ route }) => <Screen {...route.params} />}
                  </Stack.Screen>
                ))}
              </Stack.Group>
            </Stack.Navigator>
            {stage === "clinic" && isWarm && <Slot key={stageKey} name="background" />}
          </SheetHost>
        </OfferedScreens>
      </NavigationContainer>
    </ClinicContext>
  );
};
