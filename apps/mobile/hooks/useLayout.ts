import { useWindowDimensions } from "react-native";
import { type Layout, layoutOf } from "@/utils/layout";

export const useLayout = (): Layout => layoutOf(useWindowDimensions());
