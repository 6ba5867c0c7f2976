import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { TARGET } from "@/constants/theme";
import { CHIP_GAP, leastChipWidth } from "@/utils/chipColumns";
import { Chip } from "./Chip";

export interface Option<T> {
  value: T;
  label: string;
  name?: string;
}

interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  /** A list makes it a set of tick boxes, and `onChange` gets the one that was tapped. */
  value: T | T[] | null | undefined;
  onChange: (value: NoInfer<T>) => void;
}

const [LETTER_WIDTH, CHIP_PADDING, MARGINS] = [8.5, 26, 32];

export const Choice = <T extends string | number | boolean>({ label, options, value, onChange }: ChoiceProps<T>) => {
  const many = Array.isArray(value);
  const { width, fontScale } = useWindowDimensions();
  // Until it is measured, the room is taken to be a phone's, so that the chips are not seen to jump there.
  const [room, setRoom] = useState(Infinity);
  const widths = options.map((option) =>
    Math.max(TARGET, option.label.length * LETTER_WIDTH * fontScale + CHIP_PADDING),
  );
  const minWidth = Math.max(TARGET, leastChipWidth(widths, Math.min(room, width - MARGINS)));
  return (
    <View
      role={many ? "group" : "radiogroup"}
      aria-label={label}
      className="flex-row flex-wrap"
      style={{ gap: CHIP_GAP }}
      // One line of chips may be only as wide as they are, which says nothing about the room.
      onLayout={({ nativeEvent: { layout } }) => setRoom(layout.height > 2 * TARGET ? layout.width : Infinity)}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          grow
          minWidth={minWidth}
          role={many ? "checkbox" : "radio"}
          label={option.label}
          name={option.name}
          selected={many ? value.includes(option.value) : value === option.value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
};
