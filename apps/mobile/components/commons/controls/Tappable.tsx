import { Pressable, type PressableProps } from "react-native";

/** The base of everything that can be tapped: never smaller than a gloved thumb, and visibly pressed. */
export const Tappable = ({ className = "", role = "button", ...rest }: PressableProps) => (
  <Pressable role={role} className={`min-h-target min-w-target active:opacity-70 ${className}`} {...rest} />
);
