import { View } from "react-native";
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

export const Choice = <T extends string | number | boolean>({ label, options, value, onChange }: ChoiceProps<T>) => {
  const many = Array.isArray(value);
  return (
    <View role={many ? "group" : "radiogroup"} aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          grow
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
