import { useId } from "react";
import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { Tappable } from "../controls/Tappable";
import { Text } from "../Text";

interface TotalTileProps {
  label: string;
  figure: string;
  detail?: string;
  colour?: Colour;
  tint?: Colour;
  /** For three or more to a phone's row. */
  small?: boolean;
  /** Makes the tile one option of a filter. */
  chosen?: boolean;
  onPress?(): unknown;
}

/** A large figure. Tiles share the width of a `Row`. */
export const TotalTile = ({
  label,
  figure,
  detail,
  colour,
  tint = "white",
  small,
  chosen,
  onPress,
}: TotalTileProps) => {
  const figureId = useId();
  const look = {
    className: `grow self-stretch rounded-2xl border-2 py-2 ${small ? "items-center px-0.5" : "basis-0 px-3"}`,
    style: { backgroundColor: COLOURS[chosen ? "blush" : tint], borderColor: COLOURS[chosen ? "brand" : tint] },
  };
  const content = (
    <>
      <Text variant="tiny" colour="muted" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
      <Text id={figureId} variant={small ? "heading" : "title"} colour={colour} numberOfLines={1} adjustsFontSizeToFit>
        {figure}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </>
  );
  return onPress ? (
    <Tappable
      {...look}
      role={chosen === undefined ? "button" : "radio"}
      aria-checked={chosen}
      aria-label={label}
      accessibilityHint={figure}
      aria-describedby={figureId}
      onPress={onPress}
    >
      {content}
    </Tappable>
  ) : (
    <View {...look}>{content}</View>
  );
};
