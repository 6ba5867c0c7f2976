import { useLayout } from "@/hooks/useLayout";
import { Tappable } from "../controls/Tappable";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";

interface RailButtonProps {
  label: string;
  icon: IconName;
  /** Given for a section, which makes the button a tab. */
  selected?: boolean;
  /** The keys that do the same, shown at a desk. */
  keys?: string;
  onPress(): void;
}

/** An icon on a tablet, and an icon with its label at a desk. */
export const RailButton = ({ label, icon, selected, keys, onPress }: RailButtonProps) => {
  const isLabelled = useLayout() === "desk";
  const colour = selected ? "brand-deep" : "muted";
  return (
    <Tappable
      role={selected === undefined ? "button" : "tab"}
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl ${isLabelled ? "px-3" : "justify-center"} ${selected ? "bg-blush" : ""}`}
    >
      <Icon name={icon} colour={colour} size={isLabelled ? 24 : 28} />
      {isLabelled && (
        <Text variant="strong" colour={colour} className="grow">
          {label}
        </Text>
      )}
      {isLabelled && keys && (
        <Text variant="tiny" colour="muted" className="rounded-md border border-rule px-1.5">
          {keys}
        </Text>
      )}
    </Tappable>
  );
};
