import { type ReactNode, use } from "react";
import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { Tappable } from "../controls/Tappable";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { Pill, type PillProps } from "../Pill";
import { Text } from "../Text";
import { InRowGroup } from "./RowGroup";

export interface ListRowProps {
  title: string;
  detail?: string;
  detailColour?: Colour;
  /** Cuts short a detail that the row's own screen gives in full. It then runs on under the figure. */
  detailLines?: number;
  icon?: IconName;
  iconTint?: Colour;
  /** In place of the icon. */
  start?: ReactNode;
  amount?: string;
  amountColour?: Colour;
  pill?: PillProps | false;
  end?: ReactNode;
  tint?: Colour;
  titleColour?: Colour;
  /** Makes the row a tick box. */
  checked?: boolean;
  onPress?: (() => unknown) | false;
  /** More lines, under the detail. */
  children?: ReactNode;
}

/** Beside a longer title a pill would wrap, and come between the title and its detail. */
const SHORT_TITLE = 22;

/** A title, one line of detail, one figure and at most one pill. Several go in a `RowGroup` or a `LongList`. */
export const ListRow = ({
  title,
  detail,
  detailColour,
  detailLines,
  icon,
  iconTint,
  start,
  amount,
  amountColour,
  pill,
  end,
  tint = "white",
  titleColour,
  checked,
  onPress,
  children,
}: ListRowProps) => {
  const { run } = useAction();
  const look = {
    className: `min-h-target flex-row items-center gap-3 px-3.5 py-2 ${use(InRowGroup) ? "border-t border-rule" : "rounded-2xl"}`,
    style: { backgroundColor: COLOURS[tint] },
  };
  const figure = amount ? (
    <Text variant="figure" colour={amountColour} className="max-w-[45%] text-right">
      {amount}
    </Text>
  ) : null;
  const heading = (
    <Text variant="strong" colour={titleColour}>
      {title}
    </Text>
  );
  const line = detail ? (
    <Text variant="caption" colour={detailColour} numberOfLines={detailLines}>
      {detail}
    </Text>
  ) : null;
  const badge = pill && <Pill {...pill} />;
  const isPillBelow = figure !== null || title.length > SHORT_TITLE;
  const content = (
    <>
      {start ?? (icon && <IconTile icon={icon} tint={iconTint} />)}
      {pill || (figure && detailLines) ? (
        // A pill drops to a line of its own before it squeezes the words beside it.
        <View className="flex-1">
          <View className={`flex-row items-center justify-between gap-x-2 ${isPillBelow ? "" : "flex-wrap"}`}>
            {heading}
            {isPillBelow ? figure : badge}
          </View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            {line}
            {isPillBelow && badge}
          </View>
          {children}
        </View>
      ) : (
        <>
          <View className="flex-1">
            {heading}
            {line}
            {children}
          </View>
          {figure}
        </>
      )}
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
