import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

/** Background and text. */
export const TONES = {
  good: ["mint", "good-deep"],
  watch: ["butter", "watch-deep"],
  alarm: ["alarm-wash", "alarm-deep"],
  info: ["powder", "ink"],
  dark: ["ink", "white"],
} as const satisfies Record<string, [Colour, Colour]>;

export type Tone = keyof typeof TONES;

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  iconOnly?: boolean;
}

export const Pill = ({ label, tone, icon, iconOnly }: PillProps) => {
  const [background, colour] = TONES[tone];
  return (
    <View
      {...(iconOnly && { role: "img", "aria-label": label, accessible: true })}
      className="max-w-full flex-row items-center gap-1 rounded-full border border-white/80 px-2.5 py-[3px]"
      style={{ backgroundColor: COLOURS[background] }}
    >
      {icon && <Icon name={icon} size={16} colour={colour} />}
      {!iconOnly && (
        <Text variant="tiny" colour={colour} className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
};
