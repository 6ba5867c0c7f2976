import { type ReactNode, use } from "react";
import { View } from "react-native";
import { COLOURS } from "@/constants/theme";
import { Icon } from "./Icon";
import { InRowGroup } from "./lists/RowGroup";
import { type Tone, TONES } from "./Pill";
import { Text } from "./Text";

const ICONS = {
  good: "check-circle-outline",
  watch: "alert-outline",
  alarm: "alert-circle-outline",
  info: "information-outline",
  dark: "check",
} as const;

export const Notice = ({ text, tone = "info", children }: { text: string; tone?: Tone; children?: ReactNode }) => {
  const [background, colour] = TONES[tone];
  return (
    <View
      role={tone === "alarm" ? "alert" : "status"}
      className={`min-h-target flex-row items-center gap-3 pl-3.5 pr-2 ${use(InRowGroup) ? "border-t border-rule" : "rounded-2xl"}`}
      style={{ backgroundColor: COLOURS[background] }}
    >
      <Icon name={ICONS[tone]} colour={colour} />
      <Text variant="caption" colour={colour} className="flex-1 py-2.5">
        {text}
      </Text>
      {children}
    </View>
  );
};
