import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { createContext, useContext } from "react";
import type { RootParams, SectionName } from "@/types/navigation";

export const navigationRef = createNavigationContainerRef<RootParams>();

/** True in the left pane of a wide screen. */
export const InListPane = createContext(false);

export type Destination = {
  [Name in keyof RootParams]: undefined extends RootParams[Name] ? [Name, RootParams[Name]?] : [Name, RootParams[Name]];
}[keyof RootParams];

const push = (...[name, params]: Destination) => navigationRef.dispatch(StackActions.push(name, params));

/** Opens a screen directly above the sections, in place of whatever was there. */
function openFresh(...[name, params]: Destination) {
  const [first] = navigationRef.getRootState()!.routes;
  navigationRef.dispatch(CommonActions.reset({ index: 1, routes: [first as never, { name, params }] }));
}

/** A screen reached by its URL may have nothing behind it. */
function back() {
  const { routes, routeNames } = navigationRef.getRootState()!;
  navigationRef.dispatch(routes.length > 1 ? StackActions.pop() : StackActions.replace(routeNames[0]!));
}

const common = {
  replace: (...[name, params]: Destination) => navigationRef.dispatch(StackActions.replace(name, params)),
  openSection: (screen: SectionName) => navigationRef.dispatch(StackActions.popTo("Sections", { screen })),
  back,
  /** Goes back if that screen is still showing. A change of clinic or of user closes every screen by itself. */
  leave: (name: keyof RootParams) => setTimeout(() => navigationRef.getCurrentRoute()?.name === name && back()),
};

const fromScreen = { ...common, open: push };
const fromList = { ...common, open: openFresh };

export const useNavigate = () => (useContext(InListPane) ? fromList : fromScreen);

/** The names of the screens that the user gets. */
export const OfferedScreens = createContext<readonly string[]>([]);

/** Tells whether to show the way to a screen. It follows the screen's own declaration, so the two cannot disagree. */
export function useMayOpen(): (name: keyof RootParams) => boolean {
  const offered = useContext(OfferedScreens);
  return (name) => offered.includes(name);
}
