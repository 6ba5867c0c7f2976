import { View } from "react-native";
import { Fade } from "../Fade";
import { Text } from "../Text";
import type { OptionsProps, OptionValue } from "./option";
import { Tappable } from "./Tappable";

/** A filter of two to four short options. For more, use `FilterMenu`. */
export const Segmented = <T extends OptionValue>({ label, options, value, onChange }: OptionsProps<T>) => (
  <View role="radiogroup" aria-label={label} className="max-w-[560px] flex-row rounded-2xl bg-track">
    {options.map((option) => (
      <Tappable
        key={String(option.value)}
        role="radio"
        aria-label={option.name}
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}
        className="shrink grow items-center justify-center rounded-2xl px-2.5"
      >
        <Fade shown={option.value === value} className="inset-[3px] rounded-[13px] border border-edge bg-white" />
        <Text
          variant="label"
          colour={option.value === value ? "ink" : "muted"}
          maxFontSizeMultiplier={1.15}
          className="text-center"
        >
          {option.label}
        </Text>
      </Tappable>
    ))}
  </View>
);
