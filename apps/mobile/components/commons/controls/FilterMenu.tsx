import { Menu } from "../menu/Menu";
import type { OptionsProps, OptionValue } from "./option";

/** A filter with too many options for a `Segmented`. It shows the chosen one, and opens the rest. */
export const FilterMenu = <T extends OptionValue>({ label, options, value, onChange }: OptionsProps<T>) => (
  <Menu
    label={label}
    text={options.find((option) => option.value === value)?.label ?? label}
    items={options.map((option) => ({
      label: option.label,
      checked: option.value === value,
      onPress: () => onChange(option.value),
    }))}
  />
);
