import { useWindowDimensions } from "react-native";
import { type Layout, layoutOf, TALL_FROM } from "@/utils/layout";

export const useLayout = (): Layout => layoutOf(useWindowDimensions());

/** True on a phone that lies on its side, where every row of controls costs a row of content. */
export function useIsLow(): boolean {
  const window = useWindowDimensions();
  return layoutOf(window) === "phone" && window.height < TALL_FROM && window.width > window.height;
}
