import { useAction } from "@/hooks/useAction";
import { Text } from "../Text";
import { Tappable } from "./Tappable";

interface ChipProps {
  label: string;
  onPress(): unknown;
  /** A longer name for screen readers. */
  name?: string;
  selected?: boolean;
  role?: "button" | "radio" | "checkbox";
  grow?: boolean;
  minWidth?: number;
}

export const Chip = ({ label, onPress, name, selected = false, role = "button", grow, minWidth }: ChipProps) => {
  const { run } = useAction();
  return (
    <Tappable
      role={role}
      aria-label={name}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => void run(onPress)}
      style={minWidth ? { minWidth } : undefined}
      className={`max-w-full items-center justify-center rounded-2xl border px-3 ${selected ? "border-brand bg-brand" : "border-edge bg-white"} ${grow ? "grow" : ""}`}
    >
      <Text variant="strong" colour={selected ? "white" : "ink"} className="text-center">
        {label}
      </Text>
    </Tappable>
  );
};
