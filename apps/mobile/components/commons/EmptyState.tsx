import { createElement } from "react";
import { View } from "react-native";
import agenda from "@/assets/pictures/agenda.svg";
import billing from "@/assets/pictures/billing.svg";
import breeding from "@/assets/pictures/breeding.svg";
import horses from "@/assets/pictures/horses.svg";
import kit from "@/assets/pictures/kit.svg";
import notFound from "@/assets/pictures/notFound.svg";
import records from "@/assets/pictures/records.svg";
import success from "@/assets/pictures/success.svg";
import waiting from "@/assets/pictures/waiting.svg";
import { Text } from "./Text";

const PICTURES = { agenda, billing, breeding, horses, kit, notFound, records, success, waiting };

interface EmptyStateProps {
  /** The section's own, or one for what happened. */
  picture?: keyof typeof PICTURES;
  title?: string;
  /** Says what to do next. */
  hint: string;
}

export const EmptyState = ({ picture = "records", title, hint }: EmptyStateProps) => (
  <View className="items-center gap-1.5 px-6 py-6">
    {createElement(PICTURES[picture], { "aria-hidden": true, width: 204, height: 119 })}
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
