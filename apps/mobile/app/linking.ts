import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import type { RootParams } from "@/types/navigation";
import { ROUTES } from "./routes";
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
};
