import { Dimensions, Platform } from "react-native";
import { sectionWithTab } from "@/constants/subsections";
import type { RootParams } from "@/types/navigation";
import { TALL_FROM } from "@/utils/layout";

/** Wide work, which takes the page, as a section's tabs do. Every other screen opens in the drawer where there is a rail. */
const PAGES: readonly (keyof RootParams)[] = [
  "Sections",
  "Horse",
  "Visit",
  "Compare",
  "Picture",
  "Document",
  "Documents",
  "DueProtocols",
  "InvoiceRun",
  "Catalog",
  "Audit",
  "Import",
  "Route",
  "RouteRecorder",
];

export const isPage = (name: string): boolean =>
  PAGES.some((page) => page === name) || sectionWithTab(name) !== undefined;

const { width, height } = Dimensions.get("screen");

/**
 * A drawer needs the screens of the stack to be see-through. A native stack cannot change that for an open screen, so
 * it is decided once, by the device. Phones keep their own transitions and their swipe back.
 */
export const HAS_DRAWER = Platform.OS === "web" || Math.min(width, height) >= TALL_FROM;
