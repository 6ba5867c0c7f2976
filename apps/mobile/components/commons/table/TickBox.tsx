import { Tappable } from "../controls/Tappable";
import { Icon } from "../Icon";

interface TickBoxProps {
  label: string;
  checked: boolean | "mixed";
  onPress(): void;
}

export const TickBox = ({ label, checked, onPress }: TickBoxProps) => (
  <Tappable
    role="checkbox"
    aria-label={label}
    aria-checked={checked}
    onPress={onPress}
    className="items-center justify-center"
  >
    <Icon
      name={checked === "mixed" ? "minus-box" : checked ? "checkbox-marked" : "checkbox-blank-outline"}
      colour={checked ? "brand" : "edge"}
    />
  </Tappable>
);
