import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { type Colour, COLOURS } from "@/constants/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

export const Icon = ({ name, size = 24, colour = "muted" }: IconProps) => (
  <MaterialCommunityIcons aria-hidden name={name} size={size} color={COLOURS[colour]} />
);
