import type { ReactNode } from "react";
import { View } from "react-native";

/** The margins of a wide page whose last child is a `Table`, which takes the height that is left. */
export const TablePage = ({ children }: { children: ReactNode }) => (
  <View className="flex-1 gap-3 px-4 pb-4">{children}</View>
);
