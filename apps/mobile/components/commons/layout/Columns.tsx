import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/hooks/useLayout";

const COUNTS = { phone: 1, tablet: 2, desk: 3 };

/** Deals a page's blocks into as many columns as fit, keeping their order down each column and then across. */
export const Columns = ({ children }: { children: ReactNode }) => {
  const blocks = Children.toArray(children);
  const count = Math.min(COUNTS[useLayout()], blocks.length);
  const startOf = (column: number) => Math.floor((column * blocks.length) / count);
  return (
    <View className="flex-row items-start gap-4">
      {Array.from({ length: count }, (_, column) => (
        <View key={column} className="flex-1 gap-3">
          {blocks.slice(startOf(column), startOf(column + 1))}
        </View>
      ))}
    </View>
  );
};
