import type { ReactNode } from "react";
import { View } from "react-native";

/** Controls side by side. */
export const Row = ({ children }: { children: ReactNode }) => (
  <View className="flex-row items-center gap-2">{children}</View>
);
