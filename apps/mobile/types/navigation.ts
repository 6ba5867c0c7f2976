import type { NavigatorScreenParams } from "@react-navigation/native";
import type { ROUTES } from "@/app/routes";
import type { SECTIONS } from "@/app/sections";

export type SectionName = keyof typeof SECTIONS;

/** Each route's parameters, taken from its declaration. */
export type RootParams = { [Name in keyof typeof ROUTES]: (typeof ROUTES)[Name]["params"] } & {
  Sections: NavigatorScreenParams<Record<SectionName, undefined>> | undefined;
};
