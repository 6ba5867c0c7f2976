import type { ReactNode } from "react";
import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";

export const Card = ({ tint = "white", children }: { tint?: Colour; children: ReactNode }) => (
  <View className="gap-2.5 rounded-2xl p-3.5" style={{ backgroundColor: COLOURS[tint] }}>
    {children}
  </View>
);
