import { CommonActions, createNavigationContainerRef, StackActions } from "@react-navigation/native";
import { createContext, useContext } from "react";
import type { RootParams, SectionName } from "@/types/navigation";

export const navigationRef = createNavigationContainerRef<RootParams>();

export type Destination = {
  [Name in keyof RootParams]: undefined extends RootParams[Name] ? [Name, RootParams[Name]?] : [Name, RootParams[Name]];
}[keyof RootParams];

/** A screen reached by its URL may have nothing behind it. */
function back() {
  const { routes, routeNames } = navigationRef.getRootState()!;
  navigationRef.dispatch(routes.length > 1 ? StackActions.pop() : StackActions.replace(routeNames[0]!));
}

/** Opens a screen directly above the sections, in place of all that were open. */
function openAlone(...[name, params]: Destination) {
  const sections = navigationRef.getRootState()!.routes.filter((route) => route.name === "Sections");
  const routes = [...(sections as never[]), { name, params }];
  navigationRef.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
}

const moves = {
  open: (...[name, params]: Destination) => navigationRef.dispatch(StackActions.push(name, params)),
  replace: (...[name, params]: Destination) => navigationRef.dispatch(StackActions.replace(name, params)),
  openSection: (screen: SectionName) => navigationRef.dispatch(StackActions.popTo("Sections", { screen })),
  openAlone,
  back,
  /** Goes back if that screen is still showing. A change of clinic or of user closes every screen by itself. */
  leave: (name: keyof RootParams) => setTimeout(() => navigationRef.getCurrentRoute()?.name === name && back()),
};

export const useNavigate = () => moves;

/** The names of the screens that the user gets. */
export const OfferedScreens = createContext<readonly string[]>([]);

/** Tells whether to show the way to a screen. It follows the screen's own declaration, so the two cannot disagree. */
export function useMayOpen(): (name: keyof RootParams) => boolean {
  const offered = useContext(OfferedScreens);
  return (name) => offered.includes(name);
}
