import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./Text";

/** The title of a part of a screen, with room for a control at its end. */
export const Heading = ({ title, children }: { title: string; children?: ReactNode }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
    <Text variant="heading" role="heading" className="shrink">
      {title}
    </Text>
    {children}
  </View>
);
