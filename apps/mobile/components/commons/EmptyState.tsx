import { View } from "react-native";
import Paddock from "@/assets/paddock.svg";
import { Text } from "./Text";

/** `hint` says what to do next. */
export const EmptyState = ({ title, hint }: { title?: string; hint: string }) => (
  <View className="items-center gap-1.5 px-6 py-6">
    <Paddock aria-hidden width={180} height={105} />
    {title && (
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
    )}
    <Text colour="muted" className="max-w-sm text-center">
      {hint}
    </Text>
  </View>
);
