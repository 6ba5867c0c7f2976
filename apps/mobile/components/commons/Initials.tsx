import { View } from "react-native";
import { type Colour, COLOURS } from "@/constants/theme";
import { Text } from "./Text";

/** Particles such as "del" are skipped, unless the whole name was typed in lower case. */
function initialsOf(name: string): string {
  const letters = name.match(/(?<![\p{L}'])\p{Lu}/gu) ?? name.match(/[\p{L}\d]/u) ?? [];
  return letters.slice(0, 2).join("").toUpperCase();
}

/** The round picture of a person or a clinic. */
export const Initials = ({ name, tint = "powder" }: { name: string; tint?: Colour }) => (
  <View
    aria-hidden
    className="h-10 w-10 items-center justify-center rounded-full"
    style={{ backgroundColor: COLOURS[tint] }}
  >
    <Text variant="strong" maxFontSizeMultiplier={1}>
      {initialsOf(name)}
    </Text>
  </View>
);
