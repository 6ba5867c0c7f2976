import { IconTile } from "@/components/commons/IconTile";
import { Tappable } from "@/components/commons/Tappable";
import { Text } from "@/components/commons/Text";
import type { Shortcut } from "@/types/feature";

interface ActionTileProps extends Pick<Shortcut<unknown>, "icon" | "tint"> {
  label: string;
  onPress(): void;
}

/** Three to a row on a phone, in a view that wraps. */
export const ActionTile = ({ label, icon, tint, onPress }: ActionTileProps) => (
  <Tappable onPress={onPress} className="grow basis-[30%] items-center gap-1 rounded-2xl bg-white px-1 py-2.5">
    <IconTile icon={icon} tint={tint} />
    <Text variant="tiny" className="text-center">
      {label}
    </Text>
  </Tappable>
);
