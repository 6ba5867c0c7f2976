import type { ReactNode } from "react";
import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { Tappable } from "../controls/Tappable";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { Text } from "../Text";

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  iconTint?: Colour;
  /** In place of the icon. */
  start?: ReactNode;
  amount?: string;
  end?: ReactNode;
  tint?: Colour;
  titleColour?: Colour;
  /** Makes the row a tick box. */
  checked?: boolean;
  onPress?: (() => unknown) | false;
  /** More lines, under the detail. */
  children?: ReactNode;
}

export const ListRow = ({
  title,
  detail,
  icon,
  iconTint,
  start,
  amount,
  end,
  tint = "white",
  titleColour,
  checked,
  onPress,
  children,
}: ListRowProps) => {
  const { run } = useAction();
  const look = {
    className: "flex-row items-center gap-3 rounded-2xl px-3 py-2.5",
    style: { backgroundColor: COLOURS[tint] },
  };
  const content = (
    <>
      {start ?? (icon && <IconTile icon={icon} tint={iconTint} />)}
      <View className="flex-1">
        <Text variant="strong" colour={titleColour}>
          {title}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {children}
      </View>
      {amount ? <Text variant="figure">{amount}</Text> : null}
      {end}
    </>
  );
  return onPress ? (
    <Tappable
      {...look}
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      onPress={() => void run(onPress)}
    >
      {content}
    </Tappable>
  ) : (
    <View {...look}>{content}</View>
  );
};
