import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Dimensions } from "react-native";
import type { RootParams } from "@/types/navigation";
import { layoutOf } from "@/utils/layout";
import { ROUTES, sectionOf } from "./routes";
import { SECTIONS } from "./sections";

const pathsOf = (routes: Record<string, { path: string }>) =>
  Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL("/")],
  // Everything is under /app, clear of the API's routes.
  config: {
    path: "app",
    initialRouteName: "Sections",
    screens: { ...pathsOf(ROUTES), Sections: { screens: pathsOf(SECTIONS) } },
  },
  // A refreshed drawer opens over the section that it belongs to. A phone goes back to the user's first section.
  getStateFromPath(path, options) {
    const state = getStateFromPath(path, options);
    const [first, opened] = state?.routes ?? [];
    const section = opened && layoutOf(Dimensions.get("window")) !== "phone" && sectionOf(opened.name);
    if (!state || !first || !section) return state;
    return { ...state, routes: [{ ...first, state: { routes: [{ name: section }] } }, opened] };
  },
};
